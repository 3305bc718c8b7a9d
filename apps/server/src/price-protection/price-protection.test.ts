import {
  addDays,
  api,
  DAY,
  dayOf,
  DEFAULT_TIME_ZONE,
  formatDateTime,
  MINUTE,
} from '@phone-retail/core';
import { expect, test } from 'vitest';
import { I1, I2, I3, I4 } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';

let shop, server, cut;
const sell = (imei) =>
  shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.phone, { imei })],
    payments: [cash(299900)],
  });

// I1 is sold before the cut-off and I2 after it. I3 stays in stock, and I4 comes from someone else.
useShop(async (...opened) => {
  [shop, server] = opened;
  const { owner, phone, storeA } = shop;
  await owner.call(api.switchDeal, { deal: 'price_protection', on: true });
  const { id: supplierId } = await owner.call(api.createSupplier, { name: '恒远通信' });
  const receive = (units) =>
    owner.call(api.receiveStock, {
      storeId: storeA,
      supplierId,
      lines: [line(phone, { qty: units.length, units })],
    });
  await receive([I1, I2, I3].map((imei) => ({ imei })));
  await shop.receive(phone, [I4]);
  await sell(I1);

  server.clock.advance(2 * MINUTE);
  const [day, time] = formatDateTime(server.clock.now(), DEFAULT_TIME_ZONE).split(' ');
  cut = { supplierId, productId: phone.id, wholeModel: true, day, time };
  server.clock.advance(MINUTE);
  await sell(I2);
  await receive([{ sn: 'ARRIVEDLATER' }]);
});

const unsold = async () => (await shop.manager.call(api.findProtectedUnits, cut)).units;
const claim = (units, more = {}) =>
  shop.manager.call(api.claimPriceProtection, {
    ...cut,
    cut: 20000,
    unitIds: units.map(({ id }) => id),
    ...more,
  });

async function books() {
  const { owner } = shop;
  const to = dayOf(server.clock.now(), DEFAULT_TIME_ZONE);
  const { items } = await owner.call(api.listSales, { from: addDays(to, -1), to, by: 'product' });
  return {
    cost: (await owner.call(api.lookUpCode, { code: I3 })).unit.cost,
    owed: (await owner.call(api.getSupplier, { supplierId: cut.supplierId })).payable,
    profit: items[0].profit,
  };
}

test("it covers the supplier's phones that were unsold at the cut-off, once", async () => {
  const units = await unsold();
  expect(units.map(({ imei, sold }) => [imei, sold]).sort()).toEqual([
    [I2, true],
    [I3, false],
  ]);

  const outcomes = await Promise.allSettled([claim(units), claim(units)]);
  expect(outcomes.map(({ reason }) => reason?.code).sort()).toEqual([
    'unit_not_protected',
    undefined,
  ]);
  expect(await books()).toEqual({
    cost: 245000,
    owed: 4 * 265000 - 40000,
    profit: 2 * 34900 + 20000,
  });
  expect(await unsold()).toEqual([]);
});

test('a reversal undoes it, also for a phone that was sold at its lower cost', async () => {
  const { id: protectionId } = await claim(await unsold());
  await sell(I3);
  for (let tap = 0; tap < 2; tap++)
    await shop.manager.call(api.reversePriceProtection, { protectionId, reason: '供应商不认' });
  expect(await books()).toMatchObject({ owed: 4 * 265000, profit: 3 * 34900 });
});

test('it is refused above the cost, and while it is switched off', async () => {
  const units = await unsold();
  await expectRefusal(claim(units, { cut: 265001 }), 'cut_above_cost');
  await shop.owner.call(api.switchDeal, { deal: 'price_protection', on: false });
  await expectRefusal(claim(units), 'deal_off');
});

test('a corrected cost keeps the cut', async () => {
  const { owner } = shop;
  const { id: protectionId } = await claim(await unsold());
  const [{ id: receiptId }] = (await owner.call(api.listStockReceipts, { code: I3 })).items;
  const [{ id: lineId }] = (await owner.call(api.listStockReceiptLines, { receiptId, q: I3 }))
    .items;
  await owner.call(api.correctReceiptLine, {
    receiptId,
    lineId,
    unitCost: 260000,
    reason: '录错了',
  });
  expect(await books()).toMatchObject({ cost: 240000 });
  await owner.call(api.reversePriceProtection, { protectionId, reason: '供应商不认' });
  expect(await books()).toMatchObject({ cost: 260000 });
});

test('a cut that went to profit is reported on a day without sales, and is undone there', async () => {
  const { owner } = shop;
  server.clock.advance(3 * DAY);
  const { id: protectionId } = await claim(await unsold());
  expect(await books()).toMatchObject({ profit: 20000 });

  const [{ id: orderId, lines }] = (await owner.call(api.listOrders, { q: I2 })).items;
  await owner.call(api.createRefund, { orderId, lines: [{ orderLineId: lines[0].id, qty: 1 }] });
  await owner.call(api.reversePriceProtection, { protectionId, reason: '供应商不认' });
  expect(await books()).toMatchObject({ profit: -34900 });
  expect((await owner.call(api.lookUpCode, { code: I2 })).unit.cost).toBe(265000);
});
