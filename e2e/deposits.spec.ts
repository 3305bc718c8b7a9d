import { api } from '@phone-retail/core';
import { imei } from '@phone-retail/server/testing';
import { sampleWechatCode } from '@phone-retail/stand-ins';
import { expect, test } from './support/fixtures';

test('@trade a deposit waits for its phone, pays toward it, and is refunded after a return', async ({
  shop,
  signedIn,
}) => {
  test.slow();
  const { owner, manager, storeA: storeId } = shop;
  await owner.call(api.switchDeal, { deal: 'deposit', on: true });
  await owner.call(api.createCustomer, { storeId, name: '陈静', phone: '13912345678' });
  const foldable = await owner.call(api.createProduct, {
    name: '华为 Mate X6',
    sku: 'HW-MX6',
    serialTracked: true,
    retailPrice: 1299900,
  });

  const till = await signedIn(shop.assistant, '/deposits');
  await till.tap('收订金');
  await till.tap('选择顾客');
  await till.text('陈静').click();
  await till.tap('选择预订商品');
  await till.text('华为 Mate X6').click();
  await till.fill({ 订金金额: '1000' });
  await till.passesAxe();
  await till.tap('收款');
  await till.sees('¥1,000.00');
  await till.scan(sampleWechatCode('success'));
  await till.sees('等货第 1 位');
  await till.tap('打印订金收据');
  await expect(till.page.getByRole('img', { name: /订金余额\s+￥1,000\.00/ })).toBeVisible();
  await till.tap('关闭');
  const depositPath = new URL(till.page.url()).pathname;

  await shop.receive(foldable, [imei(1)]);
  await till.sees('已到货');
  await till.passesAxe();
  await till.tap('开单提货');
  await till.sees(/^139\*{4}5678/);
  await till.scan(imei(1));
  await till.charge();
  await till.tap('抵扣订金');
  await till.tap(/^陈静 · DJ/);
  await till.tap('¥11,999.00');
  await till.sees('收款成功');

  const [order] = (await manager.call(api.listOrders, {})).items;
  expect(order).toMatchObject({ status: 'paid', total: 1299900 });
  const lines = [{ orderLineId: order.lines[0].id, qty: 1 }];
  await manager.call(api.createRefund, { orderId: order.id, lines });

  await till.open(depositPath);
  await till.tap('退订金');
  await till.fill({ 原因: '已退机' });
  await till.tap('提交审批');
  const desk = await signedIn(manager, '/approvals');
  await desk.text('张小芳申请退订金').click();
  await desk.tap('同意');
  await till.sees('已退款');
  await expect(till.figure('held')).toHaveText('¥0.00');
});
