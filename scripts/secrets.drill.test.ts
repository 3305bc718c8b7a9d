import { api, MINUTE } from '@phone-retail/core';
import { openCompany } from '@phone-retail/server/testing';
import { samplePaymentCode, startAlipayStandIn } from '@phone-retail/stand-ins';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { recoveryKeyOf } from '../apps/server/src/backups';
import { openArchive } from '../apps/server/src/backups/archive';
import { copiesAmong } from '../apps/server/src/backups/copies';
import { readMasterKey } from '../apps/server/src/cli/master-key';
import { rotateKey } from '../apps/server/src/cli/rotation';
import { openStorage } from '../apps/server/src/cli/storage';
import { startDemo } from '../apps/server/src/demo';
import { Vault } from '../apps/server/src/platform';
import { databaseAccount, postgresBinaries, withConnection } from '../apps/server/src/postgres';
import { buildServer, SERVER_PROGRAM } from './build/targets';
import { launch, scratchFolder } from './testing/launcher';

const IS_FULL = process.env.DRILL === 'full';
const PHONE = '13977701234';
const MESSAGE = '您的手机已经修好';

beforeAll(buildServer);

async function runPostgresTool(name: string, args: string[], input?: Buffer) {
  const path = join(await postgresBinaries(databaseAccount()), name);
  return execFileSync(path, args, { input, maxBuffer: Infinity });
}

/** A dump writes binary columns in hex. */
const holds = (bytes: Buffer, text: string) =>
  bytes.includes(text) || bytes.includes(Buffer.from(text).toString('hex'));

test('no phone number, message, provider key or payment code is in the data, backups or logs', async () => {
  const alipay = await startAlipayStandIn();
  onTestFinished(() => alipay.stop());
  const dataDir = scratchFolder();
  const server = launch([process.execPath, SERVER_PROGRAM, 'start'], {
    DATA_DIR: dataDir,
    LOG_LEVEL: 'debug',
    ALIPAY_GATEWAY: alipay.gatewayUrl,
  });
  const { owner, storeA: storeId } = await openCompany({ url: await server.ready() });
  // With a key, each reply is stored for a repeat.
  const call = (route, input) => owner.call(route, input, { 'idempotency-key': randomUUID() });
  const copies = () => {
    const names = readdirSync(dataDir, { recursive: true }).filter((path) => path.endsWith('.age'));
    return copiesAmong(names.map((path) => path.replace('backups/1/', '')));
  };
  const eventually = (read) => expect.poll(read, { timeout: 5 * MINUTE, interval: 500 });
  if (IS_FULL) await eventually(copies).toHaveLength(1);

  await call(api.saveAlipayAccount, alipay.account);
  const newCustomer = { storeId, name: '欧阳静', phone: PHONE };
  const { id: customerId } = await call(api.createCustomer, newCustomer);
  await call(api.createCustomer, newCustomer).catch(() => 'a refusal is logged too');
  await call(api.updateCustomer, { customerId, note: `回电 ${PHONE}` });
  await call(api.sendMessage, { customerId, storeId, text: MESSAGE });
  expect((await call(api.listCustomers, { q: PHONE })).items).toContainEqual(
    expect.objectContaining({ id: customerId }),
  );
  const product = { name: '钢化膜', sku: 'F', serialTracked: false, retailPrice: 4900 };
  const { id: productId } = await call(api.createProduct, product);
  await call(api.receiveStock, { storeId, lines: [{ productId, qty: 1, unitCost: 800 }] });
  const authCode = samplePaymentCode('success');
  const sale = await call(api.createOrder, {
    storeId,
    customerId,
    lines: [{ productId, qty: 1 }],
    payments: [{ method: 'alipay', amount: 4900, authCode }],
  });
  expect(sale.status).toBe('paid');

  // The full drill waits out the five minutes that a change may take to reach a backup.
  if (IS_FULL) await eventually(copies).toHaveLength(2);
  else await launch([process.execPath, SERVER_PROGRAM, 'backup'], { DATA_DIR: dataDir }).ended;
  const { output } = await server.pressCtrlC();

  const recoveryKey = recoveryKeyOf(new Vault(await readMasterKey(dataDir)));
  const { dump } = await openArchive(join(dataDir, 'backups/1', copies()[0].name), recoveryKey);
  const files = readdirSync(dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
  const places = [
    ['log', Buffer.from(output)],
    ['dump', await runPostgresTool('pg_restore', ['--file=-'], await buffer(dump()))],
    ...files.map((file) => [file, readFileSync(file)]),
  ];
  const whereIs = (text) => places.filter(([, bytes]) => holds(bytes, text)).map(([name]) => name);

  const keyPart = alipay.account.privateKey.match(/[\w+/]{40}/g)[4];
  for (const secret of [PHONE, MESSAGE, keyPart, authCode, recoveryKey]) {
    expect(whereIs(secret), secret).toEqual([]);
  }
  // The search does find what is not encrypted, in the database but not in its backups.
  expect(whereIs('钢化膜')).toEqual(
    expect.arrayContaining(['dump', expect.stringMatching(/pg_wal/)]),
  );
  expect(whereIs('钢化膜').filter((name) => name.endsWith('.age'))).toEqual([]);
  expect(output).toContain('/api/customers');
});

test.runIf(IS_FULL)(
  "a dump of the demo holds no customer's number, and a rotation leaves nothing under the old key",
  async () => {
    const dataDir = scratchFolder();
    const storage = await openStorage({ dataDir });
    onTestFinished(storage.close);
    const { databaseUrl, masterKey } = storage;
    const options = { databaseUrl, masterKey, host: '127.0.0.1', port: 0, logLevel: 'error' };
    await (await startDemo(options)).stop();
    const dump = async () => String(await runPostgresTool('pg_dump', [databaseUrl]));

    const before = await dump();
    const { rows } = await withConnection(databaseUrl, (client) => client.query('table customers'));
    const vault = new Vault(masterKey);
    const phones = rows.flatMap((row) => vault.open(row.company_id, row.details).phone ?? []);
    expect(phones.length).toBeGreaterThan(10);
    expect(phones.filter((phone) => before.includes(phone))).toEqual([]);

    await rotateKey(storage, dataDir);
    const keyedIn = (text) => text.match(/(?<=\t)(\\\\x01[0-9a-f]{56}|[\w-]{43}(?=[\t\n]))/g);
    const old = new Set(keyedIn(before));
    expect(old.size).toBeGreaterThan(100);
    expect(keyedIn(await dump()).filter((value) => old.has(value))).toEqual([]);
  },
);
