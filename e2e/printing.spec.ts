import { api } from '@phone-retail/core';
import { I1 } from '@phone-retail/server/testing';
import { startPrinterStandIn } from '@phone-retail/stand-ins';
import { readBack } from '@phone-retail/stand-ins/read-back';
import bwip from 'bwip-js';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  async printer({ shop }, use) {
    const printer = await startPrinterStandIn();
    await use(printer);
    await printer.close();
    // However often it was printed, it was sold once at most.
    expect((await shop.manager.call(api.listOrders, {})).items.length).toBeLessThanOrEqual(1);
  },
});

const LINK = 'https://example.com/shop?from=小票';

async function upload(till, buffer) {
  const [chooser] = await Promise.all([
    till.page.waitForEvent('filechooser'),
    till.tap('上传标志'),
  ]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

test('check 6: the receipt has logo, lines, total and QR code; a printer that is off offers Retry', async ({
  shop,
  signedIn,
  printer,
}) => {
  const owner = await signedIn(shop.owner, '/settings/templates');
  await owner.tap('新增模板');
  await owner.fill({ 模板名称: '门店小票', 二维码内容: LINK });
  await upload(owner, await bwip.toBuffer({ bcid: 'code128', text: 'LOGO' }));
  await owner.sees('更换标志');
  await owner.tap('保存');
  await owner.sees('默认');
  await owner.open('/settings/printers');
  await owner.tap('添加打印机');
  await owner.fill({ 打印机名称: '前台', 'IP 地址': printer.ip, 端口: String(printer.port) });
  await owner.tap('保存');
  await owner.tap('打印测试页');
  await expect.poll(() => printer.jobs().length).toBe(1);

  const till = await signedIn(shop.assistant, '/sell');
  await till.sellForCash(I1, '¥3,000.00');
  await till.tap('打印小票');
  await printer.switchOff();
  await till.tap('打印');
  await till.sees('无法连接打印机');
  await printer.switchOn();
  await till.tap('重试');
  await expect.poll(() => printer.jobs().length).toBe(2);

  const { text, qr, bitmaps } = await readBack(printer.jobs()[1]);
  for (const words of ['Store A', '张小芳', '华为 Mate 70', I1, '￥2,999.00', '找零'])
    expect(text).toContain(words);
  expect(text).not.toContain('补打');
  expect([qr].flat()).toEqual([LINK]);
  // The logo, the template's code and the sale's own.
  expect(bitmaps).toHaveLength(3);

  await expect(till.page.getByRole('img', { name: /补打/ })).toBeVisible();
  await till.tap('打印');
  await expect.poll(() => printer.jobs().length).toBe(3);
  expect((await readBack(printer.jobs()[2])).text).toContain('补打');
});

test('a logo that is no picture, or too large, is refused with the reason', async ({
  shop,
  signedIn,
}) => {
  const owner = await signedIn(shop.owner, '/settings/templates/new');
  await upload(owner, Buffer.from('not a picture'));
  await owner.sees(/^这个文件不是图片/);
  await upload(owner, Buffer.alloc(6 * 1024 * 1024));
  await owner.sees(/^图片太大/);
});

test('markup in a name stays text in the preview, the image and the system print', async ({
  shop,
  signedIn,
}) => {
  const name = '<b>膜</b>&"';
  await shop.owner.call(api.updateProduct, { productId: shop.film.id, name });
  const till = await signedIn(shop.assistant, '/sell');
  await till.sellForCash(shop.film.barcode, '¥49.00');
  await till.tap('打印小票');
  await expect(till.page.getByRole('img', { name })).toBeVisible();

  const [download] = await Promise.all([till.page.waitForEvent('download'), till.tap('分享图片')]);
  expect(PNG.sync.read(readFileSync(await download.path())).data).toContain(0);

  await till.tap('系统打印');
  const printed = till.page.frameLocator('iframe');
  await expect(printed.locator('body')).toContainText('<b>');
  await expect(printed.locator('b')).toHaveCount(0);
});
