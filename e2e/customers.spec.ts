import { api } from '@phone-retail/core';
import { I1 } from '@phone-retail/server/testing';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, test } from './support/fixtures';

const addCustomer = (shop, name, phone) =>
  shop.assistant.call(api.createCustomer, { storeId: shop.storeA, name, phone });
const startCampaign = (shop, terms) =>
  shop.manager.call(api.createCampaign, {
    type: 'fixed',
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
    totalQty: 10,
    ...terms,
  });

test('check 7: a coupon with a minimum of ¥100 is rejected on an ¥80 order @customers', async ({
  shop,
  signedIn,
}) => {
  await shop.owner.call(api.updateProduct, { productId: shop.film.id, retailPrice: 8000 });
  await shop.owner.call(api.savePointsRule, { earnEvery: 100, pointValue: 1 });
  const { id: customerId } = await addCustomer(shop, '陈静', '13712345678');
  await shop.manager.call(api.adjustPoints, { customerId, points: 500, note: '入会' });
  const { id: campaignId } = await startCampaign(shop, {
    name: '满百减二十',
    value: 2000,
    minSpend: 10000,
  });
  await shop.manager.call(api.issueCoupon, { campaignId, customerId });

  const till = await signedIn(shop.assistant, '/sell');
  await till.scan(shop.film.barcode);
  await till.tap('选择顾客');
  await till.fill({ 搜索顾客: '5678' });
  await till.tap(/^陈静/);
  await till.tap(/^优惠券 1 张/);
  await till.sees('订单金额未达到这张券的最低消费。');
  await expect(till.page.getByRole('radio', { name: /^满百减二十/ })).toHaveCount(0);
  await till.tap('关闭');

  await till.scan(shop.film.barcode);
  await till.tap('使用');
  await till.page.getByRole('switch', { name: /^用 500 积分/ }).click();
  await till.charge();
  await till.tap('¥135.00');
  await till.sees('收款成功');
  await till.open(`/customers/${customerId}`);
  await till.sees('已核销');
  await expect(till.figure('points')).toHaveText('135');
});

test('check 8: a campaign sent to the VIP tag gives each of them a coupon @customers', async ({
  shop,
  signedIn,
}) => {
  const people = [
    await addCustomer(shop, '陈静'),
    await addCustomer(shop, '王强'),
    await addCustomer(shop, '刘敏'),
  ];
  const till = await signedIn(shop.manager, '/tags');
  await till.tap('新建标签');
  await till.fill({ 标签名称: 'VIP' });
  await till.tap('保存');
  await till.sees('0 人');

  await till.open('/customers');
  await till.tap('批量打标签');
  await till.text('陈静').click();
  await till.text('王强').click();
  await till.tap('给 2 人打标签');
  await till.page.getByRole('checkbox', { name: 'VIP' }).click();
  await expect(till.page.getByRole('checkbox', { name: 'VIP' })).toBeChecked();

  await till.open('/coupons/new');
  await till.fill({ 活动名称: '老客专享', 面额: '50' });
  await till.tap('创建活动');
  await till.tap('按标签发券');
  await till.page.getByRole('combobox', { name: /^标签/ }).click();
  await till.page.getByRole('checkbox', { name: 'VIP' }).click();
  await till.tap('完成');
  await expect(till.figure('head-count')).toHaveText('符合条件的顾客 2 人');
  await till.tap('确认发券');
  await till.sees('2 / 100');
  const held = await Promise.all(
    people.map(({ id }) => shop.manager.call(api.listCoupons, { customerId: id })),
  );
  expect(held.map(({ items }) => items.length)).toEqual([1, 1, 0]);
});

test('@customers offline, a customer is looked up and a new member buys at the member price', async ({
  shop,
  signedIn,
}) => {
  await shop.owner.call(api.updateProduct, { productId: shop.phone.id, memberPrice: 289900 });
  await addCustomer(shop, '王强', '13800005678');
  const till = await signedIn(shop.assistant, '/sell');
  await till.scan(I1);
  await till.tap('选择顾客');
  await till.sees('王强');
  await till.goOffline();
  await till.fill({ 搜索顾客: 'wq' });
  await till.sees('138****5678');

  await till.fill({ 搜索顾客: '13712345678' });
  await till.tap('新增顾客');
  await till.fill({ 顾客姓名: '陈静' });
  await till.tap('保存');
  await till.sees(/^137\*{4}5678/);
  await till.charge();
  await till.tap('¥2,899.00');
  await till.sees('收款成功');

  await till.goOnline();
  await till.synced();
  const { items } = await shop.manager.call(api.listOrders, { q: '13712345678' });
  expect([
    items.map(({ total }) => total),
    (await shop.manager.call(api.listFlags, {})).items,
  ]).toEqual([[289900], []]);
});

test('@customers one customer, from the poster to sign-up, a mall order, a chat, pickup and redemption', async ({
  shop,
  signedIn,
  newBrowser,
}) => {
  const welcome = await startCampaign(shop, { name: '新人礼', value: 20000, minSpend: 200000 });
  await shop.owner.call(api.saveMallSettings, {
    open: true,
    title: '星辰商城',
    notice: '正品行货，到店验机',
    look: 'red',
    holdHours: 24,
    welcomeCampaignId: welcome.id,
  });
  await shop.owner.call(api.publishProducts, {
    productIds: [shop.phone.id, shop.film.id],
    published: true,
  });
  const till = await signedIn(shop.assistant, '/posters', { deviceScaleFactor: 2 });
  const poster = PNG.sync.read(await till.figure('poster').screenshot());

  const phone = await newBrowser();
  await phone.page.goto(jsQR(poster.data, poster.width, poster.height).data);
  await phone.fill({ 称呼: '陈静', 手机号: '13712345678' });
  await phone.passesAxe();
  await phone.tap('加入会员');
  await phone.sees('新人礼');
  await till.sees('新增 1 人');

  await phone.goTo('商城');
  await phone.passesAxe();
  await phone.text('华为 Mate 70').click();
  await phone.passesAxe();
  await phone.tap('预订，到店自提');
  const pickupCode = await phone.text(/^M-\w{6}$/).innerText();
  await phone.passesAxe();
  await phone.goTo('咨询');
  await phone.fill({ 留言: '下午去取可以吗' });
  await phone.tap('发送');

  await till.open('/messages');
  await till.tap(/^陈静/);
  await till.text('好的，已为您留货。').click();
  await till.tap('发送');
  await till.passesAxe();
  await phone.sees(/好的，已为您留货。$/);

  await till.goTo('开单');
  await till.fill({ 搜索或扫码: pickupCode });
  await till.field('搜索或扫码').press('Enter');
  await till.tap('使用');
  await till.charge();
  await till.tap('¥2,799.00');
  await till.sees('收款成功');
  await phone.goTo('我的');
  await phone.sees('已完成');
  expect(await shop.manager.call(api.getCampaign, { campaignId: welcome.id })).toMatchObject({
    claimedQty: 1,
    redeemedQty: 1,
    broughtIn: 279900,
  });
});
