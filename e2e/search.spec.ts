import { api } from '@phone-retail/core';
import { I1 } from '@phone-retail/server/testing';
import { expect, test } from './support/fixtures';

test('one box finds a product, an IMEI, an order and a customer', async ({ shop, signedIn }) => {
  const { assistant, storeA: storeId } = shop;
  await assistant.call(api.createCustomer, { storeId, name: '陈静', phone: '13912345678' });
  const order = await assistant.call(api.createOrder, {
    storeId,
    lines: [{ productId: shop.phone.id, qty: 1, imei: I1 }],
    payments: [{ method: 'cash', amount: 299900 }],
  });
  const till = await signedIn(assistant);
  await till.tap('搜索');
  const finds = async (typed, row) => {
    await till.fill({ 搜索或扫码: typed });
    await expect(till.button(row)).toBeVisible();
  };
  await finds('hw', /^华为 Mate 70 HW/);
  await finds(I1.slice(-6), new RegExp(`^${I1}`));
  await finds('5678', /^陈静/);
  await till.fill({ 搜索或扫码: '' });
  await till.scan(order.number);
  await till.tap(new RegExp(order.number));
  await expect(till.page).toHaveURL(new RegExp(`/orders/${order.id}`));
});
