import { Problem } from '@phone-retail/core';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Services } from './services';

/** Counts what strangers ask for, across all servers. A count outlasts a refused request. */
export class RateLimit {
  /** Callers known to be over the limit, so that a flood costs the database nothing. */
  private readonly refused = new LRUCache<string, true>({ max: 50_000 });

  constructor(
    private readonly services: Services,
    private readonly name: string,
    private readonly most: number,
    private readonly perMs: number,
  ) {}

  async allows(caller: string): Promise<boolean> {
    if (this.refused.has(caller)) return false;
    const { database, vault } = this.services;
    const key = vault.hash('rate-limit', `${this.name} ${caller}`);
    const { rows } = await database.aside((db) =>
      sql<{ count: number; msLeft: number }>`
        insert into rate_counts as old (key, count, ends_at)
        values (${key}, 1, now() + ${this.perMs} * interval '1 millisecond')
        on conflict (company_id, key) do update set
          count = case when old.ends_at > now() then old.count + 1 else 1 end,
          ends_at = case when old.ends_at > now() then old.ends_at else excluded.ends_at end
        returning count, ceil(extract(epoch from ends_at - now()) * 1000) as ms_left`.execute(db),
    );
    const over = rows.find(({ count }) => count > this.most);
    if (over) this.refused.set(caller, true, { ttl: over.msLeft });
    return !over;
  }

  async require(caller: string): Promise<void> {
    if (!(await this.allows(caller))) throw new Problem('too_many_attempts');
  }
}
