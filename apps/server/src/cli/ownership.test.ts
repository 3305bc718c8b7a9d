import { chown, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { isRoot } from '../host';
import { createMasterKeyIfNew, keyFile } from './master-key';
import { restore } from './restoration';
import { lockDataFolder, withStorage } from './storage';

test.runIf(isRoot())("root is kept off another user's data, and writes nothing there", async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'phone-retail-owner-'));
  onTestFinished(() => rm(dataDir, { recursive: true }));
  const refusal = 'Run this as that user';

  await chown(dataDir, 1, 1);
  await expect(restore({ dataDir }, { replace: true })).rejects.toThrow(refusal);

  await createMasterKeyIfNew(dataDir);
  await chown(keyFile(dataDir), 1, 1);
  await expect(withStorage({ dataDir })).rejects.toThrow(refusal);
  expect(() => lockDataFolder(dataDir)).toThrow(refusal);
  expect(await readdir(dataDir)).toEqual(['master.key']);
});
