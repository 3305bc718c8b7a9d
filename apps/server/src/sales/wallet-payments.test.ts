import { api, MINUTE } from '@phone-retail/core';
import { samplePaymentCode } from '@phone-retail/stand-ins';
import { expect, test } from 'vitest';
import { I1, I2, I3 } from '../testing';
import { cash, eventually, expectRefusal, line, statusOf, useShop } from '../testing/fixtures';

let shop, server, order;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.receive(shop.phone, [I1, I2, I3]);
  order = await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.phone, { imei: I1 })],
  });
});

const pay = (payment) => shop.assistant.call(api.payOrder, { orderId: order.id, ...payment });
const scan = (mode, more = {}) => {
  server.alipay.setMode(mode);
  return pay({ method: 'alipay', amount: 299900, authCode: samplePaymentCode(), ...more });
};
const trade = () => server.alipay.trades().at(-1);
const payments = async () =>
  (await shop.assistant.call(api.getOrder, { orderId: order.id })).payments;
const cancel = async () =>
  shop.assistant.call(api.cancelPayment, { paymentId: (await payments())[0].id });
const notify = async (fields) => {
  const url = `${server.url}/api/notifications/alipay/${shop.company.id}`;
  return (await fetch(url, { method: 'POST', body: new URLSearchParams(fields) })).text();
};

test("the order is paid on Alipay's word, and stock falls from 3 to 2", async () => {
  const paid = await scan('SUCCESS');
  expect(paid).toMatchObject({
    status: 'paid',
    payments: [{ status: 'paid', providerRef: trade().tradeNo }],
  });
  expect(trade()).toMatchObject({ status: 'SUCCESS', amount: '2999.00' });
  expect(await shop.qty(shop.phone)).toBe(2);
});

test('a refused payment leaves the order open to another method', async () => {
  expect((await scan('FAIL')).payments).toMatchObject([{ status: 'failed' }]);
  expect(await shop.qty(shop.phone)).toBe(3);
  expect((await pay(cash(299900))).status).toBe('paid');
});

test('a customer typing the password is pending, blocks other attempts, and is found after a restart', async () => {
  expect((await scan('PENDING')).payments).toMatchObject([{ status: 'pending' }]);
  await expectRefusal(pay(cash(299900)), 'payment_pending');
  await server.restart(async () => {
    await server.sql('delete from graphile_worker._private_jobs');
    await server.alipay.settle();
  });
  await eventually(server, () => statusOf(shop.assistant, order)).toBe('paid');
});

test('a lost reply is pending, never failed', async () => {
  server.alipay.injectFault('pay', 'lost_reply');
  expect((await scan('SUCCESS')).payments[0].status).not.toBe('failed');
  await eventually(server, () => statusOf(shop.assistant, order)).toBe('paid');
});

test('cash is allowed only once the provider confirms the cancel', async () => {
  await scan('PENDING');
  server.alipay.injectFault('cancel', 'cancel_retry');
  expect(await cancel()).toMatchObject({ status: 'pending', cancelling: true });
  await expectRefusal(pay(cash(299900)), 'payment_pending');
  await eventually(server, payments).toMatchObject([{ status: 'failed', failure: 'cancelled' }]);
  expect((await pay(cash(299900))).status).toBe('paid');
});

test('cancelling an attempt that the customer has just paid completes the sale', async () => {
  await scan('PENDING');
  await server.alipay.settle();
  expect((await cancel()).status).toBe('paid');
});

test('a success that crosses a cancel does not pay the order, and the money goes back', async () => {
  await scan('PENDING');
  server.alipay.injectFault('cancel', 'cancel_retry');
  await cancel();
  await server.alipay.settle();
  await notify(server.alipay.notification(trade().outTradeNo));
  await eventually(server, payments).toMatchObject([{ status: 'refunded' }]);
  expect([trade().status, await statusOf(shop.assistant, order)]).toEqual([
    'REFUNDED',
    'awaiting_payment',
  ]);
});

test('an attempt that nobody finishes is cancelled in the end', async () => {
  await scan('PENDING');
  server.clock.advance(31 * MINUTE);
  await eventually(server, payments).toMatchObject([{ status: 'failed', failure: 'cancelled' }]);
});

test('a customer who paid while the link was down is not refunded, however long it stays down', async () => {
  await scan('PENDING');
  for (let query = 0; query < 4; query++) server.alipay.injectFault('query', 'unsigned');
  await server.alipay.settle();
  server.clock.advance(31 * MINUTE);
  await eventually(server, payments).toMatchObject([{ status: 'paid' }]);
  expect(trade().status).toBe('SUCCESS');
});

test('repeated notifications pay once, and a forged one not at all', async () => {
  await scan('PENDING');
  const waiting = server.alipay.notification(trade().outTradeNo);
  expect(await notify({ ...waiting, trade_status: 'TRADE_SUCCESS' })).toBe('failure');
  expect(await statusOf(shop.assistant, order)).toBe('awaiting_payment');

  await server.alipay.settle();
  const success = server.alipay.notification(trade().outTradeNo);
  expect(await Promise.all([success, success, success, waiting].map(notify))).toEqual(
    Array(4).fill('success'),
  );
  expect([await statusOf(shop.assistant, order), await shop.qty(shop.phone)]).toEqual(['paid', 2]);
});

test('a signed success for another amount does not pay the order', async () => {
  await scan('PENDING');
  const changes = { trade_status: 'TRADE_SUCCESS', total_amount: '0.01' };
  await notify(server.alipay.notification(trade().outTradeNo, changes));
  expect(await statusOf(shop.assistant, order)).toBe('awaiting_payment');
});

test('a code that is no Alipay code is refused before anything is held', async () => {
  await expectRefusal(scan('SUCCESS', { authCode: I2 }), 'payment_code_invalid');
  expect(await payments()).toEqual([]);
});
