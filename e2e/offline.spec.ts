import { api } from '@phone-retail/core';
import { I1, I2 } from '@phone-retail/server/testing';
import { samplePaymentCode } from '@phone-retail/stand-ins';
import { expect, test } from './support/fixtures';
import { Till } from './support/till';

const taken = async (shop) =>
  (await shop.manager.call(api.getTakings, { storeId: shop.storeA })).total;

test('check 11: offline, WeChat Pay is blocked and a cash sale is queued', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell');
  await till.goOffline();
  await till.scan(I1);
  await till.charge();
  await till.tap('微信支付');
  await till.sees('扫码收款需要联网');
  await till.tap('¥2,999.00');
  await till.sees('收款成功');
  await till.sees('离线 · 1 单未同步');
  expect(await taken(shop)).toBe(0);

  await till.goOnline();
  await till.synced();
  expect([await taken(shop), await shop.qty(shop.phone)]).toEqual([299900, 2]);
});

test('the app starts with no network, looks up, prints, and refuses an IMEI that it has sold', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell');
  await till.installed();
  await till.goOffline();
  await till.sellForCash(I1, '¥2,999.00');
  await till.tap('打印小票');
  await expect(till.page.getByRole('img', { name: new RegExp(I1) })).toBeVisible();

  await till.open('/stock');
  await till.sees(/^当前离线，显示的是/);
  await till.scan(shop.phone.barcode);
  await expect(till.figure('qty-here')).toHaveText('2');
  await till.goTo('开单');
  await till.tap('下一单');
  await till.scan(I1);
  await till.sees(/已售出/);
});

test('sales from two tabs outlive a sign-out, and arrive under their seller', async ({
  shop,
  server,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell');
  await till.installed();
  const second = new Till(await till.page.context().newPage(), server.url);
  await second.open('/sell');
  await till.goOffline();
  await till.sellForCash(I1, '¥2,999.00');
  // The tabs share one ticket, and the second may be a step behind.
  await second.sees('收款成功');
  await second.sellForCash(shop.film.barcode, '¥49.00');

  await till.open('/account');
  await till.tap('退出登录');
  await till.page.getByRole('dialog').getByRole('button', { name: '退出登录' }).click();
  await second.sees('2 单未同步');

  await till.goOnline();
  await expect.poll(() => taken(shop)).toBe(304800);
  const { items } = await shop.manager.call(api.listOrders, {});
  expect(items.map((order) => order.staffId)).toEqual([shop.assistant.id, shop.assistant.id]);
  expect(new Set(items.map((order) => order.number)).size).toBe(2);
});

test('a network that goes silent during a sale does not hold up the till', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell', { serviceWorkers: 'block' });
  await till.scan(I1);
  await till.charge();
  await till.page.route('**/api/**', () => undefined);
  await till.tap('¥2,999.00');
  await till.sees('收款成功');
  await till.page.unroute('**/api/**');
  await expect.poll(() => taken(shop), { timeout: 20_000 }).toBe(299900);
});

test('after a wallet payment whose reply is lost, the order takes no cash', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell', { serviceWorkers: 'block' });
  await till.scan(I1);
  await till.charge();
  let isCut = false;
  await till.page.route('**/api/**', async (route) => {
    const isPayment = route.request().url().endsWith('/payments');
    isCut ||= isPayment;
    if (isPayment) await route.fetch();
    await (isCut ? route.abort() : route.continue());
  });
  await till.scan(samplePaymentCode());
  await till.sees('这笔付款可能已经成功');
  await till.page.reload();
  await till.sees('这笔付款可能已经成功');
  await till.page.unroute('**/api/**');
  await till.sees('收款成功');
});

test('cash toward a split payment is kept when its request is lost', async ({ shop, signedIn }) => {
  const till = await signedIn(shop.assistant, '/sell', { serviceWorkers: 'block' });
  await till.scan(I1);
  await till.charge();
  await till.tap('其他金额');
  await till.fill({ 实收现金: '1000' });
  await till.page.route('**/api/**', () => undefined);
  await till.tap('先收部分现金');
  await till.sees('¥1,000.00 已记在本机');

  await till.page.unrouteAll({ behavior: 'ignoreErrors' });
  await till.open('/sell');
  await expect(till.figure('display')).toHaveText('¥1,999.00');
});

test('an order parked offline is resumed offline, and reaches the server as a draft', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell');
  await till.goOffline();
  await till.scan(I1);
  await till.tap('挂单');
  await till.tap('取单');
  await till.tap(/未同步$/);
  await expect(till.figure('cart-total')).toHaveText('¥2,999.00');
  await till.tap('挂单');
  await till.goOnline();
  await till.synced();
  expect((await shop.manager.call(api.listOrders, {})).items).toMatchObject([
    { status: 'draft', total: 299900 },
  ]);
});

test('a device that cannot store a sale says so before money is taken', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell');
  await till.goOffline();
  await till.scan(I1);
  await till.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await till.tap('收款');
  await till.sees(/^本机无法保存销售记录/);
  await expect(till.text('应收')).toHaveCount(0);
});

test('a manager rebinds an offline sale of a phone that was sold meanwhile', async ({
  shop,
  signedIn,
}) => {
  const manager = await signedIn(shop.manager, '/flags');
  const till = await signedIn(shop.assistant, '/sell');
  await till.goOffline();
  const lines = [{ productId: shop.phone.id, qty: 1, imei: I1 }];
  await shop.manager.call(api.createOrder, {
    storeId: shop.storeA,
    lines,
    payments: [{ method: 'cash', amount: 299900 }],
  });
  await till.sellForCash(I1, '¥2,999.00');
  await till.goOnline();

  await manager.tap(/^串码已售出/);
  await manager.tap(I2);
  await manager.tap('改绑串码');
  await manager.sees('没有异常单');
  expect([await taken(shop), await shop.qty(shop.phone)]).toEqual([599800, 1]);
});

test('an open screen catches up after the server restarts', async ({ shop, server, signedIn }) => {
  const till = await signedIn(shop.assistant, '/prices');
  await server.restart(() => till.sees('离线'));
  await shop.owner.call(api.updateProduct, { productId: shop.film.id, retailPrice: 5900 });
  await till.sees('¥59.00');
});
