import { api, DAY, dayOf } from '@phone-retail/core';
import { samplePaymentCode } from '@phone-retail/stand-ins';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { I1, I2, I3 } from '../testing';
import { cash, eventually, expectRefusal, line, statusOf, useShop } from '../testing/fixtures';

let shop, server;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  server.alipay.setBalance(null);
  await shop.receive(shop.phone, [I1]);
  await shop.receive(shop.charger, 5);
  await shop.receive(shop.film, 20);
});

const alipay = (amount) => ({ method: 'alipay', amount, authCode: samplePaymentCode() });
const sell = (lines, payments, more = {}) =>
  shop.owner.call(api.createOrder, { storeId: shop.storeA, lines, payments, ...more });
const sellPhone = () => sell([line(shop.phone, { imei: I1 })], [cash(299900)]);
const sellFourFilms = (payment = cash) => sell([line(shop.film, { qty: 4 })], [payment(19600)]);
const sellBundle = (payments) =>
  sell([line(shop.phone, { imei: I1 }), line(shop.charger), line(shop.film)], payments, {
    finalTotal: 304700,
  });

const piece = (order, index, more = {}) => ({
  orderLineId: order.lines[index].id,
  qty: 1,
  ...more,
});
const refund = (order, lines, person = shop.manager) =>
  person.call(api.createRefund, { orderId: order.id, lines });
const read = ({ id }) => shop.manager.call(api.getRefund, { refundId: id });
const levelOf = async (product) =>
  (await shop.owner.call(api.listStock, { productId: product.id })).items[0];
const refundedByAlipay = () =>
  server.alipay
    .refunds()
    .filter(({ outTradeNo }) => outTradeNo === server.alipay.trades().at(-1).outTradeNo)
    .map(({ amount }) => amount);

test("each line pays back what it really cost after the order's discount", async () => {
  const order = await sellBundle([cash(304700)]);
  const amounts = [];
  for (const index of [2, 0, 1]) {
    expect(await statusOf(shop.owner, order)).toBe('paid');
    amounts.push((await refund(order, [piece(order, index)])).amount);
  }
  expect(amounts).toEqual([4598, 281428, 18674]);
  expect([await statusOf(shop.owner, order), await shop.qty(shop.phone)]).toEqual(['refunded', 1]);
  await expectRefusal(refund(order, [piece(order, 0)]), 'already_returned');
});

test('two managers approving together refund once and put the stock back once', async () => {
  const order = await sellFourFilms();
  const { approvalId, status } = await refund(order, [piece(order, 0, { qty: 4 })], shop.assistant);
  expect([status, await shop.qty(shop.film)]).toEqual(['awaiting_approval', 16]);
  await expectRefusal(refund(order, [piece(order, 0)]), 'already_returned');

  const decisions = await Promise.allSettled(
    [shop.manager, shop.owner].map((person) =>
      person.call(api.decideApproval, { approvalId, status: 'approved' }),
    ),
  );
  expect(decisions.map((decision) => decision.reason?.code).sort()).toEqual([
    'approval_closed',
    undefined,
  ]);
  expect(await shop.qty(shop.film)).toBe(20);
});

test('a rejected request frees its lines', async () => {
  const order = await sellPhone();
  const asked = await refund(order, [piece(order, 0)], shop.assistant);
  await shop.manager.call(api.decideApproval, { approvalId: asked.approvalId, status: 'rejected' });
  expect(await read(asked)).toMatchObject({ status: 'rejected', payouts: [] });
  expect((await refund(order, [piece(order, 0)])).status).toBe('refunded');
});

test('faulty goods come back apart from sellable ones', async () => {
  const films = await sellFourFilms();
  await refund(films, [piece(films, 0, { qty: 3 }), piece(films, 0, { faulty: true })]);
  expect(await levelOf(shop.film)).toMatchObject({ qty: 19, faulty: 1, cost: 800 });

  const phone = await sellPhone();
  await refund(phone, [piece(phone, 0, { faulty: true })]);
  expect(await levelOf(shop.phone)).toMatchObject({ qty: 0, faulty: 1 });
  await expectRefusal(sellPhone(), 'unit_faulty');
});

test('a phone that has been received again cannot also be returned', async () => {
  const order = await sellPhone();
  await shop.receive(shop.phone, [I1]);
  await expectRefusal(refund(order, [piece(order, 0)]), 'unit_already_in_stock');
});

