/** Finds items by the keys that they go by. */
export class KeyIndex<Item extends object> {
  /** Most keys have one item, and a list for each would slow the launch. */
  private readonly holders = new Map<string, Item | Set<Item>>();

  constructor(private readonly keysOf: (item: Item) => readonly string[]) {}

  get(key: string): Item[] {
    const held = this.holders.get(key);
    if (held instanceof Set) return [...held];
    return held ? [held] : [];
  }

  add(item: Item): void {
    for (const key of this.keysOf(item)) {
      const held = this.holders.get(key);
      if (held instanceof Set) held.add(item);
      else this.holders.set(key, held ? new Set([held, item]) : item);
    }
  }

  remove(item: Item): void {
    for (const key of this.keysOf(item)) {
      const held = this.holders.get(key);
      if (held instanceof Set) held.delete(item);
      if (held === item || (held instanceof Set && held.size === 0)) this.holders.delete(key);
    }
  }
}
