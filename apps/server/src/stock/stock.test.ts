import { api } from '@phone-retail/core';
import { expect, test } from 'vitest';
import { I1, I1_SECOND, I2, imei } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';

let shop;
useShop((opened) => (shop = opened));

const receive = (...lines) => shop.manager.call(api.receiveStock, { storeId: shop.storeA, lines });
const receiveUnits = (units, more = {}) =>
  receive(line(shop.phone, { qty: units.length, units, ...more }));
const sell = (sold, total) =>
  shop.manager.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [sold],
    payments: [cash(total)],
  });

test('a mistyped IMEI is refused, and an MEID and a tablet serial are accepted', async () => {
  await expect(receiveUnits([{ imei: I1 }, { imei: '869999010000018' }])).rejects.toMatchObject({
    code: 'imei_check_digit',
    details: { subject: '869999010000018' },
  });
  await receiveUnits([{ imei: I1 }, { imei: 'A1000049ABCDEF' }, { sn: 'SN7K2Q9X01' }]);
  expect(await shop.qty(shop.phone)).toBe(3);
});

test('the second IMEI finds the same unit and adds none', async () => {
  await receiveUnits([{ imei: I1, imei2: I1_SECOND }]);
  const { unit, product } = await shop.assistant.call(api.lookUpCode, { code: I1_SECOND });
  expect([unit.imei, product.id]).toEqual([I1, shop.phone.id]);
  await expectRefusal(receiveUnits([{ imei: I1_SECOND }]), 'unit_already_in_stock');
  expect(await shop.qty(shop.phone)).toBe(1);
});

test('a fragment of a code matches nothing', async () => {
  await receiveUnits([{ imei: I1 }]);
  expect(await shop.assistant.call(api.lookUpCode, { code: I1.slice(3) })).toEqual({
    product: null,
    unit: null,
  });
});

test('a receipt names exactly one unit for each phone', async () => {
  await expectRefusal(receiveUnits([{ imei: I1 }], { qty: 2 }), 'unit_count_mismatch');
  await expectRefusal(receiveUnits([{}]), 'unit_count_mismatch');
  await expectRefusal(receiveUnits([{ imei: I1 }, { imei: I1 }]), 'unit_repeated');
});

test('two receipts racing with one IMEI add it once', async () => {
  const results = await Promise.allSettled([1, 2, 3].map(() => receiveUnits([{ imei: I1 }])));
  expect(results.map((result) => result.reason?.code).sort()).toEqual([
    'unit_already_in_stock',
    'unit_already_in_stock',
    undefined,
  ]);
});

test('a unit is sold at its own cost, and may come back at another', async () => {
  await receiveUnits([{ imei: I1 }], { unitCost: 260000 });
  await receiveUnits([{ imei: I2 }], { unitCost: 270000 });
  expect((await sell(line(shop.phone, { imei: I1 }), 299900)).lines[0].cost).toBe(260000);
  await receiveUnits([{ imei: I1 }], { unitCost: 200000 });
  expect((await sell(line(shop.phone, { imei: I1 }), 299900)).lines[0].cost).toBe(200000);
});

test('other goods go at their moving average cost, down to the last fen', async () => {
  await receive(line(shop.film, { qty: 2, unitCost: 800 }), line(shop.film, { unitCost: 900 }));
  const first = await sell(line(shop.film), 4900);
  const rest = await sell(line(shop.film, { qty: 2 }), 9800);
  expect([first.lines[0].cost, rest.lines[0].cost]).toEqual([833, 1667]);
});

test("an assistant sees another store's quantity but no cost", async () => {
  await shop.receive(shop.phone, [I1], shop.storeB);
  const ask = async (person) =>
    (await person.call(api.listStock, { productId: shop.phone.id })).items;
  const level = {
    productId: shop.phone.id,
    storeId: shop.storeB,
    qty: 1,
    reserved: 0,
    faulty: 0,
    incoming: 0,
  };
  expect(await ask(shop.assistant)).toEqual([level]);
  expect(await ask(shop.manager)).toEqual([{ ...level, cost: 265000 }]);
});

test('a receipt of thousands of units goes in whole', async () => {
  await shop.receive(
    shop.phone,
    Array.from({ length: 8000 }, (_, index) => imei(index)),
  );
  expect(await shop.qty(shop.phone)).toBe(8000);
});
