import { api, DAY, HOUR } from '@phone-retail/core';
import { I1, I2, openShop, startTestServer } from '@phone-retail/server/testing';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { deskOf, sellForCash, signIn, TestDevice } from '../testing/device';

let server, shop, device, till;
beforeEach(async () => {
  server = await startTestServer();
  shop = await openShop(server);
  await shop.receive(shop.phone, [I1, I2]);
  for (const product of [shop.film, shop.charger, shop.cable]) await shop.receive(product, 10);
  device = new TestDevice(server.url);
  till = await device.launch();
  await signIn(till, shop, shop.assistant);
});
afterEach(async () => {
  till.kill();
  await server.stop();
});

const orders = async () => (await shop.owner.call(api.listOrders, { status: 'paid' })).items;
const totals = async () => (await orders()).map(({ total }) => total).sort((a, b) => a - b);
const eventually = (read) => expect.poll(read, { timeout: 10_000 });
const unsent = () => till.outbox.entries.filter((entry) => !entry.deliveredAt);

async function restartApp() {
  till.kill();
  till = await device.launch();
}
function reconnect() {
  device.connected = true;
  till.wake();
}

test('a sale whose reply is lost, resent by two tabs, is one sale', async () => {
  const tab = await device.launch();
  onTestFinished(tab.kill);
  device.network = async (url, request) => {
    const response = await fetch(url, request);
    if (url.endsWith('/payments')) throw new Error('The reply was lost');
    return response;
  };
  await sellForCash(till, [{ product: shop.film }, { product: shop.film }]);
  await Promise.all([till.outbox.send(), tab.outbox.send()]);
  await eventually(unsent).toEqual([]);
  expect([await totals(), await shop.qty(shop.film)]).toEqual([[9800], 8]);
});

test('offline sales outlive a killed app, an expired token and a sign-out, and keep their seller', async () => {
  device.connected = false;
  for (const product of [shop.film, shop.charger, shop.cable])
    await sellForCash(till, [{ product }]);
  await restartApp();
  server.clock.advance(HOUR);
  await till.account.signOut();
  expect(unsent()).toHaveLength(3);

  device.connected = true;
  await signIn(till, shop, shop.manager);
  await eventually(totals).toEqual([3900, 4900, 19900]);
  expect(new Set((await orders()).map(({ staffId }) => staffId))).toEqual(
    new Set([shop.assistant.id]),
  );
});

test('an offline till refuses an IMEI that it has sold, also after a restart', async () => {
  device.connected = false;
  await sellForCash(till, [{ product: shop.phone, imei: I1 }]);
  await restartApp();
  expect((await till.lookUpCode(deskOf(till), I1)).unit.status).toBe('sold');
  expect(till.stockView(deskOf(till)).qtyHere(shop.phone.id)).toBe(1);
  reconnect();
  await eventually(() => till.outbox.entries).toEqual([]);
  expect(till.stockView(deskOf(till)).qtyHere(shop.phone.id)).toBe(1);
});

test('an item that the server turns down stays, with its reason, and holds up no other', async () => {
  device.connected = false;
  const first = await sellForCash(till, [{ product: shop.film }]);
  const broken = {
    ...first,
    id: shop.storeB,
    deviceTime: '2020-01-01T00:00:00Z',
    payments: [{ id: shop.storeA, method: 'cash', amount: 1 }],
  };
  await till.outbox.takeCash(shop.company.code, broken);
  reconnect();
  await eventually(totals).toEqual([4900]);
  await eventually(unsent).toMatchObject([{ refusal: 'payment_mismatch' }]);
});

test('a sale waits for its new customer, whose upload was lost', async () => {
  device.connected = false;
  const { format, storeId, authorId, ...sale } = await sellForCash(till, [{ product: shop.film }]);
  const envelope = { format, storeId, authorId };
  const customer = { ...envelope, id: randomUUID(), name: '陈静', deviceTime: sale.deviceTime };
  await till.outbox.queue(shop.company.code, { kind: 'customer', payload: customer });
  await till.outbox.takeCash(shop.company.code, {
    ...envelope,
    ...sale,
    id: randomUUID(),
    customerId: customer.id,
    deviceTime: new Date(Date.parse(sale.deviceTime) + 1000).toISOString(),
    payments: [{ id: randomUUID(), method: 'cash', amount: 4900 }],
  });

  let hasLostOne = false;
  device.network = (url, request) => {
    if (hasLostOne || !url.endsWith(api.uploadCustomer.path)) return fetch(url, request);
    hasLostOne = true;
    return Promise.reject(new TypeError('No network'));
  };
  reconnect();
  await eventually(() => till.outbox.send().then(totals)).toEqual([4900, 4900]);
  expect(hasLostOne).toBe(true);
  expect((await shop.manager.call(api.listOrders, { customerId: customer.id })).items).toHaveLength(
    1,
  );
});

test('cash that the server refuses online is not queued', async () => {
  device.network = async (url, request) => {
    if (url.endsWith('/payments')) {
      const lines = [{ productId: shop.phone.id, qty: 1, imei: I1 }];
      await shop.manager.call(api.createOrder, {
        storeId: shop.storeA,
        lines,
        payments: [{ method: 'cash', amount: 299900 }],
      });
    }
    return fetch(url, request);
  };
  await expect(sellForCash(till, [{ product: shop.phone, imei: I1 }])).rejects.toMatchObject({
    code: 'unit_sold',
  });
  expect(till.outbox.entries).toEqual([]);
});

