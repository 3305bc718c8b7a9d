import { api } from '@phone-retail/core';
import { PASSWORD } from '@phone-retail/server/testing';
import { expect, test } from './support/fixtures';

test('sign-in names each failure, in either language', async ({ shop, newBrowser }) => {
  const till = await newBrowser();
  await till.open(`/sign-in?company=${shop.company.code}`);
  await expect(till.field('公司代码')).toHaveValue(shop.company.code);
  await till.signIn(shop.company.code, shop.assistant.user.phone, 'wrong');
  await till.sees('公司代码、账号或密码不正确。');

  await shop.owner.call(api.updateUser, { userId: shop.assistant.id, active: false });
  await till.signIn(shop.company.code, shop.assistant.user.staffNo);
  await till.sees('账号已停用，请联系老板启用。');

  await till.page.context().setOffline(true);
  await till.text('English').click();
  await till.tap('Sign in');
  await till.sees('Sign-in unavailable, retry');
});

test('the owner adds a store, a role and a member of staff, who can then sign in', async ({
  shop,
  signedIn,
  newBrowser,
}) => {
  const owner = await signedIn(shop.owner, '/settings/stores');
  await owner.tap('新增门店');
  await owner.fill({ 门店名称: 'Store C' });
  await owner.tap('保存');
  await owner.sees('Store C');

  await owner.open('/settings/roles');
  await owner.tap('新增角色');
  await owner.fill({ 角色名称: '库管' });
  await owner.page.getByRole('checkbox', { name: '商品入库' }).click();
  await owner.tap('保存');
  await owner.sees('库管');

  await owner.open('/settings/staff');
  await owner.tap('新增员工');
  await owner.fill({ 姓名: '赵库管', 手机号: '139 0000 0000', 初始密码: PASSWORD });
  await owner.page.getByRole('combobox', { name: '角色' }).click();
  await owner.page.getByRole('radio', { name: '库管' }).click();
  await owner.tap('保存');
  await owner.sees('赵库管');

  const till = await newBrowser();
  await till.open('/');
  await till.signIn(shop.company.code, '13900000000');
  await till.sees('入库');
});

test('a changed role and a disabled account take effect on an open screen', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell');
  await shop.owner.call(api.updateRole, {
    roleId: shop.roles.assistant,
    permissions: ['stock.view'],
  });
  await expect(till.text('开单')).toHaveCount(0);
  await till.open('/sell');
  await till.sees('没有权限');
  await shop.owner.call(api.updateUser, { userId: shop.assistant.id, active: false });
  await till.sees('账号已停用，请联系老板启用。');
});

test('a colleague takes over the till by PIN, and the last user leaves no cost behind', async ({
  shop,
  signedIn,
}) => {
  await shop.assistant.call(api.setPin, { currentPassword: PASSWORD, pin: '135790' });
  const till = await signedIn(shop.owner, '/receiving');
  await till.scan(shop.phone.barcode);
  const stored = () =>
    till.page.evaluate(async () => {
      const settled = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const db = await settled(indexedDB.open('till'));
      return (await settled(db.transaction('entries').objectStore('entries').getAll())).join();
    });
  await expect.poll(stored).toContain('265000');

  await till.open('/account');
  await till.tap('换人收银');
  for (const digit of '135790') await till.tap(digit);
  await till.sees('我的今日销售额');
  await till.synced();
  expect(await stored()).toContain('299900');
  expect(await stored()).not.toContain('265000');
});

test('@payments the owner gives a store its own WeChat account, and tests the connection', async ({
  shop,
  server,
  signedIn,
}) => {
  const owner = await signedIn(shop.owner, '/settings/payments');
  await owner.tap(/门店自己的微信支付/);
  await owner.page.getByRole('combobox', { name: '适用门店' }).click();
  await owner.page.getByRole('radio', { name: 'Store B' }).click();
  const { appId, mchId, apiKey, certificate, privateKey } = server.wechat.account;
  await owner.fill({
    'App ID': appId,
    商户号: mchId,
    'APIv2 密钥': apiKey,
    商户证书: certificate,
    证书私钥: 'wrong',
  });
  await owner.tap('保存');
  await owner.sees(/^这个密钥无法使用/);
  await owner.fill({ 证书私钥: privateKey });
  await owner.tap('保存');
  await expect(owner.button('测试连接')).toHaveCount(3);
  await owner.button('测试连接').nth(1).click();
  await owner.sees('连接正常，密钥有效。');
});
