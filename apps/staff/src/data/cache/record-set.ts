interface Keyed {
  id: string;
}

/**
 * Records are stored in bundles, by the last characters of their ids. Launch then reads a few
 * hundred values rather than every record, and a change rewrites one small bundle.
 */
const bundleOf = (id: string) => id.slice(-2);

/** One collection in memory, with an index by whatever keys its records go by. */
export class RecordSet<Item extends Keyed> {
  private readonly bundles = new Map<string, Map<string, Item>>();
  private readonly index = new Map<string, Set<Item>>();
  private readonly unsaved = new Set<string>();
  private listed: Item[] | undefined;

  constructor(private readonly keysOf: (item: Item) => readonly string[] = () => []) {}

  /** In order of id. The same array until something changes. */
  all(): readonly Item[] {
    this.listed ??= [...this.bundles.values()]
      .flatMap((bundle) => [...bundle.values()])
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    return this.listed;
  }

  get(id: string): Item | undefined {
    return this.bundles.get(bundleOf(id))?.get(id);
  }

  withKey(key: string): Item[] {
    return [...(this.index.get(key) ?? [])];
  }

  put(item: Item): void {
    this.remove(item.id);
    const name = bundleOf(item.id);
    this.bundles.set(name, (this.bundles.get(name) ?? new Map<string, Item>()).set(item.id, item));
    for (const key of this.keysOf(item))
      this.index.set(key, (this.index.get(key) ?? new Set<Item>()).add(item));
    this.touch(name);
  }

  remove(id: string): void {
    const item = this.get(id);
    if (!item) return;
    this.bundles.get(bundleOf(id))?.delete(id);
    for (const key of this.keysOf(item)) {
      const holders = this.index.get(key);
      holders?.delete(item);
      if (holders?.size === 0) this.index.delete(key);
    }
    this.touch(bundleOf(id));
  }

  /** The bundles that have changed since the last call, or all of them. */
  takeBundles(which: 'unsaved' | 'all'): [name: string, items: Item[]][] {
    const names = [...(which === 'all' ? this.bundles.keys() : this.unsaved)];
    this.unsaved.clear();
    return names.map((name) => [name, [...(this.bundles.get(name)?.values() ?? [])]]);
  }

  private touch(bundle: string): void {
    this.unsaved.add(bundle);
    this.listed = undefined;
  }
}
