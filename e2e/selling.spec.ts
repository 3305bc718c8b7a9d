import { api } from '@phone-retail/core';
import { I1, I2, I4, PASSWORD } from '@phone-retail/server/testing';
import { samplePaymentCode, sampleWechatCode } from '@phone-retail/stand-ins';
import { expect, test } from './support/fixtures';

const PHONE = '华为 Mate 70';

const cartLines = (till) => till.button(/^移除/);

async function askForTenPercent(till) {
  await till.scan(I1);
  await till.discount(PHONE, '10');
  await till.tap('收款');
  await till.sees('待审批');
}

async function openRequest(manager) {
  await manager.tap(/^张小芳申请优惠 ¥299.90/);
  await manager.sees('毛利');
}

test('check 2: scanning a barcode gives one line at ¥2,999.00', async ({ shop, signedIn }) => {
  const till = await signedIn(shop.assistant, '/sell');
  await till.scan(shop.phone.barcode);
  await till.tap(new RegExp(`^${I2}`));
  await expect(cartLines(till)).toHaveCount(1);
  await expect(till.figure('cart-total')).toHaveText('¥2,999.00');
});

test('check 3: 10 % off awaits approval, and the manager sees it', async ({ shop, signedIn }) => {
  const manager = await signedIn(shop.manager, '/approvals');
  await askForTenPercent(await signedIn(shop.assistant, '/sell'));
  await openRequest(manager);
  expect((await shop.manager.call(api.listOrders, {})).items).toMatchObject([
    { status: 'awaiting_approval', total: 269910 },
  ]);
});

test("check 4: an approval reaches the assistant's device within 5 s", async ({
  shop,
  signedIn,
}) => {
  const manager = await signedIn(shop.manager, '/approvals');
  const till = await signedIn(shop.assistant, '/sell');
  await askForTenPercent(till);
  await openRequest(manager);
  await manager.tap('同意');
  await till.sees('实收现金', 5000);
  await expect(till.figure('display')).toHaveText('¥2,699.10');
});

test('check 5: Alipay pays the order, and stock falls from 3 to 2', async ({
  shop,
  server,
  signedIn,
}) => {
  const manager = await signedIn(shop.manager, '/stock');
  await manager.scan(shop.phone.barcode);
  await expect(manager.figure('qty-here')).toHaveText('3');

  const till = await signedIn(shop.assistant, '/sell');
  await till.scan(I1);
  await till.charge();
  await till.scan(samplePaymentCode());
  await till.sees('收款成功');
  expect(server.alipay.trades()).toMatchObject([{ status: 'SUCCESS', amount: '2999.00' }]);
  await expect(manager.figure('qty-here')).toHaveText('2');
});

test('check 10: Stock shows cost to a manager and not to an assistant', async ({
  shop,
  signedIn,
}) => {
  const manager = await signedIn(shop.manager, '/stock');
  await manager.scan(I1);
  await manager.sees('成本 ¥2,650.00');

  const till = await signedIn(shop.assistant, '/stock');
  await till.scan(I1);
  await till.sees(I2);
  await expect(till.page.locator('body')).not.toContainText(/成本|2,650/);
});

test('a cash sale takes three taps and shows the change', async ({ shop, signedIn }) => {
  const till = await signedIn(shop.assistant, '/sell');
  await till.field('搜索或扫码').fill('ghm');
  await till.field('搜索或扫码').press('Enter');
  await till.tap('收款');
  await till.tap('¥50.00');
  await till.sees('找零');
  await expect(till.figure('display')).toHaveText('¥1.00');
  await till.tap('下一单');
  await till.sees(/^库存 9/);
});

