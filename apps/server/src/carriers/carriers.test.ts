import { addDays, api, dayOf, DEFAULT_TIME_ZONE } from '@phone-retail/core';
import { expect, test } from 'vitest';
import { I1 } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';
import { importStatement, openCarrier, uploadStatement } from '../testing/trade';

const MOBILE = '13912345678';
const OTHER = '13700001111';

let shop, server, owner, assistant, storeId, carrierId, plan, topUp;
useShop(async (opened, started) => {
  [shop, server] = [opened, started];
  ({ owner, assistant, storeA: storeId } = shop);
  await shop.receive(shop.phone, [I1]);
  ({ carrierId, plan, topUp } = await openCarrier(shop));
});

const service = async (product, mobile, more = {}) =>
  line(product, { refId: (await assistant.call(api.createSubscriber, { mobile })).id, ...more });
const sell = (lines, amount, more = {}) =>
  assistant.call(api.createOrder, { storeId, lines, payments: [cash(amount)], ...more });
const sellPlan = async (mobile, more = {}) => sell([await service(plan, mobile)], 12900, more);
const giveBack = ({ id: orderId, lines }, index, qty = 1) =>
  owner.call(api.createRefund, { orderId, lines: [{ orderLineId: lines[index].id, qty }] });
const claims = async (filter = {}) =>
  (await owner.call(api.listCarrierClaims, { carrierId, ...filter })).items;
const accept = (seen) =>
  owner.call(api.acceptStatedAmounts, { carrierId, claims: seen, reason: '以结算单为准' });
const state = (rows) =>
  importStatement(shop, carrierId, `账期,用户号码,酬金类型,结算金额（元）\n${rows.join('\n')}`);

/** What the carrier owes, and what it is owed. */
async function owed() {
  const [{ owedByCarrier, owedToCarrier }] = (await owner.call(api.listCarriers, {})).items;
  return [owedByCarrier, owedToCarrier];
}

async function contractPhone() {
  const lines = [line(shop.phone, { imei: I1 }), await service(plan, MOBILE)];
  const order = await assistant.call(api.createOrder, { storeId, lines });
  const [{ id: lineId }, { id: refId }] = order.lines;
  const subsidise = (amount, more = {}) =>
    assistant.call(api.payOrder, {
      orderId: order.id,
      method: 'carrier',
      amount,
      lineId,
      refId,
      ...more,
    });
  return { order, subsidise };
}

test('a top-up is owed to the carrier and earns commission, until both are settled', async () => {
  const order = await sell([await service(topUp, MOBILE, { unitPrice: 10000, qty: 2 })], 20000);
  expect(await owed()).toEqual([300, 20000]);
  expect(await owner.call(api.getTakings, { storeId })).toMatchObject({ total: 0 });
  await giveBack(order, 0);
  expect(await owed()).toEqual([150, 10000]);

  const id = crypto.randomUUID();
  const remit = () =>
    owner.call(api.settleWithCarrier, { carrierId, id, kind: 'remitted', amount: 10000 });
  await remit().then(remit);
  await owner.call(api.settleWithCarrier, { carrierId, kind: 'received', amount: 150 });
  expect(await owed()).toEqual([0, 0]);
  await owner.call(api.reverseCarrierEntry, { carrierId, entryId: id, reason: '录错了' });
  expect(await owed()).toEqual([0, 10000]);
});

test("a contract phone's subsidy is held to its plan, and goes back with the phone", async () => {
  const { order, subsidise } = await contractPhone();
  await expectRefusal(subsidise(100, { refId: order.lines[0].id }), 'invalid_input');
  await expectRefusal(subsidise(100, { lineId: order.lines[1].id }), 'invalid_input');
  await subsidise(60000);
  await expectRefusal(subsidise(1), 'carrier_subsidy_exceeded');
  await assistant.call(api.payOrder, { orderId: order.id, ...cash(order.total - 60000) });
  expect(await owed()).toEqual([72000, 12900]);
  expect(await owner.call(api.getTakings, { storeId })).toMatchObject({ total: 299900 });

  await expectRefusal(giveBack(order, 1), 'contract_phone_kept');
  await giveBack(order, 0);
  expect(await owed()).toEqual([12000, 12900]);
  await giveBack(order, 1);
  expect(await owed()).toEqual([0, 0]);
});

test('a subsidy on an order that is given up is no longer claimed', async () => {
  const { order, subsidise } = await contractPhone();
  await subsidise(50000);
  await owner.call(api.createRefund, { orderId: order.id, lines: [] });
  expect(await owed()).toEqual([0, 0]);
});

