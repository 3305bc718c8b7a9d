import type { PeerNews, Peers, Secrets } from './contract';
import { openIndexedDb } from './indexed-db';

export const storage = openIndexedDb('till');

/** A browser has no keychain. What protects these is the page's origin. */
export const secrets: Secrets = {
  get: (key) => storage.get(`secret/${key}`),
  set: (key, value) => storage.write([{ put: `secret/${key}`, value }]),
  remove: (key) => storage.write([{ remove: `secret/${key}` }]),
};

const channel = new BroadcastChannel('till');

export const peers: Peers = {
  tell: (news) => channel.postMessage(news),
  listen: (onNews) =>
    channel.addEventListener('message', (event) => onNews(event.data as PeerNews)),
};
