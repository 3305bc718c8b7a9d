import {
  DAY,
  isProblem,
  Problem,
  SECOND,
  type Order,
  type QueuedPayment,
  type QueuedSale,
} from '@phone-retail/core';
import { createStore } from 'zustand/vanilla';
import type { Edit } from '@/device/storage/contract';
import { isInDoubt, mayHaveArrived } from '../api/client';
import type { Connection } from '../api/connection';
import { StorageFailure } from '../failures';
import type { Host } from '../host';
import { Repeater } from '../repeater';
import { readRegistration } from '../session/devices';
import {
  draftName,
  nameOf,
  QUEUE_PREFIX,
  requestFor,
  sentPrefix,
  type Entry,
  type Item,
} from './entries';

const HOLD_FOR = 15 * SECOND;
const RETRY_EVERY = 15 * SECOND;
const UPLOAD_DEADLINE = 10 * SECOND;
/** Shop Wi-Fi at its worst, by which a long item such as a photo is given more time. */
const SLOWEST_BYTES_PER_MS = 20;
/** What is kept once the server has it, to be sent again after a restore. Counts are many. */
const SENT_KEPT_FOR: Partial<Record<Item['kind'], number>> = {
  sale: 30 * DAY,
  count: 3 * DAY,
  task: 3 * DAY,
};

const keyOf = (entry: Entry) => QUEUE_PREFIX + nameOf(entry);

/** A task's photo can take long, so money never waits behind it. */
const turnOf = ({ kind }: Entry) => (kind === 'task' ? 1 : 0);

export const isUnsent = (entry: Entry) => entry.deliveredAt === undefined;

/** What the device has done and the server must still hear of. It discards nothing unasked. */
export class Outbox {
  readonly state = createStore<{ entries: Entry[] }>(() => ({ entries: [] }));
  private readonly uploader: Repeater;

  constructor(
    private readonly host: Host,
    private readonly connection: Connection,
    private readonly onDelivered: () => void,
  ) {
    this.uploader = new Repeater(() => this.uploadAll(), host.pace);
  }

  get entries(): Entry[] {
    return this.state.getState().entries;
  }

  async load(): Promise<void> {
    const entries = (await this.host.storage.list<Entry>(QUEUE_PREFIX)).map(([, entry]) => entry);
    entries.sort((a, b) => a.payload.deviceTime.localeCompare(b.payload.deviceTime));
    this.state.setState({ entries });
  }

  send(): Promise<void> {
    return this.uploader.runNow();
  }

  stop(): void {
    this.uploader.stop();
  }

  /** Proves by a real write that a sale could be stored now. */
  async canStore(): Promise<boolean> {
    const probe = { put: 'outbox/probe', value: this.host.newId().repeat(200) };
    return this.host.storage.write([probe]).then(
      () => true,
      () => false,
    );
  }

  /**
   * The one way to take cash. The sale is on disk first. Then `payOnline` may confirm it (its order
   * is returned) or refuse it (thrown, and nothing is kept). With no verdict it stays queued: null.
   */
  async takeCash(
    companyCode: string,
    sale: QueuedSale,
    payOnline?: () => Promise<Order>,
  ): Promise<Order | null> {
    // Another tab may hold the same ticket.
    await this.load().catch(() => undefined);
    const booked = await this.findSale(companyCode, sale.id).catch(() => null);
    if (booked && booked.payments[0]?.id !== sale.payments[0]?.id)
      throw new Problem('order_closed');
    return this.takeMoney(companyCode, { kind: 'sale', payload: sale }, payOnline, isInDoubt);
  }

  /** Likewise for one part of a split, which needs a connection: unsent, it is refused. */
  takePart(
    companyCode: string,
    part: QueuedPayment,
    payOnline: () => Promise<Order>,
  ): Promise<Order | null> {
    return this.takeMoney(
      companyCode,
      { kind: 'payment', payload: part },
      payOnline,
      mayHaveArrived,
    );
  }

  /** On disk when it resolves. It replaces a waiting item of the same kind and id. */
  async queue(companyCode: string, item: Item): Promise<void> {
    await this.put({ ...item, companyCode, revision: this.host.newId() });
    void this.send();
  }

  async dropDraft(orderId: string): Promise<void> {
    await this.host.storage.write([{ remove: QUEUE_PREFIX + draftName(orderId) }]);
    await this.announce();
  }

  /** For a task update that the server keeps refusing, at the user's word. */
  discard(entry: Entry & { kind: 'task' }): Promise<void> {
    return this.change(entry, () => null);
  }

  /** A sale made on this device, sent or not, so that its receipt needs no server. */
  async findSale(companyCode: string, orderId: string): Promise<QueuedSale | null> {
    const sent = await this.host.storage.list<Entry>(`${sentPrefix(companyCode)}sale/${orderId}/`);
    const entries = [...this.entries, ...sent.map(([, entry]) => entry)];
    const found = entries.find(({ kind, payload }) => kind === 'sale' && payload.id === orderId);
    return found?.kind === 'sale' ? found.payload : null;
  }

  /** Sets aside what was delivered and the cache now shows. It is kept in case of a restore. */
  async archive(entries: readonly Entry[]): Promise<void> {
    if (entries.length === 0) return;
    for (const entry of entries) {
      await this.host.storage.update<Entry>(keyOf(entry), (stored) => {
        // A restore noticed meanwhile has queued it again.
        if (!stored || isUnsent(stored)) return [];
        return [
          { remove: keyOf(entry) },
          { put: sentPrefix(entry.companyCode) + nameOf(entry), value: stored },
        ];
      });
    }
    await this.announce();
  }

