import { addDays, api, DAY, dayOf, DEFAULT_TIME_ZONE } from '@phone-retail/core';
import { sampleWechatCode } from '@phone-retail/stand-ins';
import { expect, test } from 'vitest';
import { I1, I2, I3, imei } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';
import { importFile } from '../testing/imports';
import { openTradeAccount } from '../testing/trade';

const PRICE = 270000;

let shop, server, owner, manager, customerId, storeId;
useShop(async (opened, started) => {
  [shop, server] = [opened, started];
  ({ owner, manager, storeA: storeId } = shop);
  await owner.call(api.updateProduct, { productId: shop.phone.id, wholesalePrice: PRICE });
  await shop.receive(shop.phone, [I1, I2, I3]);
  customerId = await openTradeAccount(shop);
});

const today = () => dayOf(server.clock.now(), DEFAULT_TIME_ZONE);
const account = (id = customerId) => owner.call(api.getTradeAccount, { customerId: id });
const entries = async (id = customerId) =>
  (await owner.call(api.listAccountEntries, { customerId: id })).items;
const open = (imeis, more = {}) =>
  manager.call(api.createWholesaleOrder, {
    storeId,
    customerId,
    lines: imeis.map((code) => line(shop.phone, { imei: code })),
    ...more,
  });
const ship = (order, by = manager) =>
  by.call(api.payOrder, { orderId: order.id, method: 'account', amount: order.total });
const pay = (money) => manager.call(api.payOnAccount, { customerId, storeId, ...money });
const adjust = (entry) => owner.call(api.adjustAccount, { customerId, storeId, ...entry });
const giveBack = (order, more = {}) =>
  owner.call(api.createRefund, {
    orderId: order.id,
    lines: [{ orderLineId: order.lines[0].id, qty: 1 }],
    ...more,
  });
const ask = (order) => manager.call(api.requestCredit, { orderId: order.id, amount: order.total });

test('500 phones leave at once at the wholesale price, and a repeat sells nothing twice', async () => {
  const imeis = Array.from({ length: 500 }, (_, serial) => imei(serial));
  await shop.receive(shop.phone, imeis);
  const id = crypto.randomUUID();
  const order = await ship(await open(imeis, { id }), owner);

  expect(order).toMatchObject({
    status: 'paid',
    channel: 'wholesale',
    total: 500 * PRICE,
    pointsEarned: 0,
  });
  expect(await open(imeis, { id })).toMatchObject({ number: order.number, status: 'paid' });
  expect(await shop.qty(shop.phone)).toBe(3);
  expect(await entries()).toMatchObject([
    {
      kind: 'sale',
      amount: 500 * PRICE,
      dueOn: addDays(dayOf(order.paidAt, DEFAULT_TIME_ZONE), 30),
    },
  ]);
});

test('part payments by cash and wallet settle the oldest debt, and the rest ages', async () => {
  const from = today();
  await adjust({ kind: 'opening', amount: 100000 });
  await ship(await open([I1]));
  const id = crypto.randomUUID();
  await pay(cash(30000, { id }));
  await pay(cash(30000, { id }));
  await pay({ method: 'wechat', amount: 20000, authCode: sampleWechatCode('success') });
  expect(await account()).toMatchObject({ owed: 320000, overdue: 50000 });

  for (let days = 0; days < 40; days += 10) {
    server.clock.set(server.clock.now().getTime() + 10 * DAY);
    await account();
  }
  expect(await account()).toMatchObject({ overdue: 320000, byAge: [0, 320000, 0, 0] });
  expect((await owner.call(api.listTradeAccounts, { only: 'overdue' })).items).toHaveLength(1);
  const statement = (start) =>
    owner.call(api.getAccountStatement, { customerId, from: start, to: today() });
  expect((await statement(from)).entries.map(({ amount }) => amount)).toEqual([
    100000,
    PRICE,
    -30000,
    -20000,
  ]);
  expect(await statement(today())).toMatchObject({ broughtForward: 320000, entries: [] });
});

test('over the limit takes an approval, which covers only the debt that the approver saw', async () => {
  const order = await open([I1, I2]);
  await expectRefusal(ship(order), 'over_credit_limit');
  await expectRefusal(open([I1]), 'unit_reserved');
  const { id: approvalId, detail } = await ask(order);
  expect(detail).toMatchObject({ amount: 2 * PRICE, owed: 0, lines: [{ qty: 2 }] });
  await expectRefusal(
    manager.call(api.decideApproval, { approvalId, status: 'approved' }),
    'forbidden',
  );
  await expectRefusal(ship(order), 'over_credit_limit');
  await owner.call(api.decideApproval, { approvalId, status: 'approved' });

  await ship(await open([I3]));
  await expectRefusal(ship(order), 'over_credit_limit');
  await pay(cash(PRICE));
  expect(await ship(order)).toMatchObject({ status: 'paid' });
});

test('two orders at once cannot share one limit', async () => {
  const orders = [await open([I1]), await open([I2])];
  const outcomes = await Promise.allSettled(orders.map((order) => ship(order)));
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a request is withdrawn when its order is voided, or is paid for in advance', async () => {
  const voided = await open([I1, I2]);
  await ask(voided);
  await manager.call(api.voidOrder, { orderId: voided.id });
  const order = await open([I1, I2]);
  await ask(order);
  await pay(cash(40000));
  await ship(order);
  const { items } = await owner.call(api.listApprovals, {});
  expect(items.map(({ status }) => status)).toEqual(['withdrawn', 'withdrawn']);
});

