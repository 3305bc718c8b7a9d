import { api, changeOf, MINUTE } from '@phone-retail/core';
import { samplePaymentCode } from '@phone-retail/stand-ins';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { I1, I2, I3, I4 } from '../testing';
import { cash, expectRefusal, line, statusOf, useShop } from '../testing/fixtures';

let shop, server;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.receive(shop.phone, [I1, I2, I3]);
  await shop.receive(shop.film, 10);
});

const phone = (imei, more = {}) => line(shop.phone, { imei, ...more });
const order = (lines, more = {}) =>
  shop.assistant.call(api.createOrder, { storeId: shop.storeA, lines, ...more });
const pay = ({ id }, payment) => shop.assistant.call(api.payOrder, { orderId: id, ...payment });
const alipay = (amount, kind) => ({ method: 'alipay', amount, authCode: samplePaymentCode(kind) });
const takings = (person, more = {}) =>
  person.call(api.getTakings, { storeId: shop.storeA, ...more });

test('stock falls when the order is paid, and change is not takings', async () => {
  const opened = await order([phone(I1), line(shop.film, { qty: 2 })]);
  expect(opened).toMatchObject({ status: 'awaiting_payment', total: 309700 });
  expect(await shop.qty(shop.phone)).toBe(3);

  const paid = await pay(opened, cash(309700, { tendered: 310000 }));
  expect([paid.status, changeOf(paid.payments)]).toEqual(['paid', 300]);
  expect([await shop.qty(shop.phone), await shop.qty(shop.film)]).toEqual([2, 8]);
  expect(await takings(shop.manager)).toMatchObject({ orders: 1, total: 309700 });
});

test('an order is paid when its parts add up, and never for more', async () => {
  const opened = await order([phone(I1)], { payments: [cash(100000)] });
  expect(opened.status).toBe('awaiting_payment');
  await expectRefusal(pay(opened, cash(199901)), 'payment_mismatch');
  await expectRefusal(pay(opened, cash(199900, { tendered: 100 })), 'tendered_too_little');
  await expectRefusal(
    shop.assistant.call(api.voidOrder, { orderId: opened.id }),
    'order_has_payments',
  );
  expect((await pay(opened, alipay(199900))).status).toBe('paid');
});

test('a payment repeated under its id is taken once', async () => {
  const opened = await order([line(shop.film)]);
  const payment = cash(4900, { id: randomUUID() });
  const replies = await Promise.all([pay(opened, payment), pay(opened, payment)]);
  expect(replies.map((reply) => reply.payments.length)).toEqual([1, 1]);
  expect(await shop.qty(shop.film)).toBe(9);
});

test('a service moves no stock', async () => {
  const fields = {
    name: '贴膜',
    sku: 'SVC',
    serialTracked: false,
    service: true,
    retailPrice: 1000,
  };
  const service = await shop.owner.call(api.createProduct, fields);
  const paid = await order([line(service, { unitPrice: 3000 })], { payments: [cash(3000)] });
  expect([paid.status, await shop.qty(service)]).toEqual(['paid', 0]);
});

test('an accessory that the books lack is sold after a confirmation, and flagged', async () => {
  const sale = (more) => order([line(shop.cable)], { payments: [cash(3900)], ...more });
  await expectRefusal(sale({}), 'short_stock');
  await sale({ acceptShortStock: true });
  expect(await shop.qty(shop.cable)).toBe(-1);
  expect((await shop.manager.call(api.listFlags, {})).items).toMatchObject([
    { kind: 'short_stock' },
  ]);
});

