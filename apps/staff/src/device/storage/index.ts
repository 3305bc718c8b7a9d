import * as SecureStore from 'expo-secure-store';
import type { Peers, Secrets } from './contract';
import { openSqlite } from './sqlite';

export const storage = openSqlite('till');

export const secrets: Secrets = {
  async get(key) {
    const text = await SecureStore.getItemAsync(key);
    return text === null ? undefined : (JSON.parse(text) as never);
  },
  set: (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value)),
  remove: (key) => SecureStore.deleteItemAsync(key),
};

/** A phone runs one copy of the app. */
export const peers: Peers = { tell: () => undefined, listen: () => undefined };
