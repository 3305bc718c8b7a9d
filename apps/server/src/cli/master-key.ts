import { createHmac, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { open, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '../host';
import { hasPrivateCluster, withConnection } from '../postgres';

const FORMAT = /^v1:([0-9a-f]{64})\s*$/;

function keyFile(dataDir: string): string {
  return join(dataDir, 'master.key');
}

export async function readMasterKey(dataDir: string): Promise<Buffer> {
  const file = keyFile(dataDir);
  const hex = existsSync(file) && FORMAT.exec(await readFile(file, 'utf8'))?.[1];
  if (!hex) {
    throw new OperatorError(
      `${file} is missing or damaged. Put back your copy: private data opens only with that key.`,
    );
  }
  return Buffer.from(hex, 'hex');
}

/** Makes the key of a new data folder. Beside existing data, a new key would hide a lost one. */
export async function createMasterKeyIfNew(dataDir: string): Promise<void> {
  const file = keyFile(dataDir);
  if (existsSync(file) || hasPrivateCluster(dataDir)) return;

  const unfinished = `${file}.unfinished`;
  const content = `v1:${randomBytes(32).toString('hex')}\n`;
  await writeFile(unfinished, content, { mode: 0o600, flush: true });
  await rename(unfinished, file);
  await flushFolder(dataDir);
}

/** A database notes the first key that it meets, and is never opened under another. */
export async function readKeyOf(databaseUrl: string, dataDir: string): Promise<Buffer> {
  const key = await readMasterKey(dataDir);
  const fingerprint = createHmac('sha256', key).update('fingerprint').digest('hex');
  const { rows } = await withConnection(databaseUrl, async (client) => {
    await client.query(`create table if not exists master_key (
      only_row boolean primary key default true check (only_row), fingerprint text not null)`);
    await client.query('insert into master_key values (true, $1) on conflict do nothing', [
      fingerprint,
    ]);
    return client.query<{ fingerprint: string }>('select fingerprint from master_key');
  });
  if (rows[0]?.fingerprint === fingerprint) return key;
  throw new OperatorError(
    `${keyFile(dataDir)} is not this database's key. Put back your copy: private data opens only with that key.`,
  );
}

/** A rename survives a power cut only once its folder is flushed. Windows cannot open a folder. */
async function flushFolder(dir: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(dir, 'r');
  await folder.sync().finally(() => folder.close());
}
