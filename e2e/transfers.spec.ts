import { api } from '@phone-retail/core';
import { I1, I2, I3, I4 } from '@phone-retail/server/testing';
import { expect, test } from './support/fixtures';

test('@stock goods added after a lost reply are not lost with it', async ({ shop, signedIn }) => {
  const sender = await signedIn(shop.manager, '/transfers/new?direction=out');
  await expect(sender.field('搜索或扫码')).toBeEditable();
  await sender.scan(I1);
  const loseReply = (route) => route.fetch().then(() => route.fulfill({ status: 502 }));
  await sender.page.route('**/api/transfers', loseReply, { times: 1 });
  const lost = sender.page.waitForResponse((response) => response.status() === 502);
  await sender.tap('确认发货 1 件');
  await lost;

  await sender.page.reload();
  await expect(sender.field('搜索或扫码')).toBeEditable();
  await sender.synced();
  await sender.scan(shop.film.barcode);
  await sender.tap('确认发货 2 件');
  await sender.sees(/^这张单在最后几处修改之前已经提交/);
  await sender.open('/transfers/new?direction=out');
  await sender.tap('确认发货 1 件');
  await expect.poll(() => shop.qty(shop.film)).toBe(9);
  expect(await shop.qty(shop.phone)).toBe(2);
});

test('@stock a short transfer is received in part, its rest is written off, and is found again', async ({
  shop,
  signedIn,
}) => {
  await shop.receive(shop.phone, [I4]);
  const atB = await shop.hire('赵敏', shop.roles.assistant, [shop.storeB]);
  const sender = await signedIn(shop.manager, '/transfers');
  const receiver = await signedIn(atB, '/transfers');

  await receiver.tap('向他店要货');
  await receiver.tap(/^华为 Mate 70/);
  await receiver.fill({ '华为 Mate 70的数量': '3' });
  await receiver.passesAxe();
  await receiver.tap('申请调拨 3 件');
  await receiver.sees('等待Store A审批。');

  await sender.sees('待审批');
  await sender.passesAxe();
  await sender.tap(/^华为 Mate 70/);
  await sender.tap('同意');
  await sender.tap('扫码发货');
  await sender.sees('0 / 3');
  for (const imei of [I1, I2, I3, I4]) await sender.scan(imei);
  await sender.sees(/^超出了这张调拨单的数量/);
  await sender.tap('确认发货 3 / 3');

  await receiver.tap('扫码收货');
  await receiver.sees('0 / 3');
  await receiver.scan(I1);
  await receiver.scan(I4);
  await receiver.sees(/^这张调拨单没有待处理的此商品/);
  await receiver.page.reload();
  await receiver.sees('1 / 3');
  await receiver.scan(I2);
  await receiver.passesAxe();
  await receiver.tap('确认收货 2 / 3');
  await receiver.tap('按 2 件确认');
  await sender.sees('还有 1 件在途');
  expect(await shop.qty(shop.phone, shop.storeB)).toBe(2);

  const [{ id }] = (await atB.call(api.listTransfers, {})).items;
  await receiver.open(`/transfers/${id}`);
  await expect(receiver.text(/¥/)).toHaveCount(0);
  await receiver.passesAxe();
  await receiver.tap('在途报损');
  await receiver.fill({ 报损原因: '箱内少一台' });
  await receiver.tap('申请报损 1 件');
  await sender.sees(/箱内少一台$/);
  await sender.tap('同意');
  await receiver.sees('已完成');

  await receiver.open('/adjustments');
  await receiver.tap('新建调整单');
  await receiver.tap(/^报溢找回/);
  await expect(receiver.field('搜索或扫码')).toBeEditable();
  await receiver.scan(I3);
  await receiver.tap('申请调整 1 件');
  await receiver.sees('待审批');
  await receiver.passesAxe();
  const [request] = (await shop.owner.call(api.listApprovals, { status: 'pending' })).items;
  await shop.owner.call(api.decideApproval, { approvalId: request.id, status: 'approved' });
  await receiver.sees('已调整');
  expect(await shop.qty(shop.phone, shop.storeB)).toBe(3);
});
