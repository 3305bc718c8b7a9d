import { api } from '@phone-retail/core';
import { describe, expect, test } from 'vitest';
import { runWork } from '../platform';
import { I1, I1_SECOND, I2, I3 } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';
import { bookReceipt, reverseOpeningBalances, saveSuppliers } from '.';

let shop, server, supplierId, storeId;
useShop(async (opened, running) => {
  [shop, server, storeId] = [opened, running, opened.storeA];
  supplierId = await addSupplier('恒远通信（杭州）');
});

const reason = '录错了';
const call = (route, input) => shop.manager.call(route, input);
const addSupplier = async (name) => (await call(api.createSupplier, { name })).id;
const owed = async (id = supplierId) => (await call(api.getSupplier, { supplierId: id })).payable;
const phones = (...imeis) =>
  line(shop.phone, { qty: imeis.length, units: imeis.map((imei) => ({ imei })) });
const receive = async (...lines) =>
  (await call(api.receiveStock, { storeId, supplierId, lines })).id;
const sendBack = (...lines) => call(api.returnToSupplier, { storeId, supplierId, lines });
const reverse = (receiptId) => call(api.reverseStockReceipt, { receiptId, reason });
const unitOf = async (code) => (await call(api.lookUpCode, { code })).unit;
const levelOf = async ({ id }) => (await call(api.listStock, { productId: id, storeId })).items[0];
const inWork = (task) => runWork(server.services, shop.company.id, task);

const sell = (product, more = {}) =>
  call(api.createOrder, {
    storeId,
    lines: [line(product, more)],
    payments: [cash(product.retailPrice * (more.qty ?? 1))],
  });
const takeBack = (order, more = {}) =>
  call(api.createRefund, {
    orderId: order.id,
    lines: [{ orderLineId: order.lines[0].id, qty: 1, ...more }],
  });

async function correct(receiptId, changes, at = 0) {
  const { items } = await call(api.listStockReceiptLines, { receiptId });
  return call(api.correctReceiptLine, { receiptId, lineId: items[at].id, reason, ...changes });
}

describe('what is owed', () => {
  test('rises with each unit at its own cost, and falls with payments and rebates', async () => {
    const units = [{ imei: I1 }, { imei: I2, cost: 260000 }];
    await receive(line(shop.phone, { qty: 2, units }), line(shop.film, { qty: 10 }));
    expect([await owed(), (await unitOf(I2)).cost]).toEqual([533000, 260000]);

    await expectRefusal(call(api.settleWithSupplier, { supplierId, amount: 1 }), 'forbidden');
    await shop.owner.call(api.settleWithSupplier, { supplierId, amount: 500000 });
    await shop.owner.call(api.settleWithSupplier, { supplierId, amount: 40000, kind: 'rebate' });
    expect(await owed()).toBe(-7000);
    expect((await call(api.getStatement, { supplierId })).items).toMatchObject([
      { kind: 'rebate', amount: -40000, method: null },
      { kind: 'payment', amount: -500000, method: 'transfer' },
      { kind: 'purchase', amount: 533000, receiptNumber: expect.stringMatching(/^RK/) },
    ]);
  });

  test("a payment is reversed once, and a receipt's entry only with its goods", async () => {
    await receive(line(shop.film));
    await shop.owner.call(api.settleWithSupplier, { supplierId, amount: 800 });
    const [payment, purchase] = (await call(api.getStatement, { supplierId })).items;
    const undo = ({ id }) =>
      shop.owner.call(api.reverseSettlement, { supplierId, entryId: id, reason });
    const results = await Promise.allSettled([undo(payment), undo(payment)]);
    expect(results.map((result) => result.reason?.code).sort()).toEqual([
      'already_reversed',
      undefined,
    ]);
    await expectRefusal(undo(purchase), 'invalid_input');
    expect(await owed()).toBe(800);
  });

  test('is hidden from one who only receives goods, and suppliers from an assistant', async () => {
    const role = await shop.owner.call(api.createRole, {
      name: '收货',
      permissions: ['stock.receive'],
      maxDiscountPct: 0,
    });
    const receiver = await shop.hire('Receiver', role.id);
    expect((await receiver.call(api.listSuppliers, { q: '恒远' })).items[0]).not.toHaveProperty(
      'payable',
    );
    await expectRefusal(receiver.call(api.listSuppliers, { only: 'unsettled' }), 'forbidden');
    await expectRefusal(shop.assistant.call(api.listSuppliers, {}), 'forbidden');
    await expectRefusal(addSupplier('恒远通信 (杭州)'), 'supplier_name_taken');
  });
});

