import { api, dayOf, sum } from '@phone-retail/core';
import { samplePaymentCode } from '@phone-retail/stand-ins';
import { expect, test } from 'vitest';
import { I1, I2 } from '../testing';
import { campaign, cash, expectRefusal, line, useShop } from '../testing/fixtures';

let shop, server, customerId;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.receive(shop.phone, [I1]);
  await shop.receive(shop.phone, [I2], shop.storeB);
  for (const product of [shop.charger, shop.film]) await shop.receive(product, 5);
  customerId = await addCustomer();
});

const addCustomer = async (more = {}) =>
  (await shop.assistant.call(api.createCustomer, { storeId: shop.storeA, name: '陈静', ...more }))
    .id;
const start = async (terms) => (await shop.manager.call(api.createCampaign, campaign(terms))).id;
const issue = (campaignId, to = customerId) =>
  shop.assistant.call(api.issueCoupon, { campaignId, customerId: to });
const couponOf = async (terms) => issue(await start(terms));
const open = (coupon, lines, more = {}, person = shop.owner) =>
  person.call(api.createOrder, {
    storeId: shop.storeA,
    customerId,
    couponId: coupon.id,
    lines,
    ...more,
  });
const pay = ({ id }, payment) => shop.owner.call(api.payOrder, { orderId: id, ...payment });
const results = (campaignId) => shop.owner.call(api.getCampaign, { campaignId });
const thePhone = () => [line(shop.phone, { imei: I1 })];

test('a coupon is spread over the lines, stays spent on a partial return, and comes back with the last', async () => {
  const coupon = await couponOf({ minSpend: 300000 });
  const order = await open(
    coupon,
    [...thePhone(), line(shop.charger), line(shop.film)],
    { payments: [cash(304700)] },
    shop.assistant,
  );
  expect([order.status, ...order.lines.map(({ benefit }) => benefit)]).toEqual([
    'paid',
    18472,
    1226,
    302,
  ]);

  const amounts = [];
  for (const { id } of order.lines) {
    const broughtIn = 304700 - sum(amounts);
    expect(await results(coupon.campaignId)).toMatchObject({ redeemedQty: 1, broughtIn });
    const refund = await shop.manager.call(api.createRefund, {
      orderId: order.id,
      lines: [{ orderLineId: id, qty: 1 }],
    });
    amounts.push(refund.amount);
  }
  expect([amounts, (await results(coupon.campaignId)).redeemedQty]).toEqual([
    [281428, 18674, 4598],
    0,
  ]);
});

test('of two tills with one coupon, one is stopped before charging and sells at the full price', async () => {
  const coupon = await couponOf();
  const atB = { storeId: shop.storeB, lines: [line(shop.phone, { imei: I2 })] };
  const orders = [await open(coupon, thePhone()), await open(coupon, atB.lines, atB)];
  const payments = await Promise.allSettled(orders.map((order) => pay(order, cash(279900))));
  expect(payments.map(({ reason }) => reason?.code).sort()).toEqual(['coupon_used', undefined]);

  const { id: orderId, storeId, lines } = orders[payments.findIndex(({ reason }) => reason)];
  const repriced = await shop.owner.call(api.saveOrder, {
    orderId,
    storeId,
    customerId,
    lines: [line(shop.phone, { imei: lines[0].imei })],
  });
  expect([repriced.total, (await results(coupon.campaignId)).redeemedQty]).toEqual([299900, 1]);
});

test('a pending payment holds the coupon, and a failed one frees it', async () => {
  const coupon = await couponOf({ value: 900 });
  const [first, second] = [await open(coupon, thePhone()), await open(coupon, [line(shop.film)])];
  server.alipay.setMode('PENDING');
  const { payments } = await pay(first, {
    method: 'alipay',
    amount: 299000,
    authCode: samplePaymentCode(),
  });
  await expectRefusal(pay(second, cash(4000)), 'coupon_used');

  await shop.owner.call(api.cancelPayment, { paymentId: payments[0].id });
  expect((await pay(second, cash(4000))).status).toBe('paid');
  await expectRefusal(pay(first, cash(299000)), 'coupon_used');
});

test("a coupon's value cannot be kept as a discount once the coupon is taken off", async () => {
  const { id: orderId } = await open(await couponOf(), thePhone(), {}, shop.assistant);
  const again = await shop.assistant.call(api.saveOrder, {
    orderId,
    storeId: shop.storeA,
    lines: thePhone(),
    finalTotal: 279900,
  });
  expect(again.status).toBe('awaiting_approval');
});

