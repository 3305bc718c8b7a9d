import { getRandomBytes } from 'expo-crypto';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { endOf, type Edit, type Secrets, type Storage } from './contract';

interface Lock {
  file: string;
  /** In hex, as SQLCipher takes a raw key. */
  key: string;
}

const randomHex = (bytes: number) =>
  Array.from(getRandomBytes(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');

/**
 * Each key has a file of its own. A phone set up from another's backup has that one's file but not
 * its key, and so starts afresh instead of failing on a file that it cannot read.
 */
async function lockFor(name: string, secrets: Secrets): Promise<Lock> {
  const known = await secrets.get<Lock>(`storage.${name}`);
  if (known) return known;
  const lock = { file: `${name}-${randomHex(4)}.db`, key: randomHex(32) };
  await secrets.set(`storage.${name}`, lock);
  return lock;
}

async function open({ file, key }: Lock): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync(file);
  await db.execAsync(`
    pragma key = "x'${key}'";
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

/** Encrypted by SQLCipher, which `app.config.ts` builds in, with a key from the keychain. */
export function openSqlite(name: string, secrets: Secrets): Storage {
  let opened: SQLiteDatabase | undefined;
  let last: Promise<unknown> = Promise.resolve();

  /** One connection serves all callers, so each waits its turn to keep out of others' transactions. */
  function inTurn<Result>(task: (db: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    const result = last.then(async () =>
      task((opened ??= await open(await lockFor(name, secrets)))),
    );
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
