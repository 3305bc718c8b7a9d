import { api } from '@phone-retail/core';
import { I1, openShop, startTestServer } from '@phone-retail/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { signIn, TestDevice } from '../testing/device';
// A device's disk as that release wrote it. Never edit one: a new format gets a file of its own.
import formatOne from '../testing/released-queues/format-1.json';

test('a queue in format 1, with an item of every kind, still uploads whole', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const shop = await openShop(server);
  const { storeA: storeId, owner } = shop;
  await shop.receive(shop.phone, [I1]);
  await shop.receive(shop.film, 10);
  const order = await shop.assistant.call(api.createOrder, {
    storeId,
    lines: [{ productId: shop.film.id, qty: 1 }],
  });
  const stocktake = await owner.call(api.openStocktake, { storeId });
  const { items: tasks } = await owner.call(api.createTasks, {
    title: '擦柜台',
    dueDate: '2099-01-01',
    storeIds: [storeId],
  });

  const device = new TestDevice(server.url);
  const older = await device.launch();
  await signIn(older, shop, shop.assistant);
  older.kill();
  const blanks = {
    $COMPANY: shop.company.code,
    $STORE: storeId,
    $AUTHOR: shop.assistant.id,
    $PHONE: shop.phone.id,
    $FILM: shop.film.id,
    $ORDER: order.id,
    $STOCKTAKE: stocktake.id,
    $TASK: tasks[0].id,
    $TIME: new Date().toISOString(),
  };
  const disk = JSON.parse(JSON.stringify(formatOne).replace(/\$[A-Z]+/g, (name) => blanks[name]));
  await device.disk.write(Object.entries(disk).map(([put, value]) => ({ put, value })));

  const till = await device.launch();
  onTestFinished(till.kill);
  await expect.poll(() => device.disk.list('outbox/queue/'), { timeout: 20_000 }).toEqual([]);

  expect(await server.sql('select status, total::int from orders order by total')).toEqual([
    { status: 'paid', total: 4900 },
    { status: 'draft', total: 14700 },
    { status: 'paid', total: 299800 },
  ]);
  const { items: customers } = await owner.call(api.listCustomers, { q: '13912345678' });
  expect(customers).toMatchObject([{ name: '陈静' }]);
  expect(await server.sql('select qty from stocktake_counts')).toEqual([{ qty: 7 }]);
  expect(await server.sql('select progress from tasks')).toEqual([{ progress: 50 }]);
  expect((await owner.call(api.listFlags, {})).items).toEqual([]);
  expect(await shop.verify()).toEqual([]);
});
