import { api, COLLECTION_NAMES, DAY, isProblem, MINUTE } from '@phone-retail/core';
import { imei, openShop, startTestServer } from '@phone-retail/server/testing';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { deskOf, sellForCash, signIn, TestDevice } from '../testing/device';

// For a long run: SIMULATION_SALES=10000 SIMULATION_SEEDS=1 npx vitest run simulation
const SALES = Number(process.env.SIMULATION_SALES ?? 150);
const SEEDS = (process.env.SIMULATION_SEEDS ?? '1,2,3').split(',').map(Number);
const DEVICES = 5;
const PACE = 10;

function diceFor(seed) {
  let state = (seed * 2_654_435_761) % 2_147_483_647;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  return {
    next,
    chance: (probability) => next() < probability,
    pick: (items) => items[Math.floor(next() * items.length)],
  };
}

function badNetwork(dice, stragglers) {
  return async (url, request) => {
    const send = () => fetch(url, { ...request, signal: undefined });
    const sendLate = () =>
      stragglers.push(
        sleep(dice.next() * 400)
          .then(send)
          .then(
            (reply) => reply.text(),
            () => {},
          ),
      );
    const roll = dice.next();
    if (roll < 0.03) throw new Error('Dropped');
    if (roll < 0.09) sendLate();
    if (roll < 0.06) throw new Error('Delayed until after the till gave up');
    if (roll > 0.97)
      return send()
        .then((reply) => reply.text())
        .then(() => Promise.reject(new Error('The reply was lost')));
    return fetch(url, request);
  };
}

/** One device's day. It notes every sale whose receipt was shown, and every one cut short by a kill. */
async function work(device, apps, dice, { shop, count, completed, cutShort }) {
  for (let made = 0; made < count;) {
    if (dice.chance(device.connected ? 0.04 : 0.15)) device.connected = !device.connected;
    if (dice.chance(0.02)) device.clockError = dice.pick([0, -3 * DAY, 20 * MINUTE, 400 * DAY]);
    const index = Math.floor(dice.next() * apps.length);
    const till = apps[index];
    const unit =
      dice.chance(0.4) &&
      dice.pick(till.stockView(deskOf(till)).unitsOf(shop.phone.id).slice(0, 12));
    const goods = [
      { product: dice.pick([shop.film, shop.cable]) },
      ...(unit ? [{ product: shop.phone, imei: unit.imei }] : []),
    ];

    let taken;
    const selling = sellForCash(till, goods, (sale) => (taken = sale)).then(
      () => 'completed',
      (error) => (isProblem(error) ? 'refused' : Promise.reject(error)),
    );
    const isKilled = dice.chance(0.03);
    const outcome = await (isKilled
      ? Promise.race([selling, sleep(dice.next() * 25, 'cut short')])
      : selling);
    if (isKilled) {
      till.kill();
      apps[index] = await device.launch();
    }
    if (outcome === 'completed') {
      completed.push(taken);
      made++;
    }
    if (outcome === 'cut short' && taken) cutShort.push(taken);
    await sleep(dice.next() * 30);
  }
}

async function expectCacheMatchesServer(till) {
  await till.catchUp();
  const { cache, storeId } = deskOf(till);
  for (const collection of COLLECTION_NAMES) {
    const held = [];
    for (let cursor; cursor !== null;) {
      const page = await till.account.call(api.loadCollection, { storeId, collection, cursor });
      held.push(...page.records[collection]);
      cursor = page.nextCursor;
    }
    const comparable = (records) =>
      records.map((record) => ({ ...record, levels: new Set(record.levels) }));
    expect(comparable(cache.of(collection).all())).toEqual(comparable(held));
  }
}

test.each(SEEDS)(
  'five devices on a bad network lose and double no sale (seed %i)',
  async (seed) => {
    const server = await startTestServer();
    onTestFinished(() => server.stop());
    const shop = await openShop(server);
    await shop.receive(
      shop.phone,
      Array.from({ length: Math.ceil(SALES / 2) }, (_, index) => imei(index)),
    );
    await shop.receive(shop.film, Math.ceil(SALES / 2));

    const stragglers = [];
    const tills = [];
    for (let index = 0; index < DEVICES; index++) {
      const device = new TestDevice(server.url, PACE);
      const first = await device.launch();
      const person = index === 0 ? shop.manager : shop.assistant;
      await expect
        .poll(
          () => signIn(first, shop, person).then(() => deskOf(first).cache.state.getState().toLoad),
          { timeout: 20_000 },
        )
        .toEqual([]);
      tills.push({ device, apps: index < 2 ? [first, await device.launch()] : [first] });
    }
    onTestFinished(() => tills.forEach(({ apps }) => apps.forEach((app) => app.kill())));
    tills.forEach(
      ({ device }, index) => (device.network = badNetwork(diceFor(seed * 100 + index), stragglers)),
    );

    const day = { shop, count: SALES / DEVICES, completed: [], cutShort: [] };
    async function upheavals() {
      await expect
        .poll(() => day.completed.length, { timeout: SALES * 1000 })
        .toBeGreaterThan(SALES / 3);
      server.clock.advance(16 * MINUTE);
      await shop.owner.call(api.updateProduct, { productId: shop.film.id, retailPrice: 5900 });
      await server.restart();
    }
    await Promise.all([
      upheavals(),
      ...tills.map(({ device, apps }, index) =>
        work(device, apps, diceFor(seed * 1000 + index), day),
      ),
    ]);

    for (const { device } of tills) Object.assign(device, { connected: true, network: fetch });
    await Promise.all(stragglers);
    const apps = () => tills.flatMap((till) => till.apps);
    await expect
      .poll(() => apps().flatMap((app) => app.outbox.entries), { timeout: 120_000 })
      .toEqual([]);

    const booked = await server.sql(
      `select p.id, p.subject_id, p.amount::int, o.number from payments p join orders o on o.id = p.subject_id where o.status = 'paid'`,
    );
    const rowOf = ({ id, number, payments: [payment] }) => ({
      id: payment.id,
      subject_id: id,
      amount: payment.amount,
      number,
    });
    const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id));
    // A sale cut short may or may not have reached the disk. Every other must be there, and nothing else.
    const survivors = day.cutShort.filter((sale) =>
      booked.some(({ id }) => id === sale.payments[0].id),
    );
    expect(byId(booked)).toEqual(byId([...day.completed, ...survivors].map(rowOf)));
    expect(new Set(booked.map(({ number }) => number)).size).toBe(booked.length);
    expect(await shop.verify()).toEqual([]);

    // What is on disk must be right too, so one app of each device starts afresh.
    for (const { device, apps } of tills) apps.push(await device.launch());
    for (const app of apps())
      await expect
        .poll(() => expectCacheMatchesServer(app).then(() => true), { timeout: 20_000 })
        .toBe(true);
  },
  120_000 + SALES * 300,
);
