import { api } from '@phone-retail/core';
import { describe, expect, test } from 'vitest';
import { I1, I2, PASSWORD } from '../testing';
import { cash, expectRefusal, line, statusOf, useShop } from '../testing/fixtures';

let shop;
useShop(async (opened) => {
  shop = opened;
  await shop.receive(shop.phone, [I1, I2]);
  await shop.receive(shop.film, 10);
});

const phone = (more = {}) => line(shop.phone, { imei: I1, ...more });
const order = (lines, more = {}, person = shop.assistant) =>
  person.call(api.createOrder, { storeId: shop.storeA, lines, ...more });
const edit = ({ id }, lines, more = {}) =>
  shop.assistant.call(api.saveOrder, { orderId: id, storeId: shop.storeA, lines, ...more });
const decide = ({ approvalId }, status = 'approved', person = shop.manager) =>
  person.call(api.decideApproval, { approvalId, status });
const pending = async (person) =>
  (await person.call(api.listApprovals, { status: 'pending' })).items;

describe("an assistant's 5 % limit", () => {
  test('allows 14995 off the phone and not a fen more', async () => {
    expect(await order([phone({ lineDiscount: 14995 })])).toMatchObject({
      status: 'awaiting_payment',
      total: 284905,
    });
    expect((await order([phone({ lineDiscount: 14996 })])).status).toBe('awaiting_approval');
  });

  test('counts a typed price or total as a discount', async () => {
    const expected = { status: 'awaiting_approval', discount: 30000 };
    expect(await order([phone({ unitPrice: 269900 })])).toMatchObject(expected);
    expect(await order([phone()], { finalTotal: 269900 })).toMatchObject(expected);
  });

  test('holds for each line, unless the line is a gift of a giftable product', async () => {
    const withFreeFilm = () => order([phone(), line(shop.film, { gift: true })]);
    expect((await withFreeFilm()).status).toBe('awaiting_approval');
    await shop.owner.call(api.updateProduct, {
      productId: shop.film.id,
      giftable: true,
      floorPrice: 3000,
    });
    expect(await withFreeFilm()).toMatchObject({ status: 'awaiting_payment', total: 299900 });
  });

  test('does not reach under a floor price, which takes a manager', async () => {
    await shop.owner.call(api.updateProduct, { productId: shop.phone.id, floorPrice: 295000 });
    const lines = [phone({ unitPrice: 294999 })];
    expect((await order(lines)).status).toBe('awaiting_approval');
    expect((await order(lines, {}, shop.manager)).status).toBe('awaiting_payment');
  });
});

test('no money is taken until the manager approves', async () => {
  const asked = await order([phone({ discountPct: 10 })], { payments: [cash(269910)] });
  const pay = () => shop.assistant.call(api.payOrder, { orderId: asked.id, ...cash(269910) });
  expect(asked.payments).toEqual([]);
  await expectRefusal(pay(), 'order_not_payable');
  await expectRefusal(decide(asked, 'approved', shop.assistant), 'forbidden');

  expect(await pending(shop.manager)).toMatchObject([
    { refId: asked.id, detail: { margin: 4910 } },
  ]);
  expect(JSON.stringify(await pending(shop.assistant))).not.toMatch(/margin|265000/);
  await decide(asked);
  expect((await pay()).status).toBe('paid');
});

test('a rejected order goes back to draft', async () => {
  const asked = await order([phone({ discountPct: 10 })]);
  await decide(asked, 'rejected');
  expect(await statusOf(shop.assistant, asked)).toBe('draft');
  expect((await edit(asked, [phone({ discountPct: 10 })])).status).toBe('awaiting_approval');
});

test("a manager cannot approve beyond their own limit, nor another store's request", async () => {
  const asked = await order([phone({ discountPct: 30 })]);
  const managerAtB = await shop.hire('B', shop.roles.manager, [shop.storeB]);
  await expectRefusal(decide(asked), 'beyond_own_limit');
  await expectRefusal(decide(asked, 'rejected', managerAtB), 'forbidden');
  expect((await decide(asked, 'approved', shop.owner)).status).toBe('approved');
});

test("a manager approves at the assistant's till with their PIN", async () => {
  await shop.manager.call(api.setPin, { currentPassword: PASSWORD, pin: '482913' });
  const { approvalId } = await order([phone({ discountPct: 10 })]);
  const byPin = (pin) =>
    shop.assistant.call(api.decideApprovalByPin, {
      approvalId,
      status: 'approved',
      approver: { userId: shop.manager.id, pin },
    });
  await expectRefusal(byPin('000000'), 'wrong_pin');
  expect(await byPin('482913')).toMatchObject({ status: 'approved', approverId: shop.manager.id });
});

describe('an approval', () => {
  const tenPercent = () => order([phone({ discountPct: 10 })]);

  test('is cancelled by a deeper discount, so that 209930 cannot be charged', async () => {
    const asked = await tenPercent();
    await decide(asked);
    expect(await edit(asked, [phone({ discountPct: 30 })])).toMatchObject({
      status: 'awaiting_approval',
      total: 209930,
    });
    await expectRefusal(
      shop.assistant.call(api.payOrder, { orderId: asked.id, ...cash(209930) }),
      'order_not_payable',
    );
  });

  test('does not stretch to an added phone or to a copy of the order', async () => {
    const asked = await tenPercent();
    await decide(asked);
    expect((await tenPercent()).status).toBe('awaiting_approval');
    const two = [phone({ discountPct: 10 }), phone({ imei: I2, discountPct: 10 })];
    expect((await edit(asked, two)).status).toBe('awaiting_approval');
  });

  test('cannot be given to a revision that was edited while the manager had it open', async () => {
    const asked = await tenPercent();
    const edited = await edit(asked, [phone({ discountPct: 15 })]);
    await expectRefusal(decide(asked), 'approval_closed');
    expect(await pending(shop.manager)).toMatchObject([{ id: edited.approvalId }]);
  });

  test('survives parking the order and swapping the unit', async () => {
    const asked = await tenPercent();
    await edit(asked, [phone({ discountPct: 10 })], { draft: true });
    await decide(asked);
    expect((await edit(asked, [phone({ imei: I2, lineDiscount: 29990 })])).status).toBe(
      'awaiting_payment',
    );
  });
});
