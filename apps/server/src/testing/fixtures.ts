import { api, type Product } from '@phone-retail/core';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { keepClearOfMidnight } from './midnight';
import { startTestServer, type TestServer } from './server';
import { openShop, type Person, type Shop } from './shop';

/** One server for the file and a new shop for each test, whose books must agree when it ends. */
export function useShop(ready: (shop: Shop, server: TestServer) => unknown): void {
  let server: TestServer;
  let shop: Shop;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    await keepClearOfMidnight(30_000);
    server.clock.set(Date.now());
    server.alipay.setMode('SUCCESS');
    server.alipay.clearFaults();
    server.wechat.clearFaults();
    server.terminal.clearFaults();
    shop = await openShop(server);
    await ready(shop, server);
  });
  afterEach(async () => expect(await shop.verify()).toEqual([]));
}

export const line = (product: Product, more = {}) => ({ productId: product.id, qty: 1, ...more });

export const cash = (amount: number, more = {}) => ({ method: 'cash' as const, amount, ...more });

export const campaign = (more = {}) => ({
  name: '立减 200',
  type: 'fixed' as const,
  value: 20000,
  validFrom: '2020-01-01',
  validTo: '2099-12-31',
  totalQty: 100,
  ...more,
});

export const OPEN_MALL = {
  open: true,
  title: '星辰商城',
  notice: '',
  look: 'ink',
  holdHours: 24,
  welcomeCampaignId: null,
} as const;

export async function photo(): Promise<string> {
  const { default: sharp } = await import('sharp');
  const picture = sharp({ create: { width: 40, height: 30, channels: 3, background: 'orange' } });
  return (await picture.png().toBuffer()).toString('base64');
}

export const expectRefusal = (call: Promise<unknown>, code: string) =>
  expect(call).rejects.toMatchObject({ code });

export const statusOf = async (person: Person, order: { id: string }) =>
  (await person.call(api.getOrder, { orderId: order.id })).status;

/** Polls for what a job will bring about, hurrying the jobs meanwhile. */
export const eventually = (server: TestServer, read: () => unknown) =>
  expect.poll(() => server.hurryJobs().then(read), { timeout: 15_000, interval: 100 });
