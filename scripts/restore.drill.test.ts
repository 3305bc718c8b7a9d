import {
  addDays,
  api,
  dayOf,
  DEFAULT_RECEIPT_TEMPLATE,
  DEFAULT_TIME_ZONE,
} from '@phone-retail/core';
import { I1, I2, I3, openShop, startTestServer } from '@phone-retail/server/testing';
import { samplePaymentCode } from '@phone-retail/stand-ins';
import bwip from 'bwip-js';
import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { recoveryKeyOf } from '../apps/server/src/backups';
import { addDestination } from '../apps/server/src/backups/destinations';
import { lendBackups } from '../apps/server/src/backups/testing/lend';
import { openStorage } from '../apps/server/src/cli/storage';
import { APP_ROLE, Vault } from '../apps/server/src/platform';
import { withConnection } from '../apps/server/src/postgres';
import { collectJob } from '../apps/server/src/reconciliation/collecting';
import { cash, line } from '../apps/server/src/testing/fixtures';
import { createScratchDatabase } from '../apps/server/src/testing/server';
import { sellForCash, signIn, TestDevice } from '../apps/staff/src/testing/device';
import { buildServer, SERVER_PROGRAM } from './build/targets';
import { launch, scratchFolder } from './testing/launcher';
import { findSeaweed, SEAWEED_MISSING, startSeaweed } from './testing/seaweed';

const IS_FULL = process.env.DRILL === 'full';
const weed = await findSeaweed();
if (!weed && IS_FULL) throw new Error(SEAWEED_MISSING);
if (!weed) console.warn(`The restores from buckets are skipped. ${SEAWEED_MISSING}`);

// The tests follow one shop through a backup, the loss of its server and its restores, in order.
let root, s3, storage, server, shop, logo, lostTradeNo, sources;
const at = (name: string) => join(root, name);
const call = (route, input = {}) => shop.owner.call(route, input);
const eventually = (read) => expect.poll(read, { timeout: 60_000 });

const phoneRetail = (args: string[], DATA_DIR: string, env = {}) =>
  launch([process.execPath, SERVER_PROGRAM, ...args], { DATA_DIR, ...env }).ended;
const restore = (args: string[], dataDir: string, env = {}) =>
  phoneRetail(['restore', '--key-file', at('key.txt'), ...args], dataDir, env);

const sell = (lines, payment) =>
  call(api.createOrder, { storeId: shop.storeA, lines, payments: [payment] });
const sellPhoneByAlipay = (imei) =>
  sell([line(shop.phone, { imei })], {
    method: 'alipay',
    amount: 299900,
    authCode: samplePaymentCode('success'),
  });
const totals = async () =>
  (await call(api.listOrders, { status: 'paid' })).items
    .map(({ total }) => total)
    .sort((a, b) => a - b);

/** Puts the shop's server, at its old address, on another data folder. */
const moveTo = (dataDir: string, databaseUrl?: string) =>
  server.restart(async () => {
    await storage.close();
    storage = await openStorage({ dataDir, databaseUrl });
    Object.assign(server.options, storage);
  });

beforeAll(async () => {
  await buildServer();
  root = await mkdtemp(join(tmpdir(), 'phone-retail-drill-'));
  [s3, storage] = await Promise.all([
    weed && startSeaweed(weed),
    mkdtemp(at('data-')).then(async (dataDir) => ({
      ...(await openStorage({ dataDir })),
      dataDir,
    })),
  ]);
  server = await startTestServer({ ...storage, openSignup: false });
  shop = await openShop(server);
  sources = {
    folder: at('nas'),
    bucket: s3?.urlOf('operator'),
    "owner's bucket": s3?.urlOf('owner'),
  };
});
afterAll(async () => {
  await server?.stop();
  await Promise.all([storage?.close(), s3?.stop()]);
  await rm(root, { recursive: true, force: true });
});

test('a shop with three orders and a logo backs up, and then Alipay takes one more', async () => {
  await shop.receive(shop.phone, [I1, I2, I3]);
  for (const product of [shop.film, shop.charger]) await shop.receive(product, 10);
  await sell([line(shop.phone, { imei: I1 })], cash(299900));
  await sell([line(shop.charger)], cash(19900));
  await sell([line(shop.film)], cash(4900));
  const image = (await bwip.toBuffer({ bcid: 'code128', text: 'A' })).toString('base64');
  logo = await call(api.convertLogo, { image });
  const template = { ...DEFAULT_RECEIPT_TEMPLATE, name: '带店标', isDefault: true, logo };
  await call(api.savePrintTemplate, { ...template, templateId: randomUUID() });
  // Bytes that do not compress, so that the copy goes to a bucket in several parts.
  const ballast = randomBytes(IS_FULL ? 17e6 : 0);
  await server.sql('create table ballast as select $1::bytea as bytes', [ballast]);

  if (s3) {
    const { backups, stop } = await lendBackups(server);
    onTestFinished(stop);
    const add = (more) => addDestination(backups, { ...s3.address, prefix: 'owner', ...more });
    await eventually(() => add({ secretKey: 'wrong' })).toMatchObject({ reason: 'refused' });
    await eventually(add).toBeNull();
  }

  await writeFile(at('file'), '');
  const BACKUP_DESTINATIONS = [at('file/below'), sources.folder, sources.bucket].join();
  const { code, output } = await phoneRetail(['backup'], storage.dataDir, { BACKUP_DESTINATIONS });
  expect(output.match(/^FAILED .*/gm)).toEqual([expect.stringContaining(at('file/below'))]);
  expect(output.match(/^Saved /gm)).toHaveLength(s3 ? 3 : 2);
  expect(code).toBe(1);
  await writeFile(at('key.txt'), (await phoneRetail(['recovery-key'], storage.dataDir)).output);

  await sellPhoneByAlipay(I2);
  lostTradeNo = server.alipay.trades().at(-1).outTradeNo;
});

