import { api } from '@phone-retail/core';
import { samplePaymentCode, sampleWechatCode } from '@phone-retail/stand-ins';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { I1, I2, type Shop } from '../testing';
import { cash, eventually, expectRefusal, line, useShop } from '../testing/fixtures';

let shop: Shop, server, customer;
useShop(async (...opened) => {
  [shop, server] = opened;
  await shop.owner.call(api.switchDeal, { deal: 'deposit', on: true });
  await shop.receive(shop.film, 10);
  customer = await addCustomer('陈静', '13912345678');
});

const addCustomer = (name, phone = null) =>
  shop.assistant.call(api.createCustomer, { storeId: shop.storeA, name, phone, member: false });

async function take(payment = cash(50000), { depositId = randomUUID(), ...more } = {}) {
  const terms = { storeId: shop.storeA, customerId: customer.id, productId: shop.phone.id };
  await shop.assistant.call(api.takeDeposit, { ...terms, depositId, payment, ...more });
  return { depositId };
}
const read = (deposit) => shop.assistant.call(api.getDeposit, deposit);
const listed = async (input) => (await shop.assistant.call(api.listDeposits, input)).items;
const order = (lines, more = {}) =>
  shop.assistant.call(api.createOrder, { storeId: shop.storeA, lines, ...more });
const apply = ({ id: orderId }, { depositId: refId }, amount = 50000) =>
  shop.assistant.call(api.payOrder, { orderId, method: 'deposit', refId, amount });
const refund = (deposit, person = shop.manager) =>
  person.call(api.refundDeposit, { ...deposit, reason: '不要了' });
const alipay = (outcome) => ({
  method: 'alipay',
  amount: 50000,
  authCode: samplePaymentCode(outcome),
});

test('those who paid first are first when the phones arrive', async () => {
  const first = await take();
  const second = await take(cash(20000), { customerId: (await addCustomer('王磊')).id });
  expect(await listed({ show: 'open' })).toMatchObject([
    { customerName: '陈静', place: 1, hasArrived: false, held: 50000 },
    { customerName: '王磊', place: 2, hasArrived: false, held: 20000 },
  ]);
  await shop.receive(shop.phone, [I2], shop.storeB);
  expect(await listed({ show: 'arrived' })).toEqual([]);
  await shop.receive(shop.phone, [I1]);
  expect(await listed({ show: 'arrived' })).toMatchObject([{ id: first.depositId }]);
  await refund(first);
  expect(await listed({ show: 'arrived' })).toMatchObject([{ id: second.depositId, place: 1 }]);

  const change = (fields) => shop.assistant.call(api.changeDeposit, { ...second, ...fields });
  expect((await change({ told: true })).toldAt).not.toBeNull();
  expect(await change({ productId: shop.cable.id })).toMatchObject({
    toldAt: null,
    hasArrived: false,
  });
});

test('a deposit pays toward the phone, stands open again after a return, and goes back as it came', async () => {
  const deposit = await take({
    method: 'wechat',
    amount: 50000,
    authCode: sampleWechatCode('success'),
  });
  await shop.receive(shop.phone, [I1]);
  const bill = await order([line(shop.phone, { imei: I1 })], { customerId: customer.id });
  await apply(bill, deposit);
  const paid = await shop.assistant.call(api.payOrder, { orderId: bill.id, ...cash(249900) });
  expect(paid).toMatchObject({ status: 'paid', total: 299900 });
  expect(await read(deposit)).toMatchObject({ status: 'applied', held: 0, orderId: bill.id });
  await expectRefusal(refund(deposit), 'deposit_not_open');

  await shop.manager.call(api.createRefund, {
    orderId: bill.id,
    lines: [{ orderLineId: bill.lines[0].id, qty: 1 }],
  });
  expect(await read(deposit)).toMatchObject({ status: 'open', held: 50000, place: null });
  await refund(deposit);
  await eventually(server, () => read(deposit)).toMatchObject({
    status: 'refunded',
    held: 0,
    payouts: [{ method: 'wechat', amount: 50000, status: 'paid' }],
  });
});

test('what an order does not use is left, and only that is refunded', async () => {
  const deposit = await take();
  await apply(await order([line(shop.film)]), deposit, 4900);
  await expectRefusal(
    apply(
      await order([line(shop.film, { qty: 9 }), line(shop.charger)], { acceptShortStock: true }),
      deposit,
      45101,
    ),
    'deposit_too_small',
  );
  expect(await refund(deposit)).toMatchObject({
    status: 'applied',
    payouts: [{ method: 'cash', amount: 45100 }],
  });
});

