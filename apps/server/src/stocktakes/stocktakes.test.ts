import { api, MINUTE } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { I1, I1_SECOND, I2, I3, I4, imei } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';

let shop, server, stocktake;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  const units = [{ imei: I1, imei2: I1_SECOND }, { imei: I2 }, { imei: I3 }];
  await shop.owner.call(api.receiveStock, {
    storeId: shop.storeA,
    lines: [{ productId: shop.phone.id, qty: 3, units }],
  });
  await shop.receive(shop.phone, [I4], shop.storeB);
  await shop.receive(shop.film, 10);
  await shop.receive(shop.charger, 5);
  await open();
});

/** The present, with a second's room on either side. */
function moment() {
  server.clock.advance(1000);
  const now = server.clock.now().toISOString();
  server.clock.advance(1000);
  return now;
}

async function open(more = {}) {
  stocktake = await shop.assistant.call(api.openStocktake, { storeId: shop.storeA, ...more });
}
const call = (route, input = {}, person = shop.assistant) =>
  person.call(route, { stocktakeId: stocktake.id, ...input });

const entry = (fields) => ({ id: randomUUID(), countedAt: moment(), ...fields });
const add = (product, qty) => entry({ kind: 'add', productId: product.id, qty });
const total = (product, qty) => entry({ kind: 'total', productId: product.id, qty });
const scan = (code) => entry({ kind: 'unit', code });
const envelope = (person) => ({
  format: 1,
  id: randomUUID(),
  number: 'K7M2-0001',
  storeId: shop.storeA,
  authorId: person.id,
});
const count = (entries, person = shop.assistant) =>
  person.upload(api.uploadCount, {
    ...envelope(person),
    stocktakeId: stocktake.id,
    deviceTime: moment(),
    entries,
  });

const sell = (product, more = {}) =>
  shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(product, more)],
    payments: [cash(product.retailPrice * (more.qty ?? 1))],
  });
/** Makes a sale now, and returns the way to send it. */
function sellOffline(product, more = {}) {
  const sale = {
    ...envelope(shop.assistant),
    deviceTime: moment(),
    lines: [line(product, { name: product.name, listPrice: product.retailPrice, ...more })],
    payments: [cash(product.retailPrice * (more.qty ?? 1), { id: randomUUID() })],
  };
  return () => shop.assistant.upload(api.uploadSale, sale);
}

const read = () => call(api.getStocktake, {}, shop.manager);
const linesIn = async (view) => (await call(api.listStocktakeLines, { view }, shop.manager)).items;
const lineOf = async ({ id }) => (await linesIn('counted')).find((each) => each.productId === id);
const named = ({ findings }) => findings.map(({ code, kind }) => [code, kind]);
const submit = (input = {}) => call(api.submitStocktake, input);
const decide = ({ approvalId }, status = 'approved', person = shop.manager) =>
  person.call(api.decideApproval, { approvalId, status });
const post = async (input, person) => decide(await submit(input), 'approved', person);
const logged = () =>
  server.sql(
    `select qty::int, value::int from stock_movements
     where ref_id = $1 and reason = 'stocktake' order by id`,
    [stocktake.id],
  );

test('stock that moves between counting and posting is kept', async () => {
  await count([add(shop.film, 9)]);
  const submitted = await submit();
  await sell(shop.film, { qty: 3 });
  await shop.receive(shop.film, 5);
  expect(await decide(submitted)).toMatchObject({
    detail: { lines: [{ name: shop.film.name, qty: -1 }], value: -800 },
  });
  expect(await shop.qty(shop.film)).toBe(11);
  expect(await logged()).toEqual([{ qty: -1, value: -800 }]);
});

test('a mistyped receipt that the count brings to light is corrected once, not twice', async () => {
  const { id: receiptId } = await shop.owner.call(api.receiveStock, {
    storeId: shop.storeA,
    lines: [{ productId: shop.film.id, qty: 50 }],
  });
  await count([add(shop.film, 14)]);
  const submitted = await submit();
  const [{ id: lineId }] = (await shop.owner.call(api.listStockReceiptLines, { receiptId })).items;
  await shop.owner.call(api.correctReceiptLine, { receiptId, lineId, qty: 5, reason: '多输了 0' });
  await decide(submitted);
  expect(await shop.qty(shop.film)).toBe(14);
  expect(await logged()).toEqual([{ qty: -1, value: -800 }]);
});

