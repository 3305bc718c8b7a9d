import { api, MINUTE } from '@phone-retail/core';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { I1, openCompany, PASSWORD } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';

let shop, server;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.owner.call(api.receiveStock, {
    storeId: shop.storeA,
    lines: [{ productId: shop.phone.id, qty: 1, unitCost: 265000, units: [{ imei: I1 }] }],
  });
});

const log = async (filter, person = shop.owner) =>
  (await person.call(api.listAudit, { from: '2020-01-01', to: '2099-01-01', ...filter })).items;

const titlesFound = async (q, person) => (await log({ q }, person)).map(({ title }) => title);
const detailsOf = ({ details }) => details.map(({ label, text }) => `${label} ${text}`.trim());

test('the log says who changed what and on which device, in Chinese and with no secret', async () => {
  await shop.owner.call(api.updateProduct, { productId: shop.film.id, retailPrice: 5900 });
  const [change] = await log({ action: 'updateProduct' });
  expect(change).toMatchObject({
    title: '修改商品',
    subject: '钢化膜',
    userId: shop.owner.id,
    deviceName: `Test till ${shop.owner.device.receiptPrefix}`,
  });
  expect(detailsOf(change)).toEqual(['商品 钢化膜', '零售价 ¥59.00']);

  const [receipt] = await log({ action: 'receiveStock' });
  expect(detailsOf(receipt)).toEqual(
    expect.arrayContaining(['门店 Store A', '明细', '进价 ¥2,650.00', `串码 ${I1}`]),
  );
  expect(JSON.stringify(await log({ limit: 200 }))).not.toContain(PASSWORD);
});

test("it is searched by part of a title, a record's or a person's name, or a code", async () => {
  await shop.owner.call(api.updateProduct, { productId: shop.film.id, retailPrice: 5900 });
  await shop.assistant.call(api.createCustomer, { storeId: shop.storeA, name: '陈静' });
  expect(await titlesFound('钢化')).toEqual(['修改商品', '新增商品']);
  expect(await titlesFound('修改')).toEqual(['修改商品']);
  expect(await titlesFound('小芳')).toContain('新增顾客');
  expect(await titlesFound(I1)).toEqual(['入库']);
  expect(await titlesFound('%')).toEqual([]);
});

test('a reader who may not see costs can neither read one nor search for it', async () => {
  const role = await shop.owner.call(api.createRole, {
    name: '内审',
    permissions: ['audit.view'],
    maxDiscountPct: 0,
  });
  const auditor = await shop.hire('内审', role.id);
  expect(JSON.stringify(await log({ limit: 200 }, auditor))).not.toMatch(/2,650|265000/);
  expect(await titlesFound('265000')).toContain('入库');
  expect(await titlesFound('265000', auditor)).toEqual([]);
  await expectRefusal(auditor.call(api.createDownload, {}), 'forbidden');
});

test("it keeps neither a customer's name nor a number that an export searched for", async () => {
  const customer = { name: '陈静', phone: '13712345678' };
  await shop.assistant.call(api.createCustomer, { storeId: shop.storeA, ...customer });
  const filters = [{ name: 'q', value: customer.phone }];
  await shop.owner.call(api.exportList, { list: 'exportCustomers', filters });

  const stored = JSON.stringify(await server.sql('select action, input from audit_log'));
  expect(stored).toContain('exportList');
  expect(stored).not.toMatch(/陈静|13712345678/);
});

test('a device that is signed out can do nothing more', async () => {
  const { owner, assistant } = shop;
  await owner.call(api.revokeDevice, { deviceId: assistant.device.id });
  await expectRefusal(assistant.call(api.listTasks, {}), 'unauthenticated');
});

test("the owner's download holds the company's data in the clear, and no key and no other company", async () => {
  const outsiders = await openCompany(server);
  await shop.assistant.call(api.createCustomer, {
    storeId: shop.storeA,
    name: '陈静',
    phone: '13712345678',
  });
  await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.phone, { imei: I1 })],
    payments: [cash(299900)],
  });
  const { path } = await shop.owner.call(api.createDownload, {});

  const files = unzipSync(new Uint8Array(await (await fetch(server.url + path)).arrayBuffer()));
  const all = Object.values(files)
    .map((file) => strFromU8(file))
    .join('');
  expect(JSON.parse(strFromU8(files['orders.jsonl']))).toMatchObject({ total: 299900 });
  expect(all).toContain('13712345678');
  expect(all).not.toMatch(
    new RegExp(`${outsiders.company.id}|\\$2b\\$|PRIVATE KEY|${server.wechat.account.apiKey}`),
  );

  const elsewhere = path.replace(shop.company.id, outsiders.company.id);
  expect((await fetch(server.url + elsewhere)).status).toBe(401);
  server.clock.advance(6 * MINUTE);
  expect((await fetch(server.url + path)).status).toBe(401);
});
