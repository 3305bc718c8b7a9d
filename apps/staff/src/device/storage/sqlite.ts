import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { endOf, type Edit, type Storage } from './contract';

async function open(name: string): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync(`${name}.db`);
  await db.execAsync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma secure_delete = on;
    create table if not exists entries (key text primary key, value text not null)`);
  return db;
}

async function read<Value>(db: SQLiteDatabase, key: string): Promise<Value | undefined> {
  const row = await db.getFirstAsync<{ value: string }>('select value from entries where key = ?', [
    key,
  ]);
  return row ? (JSON.parse(row.value) as Value) : undefined;
}

function apply(db: SQLiteDatabase, edit: Edit) {
  if ('put' in edit) {
    return db.runAsync('insert or replace into entries values (?, ?)', [
      edit.put,
      JSON.stringify(edit.value),
    ]);
  }
  if ('remove' in edit) return db.runAsync('delete from entries where key = ?', [edit.remove]);
  return db.runAsync('delete from entries where key >= ? and key < ?', [
    edit.removePrefix,
    endOf(edit.removePrefix),
  ]);
}

export function openSqlite(name: string): Storage {
  let opened: SQLiteDatabase | undefined;
  let last: Promise<unknown> = Promise.resolve();

  /** One connection serves all callers, so each waits its turn to keep out of others' transactions. */
  function inTurn<Result>(task: (db: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    const result = last.then(async () => task((opened ??= await open(name))));
    last = result.catch(() => undefined);
    return result;
  }

  const commit = (db: SQLiteDatabase, edits: Edit[]) =>
    db.withTransactionAsync(async () => {
      for (const edit of edits) await apply(db, edit);
    });

  return {
    get: (key) => inTurn((db) => read(db, key)),
    list: (prefix) =>
      inTurn(async (db) => {
        const rows = await db.getAllAsync<{ key: string; value: string }>(
          'select key, value from entries where key >= ? and key < ? order by key',
          [prefix, endOf(prefix)],
        );
        return rows.map(({ key, value }) => [key, JSON.parse(value) as never]);
      }),
    write: (edits) => inTurn((db) => commit(db, edits)),
    update: (key, decide) => inTurn(async (db) => commit(db, decide(await read(db, key)))),
  };
}
