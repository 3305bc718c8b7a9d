import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { LanguageProvider } from '@/i18n';
import { shortYuan, ticksFor } from './scale';

jest.unmock('./Bars');

// Skia's own engine, built for Node, works out the bars. Only the painting is left out.
jest.mock('@shopify/react-native-skia', () => ({
  ...require('@shopify/react-native-skia/lib/commonjs/mock').Mock(globalThis.CanvasKit),
}));
beforeAll(async () => {
  // Expo's decoder knows only UTF-8.
  globalThis.TextDecoder = require('node:util').TextDecoder;
  const { readFileSync } = require('node:fs');
  const wasmBinary = readFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'));
  globalThis.CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')({ wasmBinary });
});

/** The box around all the bars, in a plot of 300 by 200. */
async function draw(chart) {
  render(<LanguageProvider>{chart}</LanguageProvider>);
  fireEvent(await screen.findByTestId('plot', { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: { width: 300, height: 200 } },
  });
  await act(async () => {});
  const [bars] = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'skPath' && props.style === 'fill',
  );
  const { x, y, width, height } = bars.props.path.getBounds();
  return [x, y, width, height].map(Math.round);
}

test('columns stand on the zero line, under labels in Chinese', async () => {
  const { ColumnChart } = require('./ColumnChart');
  const onPress = jest.fn();
  const points = [
    { label: '前天', value: 5_000_000 },
    { label: '昨天', value: -1_000_000 },
    { label: '今天', value: 0, onPress },
  ];
  // The axis runs from 6万 down to -2万.
  const [x, y, , height] = await draw(<ColumnChart label="净销售额" points={points} />);
  expect([x, y, height]).toEqual([30, 25, 150]);
  expect(screen.getByText('6万', { includeHiddenElements: true })).toBeTruthy();
  fireEvent.press(screen.getByText('今天'));
  expect(onPress).toHaveBeenCalled();
});

test('a ranking has its first bar beside its first name', async () => {
  const { RankChart } = require('./RankChart');
  const points = [
    { label: '中山路店', value: 100 },
    { label: '万达店', value: 0 },
  ];
  const [x, y, width] = await draw(<RankChart label="门店" points={points} format={String} />);
  expect([x, y, width]).toEqual([0, 30, 300]);
  expect(screen.getByText('中山路店')).toBeTruthy();
});

test.each(['ColumnChart', 'RankChart'])('the only bar of a %s is in the middle', async (name) => {
  const Chart = require(`./${name}`)[name];
  const points = [{ label: '今天', value: 40_000 }];
  const box = await draw(<Chart label="门店" points={points} format={String} />);
  expect(box).toEqual(name === 'RankChart' ? [0, 80, 300, 40] : [130, 0, 40, 200]);
});

test.each([
  [[0], ['1', '0']],
  [[299_900], ['3000', '2000', '1000', '0']],
  [[-4900], ['0', '-20', '-40', '-60']],
  [[15_000_000_000], ['1.6亿', '1.2亿', '8000万', '4000万', '0']],
])('the axis for %j fen reads %j', (amounts, labels) => {
  expect(ticksFor(amounts).map((tick) => shortYuan(tick, 'zh-CN'))).toEqual(labels);
});
