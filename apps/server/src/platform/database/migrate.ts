import pg from 'pg';
import { OperatorError } from '../../host';

/** A step of the schema. Once released it is never edited: a later one changes what it made. */
export interface Migration {
  name: string;
  sql: string;
}

const MIGRATION_LOCK = 7_220_001;

/** This program cannot know what a later release's tables mean, so it must not touch them. */
export function refuseNewerSchema(applied: readonly string[], migrations: readonly Migration[]) {
  if (applied.every((name) => migrations.some((known) => known.name === name))) return;
  throw new OperatorError('This data was written by a newer release. Upgrade the program.');
}

/**
 * Brings the schema up to date in one transaction, as the owner of the tables. Servers take turns.
 * `beforeUpgrade` runs before the first change to a database in use, and stops it by throwing.
 */
export async function migrate(
  url: string,
  migrations: readonly Migration[],
  beforeUpgrade?: () => Promise<void>,
): Promise<void> {
  const client = new pg.Client(url);
  // A lost connection also fails the next query, which is where it is reported.
  client.on('error', () => undefined);
  await client.connect();
  try {
    await client.query('begin');
    await client.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await client.query(
      'create table if not exists migrations (name text primary key, at timestamptz default now())',
    );
    const { rows } = await client.query<{ name: string }>('select name from migrations');
    const applied = rows.map((row) => row.name);
    refuseNewerSchema(applied, migrations);

    const pending = migrations.filter(({ name }) => !applied.includes(name));
    if (applied.length > 0 && pending.length > 0) await beforeUpgrade?.();
    for (const { name, sql } of pending) {
      await client.query(sql);
      await client.query('insert into migrations (name) values ($1)', [name]);
    }
    await client.query('commit');
  } finally {
    await client.end();
  }
}
