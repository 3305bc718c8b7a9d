import { api, DAY } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { I1, I2 } from '../testing';
import { campaign, cash, expectRefusal, line, useShop } from '../testing/fixtures';

let shop, server, jing;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.receive(shop.phone, [I1, I2]);
  await shop.receive(shop.film, 20);
  await shop.owner.call(api.savePointsRule, { earnEvery: 100, pointValue: 1 });
  jing = await add('曾静', '13712345678', { note: '喜欢紫色' });
});

const add = (name, phone, more = {}) =>
  shop.assistant.call(api.createCustomer, { storeId: shop.storeA, name, phone, ...more });
const read = ({ id }) => shop.assistant.call(api.getCustomer, { customerId: id });
const names = async (filter) =>
  (await shop.assistant.call(api.listCustomers, filter)).items.map(({ name }) => name);
const sell = (customer, lines, total, more = {}) =>
  shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    customerId: customer?.id,
    lines,
    payments: [cash(total)],
    ...more,
  });
const giveBack = (order, qty = 1) =>
  shop.manager.call(api.createRefund, {
    orderId: order.id,
    lines: [{ orderLineId: order.lines[0].id, qty }],
  });
const queued = (more) => ({
  format: 1,
  id: randomUUID(),
  storeId: shop.storeA,
  authorId: shop.assistant.id,
  deviceTime: server.clock.now().toISOString(),
  ...more,
});
const uploadSale = (customerId, lines, total) =>
  shop.assistant.upload(
    api.uploadSale,
    queued({
      number: 'K7M2-0001',
      customerId,
      lines,
      payments: [cash(total, { id: randomUUID() })],
    }),
  );
const sold = (product) => line(product, { name: product.name, listPrice: product.retailPrice });

async function everythingStored() {
  const tables = ['customers', 'audit_log', 'changes', 'orders', 'point_entries'];
  const rows = await server.sql(
    tables.map((name) => `select t::text from ${name} t where company_id = $1`).join(' union all '),
    [shop.company.id],
  );
  return JSON.stringify(rows);
}

test('a customer is found by name, pinyin, initials, phone or its last four digits', async () => {
  await add('王强', '13800005678');
  for (const q of ['静', 'zengjing', 'ZJ', '137 1234 5678', '+86１３７12345678'])
    expect(await names({ q })).toEqual(['曾静']);
  expect(await names({ q: '5678' })).toEqual(['王强', '曾静']);
  await expectRefusal(add('别人', '137-1234-5678'), 'customer_phone_taken');

  const order = await sell(jing, [line(shop.film)], 4900);
  expect((await shop.assistant.call(api.listOrders, { q: '13712345678' })).items).toMatchObject([
    { id: order.id },
  ]);
});

test('a whole phone number is in no table, list or cache, and erasing leaves only the books', async () => {
  const order = await sell(jing, [line(shop.film)], 4900);
  const shown = await Promise.all([
    shop.assistant.call(api.listCustomers, {}),
    shop.assistant.call(api.loadCollection, { storeId: shop.storeA, collection: 'customers' }),
  ]);
  expect(JSON.stringify(shown)).toContain('137****5678');
  expect(JSON.stringify(shown) + (await everythingStored())).not.toMatch(/13712345678|喜欢紫色/);

  await shop.manager.call(api.eraseCustomer, { customerId: jing.id });
  expect(await everythingStored()).not.toMatch(/曾静|zengjing/);
  expect([await names({}), await read(jing)]).toMatchObject([
    [],
    { erased: true, phone: null, spent: 4900 },
  ]);
  expect((await giveBack(order)).amount).toBe(4900);
});

test('a member pays the member price, which is no discount', async () => {
  await shop.owner.call(api.updateProduct, { productId: shop.film.id, memberPrice: 3900 });
  expect(await sell(jing, [line(shop.film)], 3900)).toMatchObject({ status: 'paid', discount: 0 });
  expect(
    (await sell(await add('路人', null, { member: false }), [line(shop.film)], 4900)).status,
  ).toBe('paid');
});

test('points are earned, spent, and undone piece by piece by refunds', async () => {
  await sell(jing, [line(shop.phone, { imei: I1 })], 299900);
  await expectRefusal(sell(jing, [line(shop.film)], 1900, { points: 3000 }), 'too_few_points');
  const films = await sell(jing, [line(shop.film, { qty: 3 })], 12700, { points: 2000 });
  expect([films.status, (await read(jing)).points]).toEqual(['paid', 2999 - 2000 + 127]);

  await giveBack(films);
  expect((await read(jing)).points).toBe(2999 - 1334 + 84);
  await giveBack(films, 2);
  expect((await read(jing)).points).toBe(2999);
});

