import 'fake-indexeddb/auto';
import {
  NEW_TICKET,
  reduceTicket,
  toOrderRequest,
  toQueuedSale,
  api,
  priceCart,
} from '@phone-retail/core';
import { PASSWORD } from '@phone-retail/server/testing';
import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import { isInDoubt } from '../data/api/client';
import { Till } from '../data/till';
import { openIndexedDb } from '../device/storage/indexed-db';

/** A device for tests in Node: the real data layer on a disk that outlives the app, over a network that can be bent. */
export class TestDevice {
  readonly disk = openIndexedDb(randomUUID());
  connected = true;
  clockError = 0;
  /** Stands between the app and the server. */
  network = (url, request) => fetch(url, request);
  private readonly apps = new Set();

  constructor(
    private readonly serverUrl: string,
    private readonly pace = 1,
  ) {}

  /** Starts the app, or another tab of it. */
  async launch() {
    const app = { alive: true, onNews: undefined };
    // A killed app neither reads nor writes again, and never hears back.
    const whileAlive =
      (task) =>
      async (...args) => {
        const dead = () => new Promise(() => {});
        const outcome = app.alive ? task(...args) : dead();
        await outcome.catch(() => {});
        return app.alive ? outcome : dead();
      };
    const storage = Object.fromEntries(
      Object.keys(this.disk).map((name) => [
        name,
        whileAlive((...args) => this.disk[name](...args)),
      ]),
    );
    const isConnected = () => this.connected;
    const till = new Till({
      storage,
      secrets: {
        get: (key) => storage.get(`secret/${key}`),
        set: (key, value) => storage.write([{ put: `secret/${key}`, value }]),
        remove: (key) => storage.write([{ remove: `secret/${key}` }]),
      },
      peers: {
        tell: (news) => this.apps.forEach((other) => other !== app && other.onNews?.(news)),
        listen: (onNews) => (app.onNews = onNews),
      },
      fetch: whileAlive((url, request) =>
        isConnected() ? this.network(url, request) : Promise.reject(new Error('offline')),
      ),
      WebSocket,
      now: () => Date.now() + this.clockError,
      newId: randomUUID,
      deviceName: 'Test',
      serverUrl: this.serverUrl,
      pace: this.pace,
    });
    this.apps.add(app);
    await till.start();
    return Object.assign(till, {
      kill: () => {
        app.alive = false;
        this.apps.delete(app);
        till.stop();
      },
    });
  }

  async stored(): Promise<string> {
    return JSON.stringify(await this.disk.list(''));
  }
}

export const deskOf = (till) => till.desk.getState().desk;

export async function signIn(till, shop, person, storeId = shop.storeA) {
  await till.account.signIn({
    companyCode: shop.company.code,
    login: person.user.phone,
    password: PASSWORD,
  });
  await till.account.chooseStore(storeId);
  await till.catchUp();
}

/** The calls that the Sell screen makes for a cash sale. `onCash` hears of it as the money changes hands. */
export async function sellForCash(till, goods, onCash = (_sale) => {}) {
  const { storeId, userId } = deskOf(till);
  const ticket = goods.map((each) => ({ type: 'add', ...each })).reduce(reduceTicket, NEW_TICKET);
  const identity = { id: randomUUID(), number: await till.nextReceiptNumber() };
  const quick = { deadlineMs: 2500 };
  const request = {
    ...toOrderRequest(ticket.cart),
    orderId: identity.id,
    number: identity.number,
    storeId,
    acceptShortStock: true,
  };
  const order = await till.account
    .call(api.saveOrder, request, quick)
    .catch((error) => (isInDoubt(error) ? null : Promise.reject(error)));

  const payment = {
    id: randomUUID(),
    method: 'cash',
    amount: (order ?? priceCart(ticket.cart)).total,
  };
  const sale = toQueuedSale(
    { ...ticket, order },
    { ...identity, storeId, authorId: userId, deviceTime: till.now(), payments: [payment] },
  );
  onCash(sale);
  const payOnline = () => till.account.call(api.payOrder, { ...payment, orderId: sale.id }, quick);
  await till.outbox.takeCash(till.account.current.companyCode, sale, order ? payOnline : undefined);
  return sale;
}
