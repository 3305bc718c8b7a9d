import { addDays, api, dayOf, DEFAULT_TIME_ZONE } from '@phone-retail/core';
import {
  alipayBillText,
  samplePaymentCode,
  sampleWechatCode,
  wechatBillText,
} from '@phone-retail/stand-ins';
import { expect, test } from 'vitest';
import { I1 } from '../testing';
import { eventually, expectRefusal, line, useShop } from '../testing/fixtures';
import { collectJob } from './collecting';

let shop, server, firstDay;
let tests = 0;

const day = (index) => addDays(firstDay, index);
const instant = (index, time) => new Date(`${day(index)}T${time}+08:00`);
const goTo = (index, time) => server.clock.set(instant(index, time));

// Every shop here has the same merchants, so each test trades on days of its own.
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  firstDay = addDays(dayOf(Date.now(), DEFAULT_TIME_ZONE), -6 * ++tests);
  await server.sql(`update payment_accounts set updated_at = $1 where company_id = $2`, [
    instant(0, '08:00'),
    shop.company.id,
  ]);
  await shop.receive(shop.phone, [I1]);
  await shop.receive(shop.film, 20);
  goTo(0, '12:00');
});

const CODES = { wechat: sampleWechatCode, alipay: samplePaymentCode };
const call = (route, input = {}) => shop.owner.call(route, input);
const sell = (method, lines, amount, kind = 'success') =>
  call(api.createOrder, {
    storeId: shop.storeA,
    lines,
    payments: [{ method, amount, authCode: CODES[method](kind) }],
  });
const sellFilms = (method, qty = 1, kind?) =>
  sell(method, [line(shop.film, { qty })], 4900 * qty, kind);

async function refundOne(order) {
  const lines = [{ orderLineId: order.lines[0].id, qty: 1 }];
  const { id: refundId } = await call(api.createRefund, { orderId: order.id, lines });
  await eventually(server, async () => (await call(api.getRefund, { refundId })).status).toBe(
    'refunded',
  );
}

async function collectOn(index, time = '10:30') {
  goTo(index, time);
  await collectJob.run(server.services, shop.company.id, null);
}

const billsOf = async (provider) => (await call(api.listBills, { provider })).items;
const billOn = async (provider, index) =>
  (await billsOf(provider)).find((bill) => bill.day === day(index));
const differencesIn = async ({ id }) => (await call(api.listBillDifferences, { billId: id })).items;
const upload = async (content, person = shop.owner) =>
  (await person.call(api.uploadBill, { file: Buffer.from(content).toString('base64') })).items;

const lastTradeNo = () => server.wechat.trades().at(-1).outTradeNo;
const paid = (outTradeNo, fen, at = instant(0, '12:00'), state = 'SUCCESS') => ({
  state,
  transactionId: '4200001234202701050000000001',
  outTradeNo,
  body: '手机',
  fen,
  at,
});
const wechatFile = (movements, columns?) =>
  wechatBillText(server.wechat.account, movements, columns);

test.each([24, 27])(
  'a WeChat bill of %i columns shows the payment that we lack',
  async (columns) => {
    await sell('wechat', [line(shop.phone, { imei: I1 })], 299900);
    const file = wechatFile([paid(lastTradeNo(), 299900), paid('QR0001', 19900)], columns);
    goTo(1, '09:00');
    const [bill] = await upload(file);
    expect(bill).toMatchObject({ day: day(0), gross: 319800, fees: 1918, net: 317882 });
    const [stray, ...others] = await differencesIn(bill);
    expect([stray, others]).toMatchObject([
      { kind: 'bill_only', billed: 19900, orderId: null },
      [],
    ]);

    const settle = () => call(api.settleBillDifference, { differenceId: stray.id, note: '收款码' });
    await settle();
    await expectRefusal(settle(), 'difference_settled');
    expect(await upload(file)).toEqual([{ ...bill, openDifferences: 0 }]);
    expect(await differencesIn(bill)).toMatchObject([{ note: '收款码', settledBy: shop.owner.id }]);
  },
);

test.each(['wechat', 'alipay'])(
  '%s bills are fetched in the morning, with missed days',
  async (provider) => {
    const order = await sellFilms(provider, 2);
    await collectOn(1, '09:00');
    expect(await billsOf(provider)).toEqual([]);
    goTo(2, '15:00');
    await refundOne(order);

    goTo(3, '10:30');
    await call(api.collectBills);
    await eventually(server, () => billsOf(provider)).toMatchObject([
      { day: day(2), status: 'fetched', refunds: 4900, fees: -29, net: -4871, openDifferences: 0 },
      { day: day(1), status: 'empty', lineCount: 0, net: 0 },
      { day: day(0), status: 'fetched', gross: 9800, fees: 59, net: 9741, openDifferences: 0 },
    ]);

    const before = await billOn(provider, 0);
    expect(await call(api.fetchBill, { billId: before.id })).toEqual({ outcome: 'ready' });
    expect(await billOn(provider, 0)).toEqual({ ...before, askedAt: expect.any(String) });
  },
);

test('a bill that cannot be had stays awaited, and a restarted server asks again', async () => {
  await sellFilms('alipay');
  const elsewhere = server.wechat.endpoint.url;
  const reply = { code: '10000', msg: 'Success', bill_download_url: elsewhere };
  server.alipay.injectFault('queryBill', { reply }, 100);
  await collectOn(1);
  const { items } = await call(api.listBills, { only: 'open' });
  expect(items).toMatchObject([{ provider: 'alipay', status: 'awaited', openDifferences: 0 }]);

  await server.restart(async () => server.alipay.clearFaults());
  await expect
    .poll(() => billOn('alipay', 0), { timeout: 15_000 })
    .toMatchObject({ status: 'fetched', gross: 4900 });
});

