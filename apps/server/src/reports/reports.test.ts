import { addDays, api, DAY, dayOf, Grouping, sum } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { Dice } from '../demo/dice';
import { I1, I2, I3, imei } from '../testing';
import { cash, line, useShop } from '../testing/fixtures';
import { foldFigures } from '.';

/** A random step may meet a returned line, or name another store's person. Any other failure is a fault. */
function allowRefusal(error) {
  if (error.status !== 409 && error.code !== 'salesperson_unknown') throw error;
}

vi.stubEnv('TZ', 'America/Los_Angeles');
afterAll(() => vi.unstubAllEnvs());

let shop, server;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.receive(shop.phone, [I1, I2, I3]);
  for (const product of [shop.film, shop.charger, shop.cable]) await shop.receive(product, 200);
});

/** Time only goes back from today, so that no session lapses. */
const at = (chinaTime) => server.clock.set(Date.parse(`${chinaTime}+08:00`));
const sell = (product, more = {}, person = shop.owner, storeId = shop.storeA) =>
  person.call(api.createOrder, {
    storeId,
    lines: [line(product, more)],
    payments: [cash(product.retailPrice * (more.qty ?? 1))],
  });
const giveBack = (order, index = 0) =>
  shop.owner.call(api.createRefund, {
    orderId: order.id,
    lines: [{ orderLineId: order.lines[index].id, qty: 1 }],
  });
const totals = async (from, to = from, person = shop.owner) =>
  (await person.call(api.getSalesSummary, { from, to })).totals;
const fold = () => foldFigures(server.services, shop.company.id);
const today = () => dayOf(server.clock.now(), 'Asia/Shanghai');

test('a refund leaves a closed period alone, and reaches the report on its own day', async () => {
  at('2025-12-31T15:00:00');
  const order = await sell(shop.phone, { imei: I1 });
  await fold();
  at('2026-01-03T10:00:00');
  await giveBack(order);

  expect(await totals('2025-12-01', '2025-12-31')).toMatchObject({ net: 299900, profit: 34900 });
  expect(await totals('2026-01-03')).toMatchObject({ gross: 0, refunded: 299900, net: -299900 });
  expect(await totals('2025-12-31', '2026-01-03')).toMatchObject({ net: 0, profit: 0 });
  const behind = await shop.owner.call(api.listReportOrders, {
    from: '2026-01-01',
    to: '2026-01-31',
    by: 'day',
    row: '2026-01-03',
  });
  expect(behind.items).toMatchObject([{ id: order.id }]);
});

test("days are cut in China's time, by when a sale was paid", async () => {
  at('2026-01-05T09:00:00');
  const till = await shop.signIn(shop.assistant.user.phone);
  const draft = await shop.owner.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.charger)],
  });
  at('2026-01-05T23:59:50');
  await sell(shop.film);
  at('2026-01-06T00:00:00');
  await shop.owner.call(api.payOrder, { orderId: draft.id, ...cash(19900) });
  at('2026-01-06T07:30:00');
  await sell(shop.phone, { imei: I1 });
  await till.upload(api.uploadSale, {
    format: 1,
    id: randomUUID(),
    number: 'K7M2-0001',
    storeId: shop.storeA,
    authorId: till.id,
    deviceTime: '2026-01-05T21:00:00+08:00',
    lines: [line(shop.cable, { name: '数据线', listPrice: 3900 })],
    payments: [cash(3900, { id: randomUUID() })],
  });
  const { items } = await shop.owner.call(api.listSales, {
    from: '2026-01-01',
    to: '2026-01-31',
    by: 'day',
  });
  expect(items.map(({ id, net }) => [id, net])).toEqual([
    ['2026-01-06', 319800],
    ['2026-01-05', 8800],
  ]);
});

