import { api, DAY } from '@phone-retail/core';
import { I4 } from '@phone-retail/server/testing';
import { expect, test } from './support/fixtures';

test("@trade the owner switches on price protection and claims a supplier's cut", async ({
  shop,
  server,
  signedIn,
}) => {
  const { owner, phone, storeA } = shop;
  server.clock.advance(-2 * DAY);
  const { id: supplierId } = await owner.call(api.createSupplier, { name: '恒远通信' });
  await owner.call(api.receiveStock, {
    storeId: storeA,
    supplierId,
    lines: [{ productId: phone.id, qty: 1, units: [{ imei: I4 }] }],
  });
  server.clock.advance(2 * DAY);

  const till = await signedIn(owner, '/settings/deals');
  await till.page.getByRole('switch', { name: /^价保/ }).click();
  await expect(till.page.getByRole('switch', { name: /^价保/ })).toBeChecked();
  await till.open('/price-protection');
  await till.tap('申请价保');
  await till.tap('选择供应商');
  await till.tap('恒远通信');
  await till.tap('选择机型');
  await till.tap(new RegExp(`^${phone.name}`));
  await till.fill({ 每台降价: '200' });
  await till.tap('查找串码');
  await till.sees(I4);
  await till.tap('申请 1 台，共 ¥200.00');
  await till.sees('1 × ¥200.00');

  await till.open('/balances');
  await till.text('应付').click();
  await expect(till.figure('owed')).toHaveText('¥2,450.00');
  await till.tap(/^恒远通信/);
  await till.sees('价保');
});