test('a refund counts on its own day and leaves the day of the sale alone', async () => {
  const order = await sellPhone();
  server.clock.advance(3 * DAY);
  await refund(order, [piece(order, 0)]);
  const takings = (day) => shop.manager.call(api.getTakings, { storeId: shop.storeA, day });
  expect(await takings(dayOf(order.paidAt, 'Asia/Shanghai'))).toMatchObject({
    total: 299900,
    refunded: 0,
  });
  expect(await takings()).toMatchObject({ total: 0, refunded: 299900 });
});

test('money that the provider refuses stays owed, and a retry pays it once', async () => {
  const order = await sellBundle([cash(104700), alipay(200000)]);
  server.alipay.setBalance('500.00');
  const asked = await refund(
    order,
    [0, 1, 2].map((index) => piece(order, index)),
  );
  const payouts = async () =>
    Object.fromEntries((await read(asked)).payouts.map(({ method, status }) => [method, status]));
  await eventually(server, payouts).toEqual({ cash: 'paid', alipay: 'failed' });
  expect([(await read(asked)).status, await statusOf(shop.owner, order)]).toEqual(['owed', 'paid']);

  server.alipay.setBalance(null);
  await Promise.all([1, 2].map(() => shop.assistant.call(api.retryRefund, { refundId: asked.id })));
  await eventually(server, () => statusOf(shop.owner, order)).toBe('refunded');
  expect(refundedByAlipay()).toEqual(['2000.00']);
});

test('two equal refunds get two numbers, and a lost reply doubles neither', async () => {
  const order = await sellFourFilms(alipay);
  server.alipay.injectFault('refund', 'lost_reply');
  for (const asked of [
    await refund(order, [piece(order, 0)]),
    await refund(order, [piece(order, 0)]),
  ]) {
    await eventually(server, () => read(asked)).toMatchObject({ status: 'refunded' });
  }
  expect(refundedByAlipay()).toEqual(['49.00', '49.00']);
});

test('an old success and a closed notice after a full refund change nothing', async () => {
  const order = await sellFourFilms(alipay);
  const { outTradeNo } = server.alipay.trades().at(-1);
  const success = server.alipay.notification(outTradeNo);
  await refund(order, [piece(order, 0, { qty: 4 })]);
  await eventually(server, () => statusOf(shop.owner, order)).toBe('refunded');
  for (const fields of [success, server.alipay.notification(outTradeNo)]) {
    await fetch(`${server.url}/api/notifications/alipay/${shop.company.id}`, {
      method: 'POST',
      body: new URLSearchParams(fields),
    });
  }
  expect([await statusOf(shop.owner, order), await shop.qty(shop.film)]).toEqual(['refunded', 20]);
});

test('a part-paid order is voided, its goods freed and its money given back', async () => {
  const order = await sell(
    [line(shop.phone, { imei: I1 })],
    [{ method: 'outside', amount: 100000, reference: '转账 8812' }],
  );
  expect(await refund(order, [])).toMatchObject({
    status: 'refunded',
    payouts: [{ method: 'outside', amount: 100000 }],
  });
  await expectRefusal(refund(order, []), 'order_not_refundable');
  expect([await statusOf(shop.owner, order), (await sellPhone()).status]).toEqual(['void', 'paid']);
});

test('refunding an offline sale of a unit that was already sold moves no stock and settles its flag', async () => {
  await sellPhone();
  const { orderId } = await shop.assistant.upload(api.uploadSale, {
    format: 1,
    id: randomUUID(),
    number: 'K7M2-0001',
    storeId: shop.storeA,
    authorId: shop.assistant.id,
    deviceTime: new Date().toISOString(),
    lines: [line(shop.phone, { imei: I1, name: 'Phone', listPrice: 299900 })],
    payments: [cash(299900, { id: randomUUID() })],
  });
  const order = await shop.manager.call(api.getOrder, { orderId });
  expect((await refund(order, [piece(order, 0)])).amount).toBe(299900);
  expect([await shop.qty(shop.phone), (await shop.manager.call(api.listFlags, {})).items]).toEqual([
    0,
    [],
  ]);
});

async function stockAnotherModel(retailPrice) {
  const product = await shop.owner.call(api.createProduct, {
    name: 'Pura 80',
    sku: 'P80',
    serialTracked: true,
    retailPrice,
  });
  await shop.receive(product, [I2]);
  return line(product, { imei: I2 });
}
const exchange = (order, lines, exchangeFor, person = shop.manager) =>
  person.call(api.createRefund, { orderId: order.id, lines, exchangeFor });
