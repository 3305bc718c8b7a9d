import { KeyIndex } from './key-index';

interface Keyed {
  id: string;
}

/**
 * Records are stored in bundles, by the last characters of their ids. Launch then reads a few
 * hundred values rather than every record, and a change rewrites one small bundle.
 */
const bundleOf = (id: string) => id.slice(-2);

export interface Keys<Item> {
  /** What a scan finds a record by. */
  codesOf?: (item: Item) => readonly string[];
  /** The id of the record that it belongs to. */
  parentOf?: (item: Item) => string;
}

/** One collection in memory, with indexes by whatever keys its records go by. */
export class RecordSet<Item extends Keyed> {
  private readonly bundles = new Map<string, Map<string, Item>>();
  private readonly byCode: KeyIndex<Item>;
  /** Made when first asked for, since a launch does not need it. */
  private byParent: KeyIndex<Item> | undefined;
  private readonly unsaved = new Set<string>();
  private listed: Item[] | undefined;

  constructor(private readonly keys: Keys<Item> = {}) {
    this.byCode = new KeyIndex(keys.codesOf ?? (() => []));
  }

  /** In order of id. The same array until something changes. */
  all(): readonly Item[] {
    return (this.listed ??= this.where(() => true));
  }

  /** In order of id. */
  where(test: (item: Item) => boolean): Item[] {
    return [...this.bundles.values()]
      .flatMap((bundle) => [...bundle.values()].filter(test))
      .sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  get(id: string): Item | undefined {
    return this.bundles.get(bundleOf(id))?.get(id);
  }

  withCode(code: string): Item[] {
    return this.byCode.get(code);
  }

  childrenOf(parentId: string): Item[] {
    if (!this.byParent) {
      const { parentOf } = this.keys;
      this.byParent = new KeyIndex((item) => (parentOf ? [parentOf(item)] : []));
      for (const bundle of this.bundles.values())
        for (const item of bundle.values()) this.byParent.add(item);
    }
    return this.byParent.get(parentId);
  }

  put(item: Item): void {
    const name = bundleOf(item.id);
    this.remove(item.id);
    this.restore(name, [item]);
    this.unsaved.add(name);
  }

  /** Takes in records of a stored bundle, none of which is here yet. */
  restore(name: string, items: readonly Item[]): void {
    const bundle = this.bundles.get(name) ?? new Map<string, Item>();
    for (const item of items) {
      bundle.set(item.id, item);
      this.byCode.add(item);
      this.byParent?.add(item);
    }
    this.bundles.set(name, bundle);
    this.listed = undefined;
  }

  remove(id: string): void {
    const item = this.get(id);
    if (!item) return;
    this.bundles.get(bundleOf(id))?.delete(id);
    this.byCode.remove(item);
    this.byParent?.remove(item);
    this.unsaved.add(bundleOf(id));
    this.listed = undefined;
  }

  /** The bundles that have changed since the last call, or all of them. */
  takeBundles(which: 'unsaved' | 'all'): [name: string, items: Item[]][] {
    const names = [...(which === 'all' ? this.bundles.keys() : this.unsaved)];
    this.unsaved.clear();
    return names.map((name) => [name, [...(this.bundles.get(name)?.values() ?? [])]]);
  }
}