test.each([
  { typed: 50, delivered: 5 },
  { typed: 5, delivered: 50 },
])(
  'so is one of $typed for $delivered that is corrected after posting',
  async ({ typed, delivered }) => {
    const { id: receiptId } = await shop.owner.call(api.receiveStock, {
      storeId: shop.storeA,
      lines: [{ productId: shop.film.id, qty: typed }],
    });
    await shop.receive(shop.film, 100);
    await count([add(shop.film, 109 + delivered)]);
    await post();
    const [{ id: lineId }] = (await shop.owner.call(api.listStockReceiptLines, { receiptId }))
      .items;
    await shop.owner.call(api.correctReceiptLine, {
      receiptId,
      lineId,
      qty: delivered,
      reason: '对账',
    });
    expect(await shop.qty(shop.film)).toBe(109 + delivered);
    expect(await lineOf(shop.film)).toMatchObject({ change: -1, value: -800 });
  },
);

test('what is sold before its shelf is counted is no loss, even if the count arrives much later', async () => {
  await sell(shop.film, { qty: 2 });
  const counted = add(shop.film, 7);
  await sell(shop.film);
  await count([counted]);
  expect(await lineOf(shop.film)).toMatchObject({ expected: 8, counted: 7, change: -1 });
  await post();
  expect(await shop.qty(shop.film)).toBe(6);
});

test('a unit counts once, and the missing and the stray are named although 3 = 3', async () => {
  await count([scan(I1), scan(I1), scan(I2), scan(I4)]);
  await count([scan(I1_SECOND)], shop.manager);
  expect(await linesIn('differing')).toMatchObject([
    {
      expected: 3,
      counted: 3,
      findings: [
        { code: I3, kind: 'missing', cost: 265000 },
        { code: I4, kind: 'elsewhere', storeId: shop.storeB },
      ],
    },
  ]);
  expect((await read()).totals).toMatchObject({ shortage: 1, surplus: 1 });
  await post({}, shop.owner);
  await expect(sell(shop.phone, { imei: I3 })).rejects.toMatchObject({ status: 409 });
  expect([await shop.qty(shop.phone), await shop.qty(shop.phone, shop.storeB)]).toEqual([3, 0]);
  await sell(shop.phone, { imei: I4 });
});

test("a manager's approval takes nothing from a store that is not theirs", async () => {
  await count([scan(I1), scan(I2), scan(I4)]);
  await post();
  expect([await shop.qty(shop.phone), await shop.qty(shop.phone, shop.storeB)]).toEqual([2, 1]);
  expect((await lineOf(shop.phone)).findings[1]).toMatchObject({ code: I4, posts: false });
});

test('phones that are sold or received during the count are neither missing nor stray', async () => {
  await count([scan(I1)]);
  await sell(shop.phone, { imei: I1 });
  await sell(shop.phone, { imei: I2 });
  await shop.receive(shop.phone, [imei(1)]);
  await count([add(shop.film, 10)]);
  expect(named(await lineOf(shop.phone))).toEqual([[I3, 'missing']]);

  const submitted = await submit();
  await sell(shop.phone, { imei: I3 });
  await decide(submitted);
  expect([await logged(), await shop.qty(shop.phone)]).toEqual([[], 1]);
});

test('a phone written off comes back when it is found; a sold or unknown one is only named', async () => {
  await count([scan(I1), scan(I2)]);
  await post();
  await sell(shop.phone, { imei: I2 });
  await open();
  await count([scan(I1), scan(I2), scan(I3), scan(imei(7))]);
  expect(named(await lineOf(shop.phone))).toEqual([
    [I2, 'sold'],
    [I3, 'written_off'],
  ]);
  expect((await call(api.listCounts, { only: 'unknown' })).items).toMatchObject([
    { code: imei(7) },
  ]);
  await post();
  expect([await logged(), await shop.qty(shop.phone)]).toEqual([[{ qty: 1, value: 265000 }], 2]);
});

