import AxeBuilder from '@axe-core/playwright';
import { api } from '@phone-retail/core';
import { I1 } from '@phone-retail/server/testing';
import { expect, test } from './support/fixtures';

async function check(till) {
  if (process.env.PICTURES) await till.picture();
  expect((await new AxeBuilder({ page: till.page }).analyze()).violations).toEqual([]);
}

test('@stock variants are added and repriced as a set, and last digits open a sold phone’s life', async ({
  shop,
  signedIn,
}) => {
  const owner = await signedIn(shop.owner, '/products');
  await owner.tap('多规格建档');
  await owner.fill({ 品牌: '小米', 型号: '15', 存储容量: '256GB，512GB', 颜色: '黑色、白色' });
  await owner.fill({ 编码前缀: 'mi15', '256GB 零售价': '4199', '512GB 零售价': '4499' });
  await owner.page.getByRole('checkbox', { name: '512GB 白色' }).click();
  await check(owner);
  await owner.tap('添加 3 个商品');
  await owner.sees('小米 15 512GB 黑色');

  await owner.tap('批量调价');
  await owner.fill({ 名称或型号: 'xm 256', 金额: '200' });
  if (await owner.button('预览').isVisible()) await owner.tap('预览');
  await expect(owner.text('¥4,199.00 → ¥3,999.00')).toHaveCount(2);
  await check(owner);
  await owner.tap('调价（2）');
  await owner.tap('确认调价');
  await owner.text('小米 15 256GB 白色').click();
  await owner.tap('调价记录');
  await owner.sees('零售价 ¥4,199.00 → ¥3,999.00');
  await check(owner);

  const order = await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [{ productId: shop.phone.id, qty: 1, imei: I1 }],
    payments: [{ method: 'cash', amount: 299900 }],
  });
  const till = await signedIn(shop.assistant, '/stock');
  await till.fill({ 搜索或扫码: I1.slice(-5) });
  await till.tap(new RegExp(`^${I1}.*已售`));
  await till.sees('销售出库');
  await expect(till.page.locator('body')).not.toContainText(/成本|2,650/);
  await check(till);
  await till.tap(new RegExp(order.number));
  await expect(till.page).toHaveURL(new RegExp(`/orders/${order.id}`));

  await till.open('/stock');
  await till.scan(shop.phone.barcode);
  await till.tap(/^Store A（本店）/);
  await till.sees('−1');
  await check(till);
});
