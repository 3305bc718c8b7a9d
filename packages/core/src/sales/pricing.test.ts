import fc from 'fast-check';
import { expect, test } from 'vitest';
import { percentOf, sum } from '../money';
import { discountNeed, discountViolations } from './discounts';
import { priceOrder } from './pricing';

const seeded = { seed: 20270106, numRuns: 300 };
const product = { floorPrice: null, giftable: false };
const price = fc.integer({ min: 0, max: 2_000_000 });
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });

const plainLine = fc.record({
  product: fc.constant(product),
  listPrice: price,
  qty: fc.integer({ min: 1, max: 20 }),
});
const anyLine = fc.record({
  product: fc.record({ floorPrice: fc.option(price), giftable: fc.boolean() }),
  listPrice: price,
  qty: fc.integer({ min: 1, max: 20 }),
  unitPrice: maybe(price),
  lineDiscount: maybe(price),
  discountPct: maybe(fc.integer({ min: 0, max: 10000 }).map((points) => points / 100)),
  gift: maybe(fc.boolean()),
});
const several = (line) => fc.array(line, { minLength: 1, maxLength: 8 });
const limit = (maxDiscountPct) => ({ permissions: [], maxDiscountPct });

test('every amount is whole and never negative, and the parts add up to the total', () => {
  fc.assert(
    fc.property(several(anyLine), maybe(price), (lines, finalTotal) => {
      const order = priceOrder(lines, finalTotal);
      for (const line of order.lines) {
        for (const amount of [line.unitPrice, line.lineDiscount, line.orderShare, line.total]) {
          expect(Number.isSafeInteger(amount) && amount >= 0).toBe(true);
        }
        expect(line.total).toBe(line.unitPrice * line.qty - line.lineDiscount - line.orderShare);
      }
      expect(sum(order.lines.map((line) => line.total))).toBe(order.total);
      expect(sum(order.lines.map((line) => line.lineDiscount)) + order.orderDiscount).toBe(
        order.discount,
      );
      expect(order.total).toBeLessThanOrEqual(finalTotal ?? Infinity);
    }),
    seeded,
  );
});

test('a stored order prices the same when it is resumed', () => {
  fc.assert(
    fc.property(several(anyLine), maybe(price), (lines, finalTotal) => {
      const order = priceOrder(lines, finalTotal);
      const stored = order.lines.map(({ discountPct: _typed, ...line }) => line);
      expect(priceOrder(stored, order.total).lines).toEqual(stored);
    }),
    seeded,
  );
});

test('the limit itself is always allowed, on each line or on the total, and a fen more never', () => {
  fc.assert(
    fc.property(several(plainLine), fc.integer({ min: 0, max: 99 }), (lines, percent) => {
      const violations = (order) => discountViolations(discountNeed(order), limit(percent));
      const { subtotal } = priceOrder(lines);
      const lowest = subtotal - percentOf(subtotal, percent);

      expect(
        violations(priceOrder(lines.map((line) => ({ ...line, discountPct: percent })))),
      ).toEqual([]);
      expect(violations(priceOrder(lines, lowest))).toEqual([]);
      if (lowest > 0) expect(violations(priceOrder(lines, lowest - 1))).toEqual(['over_limit']);
    }),
    seeded,
  );
});

test('a markup on one line does not pay for a gift on another', () => {
  const order = priceOrder([
    { product, listPrice: 1000, qty: 1, unitPrice: 5000 },
    { product: { ...product, giftable: true }, listPrice: 1000, qty: 1, gift: true },
  ]);
  expect(discountNeed(order).basisPoints).toBe(5000);
});
