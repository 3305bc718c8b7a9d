import { api } from '@phone-retail/core';
import { I1 } from '@phone-retail/server/testing';
import { expect, test } from './support/fixtures';

const MOBILE = '13912345678';
const STATEMENT = `用户号码,酬金类型,结算金额\n${MOBILE},终端补贴,600\n${MOBILE},发展酬金,100`;

test("@trade a contract phone is sold with its plan, and matched against the carrier's statement", async ({
  shop,
  signedIn,
}) => {
  test.slow();
  await shop.owner.call(api.switchDeal, { deal: 'carrier', on: true });
  const boss = await signedIn(shop.owner, '/carriers');
  await boss.tap('新增运营商');
  await boss.fill({ 运营商名称: '中国移动' });
  await boss.tap('保存');
  await boss.tap('新增业务');
  await boss.fill({ 业务名称: '5G 畅享套餐', 收款金额: '129', 每笔酬金: '120', 合约机补贴: '600' });
  await boss.tap('保存');
  await boss.sees('¥129.00');

  const till = await signedIn(shop.assistant, '/sell');
  await till.scan(I1);
  await till.tap('运营商');
  await till.tap(/^5G 畅享套餐/);
  await till.fill({ 手机号: MOBILE });
  await till.tap('加入订单');
  await expect(till.figure('cart-total')).toHaveText('¥3,128.00');
  await till.charge();
  await till.tap('使用补贴');
  await till.tap('记为运营商补贴');
  await till.tap('¥2,528.00');
  await till.sees('收款成功');
  expect(await shop.owner.call(api.getTakings, { storeId: shop.storeA })).toMatchObject({
    total: 299900,
  });

  await expect(boss.figure('owed-by')).toHaveText('¥720.00');
  await expect(boss.figure('owed-to')).toHaveText('¥129.00');
  await boss.page.getByRole('radio', { name: '结算核对' }).click();
  const chooser = boss.page.waitForEvent('filechooser');
  await boss.tap('导入结算单');
  await (
    await chooser
  ).setFiles({ name: '酬金.csv', mimeType: 'text/csv', buffer: Buffer.from(STATEMENT) });
  await boss.tap(/^导入 2 /);
  await boss.sees('整个文件已导入。');
  await boss.page.goBack();

  await boss.passesAxe();
  await boss.tap(/少结/);
  await boss.tap('以运营商金额为准');
  await boss.fill({ 原因: '用户未达消费门槛' });
  await boss.tap('差额入账');
  await expect(boss.figure('owed-by')).toHaveText('¥700.00');
  await boss.page.getByRole('radio', { name: '往来明细' }).click();
  await boss.tap('登记收付款');
  await boss.fill({ 金额: '700' });
  await boss.tap('保存');
  await expect(boss.figure('owed-by')).toHaveText('¥0.00');
  await boss.passesAxe();
});
