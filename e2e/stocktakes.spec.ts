import { api } from '@phone-retail/core';
import { I1, I2, I3, I4, imei } from '@phone-retail/server/testing';
import { expect, test } from './support/fixtures';

const logged = (server) =>
  server.sql(`select qty::int from stock_movements where reason = 'stocktake' order by qty`);

test('check 9: a count of 4 against 5 is approved, and the −1 is logged @stock', async ({
  shop,
  server,
  signedIn,
}) => {
  await shop.receive(shop.charger, 5);
  const till = await signedIn(shop.assistant, '/stocktakes');
  await till.tap('新建盘点');
  await till.tap('开始盘点');
  await till.sees('未盘 3');
  await till.passesAxe();

  for (let scans = 0; scans < 5; scans++) await till.scan(shop.charger.barcode);
  await till.tap('撤销上一笔');
  await expect(till.figure('counted-here')).toHaveText('4');
  await till.sees('账面 5');
  await till.tap('完成盘点');
  await expect(till.figure('shortage').last()).toHaveText('−1');
  await expect(till.text(/¥/)).toHaveCount(0);
  await till.tap('提交审批');
  await till.sees(/^等待审批/);
  expect(await shop.qty(shop.charger)).toBe(5);

  const manager = await signedIn(shop.manager, '/approvals');
  await manager.tap(/盘点/);
  await manager.tap('同意');
  await till.sees(/^李店长 已于 .* 审批过账$/);
  expect([await shop.qty(shop.charger), await shop.qty(shop.film)]).toEqual([4, 10]);
  expect(await logged(server)).toEqual([{ qty: -1 }]);
});

test('two devices count during trade, one of them offline and restarted @stock', async ({
  shop,
  server,
  signedIn,
}) => {
  const { storeA: storeId, film, phone } = shop;
  await shop.receive(phone, [I4], shop.storeB);
  const { id } = await shop.assistant.call(api.openStocktake, { storeId });
  const till = await signedIn(shop.assistant, `/stocktakes/${id}`);
  await till.sees('未盘 2');
  await till.installed();
  await till.goOffline();
  for (const code of [I1, I1, I4, imei(1), film.barcode]) await till.scan(code);

  await till.open('/stocktakes');
  await till.passesAxe();
  await till.tap(/^全店/);
  await till.tap('输入数量');
  await till.fill({ 数量: '8' });
  await till.passesAxe();
  await till.tap('累加');
  await expect(till.figure('counted-here')).toHaveText('9');

  const manager = await signedIn(shop.manager, `/stocktakes/${id}`);
  await manager.sees('未盘 2');
  await manager.scan(I2);
  await shop.owner.call(api.createOrder, {
    storeId,
    lines: [{ productId: film.id, qty: 3 }],
    payments: [{ method: 'cash', amount: 14700 }],
  });
  await manager.tap('完成盘点');
  await manager.tap('提交审批');
  await manager.sees(/^等待审批/);

  await till.goOnline();
  await manager.sees(/^提交后又收到新的盘点记录/);
  await till.synced();
  await manager.sees(`${I3} 未盘到`);
  await manager.sees(`${I4} 账在 Store B`);
  await manager.sees('账面 10 · 实盘 9');
  await manager.sees('账外串码 1');

  await till.tap('完成盘点');
  await till.tap('提交审批');
  await expect(manager.button('驳回')).toBeVisible();
  await manager.passesAxe();
  await manager.fill({ 审批意见: '再找找那台手机' });
  await manager.tap('驳回');
  await till.sees('再找找那台手机');
  await till.tap('复盘');
  await expect(till.field('搜索或扫码')).toBeVisible();
  await till.scan(I3);
  await till.tap('完成盘点');
  await till.tap('提交审批');
  await manager.tap('同意');
  await till.sees(/审批过账$/);
  expect([await shop.qty(film), await shop.qty(phone)]).toEqual([6, 3]);
  expect(await logged(server)).toEqual([{ qty: -1 }]);
});