describe('a phone', () => {
  test('needs one unit of that product, free in this store', async () => {
    await shop.receive(shop.phone, [I4], shop.storeB);
    await expectRefusal(order([phone(undefined)]), 'unit_required');
    await expectRefusal(order([phone(I1, { qty: 2 })]), 'unit_required');
    await expectRefusal(order([phone(I1), phone(I1)]), 'unit_repeated');
    await expectRefusal(order([phone('490154203237518')]), 'unit_unknown');
    await expectRefusal(order([phone(I4)]), 'unit_elsewhere');
  });

  test('raced for by twenty tills is sold once, before any other provider call', async () => {
    const orders = await Promise.all(Array.from({ length: 20 }, () => order([phone(I1)])));
    const tradesBefore = server.alipay.trades().length;
    const results = await Promise.allSettled(orders.map((opened) => pay(opened, alipay(299900))));

    expect(results.filter((result) => result.value?.status === 'paid')).toHaveLength(1);
    const refusals = results.filter((result) => /^unit_(sold|reserved)$/.test(result.reason?.code));
    expect(refusals).toHaveLength(19);
    expect(server.alipay.trades().length - tradesBefore).toBe(1);
    expect([await shop.qty(shop.phone), (await takings(shop.manager)).total]).toEqual([2, 299900]);
  });

  test('raced for with cash is sold once', async () => {
    const sales = Array.from({ length: 20 }, () =>
      order([phone(I1)], { payments: [cash(299900)] }),
    );
    const results = await Promise.allSettled(sales);
    expect(results.filter((result) => result.reason?.code === 'unit_sold')).toHaveLength(19);
  });
});

describe('goods held by a failed attempt', () => {
  const releases = {
    'going back to the cart': ({ id }) =>
      shop.assistant.call(api.saveOrder, {
        orderId: id,
        storeId: shop.storeA,
        lines: [phone(I1)],
        draft: true,
      }),
    'a void': ({ id }) => shop.assistant.call(api.voidOrder, { orderId: id }),
    '15 idle minutes': () => {
      server.clock.advance(16 * MINUTE);
      return server.hurryJobs();
    },
  };

  test.each(Object.keys(releases))('are released by %s', async (how) => {
    const held = await order([phone(I1)], { payments: [alipay(299900, 'fail')] });
    await expectRefusal(order([phone(I1)]), 'unit_reserved');
    await releases[how](held);
    await expect
      .poll(() => order([phone(I1)]), { timeout: 10_000 })
      .toMatchObject({ status: 'awaiting_payment' });
  });
});

test('only its author deletes a draft, and nobody a paid order', async () => {
  const draft = await order([phone(undefined)], { draft: true });
  const paid = await order([line(shop.film)], { payments: [cash(4900)] });
  await expectRefusal(shop.manager.call(api.deleteDraft, { orderId: draft.id }), 'forbidden');
  await expectRefusal(shop.assistant.call(api.deleteDraft, { orderId: paid.id }), 'order_closed');
  await expectRefusal(shop.assistant.call(api.voidOrder, { orderId: paid.id }), 'order_closed');
  await shop.assistant.call(api.deleteDraft, { orderId: draft.id });
  await expectRefusal(statusOf(shop.assistant, draft), 'not_found');
});

test('orders are found by state, number and IMEI', async () => {
  const paid = await order([phone(I1)], { payments: [cash(299900)] });
  const draft = await order([line(shop.film)], { draft: true });
  const ids = async (query) =>
    (await shop.assistant.call(api.listOrders, query)).items.map(({ id }) => id);
  expect(await ids({})).toEqual([draft.id, paid.id]);
  expect(await ids({ status: 'open' })).toEqual([draft.id]);
  expect(await ids({ q: I1 })).toEqual([paid.id]);
  expect(await ids({ q: draft.number.toLowerCase() })).toEqual([draft.id]);
});

test("an assistant's takings are the sales credited to them", async () => {
  await order([line(shop.film)], { payments: [cash(4900)] });
  await order([phone(I1)], { payments: [cash(299900)], salespersonId: shop.manager.id });
  expect(await takings(shop.assistant)).toMatchObject({ total: 4900, wholeStore: false });
  expect(await takings(shop.manager)).toMatchObject({ total: 304800, wholeStore: true });
  await expectRefusal(order([phone(I2)], { salespersonId: randomUUID() }), 'salesperson_unknown');
});

test('a sale belongs to the China day on which it was paid', async () => {
  server.clock.set('2099-01-05T23:59:00+08:00');
  shop.assistant = await shop.signIn(shop.assistant.user.phone);
  await order([line(shop.film)], { payments: [cash(4900)] });
  const overnight = await order([phone(I1)]);
  server.clock.set('2099-01-06T00:00:00+08:00');
  await pay(overnight, cash(299900));
  expect(await takings(shop.assistant)).toMatchObject({
    day: '2099-01-06',
    total: 299900,
    dayBefore: { total: 4900 },
  });
});
