import { Problem, type Api, type ParsedInputOf } from '@phone-retail/core';
import {
  BY_ID,
  found,
  newId,
  readPage,
  readSelection,
  type Collection,
  type Command,
  type Work,
} from '../platform';

const allStores = ({ db }: Work) => db.from('stores').selectAll();

export const listStores = (work: Work, page: ParsedInputOf<Api['listStores']>) =>
  readPage(allStores(work), BY_ID, page);

export function createStore(work: Work, input: ParsedInputOf<Api['createStore']>) {
  const store = { address: '', phone: '', active: true, ...input, id: input.id ?? newId() };
  work.db.insert('stores', [store]);
  work.changed('stores', store.id);
  return store;
}

export async function updateStore(
  command: Command,
  { storeId, ...edits }: ParsedInputOf<Api['updateStore']>,
) {
  const { db } = command;
  command.stores.require(storeId);
  db.lockName('stores');
  const store = {
    ...found(await allStores(command).where('id', '=', storeId).executeTakeFirst()),
    ...edits,
  };
  db.send(db.update('stores').set(store).where('id', '=', storeId));
  if (!(await allStores(command).where('active', '=', true).limit(1).executeTakeFirst())) {
    throw new Problem('last_store');
  }
  command.changed('stores', storeId);
  return store;
}

export const storeCollection: Collection<'stores'> = {
  name: 'stores',
  read: (work, _storeId, selection) => readSelection(allStores(work), 'id', selection),
};
