import {
  codesOf,
  COLLECTION_NAMES,
  MINUTE,
  normalizeCode,
  type Changes,
  type CollectionName,
  type RecordOf,
  type Records,
} from '@phone-retail/core';
import { createStore } from 'zustand/vanilla';
import type { Edit } from '@/device/storage/contract';
import type { Host } from '../host';
import { RecordSet, type Keys } from './record-set';

export const CACHE_PREFIX = 'cache/';
const LABEL_KEY = `${CACHE_PREFIX}!label`;
/** A cache in another format is dropped and loaded again, since the server has it all. */
const CACHE_FORMAT = 1;
const ABANDONED_AFTER = 2 * MINUTE;

const INDEX_KEYS: { [Name in CollectionName]?: Keys<RecordOf<Name>> } = {
  products: {
    codesOf: ({ barcode, sku }) => [
      `sku ${normalizeCode(sku)}`,
      ...(barcode ? [`barcode ${barcode}`] : []),
    ],
  },
  units: { codesOf, parentOf: (unit) => unit.productId },
};

export interface Progress {
  cursor: string | undefined;
  /** Collections that must be loaded in full before the cursor means anything. */
  toLoad: readonly CollectionName[];
  /** Collections that have been loaded in full at some time, and so can say that something is absent. */
  complete: readonly CollectionName[];
  /** The server's time when the cache was last up to date. */
  syncedAt: string | null;
}

interface Label extends Progress {
  format: number;
  owner: string;
  /** The tab that keeps the stored copy, and when it last wrote. */
  writer: string;
  writtenAt: number;
}

/** The device's copy of the collections, for one set of rights in one store. */
export class Cache {
  /** `version` changes with every change to the records. */
  readonly state = createStore<Progress & { version: number }>(() => ({
    cursor: undefined,
    toLoad: COLLECTION_NAMES,
    complete: [],
    syncedAt: null,
    version: 0,
  }));
  private readonly sets = new Map<CollectionName, RecordSet<{ id: string }>>();
  private readonly writer: string;
  /** The label on disk as this tab last read or wrote it. */
  private onDisk: Label | undefined;
  private closed = false;

  constructor(
    private readonly host: Host,
    readonly owner: string,
  ) {
    this.writer = host.newId();
  }

  of<Name extends CollectionName>(name: Name): RecordSet<RecordOf<Name>> {
    if (!this.sets.has(name)) this.sets.set(name, new RecordSet(INDEX_KEYS[name] as never));
    return this.sets.get(name) as unknown as RecordSet<RecordOf<Name>>;
  }

  /** Reads the stored copy if it is this owner's, and otherwise erases it. */
  async open(): Promise<void> {
    const [first, ...bundles] = await this.host.storage.list<unknown>(CACHE_PREFIX);
    const label = first?.[1] as Label | undefined;
    if (label?.owner !== this.owner || label.format !== CACHE_FORMAT) {
      return this.host.storage.write([{ removePrefix: CACHE_PREFIX }]);
    }

    for (const [key, items] of bundles) {
      const [, name, bundle] = key.split('/') as [string, CollectionName, string];
      if (label.complete.includes(name))
        this.of(name).restore(bundle, items as RecordOf<CollectionName>[]);
    }
    this.onDisk = label;
    const { cursor, complete, syncedAt } = label;
    const toLoad = COLLECTION_NAMES.filter(
      (name) => label.toLoad.includes(name) || !complete.includes(name),
    );
    this.advance({ cursor, complete, syncedAt, toLoad });
  }

  close(): void {
    this.closed = true;
  }

  put(records: Records, removed: Changes['removed'] = []): void {
    for (const name of COLLECTION_NAMES)
      for (const record of records[name] ?? []) this.of(name).put(record);
    for (const { collection, id } of removed) this.of(collection).remove(id);
    if (Object.keys(records).length > 0)
      this.state.setState(({ version }) => ({ version: version + 1 }));
  }

  advance(progress: Partial<Progress>): void {
    this.state.setState(progress);
  }

  /** Stores the records together with their cursor. A disk that refuses leaves the memory in use. */
  async save(): Promise<void> {
    await this.host.storage
      .update<Label>(LABEL_KEY, (found) => this.editsOver(found))
      .catch(() => (this.onDisk = undefined));
  }

  private editsOver(found: Label | undefined): Edit[] {
    const now = this.host.now();
    const untouched =
      found?.writer === this.onDisk?.writer && found?.writtenAt === this.onDisk?.writtenAt;
    // Two tabs writing bundles from different moments would leave changes missing under one cursor.
    const keptByAnother =
      found !== undefined &&
      !untouched &&
      found.writer !== this.writer &&
      Math.abs(now - found.writtenAt) < ABANDONED_AFTER;
    if (this.closed || keptByAnother) return [];

    const { version: _version, ...progress } = this.state.getState();
    const continues = found !== undefined && untouched;
    const bundles = progress.complete.flatMap((name) =>
      this.of(name)
        .takeBundles(continues ? 'unsaved' : 'all')
        .map(([bundle, value]) => ({ put: `${CACHE_PREFIX}${name}/${bundle}`, value })),
    );
    this.onDisk = {
      ...progress,
      format: CACHE_FORMAT,
      owner: this.owner,
      writer: this.writer,
      writtenAt: now,
    };
    return [
      ...(continues ? [] : [{ removePrefix: CACHE_PREFIX }]),
      ...bundles,
      { put: LABEL_KEY, value: this.onDisk },
    ];
  }
}
