import { api, type Changes, type Profile, type Route, type Topic } from '@phone-retail/core';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { Cache, CACHE_PREFIX } from './cache/cache';
import { StockView, type Match } from './cache/stock-view';
import { Sync } from './cache/sync';
import { Unreachable } from './failures';
import type { Host } from './host';
import { isUnsent, Outbox } from './outbox/outbox';
import { Account } from './session/account';
import { nextReceiptNumber } from './session/devices';

const CLOCK_KEY = 'clock-offset';
/** Work in progress that shows costs is kept here, and goes when its user does. */
export const PRIVATE_WORK_PREFIX = 'private-work/';

/** What screens work with once someone is signed in and has a store. */
export interface Desk {
  userId: string;
  storeId: string;
  cache: Cache;
}

/** A cache serves only the rights and store that filled it. A colleague with the same keeps it. */
const cacheOwner = ({ company, role }: Profile, storeId: string) =>
  [company.id, storeId, ...[...role.permissions].sort()].join();

/** The data layer: account, cache and outbox, tied together. It knows nothing of React. */
export class Till {
  readonly account: Account;
  readonly outbox: Outbox;
  readonly desk = createStore<{ desk: Desk | null }>(() => ({ desk: null }));
  /** Changes whenever another tab has saved work in progress. */
  readonly otherTabs = createStore(() => ({ savedWork: {} }));
  readonly queries = new QueryClient({
    // The feed says when a reply is stale, and the connection knows when to try again.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  private sync: Sync | undefined;
  private arranged = Promise.resolve();
  private arrangedFor = '';
  private clockOffset = 0;

  constructor(readonly host: Host) {
    this.account = new Account(host);
    this.outbox = new Outbox(host, this.account.connection, () => void this.catchUp());
  }

  async start(): Promise<void> {
    const { account, host, outbox } = this;
    account.state.subscribe(() => this.arrangeDesk());
    account.connection.state.subscribe(
      ({ online }, before) => online && !before.online && this.resume(),
    );
    host.peers.listen((news) => {
      if (news === 'work') this.otherTabs.setState({ savedWork: {} });
      else void (news === 'session' ? account.load() : outbox.load());
    });

    this.clockOffset = (await host.storage.get<number>(CLOCK_KEY).catch(() => 0)) ?? 0;
    await Promise.all([account.load(), outbox.load().catch(() => undefined)]);
    await this.arranged;
    void account.connection.check();
    void outbox.send();
  }

  stop(): void {
    this.sync?.stop();
    this.outbox.stop();
    this.account.connection.stop();
    this.queries.clear();
  }

  /** After a sleep or a change of network. */
  wake(): void {
    void this.account.connection.check().then(() => this.resume());
  }

  async catchUp(): Promise<void> {
    await this.arranged;
    await this.sync?.catchUp();
  }

  /** The server's time, as well as this device can tell it. */
  now(): string {
    return new Date(this.host.now() + this.clockOffset).toISOString();
  }

  nextReceiptNumber(): Promise<string> {
    return nextReceiptNumber(this.host, this.account.current.companyCode);
  }

  stockView({ cache, storeId }: Desk): StockView {
    const sales = this.outbox.entries.flatMap((entry) =>
      entry.kind === 'sale' ? entry.payload : [],
    );
    return new StockView(cache, storeId, sales);
  }

  /** From the cache if it knows the code, with no wait. Otherwise the server is asked. */
  async lookUpCode(desk: Desk, code: string): Promise<Match | 'unknown' | 'catalogue_incomplete'> {
    const cached = this.stockView(desk).match(code);
    if (cached) return cached;
    try {
      const { product, unit } = await this.account.call(api.lookUpCode, {
        code: code.slice(0, 64),
      });
      return product ? this.stockView(desk).withOwnSales({ product, unit }) : 'unknown';
    } catch (error) {
      if (!(error instanceof Unreachable)) throw error;
      return desk.cache.state.getState().complete.includes('units')
        ? 'unknown'
        : 'catalogue_incomplete';
    }
  }

  private resume(): void {
    void this.outbox.send();
    void this.catchUp();
    void this.queries.invalidateQueries({ predicate: (query) => query.state.status === 'error' });
  }

  /** Follows the account: no screen ever sees a desk made for another user, store or set of rights. */
  private arrangeDesk(): void {
    const { ready, profile, storeId } = this.account.current;
    const owner = profile && storeId && cacheOwner(profile, storeId);
    const wanted = `${profile?.user.id} ${owner}`;
    if (!ready || wanted === this.arrangedFor) return;
    this.arrangedFor = wanted;

    this.desk.setState({ desk: null });
    this.sync?.stop();
    this.queries.clear();
    this.arranged = this.arranged.then(async () => {
      await this.erasePrivateData(profile).catch(() => undefined);
      if (!owner) return;
      const cache = new Cache(this.host, owner);
      await cache.open().catch(() => undefined);
      if (this.arrangedFor === wanted) this.openDesk({ userId: profile.user.id, storeId, cache });
    });
  }

  private async erasePrivateData(profile: Profile | null): Promise<void> {
    const { storage } = this.host;
    const own = `${PRIVATE_WORK_PREFIX}${profile?.user.id}/`;
    const others = (await storage.list(PRIVATE_WORK_PREFIX)).filter(
      ([key]) => !key.startsWith(own),
    );
    const cache = profile && this.account.current.storeId ? [] : [{ removePrefix: CACHE_PREFIX }];
    const edits = [...cache, ...others.map(([key]) => ({ remove: key }))];
    if (edits.length > 0) await storage.write(edits);
  }

  private openDesk(desk: Desk): void {
    const { account, outbox } = this;
    const { companyCode } = account.current;
    this.sync = new Sync(this.host, account, desk.cache, desk.storeId, {
      beforePull() {
        const delivered = outbox.entries.filter(
          (entry) => entry.companyCode === companyCode && !isUnsent(entry),
        );
        return () => void outbox.archive(delivered).catch(() => undefined);
      },
      onPulled: (changes) => this.learnFrom(changes, companyCode),
      onTopics: (topics) => this.invalidate(topics),
    });
    this.desk.setState({ desk });
    void this.sync
      .catchUp()
      .then(() =>
        outbox.forgetOldSales(companyCode, Date.parse(this.now())).catch(() => undefined),
      );
    void outbox.send();
  }

  private async learnFrom({ epoch, serverTime }: Changes, companyCode: string): Promise<void> {
    const offset = Date.parse(serverTime) - this.host.now();
    const hasDrifted = Math.abs(offset - this.clockOffset) > 5000;
    this.clockOffset = offset;
    // A full disk must not stop the screens from following the server.
    await Promise.allSettled([
      hasDrifted && this.host.storage.write([{ put: CLOCK_KEY, value: offset }]),
      this.outbox.noteEpoch(companyCode, epoch),
    ]);
  }

  private invalidate(topics: readonly Topic[]): void {
    if (topics.length === 0) return;
    void this.queries.invalidateQueries({
      predicate: ({ meta }) =>
        (meta?.route as Route | undefined)?.topics?.some((topic) => topics.includes(topic)) ??
        false,
    });
  }
}
