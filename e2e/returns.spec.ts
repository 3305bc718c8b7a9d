import { api } from '@phone-retail/core';
import { I1, I2, I4 } from '@phone-retail/server/testing';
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
  await till.tap('退换货');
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

test('@payments a sale found by its receipt is exchanged for a dearer phone, paid by card and cash', async ({
  shop,
  server,
  signedIn,
}) => {
  await shop.owner.call(api.saveTerminalAccount, server.terminal.account);
  const dearer = await shop.owner.call(api.createProduct, {
    name: '华为 Pura 80',
    sku: 'P80',
    serialTracked: true,
    retailPrice: 349900,
  });
  await shop.receive(dearer, [I4]);
  const sale = await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [{ productId: shop.phone.id, qty: 1, imei: I1 }],
    payments: [{ method: 'cash', amount: 299900 }],
  });
  const till = await signedIn(shop.manager, '/orders');
  await till.fill({ '订单号、串码、手机号或小票码': `${server.url}/receipts/${sale.id}` });
  await till.text('¥2,999.00').click();
  await till.tap('退换货');
  await till.text('换货').click();
  await choose(till, '华为 Mate 70');
  await till.scan(I4);
  await till.sees('¥500.00');
  await till.text('顾客不要了').click();
  await till.tap('确认换货');
  await till.tap('收取差价 ¥500.00');

  await till.tap('分笔收款');
  await till.fill({ 金额: '300' });
  await till.tap('先收这笔');
  await till.tap('银行卡');
  await till.sees('请在 POS 机上刷卡');
  server.terminal.settle();
  await till.tap('¥200.00');
  await till.sees('收款成功');
  expect([
    server.terminal.trades()[0].held,
    await shop.qty(dearer),
    await shop.qty(shop.phone),
  ]).toEqual([30000, 0, 3]);
});

test('a manager corrects the IMEI of a paid order, and takes back a phone that has no order', async ({
  shop,
  signedIn,
}) => {
  const sale = await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [{ productId: shop.phone.id, qty: 1, imei: I1 }],
    payments: [{ method: 'cash', amount: 299900 }],
  });
  const till = await signedIn(shop.manager, `/orders/${sale.id}`);
  await till.tap('更正订单');
  await till.page.getByRole('radio', { name: /^华为/ }).click();
  await till.tap(I2);
  await till.fill({ 原因: '扫错了盒子' });
  await till.tap('保存更正');
  await till.sees(`${I1} → ${I2}`);

  await till.open('/refunds');
  await till.tap('无单退货');
  await till.tap(/^华为 Mate 70/);
  await till.fill({ 串码或序列号: I4, 退款金额: '2500', 原因: '旧系统售出' });
  await till.tap('收货并退款');
  await till.sees(/¥2,500.00.*现金|现金.*¥2,500.00/);
  expect(await shop.qty(shop.phone)).toBe(3);
});
