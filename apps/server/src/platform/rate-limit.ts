import { Problem } from '@phone-retail/core';
import { LRUCache } from 'lru-cache';

/** Counts what strangers ask for, by their address, in this process. */
export class RateLimit {
  private readonly counts: LRUCache<string, number>;

  constructor(
    private readonly most: number,
    perMs: number,
  ) {
    this.counts = new LRUCache({ max: 50_000, ttl: perMs });
  }

  allows(key: string): boolean {
    const count = (this.counts.get(key) ?? 0) + 1;
    this.counts.set(key, count, { noUpdateTTL: count > 1 });
    return count <= this.most;
  }

  require(key: string): void {
    if (!this.allows(key)) throw new Problem('too_many_attempts');
  }
}
