import { api, backupConcerns, DAY, MINUTE } from '@phone-retail/core';
import { once } from 'node:events';
import { readdir, statfs, truncate, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { verifyRestored } from '../cli/backups';
import { openShop, startTestServer } from '../testing';
import { expectRefusal } from '../testing/fixtures';
import { openArchive } from './archive';
import { backUp, backUpIfDue } from './backing-up';
import { alone } from './context';
import { copiesAmong, nameOfCopy } from './copies';
import { runDrill, runDrillIfDue } from './drill';
import { failureOf } from './failures';
import { readStatus } from './outcomes';
import { visit } from './places';
import { openBucket } from './places/bucket';
import { lendBackups } from './testing/lend';

vi.mock('node:fs/promises', async (original) => {
  const real = await original();
  return { ...real, statfs: vi.fn(real.statfs) };
});
vi.setConfig({ testTimeout: 120_000 });

let server, shop, lent, backups;
beforeAll(async () => {
  server = await startTestServer({ openSignup: false });
  shop = await openShop(server);
  await shop.receive(shop.film, 100);
});
afterAll(() => server.stop());
beforeEach(async () => {
  lent = await lendBackups(server);
  ({ backups } = lent);
});
afterEach(async () => {
  vi.mocked(statfs).mockReset();
  await lent.stop();
  await server.sql('truncate backup_outcomes, backup_destinations, saved_recovery_keys');
  server.clock.set(Date.now());
});

const call = (route, input = {}) => shop.owner.call(route, input);
const status = async () => (await call(api.getBackups)).status;
const eventually = (read) => expect.poll(read, { timeout: 60_000, interval: 200 });
const builtIn = (number) => join(lent.dataDir, 'backups', String(number));
const copiesIn = async (folder) => copiesAmong(await readdir(folder).catch(() => []));
const folderAt = (...steps) => ({ kind: 'folder', path: join(lent.dataDir, ...steps) });
const bucketAt = (port) => ({
  kind: 'bucket',
  endpoint: `http://127.0.0.1:${port}`,
  bucket: 'shop',
  prefix: '',
  region: 'here',
  accessKey: 'id',
  secretKey: 'secret',
});

async function listen(onConnection) {
  const listener = createServer(onConnection).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  return listener.address().port;
}

test('with nothing set up, three folders get a copy, and a change brings another', async () => {
  lent.schedule.start(verifyRestored, 100);
  const counts = () => Promise.all([1, 2, 3].map(async (n) => (await copiesIn(builtIn(n))).length));
  await eventually(counts).toEqual([1, 1, 1]);

  await shop.receive(shop.film, 1);
  expect(await counts()).toEqual([1, 1, 1]);
  server.clock.advance(3 * MINUTE);
  await eventually(counts).toEqual([2, 2, 2]);
  expect(backupConcerns(await status())).toEqual(['key_not_saved', 'only_on_machine']);
});

test('a backup is not itself a change, so a quiet shop makes no more', async () => {
  // PostgreSQL counts a write up to ten seconds late, so the earlier ones may still bring a backup.
  await eventually(async () => (await backUpIfDue(backups, { pauseMs: 0 })).length).toBe(0);
  expect(await copiesIn(builtIn(1))).not.toEqual([]);
});

test('while one server backs up, another leaves it to that one', async () => {
  const other = await lendBackups(server);
  onTestFinished(other.stop);
  await alone(backups, 'backup', 'wait', async () => {
    expect(await backUpIfDue(other.backups)).toEqual([]);
  });
  await eventually(() => backUpIfDue(other.backups)).toHaveLength(3);
});

test('backups that have stopped without a word count as failing', async () => {
  await backUp(backups);
  server.clock.advance(DAY);
  expect(backupConcerns(await readStatus(backups))).not.toContain('failing');
  server.clock.advance(DAY);
  expect(backupConcerns(await readStatus(backups))).toContain('failing');
});

test('a failing destination stops no other', async () => {
  await backUp(backups);
  const [, before] = (await status()).destinations;
  await writeFile(join(lent.dataDir, 'file'), '');
  const broken = { ...backups, destinations: [folderAt('file', 'below')] };

  expect(await backUp(broken)).toMatchObject([
    { failure: { reason: 'unwritable' } },
    { failure: null },
    { failure: null },
  ]);
  const [, after] = (await status()).destinations;
  expect(after.succeededAt > before.succeededAt).toBe(true);
});

test('a full disk costs the oldest copies, then fails the backup but keeps the last success', async () => {
  await backUp(backups);
  for (const day of ['01', '02', '03', '04']) {
    const at = `2020-01-${day}T00:00:00.000Z`;
    await writeFile(join(builtIn(1), nameOfCopy({ at, series: backups.series })), '');
  }
  const disk = (isFull) => ({ bsize: 1e6, blocks: 1000, bavail: isFull ? 100 : 500, type: 0 });
  const fullAbove = (count) => async (path) =>
    disk(path === builtIn(1) && (await copiesIn(path)).length > count);

  vi.mocked(statfs).mockImplementation(fullAbove(3));
  await backUp(backups);
  const days = (await copiesIn(builtIn(1))).map(({ at }) => at.slice(0, 10));
  expect(days.slice(2)).toEqual(['2020-01-04', '2020-01-03']);

  // Something else has filled it, beyond what all the copies could give back.
  vi.mocked(statfs).mockResolvedValue({ ...disk(true), bavail: 0 });
  await backUp(backups);
  expect(await copiesIn(builtIn(1))).toHaveLength(4);

  vi.mocked(statfs).mockImplementation(fullAbove(0));
  await backUp(backups);
  expect(await copiesIn(builtIn(1))).toHaveLength(2);
  expect((await status()).destinations[0]).toMatchObject({
    failure: { reason: 'disk_full' },
    succeededAt: expect.any(String),
  });
  expect(backupConcerns(await status())).toContain('failing');

  vi.mocked(statfs).mockReset();
  await backUp(backups);
  expect(backupConcerns(await status())).not.toContain('failing');
});

test('a bucket that takes the connection and says nothing is given up', async () => {
  const port = await listen((socket) => socket.resume().on('error', () => {}));
  const listing = visit(bucketAt(port), { patienceMs: 300 }, (place) => place.list());
  expect(await listing.catch(failureOf)).toMatchObject({ reason: 'unreachable' });

  const place = await openBucket(bucketAt(port), new AbortController().signal, 300);
  const upload = place.write('copy', import.meta.filename);
  expect(await upload.catch(failureOf)).toMatchObject({ reason: 'unreachable' });
});

test("the owner's destination is kept only if it works, and replaces a built-in folder", async () => {
  const port = await listen((socket) => socket.resetAndDestroy());
  expect(await call(api.addBackupDestination, { address: bucketAt(port) })).toMatchObject({
    failure: { reason: 'unreachable' },
  });
  const address = folderAt('备份 盘');
  for (const _again of [1, 2]) {
    expect(await call(api.addBackupDestination, { address })).toEqual({ failure: null });
  }
  await eventually(async () => (await status()).running).toBe(false);

  const [added, ...rest] = (await status()).destinations;
  expect(added).toMatchObject({ location: address.path, succeededAt: expect.any(String) });
  expect(rest.map(({ source }) => source)).toEqual(['built_in', 'built_in']);
  expect(await readdir(address.path)).toHaveLength((await copiesIn(address.path)).length);

  const removal = ({ id }) => call(api.removeBackupDestination, { destinationId: id });
  await expectRefusal(removal(rest[0]), 'backups_are_the_operators');
  await removal(added);
  expect((await status()).destinations.map(({ source }) => source)).not.toContain('owner');
});

test('a download opens with the recovery key, which the app gives out only until it is saved', async () => {
  await expectRefusal(call(api.createBackupDownload), 'no_backup_yet');
  await backUp(backups);
  const { path } = await call(api.createBackupDownload);
  const file = join(lent.dataDir, 'download');
  await writeFile(file, Buffer.from(await (await fetch(server.url + path)).arrayBuffer()));

  const { recoveryKey } = await call(api.revealRecoveryKey);
  const { manifest } = await openArchive(file, recoveryKey);
  expect(manifest.masterKey).toBe(server.options.masterKey.toString('hex'));
  await call(api.confirmRecoveryKey);
  await expectRefusal(call(api.revealRecoveryKey), 'recovery_key_already_saved');

  expect((await fetch(server.url + path.slice(0, -4))).status).toBe(401);
  server.clock.advance(6 * MINUTE);
  expect((await fetch(server.url + path)).status).toBe(401);
});

test('managing backups does not give the recovery key to someone who is no owner', async () => {
  const role = await call(api.createRole, {
    name: '运维',
    permissions: ['backups.manage', 'stores.all'],
    maxDiscountPct: 0,
  });
  const keeper = await shop.hire('赵运维', role.id);
  await expectRefusal(keeper.call(api.revealRecoveryKey, {}), 'forbidden');
});

test("with open sign-up, backups are the operator's alone", async () => {
  await call(api.addBackupDestination, { address: folderAt('owners') });
  await lent.stop();
  lent = await lendBackups(server, { openSignup: true });

  expect(await status()).toBeNull();
  for (const route of [api.backUpNow, api.createBackupDownload, api.revealRecoveryKey]) {
    await expectRefusal(call(route), 'backups_are_the_operators');
  }
  const locations = (await backUp(lent.backups)).map(({ location }) => location);
  expect(locations).toEqual([1, 2, 3].map(builtIn));
});

test('the daily drill restores a copy and checks its books, and leaves no database behind', async () => {
  const drill = { verify: verifyRestored };
  await backUp(backups);
  expect(await runDrillIfDue(backups, drill)).toMatchObject({ failure: null });
  expect(await runDrillIfDue(backups, drill)).toBeUndefined();

  await server.sql('update stock_levels set qty = qty + 1');
  await backUp(backups).finally(() => server.sql('update stock_levels set qty = qty - 1'));
  expect(await runDrill(backups, drill)).toMatchObject({ failure: { reason: 'books_differ' } });

  for (const folder of [1, 2, 3].map(builtIn)) {
    await truncate(join(folder, (await copiesIn(folder))[0].name), 100_000);
  }
  expect(await runDrill(backups, drill)).toMatchObject({ failure: { reason: 'damaged' } });
  expect(backupConcerns(await status())).toContain('drill_failed');
  expect(await server.sql('select from pg_database where datname ~ $1', [backups.series])).toEqual(
    [],
  );
});
