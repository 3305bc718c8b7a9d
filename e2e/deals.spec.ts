import { api, Deal } from '@phone-retail/core';
import { I1, I4, idNumber, startScheme } from '@phone-retail/server/testing';
import { sampleWechatCode } from '@phone-retail/stand-ins';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

test('@trade an order with a coupon, deposit, subsidy, trade-in and WeChat Pay is invoiced and returned', async ({
  shop,
  server,
  signedIn,
}) => {
  test.slow();
  const { owner, storeA: storeId } = shop;
  for (const deal of Deal.options) await owner.call(api.switchDeal, { deal, on: true });
  await startScheme(shop);
  await owner.call(api.saveInvoiceAccount, { ...server.nuonuo.account, taxRate: 13 });
  const { id: customerId } = await owner.call(api.createCustomer, { storeId, name: '陈静' });
  const { id: campaignId } = await owner.call(api.createCampaign, {
    name: '立减 200',
    type: 'fixed',
    value: 20000,
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
    totalQty: 1,
  });
  await owner.call(api.issueCoupon, { campaignId, customerId });
  await owner.call(api.takeDeposit, {
    depositId: randomUUID(),
    storeId,
    customerId,
    productId: shop.phone.id,
    payment: { method: 'cash', amount: 50000 },
  });
  await owner.call(api.takeTradeIn, {
    storeId,
    customerId,
    model: 'Mate 40',
    imei: I4,
    grade: 'B',
    price: 80000,
    resalePrice: 119900,
  });
  async function balances() {
    const { receivable, payable } = await owner.call(api.getDebtTotals, {});
    return Object.fromEntries([
      ...receivable.map(({ partyKind, amount }) => [partyKind, amount]),
      ...payable.map(({ partyKind, amount }) => [partyKind, -amount]),
    ]);
  }
  const before = { deposit: -50000, trade_in: -80000 };
  expect(await balances()).toEqual(before);

  const till = await signedIn(shop.manager, '/sell');
  const isDue = (amount) => expect(till.figure('display')).toHaveText(amount);
  await till.scan(I1);
  await till.tap('选择顾客');
  await till.tap(/^陈静/);
  await till.tap(/^使用/);
  await till.charge();
  await isDue('¥2,799.00');
  await till.tap('国补');
  await till.fill({
    核销单号: 'YSF1',
    购买人姓名: '陈静',
    身份证号: idNumber(1),
    购买人手机号: '13912345678',
  });
  await till.tap('抵扣国补');
  await isDue('¥2,379.15');
  await till.tap('订金抵扣');
  await till.tap(/^陈静 · DJ/);
  await till.tap('旧机抵扣');
  await till.tap(/^Mate 40/);
  await isDue('¥1,079.15');
  await till.tap('微信支付');
  await till.scan(sampleWechatCode('success'));
  await till.sees('收款成功');
  expect(await balances()).toEqual({ subsidy_office: 41985 });

  await till.tap('开发票');
  await till.tap('填写抬头');
  await till.fill({ 购买方姓名: '陈静' });
  await till.tap('确认开票');
  await till.sees('已开票');

  const [{ id: orderId }] = (await owner.call(api.listOrders, {})).items;
  await till.open(`/return/${orderId}`);
  await till.page.getByRole('checkbox', { name: shop.phone.name }).click();
  await till.text('顾客不要了').click();
  await till.tap('退款 ¥2,799.00');
  await till.sees(/^¥1,079\.15 已.*退回/);
  await till.passesAxe();

  expect(await balances()).toEqual(before);
  await expect
    .poll(() => server.nuonuo.invoices().map(({ fen }) => fen))
    .toEqual([279900, -279900]);
  expect(await owner.call(api.getTakings, { storeId })).toMatchObject({
    total: 279900,
    refunded: 279900,
  });
  expect((await owner.call(api.listCoupons, { customerId })).items).toMatchObject([
    { status: 'issued' },
  ]);
  expect(await shop.qty(shop.phone)).toBe(3);
});