test('a wrong key, a damaged copy and data in the way are refused, and nothing changes', async () => {
  const [name] = await readdir(sources.folder);
  const empty = scratchFolder();
  async function expectRefused(running, reason) {
    expect(await running).toEqual({ code: 1, output: expect.stringContaining(reason) });
    expect(['postgres', 'master.key'].filter((each) => existsSync(join(empty, each)))).toEqual([]);
  }

  await writeFile(at('other-key.txt'), recoveryKeyOf(new Vault(randomBytes(32))));
  const withOtherKey = ['--key-file', at('other-key.txt'), sources.folder];
  await expectRefused(restore(withOtherKey, empty), 'This recovery key does not open the copy.');

  const damaged = await readFile(join(sources.folder, name));
  damaged[damaged.length - 1000] ^= 1;
  const newer = join(sources.folder, name.replace(/\d{4}/, '2999'));
  await writeFile(newer, damaged);
  const refusal = `The copy is damaged or incomplete.\nOthers can be named with --copy:\n  ${name}`;
  await expectRefused(restore([sources.folder], empty), refusal);
  await rm(newer);

  await expectRefused(restore([sources.folder], storage.dataDir), 'still running');
  const env = { DATABASE_URL: storage.databaseUrl };
  await expectRefused(restore([sources.folder], empty, env), 'is not empty');
  expect(await totals()).toHaveLength(4);
});

test.for(['folder', 'bucket', "owner's bucket"])(
  'the %s alone restores it all on an empty machine, and a till resends its cash sale',
  async (kind, { skip }) => {
    if (!sources[kind]) skip(SEAWEED_MISSING);
    const till = await new TestDevice(server.url).launch();
    onTestFinished(till.kill);
    // It first signs in after the backup, so the restored server will not know it.
    await signIn(till, shop, shop.assistant);
    await sellForCash(till, [{ product: shop.film }, { product: shop.film }]);
    await eventually(() => till.outbox.entries).toEqual([]);

    const dataDir = at(`restored from ${kind}`);
    expect(await restore([sources[kind]], dataDir)).toMatchObject({ code: 0 });
    await moveTo(dataDir);

    expect(await totals()).toEqual([4900, 19900, 299900]);
    const serials = await server.sql('select imei, status from units order by imei');
    expect(serials.map(Object.values)).toEqual([
      [I1, 'sold'],
      [I2, 'in_stock'],
      [I3, 'in_stock'],
    ]);
    expect((await call(api.listPrintTemplates)).items).toMatchObject([{ logo }]);

    await eventually(() => till.account.current.profile).toBeNull();
    await signIn(till, shop, shop.assistant);
    await eventually(totals).toEqual([4900, 9800, 19900, 299900]);
    expect(await shop.verify()).toEqual([]);
  },
);

test('Alipay still works, under a new number, and its bill shows the payment that was lost', async () => {
  expect(await sellPhoneByAlipay(I3)).toMatchObject({ status: 'paid' });
  const numbers = server.alipay.trades().map(({ outTradeNo }) => outTradeNo);
  expect(new Set(numbers).size).toBe(2);

  const tomorrow = addDays(dayOf(Date.now(), DEFAULT_TIME_ZONE), 1);
  server.clock.set(`${tomorrow}T12:00+08:00`);
  await collectJob.run(server.services, shop.company.id, null);
  server.clock.set(Date.now());
  const differences = await server.sql('select kind, trade_no, billed::int from bill_differences');
  expect(differences).toEqual([{ kind: 'bill_only', trade_no: lostTradeNo, billed: 299900 }]);
});

test("a copy goes into an operator's own database, as a user who is no superuser", async () => {
  const url = new URL(await createScratchDatabase());
  const name = url.pathname.slice(1);
  // From PostgreSQL 16 on, only an administrator can grant a role that someone else has made.
  await withConnection(url.href, (client) =>
    client.query(`
      do $$ begin create role ${APP_ROLE} nologin;
      exception when duplicate_object or unique_violation then null; end $$;
      create role ${name} login createrole in role ${APP_ROLE};
      alter database ${name} owner to ${name}`),
  );
  url.username = name;
  const dataDir = at('outside');
  const [copy] = await readdir(sources.folder);
  const restored = await restore([join(sources.folder, copy)], dataDir, { DATABASE_URL: url.href });
  expect(restored).toMatchObject({ code: 0 });

  await moveTo(dataDir, url.href);
  expect(await totals()).toEqual([4900, 19900, 299900]);
});

test('existing data is replaced only on request, and then kept aside', async () => {
  const dataDir = at('restored from folder');
  expect((await restore([sources.folder], dataDir)).output).toContain('already holds data');
  expect(await restore([sources.folder, '--replace'], dataDir)).toMatchObject({ code: 0 });

  const aside = (await readdir(dataDir)).find((name) => name.startsWith('replaced-'));
  expect(await readdir(join(dataDir, aside))).toEqual(['master.key', 'postgres']);
});
