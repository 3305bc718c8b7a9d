import { api } from '@phone-retail/core';
import { I1, imei } from '@phone-retail/server/testing';
import { expect, test } from './support/fixtures';

const printed = ({ page }) => page.frameLocator('iframe').locator('body');

test('@trade 300 pasted phones go on account past the limit, and are paid for in part', async ({
  shop,
  signedIn,
}) => {
  test.slow();
  const { owner, phone, storeA } = shop;
  const imeis = Array.from({ length: 300 }, (_, serial) => imei(serial));
  await shop.receive(phone, imeis);
  await owner.call(api.updateProduct, { productId: phone.id, wholesalePrice: 270000 });
  await owner.call(api.switchDeal, { deal: 'wholesale', on: true });
  await owner.call(api.createCustomer, { storeId: storeA, name: '老周通讯' });

  const boss = await signedIn(owner, '/wholesale');
  await boss.tap('新增批发客户');
  await boss.tap(/^老周通讯/);
  await boss.fill({ 信用额度: '500000' });
  await boss.tap('保存');
  await expect(boss.figure('owed')).toHaveText('¥0.00');

  const seller = await signedIn(shop.manager, '/wholesale');
  await seller.tap(/^老周通讯/);
  await seller.tap('批发开单');
  await seller.tap('粘贴串码');
  await seller.fill({ 串码列表: [...imeis, imei(999)].join('\n') });
  await seller.sees('本店库存中没有这个串码。');
  await seller.tap(/^加入 300 /);
  await seller.fill({ 串码列表: I1 });
  await seller.tap(/^加入 1 /);
  await seller.tap(/^华为 Mate 70 ¥/);
  await seller.fill({ 成交单价: '2680' });
  await seller.tap(/^移除.*869999010000019/);
  await seller.tap('确定');
  await seller.passesAxe();
  await seller.tap('开单 300 件 ¥804,000.00');

  await seller.tap('修改商品或价格');
  await seller.tap('开单 300 件 ¥804,000.00');
  await seller.sees('超出信用额度 ¥304,000.00。');
  await seller.passesAxe();
  await seller.tap('申请超额挂账');
  await boss.open('/approvals');
  await boss.tap(/申请超额挂账 ¥804,000.00/);
  await boss.tap('同意');
  await seller.tap('挂账发货');
  await seller.tap('打印送货单');
  await expect(printed(seller)).toContainText(new RegExp(`老周通讯.*捌拾万肆仟元整.*${imei(299)}`));
  expect(await shop.qty(phone)).toBe(3);

  await seller.open('/wholesale');
  await seller.tap(/^老周通讯/);
  await seller.tap('收货款');
  await seller.fill({ 金额: '4000' });
  await seller.tap('选择收款方式');
  await seller.tap('¥4,000.00');
  await expect(seller.figure('owed')).toHaveText('¥800,000.00');
  await seller.passesAxe();
  await seller.tap('打印对账单');
  await seller.tap('打印');
  await expect(printed(seller)).toContainText('尚欠货款 ¥800,000.00');
});