test('a price far below the wholesale price is a discount to approve', async () => {
  const order = await open([], { lines: [line(shop.phone, { imei: I1, unitPrice: 200000 })] });
  expect(order).toMatchObject({ status: 'awaiting_approval', discount: 70000 });
  await owner.call(api.decideApproval, { approvalId: order.approvalId, status: 'approved' });
  await ship(order);
  expect((await account()).owed).toBe(200000);
});

test('a return, also after an exchange, comes off the account, and an advance can be paid back', async () => {
  const order = await ship(await open([I1]));
  await pay(cash(100000));
  const { replacement } = await giveBack(order, { exchangeFor: [line(shop.phone, { imei: I2 })] });
  expect((await account()).owed).toBe(PRICE - 100000);
  await giveBack(await owner.call(api.getOrder, { orderId: replacement.orderId }));
  expect(await account()).toMatchObject({ owed: -100000, overdue: 0 });

  await expectRefusal(adjust({ kind: 'repayment', amount: 100001 }), 'more_than_in_credit');
  expect(await adjust({ kind: 'repayment', amount: 100000 })).toMatchObject({ owed: 0 });
});

test('a mistaken payment is reversed once, with its money; a sale is not', async () => {
  await ship(await open([I1]));
  await pay(cash(5000));
  const [payment, sale] = await entries();
  const reverse = ({ id: entryId }) =>
    owner.call(api.reverseAccountEntry, { customerId, entryId, reason: '录错了' });
  expect(await reverse(payment)).toMatchObject({ owed: PRICE });
  await expectRefusal(reverse(payment), 'already_reversed');
  await expectRefusal(reverse(sale), 'not_correctable');
  const drawer = `select sum(amount)::int from money_entries where store_id = $1 and method = 'cash'`;
  expect(await server.sql(drawer, [storeId])).toEqual([{ sum: 0 }]);
});

test('debts follow a merger and a corrected customer, and stand in the way of erasing', async () => {
  const order = await ship(await open([I1]));
  await pay(cash(70000));
  await expectRefusal(owner.call(api.eraseCustomer, { customerId }), 'account_not_settled');

  const { id: survivor } = await owner.call(api.createCustomer, { storeId, name: '周记' });
  await owner.call(api.mergeCustomer, { customerId: survivor, duplicateId: customerId });
  expect(await account()).toMatchObject({
    id: survivor,
    creditLimit: 500000,
    owed: 200000,
    overdue: 0,
  });

  const other = await openTradeAccount(shop, {}, '城东手机');
  const correct = (to) =>
    owner.call(api.correctOrder, {
      orderId: order.id,
      change: { kind: 'customer', customerId: to },
      reason: '选错了',
    });
  await expectRefusal(correct(null), 'no_trade_account');
  expect(await correct(other)).toMatchObject({ pointsEarned: 0 });
  expect([(await account(survivor)).owed, (await account(other)).owed]).toEqual([-70000, PRICE]);
  await giveBack(order);
  await owner.call(api.eraseCustomer, { customerId: other });
  expect((await owner.call(api.listTradeAccounts, {})).items).toMatchObject([{ id: survivor }]);
});

test('an assistant neither sees wholesale orders nor sells on account', async () => {
  const { assistant } = shop;
  const order = await ship(await open([I1]));
  const change = { kind: 'salesperson', salespersonId: assistant.session.user.id };
  await owner.call(api.correctOrder, { orderId: order.id, change, reason: '选错了' });
  const { id: refundId } = await giveBack(order, { exchangeFor: [line(shop.phone, { imei: I3 })] });
  const period = { from: addDays(today(), -1), to: today() };
  expect((await assistant.call(api.listReportOrders, period)).items).toEqual([]);
  await expectRefusal(assistant.call(api.getOrderInvoices, { orderId: order.id }), 'forbidden');
  await expectRefusal(assistant.call(api.getOrder, { orderId: order.id }), 'forbidden');
  await expectRefusal(assistant.call(api.getRefund, { refundId }), 'not_found');
  expect((await assistant.call(api.listRefunds, {})).items).toEqual([]);
  await expectRefusal(assistant.call(api.listTradeAccounts, {}), 'forbidden');
  expect((await assistant.call(api.listOrders, {})).items).toEqual([]);

  const retail = await assistant.call(api.createOrder, {
    storeId,
    customerId,
    lines: [line(shop.phone, { imei: I2 })],
  });
  await expectRefusal(ship(retail, assistant), 'forbidden');
  expect(await ship(retail, owner)).toMatchObject({ status: 'paid', total: 299900 });
});

test('with the account closed or the deal off nothing more is sold, but debts are still paid', async () => {
  await ship(await open([I1]));
  await owner.call(api.saveTradeTerms, { customerId, creditLimit: 0, termDays: 0, active: false });
  await expectRefusal(open([I2]), 'no_trade_account');
  await owner.call(api.switchDeal, { deal: 'wholesale', on: false });
  await expectRefusal(open([I2]), 'deal_off');
  await pay(cash(70000));
  expect(await account()).toMatchObject({ owed: 200000, overdue: 0 });
});

test('an imported debt is reversed once, also after a merger', async () => {
  const { id: importId } = await importFile(shop, 'customers', '客户名称,期初应收\n周记,800');
  const [{ id: duplicateId }] = (await owner.call(api.listTradeAccounts, { q: '周记' })).items;
  await owner.call(api.mergeCustomer, { customerId, duplicateId });
  const [{ id: entryId }] = await entries();
  await owner.call(api.reverseAccountEntry, { customerId, entryId, reason: '录错了' });
  await owner.call(api.reverseImport, { importId, reason: '导错了' });
  expect(await account()).toMatchObject({ owed: 0 });
});