test('each figure opens the orders behind it, and no others', async () => {
  at('2026-01-20T10:00:00');
  const january = await sell(shop.charger);
  at('2026-02-02T10:00:00');
  const film = await sell(shop.film);
  at('2026-02-03T10:00:00');
  const cable = await shop.owner.call(api.createOrder, {
    storeId: shop.storeA,
    salespersonId: shop.assistant.id,
    lines: [line(shop.cable, { lineDiscount: 100 })],
    payments: [{ method: 'outside', amount: 3800, reference: '1' }],
  });
  await giveBack(january);

  async function behind(figure) {
    const february = { from: '2026-02-01', to: '2026-02-28' };
    const { items } = await shop.owner.call(api.listReportOrders, { ...february, ...figure });
    return items.map(({ id }) => id);
  }
  expect(await behind({})).toEqual([cable.id, film.id, january.id]);
  expect(await behind({ only: 'paid' })).toEqual([cable.id, film.id]);
  expect(await behind({ only: 'discounted' })).toEqual([cable.id]);
  expect(await behind({ only: 'refunded' })).toEqual([january.id]);
  expect(await behind({ by: 'staff', row: shop.assistant.id })).toEqual([cable.id]);
  expect(await behind({ by: 'method', row: 'outside' })).toEqual([cable.id]);
  expect(await behind({ by: 'product', row: shop.film.id })).toEqual([film.id]);
  expect(await behind({ by: 'store', row: shop.storeB })).toEqual([]);
  const cutShort = { from: '2026-01-01', to: '2026-02-02', by: 'month', row: '2026-02' };
  expect(await behind(cutShort)).toEqual([film.id]);
  await expect(behind({ by: 'month', row: '2026-13' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('an assistant sees their own sales, a manager their stores, the owner all; and only the right shows profit', async () => {
  await shop.receive(shop.cable, 1, shop.storeB);
  await Promise.all([
    sell(shop.film, {}, shop.assistant),
    sell(shop.charger, {}, shop.manager),
    sell(shop.cable, {}, shop.owner, shop.storeB),
  ]);
  const seen = await Promise.all(
    [shop.assistant, shop.manager, shop.owner].map((person) => totals(today(), today(), person)),
  );
  expect(seen.map(({ net, profit }) => [net, profit])).toEqual([
    [4900, undefined],
    [24800, 15000],
    [28700, 17900],
  ]);
  expect(
    (await shop.assistant.call(api.listReportOrders, { from: today(), to: today() })).items,
  ).toHaveLength(1);
});

test.each([2027, 6])(
  'every grouping adds up to the raw orders and refunds (seed %i)',
  async (seed) => {
    const dice = new Dice(seed * 7_654_321);
    const [start, stores, people] = [
      Date.parse('2025-10-20T00:00:00Z'),
      [shop.storeA, shop.storeB],
      [shop.owner, shop.manager, shop.assistant],
    ];
    const units = Array.from({ length: 40 }, (_, serial) => imei(serial));
    await shop.receive(shop.phone, units);
    for (const product of [shop.film, shop.cable]) await shop.receive(product, 200, shop.storeB);
    await shop.owner.call(api.updateProduct, {
      productId: shop.film.id,
      brand: '闪魔',
      category: '配件',
    });

    const sold = [];
    for (let step = 0; step < 36; step++) {
      server.clock.set(start + (step * 2.3 + dice.next()) * DAY);
      const storeId = dice.pick(stores);
      const lines = [shop.film, shop.cable].map((product) =>
        line(product, { qty: dice.pick([1, 3]), discountPct: dice.pick([0, 7.77]) }),
      );
      if (storeId === shop.storeA) lines.push(line(shop.phone, { imei: units.pop() }));
      const { id: orderId, total } = await shop.owner.call(api.createOrder, {
        storeId,
        lines,
        finalTotal: dice.chance(0.5) ? 7001 : undefined,
      });
      await shop.owner.call(api.payOrder, {
        orderId,
        method: 'outside',
        amount: 3333,
        reference: '1',
      });
      const order = await shop.owner.call(api.payOrder, { orderId, ...cash(total - 3333) });
      sold.push(order);

      const earlier = dice.pick(sold);
      const change = dice.pick([
        { kind: 'salesperson', salespersonId: dice.pick(people).id },
        { kind: 'payment', paymentId: earlier.payments[0].id, method: 'cash' },
      ]);
      if (dice.chance(0.5)) await giveBack(dice.pick(sold), dice.pick([0, 1])).catch(allowRefusal);
      if (dice.chance(0.4))
        await shop.owner
          .call(api.correctOrder, { orderId: earlier.id, change, reason: '录错' })
          .catch(allowRefusal);
      if (dice.chance(0.2)) await fold();
    }

    for (let turn = 0; turn < 10; turn++) {
      const from = addDays('2025-10-15', Math.floor(dice.next() * 40));
      const period = {
        from,
        to: addDays(from, Math.floor(dice.next() * 80)),
        storeId: dice.chance(0.4) ? undefined : dice.pick(stores),
      };
      const within = (column) =>
        `(${column} at time zone 'Asia/Shanghai')::date between $2 and $3 and store_id = any($1)`;
      const [raw] = await server.sql(
        `select (select coalesce(sum(total), 0)::int from orders where ${within('paid_at')}) as sales,
        (select coalesce(sum(amount), 0)::int from refunds where ${within('granted_at')}) as refunded`,
        [period.storeId ? [period.storeId] : stores, period.from, period.to],
      );
      const { totals: summary } = await shop.owner.call(api.getSalesSummary, period);
      expect(summary.net).toBe(raw.sales - raw.refunded);
      for (const by of Grouping.options) {
        const { items } = await shop.owner.call(api.listSales, { ...period, by, limit: 200 });
        const add = (read) => sum(items.map(read));
        expect({
          by,
          sales: add((row) => row.gross - row.discount),
          refunded: add((row) => row.refunded),
        }).toEqual({ by, ...raw });
        if (by !== 'method') expect(add((row) => row.profit)).toBe(summary.profit);
      }
    }
  },
);

test('the stock report ages units, and says what is slow and what to move or reorder', async () => {
  server.clock.advance(-100 * DAY);
  await shop.receive(shop.phone, [imei(1)], shop.storeB);
  await shop.receive(shop.film, 9, shop.storeB);
  server.clock.set(Date.now());
  await sell(shop.film, { qty: 9 }, shop.owner, shop.storeB);
  await sell(shop.cable, { qty: 190 });

  const report = await shop.owner.call(api.getStockReport, {});
  expect(report.ages).toEqual([
    { days: 0, qty: 3, value: 795000 },
    { days: 90, qty: 1, value: 265000 },
  ]);
  expect(report.slow).toMatchObject([{ productId: shop.phone.id, storeId: shop.storeB }]);
  expect(report.short).toMatchObject([
    { productId: shop.cable.id, wanted: 79, fromStoreId: null },
    { productId: shop.film.id, storeId: shop.storeB, wanted: 5, fromStoreId: shop.storeA },
  ]);
});

test('targets fill themselves from net sales', async () => {
  const month = today().slice(0, 7);
  for (const userId of [null, shop.assistant.id])
    await shop.manager.call(api.setTarget, { month, storeId: shop.storeA, userId, amount: 100000 });
  await giveBack(await sell(shop.film, { qty: 3 }, shop.assistant));
  await sell(shop.cable);
  const reachedFor = async (person) =>
    (await person.call(api.listTargets, { month })).items.map(({ reached }) => reached);
  expect([await reachedFor(shop.manager), await reachedFor(shop.assistant)]).toEqual([
    [13700, 9800],
    [9800],
  ]);
});
