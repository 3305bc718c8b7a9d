import { api, MINUTE } from '@phone-retail/core';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { I1, openCompany, PASSWORD } from '../testing';
import { cash, eventually, expectRefusal, line, useShop } from '../testing/fixtures';

let shop, server;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.receive(shop.phone, [I1]);
});

const log = async (filter, person = shop.owner) =>
  (await person.call(api.listAudit, { from: '2020-01-01', to: '2099-01-01', ...filter })).items;

test("the log says who changed what and on which device, and is searched by a record's name", async () => {
  await shop.owner.call(api.updateProduct, {
    productId: shop.film.id,
    retailPrice: 5900,
    cost: 777,
  });
  const [entry, ...earlier] = await log({ q: '钢化膜' });
  expect(entry).toMatchObject({
    action: 'updateProduct',
    userId: shop.owner.id,
    deviceName: `Test till ${shop.owner.device.receiptPrefix}`,
    names: [{ name: '钢化膜' }],
  });
  expect([JSON.parse(entry.input).cost, earlier.map(({ action }) => action)]).toEqual([
    777,
    ['createProduct'],
  ]);
  expect(JSON.stringify(await log({ limit: 200 }))).not.toContain(PASSWORD);

  const role = await shop.owner.call(api.createRole, {
    name: '内审',
    permissions: ['audit.view'],
    maxDiscountPct: 0,
  });
  const auditor = await shop.hire('内审', role.id);
  expect([
    JSON.parse((await log({ action: 'updateProduct' }, auditor))[0].input),
    await log({ q: '"cost":777' }, auditor),
  ]).toEqual([{ productId: shop.film.id, retailPrice: 5900 }, []]);
  await expectRefusal(auditor.call(api.createDownload, {}), 'forbidden');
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

test("a request and its decision reach the store's robots, without the margin", async () => {
  const { wecom, dingtalk, heard } = server.robots;
  await expectRefusal(
    shop.owner.call(api.addRobot, { webhook: 'http://127.0.0.1/send?key=1' }),
    'invalid_input',
  );
  await shop.owner.call(api.addRobot, { ...wecom, storeId: shop.storeB });
  await shop.owner.call(api.addRobot, dingtalk);

  const { approvalId, number } = await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.phone, { imei: I1, discountPct: 10 })],
  });
  await eventually(server, () => heard).toEqual([
    { kind: 'dingtalk', text: `【待审批】Store A 张小芳 申请优惠 ¥299.90（${number}）` },
  ]);
  await shop.manager.call(api.decideApproval, { approvalId, status: 'approved' });
  await eventually(server, () => heard[1]?.text).toMatch(/^【已同意】.*李店长$/);

  const { id: robotId } = await shop.owner.call(api.addRobot, {
    ...dingtalk,
    signingSecret: 'SECwrong',
  });
  expect(await shop.owner.call(api.testRobot, { robotId })).toEqual({ works: false });
});
