import { openSqlite } from './sqlite';

const SQLite = jest.requireMock('expo-sqlite');

function keychain() {
  const items = new Map();
  return {
    get: async (key) => items.get(key),
    set: async (key, value) => void items.set(key, value),
  };
}

/** Opens the storage as a newly started app does, and tells which file it took and with what key. */
async function start(secrets) {
  const opened = {};
  const openForReal = SQLite.openDatabaseAsync;
  const spy = jest.spyOn(SQLite, 'openDatabaseAsync').mockImplementation(async (file) => {
    const db = await openForReal(file);
    const execAsync = (sql) => {
      Object.assign(opened, { file, key: /^\s*pragma key = "x'(\w{64})'";/.exec(sql)?.[1] });
      return db.execAsync(sql);
    };
    return { ...db, execAsync };
  });
  await openSqlite('till', secrets)
    .write([{ put: 'sale', value: 1 }])
    .finally(() => spy.mockRestore());
  return opened;
}

test('the key comes before any other statement, and is the same at the next start', async () => {
  const secrets = keychain();
  const first = await start(secrets);
  expect(first.key).toHaveLength(64);
  expect(await start(secrets)).toEqual(first);
});

test('a phone without the key leaves the old file alone', async () => {
  const [old, fresh] = [await start(keychain()), await start(keychain())];
  expect(fresh.file).not.toBe(old.file);
  expect(fresh.key).not.toBe(old.key);
});

test('nothing is stored under a key that the keychain did not keep', async () => {
  const refusing = { ...keychain(), set: () => Promise.reject(new Error('keychain is locked')) };
  await expect(start(refusing)).rejects.toThrow('keychain is locked');
});
