import { api } from '@phone-retail/core';
import { I1, idNumber } from '@phone-retail/server/testing';
import { fileURLToPath } from 'node:url';
import { expect, test } from './support/fixtures';

const PHOTO = fileURLToPath(new URL('../docs/screenshot.png', import.meta.url));

test('@trade a subsidy is taken at the till, claimed, paid, and repaid after a return', async ({
  shop,
  signedIn,
}) => {
  test.slow();
  await shop.owner.call(api.switchDeal, { deal: 'subsidy', on: true });
  await shop.owner.call(api.updateProduct, { productId: shop.phone.id, category: '手机' });

  const office = await signedIn(shop.owner, '/subsidies', {
    viewport: { width: 1280, height: 800 },
  });
  await office.tap('设置方案');
  await office.tap('按 2026 年标准新建方案');
  await office.page.getByRole('switch', { name: /^启用此方案/ }).click();
  await office.passesAxe();
  await office.tap('保存');
  await office.sees('2026 年数码产品国补');
  const [scheme] = (await shop.owner.call(api.listSubsidySchemes, {})).items;
  await shop.owner.call(api.saveSubsidyScheme, {
    ...scheme,
    schemeId: scheme.id,
    validTo: '2099-12-31',
  });
  await office.sees('生效中');

  const till = await signedIn(shop.assistant, '/sell');
  await till.scan(I1);
  await till.charge();
  await till.tap('国补');
  await expect(till.field('核销单上的补贴金额')).toHaveValue('449.85');
  await till.fill({
    核销单号: 'YSF1001',
    购买人姓名: '陈静',
    身份证号: idNumber(1).replace('99', '98'),
    购买人手机号: '13912345678',
  });
  await till.tap('抵扣国补');
  await till.sees('证件号码有误，请逐位核对。');
  await till.fill({ 身份证号: idNumber(1) });
  await till.tap('抵扣国补');
  await till.tap('¥2,549.15');

  await till.tap('拍照留证');
  for (const [done, name] of ['包装盒串码', '激活界面', '支付凭证', '发票'].entries()) {
    const choosing = till.page.waitForEvent('filechooser');
    await till.tap(`拍照：${name}`);
    await (await choosing).setFiles(PHOTO);
    await expect(till.text('已上传')).toHaveCount(done + 1);
  }
  await till.sees('待申报');
  await till.passesAxe();

  await office.open('/subsidies');
  await office.tap('申报与到账');
  await expect(office.figure('advanced')).toHaveText('¥449.85');
  await office.tap('生成批次');
  await office.sees('申报清单（Excel）');
  await office.passesAxe();
  const download = office.page.waitForEvent('download');
  await office.tap('申报清单（Excel）');
  expect((await download).suggestedFilename()).toMatch(/\.xlsx$/);
  await office.tap('登记补贴到账');
  await office.tap('保存');
  await expect(office.figure('awaited')).toHaveText('¥0.00');
  await till.sees('已到账');

  const [order] = (await shop.manager.call(api.listOrders, {})).items;
  const lines = [{ orderLineId: order.lines[0].id, qty: 1 }];
  await shop.manager.call(api.createRefund, { orderId: order.id, lines });
  await office.text('待退补贴').click();
  await office.tap('登记已退还补贴');
  await office.tap('保存');
  await till.sees('已退补贴');
});