  /** A new epoch means a server restored from a backup, which may lack sales that it once had. */
  async noteEpoch(companyCode: string, epoch: string): Promise<void> {
    const { storage } = this.host;
    const key = `outbox/epoch/${companyCode}`;
    const known = await storage.get<string>(key);
    if (known === epoch) return;

    const stored = [
      ...(await storage.list<Entry>(sentPrefix(companyCode))),
      ...(await storage.list<Entry>(QUEUE_PREFIX)),
    ];
    const again = stored
      .filter(([, entry]) => entry.companyCode === companyCode && !isUnsent(entry))
      .map(([, entry]) => ({ put: keyOf(entry), value: { ...entry, deliveredAt: undefined } }));
    await storage.write([...again, { put: key, value: epoch }]);
    await this.announce();
    void this.send();
  }

  async forgetOldSales(companyCode: string, now: number): Promise<void> {
    const sent = await this.host.storage.list<Entry>(sentPrefix(companyCode));
    const old = sent.filter(
      ([, { kind, payload }]) => now - Date.parse(payload.deviceTime) > (SENT_KEPT_FOR[kind] ?? 0),
    );
    await this.host.storage.write(old.map(([key]) => ({ remove: key })));
  }

  private async takeMoney(
    companyCode: string,
    item: Item,
    payOnline: (() => Promise<Order>) | undefined,
    staysQueuedAfter: (error: unknown) => boolean,
  ): Promise<Order | null> {
    const entry: Entry = { ...item, companyCode, revision: this.host.newId() };
    await this.put(payOnline ? { ...entry, heldUntil: this.host.now() + HOLD_FOR } : entry, [
      { remove: QUEUE_PREFIX + draftName(item.payload.id) },
    ]);

    let order: Order | null = null;
    try {
      order = (await payOnline?.()) ?? null;
    } catch (error) {
      if (!staysQueuedAfter(error)) {
        await this.change(entry, () => null);
        throw error;
      }
    }
    // The money is safe already, so the customer does not wait for this note.
    void this.change(entry, () => (order ? this.delivered(entry) : entry))
      .catch(() => undefined)
      .then(() => (order ? this.onDelivered() : this.send()));
    return order;
  }

  private delivered(entry: Entry): Entry | null {
    return entry.kind in SENT_KEPT_FOR
      ? { ...entry, refusal: undefined, deliveredAt: this.host.now() }
      : null;
  }

  private async put(entry: Entry, others: Edit[] = []): Promise<void> {
    await this.host.storage
      .write([...others, { put: keyOf(entry), value: entry }])
      .catch((cause: unknown) => {
        throw new StorageFailure('The device could not store this', { cause });
      });
    await this.announce();
  }

  /** Edits an entry, or removes it for null, unless it has been replaced or removed meanwhile. */
  private async change(entry: Entry, edit: (stored: Entry) => Entry | null): Promise<void> {
    const key = keyOf(entry);
    await this.host.storage.update<Entry>(key, (stored) => {
      if (stored?.revision !== entry.revision) return [];
      const value = edit(stored);
      return [value ? { put: key, value } : { remove: key }];
    });
    await this.announce();
  }

  private async announce(): Promise<void> {
    this.host.peers.tell('outbox');
    await this.load().catch(() => undefined);
  }

  /** Two tabs may both send an entry. The server books it once. */
  private async uploadAll(): Promise<number | null> {
    await this.load();
    const now = this.host.now();
    const isHeld = ({ heldUntil = 0 }: Entry) => now < heldUntil && heldUntil - now <= HOLD_FOR;
    const due = this.entries.filter((each) => isUnsent(each) && !isHeld(each));
    const unanswered = new Set<string>();
    for (const entry of due.sort((a, b) => turnOf(a) - turnOf(b))) {
      // A sale that overtook its new customer would be booked without them.
      if ('customerId' in entry.payload && unanswered.has(entry.payload.customerId ?? '')) continue;
      if (!(await this.upload(entry))) unanswered.add(entry.payload.id);
    }
    return this.entries.some(isUnsent) ? RETRY_EVERY : null;
  }

  /** Says whether the server answered. It never throws for the entry's own sake, so that one bad item holds up no other. */
  private async upload(entry: Entry): Promise<boolean> {
    try {
      const device = await readRegistration(this.host, entry.companyCode);
      if (!device) throw new Problem('device_revoked');
      const headers = { authorization: `Bearer ${device.credential}` };
      const request = requestFor(entry);
      const deadlineMs = UPLOAD_DEADLINE + (request.body?.length ?? 0) / SLOWEST_BYTES_PER_MS;
      await this.connection.send(
        { ...request, headers, deadlineMs },
        { serverUrl: device.serverUrl },
      );
    } catch (error) {
      if (!isProblem(error)) return false;
      // A restore has taken its stocktake, and no retry can bring that back.
      const isOrphan = entry.kind === 'count' && error.code === 'not_found';
      await this.change(entry, (stored) =>
        isOrphan ? this.delivered(stored) : { ...stored, refusal: error.code },
      );
      return true;
    }
    await this.change(entry, () => this.delivered(entry));
    this.onDelivered();
    return true;
  }
}
