import { CHANGES_CHANNEL, Id, isProblem, SECOND, type Topic } from '@phone-retail/core';
import type { WebSocket } from '@fastify/websocket';
import * as z from 'zod';
import { parseJson } from '../json';
import type { Change } from '../services';

const MAX_SUBSCRIPTIONS = 8;
const MAX_UNSENT_BYTES = 64 * 1024;
const MAX_FRAMES_PER_BEAT = 60;
/** What a sale changes for every store of its chain. */
const SALE_NEWS: Topic[] = ['stock', 'customers', 'orders', 'coupons'];
const SALE_NEWS_WITHIN = 4 * SECOND;

const Frame = z.object({ command: z.enum(['subscribe', 'unsubscribe']), identifier: z.string() });
const Channel = z.object({ channel: z.literal(CHANGES_CHANNEL), storeId: Id.optional() });

/** One socket, speaking the Action Cable protocol. It is only ever told that something changed. */
export class CableClient {
  /** Each subscription's identifier, with the store that it asked for. */
  private readonly subscriptions = new Map<string, string | undefined>();
  private storeIds: readonly string[] = [];
  private checked = Promise.resolve();
  private framesThisBeat = 0;
  private putOff: NodeJS.Timeout | undefined;

  constructor(
    private readonly socket: WebSocket,
    /** Gives the user's stores as they are now, or throws if the user is no longer let in. */
    private readonly admit: () => Promise<readonly string[]>,
  ) {
    socket.on('message', (data: Buffer) => {
      if (++this.framesThisBeat > MAX_FRAMES_PER_BEAT) return socket.terminate();
      void this.checked.then(() => this.receive(data.toString()));
    });
  }

  async open(): Promise<void> {
    await this.checkRights();
    this.send({ type: 'welcome' });
  }

  /** Checks run one after another, so that the newest has the last word. */
  checkRights(): Promise<void> {
    this.checked = this.checked.then(this.admit).then(
      (storeIds) => {
        this.storeIds = storeIds;
        const lost = [...this.subscriptions.values()].some((id) => id && !storeIds.includes(id));
        if (lost) this.disconnect('remote', true);
      },
      (error: unknown) => this.refuse(error),
    );
    return this.checked;
  }

  /**
   * In a crowd, news of other stores' sales waits a random while. Otherwise each sale would set
   * every device of the chain pulling at once.
   */
  hear(changes: readonly Change[], inCrowd: boolean): void {
    const heard = changes.filter(({ storeId }) => !storeId || this.storeIds.includes(storeId));
    if (heard.length === 0) return;
    if (inCrowd && heard.every(({ topic, storeId }) => !storeId && SALE_NEWS.includes(topic)))
      this.putOff ??= setTimeout(() => this.sayChanged(), Math.random() * SALE_NEWS_WITHIN).unref();
    else this.sayChanged();
  }

  beat(): void {
    this.framesThisBeat = 0;
    this.send({ type: 'ping', message: Math.floor(Date.now() / 1000) });
  }

  refuse(error: unknown): void {
    if (isProblem(error, 'token_expired')) this.disconnect('token_expired', false);
    else if (isProblem(error)) this.disconnect('unauthorized', false);
    else this.disconnect('server_restart', true);
  }

  disconnect(reason: string, reconnect: boolean): void {
    this.send({ type: 'disconnect', reason, reconnect });
    this.socket.close();
    // A peer that has gone silent would never answer the close.
    setTimeout(() => this.socket.terminate(), 1000).unref();
  }

  private sayChanged(): void {
    clearTimeout(this.putOff);
    this.putOff = undefined;
    for (const identifier of this.subscriptions.keys())
      this.send({ identifier, message: { changed: true } });
  }

  private receive(text: string): void {
    const frame = parseJson(Frame, text);
    if (!frame) return;
    const { command, identifier } = frame;
    this.subscriptions.delete(identifier);
    if (command === 'unsubscribe') return;

    const channel = parseJson(Channel, identifier);
    const allowed =
      channel !== undefined &&
      (channel.storeId === undefined || this.storeIds.includes(channel.storeId)) &&
      this.subscriptions.size < MAX_SUBSCRIPTIONS;
    if (allowed) this.subscriptions.set(identifier, channel.storeId);
    this.send({ type: allowed ? 'confirm_subscription' : 'reject_subscription', identifier });
  }

  private send(frame: object): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    if (this.socket.readyState === this.socket.OPEN) this.socket.send(JSON.stringify(frame));
  }
}
