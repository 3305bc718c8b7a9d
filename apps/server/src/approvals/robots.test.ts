import { api } from '@phone-retail/core';
import { expect, test } from 'vitest';
import { I1 } from '../testing';
import { eventually, expectRefusal, line, useShop } from '../testing/fixtures';

let shop, server;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.receive(shop.phone, [I1]);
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
