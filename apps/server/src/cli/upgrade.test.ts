import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';
import { recoveryKeyOf } from '../backups';
import { openArchive } from '../backups/archive';
import { migrations } from '../migrations';
import { Vault } from '../platform';
import { withConnection } from '../postgres';
import { createScratchDatabase } from '../testing';
import { upgrade } from './backups';
import { readSettings } from './settings';

const NEXT_RELEASE = [...migrations, { name: '999-next', sql: 'create table next (id int)' }];

let settings, data;
beforeEach(async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'phone-retail-upgrade-'));
  settings = readSettings({ DATA_DIR, LOG_LEVEL: 'silent' });
  data = { databaseUrl: await createScratchDatabase(), masterKey: randomBytes(32) };
  await upgrade(settings, data);
  return () => rm(DATA_DIR, { recursive: true });
});

test('servers that start a new release together back up once, before they migrate', async () => {
  await Promise.all([1, 2, 3].map(() => upgrade(settings, data, NEXT_RELEASE)));

  const folder = join(settings.dataDir, 'backups', '1');
  const names = await readdir(folder);
  expect(names).toEqual([expect.stringContaining('before-upgrade')]);
  const key = recoveryKeyOf(new Vault(data.masterKey));
  const { manifest } = await openArchive(join(folder, names[0]), key);
  expect(manifest.migrations).toHaveLength(migrations.length);

  await expect(upgrade(settings, data)).rejects.toThrow('written by a newer release');
});

test('nothing is migrated if no backup can be made', async () => {
  const file = join(settings.dataDir, 'file');
  await writeFile(file, '');
  const destinations = ['a', 'b', 'c'].map((name) => ({ kind: 'folder', path: join(file, name) }));

  const upgrading = upgrade({ ...settings, destinations }, data, NEXT_RELEASE);
  await expect(upgrading).rejects.toThrow('Nothing was upgraded');
  const { rows } = await withConnection(data.databaseUrl, (client) =>
    client.query(`select to_regclass('next') as next`),
  );
  expect(rows).toEqual([{ next: null }]);
});
