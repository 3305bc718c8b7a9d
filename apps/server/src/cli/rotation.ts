import { randomBytes } from 'node:crypto';
import type pg from 'pg';
import { OperatorError } from '../host';
import { KEY_BYTES, Vault } from '../platform';
import { withConnection } from '../postgres';
import { noteNewKey, writeMasterKey } from './master-key';
import type { Data } from './storage';

/** Few enough that a batch of photos fits in memory. */
const ROWS_AT_ONCE = 100;

/** Found in the catalogue, so that a new table is never forgotten. */
const KEYED_COLUMNS = `
  select quote_ident(table_name) as table, quote_ident(column_name) as column,
    data_type = 'bytea' as "isSealed"
  from information_schema.columns
  where table_schema = 'public' and (data_type = 'bytea' or column_name like '%\\_hash'
    or (table_name, column_name)
      in (('imports', 'fingerprint'), ('guesses', 'target'), ('rate_counts', 'key')))`;

/** The form of the vault's hashes, which those of passwords and recovery codes do not have. */
const KEYED_HASH = '^[A-Za-z0-9_-]{43}$';

const OTHER_CLIENTS = `
  select from pg_stat_activity
  where datname = current_database() and pid <> pg_backend_pid() and usename is not null`;

interface Column {
  table: string;
  column: string;
  isSealed: boolean;
}

interface Row {
  place: string;
  companyId: string;
  value: Buffer | string;
}

async function redoColumn(
  client: pg.Client,
  { table, column, isSealed }: Column,
  redo: (row: Row) => Buffer | string,
): Promise<void> {
  await client.query(`
    declare old_rows cursor for
    select ctid::text as place, company_id as "companyId", ${column} as value from ${table}
    where ${column} ${isSealed ? 'is not null' : `~ '${KEYED_HASH}'`}`);
  for (;;) {
    const { rows } = await client.query<Row>(`fetch ${ROWS_AT_ONCE} from old_rows`);
    if (rows.length === 0) break;
    await client.query(
      `update ${table} set ${column} = ($2::${isSealed ? 'bytea' : 'text'}[])[array_position($1::tid[], ctid)]
       where ctid = any($1::tid[])`,
      [rows.map(({ place }) => place), rows.map(redo)],
    );
  }
  await client.query('close old_rows');
}

/**
 * Adds a generation to the master key, and brings every sealed value and keyed hash under it in one
 * transaction. The file is written first, so that a crash at any point leaves a key that fits.
 */
export async function rotateKey({ databaseUrl, masterKey }: Data, dataDir: string) {
  const newKey = Buffer.concat([masterKey, randomBytes(KEY_BYTES)]);
  const [before, after] = [new Vault(masterKey), new Vault(newKey)];
  const redo = ({ companyId, value }: Row) =>
    typeof value === 'string'
      ? after.rehash(value)
      : after.seal(companyId, before.open(companyId, value));

  await withConnection(databaseUrl, async (client) => {
    // A server that starts meanwhile waits here for the fingerprint, and then finds it changed.
    await client.query('begin; lock table master_key');
    if ((await client.query(OTHER_CLIENTS)).rows.length > 0) {
      throw new OperatorError('The database is in use. Stop every server, then try again.');
    }
    await writeMasterKey(dataDir, newKey);
    for (const column of (await client.query<Column>(KEYED_COLUMNS)).rows) {
      await redoColumn(client, column, redo);
    }
    // Their tokens were signed with the old key.
    await client.query('delete from sessions');
    await noteNewKey(client, newKey);
    await client.query('commit');
  });
  return newKey;
}
