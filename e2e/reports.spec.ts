import { api } from '@phone-retail/core';
import { I1, I2 } from '@phone-retail/server/testing';
import { readFile } from 'node:fs/promises';
import readWorkbook from 'read-excel-file/node';
import { expect, test } from './support/fixtures';

const sell = (shop, person, product, more = {}, storeId = shop.storeA) =>
  person.call(api.createOrder, {
    storeId,
    lines: [{ productId: product.id, qty: 1, ...more }],
    payments: [{ method: 'cash', amount: product.retailPrice }],
  });

const choose = (till, name) =>
  till.page.getByRole('radio', { name, exact: true }).filter({ visible: true }).click();

/** A table's row on a computer, and a list's row on a phone. The chart's bars come before either. */
const rowOf = (till, name) =>
  till.page.getByRole('row', { name }).filter({ visible: true }).or(till.button(name)).last();

test('@management @tour the owner reads a report, opens the orders behind it, prints and exports it', async ({
  shop,
  signedIn,
}) => {
  await sell(shop, shop.assistant, shop.phone, { imei: I1 });
  const film = await sell(shop, shop.manager, shop.film);
  const till = await signedIn(shop.owner, '/reports');
  await expect(till.button(/^净销售额/)).toContainText('¥3,048.00');
  await expect(till.button(/^毛利/)).toContainText('¥390.00');

  await shop.owner.call(api.createRefund, {
    orderId: film.id,
    lines: [{ orderLineId: film.lines[0].id, qty: 1 }],
  });
  await expect(till.button(/^净销售额/)).toContainText('¥2,999.00');
  await till.tap(/^退款/);
  await till.sees(shop.film.name);
  await expect(till.text(shop.phone.name)).toHaveCount(0);
  await till.tap('返回');

  await choose(till, '商品');
  await expect(till.page.getByRole('group', { name: '净销售额图表' })).toContainText(
    shop.phone.name,
  );
  await till.passesAxe();
  await rowOf(till, new RegExp(`^${shop.phone.name}`)).click();
  await expect(till.page.getByRole('heading', { name: shop.phone.name })).toBeVisible();
  await rowOf(till, /已收款/).click();
  await till.sees(new RegExp(I1));
  await till.tap('返回');
  await till.tap('返回');

  await till.tap('打印');
  const printed = till.page.frameLocator('iframe').locator('body');
  await expect(printed).toContainText(`${shop.phone.name}¥2,999.00¥2,999.00¥0.00¥0.00¥349.001`);

  const download = till.page.waitForEvent('download');
  await till.tap('导出 Excel');
  const [{ data }] = await readWorkbook(await readFile(await (await download).path()));
  expect(data).toEqual([
    ['商品名称', '销售总额', '优惠', '退款', '净销售额', '毛利', '销量', '退货数量'],
    [shop.phone.name, 2999, 0, 0, 2999, 349, 1, 0],
    [shop.film.name, 49, 0, 49, 0, 0, 1, 1],
  ]);

  await till.page.getByRole('combobox', { name: '时间范围' }).click();
  await choose(till, '昨天');
  await till.sees('这段时间没有销售');
  await till.page.reload();
  await till.sees('这段时间没有销售');

  await choose(till, '库存报表');
  await till.sees('¥5,380.00');
  await till.passesAxe();
});

test("@management a manager sets a target, and the assistant's Home follows their own sales", async ({
  shop,
  signedIn,
}) => {
  const manager = await signedIn(shop.manager, '/reports?view=targets');
  await manager.tap(new RegExp(`^${shop.assistant.user.name}`));
  await manager.fill({ 净销售额目标: '10000' });
  await manager.tap('保存');
  await manager.sees('0%');

  const assistant = await signedIn(shop.assistant);
  await sell(shop, shop.manager, shop.film);
  await sell(shop, shop.assistant, shop.phone, { imei: I1 });
  await assistant.sees('已完成 ¥2,999.00 / 目标 ¥10,000.00');
  await expect(assistant.button('今天 ¥2,999.00')).toBeVisible();
  await assistant.tap(/^我的今日销售额/);
  await expect(assistant.button(/^净销售额/)).toContainText('¥2,999.00');
  await expect(assistant.text(/毛利|库存报表/)).toHaveCount(0);
});

test('@management Home ranks the stores and lists what needs the owner', async ({
  shop,
  signedIn,
}) => {
  const till = await signedIn(shop.owner);
  await shop.receive(shop.charger, 1, shop.storeB);
  await sell(shop, shop.assistant, shop.film);
  await sell(shop, shop.owner, shop.charger, {}, shop.storeB);
  await shop.manager.call(api.createTasks, {
    title: '核对样机串码',
    dueDate: '2026-01-01',
    storeIds: [shop.storeA],
  });
  await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [{ productId: shop.phone.id, qty: 1, imei: I2, discountPct: 10 }],
  });

  await expect(till.button(/^1\. Store B/)).toContainText('¥199.00');
  await expect(till.button(/^2\. Store A/)).toContainText('¥49.00');
  await till.sees('已逾期的任务');
  await till.passesAxe();
  await till.tap(/^申请待我审批/);
  await expect(till.page).toHaveURL(/approvals/);
});