test('a receipt sent twice is booked once, and is found by any of its codes', async () => {
  const lines = [line(shop.phone, { units: [{ imei: I1, imei2: I1_SECOND }] })];
  const request = { id: crypto.randomUUID(), storeId, supplierId, lines };
  const { number } = await call(api.receiveStock, request);
  await expectRefusal(call(api.receiveStock, request), 'already_exists');
  await receive(line(shop.film));
  for (const code of [I1_SECOND, number.toLowerCase()]) {
    expect((await call(api.listStockReceipts, { code })).items).toMatchObject([{ number }]);
  }
  expect(await owed()).toBe(265800);
});

describe('a return to the supplier', () => {
  test('takes sellable and faulty goods out at the agreed credit, and can be reversed', async () => {
    await receive(phones(I1, I2), line(shop.film, { qty: 5 }));
    await takeBack(await sell(shop.phone, { imei: I1 }), { faulty: true });
    await takeBack(await sell(shop.film), { faulty: true });
    await expectRefusal(sendBack(line(shop.film, { qty: 2, faulty: true })), 'short_stock');

    const sent = await sendBack(
      line(shop.phone, { imei: I1 }),
      line(shop.phone, { imei: I2, unitCost: 250000 }),
      line(shop.film, { faulty: true }),
      line(shop.film, { qty: 2 }),
    );
    expect([sent.totalCost, await owed()]).toEqual([517400, 16600]);
    expect(await levelOf(shop.phone)).toMatchObject({ qty: 0, faulty: 0 });
    expect(await levelOf(shop.film)).toMatchObject({ qty: 2, faulty: 0 });

    await reverse(sent.id);
    expect([await owed(), (await unitOf(I1)).status]).toEqual([534000, 'faulty']);
    expect(await levelOf(shop.film)).toMatchObject({ qty: 4, faulty: 1, cost: 800 });
  });

  test("refuses another supplier's phone, another store's and one that is sold", async () => {
    await call(api.receiveStock, {
      storeId,
      supplierId: await addSupplier('盛联'),
      lines: [phones(I1)],
    });
    await shop.receive(shop.phone, [I2], shop.storeB);
    await receive(phones(I3));
    await sell(shop.phone, { imei: I3 });
    await expectRefusal(sendBack(line(shop.phone, { imei: I1 })), 'unit_other_supplier');
    await expectRefusal(sendBack(line(shop.phone, { imei: I2 })), 'unit_elsewhere');
    await expectRefusal(sendBack(line(shop.phone, { imei: I3 })), 'unit_sold');
  });
});

describe('a correction', () => {
  test('of an IMEI keeps the unit, frees the wrong code and is logged', async () => {
    const receiptId = await receive(phones(I1, I2));
    const { id } = await unitOf(I1);
    await expectRefusal(correct(receiptId, { codes: { imei: I2 } }), 'unit_codes_conflict');
    await expectRefusal(
      correct(receiptId, { codes: { imei: '869999010000018' } }),
      'imei_check_digit',
    );
    const { corrections } = await correct(receiptId, { codes: { imei: I3 } });
    expect(corrections).toMatchObject([{ field: 'codes', was: I1, became: I3, reason }]);
    expect([await unitOf(I1), (await unitOf(I3)).id]).toEqual([null, id]);
  });

  test('of the product moves every such unit, unless one is sold', async () => {
    const other = await shop.owner.call(api.createProduct, {
      name: 'nova',
      sku: 'N',
      serialTracked: true,
      retailPrice: 100,
    });
    const receiptId = await receive(phones(I1, I2));
    await expectRefusal(correct(receiptId, { productId: shop.film.id }), 'counted_differently');
    await correct(receiptId, { productId: other.id, alike: true });
    expect([await shop.qty(shop.phone), await shop.qty(other)]).toEqual([0, 2]);
    await sell(other, { imei: I2 });
    await expectRefusal(
      correct(receiptId, { productId: shop.phone.id, alike: true }),
      'goods_have_moved',
    );
  });

  test('of the cost changes the debt for all units, and the stock for those still here', async () => {
    const receiptId = await receive(phones(I1, I2));
    await sell(shop.phone, { imei: I2 });
    await correct(receiptId, { unitCost: 260000, alike: true });
    expect([await owed(), (await levelOf(shop.phone)).cost]).toEqual([520000, 260000]);
  });

  test('of a cost that was ten times too high brings the average back, though half is sold', async () => {
    await receive(line(shop.film, { qty: 10 }));
    const receiptId = await receive(line(shop.film, { qty: 10, unitCost: 8000 }));
    await sell(shop.film, { qty: 10 });
    await correct(receiptId, { unitCost: 800 });
    expect([await owed(), (await levelOf(shop.film)).cost]).toEqual([16000, 800]);
  });

  test('of a quantity goes no lower than what was sold', async () => {
    const receiptId = await receive(line(shop.film, { qty: 100 }), phones(I1));
    await sell(shop.film, { qty: 5 });
    await expectRefusal(correct(receiptId, { qty: 4 }), 'goods_have_moved');
    await correct(receiptId, { qty: 10, unitCost: 900 });
    expect(await levelOf(shop.film)).toMatchObject({ qty: 5, cost: 900 });
    expect(await correct(receiptId, { qty: 0 }, 1)).toMatchObject({ qty: 10, totalCost: 9000 });
    expect([await owed(), await unitOf(I1)]).toEqual([9000, null]);
  });

  test("of an accessory's product, and of the supplier, moves stock and debt across", async () => {
    const receiptId = await receive(line(shop.film, { qty: 3 }));
    await correct(receiptId, { productId: shop.cable.id, unitCost: 1000 });
    const other = await addSupplier('盛联');
    await call(api.correctReceiptSupplier, { receiptId, supplierId: other, reason });
    expect([await shop.qty(shop.film), await shop.qty(shop.cable)]).toEqual([0, 3]);
    expect([await owed(), await owed(other)]).toEqual([0, 3000]);
  });
});

