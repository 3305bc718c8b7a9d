import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../testing/server';
import { openStorage } from './storage';

test('an outside database is not opened under a key that replaced a lost one', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'phone-retail-key-'));
  onTestFinished(() => rm(dataDir, { recursive: true }));
  const settings = { dataDir, databaseUrl: await createScratchDatabase() };

  const { masterKey } = await openStorage(settings);
  expect((await openStorage(settings)).masterKey).toEqual(masterKey);
  await rm(join(dataDir, 'master.key'));
  await expect(openStorage(settings)).rejects.toThrow("is not this database's key");
});
