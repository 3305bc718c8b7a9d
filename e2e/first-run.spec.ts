import { I1, I1_SECOND, I2, PASSWORD } from '@phone-retail/server/testing';
import { expect, test } from './support/fixtures';

async function createCompany(till, more = {}) {
  await till.open('/');
  await till.fill({
    公司名称: 'Demo Mobile',
    首家门店名称: 'Store A',
    姓名: '王老板',
    手机号: '13800000000',
    密码: PASSWORD,
    ...more,
  });
  await till.tap('创建');
  const recoveryCode = await till.figure('recovery-code').textContent();
  await till.tap('我已记下');
  await till.synced();
  return recoveryCode;
}

test('check 1: a new company opens on ¥0 of sales and empty states', async ({ newBrowser }) => {
  const till = await newBrowser();
  await createCompany(till);
  for (const text of ['今日销售额', '¥0.00', '添加第一个商品', '还没有订单']) await till.sees(text);
  await till.goTo('开单');
  await till.sees('添加第一个商品');
});

test('Home leads a new owner to the first sale', async ({ newBrowser }) => {
  const till = await newBrowser();
  await createCompany(till);
  await till.tap('添加第一个商品');
  await till.fill({ 商品名称: '华为 Mate 70', 商品编码: 'M70', 零售价: '2999', 成本: '2650' });
  await till.tap('保存');

  await till.tap('把商品入库');
  await till.tap(/^华为 Mate 70/);
  await till.page.getByRole('switch', { name: /IMEI2/ }).click();
  await till.scan('869999010000018');
  await till.sees(/校验位不正确/);
  for (const code of [I1, I1_SECOND, I2, I2]) await till.scan(code);
  await till.sees(/已经扫过了/);
  await till.page.reload();
  await till.tap('确认入库 2 件');
  await till.sees('已入库 2 件');

  await till.open('/');
  await till.tap('开出第一单');
  await till.sees(/^库存 2/);
  await till.sellForCash(I1_SECOND, '¥2,999.00');
  await till.goTo('首页');
  await till.sees('¥2,999.00');
  await expect(till.text('三步开张')).toHaveCount(0);
});

test('from another machine it takes the set-up code, and plain http is explained', async ({
  newBrowser,
  server,
}) => {
  const till = await newBrowser({ url: server.url.replace('127.0.0.1', 'shop.test') });
  await createCompany(till, { 初始化码: server.setupCode });
  await till.sees('当前地址不是 HTTPS');
  await till.goTo('库存');
  await till.tap('用相机扫码');
  await till.sees('相机需要 HTTPS 地址');
});

test('an owner who has lost the password gets in with the recovery code', async ({
  newBrowser,
}) => {
  const till = await newBrowser();
  const recoveryCode = await createCompany(till);
  await till.open('/account');
  await till.tap('退出登录');
  await till.page.getByRole('dialog').getByRole('button', { name: '退出登录' }).click();
  await till.tap('忘记密码');
  await till.fill({ 手机号或工号: '1001', 恢复码: recoveryCode, 新密码: 'another horse' });
  await till.tap('重置密码');
  await till.tap('我已记下');
  await till.sees('今日销售额');
});
