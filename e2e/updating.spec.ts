import { appendFileSync, cpSync, rmSync } from 'node:fs';
import { I1 } from '@phone-retail/server/testing';
import { expect, test, WEB_ROOT } from './support/fixtures';

test.use({
  async serverOptions({ browserName }, use, testInfo) {
    const webRoot = testInfo.outputPath(`${browserName}-release`);
    cpSync(WEB_ROOT, webRoot, { recursive: true });
    await use({ webRoot });
  },
});

test('a new release waits for the cashier, and the cart is still there after it', async ({
  shop,
  signedIn,
  serverOptions,
}) => {
  const till = await signedIn(shop.assistant, '/sell');
  await till.installed();
  await till.scan(I1);

  rmSync(`${serverOptions.webRoot}/sw.js.gz`);
  appendFileSync(`${serverOptions.webRoot}/sw.js`, '\n// The next release.');
  await till.page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await till.sees('新版本已就绪。');
  await Promise.all([till.page.waitForEvent('load'), till.tap('立即更新')]);
  await expect(till.figure('cart-total')).toHaveText('¥2,999.00');
  await expect(till.text('新版本已就绪。')).toHaveCount(0);
});
