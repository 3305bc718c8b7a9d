import { screen, waitFor } from '@testing-library/react-native';
import { connectTo, open, PATIENCE, press, sees, withBackstage } from '../testing/phone';

const ask = withBackstage('demo-backstage.mts');

test('every screen renders with the demo’s data', async () => {
  const owner = await ask('owner');
  await connectTo(owner.url);
  await press(/^老板/);
  await press(new RegExp(`^${owner.stores[0]}`));
  await sees('今日销售额');

  for (const address of owner.screens) {
    screen.unmount();
    open(address);
    await screen.findAllByRole('button', { name: '在线' }, PATIENCE);
    const standing = () => ({
      address,
      loading: screen.queryAllByText('加载中…').length,
      failed: screen.queryAllByRole('button', { name: '重试' }).length,
    });
    await waitFor(() => expect(standing()).toEqual({ address, loading: 0, failed: 0 }), PATIENCE);
  }
}, 1_200_000);