test('@payments a failed code, then part cash, then a WeChat customer typing the password', async ({
  shop,
  server,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell');
  await till.scan(I1);
  await till.charge();
  await till.scan(samplePaymentCode('fail'));
  await till.sees('未付款');

  await till.tap('其他金额');
  await till.fill({ 实收现金: '1000' });
  await till.tap('先收部分现金');
  await expect(till.figure('display')).toHaveText('¥1,999.00');

  await till.scan(sampleWechatCode());
  await till.sees('等待顾客输入密码');
  await till.page.reload();
  await till.sees('等待顾客输入密码');
  server.wechat.settle();
  await till.sees('收款成功');
});

test('@payments a pending payment is cancelled before cash is taken', async ({
  shop,
  server,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell');
  server.alipay.setMode('PENDING');
  await till.scan(I1);
  await till.charge();
  await till.scan(samplePaymentCode());
  await till.tap('撤销，换种方式付款');
  await till.tap('撤销付款');
  await till.tap('¥2,999.00');
  await till.sees('收款成功');
  expect(server.alipay.trades()).toMatchObject([{ status: 'CLOSED' }]);
});

test('a rejection shows its note, and the manager then approves at the till by PIN', async ({
  shop,
  signedIn,
}) => {
  await shop.manager.call(api.setPin, { currentPassword: PASSWORD, pin: '482913' });
  const till = await signedIn(shop.assistant, '/sell');
  await askForTenPercent(till);
  const [{ id }] = (await shop.manager.call(api.listApprovals, {})).items;
  await shop.manager.call(api.decideApproval, {
    approvalId: id,
    status: 'rejected',
    note: '最多九四折',
  });
  await till.sees('最多九四折');

  await till.tap('返回修改');
  await till.discount(PHONE, '6');
  await till.tap('收款');
  await till.tap('店长现场授权');
  for (const digit of '482913') await till.tap(digit);
  await till.sees('实收现金');
  await expect(till.figure('display')).toHaveText('¥2,819.06');
});

test('an order is rounded down, parked, resumed on another till, and its draft deleted', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell');
  await till.scan(I1);
  await till.tap('改价/抹零');
  await till.tap('抹零至 ¥2,990.00');
  await till.tap('挂单');
  await till.sees('已挂单');

  const other = await signedIn(shop.manager, '/sell');
  await other.tap('取单 1');
  await other.page.getByRole('dialog').getByText(PHONE).click();
  await expect(other.figure('cart-total')).toHaveText('¥2,990.00');

  await till.goTo('订单');
  await till.text('¥2,990.00').click();
  await till.tap('删除');
  await till.page.getByRole('dialog').getByRole('button', { name: '删除' }).click();
  await till.sees('还没有订单');
});

test('goods that the books lack: an accessory after a confirmation, a phone once received', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.manager, '/sell');
  await till.scan(shop.cable.barcode);
  await till.scan(I4);
  await till.page.getByRole('dialog').getByText(PHONE).click();
  await expect(cartLines(till)).toHaveCount(2);
  await till.tap('收款');
  await till.tap('继续销售');
  await till.tap('¥3,038.00');
  await till.sees('收款成功');
  expect([await shop.qty(shop.cable), await shop.qty(shop.phone)]).toEqual([-1, 3]);
});

test('a gun under an input method, or ending in Tab, gives one line and never lands in a price', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.assistant, '/sell');
  await till.scan(I1, { underInputMethod: true });
  await till.scan(I1, { suffix: 'Tab' });
  await till.sees(/已经扫过了/);
  await till.scan(I2.slice(4));
  await till.sees(/本店没有编码为/);
  await expect(cartLines(till)).toHaveCount(1);

  await till.tap(new RegExp(`^${PHONE} ${I1}`));
  await till.field('单价').click();
  await till.scan(shop.film.barcode);
  await expect(till.field('单价')).toHaveValue('2999.00');
  await till.tap('确定');
  await expect(till.figure('cart-total')).toHaveText('¥3,048.00');
});

test('without the camera, typing is offered, full-width digits too', async ({ shop, signedIn }) => {
  const till = await signedIn(shop.assistant, '/sell');
  await till.tap('用相机扫码');
  await till.sees(/未获得相机权限|相机无法启动/);
  await till.fill({ 手动输入: '８６９９９９０１０００００１９' });
  await till.tap('使用此码');
  await till.sees('已选 1 件，¥2,999.00');
});