test("a till whose clock is a day out stamps its sales with the server's time", async () => {
  device.clockError = DAY;
  await till.catchUp();
  device.connected = false;
  await restartApp();
  await sellForCash(till, [{ product: shop.film }]);
  reconnect();
  await eventually(totals).toEqual([4900]);
  expect((await shop.manager.call(api.listFlags, {})).items).toEqual([]);
});

test('after a restore the cache is reloaded, and sales since the backup are sent again', async () => {
  const [live] = /test_\w{12}/.exec(server.options.databaseUrl);
  const backup = `${live}_copy`;
  const cluster = await startTestServer();
  onTestFinished(() => cluster.stop());
  await server.restart(() => cluster.sql(`create database ${backup} template ${live}`));
  await till.account.connection.check();
  await sellForCash(till, [{ product: shop.film }]);
  await shop.owner.call(api.createProduct, {
    name: 'Lost',
    sku: 'LOST',
    serialTracked: false,
    retailPrice: 1,
  });
  await eventually(() => [
    till.outbox.entries.length,
    deskOf(till).cache.of('products').all().length,
  ]).toEqual([0, 5]);

  await server.restart(async () => {
    await cluster.sql(`drop database ${live} with (force)`);
    await cluster.sql(`alter database ${backup} rename to ${live}`);
    await server.sql('update feeds set epoch = gen_random_uuid()');
  });
  await eventually(totals).toEqual([4900]);
  await eventually(() => deskOf(till).cache.of('products').all()).toHaveLength(4);
});

test('counts are sent again after a restore, and those of a lost stocktake hold nothing up', async () => {
  const { id, number } = await shop.assistant.call(api.openStocktake, { storeId: shop.storeA });
  const counted = async () =>
    (await shop.assistant.call(api.listStocktakeLines, { stocktakeId: id })).items[0]?.counted;
  for (const stocktakeId of [id, randomUUID()]) {
    const entry = { id: randomUUID(), kind: 'add', productId: shop.film.id, qty: 9 };
    const about = { stocktakeId, number, storeId: shop.storeA, authorId: shop.assistant.id };
    const entries = [{ ...entry, countedAt: till.now() }];
    const payload = { format: 1, id: randomUUID(), ...about, deviceTime: till.now(), entries };
    await till.outbox.queue(shop.company.code, { kind: 'count', payload });
  }
  await eventually(unsent).toEqual([]);
  await server.sql('delete from stocktake_counts; delete from stocktake_lines');
  await till.outbox.noteEpoch(shop.company.code, 'restored');
  await eventually(counted).toBe(9);
  await eventually(unsent).toEqual([]);
});

test('after the owner signs out, no cost is left on the device', async () => {
  await signIn(till, shop, shop.owner);
  expect(await device.stored()).toContain('265000');
  await till.account.signOut();
  await till.catchUp();
  expect(await device.stored()).not.toContain('265000');
});

test('a right that is taken away takes its fields out of the cache', async () => {
  await signIn(till, shop, shop.manager);
  await shop.owner.call(api.updateRole, {
    roleId: shop.roles.manager,
    permissions: ['stock.view'],
  });
  await eventually(() => device.stored()).not.toContain('265000');
  await eventually(() => deskOf(till)?.cache.of('products').all()).toHaveLength(4);
});

test('while the catalogue loads, the server finds a product; offline it is "incomplete", not "unknown"', async () => {
  await till.account.signOut();
  device.network = (url, request) =>
    url.includes('collection=products') ? new Promise(() => {}) : fetch(url, request);
  void signIn(till, shop, shop.assistant);
  await eventually(() => deskOf(till)?.cache.state.getState().complete).toContain('stores');
  expect((await till.lookUpCode(deskOf(till), shop.film.barcode)).product.retailPrice).toBe(4900);
  device.connected = false;
  expect(await till.lookUpCode(deskOf(till), shop.film.barcode)).toBe('catalogue_incomplete');
});

test("a Wi-Fi sign-in page counts as offline, and the server's return is noticed", async () => {
  device.network = async () => new Response('<html>Log in to use the Wi-Fi</html>');
  await till.catchUp();
  expect(till.account.connection.online).toBe(false);
  device.network = fetch;
  await eventually(() => till.account.connection.online).toBe(true);
});

test('a restore that is noticed during a pull keeps the sales of that pull queued', async () => {
  // Refused rather than lost, since a lost pull would put the till offline before the sale is sent.
  const refusal = () =>
    Response.json({ code: 'internal', status: 500, title: 'internal' }, { status: 500 });
  device.network = async (url, request) =>
    url.includes('/changes') ? refusal() : fetch(url, request);
  await sellForCash(till, [{ product: shop.film }]);
  await eventually(() => till.outbox.entries.length - unsent().length).toBe(1);

  const deliveredBeforePull = till.outbox.entries;
  device.connected = false;
  await till.outbox.noteEpoch(shop.company.code, 'restored');
  await till.outbox.archive(deliveredBeforePull);
  expect(unsent()).toHaveLength(1);
});

test('a second tab cannot take cash again for a ticket that the first has sold', async () => {
  device.connected = false;
  const tab = await device.launch();
  onTestFinished(tab.kill);
  const sale = await sellForCash(till, [{ product: shop.film }]);
  const again = { ...sale, payments: [{ ...sale.payments[0], id: randomUUID() }] };
  await expect(tab.outbox.takeCash(shop.company.code, again)).rejects.toThrow('order_closed');
});

test('receipt numbers go on after a reinstall that keeps only the secrets', async () => {
  const before = await till.nextReceiptNumber();
  await device.disk.write([{ removePrefix: 'receipt-count/' }]);
  expect([before, await till.nextReceiptNumber()].map((number) => number.slice(-4))).toEqual([
    '0001',
    '0002',
  ]);
});
