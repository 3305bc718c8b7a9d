// Two servers on one database. People use the first, unless a test says otherwise.
import {
  api,
  CHANGES_CHANNEL,
  DEFAULT_RECEIPT_TEMPLATE,
  HOUR,
  layOutReceipt,
  SAMPLE_RECEIPT,
} from '@phone-retail/core';
import { startPrinterStandIn } from '@phone-retail/stand-ins';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { broadcast, RateLimit, runWork } from './platform';
import { runRelay } from './printing';
import { startServer } from './server';
import { checkedClient, openShop, startTestServer } from './testing';
import { cash, line } from './testing/fixtures';

let first, second, shop;
beforeAll(async () => {
  first = await startTestServer();
  second = await startServer(first.options);
  shop = await openShop(first);
  await shop.receive(shop.film, 10);
});
afterAll(() => Promise.all([first.stop(), second.stop()]));

const eventually = (read) => expect.poll(read, { timeout: 20_000 });
const oneFilm = () => ({ storeId: shop.storeA, lines: [line(shop.film)], payments: [cash(4900)] });

async function listenAt({ url }, person) {
  const socket = new WebSocket(
    `${url.replace('http', 'ws')}/cable?token=${person.session.accessToken}`,
  );
  onTestFinished(() => socket.terminate());
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  await once(socket, 'open');
  const identifier = JSON.stringify({ channel: CHANGES_CHANNEL });
  socket.send(JSON.stringify({ command: 'subscribe', identifier }));
  await eventually(() => frames).toContainEqual({ type: 'confirm_subscription', identifier });
  return { frames, changed: () => frames.some(({ message }) => message?.changed) };
}

test('a socket on one server hears of a sale, and of its own dismissal, on the other', async () => {
  const leaver = await shop.hire('Leaver', shop.roles.assistant);
  const heard = await listenAt(second, leaver);
  await shop.assistant.call(api.createOrder, oneFilm());
  await eventually(heard.changed).toBe(true);

  await shop.owner.call(api.updateUser, { userId: leaver.id, active: false });
  await eventually(() => heard.frames).toContainEqual(
    expect.objectContaining({ type: 'disconnect', reason: 'unauthorized' }),
  );
});

test('a server that was cut off from broadcasts tells its sockets to catch up', async () => {
  const heard = await listenAt(second, shop.manager);
  const reconnected = [first, second].map(({ services }) => once(services.events, 'connected'));
  await first.sql(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()
      and (query = 'select' or query like '%pg_postmaster_start_time%')`);
  await Promise.all(reconnected);
  await eventually(heard.changed).toBe(true);
});

test('a broadcast of any size arrives whole, and only if its transaction commits', async () => {
  const arrived = once(second.services.events, 'example');
  const send = (text, then = () => {}) =>
    runWork(first.services, shop.company.id, (work) => then(broadcast(work, 'example', text)));
  await expect(send('undone', () => Promise.reject(new Error('refused')))).rejects.toThrow();
  const long = '小票'.repeat(100_000);
  await send(long);
  expect(await arrived).toEqual([long]);
});

test('a rate limit counts across servers, and starts again when its time is up', async () => {
  const limitAt = ({ services }) => new RateLimit(services, 'example', 3, HOUR);
  const limits = [first, second, first, second, first].map(limitAt);
  const verdicts = await Promise.all(limits.map((limit) => limit.allows('a caller')));
  expect(verdicts.filter(Boolean)).toHaveLength(3);
  expect(await limits[0].allows('another caller')).toBe(true);

  await first.sql('update rate_counts set ends_at = now()');
  expect(await limitAt(second).allows('a caller')).toBe(true);
});

test('both ask for the same set-up code', () => {
  expect(second.services.settings.setupCode).toBe(first.services.settings.setupCode);
});

test('a relay connected to one server prints for the other, which can revoke it', async () => {
  const printer = await startPrinterStandIn();
  onTestFinished(() => printer.close());
  const store = { storeId: shop.storeA };
  const { ip, port } = printer;
  const printerId = randomUUID();
  await shop.owner.call(api.savePrinter, { ...store, printerId, name: 'Front', ip, port });
  const { code } = await shop.owner.call(api.offerRelayPairing, store);
  const { credential } = await shop.anonymous(api.pairRelay, { code });
  const stop = new AbortController();
  onTestFinished(() => stop.abort());
  const relay = runRelay({ serverUrl: second.url, credential, signal: stop.signal, onNews() {} });
  await eventually(() => shop.owner.call(api.getPrintRelay, store)).toMatchObject({
    state: 'online',
  });

  const slip = layOutReceipt(SAMPLE_RECEIPT, DEFAULT_RECEIPT_TEMPLATE);
  expect(await shop.assistant.call(api.print, { printerId, slip })).toEqual({ status: 'sent' });
  expect(printer.jobs()).toHaveLength(1);
  await shop.owner.call(api.unpairRelay, store);
  expect(await relay).toBe('not_paired');
});

test("a dead server's job is taken over", async () => {
  const [{ id }] = await first.sql(
    `select id from graphile_worker.add_job('chores', run_at => now() + interval '1 day')`,
  );
  await first.sql(
    `update graphile_worker._private_jobs
     set run_at = now(), locked_by = 'dead', locked_at = now() - interval '1 minute' where id = $1`,
    [id],
  );
  await eventually(() => first.sql('select from graphile_worker.jobs where id = $1', [id])).toEqual(
    [],
  );
});

test('a server that is stopping finishes the sale in hand, and takes no more', async () => {
  const third = await startServer(first.options);
  const call = checkedClient(third.url, () => shop.assistant.session.accessToken);
  const blocker = new pg.Client(first.options.databaseUrl);
  await blocker.connect();
  await blocker.query('begin; select from stock_levels for update');
  const sale = call(api.createOrder, oneFilm());
  await eventually(() =>
    first.sql(`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock' and query like '%stock_levels%'`),
  ).not.toEqual([]);

  const stopped = third.stop();
  await eventually(() =>
    fetch(`${third.url}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    ),
  ).toBe(false);
  await blocker.end();
  expect(await sale).toMatchObject({ status: 'paid' });
  await stopped;
});