const replacementOf = ({ replacement }) =>
  shop.manager.call(api.getOrder, { orderId: replacement.orderId });

test('an exchange for a dearer model is one ticket, on which the customer pays the difference', async () => {
  const order = await sellBundle([cash(304700)]);
  const swapped = await exchange(order, [piece(order, 0)], [await stockAnotherModel(349900)]);
  expect(swapped).toMatchObject({
    status: 'refunded',
    payouts: [{ method: 'exchange', amount: 281428 }],
  });
  const { id: orderId, total, payments } = await replacementOf(swapped);
  expect(total - payments[0].amount).toBe(68472);

  expect((await shop.assistant.call(api.payOrder, { orderId, ...cash(68472) })).status).toBe(
    'paid',
  );
  const takings = await shop.manager.call(api.getTakings, { storeId: shop.storeA });
  expect([takings.total - takings.refunded, await shop.qty(shop.phone)]).toEqual([373172, 1]);
});

test('a like-for-like swap of a faulty phone moves no money, whatever the price is now', async () => {
  const order = await sellBundle([cash(304700)]);
  await shop.receive(shop.phone, [I2]);
  await shop.owner.call(api.updateProduct, { productId: shop.phone.id, retailPrice: 319900 });
  const asked = await exchange(
    order,
    [piece(order, 0, { faulty: true })],
    [line(shop.phone, { imei: I2 })],
    shop.assistant,
  );
  expect(await levelOf(shop.phone)).toMatchObject({ qty: 1, faulty: 0 });

  await shop.manager.call(api.decideApproval, { approvalId: asked.approvalId, status: 'approved' });
  expect(await replacementOf(asked)).toMatchObject({
    status: 'paid',
    total: 281428,
    payments: [{ method: 'exchange' }],
  });
  expect(await levelOf(shop.phone)).toMatchObject({ qty: 0, faulty: 1 });
});

test('after an exchange, money still goes back the way it first came', async () => {
  const order = await sell([line(shop.phone, { imei: I1 })], [alipay(299900)]);
  const swapped = await exchange(order, [piece(order, 0)], [await stockAnotherModel(199900)]);
  await eventually(server, refundedByAlipay).toEqual(['1000.00']);

  const cheaper = await replacementOf(swapped);
  await refund(cheaper, [piece(cheaper, 0)]);
  await eventually(server, refundedByAlipay).toEqual(['1000.00', '1999.00']);
  await eventually(server, () => statusOf(shop.owner, cheaper)).toBe('refunded');
});

test('an exchange changes nothing if the new phone is not there, and waits if its discount is too deep', async () => {
  const order = await sellPhone();
  const other = await stockAnotherModel(349900);
  for (const person of [shop.manager, shop.assistant])
    await expectRefusal(
      exchange(order, [piece(order, 0)], [{ ...other, imei: I3 }], person),
      'unit_unknown',
    );

  const { approvalId, status } = await exchange(
    order,
    [piece(order, 0)],
    [{ ...other, discountPct: 30 }],
  );
  expect([status, await shop.qty(shop.phone)]).toEqual(['awaiting_approval', 0]);
  await expectRefusal(
    shop.manager.call(api.decideApproval, { approvalId, status: 'approved' }),
    'beyond_own_limit',
  );
});

test('a manager takes back a phone sold before the system, once, and none that it has sold', async () => {
  const asked = {
    id: randomUUID(),
    storeId: shop.storeA,
    productId: shop.phone.id,
    qty: 1,
    imei: I3,
    amount: 250000,
    method: 'cash',
    reason: '旧系统售出',
  };
  await Promise.all([1, 2].map(() => shop.manager.call(api.refundEarlierSale, asked)));
  const takings = await shop.manager.call(api.getTakings, { storeId: shop.storeA });
  expect([takings.refunded, await shop.qty(shop.phone)]).toEqual([250000, 2]);

  const again = (imei) =>
    shop.manager.call(api.refundEarlierSale, { ...asked, id: randomUUID(), imei });
  await expectRefusal(again(I3), 'unit_already_in_stock');
  await sellPhone();
  await expectRefusal(again(I1), 'sold_in_system');
});
