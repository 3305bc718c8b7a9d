import { openDB, type IDBPDatabase } from 'idb';
import { endOf, type Edit, type Storage } from './contract';

const ENTRIES = 'entries';

type Database = IDBPDatabase<{ entries: { key: string; value: string } }>;

const under = (prefix: string) => IDBKeyRange.bound(prefix, endOf(prefix));

// Values are kept as JSON text, which a browser reads several times faster than cloned objects.
const parse = (text: string | undefined) =>
  (text === undefined ? undefined : JSON.parse(text)) as never;

export function openIndexedDb(name: string): Storage {
  let opening: Promise<Database> | undefined;
  // Safari drops the connection of a page that has slept, so the next call opens another.
  const forget = () => (opening = undefined);
  const database = () =>
    (opening ??= openDB(name, 1, {
      upgrade: (db: Database) => db.createObjectStore(ENTRIES),
      terminated: forget,
    }).catch((error: unknown) => {
      forget();
      throw error;
    }));

  async function update(key: string, decide: (current: never) => Edit[]) {
    const { store, done } = (await database()).transaction(ENTRIES, 'readwrite', {
      durability: 'strict',
    });
    const apply = (edit: Edit) =>
      'put' in edit
        ? store.put(JSON.stringify(edit.value), edit.put)
        : store.delete('remove' in edit ? edit.remove : under(edit.removePrefix));
    const edits = store.get(key).then((current) => Promise.all(decide(parse(current)).map(apply)));
    await Promise.all([edits, done]);
  }

  return {
    get: async (key) => parse(await (await database()).get(ENTRIES, key)),
    async list(prefix) {
      const { store } = (await database()).transaction(ENTRIES);
      const [keys, values] = await Promise.all([
        store.getAllKeys(under(prefix)),
        store.getAll(under(prefix)),
      ]);
      return keys.map((key, index) => [key, parse(values[index])]);
    },
    write: (edits) => update('', () => edits),
    update,
  };
}