test('two tills cannot spend the same points', async () => {
  await shop.manager.call(api.adjustPoints, { customerId: jing.id, points: 1000, note: '补偿' });
  const sales = await Promise.allSettled(
    [1, 2].map(() => sell(jing, [line(shop.film)], 3900, { points: 1000 })),
  );
  expect(sales.map(({ reason }) => reason?.code).sort()).toEqual(['too_few_points', undefined]);
});

test("merging brings over a duplicate's orders, points, tags and coupons, and later refunds follow", async () => {
  const twin = await add('小静', null);
  const order = await sell(twin, [line(shop.film)], 4900);
  const tag = await shop.assistant.call(api.createTag, { name: 'VIP' });
  await shop.assistant.call(api.assignTag, { tagId: tag.id, customerIds: [twin.id] });
  const { id: campaignId } = await shop.manager.call(api.createCampaign, campaign());
  await shop.assistant.call(api.issueCoupon, { campaignId, customerId: twin.id });

  await shop.manager.call(api.mergeCustomer, { customerId: jing.id, duplicateId: twin.id });
  expect(await read(twin)).toMatchObject({
    id: jing.id,
    points: 49,
    spent: 4900,
    tagIds: [tag.id],
  });
  expect((await shop.assistant.call(api.listCoupons, { customerId: jing.id })).items).toHaveLength(
    1,
  );
  await giveBack(order);
  expect([await names({}), (await read(jing)).points]).toEqual([['曾静'], 0]);
});

test("correcting a sale's customer moves its points", async () => {
  const [order, other] = [await sell(jing, [line(shop.film)], 4900), await add('王强', null)];
  const change = { kind: 'customer', customerId: other.id };
  await shop.manager.call(api.correctOrder, { orderId: order.id, change, reason: '选错人' });
  expect([await read(jing), await read(other)]).toMatchObject([
    { points: 0 },
    { points: 49, spent: 4900 },
  ]);
});

test('a customer added offline under a known number is that customer, and so is their sale', async () => {
  const again = queued({ name: '曾女士', phone: '13712345678' });
  await Promise.all([1, 2].map(() => shop.assistant.upload(api.uploadCustomer, again)));
  await uploadSale(again.id, [sold(shop.film)], 4900);
  expect([await names({}), (await read(jing)).spent]).toEqual([['曾静'], 4900]);
});

test('a queued sale with an invalid customer is paid and flagged', async () => {
  await uploadSale(randomUUID(), [sold(shop.film)], 4900);
  expect((await shop.manager.call(api.listFlags, {})).items).toMatchObject([
    { kind: 'customer_unknown', orderTotal: 4900 },
  ]);
});

test('rule tags follow purchases, returns and the calendar by themselves', async () => {
  await shop.owner.call(api.updateProduct, { productId: shop.phone.id, brand: '华为' });
  const qiang = await add('王强', null);
  const tagged = async (rule) => {
    const { id } = await shop.assistant.call(api.createTag, {
      name: randomUUID().slice(0, 8),
      rule,
    });
    const listed = await names({ tags: id });
    expect((await shop.assistant.call(api.countCustomers, { rule })).count).toBe(listed.length);
    return listed;
  };
  server.clock.advance(-730 * DAY);
  await sell(jing, [line(shop.phone, { imei: I1 })], 299900);
  await giveBack(await sell(qiang, [line(shop.phone, { imei: I2 })], 299900));
  server.clock.advance(730 * DAY);
  await sell(qiang, [line(shop.film)], 4900);

  const upgradeList = { phoneMonthsFrom: 22, phoneMonthsTo: 26 };
  for (const rule of [upgradeList, { brand: '华为' }, { minSpent: 100000 }, { idleDays: 365 }])
    expect(await tagged(rule)).toEqual(['曾静']);
  expect(await tagged({ source: 'poster' })).toEqual([]);
  await sell(jing, [line(shop.phone, { imei: I2 })], 299900);
  expect(await tagged(upgradeList)).toEqual([]);
});

test("customers are filtered by any or all of some tags, and only a tag's maker or a manager deletes it", async () => {
  const qiang = await add('王强', null);
  const [vip, student] = [
    await shop.assistant.call(api.createTag, { name: 'VIP' }),
    await shop.manager.call(api.createTag, { name: '学生' }),
  ];
  await shop.assistant.call(api.assignTag, { tagId: vip.id, customerIds: [jing.id, qiang.id] });
  await shop.assistant.call(api.assignTag, { tagId: student.id, customerIds: [qiang.id] });
  const tags = `${vip.id},${student.id}`;
  expect([await names({ tags }), await names({ tags, match: 'all' })]).toEqual([
    ['王强', '曾静'],
    ['王强'],
  ]);

  await expectRefusal(shop.assistant.call(api.deleteTag, { tagId: student.id }), 'forbidden');
  await shop.assistant.call(api.deleteTag, { tagId: vip.id });
  expect((await read(qiang)).tagIds).toEqual([student.id]);
});
