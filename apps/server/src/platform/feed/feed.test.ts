import { api, CHANGES_CHANNEL, MINUTE } from '@phone-retail/core';
import { once } from 'node:events';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { I1, I2 } from '../../testing';
import { cash, line, useShop } from '../../testing/fixtures';

let shop, server;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.receive(shop.phone, [I1, I2]);
});

const pull = (person, cursor, storeId = shop.storeA) =>
  person.call(api.pullChanges, { storeId, cursor });
const sellI1 = () =>
  shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.phone, { imei: I1 })],
    payments: [cash(299900)],
  });
const cableUrl = (person) =>
  `${server.url.replace('http', 'ws')}/cable?token=${person.session.accessToken}`;
const allNumbered = () =>
  expect.poll(() => server.sql('select from changes where seq is null')).toEqual([]);

async function cursorOf(person, storeId) {
  await allNumbered();
  return (await pull(person, undefined, storeId)).cursor;
}

test('one sale sends its level and its unit, not the catalogue, and no cost to an assistant', async () => {
  const cursor = await cursorOf(shop.assistant);
  await sellI1();
  const changes = await pull(shop.assistant, cursor);
  expect(changes.records).toEqual({
    units: [],
    stock: [
      {
        id: shop.phone.id,
        levels: [
          {
            productId: shop.phone.id,
            storeId: shop.storeA,
            qty: 1,
            reserved: 0,
            faulty: 0,
            incoming: 0,
          },
        ],
      },
    ],
  });
  expect(changes).toMatchObject({
    removed: [{ collection: 'units' }],
    topics: expect.arrayContaining(['orders']),
  });
});

test('another store hears of the quantity but not of the order', async () => {
  const atB = await shop.hire('B', shop.roles.assistant, [shop.storeB]);
  const cursor = await cursorOf(atB, shop.storeB);
  await sellI1();
  expect((await pull(atB, cursor, shop.storeB)).topics).toEqual(['stock']);
});

test('a reader misses nothing that many writers commit around it', async () => {
  let cursor = await cursorOf(shop.owner);
  const seen = new Set();
  const write = (index) =>
    shop.owner.call(api.createProduct, {
      name: 'P',
      sku: `P${index}`,
      serialTracked: false,
      retailPrice: 1,
    });
  const writing = Promise.all(Array.from({ length: 200 }, (_, index) => write(index)));
  async function read() {
    const changes = await pull(shop.owner, cursor);
    cursor = changes.cursor;
    for (const { sku } of changes.records.products ?? []) seen.add(sku);
    return seen.size;
  }
  await expect.poll(read, { interval: 5, timeout: 20_000 }).toBe(200);
  await writing;
});

describe('a cursor gives way to a reload after', () => {
  const causes = {
    'a restore': () => server.sql('update feeds set epoch = gen_random_uuid()'),
    pruning: () =>
      shop
        .receive(shop.film, 1)
        .then(allNumbered)
        .then(() => server.sql('update feeds set pruned_seq = seq')),
    'a change of rights': () =>
      shop.owner.call(api.updateRole, { roleId: shop.roles.assistant, permissions: ['cost.view'] }),
  };
  test.each(Object.keys(causes))('%s', async (cause) => {
    const cursor = await cursorOf(shop.assistant);
    expect((await pull(shop.assistant, cursor)).reset).toBe(false);
    await causes[cause]();
    expect((await pull(shop.assistant, cursor)).reset).toBe(true);
  });
});

describe('the cable', () => {
  test('serves the official Action Cable client', async () => {
    Object.assign(globalThis, { addEventListener() {}, removeEventListener() {} });
    const { adapters, createConsumer } = await import('@rails/actioncable');
    adapters.WebSocket = WebSocket;
    await allNumbered();
    const consumer = createConsumer(cableUrl(shop.manager));
    onTestFinished(() => consumer.disconnect());

    const received = [];
    await new Promise((connected) =>
      consumer.subscriptions.create(
        { channel: CHANGES_CHANNEL, storeId: shop.storeA },
        { connected, received: (message) => received.push(message) },
      ),
    );
    await sellI1();
    await expect.poll(() => received).toContainEqual({ changed: true });
  });

  async function subscribe(person, storeId = shop.storeA) {
    const socket = new WebSocket(cableUrl(person), 'actioncable-v1-json');
    onTestFinished(() => socket.terminate());
    const frames = [];
    socket.on('message', (data) => frames.push(JSON.parse(data)));
    await once(socket, 'open');
    socket.send('junk');
    socket.send(
      JSON.stringify({
        command: 'subscribe',
        identifier: JSON.stringify({ channel: CHANGES_CHANNEL, storeId }),
      }),
    );
    return (frame) =>
      expect.poll(() => frames, { timeout: 8000 }).toContainEqual(expect.objectContaining(frame));
  }

  test("refuses a bad token and another store's channel", async () => {
    await (
      await subscribe({ session: { accessToken: 'nonsense' } })
    )({ reason: 'unauthorized' });
    await (
      await subscribe(shop.assistant, shop.storeB)
    )({ type: 'reject_subscription' });
  });

  const endings = [
    [
      'is disabled',
      'unauthorized',
      () => shop.owner.call(api.updateUser, { userId: shop.assistant.id, active: false }),
    ],
    ['signs out', 'unauthorized', () => shop.assistant.call(api.signOut, {})],
    [
      'loses the store',
      'remote',
      () => shop.owner.call(api.updateUser, { userId: shop.assistant.id, storeIds: [shop.storeB] }),
    ],
    ['outstays their token', 'token_expired', () => server.clock.advance(16 * MINUTE)],
  ];
  test.each(endings)('drops a user who %s', async (_, reason, happen) => {
    const hears = await subscribe(shop.assistant);
    await hears({ type: 'confirm_subscription' });
    await happen();
    await hears({ type: 'disconnect', reason });
  });
});