test('it is refused below its minimum, for other goods and for another customer, and is good through its last day', async () => {
  const film = [line(shop.film)];
  await expectRefusal(open(await couponOf({ minSpend: 10000 }), film), 'coupon_below_minimum');
  await expectRefusal(open(await couponOf({ category: '平板' }), film), 'coupon_other_goods');
  await expectRefusal(
    open(await issue(await start(), await addCustomer()), film),
    'coupon_of_another',
  );

  const validTo = dayOf(server.clock.now(), 'Asia/Shanghai');
  const coupon = await couponOf({ type: 'percent', value: 50, cap: 2000, validTo });
  server.clock.set(Date.parse(`${validTo}T23:59:00+08:00`));
  expect((await open(coupon, film)).total).toBe(2900);
  server.clock.set(Date.parse(`${validTo}T23:59:00+08:00`) + 61_000);
  await expectRefusal(open(coupon, film), 'coupon_expired');
  expect((await results(coupon.campaignId)).expiredQty).toBe(1);
});

test('racing requests never exceed the quantity or the limit for one customer', async () => {
  const campaignId = await start({ totalQty: 5, perCustomer: 2 });
  const people = [customerId, await addCustomer(), await addCustomer()];
  const outcomes = await Promise.allSettled(
    [1, 2, 3, 4].flatMap(() => people.map((id) => issue(campaignId, id))),
  );
  const holders = outcomes.flatMap(({ value }) => value?.customerId ?? []);
  expect(people.map((id) => holders.filter((holder) => holder === id).length).sort()).toEqual([
    1, 2, 2,
  ]);
});

test('a tag group gets one each, once, less those who refuse marketing, and only if there are enough', async () => {
  const { id: tagId } = await shop.assistant.call(api.createTag, { name: 'VIP' });
  const customerIds = [
    customerId,
    await addCustomer(),
    await addCustomer({ consent: 'withdrawn' }),
  ];
  await shop.assistant.call(api.assignTag, { tagId, customerIds });
  await addCustomer();
  const send = (campaignId) =>
    shop.assistant.call(api.issueToAudience, { campaignId, tagIds: [tagId] });

  await expectRefusal(send(await start({ totalQty: 1 })), 'campaign_run_out');
  const campaignId = await start();
  const sent = await Promise.all([send(campaignId), send(campaignId)]);
  expect([sent.map(({ issued }) => issued).sort(), (await results(campaignId)).issuedQty]).toEqual([
    [0, 2],
    2,
  ]);
});

test('a price typed higher and discounted again does not reach the minimum', async () => {
  const coupon = await couponOf({ value: 4000, minSpend: 10000 });
  const dearer = (lineDiscount) => [line(shop.film, { unitPrice: 10000, lineDiscount })];
  await expectRefusal(open(coupon, dearer(5100)), 'coupon_below_minimum');
  expect((await open(coupon, dearer(0))).total).toBe(6000);
});

test('an exchange stays among the sales that a campaign brought, less what was paid back', async () => {
  const coupon = await couponOf({ value: 900 });
  const order = await open(coupon, [line(shop.charger)], { payments: [cash(19000)] });
  await shop.manager.call(api.createRefund, {
    orderId: order.id,
    lines: [{ orderLineId: order.lines[0].id, qty: 1 }],
    exchangeFor: [line(shop.film)],
  });
  expect((await results(coupon.campaignId)).broughtIn).toBe(4900);
});

test("merging duplicates gives nobody more than a campaign's limit", async () => {
  const [once, twice, used] = [await start(), await start({ perCustomer: 2 }), await start()];
  const duplicateId = await addCustomer();
  for (const campaignId of [once, twice, used]) await issue(campaignId);
  for (const campaignId of [once, twice]) await issue(campaignId, duplicateId);
  const sale = { customerId: duplicateId, payments: [cash(279900)] };
  await open(await issue(used, duplicateId), thePhone(), sale);

  await shop.manager.call(api.mergeCustomer, { customerId, duplicateId });
  const { items } = await shop.assistant.call(api.listCoupons, { customerId });
  const heldOf = (id) =>
    items.filter(({ campaignId }) => campaignId === id).map(({ status }) => status);
  expect([once, twice, used].map(heldOf)).toEqual([['issued'], ['issued', 'issued'], ['redeemed']]);
});
