import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../money';
import { applyBenefits } from './benefits';
import { priceOrder } from './pricing';

const fen = fc.integer({ min: 0, max: 999_900 });
const category = fc.constantFrom('手机', '配件');
const line = fc.record({
  listPrice: fen,
  qty: fc.integer({ min: 1, max: 5 }),
  discountPct: fc.integer({ min: 0, max: 100 }),
  product: fc.record({ category }),
});
const coupon = fc.record({
  type: fc.constantFrom('fixed', 'percent'),
  value: fc.integer({ min: 1, max: 100 }),
  minSpend: fen,
  cap: fc.option(fen),
  category: fc.option(category),
});
const points = fc.record({ count: fen, pointValue: fc.integer({ min: 1, max: 100 }) });

test('a coupon and points take off exactly what they say, and no line goes below zero', () => {
  const addsUp = (lines, benefits) => {
    const byHand = priceOrder(lines);
    const price = applyBenefits(byHand, benefits);
    expect(price.total).toBe(byHand.total - price.couponDiscount - price.pointsDiscount);
    expect(sum(price.lines.map(({ total }) => total))).toBe(price.total);
    expect(price.pointsSpent).toBeLessThanOrEqual(benefits.points.count);
    for (const { total, unitPrice, qty, lineDiscount, orderShare } of price.lines) {
      expect(total).toBeGreaterThanOrEqual(0);
      expect(total).toBe(unitPrice * qty - lineDiscount - orderShare);
    }
  };
  fc.assert(
    fc.property(
      fc.array(line, { minLength: 1, maxLength: 6 }),
      fc.record({ coupon, points }),
      addsUp,
    ),
    { seed: 2027 },
  );
});
