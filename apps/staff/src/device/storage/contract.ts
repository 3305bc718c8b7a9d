export type Edit = { put: string; value: unknown } | { remove: string } | { removePrefix: string };

/** JSON values under string keys. A write has reached the disk when its promise resolves. */
export interface Storage {
  get<Value>(key: string): Promise<Value | undefined>;
  /** The entries whose keys start with the prefix, in order of key, as of one moment. */
  list<Value>(prefix: string): Promise<[key: string, value: Value][]>;
  /** All of the edits or none. */
  write(edits: Edit[]): Promise<void>;
  /** Reads a key and makes the edits that follow from it, with no other tab's write in between. */
  // eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- as in `get`, the caller names what it stored
  update<Value>(key: string, decide: (current: Value | undefined) => Edit[]): Promise<void>;
}

/** Small values that only this app may read: tokens, the device's credential and the storage's key. */
export interface Secrets {
  get<Value>(key: string): Promise<Value | undefined>;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

export type PeerNews = 'session' | 'outbox' | 'work';

/** The other tabs that share this storage. */
export interface Peers {
  tell(news: PeerNews): void;
  listen(onNews: (news: PeerNews) => void): void;
}

/** Sorts after every key that starts with the prefix. */
export const endOf = (prefix: string) => `${prefix}\uffff`;