describe('a reversal', () => {
  test('undoes a corrected receipt once, and lets its IMEIs come in afresh', async () => {
    const receiptId = await receive(phones(I1), line(shop.film, { qty: 4 }));
    await correct(receiptId, { unitCost: 100 });
    const results = await Promise.allSettled([reverse(receiptId), reverse(receiptId)]);
    expect(results.map((result) => result.reason?.code).sort()).toEqual([
      'already_reversed',
      undefined,
    ]);
    expect([await owed(), await shop.qty(shop.film), await unitOf(I1)]).toEqual([0, 0, null]);
    await expectRefusal(correct(receiptId, { qty: 0 }), 'already_reversed');
    await receive(phones(I1));
  });

  test('is refused once goods have moved, even if they came back', async () => {
    const [ofPhone, ofFilms] = [
      await receive(phones(I1)),
      await receive(line(shop.film, { qty: 2 })),
    ];
    await takeBack(await sell(shop.phone, { imei: I1 }));
    await sell(shop.film);
    await expectRefusal(reverse(ofPhone), 'goods_have_moved');
    await expectRefusal(reverse(ofFilms), 'goods_have_moved');
  });

  test('leaves a phone that was bought back as sold, with its history', async () => {
    await receive(phones(I1));
    await sell(shop.phone, { imei: I1 });
    const receiptId = await receive({ ...phones(I1), unitCost: 150000 });
    await expectRefusal(correct(receiptId, { codes: { imei: I2 } }), 'unit_has_history');
    await reverse(receiptId);
    expect(await unitOf(I1)).toMatchObject({ status: 'sold', cost: 265000 });
  });

  test('and a sale racing for one phone do not both succeed', async () => {
    const receiptId = await receive(phones(I1));
    const results = await Promise.allSettled([reverse(receiptId), sell(shop.phone, { imei: I1 })]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('moving in', () => {
  test('opening stock keeps its age and owes nothing', async () => {
    const receivedAt = '2026-03-01T00:00:00.000Z';
    const lines = [line(shop.phone, { units: [{ imei: I1, receivedAt }] })];
    await inWork((work) =>
      bookReceipt(work, { kind: 'opening', storeId, supplierId, receivedBy: shop.owner.id, lines }),
    );
    expect([(await unitOf(I1)).receivedAt, await owed()]).toEqual([receivedAt, 0]);
  });

  test('the same suppliers a second time change nothing, and their balances can be undone', async () => {
    const source = { refId: crypto.randomUUID(), userId: shop.owner.id };
    const list = [
      { name: '恒远通信(杭州)', phone: '13900000101', openingBalance: 120000 },
      { name: '盛联' },
    ];
    const save = async () =>
      (await inWork((work) => saveSuppliers(work, list, source))).map(({ outcome }) => outcome);
    expect(await save()).toEqual(['updated', 'created']);
    expect(await save()).toEqual(['unchanged', 'unchanged']);
    expect(await call(api.getSupplier, { supplierId })).toMatchObject({
      phone: '13900000101',
      payable: 120000,
    });
    await inWork((work) => reverseOpeningBalances(work, source, reason));
    expect(await owed()).toBe(0);
  });
});
