import { api } from '@phone-retail/core';
import { I1 } from '@phone-retail/server/testing';
import { samplePaymentCode } from '@phone-retail/stand-ins';
import { expect, test } from './support/fixtures';

const choose = (till, name) => till.page.getByRole('checkbox', { name }).click();

test('@payments a faulty phone comes back alone, through approval, and a refused refund is retried', async ({
  shop,
  server,
  signedIn,
}) => {
  await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [
      { productId: shop.phone.id, qty: 1, imei: I1 },
      { productId: shop.film.id, qty: 1 },
    ],
    payments: [{ method: 'alipay', amount: 304800, authCode: samplePaymentCode() }],
  });
  server.alipay.setBalance('500.00');
  const manager = await signedIn(shop.manager, '/approvals');
  const till = await signedIn(shop.assistant, '/orders');
  await till.scan(I1);
  await till.text('¥3,048.00').click();
  await till.tap('办理退货');
  await choose(till, '华为 Mate 70');
  await till.sees(/^7 天内/);
  await till.page.getByRole('switch', { name: /^故障品/ }).click();
  await till.text('质量问题').click();
  await till.tap('申请退款 ¥2,999.00');

  await manager.tap(/^张小芳申请退款/);
  await manager.tap('同意');
  await till.sees('支付宝还有 ¥2,999.00 未退');
  server.alipay.setBalance(null);
  await till.tap('重试退款');
  await till.sees('¥2,999.00 已退回支付宝。');
  expect(server.alipay.refunds()).toMatchObject([{ amount: '2999.00' }]);

  await till.open('/stock');
  await till.scan(I1);
  await till.sees('故障品 1');
  await expect(till.figure('qty-here')).toHaveText('2');
});

test('@payments a customer who leaves after paying a part gets it back', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.manager, '/sell');
  await till.scan(I1);
  await till.charge();
  await till.tap('系统外收款');
  await till.fill({ 金额: '1000', 凭证: '转账 8812' });
  await till.tap('已确认到账');
  await expect(till.figure('display')).toHaveText('¥1,999.00');
  await till.tap('作废并退款');
  await till.text('顾客不要了').click();
  await till.tap('退款 ¥1,000.00');
  await till.sees('请按原方式退还 ¥1,000.00。');
  await till.goTo('开单');
  await till.tap('下一单');
  await till.sellForCash(I1, '¥2,999.00');
});

test('@payments a payment taken outside the system queues offline like cash', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell');
  await till.goOffline();
  await till.scan(I1);
  await till.charge();
  await till.tap('系统外收款');
  await till.fill({ 凭证: '刷卡 0042' });
  await till.tap('已确认到账');
  await till.sees('收款成功');
  await till.goOnline();
  await till.synced();
  const { items } = await shop.manager.call(api.listOrders, {});
  expect(items).toMatchObject([
    { status: 'paid', payments: [{ method: 'outside', reference: '刷卡 0042' }] },
  ]);
});
