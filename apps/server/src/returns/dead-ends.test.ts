import { api, HOUR } from '@phone-retail/core';
import { sampleWechatCode } from '@phone-retail/stand-ins';
import { expect, test } from 'vitest';
import { I1 } from '../testing';
import { cash, eventually, expectRefusal, line, statusOf, useShop } from '../testing/fixtures';

let shop, server;
useShop(async (...opened) => {
  [shop, server] = opened;
  await shop.receive(shop.phone, [I1]);
  await shop.receive(shop.film, 9);
  await shop.receive(shop.charger, 9);
});

const sellByWechat = () =>
  shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.phone, { imei: I1 })],
    payments: [{ method: 'wechat', amount: 299900, authCode: sampleWechatCode('success') }],
  });

test('a manager ends an attempt that its provider will never answer', async () => {
  await shop.owner.call(api.saveWechatAccount, { ...server.wechat.account, mchId: '1900009999' });
  const order = await sellByWechat();
  const attempt = { paymentId: order.payments[0].id };
  const abandon = () => shop.manager.call(api.abandonPayment, { ...attempt, reason: '商户号填错' });
  await shop.assistant.call(api.cancelPayment, attempt);
  await expectRefusal(abandon(), 'too_early_to_abandon');

  server.clock.advance(HOUR);
  expect(await abandon()).toMatchObject({ status: 'failed', cancelling: false });
  const paid = await shop.manager.call(api.payOrder, { orderId: order.id, ...cash(299900) });
  expect(paid.status).toBe('paid');
});

test('a refund that the provider refuses is paid in cash, once', async () => {
  await shop.owner.call(api.saveWechatAccount, server.wechat.account);
  const order = await sellByWechat();
  server.wechat.setBalance(0);
  const { id: refundId } = await shop.manager.call(api.createRefund, {
    orderId: order.id,
    lines: [{ orderLineId: order.lines[0].id, qty: 1 }],
  });
  const payouts = async () => (await shop.manager.call(api.getRefund, { refundId })).payouts;
  await eventually(server, payouts).toMatchObject([{ status: 'failed' }]);

  for (let tap = 0; tap < 2; tap++)
    await shop.manager.call(api.payRefundByHand, { refundId, method: 'cash' });
  await shop.manager.call(api.retryRefund, { refundId });
  expect(await payouts()).toMatchObject([{ method: 'cash', status: 'paid', amount: 299900 }]);
  expect(await statusOf(shop.manager, order)).toBe('refunded');
  const { takings } = await shop.manager.call(api.getOpenShift, { storeId: shop.storeA });
  expect(takings).toContainEqual(expect.objectContaining({ method: 'cash', refunded: 299900 }));
});

test.each([
  ['other goods gives spent points back', 'charger', 4000],
  ['the same goods carries them over', 'film', 0],
])('an exchange for %s', async (_, instead, points) => {
  const { manager, storeA: storeId } = shop;
  const { id: customerId } = await manager.call(api.createCustomer, { storeId, name: '顾客' });
  await manager.call(api.adjustPoints, { customerId, points: 4000, note: '期初' });
  const order = await manager.call(api.createOrder, {
    storeId,
    customerId,
    points: 4000,
    lines: [line(shop.film)],
    payments: [cash(900)],
  });
  await manager.call(api.createRefund, {
    orderId: order.id,
    lines: [{ orderLineId: order.lines[0].id, qty: 1 }],
    exchangeFor: [line(shop[instead])],
  });
  expect((await manager.call(api.getCustomer, { customerId })).points).toBe(points);
});
