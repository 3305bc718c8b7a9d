import { createHmac, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';
import { flushFolder } from '../backups';
import { OperatorError } from '../host';
import { generationsOf, KEY_BYTES } from '../platform';
import { hasPrivateCluster, withConnection } from '../postgres';

/** A line for each generation, oldest first. */
const FORMAT = /^(v1:[0-9a-f]{64}\s*)+$/;

export const keyFile = (dataDir: string): string => join(dataDir, 'master.key');

export async function readMasterKey(dataDir: string): Promise<Buffer> {
  const file = keyFile(dataDir);
  const text = existsSync(file) ? await readFile(file, 'utf8') : '';
  if (!FORMAT.test(text)) {
    throw new OperatorError(
      `${file} is missing or damaged. Put back your copy, or restore a backup: private data opens only with that key.`,
    );
  }
  return Buffer.from(text.replace(/v1:|\s/g, ''), 'hex');
}

export async function writeMasterKey(dataDir: string, masterKey: Buffer): Promise<void> {
  const unfinished = `${keyFile(dataDir)}.unfinished`;
  const lines = generationsOf(masterKey).map((key) => `v1:${key.toString('hex')}\n`);
  await writeFile(unfinished, lines.join(''), { mode: 0o600, flush: true });
  await rename(unfinished, keyFile(dataDir));
  await flushFolder(dataDir);
}

/** Makes the key of a new data folder. Beside existing data, a new key would hide a lost one. */
export async function createMasterKeyIfNew(dataDir: string): Promise<void> {
  if (existsSync(keyFile(dataDir)) || hasPrivateCluster(dataDir)) return;
  await writeMasterKey(dataDir, randomBytes(KEY_BYTES));
}

const fingerprintOf = (key: Buffer) =>
  createHmac('sha256', key).update('fingerprint').digest('hex');

export const noteNewKey = (client: pg.Client, masterKey: Buffer) =>
  client.query('update master_key set fingerprint = $1', [fingerprintOf(masterKey)]);

/**
 * A database notes the first key that it meets, and is never opened under another. After a rotation
 * that was cut short, the file holds a generation that the database has not reached.
 */
export async function readKeyOf(databaseUrl: string, dataDir: string): Promise<Buffer> {
  const whole = await readMasterKey(dataDir);
  const { rows } = await withConnection(databaseUrl, async (client) => {
    // Servers that start together would race to create the table.
    await client.query(`begin; select pg_advisory_xact_lock(hashtext('master key'));
      create table if not exists master_key (
        only_row boolean primary key default true check (only_row), fingerprint text not null)`);
    await client.query('insert into master_key values (true, $1) on conflict do nothing', [
      fingerprintOf(whole),
    ]);
    await client.query('commit');
    return client.query<{ fingerprint: string }>('select fingerprint from master_key');
  });
  const key = generationsOf(whole)
    .map((_, index) => whole.subarray(0, (index + 1) * KEY_BYTES))
    .find((start) => fingerprintOf(start) === rows[0]?.fingerprint);
  if (key) return key;
  throw new OperatorError(
    `${keyFile(dataDir)} is not this database's key. Put back your copy, or restore a backup: private data opens only with that key.`,
  );
}
