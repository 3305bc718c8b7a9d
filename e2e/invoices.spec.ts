import { api } from '@phone-retail/core';
import { I1 } from '@phone-retail/server/testing';
import { readFileSync } from 'node:fs';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, test } from './support/fixtures';

const COMPANY = '示例科技有限公司';
const TAX_NUMBER = '91330106MA2AYNWD8M';

test('@payments an invoice is issued from the paid screen, corrected, and red-lettered on a refund', async ({
  shop,
  server,
  signedIn,
}) => {
  const { account } = server.nuonuo;
  await shop.owner.call(api.updateProduct, { productId: shop.phone.id, category: '手机' });
  const till = await signedIn(shop.manager, '/sell');
  await till.sellForCash(I1, '¥3,000.00');
  await till.tap('开发票');
  await till.sees('尚未开通电子发票');

  const owner = await signedIn(shop.owner, '/settings/invoices');
  await owner.tap('设置电子发票');
  await owner.fill({
    销售方名称: account.sellerName,
    销售方税号: account.sellerTaxNumber,
    开票员: account.clerk,
    'App Key': account.appKey,
    'App Secret': account.appSecret,
  });
  await owner.page.getByRole('combobox', { name: '默认税率' }).click();
  await owner.text('13%').click();
  await owner.tap('保存');
  await owner.tap('测试连接');
  await owner.sees('连接正常，密钥有效。');
  await owner.passesAxe();

  await till.tap('填写抬头');
  await till.fill({ 购买方姓名: '陈晓', 收票手机号: '139 1234 5678' });
  await till.tap('确认开票');
  await till.sees('已开票');
  await till.passesAxe();

  await till.tap('冲红重开');
  await till.text('单位').click();
  await till.fill({ 原因: '应开单位抬头', 单位全称: COMPANY, 税号: '91330106MA2AYNWD8N' });
  await till.tap('确认重开');
  await till.sees(/^税号有误/);
  await till.fill({ 税号: TAX_NUMBER });
  await till.tap('确认重开');
  await expect(till.button('查看 PDF')).toHaveCount(3);
  await till.passesAxe();

  const [{ id: orderId, lines }] = (await shop.manager.call(api.listOrders, {})).items;
  await shop.manager.call(api.createRefund, {
    orderId,
    lines: [{ orderLineId: lines[0].id, qty: 1 }],
  });
  await expect(till.text('已冲红')).toHaveCount(2);
  expect(server.nuonuo.invoices().map(({ fen }) => fen)).toEqual([
    299900, -299900, 299900, -299900,
  ]);

  await till.open('/invoices');
  await expect(till.text('-¥2,999.00')).toHaveCount(2);
  await till.passesAxe();
});

test('the buyer fills in the title from a receipt that was printed offline', async ({
  shop,
  server,
  signedIn,
  newBrowser,
}) => {
  await shop.owner.call(api.saveInvoiceAccount, { ...server.nuonuo.account, taxRate: 13 });
  const till = await signedIn(shop.assistant, '/sell');
  await till.goOffline();
  await till.sellForCash(I1, '¥3,000.00');
  await till.tap('打印小票');
  await expect(till.page.getByRole('img', { name: /扫码开发票/ })).toBeVisible();
  const [download] = await Promise.all([till.page.waitForEvent('download'), till.tap('分享图片')]);
  const { data, width, height } = PNG.sync.read(readFileSync(await download.path()));
  const link = jsQR(data, width, height).data;

  const buyer = await newBrowser({ url: link });
  await buyer.open('');
  await buyer.sees('暂未找到这笔订单');
  await till.goOnline();
  await till.synced();
  await expect(() => buyer.open('').then(() => buyer.sees('¥2,999.00', 500))).toPass();

  await buyer.text('单位').click();
  await buyer.fill({ 发票抬头: COMPANY, 税号: '91330106' });
  await buyer.tap('申请开票');
  await buyer.sees(/^税号有误/);
  await buyer.passesAxe();
  await buyer.fill({ 税号: TAX_NUMBER });
  await buyer.tap('申请开票');
  await expect(buyer.page.getByRole('link', { name: '查看发票 PDF' })).toBeVisible({
    timeout: 10_000,
  });
  await buyer.passesAxe();

  await till.open('/orders');
  await till.page.getByRole('searchbox').fill(link);
  await till.text('¥2,999.00').click();
  await till.sees('已开票');
  await till.passesAxe();
});