test('it is spent once, even by two tills and a refund at the same time', async () => {
  const deposit = await take(cash(4900));
  const bills = [await order([line(shop.film)]), await order([line(shop.film)])];
  const tries = await Promise.allSettled([
    ...bills.map((bill) => apply(bill, deposit, 4900)),
    refund(deposit),
  ]);
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect(await read(deposit)).toMatchObject({ held: 0 });
});

test("it pays neither for another customer's order nor in another store", async () => {
  const deposit = await take();
  const theirs = await order([line(shop.film)], { customerId: (await addCustomer('王磊')).id });
  await expectRefusal(apply(theirs, deposit, 4900), 'deposit_of_other_customer');
  await shop.receive(shop.film, 1, shop.storeB);
  const elsewhere = shop.owner.call(api.createOrder, {
    storeId: shop.storeB,
    lines: [line(shop.film)],
    payments: [{ method: 'deposit', refId: deposit.depositId, amount: 4900 }],
  });
  await expectRefusal(elsewhere, 'deposit_of_other_store');
});

test('a failed attempt holds nothing, a second can follow, and a repeat takes no more', async () => {
  const deposit = await take(alipay('fail'));
  expect(await listed({})).toEqual([]);
  const payment = cash(30000, { id: randomUUID() });
  await take(payment, deposit);
  await take(payment, deposit);
  await expectRefusal(take(cash(30000), deposit), 'deposit_paid');
  expect(await listed({})).toMatchObject([{ status: 'open', amount: 30000, held: 30000 }]);
});

test('it is open only on the word of the provider', async () => {
  server.alipay.setMode('PENDING');
  const deposit = await take(alipay());
  expect(await read(deposit)).toMatchObject({ status: 'collecting', held: 0 });
  await expectRefusal(take(cash(50000), deposit), 'payment_pending');
  await expectRefusal(apply(await order([line(shop.film)]), deposit, 4900), 'deposit_not_open');
  await server.alipay.settle();
  await eventually(server, () => read(deposit)).toMatchObject({ status: 'open', held: 50000 });
});

test("an assistant's refund waits for a manager, and lapses if the deposit is used meanwhile", async () => {
  const deposit = await take();
  const approve = ({ approvalId }) =>
    shop.manager.call(api.decideApproval, { approvalId, status: 'approved' });
  const asked = await refund(deposit, shop.assistant);
  expect(asked).toMatchObject({ status: 'open', payouts: [] });
  await apply(await order([line(shop.film)]), deposit, 4900);
  await expectRefusal(approve(asked), 'approval_closed');

  expect((await approve(await refund(deposit, shop.assistant))).detail).toMatchObject({
    amount: 45100,
  });
  expect(await read(deposit)).toMatchObject({
    held: 0,
    payouts: [{ amount: 45100, takenBy: shop.assistant.id }],
  });
});

test('it is found by its customer, follows a merge, and keeps them from being erased', async () => {
  const deposit = await take();
  for (const q of ['chenjing', '5678', (await read(deposit)).number.toLowerCase()])
    expect(await listed({ q }), q).toHaveLength(1);
  expect(await listed({ q: '王' })).toEqual([]);

  const { id: customerId } = await addCustomer('陈小静');
  await shop.manager.call(api.mergeCustomer, { customerId, duplicateId: customer.id });
  expect(await read(deposit)).toMatchObject({ customerName: '陈小静' });
  await expectRefusal(shop.owner.call(api.eraseCustomer, { customerId }), 'customer_has_deposit');
  await shop.owner.call(api.switchDeal, { deal: 'deposit', on: false });
  await refund(deposit);
  await shop.owner.call(api.eraseCustomer, { customerId });
  await expectRefusal(take(), 'deal_off');
});

test('verify finds a deposit that was closed past the ledger', async () => {
  const { depositId } = await take();
  const mark = (status) =>
    server.sql('update deposits set status = $1 where id = $2', [status, depositId]);
  await mark('applied');
  expect(await shop.verify()).toEqual([expect.stringContaining('does not fit')]);
  await mark('open');
});

test('a refund that the provider refuses is paid in cash, once', async () => {
  const deposit = await take({
    method: 'wechat',
    amount: 50000,
    authCode: sampleWechatCode('success'),
  });
  server.wechat.setBalance(0);
  await refund(deposit);
  await eventually(server, () => read(deposit)).toMatchObject({ payouts: [{ status: 'failed' }] });

  for (let tap = 0; tap < 2; tap++)
    await shop.manager.call(api.payDepositBackByHand, { ...deposit, method: 'cash' });
  expect(await read(deposit)).toMatchObject({
    status: 'refunded',
    held: 0,
    payouts: [{ method: 'cash', amount: 50000, status: 'paid' }],
  });
});
