import { api, MINUTE } from '@phone-retail/core';
import { expect, test } from 'vitest';
import { I1 } from '../testing';
import { cash, eventually, expectRefusal, line, statusOf, useShop } from '../testing/fixtures';

let shop, server, order;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.owner.call(api.saveTerminalAccount, server.terminal.account);
  await shop.receive(shop.phone, [I1]);
  order = await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.phone, { imei: I1 })],
  });
});

const pay = (payment) => shop.assistant.call(api.payOrder, { orderId: order.id, ...payment });
const sendToTerminal = (amount = 299900) => pay({ method: 'card', amount });
const trade = () => server.terminal.trades().at(-1);
const payments = async () =>
  (await shop.assistant.call(api.getOrder, { orderId: order.id })).payments;
const cancel = async () =>
  shop.assistant.call(api.cancelPayment, { paymentId: (await payments())[0].id });

test('a card pays its part once the terminal is done, and gets that part back on a return', async () => {
  await pay(cash(99900));
  expect((await sendToTerminal(200000)).payments[1].status).toBe('pending');
  server.terminal.settle();
  await eventually(server, () => statusOf(shop.assistant, order)).toBe('paid');
  expect([(await payments())[1].providerRef, trade().held]).toEqual([trade().tenderSn, 200000]);

  server.terminal.injectFault('refund', 'lost_reply');
  await shop.manager.call(api.createRefund, {
    orderId: order.id,
    lines: [{ orderLineId: order.lines[0].id, qty: 1 }],
  });
  await eventually(server, () => statusOf(shop.assistant, order)).toBe('refunded');
  expect(trade().held).toBe(0);
});

test('a declined card leaves the order open', async () => {
  await sendToTerminal();
  server.terminal.settle('declined');
  await eventually(server, payments).toMatchObject([{ status: 'failed' }]);
  expect((await pay(cash(299900))).status).toBe('paid');
});

test('a waiting order is taken off the terminal before cash is allowed', async () => {
  await sendToTerminal();
  await expectRefusal(pay(cash(299900)), 'payment_pending');
  expect([(await cancel()).status, trade().state]).toEqual(['failed', 'cancelled']);
});

test('a cancel that the provider refuses ends as the payment does', async () => {
  await sendToTerminal();
  server.terminal.settle('card_inserted');
  expect(await cancel()).toMatchObject({ status: 'pending', cancelling: true });
  server.terminal.settle();
  await eventually(server, payments).toMatchObject([{ status: 'paid', cancelling: false }]);
  expect([await statusOf(shop.assistant, order), trade().held]).toEqual(['paid', 299900]);
});

test('a card paid after its attempt was given up is refunded, once', async () => {
  const before = server.terminal.trades().length;
  server.terminal.injectFault('purchase', { lateMs: 1500 });
  await sendToTerminal();
  expect((await cancel()).status).toBe('failed');
  await pay(cash(299900));

  await expect.poll(() => server.terminal.trades().length, { timeout: 10_000 }).toBe(before + 1);
  server.terminal.settle();
  await eventually(server, payments).toMatchObject([{ status: 'refunded' }, { status: 'paid' }]);
  expect(trade().held).toBe(0);
});

test('a charge that never reached the provider is given up after a minute', async () => {
  server.terminal.injectFault('purchase', 'lost_request');
  expect((await sendToTerminal()).payments[0].status).toBe('pending');
  server.clock.advance(1.1 * MINUTE);
  await eventually(server, payments).toMatchObject([{ status: 'failed', failure: 'cancelled' }]);
});

test('a reply under another key proves nothing', async () => {
  const [{ id: accountId }] = (await shop.owner.call(api.listPaymentAccounts, {})).items.slice(-1);
  const testLink = () => shop.owner.call(api.testPaymentAccount, { accountId });
  server.terminal.injectFault('query', 'wrong_signature');
  expect(await testLink()).toEqual({ works: false });
  server.terminal.clearFaults();
  expect(await testLink()).toEqual({ works: true });
});
