import { api } from '@phone-retail/core';
import { expect, test } from './support/fixtures';

const PRODUCTS = 250;

test('a long list draws only what is in view, however often it is covered, down to its end', async ({
  shop,
  signedIn,
}) => {
  for (let index = 0; index < PRODUCTS; index++) {
    await shop.owner.call(api.createProduct, {
      name: `数据线 ${index}`,
      sku: `CABLE-${index}`,
      serialTracked: false,
      retailPrice: 1900,
    });
  }
  const till = await signedIn(shop.owner, '/sell');
  const rows = till.page.getByText(/CABLE-\d+$/);
  await till.sees('数据线 0');

  for (let round = 0; round < 3; round++) {
    await till.tap('在线');
    await expect(till.text('数据线 0')).toHaveCount(0);
    await till.tap('返回');
    await till.sees('数据线 0');
  }
  expect(await rows.count()).toBeLessThan(PRODUCTS / 4);

  await till.text('数据线 0').hover();
  await expect(async () => {
    await till.page.mouse.wheel(0, 20_000);
    await till.sees(`数据线 ${PRODUCTS - 1}`, 500);
  }).toPass();
});
