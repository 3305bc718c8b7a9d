import AxeBuilder from '@axe-core/playwright';
import { api } from '@phone-retail/core';
import { expect, test } from './support/fixtures';

async function expectAccessible({ page }) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
}

test('@payments an assistant closes a shift blind, and a manager corrects the count', async ({
  shop,
  signedIn,
}) => {
  const sellFilm = () =>
    shop.assistant.call(api.createOrder, {
      storeId: shop.storeA,
      lines: [{ productId: shop.film.id, qty: 1 }],
      payments: [{ method: 'cash', amount: 4900 }],
    });
  await sellFilm();
  const manager = await signedIn(shop.manager, '/shifts');
  const till = await signedIn(shop.assistant, '/shifts');

  await till.tap('确认备用金');
  await till.fill({ 开班时的现金: '500' });
  await till.tap('保存');
  await till.tap('取出现金');
  await till.fill({ 金额: '12', 原因: '快递费' });
  await till.tap('保存');
  await expect(manager.figure('drawer')).toHaveText('¥537.00');
  await expect(till.figure('drawer')).toHaveText('¥500.00');
  await expectAccessible(manager);

  await till.tap('清点交班');
  await till.fill({ 实点现金: '537' });
  await expectAccessible(till);
  await sellFilm();
  await till.tap('确认交班');
  await till.sees(/^清点期间有款项进出/);
  await till.fill({ 实点现金: '568' });
  await till.tap('确认交班');
  await till.sees(/^已交班/);
  await till.tap('打印交班单');
  await expect(till.page.getByRole('img', { name: /上缴现金\s+68\.00/ })).toBeVisible();

  await manager.tap('交班记录');
  await manager.sees('短款 ¥18.00');
  await expectAccessible(manager);
  await manager.text('短款 ¥18.00').click();
  await manager.tap('更正清点');
  await manager.fill({ 实点现金: '586', 原因: '数字写反了' });
  await manager.tap('保存');
  await manager.sees('¥86.00');
  await manager.sees('账实相符');
  await expectAccessible(manager);
});
