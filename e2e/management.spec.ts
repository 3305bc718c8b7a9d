import { addMonths, api, dayOf, DEFAULT_TIME_ZONE, monthOf } from '@phone-retail/core';
import { I1, I2 } from '@phone-retail/server/testing';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';

const choose = (till, name) =>
  till.page.getByRole('radio', { name, exact: true }).filter({ visible: true }).click();
async function select(till, label, option) {
  await till.page.getByRole('combobox', { name: label }).click();
  await choose(till, option);
}
/** A row of a list on a phone, or of a table on a computer. */
const openRow = (till, text) => till.text(text).first().click();
const sale = ({ storeA, phone }, imei, more) => ({
  storeId: storeA,
  lines: [{ productId: phone.id, qty: 1, imei, ...more }],
});

test('check 12: the assignee sets 50 %, and the manager sees it doing @management', async ({
  shop,
  signedIn,
}) => {
  const [manager, till] = await Promise.all([
    signedIn(shop.manager, '/tasks'),
    signedIn(shop.assistant, '/tasks'),
  ]);
  await manager.tap('布置任务');
  await manager.fill({ 任务内容: '回访老顾客' });
  await select(manager, '负责人', '张小芳');
  await manager.tap('布置');
  await manager.sees('0%');

  await openRow(till, '回访老顾客');
  await choose(till, '50%');
  await expect(till.figure('task-progress')).toHaveText('50%');
  await manager.sees('50%');
  await openRow(manager, '回访老顾客');
  await expect(manager.figure('task-progress')).toHaveText('50%');
  await manager.sees('进行中');
  await manager.passesAxe();

  await expect(till.button('删除任务')).toHaveCount(0);
  await manager.tap('删除任务');
  await manager.tap('删除');
  await manager.sees('这里没有任务');
  await till.sees(/不存在/);
});

test('an update with a photo, made offline, survives a restart and arrives @management', async ({
  shop,
  signedIn,
}) => {
  const task = { title: '更换海报', dueDate: '2099-01-01', storeIds: [shop.storeA] };
  const [{ id: taskId }] = (await shop.manager.call(api.createTasks, task)).items;
  const till = await signedIn(shop.assistant, `/tasks/${taskId}`);
  await till.sees('还没有进展');
  await till.installed();
  await till.goOffline();

  await till.tap('写进展');
  await till.fill({ 留言: '已贴好', 进度: '100' });
  const create = { width: 3000, height: 2000, channels: 3, background: '#3b6ea5' };
  const buffer = await sharp({ create }).png().toBuffer();
  const [chooser] = await Promise.all([
    till.page.waitForEvent('filechooser'),
    till.tap('添加照片'),
  ]);
  await chooser.setFiles({ name: 'poster.png', mimeType: 'image/png', buffer });
  await expect(till.button('查看照片')).toBeVisible();
  await till.tap('发送');
  await till.sees('未同步');

  await till.open('/queue');
  await till.tap(/^更换海报/);
  await expect(till.figure('task-progress')).toHaveText('100%');
  await till.tap('查看照片');
  await till.goOnline();
  await expect
    .poll(() => shop.manager.call(api.getTask, { taskId }))
    .toMatchObject({ status: 'done', comments: [{ text: '已贴好', hasPhoto: true }] });
});

test('a backdated rule makes a statement, which is closed and gives away no cost @management', async ({
  shop,
  server,
  signedIn,
}) => {
  const now = server.clock.now().getTime();
  const month = addMonths(monthOf(dayOf(now, DEFAULT_TIME_ZONE)), -1);
  await shop.owner.call(api.updateProduct, { productId: shop.phone.id, category: '手机' });
  server.clock.set(Date.parse(`${month}-15T12:00:00+08:00`));
  await shop.assistant.call(api.createOrder, {
    ...sale(shop, I1),
    payments: [{ method: 'cash', amount: 299900 }],
  });
  server.clock.set(now);

  const owner = await signedIn(shop.owner, '/commission');
  await owner.tap('提成规则');
  await owner.tap('新增规则');
  await select(owner, '分类', '手机');
  await choose(owner, '按毛利');
  await owner.fill({ 提成比例: '10' });
  await owner.page.getByRole('combobox', { name: '开始日期' }).click();
  await owner.tap('上个月');
  await owner.tap(`${month}-10`);
  await owner.tap('保存');
  await owner.sees('毛利的 10%');
  await owner.tap('返回');
  await owner.tap('查看');
  await expect(owner.figure('commission-total')).toHaveText('¥34.90');

  const till = await signedIn(shop.assistant, '/commission');
  await till.tap('上个月');
  await till.sees('按毛利计算的提成会在月结后一次计入。');
  await expect(till.figure('commission-earned')).toHaveText('¥0.00');

  await owner.tap('月结');
  await owner.page
    .getByRole('alertdialog')
    .or(owner.page.getByRole('dialog'))
    .getByRole('button', { name: '月结' })
    .click();
  await expect(till.figure('commission-earned')).toHaveText('¥34.90');
  await expect(till.text(shop.phone.name)).toHaveCount(0);
  await till.passesAxe();

  await owner.tap(/^张小芳/);
  await owner.sees(shop.phone.name);
  const [download] = await Promise.all([
    owner.page.waitForEvent('download'),
    owner.tap('导出 Excel'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^提成明细 .*\.xlsx$/);
});

test('the owner finds who changed a price, and downloads all data @management', async ({
  shop,
  signedIn,
}) => {
  await shop.owner.call(api.updateProduct, { productId: shop.film.id, retailPrice: 5900 });
  const till = await signedIn(shop.owner, '/settings');
  await till.tap('操作日志');
  await till.sees(/新增员工$/);
  await till.fill({ '操作、名称、单号或串码': '钢化' });
  await expect(till.text(/新增员工$/)).toHaveCount(0);
  await openRow(till, /修改商品$/);
  await till.sees('¥59.00');
  await till.sees(`Test till ${shop.owner.device.receiptPrefix}`);
  await till.passesAxe();
  await till.tap('关闭');

  await till.open('/settings/download');
  const [download] = await Promise.all([
    till.page.waitForEvent('download'),
    till.tap('下载全部数据'),
  ]);
  expect([download.suggestedFilename(), await download.failure()]).toEqual([
    'company-data.zip',
    null,
  ]);
});

test('a request reaches the approver and the group, and its decision the asker @management', async ({
  shop,
  server,
  signedIn,
}) => {
  const [owner, till] = await Promise.all([
    signedIn(shop.owner, '/settings/robots'),
    signedIn(shop.assistant, '/approvals'),
  ]);
  await owner.tap('添加机器人');
  await owner.fill({
    'Webhook 地址': server.robots.dingtalk.webhook,
    加签密钥: server.robots.dingtalk.signingSecret,
  });
  await owner.tap('保存');
  await owner.sees('钉钉');

  await shop.assistant.call(api.createOrder, sale(shop, I2, { discountPct: 10 }));
  await owner.tap('查看');
  await till.sees(/^张小芳.*¥299.90/);
  await expect.poll(() => server.robots.heard[0]?.text).toMatch(/^【待审批】/);
  await owner.sees('毛利');
  await owner.fill({ 审批意见: '太低了' });
  await Promise.all([till.sees(/驳回了你的申请 · 太低了$/), owner.tap('驳回')]);
});
