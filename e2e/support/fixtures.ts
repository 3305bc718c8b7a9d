import {
  I1,
  I2,
  I3,
  keepClearOfMidnight,
  openShop,
  startTestServer,
} from '@phone-retail/server/testing';
import { test as base, expect } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { Till } from './till';

export const WEB_ROOT = fileURLToPath(new URL('../../apps/staff/dist', import.meta.url));

export const test = base.extend({
  /** A server in the shop: one company, and free to reach its printers. */
  serverOptions: [{ openSignup: false }, { option: true }],

  async server({ serverOptions }, use, testInfo) {
    const { timeout } = testInfo;
    await keepClearOfMidnight(timeout, () => testInfo.setTimeout(2 * timeout));
    const server = await startTestServer({ webRoot: WEB_ROOT, ...serverOptions });
    await use(server);
    await server.stop();
  },

  /** Three phones and ten films in store A. Its books must agree when the test ends. */
  async shop({ server }, use) {
    const shop = await openShop(server);
    await shop.receive(shop.phone, [I1, I2, I3]);
    await shop.receive(shop.film, 10);
    await use(shop);
    expect(await shop.verify()).toEqual([]);
  },

  /** Opens a browser of its own. An uncaught error in any of them fails the test. */
  async newBrowser({ browser, server }, use) {
    const tills = [];
    const errors = [];
    await use(async ({ url = server.url, ...options } = {}) => {
      const page = await (await browser.newContext(options)).newPage();
      page.on('pageerror', (error) => errors.push(error));
      tills.push(new Till(page, url));
      return tills.at(-1);
    });
    for (const { page } of tills) await page.context().close();
    expect(errors).toEqual([]);
  },

  /** Someone signed in at store A in their own browser, on the given screen. */
  async signedIn({ newBrowser, shop }, use) {
    await use(async (person, path = '/', options = {}) => {
      const till = await newBrowser(options);
      await till.open('/');
      await till.signIn(shop.company.code, person.user.phone);
      if (person === shop.owner) await till.tap(/^Store A/);
      await till.synced();
      if (path !== '/') await till.open(path).then(() => till.synced());
      return till;
    });
  },
});

export { expect };
