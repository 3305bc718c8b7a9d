import { api } from '@phone-retail/core';
import { I1, I4 } from '@phone-retail/server/testing';
import { expect, test } from './support/fixtures';

test('@trade a used phone is taken in at the till, approved, and pays toward a new one', async ({
  shop,
  signedIn,
}) => {
  await shop.owner.call(api.switchDeal, { deal: 'trade_in', on: true });
  await shop.assistant.call(api.createCustomer, { storeId: shop.storeA, name: '周先生' });
  const till = await signedIn(shop.assistant, '/sell');
  await till.scan(I1);
  await till.charge();
  await till.tap('旧机抵扣');
  await till.tap('回收旧机');
  await till.tap('选择顾客');
  await till.tap(/^周先生/);
  await till.fill({ 串码或序列号: I4, 型号: 'Mate 40', 回收价: '1200', 二手售价: '1599' });
  await till.tap('确认回收');
  await till.sees('待审批');

  const manager = await signedIn(shop.manager, '/approvals');
  await manager.tap(/申请回收旧机/);
  await manager.sees('¥1,599.00');
  await manager.tap('同意');

  await till.tap('用于抵扣货款');
  await till.tap(/^Mate 40/);
  await expect(till.figure('display')).toHaveText('¥1,799.00');
  await till.tap('¥1,799.00');
  await till.sees('收款成功');
  await till.scan(I4);
  await till.sees(/二手 Mate 40 B级/);
});
