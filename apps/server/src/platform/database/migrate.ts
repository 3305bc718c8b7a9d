import pg from 'pg';

/** A step of the schema. Once released it is never edited: a later one changes what it made. */
export interface Migration {
  name: string;
  sql: string;
}

const MIGRATION_LOCK = 7_220_001;

/** Brings the schema up to date in one transaction, as the owner of the tables. */
export async function migrate(url: string, migrations: readonly Migration[]): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    await client.query('begin');
    await client.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await client.query(
      'create table if not exists migrations (name text primary key, at timestamptz default now())',
    );
    const { rows } = await client.query<{ name: string }>('select name from migrations');
    const applied = new Set(rows.map((row) => row.name));
    if ([...applied].some((name) => !migrations.some((known) => known.name === name))) {
      throw new Error('This database was written by a newer release. Upgrade the program.');
    }
    for (const { name, sql } of migrations.filter(({ name }) => !applied.has(name))) {
      await client.query(sql);
      await client.query('insert into migrations (name) values ($1)', [name]);
    }
    await client.query('commit');
  } finally {
    await client.end();
  }
}
