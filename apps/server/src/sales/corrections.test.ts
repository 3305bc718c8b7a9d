import { api } from '@phone-retail/core';
import { samplePaymentCode } from '@phone-retail/stand-ins';
import { expect, test } from 'vitest';
import { I1, I2 } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';

let shop, server, order;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.receive(shop.phone, [I1]);
  const lines = [{ productId: shop.phone.id, qty: 1, unitCost: 260000, units: [{ imei: I2 }] }];
  await shop.owner.call(api.receiveStock, { storeId: shop.storeA, lines });
  await shop.receive(shop.film, 5);
  order = await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.phone, { imei: I1 }), line(shop.film)],
    payments: [cash(104800), { method: 'alipay', amount: 200000, authCode: samplePaymentCode() }],
  });
});

const correct = (change) =>
  shop.manager.call(api.correctOrder, { orderId: order.id, change, reason: '录错' });
const giveBack = ({ id }) =>
  shop.manager.call(api.createRefund, { orderId: order.id, lines: [{ orderLineId: id, qty: 1 }] });
const paymentBy = (method) => order.payments.find((payment) => payment.method === method).id;

test('a sale and its refunds move to the right salesperson', async () => {
  const colleague = await shop.hire('刘洋', shop.roles.assistant);
  await giveBack(order.lines[1]);
  await correct({ kind: 'salesperson', salespersonId: colleague.id });

  const takingsOf = (person) => person.call(api.getTakings, { storeId: shop.storeA });
  expect(await takingsOf(shop.assistant)).toMatchObject({ orders: 0, total: 0, refunded: 0 });
  expect(await takingsOf(colleague)).toMatchObject({ orders: 1, total: 304800, refunded: 4900 });
  expect(
    (await shop.assistant.call(api.listCorrections, { orderId: order.id })).items,
  ).toMatchObject([
    { before: '张小芳', after: '刘洋', reason: '录错', correctedBy: shop.manager.id },
  ]);
});

test('the unit that really left takes the place of the one that was scanned, with its cost', async () => {
  const change = { kind: 'unit', orderLineId: order.lines[0].id, imei: I2 };
  expect((await correct(change)).lines[0]).toMatchObject({ imei: I2, cost: 260000 });
  const { items } = await shop.manager.call(api.listUnits, { productId: shop.phone.id });
  expect(items).toMatchObject([{ imei: I1, cost: 265000 }]);

  await giveBack(order.lines[0]);
  await expectRefusal(correct({ ...change, imei: I1 }), 'not_correctable');
});

test("cash that was really a transfer moves by new ledger entries, and a provider's payment not at all", async () => {
  const change = { kind: 'payment', method: 'outside', reference: '转账 8812' };
  await correct({ ...change, paymentId: paymentBy('cash') });
  const entries = await server.sql(
    'select method, amount::int from money_entries where payment_id = $1 order by id',
    [paymentBy('cash')],
  );
  expect(entries.map(Object.values)).toEqual([
    ['cash', 104800],
    ['cash', -104800],
    ['outside', 104800],
  ]);
  await expectRefusal(correct({ ...change, paymentId: paymentBy('alipay') }), 'not_correctable');
});