test('an unknown phone that is then received counts', async () => {
  await count([I1, I2, I3, imei(7)].map(scan));
  expect((await read()).totals.unknownCodes).toBe(1);
  await shop.receive(shop.phone, [imei(7)]);
  await submit();
  expect((await read()).totals).toMatchObject({ unknownCodes: 0, differing: 0 });
  expect(await lineOf(shop.phone)).toMatchObject({ expected: 4, counted: 4 });
});

test('devices add up, a resent count is taken once, and an undo holds in either order', async () => {
  const [shelf, slip, other] = [add(shop.film, 4), add(shop.film, 1), add(shop.film, 1)];
  await Promise.all([count([shelf]), count([shelf]), count([add(shop.film, 5)], shop.manager)]);
  await count([slip, { ...other, undone: true }]);
  await count([{ ...slip, undone: true }, other]);
  expect(await lineOf(shop.film)).toMatchObject({ counted: 9, movedMeanwhile: false });

  const wrong = add(shop.charger, 1);
  await count([wrong]);
  await count([{ ...wrong, undone: true }]);
  expect(await lineOf(shop.charger)).toBeUndefined();
});

test('a sale between two counts of a product is pointed out, and a recount replaces both', async () => {
  await count([add(shop.film, 5)]);
  await sell(shop.film);
  await count([add(shop.film, 4)]);
  expect(await lineOf(shop.film)).toMatchObject({ change: -1, movedMeanwhile: true });
  await count([total(shop.film, 9)]);
  expect(await lineOf(shop.film)).toMatchObject({ expected: 9, change: 0, movedMeanwhile: false });
});

test('not counted is not zero, unless the submission says so', async () => {
  await expectRefusal(submit(), 'stocktake_empty');
  await count([add(shop.film, 12)]);
  expect(await linesIn('uncounted')).toMatchObject([
    { productId: shop.phone.id, expected: 3, counted: null },
    { productId: shop.charger.id, expected: 5, counted: null },
  ]);
  const quantities = () =>
    Promise.all([shop.film, shop.charger, shop.phone].map((p) => shop.qty(p)));
  await post();
  expect(await quantities()).toEqual([12, 5, 3]);

  await open();
  await count([add(shop.film, 12)]);
  await post({ uncountedAsZero: true });
  expect(await quantities()).toEqual([12, 0, 0]);
  expect((await read()).totals).toMatchObject({ counted: 3, shortage: 8, value: -840000 });
});

test('a category is counted by itself, and no goods are in two counts at once', async () => {
  await expectRefusal(open({ category: '贴膜' }), 'stocktake_under_way');
  await call(api.cancelStocktake);
  await shop.owner.call(api.updateProduct, { productId: shop.film.id, category: '贴膜' });
  await open({ category: '耳机' });
  await open({ category: '贴膜' });
  await expectRefusal(open(), 'stocktake_under_way');

  await count([add(shop.charger, 1)]);
  expect((await read()).totals).toMatchObject({ counted: 0, uncounted: 1 });
  await post({ uncountedAsZero: true });
  expect([await shop.qty(shop.film), await shop.qty(shop.charger)]).toEqual([0, 5]);
});

test.each(['before submitting', 'before posting', 'while posting', 'after posting'])(
  'offline sales that arrive %s are not deducted twice',
  async (when) => {
    const sales = [sellOffline(shop.film, { qty: 2 }), sellOffline(shop.phone, { imei: I3 })];
    const arrive = (now) => Promise.all(now === when ? sales.map((send) => send()) : []);
    await count([add(shop.film, 7), scan(I1), scan(I2)]);
    const soldAfterCounting = sellOffline(shop.film);

    await arrive('before submitting');
    const submitted = await submit();
    await arrive('before posting');
    await Promise.all([decide(submitted), arrive('while posting')]);
    await arrive('after posting');
    await Promise.all([soldAfterCounting(), ...sales.map((send) => send())]);

    expect([await shop.qty(shop.film), await shop.qty(shop.phone)]).toEqual([6, 2]);
    expect(await linesIn('differing')).toMatchObject([{ expected: 8, counted: 7, value: -800 }]);
    expect((await shop.manager.call(api.listFlags, {})).items).toEqual([]);
  },
);

