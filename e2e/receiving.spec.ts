import AxeBuilder from '@axe-core/playwright';
import { api } from '@phone-retail/core';
import { I1, I4, imei } from '@phone-retail/server/testing';
import { expect, test } from './support/fixtures';

async function expectAccessible(till) {
  const { violations } = await new AxeBuilder({ page: till.page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

test('@stock a delivery is scanned and pasted in, corrected, partly sent back and paid for', async ({
  shop,
  signedIn,
}) => {
  await shop.receive(shop.phone, [I4], shop.storeB);
  const till = await signedIn(shop.owner, '/receiving');
  await till.scan(shop.film.barcode);
  await till.scan(shop.phone.barcode);
  await till.tap(/^选择供应商/);
  await till.tap('新增供应商');
  await till.fill({ 供应商名称: '恒远通信' });
  await till.tap('保存');
  await expect(till.button('恒远通信')).toHaveCount(1);

  // A carton's code, then a repeat, a typing error, and phones in stock here and in another store.
  await till.scan([1, 2, 3, 4].map(imei).join(''));
  await till.tap('2 台，每台两个');
  for (const code of [imei(1), '869999010000018', I1, I4]) await till.scan(code);
  await till.sees('4 个未加入');
  await till.tap('批量粘贴');
  await till.fill({ 串码列表: `串码\t进价\n${imei(5)}\t¥2,600.00\n${imei(6)}` });
  await till.tap('加入 2 台');
  await till.sees('¥10,558.00');
  await till.page.reload();
  await till.sees('恒远通信');
  await expectAccessible(till);
  await till.tap('确认入库 5 件');

  await till.tap('查看入库单');
  await till.tap(new RegExp(imei(6)));
  await till.fill({ IMEI: imei(7), 进货单价: '2500', 原因: '扫错了盒子' });
  await till.tap('保存');
  await till.sees(imei(7));
  await expectAccessible(till);

  await till.open('/receipts');
  await till.sees('¥10,408.00');
  await expectAccessible(till);
  await till.tap('退给供应商');
  await till.tap('选择供应商');
  await till.tap('恒远通信');
  await expect(till.field('搜索供应商')).toHaveCount(0);
  await till.scan(imei(5));
  await expectAccessible(till);
  await till.tap('确认退货 1 件');
  await till.sees('已退货出库');

  await till.open('/suppliers');
  await till.sees('¥7,808.00');
  await expectAccessible(till);
  await till.text('恒远通信').click();
  await till.tap('登记付款');
  await till.fill({ 金额: '5000' });
  await till.tap('保存');
  await expect(till.figure('payable')).toHaveText('¥2,808.00');
  await expectAccessible(till);

  expect(await shop.qty(shop.phone)).toBe(6);
  const { unit } = await shop.owner.call(api.lookUpCode, { code: imei(2) });
  expect(unit).toMatchObject({ imei: imei(1), imei2: imei(2) });
});
