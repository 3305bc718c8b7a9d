import { api, CHANGES_CHANNEL, LIMITS } from '@phone-retail/core';
import fc from 'fast-check';
import { once } from 'node:events';
import { request as httpRequest, maxHeaderSize } from 'node:http';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { I1, openShop, startTestServer } from './testing';
import { changed, changesFor, inputSchemaOf, NOT_AN_INPUT, requestOf } from './testing/malformed';

const isFull = process.env.DRILL === 'full';
const HANG_AFTER = 60_000;
const ALLOWED_GROWTH = 20 * 1024 * 1024;

// Without the backups' samples the server calls no address and writes no folder that it is given.
const samples = Object.assign(
  {},
  ...Object.values(
    import.meta.glob(['./**/*.samples.ts', '!./backups/**'], { eager: true, import: 'default' }),
  ),
);

let server, shop, operations;
let counter = 10_000_000;

async function openStockedShop() {
  shop = await openShop(server);
  await shop.receive(shop.phone, [I1]);
  await shop.receive(shop.film, 1000);
}

beforeAll(async () => {
  server = await startTestServer();
  await openStockedShop();
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      path,
      method: method.toUpperCase(),
    })),
  );
});
afterAll(() => server.stop());

function tokenFor({ operationId }) {
  const { device, session } = shop.owner;
  return api[operationId].access === 'device' ? device.credential : session.accessToken;
}

const bodyLimitOf = ({ operationId }) => api[operationId].bodyBytes ?? LIMITS.bodyBytes;

/** Gives the status. With `length`, the body is announced and never sent. */
function send(operation, { method, url, body, length = body && Buffer.byteLength(body) }) {
  const headers = {
    authorization: `Bearer ${tokenFor(operation)}`,
    ...(length && { 'content-type': 'application/json', 'content-length': length }),
  };
  const isOversized =
    length > bodyLimitOf(operation) || (url + JSON.stringify(headers)).length > maxHeaderSize;
  // The server may hang up on an oversized request at any point, so no other shares its connection.
  const agent = isOversized ? false : undefined;
  return new Promise((resolve) => {
    const sent = httpRequest(server.url + url, { method, headers, agent, timeout: HANG_AFTER });
    sent.on('response', (reply) => reply.resume().on('close', () => resolve(reply.statusCode)));
    sent.on('timeout', () => resolve('no answer'));
    sent.on('error', ({ code }) => resolve(isOversized ? 413 : code));
    sent.end(body);
  });
}

const isFault = (status) => !(status < 500);

/** An odd input that was accepted may have spoilt the shop, and then another is opened. */
async function goodInput({ operationId }) {
  const sample = async () => {
    await shop.owner.call(api.getProfile, {});
    const unique = () => String(++counter);
    return (await samples[operationId]?.({ ...shop, server, me: shop.owner, unique })) ?? {};
  };
  return sample().catch(() => openStockedShop().then(sample));
}

function chosen(items, count) {
  if (isFull || items.length <= count) return items;
  const some = fc.shuffledSubarray(items, { minLength: count, maxLength: count });
  return fc.sample(some, { seed: 1, numRuns: 1 })[0];
}

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

/** The server runs in this process. A first round fills its caches, and later ones must add nothing. */
async function expectNoGrowth(round) {
  const inUse = () => {
    collectGarbage();
    const { heapUsed, external } = process.memoryUsage();
    return heapUsed + external;
  };
  await round();
  const before = inUse();
  for (let again = 0; again < (isFull ? 5 : 1); again++) await round();
  await expect.poll(() => inUse() - before, { timeout: 30_000 }).toBeLessThan(ALLOWED_GROWTH);
}

test('no field of any route can bring a fault', { timeout: 3_600_000 }, async () => {
  const faults = [];
  let requests = 0;
  for (const operation of operations) {
    let good = await goodInput(operation);
    const all = changesFor(inputSchemaOf(operation), good).filter(({ path }) => path.length > 0);
    const [edges, others] = [true, false].map((kind) =>
      all.filter(({ isEdge }) => isEdge === kind),
    );

    for (const { path, value } of [...chosen(edges, 4), ...chosen(others, 1)]) {
      const status = await send(operation, requestOf(operation, changed(good, path, value)));
      requests++;
      const shown = JSON.stringify(value)?.slice(0, 40);
      if (isFault(status))
        faults.push(`${operation.operationId} ${path.join('.')}=${shown}: ${status}`);
      if (status === 200 && operation.method !== 'GET') good = await goodInput(operation);
    }
  }
  console.log(`${requests} requests to ${operations.length} routes.`);
  expect(faults).toEqual([]);
});

test('bodies that are no input, or too large, are refused and leave nothing behind', async () => {
  await openStockedShop();
  const withBody = operations.filter(({ requestBody }) => requestBody);
  const ids = new Proxy({}, { get: () => shop.storeA });

  await expectNoGrowth(async () => {
    for (const operation of chosen(withBody, 40)) {
      const { operationId } = operation;
      const request = requestOf(operation, ids);
      for (const body of NOT_AN_INPUT)
        expect([400, 413], operationId).toContain(await send(operation, { ...request, body }));

      const length = bodyLimitOf(operation) + 1;
      for (const body of [Buffer.alloc(length, ' '), undefined])
        expect(await send(operation, { ...request, body, length }), operationId).toBe(413);
    }
  });
});

test('junk on the cable harms nobody else, and leaves nothing behind', async () => {
  await openStockedShop();
  const identifier = JSON.stringify({ channel: CHANGES_CHANNEL });
  const command = fc.record({
    command: fc.constantFrom('subscribe', 'unsubscribe', 'message', null),
    identifier: fc.oneof(fc.json(), fc.jsonValue(), fc.constant(identifier)),
  });
  const frame = fc.oneof(
    fc.uint8Array(),
    fc.json(),
    command.map((each) => JSON.stringify(each)),
    fc.constantFrom('['.repeat(4000), 'x'.repeat(200_000)),
  );
  const token = fc.oneof(fc.constant(shop.owner.session.accessToken), fc.base64String());
  const visit = fc.record({
    token,
    frames: fc.array(frame, { maxLength: 100, size: 'max' }),
    raw: fc.uint8Array(),
  });
  const connect = (query) =>
    new WebSocket(`${server.url.replace('http', 'ws')}/cable?token=${query}`);

  await expectNoGrowth(async () => {
    for (const { token, frames, raw } of fc.sample(visit, {
      seed: 1,
      numRuns: isFull ? 1000 : 150,
    })) {
      const socket = connect(token).on('error', () => undefined);
      const closed = new Promise((resolve) => socket.on('close', resolve));
      const [[{ socket: wire }]] = await Promise.all([
        once(socket, 'upgrade'),
        once(socket, 'open'),
      ]);
      for (const each of frames) socket.send(each);
      wire.end(raw);
      await closed;
    }
  });

  const honest = connect(shop.owner.session.accessToken);
  const heard = [];
  honest.on('message', (data) => heard.push(JSON.parse(data).type));
  await once(honest, 'open');
  honest.send(JSON.stringify({ command: 'subscribe', identifier }));
  await expect.poll(() => heard, { timeout: HANG_AFTER }).toContain('confirm_subscription');
  honest.terminate();
});