test('a late sale corrects only the first count that came after it', async () => {
  const send = sellOffline(shop.film, { qty: 2 });
  await count([add(shop.film, 8)]);
  await post();
  await open();
  await count([add(shop.film, 8)]);
  await send();
  await post();
  expect([await logged(), await shop.qty(shop.film)]).toEqual([[], 8]);
});

test('a count that arrives after submission withdraws the request; a resent one does not', async () => {
  const [first, late] = [add(shop.film, 9), add(shop.charger, 5)];
  await count([first]);
  const submitted = await submit({ uncountedAsZero: true });
  await count([first]);
  expect((await read()).status).toBe('submitted');

  await count([late], shop.manager);
  expect(await read()).toMatchObject({
    status: 'open',
    hasLateCounts: true,
    totals: { counted: 2, uncounted: 1, shortage: 1 },
  });
  await expectRefusal(decide(submitted), 'approval_closed');
});

test('a count that arrives after posting is kept in sight, and moves nothing', async () => {
  const late = add(shop.film, 4);
  await count([add(shop.film, 6)]);
  await post();
  await count([late]);
  expect([(await read()).hasLateCounts, await shop.qty(shop.film)]).toEqual([true, 6]);
  expect((await call(api.listCounts, { only: 'late' })).items).toMatchObject([{ id: late.id }]);
});

test("even a manager's own count waits for a decision, and a rejected one is recounted", async () => {
  await count([add(shop.film, 2), add(shop.charger, 5)], shop.manager);
  const submitted = await call(api.submitStocktake, {}, shop.manager);
  await expectRefusal(decide(submitted, 'approved', shop.assistant), 'forbidden');
  await decide(submitted, 'rejected');
  expect([(await read()).status, await shop.qty(shop.film)]).toEqual(['rejected', 10]);
  await expectRefusal(submit(), 'stocktake_not_open');

  await call(api.reopenStocktake);
  await count([total(shop.film, 9)]);
  await post();
  expect([(await read()).totals.counted, await shop.qty(shop.film)]).toEqual([2, 9]);
  await expectRefusal(call(api.reopenStocktake), 'stocktake_closed');
});

test('cancelling takes its opener or an approver, and withdraws the request', async () => {
  await count([add(shop.film, 2)]);
  const submitted = await submit();
  const colleague = await shop.hire('赵小刚', shop.roles.assistant);
  await expectRefusal(call(api.cancelStocktake, {}, colleague), 'forbidden');
  await call(api.cancelStocktake, {}, shop.manager);
  await expectRefusal(decide(submitted), 'approval_closed');
  expect(await shop.qty(shop.film)).toBe(10);
});

test('a phone takes no typed quantity, and a wrong clock cannot date a count before its stocktake', async () => {
  await expectRefusal(count([add(shop.phone, 3)]), 'unit_required');
  const countedAt = new Date(Date.parse(stocktake.createdAt) - 5 * MINUTE).toISOString();
  await count([{ ...add(shop.film, 10), countedAt }]);
  expect(await lineOf(shop.film)).toMatchObject({ expected: 10, change: 0 });
});

test('an assistant is sent no cost of a stocktake', async () => {
  await count([scan(I1)]);
  const { approvalId } = await submit();
  const repliesTo = (person) =>
    Promise.all([
      call(api.getStocktake, {}, person),
      call(api.listStocktakeLines, {}, person),
      call(api.listCounts, {}, person),
      person.call(api.getApproval, { approvalId }),
    ]).then(JSON.stringify);
  expect(await repliesTo(shop.manager)).toMatch(/:265000\b.*:-530000\b/);
  expect(await repliesTo(shop.assistant)).not.toMatch(/:-?(265000|530000)\b/);
});
