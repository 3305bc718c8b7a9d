import { api } from '@phone-retail/core';
import { openCompany } from '@phone-retail/server/testing';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { withConnection } from '../../apps/server/src/postgres';
import { sellForCash, signIn, TestDevice } from '../../apps/staff/src/testing/device';

export const isFullDrill = process.env.DRILL === 'full';

export const eventually = (read) => expect.poll(read, { timeout: 120_000, interval: 100 });

const PRICE = 4900;
const RECEIVED = 9999;
const RECEIPTS = 5;

async function stockShop(url: string) {
  const shop = await openCompany({ url });
  const product = await shop.owner.call(api.createProduct, {
    name: '钢化膜',
    sku: 'FILM-1',
    serialTracked: false,
    retailPrice: PRICE,
    cost: 800,
  });
  const lines = [{ productId: product.id, qty: RECEIVED }];
  for (let receipt = 0; receipt < RECEIPTS; receipt++)
    await shop.owner.call(api.receiveStock, { storeId: shop.storeA, lines });
  return { ...shop, product };
}

/**
 * Tills that run the app's own data layer, and sell for cash without a pause. A till sends a sale
 * again only while it is in doubt, so one that the server acknowledged and then lost stays lost.
 */
export async function startTrade(url: string, tillCount = 4) {
  const shop = await stockShop(url);
  const sold: string[] = [];
  const faults: string[] = [];
  let acknowledged = 0;
  let isOpen = true;

  async function openTill() {
    const device = new TestDevice(url);
    device.network = async (address, request) => {
      const response = await fetch(address, request);
      if (response.status === 500) faults.push(`${request.method} ${address}: 500`);
      if (response.ok && address.endsWith('/payments')) acknowledged++;
      return response;
    };
    const till = await device.launch();
    onTestFinished(till.kill);
    await signIn(till, shop, shop.assistant);
    return till;
  }

  async function keepSelling(till) {
    while (isOpen) {
      await sellForCash(till, [{ product: shop.product }]).then(
        ({ id }) => sold.push(id),
        (error) => faults.push(`A sale was refused: ${error.code ?? error.stack}`),
      );
      await sleep(till.account.connection.online ? 10 : 500);
    }
  }

  const tills = [];
  while (tills.length < tillCount) tills.push(await openTill());
  const selling = Promise.all(tills.map(keepSelling));
  onTestFinished(() => void (isOpen = false));

  async function unsent() {
    await Promise.all(tills.map((till) => till.outbox.send()));
    return tills.flatMap((till) => till.outbox.entries.filter((entry) => !entry.deliveredAt));
  }

  return {
    shop,
    /** What each till tells its user: `online`, `offline`, or the server's own reason. */
    states: () =>
      tills.map((till) => {
        const { online, outage } = till.account.connection.state.getState();
        return online ? 'online' : (outage ?? 'offline');
      }),
    /** Waits for more sales, whether they reach the server or are queued. */
    async sellMore(count: number) {
      const wanted = sold.length + count;
      await eventually(() => sold.length).toBeGreaterThanOrEqual(wanted);
    },
    /** Waits for more sales that the server confirms there and then. */
    async sellOnline(count: number) {
      const wanted = acknowledged + count;
      await eventually(() => acknowledged).toBeGreaterThanOrEqual(wanted);
    },
    /** Closes the shop, lets the queues empty, and finds each sale booked exactly once. */
    async expectEachBookedOnce(databaseUrl: string) {
      isOpen = false;
      await selling;
      await eventually(unsent).toEqual([]);
      expect(faults).toEqual([]);

      const ask = (text) => withConnection(databaseUrl, async (db) => (await db.query(text)).rows);
      const paid = await ask(`select id from orders where status = 'paid'`);
      expect(paid.map(({ id }) => id).sort()).toEqual(sold.toSorted());
      expect(
        await ask(`select (select sum(amount) from money_entries)::int as takings,
                          (select sum(qty) from stock_levels)::int as stock`),
      ).toEqual([{ takings: sold.length * PRICE, stock: RECEIPTS * RECEIVED - sold.length }]);
      console.log(`${sold.length} sales booked once, ${acknowledged} of them confirmed online.`);
    },
  };
}
