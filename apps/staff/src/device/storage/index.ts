import * as SecureStore from 'expo-secure-store';
import type { Peers, Secrets } from './contract';
import { openSqlite } from './sqlite';

/** Readable while a locked phone sends its queue, and never copied to another phone. */
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  async get(key) {
    const text = await SecureStore.getItemAsync(key);
    return text === null ? undefined : (JSON.parse(text) as never);
  },
  set: (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value), ACCESS),
  remove: (key) => SecureStore.deleteItemAsync(key),
};

export const storage = openSqlite('till', secrets);

/** A phone runs one copy of the app. */
export const peers: Peers = { tell: () => undefined, listen: () => undefined };
