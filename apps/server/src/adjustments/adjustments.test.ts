import { api } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { I1, I2, I3 } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';

let shop;
useShop(async (opened) => {
  shop = opened;
  await shop.receive(shop.phone, [I1, I2]);
  await shop.receive(shop.film, 10);
});

const phone = (imei) => line(shop.phone, { imei });
const films = (qty) => line(shop.film, { qty });
const adjust = (kind, lines, person = shop.manager, more = {}) =>
  person.call(api.createAdjustment, { storeId: shop.storeA, kind, lines, ...more });
const decide = ({ approvalId }, status = 'approved') =>
  shop.manager.call(api.decideApproval, { approvalId, status });
const read = ({ id }) => shop.owner.call(api.getAdjustment, { adjustmentId: id });
const level = async (product) =>
  (await shop.owner.call(api.listStock, { productId: product.id })).items[0];
const unit = async (code) => (await shop.owner.call(api.lookUpCode, { code })).unit;
const order = (lines, more = {}) =>
  shop.manager.call(api.createOrder, { storeId: shop.storeA, lines, ...more });

test("an assistant's write-off moves nothing until it is approved, and shows her no cost", async () => {
  const asked = await adjust('damage', [phone(I1), films(2)], shop.assistant);
  expect(asked).not.toHaveProperty('value');
  expect(await shop.qty(shop.film)).toBe(10);

  expect((await decide(asked)).detail).toMatchObject({
    kind: 'damage',
    value: -266600,
    lines: [{ qty: -1, codes: [I1] }, { qty: -2 }],
  });
  expect(await read(asked)).toMatchObject({ status: 'posted', value: 266600 });
  expect(await shop.qty(shop.film)).toBe(8);
  expect(await unit(I1)).toMatchObject({ status: 'gone' });
});

test('a manager posts at once, and once only under one id', async () => {
  const id = randomUUID();
  const replies = await Promise.all(
    [1, 2].map(() => adjust('own_use', [films(1)], shop.manager, { id })),
  );
  expect(replies).toMatchObject([{ status: 'posted', approvalId: null }, { status: 'posted' }]);
  expect(await shop.qty(shop.film)).toBe(9);
});

test('a rejected or withdrawn adjustment moves nothing', async () => {
  const cancel = ({ id }) => shop.assistant.call(api.cancelAdjustment, { adjustmentId: id });
  const rejected = await adjust('loss', [films(1)], shop.assistant);
  await decide(rejected, 'rejected');
  await expectRefusal(cancel(rejected), 'adjustment_closed');
  const withdrawn = await cancel(await adjust('loss', [films(1)], shop.assistant));
  await expectRefusal(decide(withdrawn), 'approval_closed');

  const { items } = await shop.assistant.call(api.listAdjustments, {});
  expect(items.map(({ status }) => status)).toEqual(['cancelled', 'rejected']);
  expect(await shop.qty(shop.film)).toBe(10);
});

test('goods that are reserved, or were sold while the request waited, are not written off', async () => {
  const asked = await adjust('loss', [phone(I1)], shop.assistant);
  await order([phone(I1)], { payments: [cash(299900)] });
  await expectRefusal(decide(asked), 'unit_sold');
  expect(await read(asked)).toMatchObject({ status: 'awaiting_approval' });

  await shop.manager.call(api.payOrder, {
    orderId: (await order([phone(I2), films(1)])).id,
    ...cash(100),
  });
  await expectRefusal(adjust('loss', [phone(I2)]), 'unit_reserved');
  await expectRefusal(adjust('loss', [films(5), films(5)]), 'short_stock');
});

test('a lost phone that is found comes back with its age and cost', async () => {
  const before = await unit(I1);
  await adjust('loss', [phone(I1)]);
  await adjust('found', [phone(I1), films(2)]);
  expect(await unit(I1)).toEqual(before);
  expect(await level(shop.film)).toMatchObject({ qty: 12, cost: 800 });
  await expectRefusal(adjust('found', [phone(I1)]), 'unit_already_in_stock');
  await expectRefusal(adjust('found', [phone(I3)]), 'unit_unknown');
});

test('a phone that went back to its supplier cannot be found', async () => {
  const { id: supplierId } = await shop.owner.call(api.createSupplier, { name: '华东通信' });
  const place = { storeId: shop.storeA, supplierId };
  await shop.owner.call(api.receiveStock, {
    ...place,
    lines: [line(shop.phone, { units: [{ imei: I3 }] })],
  });
  await shop.owner.call(api.returnToSupplier, { ...place, lines: [phone(I3)] });
  await expectRefusal(adjust('found', [phone(I3)]), 'unit_not_lost');
});

test('faulty returns are repaired or scrapped at the cost at which they came back', async () => {
  const sale = await order([phone(I1), films(2)], { payments: [cash(309700)] });
  await shop.manager.call(api.createRefund, {
    orderId: sale.id,
    lines: sale.lines.map(({ id, qty }) => ({ orderLineId: id, qty, faulty: true })),
  });
  await shop.owner.call(api.receiveStock, {
    storeId: shop.storeA,
    lines: [{ ...films(8), unitCost: 2000 }],
  });

  await expectRefusal(adjust('repaired', [phone(I2)]), 'unit_not_faulty');
  await expectRefusal(adjust('scrapped', [films(3)]), 'short_stock');
  expect(await adjust('repaired', [phone(I1), films(1)])).toMatchObject({ value: 265800 });
  expect(await adjust('scrapped', [films(1)])).toMatchObject({ value: 800 });
  expect(await level(shop.film)).toMatchObject({ qty: 17, faulty: 0 });
  expect(await level(shop.phone)).toMatchObject({ qty: 2, faulty: 0 });

  await adjust('faulty', [phone(I2)]);
  await expectRefusal(order([phone(I2)]), 'unit_faulty');
  await adjust('scrapped', [phone(I2)]);
  expect(await level(shop.phone)).toMatchObject({ qty: 1, faulty: 0 });
});
