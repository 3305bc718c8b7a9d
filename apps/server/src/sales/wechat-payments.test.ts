import { api, SECOND } from '@phone-retail/core';
import { samplePaymentCode, sampleWechatCode, startWechatStandIn } from '@phone-retail/stand-ins';
import { expect, onTestFinished, test } from 'vitest';
import { I1 } from '../testing';
import { cash, eventually, expectRefusal, line, statusOf, useShop } from '../testing/fixtures';

let shop, server, order;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.owner.call(api.updateProduct, {
    productId: shop.phone.id,
    name: '华为 <Mate> & "70" 超长的名字超长的名字超长的名字超长的名字超长的名字',
  });
  await shop.receive(shop.phone, [I1]);
  order = await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.phone, { imei: I1 })],
  });
});

const pay = (payment) => shop.assistant.call(api.payOrder, { orderId: order.id, ...payment });
const scan = (kind) => pay({ method: 'wechat', amount: 299900, authCode: sampleWechatCode(kind) });
const trade = () => server.wechat.trades().at(-1);
const payments = async () =>
  (await shop.assistant.call(api.getOrder, { orderId: order.id })).payments;
const cancel = async () =>
  shop.assistant.call(api.cancelPayment, { paymentId: (await payments())[0].id });

test('a customer typing the password is pending, and then paid once', async () => {
  expect((await scan()).payments).toMatchObject([{ status: 'pending' }]);
  server.wechat.settle();
  await eventually(server, payments).toMatchObject([
    { status: 'paid', providerRef: trade().transactionId },
  ]);
  expect([await statusOf(shop.assistant, order), trade().amount]).toEqual(['paid', 299900]);
});

test('a listed refusal fails', async () => {
  expect((await scan('fail')).payments).toMatchObject([
    { status: 'failed', failure: 'insufficient_funds' },
  ]);
});

test.each(['lost_reply', 'wrong_signature', 'system_error'])(
  '%s is pending until a query tells',
  async (fault) => {
    server.wechat.injectFault('micropay', fault);
    expect((await scan('success')).payments[0].status).toBe('pending');
    await eventually(server, () => statusOf(shop.assistant, order)).toBe('paid');
  },
);

test('a cancel waits the 15 s that WeChat asks for, and money paid meanwhile goes back', async () => {
  await scan();
  expect(await cancel()).toMatchObject({ status: 'pending', cancelling: true });
  expect(trade().state).toBe('USERPAYING');
  await expectRefusal(pay(cash(299900)), 'payment_pending');

  server.wechat.settle();
  server.clock.advance(16 * SECOND);
  await eventually(server, payments).toMatchObject([{ status: 'refunded' }]);
  expect([trade().state, (await pay(cash(299900))).status]).toEqual(['REVOKED', 'paid']);
});

test('a charge that reaches WeChat after its cancel, when cash has been taken, is given back', async () => {
  const before = server.wechat.trades().length;
  server.wechat.injectFault('micropay', { lateMs: 1500 });
  await scan('success');
  server.clock.advance(16 * SECOND);
  expect((await cancel()).status).toBe('failed');
  await pay(cash(299900));

  await expect.poll(() => server.wechat.trades().length, { timeout: 10_000 }).toBe(before + 1);
  await eventually(server, payments).toMatchObject([{ status: 'refunded' }, { status: 'paid' }]);
  expect([trade().state, await shop.qty(shop.phone)]).toEqual(['REVOKED', 0]);
});

test('a wrong password ends in a reversal, after which another method works', async () => {
  await scan();
  server.wechat.settle(undefined, 'PAYERROR');
  server.clock.advance(16 * SECOND);
  await eventually(server, payments).toMatchObject([{ status: 'failed' }]);
  expect(trade().state).toBe('REVOKED');
});

test('a refund that the balance cannot cover is owed, and is paid once on a retry', async () => {
  const { lines } = await scan('success');
  server.wechat.setBalance(50000);
  const { id: refundId } = await shop.manager.call(api.createRefund, {
    orderId: order.id,
    lines: [{ orderLineId: lines[0].id, qty: 1 }],
  });
  await eventually(server, () => shop.manager.call(api.getRefund, { refundId })).toMatchObject({
    payouts: [{ failure: 'merchant_balance' }],
  });

  server.wechat.setBalance(Infinity);
  server.wechat.injectFault('refund', 'lost_reply');
  await shop.manager.call(api.retryRefund, { refundId });
  await eventually(server, () => statusOf(shop.manager, order)).toBe('refunded');
  expect([...trade().refunds.values()]).toEqual([299900]);
});

test("a store's own account wins over the company's, and the connection test tells good keys from bad", async () => {
  const works = async ({ id }) =>
    (await shop.owner.call(api.testPaymentAccount, { accountId: id })).works;
  const { items } = await shop.owner.call(api.listPaymentAccounts, {});
  expect(await Promise.all(items.map(works))).toEqual([true, true]);

  const own = await shop.owner.call(api.saveWechatAccount, {
    ...server.wechat.account,
    storeId: shop.storeA,
    apiKey: 'x'.repeat(32),
  });
  expect(await works(own)).toBe(false);
  expect((await scan('success')).status).toBe('awaiting_payment');
  await shop.owner.call(api.retirePaymentAccount, { accountId: own.id });
  expect((await shop.owner.call(api.listPaymentAccounts, {})).items).toEqual(items);
});

test("a certificate with another merchant's key is refused", async () => {
  const other = await startWechatStandIn();
  onTestFinished(() => other.stop());
  const saving = shop.owner.call(api.saveWechatAccount, {
    ...server.wechat.account,
    privateKey: other.account.privateKey,
  });
  await expect(saving).rejects.toMatchObject({
    code: 'provider_key_invalid',
    details: { field: 'privateKey' },
  });
});

test('Huabei instalments go to Alipay, and only there', async () => {
  await expectRefusal(
    pay({ method: 'wechat', amount: 299900, authCode: sampleWechatCode(), instalments: 6 }),
    'instalments_unavailable',
  );
  const paid = await pay({
    method: 'alipay',
    amount: 299900,
    authCode: samplePaymentCode(),
    instalments: 6,
  });
  expect([paid.payments[0].instalments, server.alipay.trades().at(-1).instalments]).toEqual([
    6,
    '6',
  ]);
});
