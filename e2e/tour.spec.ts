import { test as base, expect } from '@playwright/test';
import { startTour } from '../apps/staff/src/testing/tour.mts';
import { WEB_ROOT } from './support/fixtures';
import { Till } from './support/till';

const test = base.extend({
  tour: [
    async ({ browserName: _ }, use) => {
      const tour = await startTour({ webRoot: WEB_ROOT });
      await use(tour);
      await tour.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

const PHONE = { width: 360, height: 740 };
const TABLET = { width: 820, height: 1100 };
const DESKTOP = { width: 1280, height: 800 };

const VISITS = [
  { role: 'owner', viewport: PHONE, colorScheme: 'light' },
  { role: 'owner', viewport: DESKTOP, colorScheme: 'dark' },
  { role: 'manager', viewport: DESKTOP, colorScheme: 'light' },
  { role: 'assistant', viewport: TABLET, colorScheme: 'light' },
];

for (const { role, ...look } of VISITS) {
  const { viewport, colorScheme } = look;
  test(`@tour every screen for the ${role}, ${viewport.width} px wide and ${colorScheme}`, async ({
    tour,
    browser,
  }) => {
    test.setTimeout(20 * 60_000);
    const { companyCode, login, password, stores, screens } = tour.roles[role];
    const page = await (await browser.newContext(look)).newPage();
    const till = new Till(page, tour.url);
    const errors = [];
    page.on('pageerror', (error) => errors.push(`${page.url()}: ${error}`));
    page.on('console', (message) => {
      if (message.type() === 'error')
        errors.push(`${page.url()}: ${message.text()} ${message.location().url}`);
    });

    await till.open('/');
    await till.passesAxe();
    await till.signIn(companyCode, login, password);
    if (stores.length > 1) await till.tap(new RegExp(`^${stores[0]}`));
    await till.synced();

    for (const address of screens) {
      await till.open(address).then(() => till.synced());
      await expect(till.text('加载中…'), address).toHaveCount(0);
      const isBarred = (await till.text('没有权限').count()) > 0;
      expect.soft(isBarred && role === 'owner', address).toBe(false);
      if (isBarred) continue;
      if (process.env.PICTURES) {
        const name = address.replace(/[0-9a-f-]{36}/g, 'id').replace(/\W/g, '_');
        await page.screenshot({
          path: `${process.env.PICTURES}/${role}-${viewport.width}/${name}.png`,
        });
      }
      await till.passesAxe();
    }
    await page.context().close();
    expect(errors).toEqual([]);
  });
}
