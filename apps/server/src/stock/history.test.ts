import { api, DAY } from '@phone-retail/core';
import { expect, test } from 'vitest';
import { I1, I1_SECOND, I2 } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';

let shop, server;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  const supplier = await shop.owner.call(api.createSupplier, { name: '天音通信' });
  const units = [{ imei: I1, imei2: I1_SECOND, sn: 'SN24X0019' }, { imei: I2 }];
  await shop.owner.call(api.receiveStock, {
    storeId: shop.storeA,
    supplierId: supplier.id,
    lines: [line(shop.phone, { qty: 2, units }), line(shop.film, { qty: 10 })],
  });
});

const find = (ending) => shop.assistant.call(api.findUnits, { ending });
const lifeOf = async (code, person = shop.owner) =>
  person.call(api.getUnitLife, { unitId: (await find(code)).items[0].id });
const sell = (storeId, sold, amount) =>
  shop.owner.call(api.createOrder, { storeId, lines: [sold], payments: [cash(amount)] });
const refund = (order, more) =>
  shop.owner.call(api.createRefund, {
    orderId: order.id,
    lines: [{ orderLineId: order.lines[0].id, qty: 1, ...more }],
  });

async function dispatch(code) {
  const lines = [line(shop.phone, { imei: code })];
  const route = { fromStoreId: shop.storeA, toStoreId: shop.storeB };
  const { id } = await shop.owner.call(api.createTransfer, { ...route, lines, dispatch: true });
  return { transferId: id, lines };
}

async function sellAtB(code) {
  await shop.owner.call(api.receiveTransfer, await dispatch(code));
  return sell(shop.storeB, line(shop.phone, { imei: code }), 299900);
}

test.each([I1, '0019', '1000018', 'x0019', '００１９'])('%s finds the unit, once', async (ending) =>
  expect((await find(ending)).items).toMatchObject([{ imei: I1 }]),
);

test('last digits list every match, those still held first, up to a limit', async () => {
  const receive = (serials) =>
    shop.owner.call(api.receiveStock, {
      storeId: shop.storeA,
      lines: [line(shop.phone, { qty: serials.length, units: serials.map((sn) => ({ sn })) })],
    });
  await receive(['AB7777', 'CD7777', 'EF77770']);
  await sell(shop.storeA, line(shop.phone, { imei: 'CD7777' }), 299900);
  expect(await find('7777')).toMatchObject({
    items: [{ sn: 'AB7777' }, { sn: 'CD7777' }],
    more: false,
  });
  expect((await find('%777')).items).toEqual([]);
  await expectRefusal(find('777'), 'invalid_input');

  await receive(Array.from({ length: 49 }, (_, index) => `G${index}H7777`));
  expect(await find('7777')).toMatchObject({ items: { length: 50 }, more: true });
});

test("a unit's life runs from its supplier to its return", async () => {
  server.clock.set(Date.now() + 10 * DAY);
  shop.owner = await shop.signIn(shop.owner.user.phone);
  shop.assistant = shop.owner;
  const order = await sellAtB(I1);
  await refund(order, { faulty: true });

  expect(await lifeOf(I1)).toMatchObject({
    unit: { status: 'faulty', storeId: shop.storeB, cost: 265000 },
    supplierName: '天音通信',
    ageDays: 10,
    events: [
      { reason: 'receipt', supplierName: '天音通信', document: { kind: 'receipt' } },
      { reason: 'transfer_out', otherStoreId: shop.storeB },
      { reason: 'transfer_in', otherStoreId: shop.storeA },
      { reason: 'sale', document: { kind: 'order', id: order.id, number: order.number } },
      { reason: 'return', faulty: true, document: { kind: 'refund' } },
    ],
  });
});

test('a recall and a loss in transit are part of it', async () => {
  await shop.owner.call(api.recallTransfer, await dispatch(I1));
  const { transferId } = await dispatch(I1);
  await shop.owner.call(api.writeOffTransfer, { transferId, reason: '丢件' });
  expect((await lifeOf(I1)).events.map(({ reason }) => reason)).toEqual([
    'receipt',
    'transfer_out',
    'transit_recall',
    'transfer_out',
    'transit_loss',
  ]);
});

test("an assistant at A sees B's quantities, but not B's orders, takings or any cost", async () => {
  const order = await sellAtB(I1);
  const { call } = shop.assistant;
  const productId = shop.phone.id;
  const life = await lifeOf(I1, shop.assistant);
  const levels = await call(api.listStock, { productId, storeId: shop.storeB });
  const movements = await call(api.listMovements, { productId, storeId: shop.storeA });

  expect(levels.items).toMatchObject([{ qty: 0 }]);
  expect(life.events.at(-1)).toMatchObject({
    reason: 'sale',
    storeId: shop.storeB,
    document: null,
  });
  const seen = JSON.stringify([life, levels, movements, await find(I1)]);
  expect(seen).not.toMatch(/265000|530000|34900|cost/);
  expect([order.id, order.number].filter((secret) => seen.includes(secret))).toEqual([]);
  await expectRefusal(call(api.listMovements, { productId, storeId: shop.storeB }), 'forbidden');
});

test('movements explain the quantity, page after page', async () => {
  await refund(await sell(shop.storeA, line(shop.film, { qty: 3 }), 14700), { faulty: true });
  await shop.receive(shop.film, 5);
  const level = { productId: shop.film.id, storeId: shop.storeA, limit: 2 };
  const first = await shop.manager.call(api.listMovements, level);
  const second = await shop.manager.call(api.listMovements, { ...level, cursor: first.nextCursor });
  expect([...first.items, ...second.items]).toMatchObject([
    { reason: 'receipt', qty: 5, balance: 12 },
    { reason: 'return', qty: 1, faulty: true, balance: 1 },
    { reason: 'sale', qty: -3, cost: -2400, balance: 7 },
    { reason: 'receipt', qty: 10, balance: 10 },
  ]);
});