test('a statement is matched by number, counts once, and can be taken back', async () => {
  const { order, subsidise } = await contractPhone();
  await subsidise(60000);
  await assistant.call(api.payOrder, { orderId: order.id, ...cash(order.total - 60000) });
  const rows = [
    `202612,${MOBILE},终端补贴,600.00`,
    '202612,139 1234 5678,发展酬金,¥80',
    `202612,${OTHER},发展酬金,20`,
    '202612,,达量奖励,500',
    '合计,,,1200',
  ];
  const { id: importId, counts } = await state(rows);
  expect(counts).toMatchObject({ updated: 2, created: 2 });
  await state(rows);
  expect(await claims({ status: 'matched' })).toMatchObject([{ kind: 'subsidy', mobile: MOBILE }]);
  expect(await claims({ status: 'short' })).toMatchObject([{ expected: 12000, stated: 8000 }]);
  expect(await claims({ status: 'over' })).toMatchObject([
    { mobile: null, name: '202612 达量奖励', stated: 50000 },
    { mobile: OTHER, orderId: null, stated: 2000 },
  ]);
  expect(await owed()).toEqual([72000, 12900]);

  await owner.call(api.reverseImport, { importId, reason: '导错了' });
  expect(await claims()).toMatchObject([{ status: 'awaited' }, { status: 'awaited' }]);
});

test("instalments add up, and the carrier's figure is booked only as it was seen", async () => {
  await sellPlan(MOBILE);
  await state([`202611,${MOBILE},发展酬金,40`]);
  const stale = await claims();
  await state([`202612,${MOBILE},发展酬金,60`, `202612,${MOBILE},酬金扣回,-10`]);
  await expectRefusal(accept(stale), 'carrier_claim_changed');

  const seen = await claims();
  await accept(seen).then(() => accept(seen));
  expect(await claims()).toMatchObject([{ status: 'matched', expected: 9000 }]);
  expect(await owed()).toEqual([9000, 12900]);
});

test('a clawback with no minus, and a row with no amount, are refused', async () => {
  const file = `手机号,项目,金额\n${MOBILE},酬金扣回,20\n${OTHER},发展酬金,`;
  const { preview } = await uploadStatement(shop, carrierId, file);
  expect(preview.faults).toMatchObject([
    { row: 2, code: 'clawback_sign' },
    { row: 3, code: 'missing' },
  ]);
});

test('a service sold without its number is booked, and matched once the number is entered', async () => {
  const { lines } = await sell([line(plan)], 12900);
  await state([`202612,${MOBILE},发展酬金,120`]);
  await owner.call(api.correctClaimMobile, {
    carrierId,
    carrierClaimId: lines[0].id,
    mobile: MOBILE,
  });
  expect(await claims()).toMatchObject([{ mobile: MOBILE, status: 'matched' }]);
});

test('numbers are found but never stored in the clear, and go when their customer is erased', async () => {
  const { id: customerId } = await owner.call(api.createCustomer, { storeId, name: '林女士' });
  const { number } = await sellPlan(MOBILE, { customerId });
  await sellPlan(OTHER);
  for (const q of [MOBILE, '5678', number])
    expect(await claims({ q })).toMatchObject([{ mobile: MOBILE }]);
  for (const table of ['subscribers', 'carrier_claims', 'audit_log', 'balance_entries']) {
    expect(await server.sql(`select from ${table} t where t::text like '%${MOBILE}%'`)).toEqual([]);
  }
  await owner.call(api.eraseCustomer, { customerId });
  expect(await claims()).toMatchObject([{ mobile: OTHER }, { mobile: null, expected: 12000 }]);
});

test('an assistant is offered what is on sale, without its commission', async () => {
  await owner.call(api.saveCarrierService, { ...topUp, productId: topUp.id, active: false });
  const { items } = await assistant.call(api.listCarrierServices, {});
  expect(items).toMatchObject([{ id: plan.id, carrierName: '中国移动', price: 12900 }]);
  expect(items[0]).not.toHaveProperty('commissionEach');
});

test('the sales report has the commission, after returns and accepted differences', async () => {
  const to = dayOf(server.clock.now(), DEFAULT_TIME_ZONE);
  const period = { from: addDays(to, -1), to: addDays(to, 1) };
  const reported = async (by, more = {}) =>
    (await by.call(api.getSalesSummary, { ...period, ...more })).totals.carrierCommission;
  await sellPlan(MOBILE);
  await giveBack(await sellPlan(OTHER), 0);
  await sell([line(shop.phone, { imei: I1 })], 299900);
  expect(await reported(owner)).toBe(12000);

  await state([`202701,${MOBILE},酬金,100`, '202701,,达量奖励,50']);
  await accept(await claims());
  expect(await reported(owner)).toBe(15000);
  expect(await reported(owner, { storeId })).toBe(10000);
  expect(await reported(owner, { storeId: shop.storeB })).toBe(0);
  expect(await reported(assistant)).toBeUndefined();
  expect(
    (await owner.call(api.listReportOrders, { ...period, only: 'carrier' })).items,
  ).toHaveLength(2);
});