test('"no bill" lists our payment as ours alone, until the late bill comes', async () => {
  const order = await sellFilms('alipay');
  const reply = { code: '40004', msg: 'Business Failed', sub_code: 'isp.bill_not_exist' };
  server.alipay.injectFault('queryBill', { reply }, 100);
  await collectOn(1);
  expect(await differencesIn(await billOn('alipay', 0))).toMatchObject([
    { kind: 'books_only', booked: 4900, orderId: order.id, orderNumber: order.number },
  ]);

  server.alipay.clearFaults();
  await collectOn(1, '11:30');
  expect(await billOn('alipay', 0)).toMatchObject({ status: 'fetched', openDifferences: 0 });
});

test('a payment that the provider dates after midnight is no difference on either day', async () => {
  goTo(0, '23:59:00');
  await sellFilms('wechat');
  const tradeNo = lastTradeNo();
  goTo(2, '09:00');
  const reversed = [paid('QR1', 100), paid('QR1', 100, instant(0, '12:01'), 'REVOKED')];
  expect(await upload(wechatFile(reversed))).toMatchObject([{ openDifferences: 0 }]);
  await upload(wechatFile([paid(tradeNo, 4900, instant(1, '00:00:20'))]));
  expect(await billsOf('wechat')).toMatchObject([
    { gross: 4900, openDifferences: 0 },
    { net: 0, openDifferences: 0 },
  ]);
});

test('an attempt that was paid and reversed across midnight cancels out', async () => {
  goTo(0, '23:59:30');
  server.wechat.injectFault('micropay', 'wrong_amount');
  const { id: orderId } = await sellFilms('wechat');
  goTo(1, '00:01');
  const statusOfAttempt = async () => (await call(api.getOrder, { orderId })).payments[0].status;
  await eventually(server, statusOfAttempt).toBe('refunded');

  await collectOn(1);
  expect(await billsOf('wechat')).toMatchObject([{ gross: 4900, openDifferences: 0 }]);
  await collectOn(2);
  expect(await billsOf('wechat')).toMatchObject([
    { refunds: 4900, openDifferences: 0 },
    { gross: 4900, openDifferences: 0 },
  ]);
});

test('another amount, and a refund made in the console, lead to their order', async () => {
  const { id: orderId } = await sellFilms('wechat', 2);
  const refund = { ...paid(lastTradeNo(), 1000, instant(0, '13:00'), 'REFUND'), outRefundNo: 'R1' };
  const file = wechatFile([paid(lastTradeNo(), 9700), refund]);
  goTo(1, '10:30');
  const [bill] = await upload(file);
  expect(await differencesIn(bill)).toMatchObject([
    { kind: 'amount', billed: 9700, booked: 9800, orderId },
    { kind: 'bill_only', billed: -1000, booked: 0, orderId },
  ]);

  await call(api.fetchBill, { billId: bill.id });
  expect(await upload(file)).toMatchObject([
    { status: 'fetched', gross: 9800, openDifferences: 0 },
  ]);
});

test('a retired account has bills only for the days on which it was used', async () => {
  const order = await sellFilms('alipay');
  const { items: accounts } = await call(api.listPaymentAccounts);
  const accountId = accounts.find(({ provider }) => provider === 'alipay').id;
  await call(api.retirePaymentAccount, { accountId });
  goTo(2, '12:00');
  await refundOne(order);
  await collectOn(4);
  expect(await billsOf('alipay')).toMatchObject([
    { day: day(2), refunds: 4900, openDifferences: 0 },
    { day: day(0), gross: 4900, openDifferences: 0 },
  ]);
});

test("a store's own merchant has its own bill, which is all that its manager sees", async () => {
  const own = { ...server.wechat.account, mchId: '1900000002' };
  await call(api.saveWechatAccount, { ...own, storeId: shop.storeA });
  const role = { name: '财务', permissions: ['payments.reconcile'], maxDiscountPct: 0 };
  const clerk = await shop.hire('会计', (await call(api.createRole, role)).id);
  const companyFile = wechatFile([paid('QR1', 100)]);
  goTo(1, '09:00');
  await upload(companyFile);
  await expectRefusal(upload(companyFile, clerk), 'forbidden');

  await upload(wechatBillText(own, [paid('QR1', 200)]), clerk);
  expect((await clerk.call(api.listBills, {})).items).toMatchObject([
    { merchantId: own.mchId, storeId: shop.storeA, gross: 200, openDifferences: 1 },
  ]);
  expect(await billsOf('wechat')).toMatchObject([
    { gross: 200 },
    { gross: 100, openDifferences: 1 },
  ]);
});

test("Alipay's zip is known by its trades, and another merchant's file is refused", async () => {
  await sellFilms('alipay');
  await expectRefusal(upload(server.alipay.bill(day(0))), 'bill_day_not_over');
  goTo(1, '09:00');
  expect(await upload(server.alipay.bill(day(0)))).toMatchObject([
    { provider: 'alipay', status: 'uploaded', gross: 4900, fees: 29, openDifferences: 0 },
  ]);

  const trade = {
    type: '交易',
    tradeNo: '1',
    outTradeNo: 'X1',
    subject: '茶',
    fen: 100,
    at: instant(0, '12:00'),
  };
  for (const file of [
    alipayBillText('2088000000000001', day(0), [trade]),
    wechatBillText({ appId: 'wx1', mchId: '1900000009' }, [paid('X1', 100)]),
  ])
    await expectRefusal(upload(file), 'bill_of_another_merchant');
  await expectRefusal(upload(wechatFile([])), 'bill_empty');
});
