import fc from 'fast-check';
import { expect, test } from 'vitest';
import { likelyTenders, priceCart, roundedDownTotals } from './cart';
import { checkoutStep, mayQueueCash, NEW_TICKET, reduceTicket, toQueuedSale } from './checkout';
import { priceOrder } from './pricing';

const product = (id, retailPrice, serialTracked = false) => ({
  id,
  name: id,
  retailPrice,
  serialTracked,
  service: false,
  giftable: false,
  floorPrice: null,
  cost: 265000,
});
const [phone, film] = [product('phone', 299900, true), product('film', 4900)];
const add = (item, imei) => ({ type: 'add', product: item, imei });
const after = (...events) => events.reduce(reduceTicket, NEW_TICKET);

const identity = { id: 'order', number: 'K7M2-0001' };
const order = (more = {}) => ({
  ...identity,
  status: 'awaiting_payment',
  total: 4900,
  lines: [{ cost: 800 }],
  payments: [],
  ...more,
});
const paying = (...events) =>
  after(
    add(film),
    { type: 'identified', identity },
    { type: 'checked_out', order: order() },
    ...events,
  );
const attempt = {
  type: 'payment_started',
  payment: { id: 'p', method: 'alipay', amount: 4900, queued: false },
};
const heard = (more) => ({ type: 'order_heard', order: order(more) });

test('a barcode and then its IMEI make one line, and the IMEI again adds none', () => {
  expect(
    after(add(phone), add(phone), add(phone, 'I1'), add(phone, 'I1')).cart.lines,
  ).toMatchObject([{ imei: 'I1', qty: 1 }]);
});

test('an accessory scanned again counts up, unless its line has terms of its own', () => {
  const gift = { type: 'edit_line', key: 1, edit: { gift: true } };
  expect(after(add(film), add(film), gift, add(film)).cart.lines).toMatchObject([
    { qty: 2, gift: true },
    { qty: 1 },
  ]);
});

test('a typed total does not swallow goods added after it', () => {
  const { cart } = after(
    add(film),
    { type: 'edit_order', edit: { finalTotal: 4800 } },
    add(phone, 'I1'),
  );
  expect(priceCart(cart).total).toBe(304800);
});

test('round sums are offered below and above the total', () => {
  expect(roundedDownTotals(121203)).toEqual([121200, 121000, 120000]);
  expect(likelyTenders(4900)).toEqual([4900, 5000, 10000]);
});

test('a saved ticket holds no cost', () => expect(JSON.stringify(paying())).not.toContain('cost'));

test('an unanswered attempt blocks offline cash until the server is heard to know of it', () => {
  expect(mayQueueCash(paying(), 4900)).toBe(true);
  expect([checkoutStep(paying(attempt), false).name, mayQueueCash(paying(attempt), 4900)]).toEqual([
    'unknown',
    false,
  ]);
  const withPayment = (status) =>
    paying(attempt, heard({ payments: [{ id: 'p', status, amount: 4900 }] }));
  expect(checkoutStep(withPayment('pending'), true).name).toBe('pending');
  expect(mayQueueCash(withPayment('failed'), 4900)).toBe(true);
});

test('late news does not unpay a sale', () => {
  expect(checkoutStep(paying(heard({ status: 'paid' }), heard()), true).name).toBe('paid');
});

test('whatever is done to a cart, its queued sale prices to the total that was shown', () => {
  const amount = fc.option(fc.integer({ min: 0, max: 400_000 }), { nil: undefined });
  const key = fc.integer({ min: 1, max: 4 });
  const action = fc.oneof(
    fc.constantFrom(add(film), add(phone), add(phone, 'I1'), add(phone, 'I2')),
    fc.record({
      type: fc.constant('edit_line'),
      key,
      edit: fc.record({
        qty: fc.integer({ min: 1, max: 9 }),
        unitPrice: amount,
        lineDiscount: amount,
        discountPct: fc.integer({ min: 0, max: 100 }),
        gift: fc.boolean(),
      }),
    }),
    fc.record({ type: fc.constant('remove_line'), key }),
    fc.record({ type: fc.constant('edit_order'), edit: fc.record({ finalTotal: amount }) }),
  );
  fc.assert(
    fc.property(fc.array(action, { maxLength: 20 }), (actions) => {
      const ticket = after(...actions);
      const sale = toQueuedSale(ticket, identity);
      const totals = (price) => price.lines.map((line) => line.total);
      expect(totals(priceOrder(sale.lines, sale.finalTotal))).toEqual(
        totals(priceCart(ticket.cart)),
      );
      expect(sale.lines.filter((line) => line.productId === 'phone' && line.qty !== 1)).toEqual([]);
    }),
    { seed: 20270106 },
  );
});
