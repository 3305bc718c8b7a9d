import { api } from '@phone-retail/core';
import { expect, test } from 'vitest';
import { I1, I2, I3 } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';

let shop, customerId;
useShop(async (opened) => {
  shop = opened;
  await shop.owner.call(api.switchDeal, { deal: 'trade_in', on: true });
  await shop.receive(shop.phone, [I1, I2]);
  ({ id: customerId } = await shop.assistant.call(api.createCustomer, {
    storeId: shop.storeA,
    name: '卖家',
  }));
});

const take = (more = {}) =>
  shop.assistant.call(api.takeTradeIn, {
    storeId: shop.storeA,
    customerId,
    model: 'Mate 40',
    imei: I3,
    grade: 'B',
    price: 80000,
    resalePrice: 119900,
    ...more,
  });
const sell = (lines, payments) =>
  shop.assistant.call(api.createOrder, { storeId: shop.storeA, lines, payments });
const asPayment = ({ id, price }) => ({ method: 'trade_in', amount: price, refId: id });
const read = ({ id }) => shop.assistant.call(api.getTradeIn, { tradeInId: id });
const handBack = ({ id }) =>
  shop.assistant.call(api.handBackTradeIn, { tradeInId: id, reason: '顾客反悔' });
const refund = ({ id, lines }) =>
  shop.manager.call(api.createRefund, {
    orderId: id,
    lines: [{ orderLineId: lines[0].id, qty: 1 }],
  });

test('it pays toward an order once, and is resold at the cost that was paid for it', async () => {
  const tradeIn = await take({ idNumber: 'E12345678' });
  expect(tradeIn).toMatchObject({ status: 'bought', owed: 80000, maskedIdNumber: 'E1******5678' });
  const buy = (imei) => sell([line(shop.phone, { imei })], [asPayment(tradeIn), cash(219900)]);
  const outcomes = await Promise.allSettled([buy(I1), buy(I2)]);
  expect(outcomes.map(({ value, reason }) => value?.status ?? reason.code).sort()).toEqual([
    'paid',
    'trade_in_changed',
  ]);
  await expectRefusal(handBack(tradeIn), 'trade_in_used');

  const { id: orderId } = await sell(
    [{ productId: tradeIn.productId, qty: 1, imei: I3 }],
    [cash(119900)],
  );
  const { lines } = await shop.manager.call(api.getOrder, { orderId });
  expect(lines).toMatchObject([{ name: '二手 Mate 40 B级', cost: 80000 }]);
});

test('bought outright, it takes its price from the drawer once', async () => {
  const { id: tradeInId } = await take();
  const payOut = () => shop.assistant.call(api.payOutTradeIn, { tradeInId, ...cash(80000) });
  expect(await payOut()).toMatchObject({ owed: 0, payouts: [{ amount: 80000 }] });
  await expectRefusal(payOut(), 'trade_in_changed');
  const { takings } = await shop.manager.call(api.getOpenShift, { storeId: shop.storeA });
  expect(takings).toMatchObject([{ method: 'cash', received: 0, refunded: 80000 }]);
});

test('above the limit it is worth nothing, and is not in stock, until it is approved', async () => {
  const tradeIn = await take({ price: 100001 });
  expect(tradeIn).toMatchObject({ status: 'awaiting_approval', owed: 0, productId: null });
  await expectRefusal(
    sell([line(shop.phone, { imei: I1 })], [asPayment(tradeIn)]),
    'trade_in_changed',
  );
  await shop.manager.call(api.decideApproval, {
    approvalId: tradeIn.approvalId,
    status: 'approved',
  });
  expect(await read(tradeIn)).toMatchObject({ status: 'bought', owed: 100001 });
});

test('after a return the seller can have the old phone back', async () => {
  const tradeIn = await take();
  await refund(await sell([line(shop.phone, { imei: I1 })], [asPayment(tradeIn), cash(219900)]));
  expect((await read(tradeIn)).owed).toBe(80000);
  await expectRefusal(
    shop.manager.call(api.eraseCustomer, { customerId }),
    'customer_has_trade_in',
  );
  expect(await handBack(tradeIn)).toMatchObject({ status: 'handed_back', owed: 0 });
  expect(await shop.qty({ id: tradeIn.productId })).toBe(0);
});

test('a phone that this shop sold keeps its one history, and one in stock is refused', async () => {
  await expectRefusal(take({ imei: I1 }), 'unit_already_in_stock');
  await expectRefusal(take({ imei: '869999010000018' }), 'imei_check_digit');
  const firstSale = await sell([line(shop.phone, { imei: I1 })], [cash(299900)]);
  const { productId } = await take({ imei: I1 });
  await sell([{ productId, qty: 1, imei: I1 }], [cash(119900)]);
  const { events } = await shop.manager.call(api.getUnitLife, {
    unitId: firstSale.lines[0].unitId,
  });
  expect(events.map(({ reason }) => reason)).toEqual(['receipt', 'sale', 'receipt', 'sale']);

  await refund(firstSale);
  expect(await shop.qty(shop.phone)).toBe(2);
});

test('its receipt cannot be changed apart from what the seller is owed', async () => {
  const { owner } = shop;
  await take();
  const [{ id: receiptId }] = (await owner.call(api.listStockReceipts, { code: I3 })).items;
  const [{ id: lineId }] = (await owner.call(api.listStockReceiptLines, { receiptId })).items;
  const change = { receiptId, reason: '录错了' };
  await expectRefusal(owner.call(api.reverseStockReceipt, change), 'invalid_input');
  await expectRefusal(
    owner.call(api.correctReceiptLine, { ...change, lineId, unitCost: 1 }),
    'invalid_input',
  );
});

test("its id cannot name someone else's account", async () => {
  const { owner, storeA: storeId, film } = shop;
  const { id: supplierId } = await owner.call(api.createSupplier, { name: '恒远通信' });
  await owner.call(api.receiveStock, {
    storeId,
    supplierId,
    lines: [line(film, { unitCost: 900 })],
  });
  await expectRefusal(take({ id: supplierId }), 'already_exists');
});
