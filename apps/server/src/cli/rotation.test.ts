import { api } from '@phone-retail/core';
import { samplePaymentCode } from '@phone-retail/stand-ins';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { Vault } from '../platform';
import { openShop, PASSWORD, personOf, startTestServer } from '../testing';
import { createScratchDatabase } from '../testing/server';
import { line } from '../testing/fixtures';
import { readKeyOf, writeMasterKey } from './master-key';
import { rotateKey } from './rotation';
import { openStorage } from './storage';

let dataDir, databaseUrl, masterKey;
beforeEach(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'phone-retail-rotation-'));
  databaseUrl = await createScratchDatabase();
  ({ masterKey } = await openStorage({ dataDir, databaseUrl }));
  return () => rm(dataDir, { recursive: true });
});

test('after two rotations all private data works, and the old key opens and finds none', async () => {
  const server = await startTestServer({ databaseUrl, masterKey });
  onTestFinished(() => server.stop());
  const shop = await openShop(server);
  await shop.receive(shop.film, 1);
  const phone = '13912345678';
  await shop.owner.call(api.createCustomer, { storeId: shop.storeA, name: '陈静', phone });
  const [before] = await server.sql('select phone_hash from customers');
  await server.sql('update users set pin_hash = $1', [new Vault(masterKey).hash('pin', '246810')]);
  await expect(rotateKey({ databaseUrl, masterKey }, dataDir)).rejects.toThrow('in use');

  await server.restart(async () => {
    for (const _rotation of [1, 2]) {
      await expect
        .poll(() => rotateKey(server.options, dataDir), { timeout: 20_000 })
        .toBeInstanceOf(Buffer);
      server.options.masterKey = await readKeyOf(databaseUrl, dataDir);
    }
  });

  await expect(shop.owner.call(api.listCustomers, {})).rejects.toMatchObject({ status: 401 });
  const session = await shop.anonymous(api.signIn, {
    companyCode: shop.company.code,
    login: shop.owner.user.phone,
    password: PASSWORD,
    device: { name: 'Test till', credential: shop.owner.device.credential },
  });
  const owner = personOf(server, session);
  expect(owner.device.id).toBe(shop.owner.device.id);
  expect(owner.device.credential).not.toBe(shop.owner.device.credential);
  for (const q of [phone, '5678']) {
    expect((await owner.call(api.listCustomers, { q })).items).toMatchObject([{ name: '陈静' }]);
  }
  const sale = await owner.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.film)],
    payments: [{ method: 'alipay', amount: 4900, authCode: samplePaymentCode('success') }],
  });
  expect(sale.status).toBe('paid');
  const [{ pin_hash }] = await server.sql('select pin_hash from users limit 1');
  expect(pin_hash).toBe(server.services.vault.hash('pin', '246810'));

  const [after] = await server.sql('select phone_hash, details from customers');
  expect(after.phone_hash).not.toBe(before.phone_hash);
  expect(() => new Vault(masterKey).open(shop.company.id, after.details)).toThrow();
});

test('a rotation that was cut short leaves the database with the key that it had', async () => {
  await writeMasterKey(dataDir, Buffer.concat([masterKey, randomBytes(32)]));
  expect(await readKeyOf(databaseUrl, dataDir)).toEqual(masterKey);
});
