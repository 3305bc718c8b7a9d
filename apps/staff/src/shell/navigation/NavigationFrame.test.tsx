import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { LanguageProvider } from '@/i18n';
import { Screen } from '@/ui';
import type { NavigationEntry } from './entries';
import { NavigationFrame } from './NavigationFrame';
import { ScreenStack, TabsLayout } from './navigators';

const entries: NavigationEntry[] = [
  { label: '首页', icon: 'house', href: '/', tab: true },
  { label: '订单', icon: 'receipt-text', href: '/orders', tab: true },
];

const Frame = () => (
  <NavigationFrame entries={entries}>
    <ScreenStack />
  </NavigationFrame>
);

const routes = {
  '(main)/_layout': { default: Frame, unstable_settings: { anchor: '(tabs)' } },
  '(main)/(tabs)/_layout': TabsLayout,
  '(main)/(tabs)/index': () => <Screen title="今日" />,
  '(main)/(tabs)/orders': () => <Screen title="全部订单" />,
  '(main)/orders/[id]': () => <Screen title="订单详情" />,
};

const openAt = (initialUrl: string) =>
  renderRouter(routes, { initialUrl, wrapper: LanguageProvider });

test('a screen opened by a link has a way back, and a tab has none', () => {
  const app = openAt('/orders/7');
  expect(screen.getByRole('link', { name: '订单', selected: true })).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: '返回' }));
  expect(app.getPathname()).toBe('/');
  expect(screen.queryByRole('button', { name: '返回' })).toBeNull();
});

test('choosing a tab closes the screens pushed over the tabs', () => {
  const app = openAt('/');
  act(() => router.push('/orders/7'));

  fireEvent.press(screen.getByRole('link', { name: '订单' }));
  expect(app.getPathname()).toBe('/orders');
  expect(screen.queryByText('订单详情', { includeHiddenElements: true })).toBeNull();
});
