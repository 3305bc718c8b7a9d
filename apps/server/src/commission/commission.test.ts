import { api } from '@phone-retail/core';
import { expect, test } from 'vitest';
import { I1, I2 } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';

let shop, server;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.owner.call(api.updateProduct, {
    productId: shop.phone.id,
    brand: '华为',
    category: '手机',
  });
  await shop.receive(shop.phone, [I1, I2]);
  await shop.receive(shop.film, 20);
  on('2026-03-10');
});

const on = (day) => server.clock.set(Date.parse(`${day}T12:00:00+08:00`));
const addRule = (appliesTo, subject, basis, rate, validFrom = '2026-03-01') =>
  shop.owner.call(api.createCommissionRule, { appliesTo, subject, basis, rate, validFrom });
const sell = (product, more) =>
  shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(product, more)],
    payments: [cash(product.retailPrice * (more.qty ?? 1))],
  });
const giveBack = (order) =>
  shop.manager.call(api.createRefund, {
    orderId: order.id,
    lines: [{ orderLineId: order.lines[0].id, qty: 1 }],
  });
const close = (month) => shop.owner.call(api.closeCommissionMonth, { month });
const statement = async (month, person = shop.owner) =>
  Object.fromEntries(
    (await person.call(api.listEarners, { month })).items.map(({ name, amount }) => [name, amount]),
  );

test('the most particular rule of the day of sale applies, also when it is backdated', async () => {
  await sell(shop.phone, { imei: I1 });
  on('2026-03-20');
  await sell(shop.phone, { imei: I2 });
  await addRule('category', '手机', 'each', 3000);
  expect(await statement('2026-03')).toEqual({ 张小芳: 6000 });
  await addRule('brand', '华为', 'sales', 150, '2026-03-15');
  expect(await statement('2026-03')).toEqual({ 张小芳: 3000 + 4498 });
  await addRule('product', shop.phone.id, 'profit', 1000);
  expect(await statement('2026-03')).toEqual({ 张小芳: 2 * 3490 });
});

test("a refund takes back what its sale earned, in the refund's month", async () => {
  await addRule('product', shop.film.id, 'each', 500);
  const order = await sell(shop.film, { qty: 3 });
  on('2026-04-05');
  await addRule('product', shop.film.id, 'each', 900, '2026-04-01');
  await giveBack(order);
  const bothMonths = async () => [await statement('2026-03'), await statement('2026-04')];
  expect(await bothMonths()).toEqual([{ 张小芳: 1500 }, { 张小芳: -500 }]);
  await close('2026-03');
  expect(await bothMonths()).toEqual([{ 张小芳: 1500 }, { 张小芳: -500 }]);
});

test('a closed month never changes: a later correction goes on the next, once', async () => {
  const rule = await addRule('category', '手机', 'each', 3000);
  const order = await sell(shop.phone, { imei: I1 });
  await expectRefusal(close('2026-03'), 'month_not_due');
  on('2026-04-02');
  await close('2026-03');
  await expectRefusal(addRule('brand', '华为', 'each', 1, '2026-03-31'), 'month_closed');
  await expectRefusal(
    shop.owner.call(api.deleteCommissionRule, { ruleId: rule.id }),
    'month_closed',
  );

  await shop.manager.call(api.correctOrder, {
    orderId: order.id,
    change: { kind: 'salesperson', salespersonId: shop.manager.id },
    reason: '选错',
  });
  expect(await statement('2026-04', shop.assistant)).toEqual({ 张小芳: -3000 });
  on('2026-05-02');
  await close('2026-04');
  expect(await Promise.all(['03', '04', '05'].map((month) => statement(`2026-${month}`)))).toEqual([
    { 张小芳: 3000 },
    { 张小芳: -3000, 李店长: 3000 },
    {},
  ]);
});

test('staff see only their own, and a share of profit only as the sum of a closed month', async () => {
  await addRule('brand', '华为', 'profit', 1000);
  await addRule('product', shop.film.id, 'each', 500);
  await Promise.all([sell(shop.phone, { imei: I1 }), sell(shop.film, { qty: 1 })]);
  await shop.manager.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.film)],
    payments: [cash(4900)],
  });
  const linesOf = async ({ id }) =>
    (
      await shop.assistant.call(api.listCommissionLines, { month: '2026-03', userId: id })
    ).items.map(({ amount }) => amount);

  expect((await shop.assistant.call(api.listEarners, { month: '2026-03' })).items).toMatchObject([
    { amount: 500, fromProfit: null },
  ]);
  on('2026-04-01');
  await close('2026-03');
  expect([
    await statement('2026-03', shop.assistant),
    await linesOf(shop.assistant),
    await linesOf(shop.manager),
  ]).toEqual([{ 张小芳: 3990 }, [500], []]);
});

test('staff keep sight of what they earned in a store that they have left', async () => {
  await addRule('product', shop.film.id, 'each', 500);
  await sell(shop.film, { qty: 2 });
  await shop.owner.call(api.updateUser, { userId: shop.assistant.id, storeIds: [shop.storeB] });
  expect(await statement('2026-03', shop.assistant)).toEqual({ 张小芳: 1000 });
});

test('money collected for a carrier earns nothing', async () => {
  const topUp = await shop.owner.call(api.createProduct, {
    name: '话费',
    sku: 'TOP-UP',
    category: '手机',
    serialTracked: false,
    service: true,
    passThrough: true,
    retailPrice: 10000,
  });
  await addRule('category', '手机', 'sales', 100);
  await Promise.all([sell(topUp, {}), sell(shop.phone, { imei: I1 })]);
  expect(await statement('2026-03')).toEqual({ 张小芳: 2999 });
});
