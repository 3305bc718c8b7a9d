import AxeBuilder from '@axe-core/playwright';
import { addDays, api, dayOf, DEFAULT_TIME_ZONE } from '@phone-retail/core';
import { I1 } from '@phone-retail/server/testing';
import { samplePaymentCode, sampleWechatCode } from '@phone-retail/stand-ins';
import { expect, test } from './support/fixtures';

async function expectAccessible({ page }) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
}

async function upload(till, name: string, buffer: Buffer) {
  const choosing = till.page.waitForEvent('filechooser');
  await till.tap('上传账单');
  await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('@payments the owner fetches and uploads bills, and explains what is on one side only', async ({
  shop,
  server,
  signedIn,
}) => {
  const day = addDays(dayOf(Date.now(), DEFAULT_TIME_ZONE), -2);
  const sell = (line, payment) =>
    shop.assistant.call(api.createOrder, {
      storeId: shop.storeA,
      lines: [{ qty: 1, ...line }],
      payments: [payment],
    });
  const sellFilm = () =>
    sell(
      { productId: shop.film.id },
      { method: 'alipay', amount: 4900, authCode: samplePaymentCode() },
    );
  server.clock.set(`${day}T12:00:00+08:00`);
  await server.sql('update payment_accounts set updated_at = $1', [server.clock.now()]);
  await sell(
    { productId: shop.phone.id, imei: I1 },
    { method: 'wechat', amount: 299900, authCode: sampleWechatCode('success') },
  );
  server.wechat.takeElsewhere(19900);
  await sellFilm();
  const alipayBill = server.alipay.bill(day);
  const unbilled = await sellFilm();
  server.clock.set(Date.now());

  const till = await signedIn(shop.owner, '/reconciliation');
  await upload(till, '价目表.csv', Buffer.from('名称,价格'));
  await till.sees(/^这不是微信支付或支付宝的交易账单/);
  await upload(till, '业务明细.zip', alipayBill);
  await till.tap(/^系统有收款，账单没有/);
  await till.tap(`查看订单 ${unbilled.number}`);
  await till.sees('钢化膜');

  await till.open('/reconciliation');
  await till.tap('立即获取账单');
  await till.sees('¥3,178.82');
  await expectAccessible(till);
  await till.text('¥3,178.82').click();
  await till.sees('-¥19.18');
  await expectAccessible(till);
  await till.tap(/^账单有收款，系统没有/);
  await till.fill({ 核销说明: '顾客扫了柜台收款码' });
  await till.tap('确认核销');
  await till.sees('已对平');
  await till.sees(/顾客扫了柜台收款码/);
});
