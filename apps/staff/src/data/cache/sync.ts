import {
  api,
  COLLECTION_NAMES,
  isProblem,
  SECOND,
  Topic,
  type Changes,
  type CollectionName,
} from '@phone-retail/core';
import type { Host } from '../host';
import { Repeater } from '../repeater';
import type { Account } from '../session/account';
import { ChangeSignal } from './cable';
import type { Cache } from './cache';

const POLL_WITH_CABLE = 30 * SECOND;
const POLL_WITHOUT_CABLE = 3 * SECOND;
const PAGE_DEADLINE = 60 * SECOND;

interface SyncListeners {
  /** Called before each pull. What it returns is called once the cache holds all up to that moment. */
  beforePull(): () => void;
  onPulled(changes: Changes): Promise<void>;
  onTopics(topics: readonly Topic[]): void;
}

/** Keeps a cache up to date: loads it, then follows the feed from its cursor. */
export class Sync {
  private readonly loop: Repeater;
  private readonly signal: ChangeSignal;
  private stopped = false;

  constructor(
    host: Host,
    private readonly account: Account,
    private readonly cache: Cache,
    private readonly storeId: string,
    private readonly listeners: SyncListeners,
  ) {
    this.loop = new Repeater(() => this.round(), host.pace);
    this.signal = new ChangeSignal(host, {
      onChanged: () => void this.catchUp(),
      onLost: () => void account.connection.check().then(() => this.catchUp()),
    });
  }

  catchUp(): Promise<void> {
    return this.loop.runNow();
  }

  stop(): void {
    this.stopped = true;
    this.loop.stop();
    this.signal.close();
    this.cache.close();
  }

  private async round(): Promise<number> {
    try {
      const caughtUp = this.listeners.beforePull();
      while (!this.stopped && (await this.step()));
      caughtUp();
    } catch (error) {
      // The user has lost this store. Their new profile will end this sync.
      if (isProblem(error, 'forbidden')) await this.account.refreshProfile();
      throw error;
    }

    const { tokens, current } = this.account;
    if (!this.stopped && tokens.accessToken)
      this.signal.keepOpen(current.serverUrl, tokens.accessToken, this.storeId);
    return this.signal.connected ? POLL_WITH_CABLE : POLL_WITHOUT_CABLE;
  }

  /** Returns whether there is more to do. */
  private async step(): Promise<boolean> {
    const { cache, storeId } = this;
    const { cursor, toLoad } = cache.state.getState();
    if (cursor && toLoad[0]) {
      await this.load(toLoad[0]);
      return true;
    }

    const changes = await this.account.call(
      api.pullChanges,
      { storeId, cursor },
      { deadlineMs: 10 * SECOND },
    );
    await this.listeners.onPulled(changes);
    const topics = changes.reset ? Topic.options : changes.topics;
    if (api.getProfile.topics.some((topic) => topics.includes(topic)))
      await this.account.refreshProfile();

    const more = changes.reset || changes.more;
    cache.put(changes.records, changes.removed);
    cache.advance({
      cursor: changes.cursor,
      ...(changes.reset && { toLoad: COLLECTION_NAMES }),
      ...(!more && { syncedAt: changes.serverTime }),
    });
    this.listeners.onTopics(topics);
    await cache.save();
    return more;
  }

  /** The old records stay in use until the new are all there, in case the network goes meanwhile. */
  private async load(collection: CollectionName): Promise<void> {
    const { cache, storeId } = this;
    const unseen = new Set(
      cache
        .of(collection)
        .all()
        .map(({ id }) => id),
    );
    let cursor: string | undefined;
    do {
      const page = await this.account.call(
        api.loadCollection,
        { storeId, collection, cursor },
        { deadlineMs: PAGE_DEADLINE },
      );
      for (const { id } of page.records[collection] ?? []) unseen.delete(id);
      cache.put(page.records);
      cursor = page.nextCursor ?? undefined;
      if (this.stopped) return;
    } while (cursor);

    cache.put(
      { [collection]: [] },
      [...unseen].map((id) => ({ collection, id })),
    );
    const { toLoad, complete } = cache.state.getState();
    cache.advance({
      toLoad: toLoad.filter((name) => name !== collection),
      complete: [...new Set([...complete, collection])],
    });
    await cache.save();
  }
}
