/* global jest */
// What a phone provides, as near to the real thing as Node gets: real SQL and real sockets.

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { Database } = await require('sql.js/dist/sql-wasm-inline.js')();
    const db = new Database();
    async function getAllAsync(sql, values) {
      const [{ columns, values: rows } = { values: [] }] = db.exec(sql, values);
      return rows.map((row) =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      );
    }
    return {
      getAllAsync,
      getFirstAsync: async (sql, values) => (await getAllAsync(sql, values))[0] ?? null,
      execAsync: async (sql) => db.exec(sql),
      runAsync: async (sql, values) => db.run(sql, values),
      async withTransactionAsync(task) {
        db.run('begin');
        try {
          await task();
          db.run('commit');
        } catch (error) {
          db.run('rollback');
          throw error;
        }
      },
    };
  },
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('react-native-tcp-socket', () => require('node:net'));
jest.mock('@react-native-ml-kit/barcode-scanning', () => ({ scan: jest.fn() }));
