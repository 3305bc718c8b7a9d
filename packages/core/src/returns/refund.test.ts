import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../money';
import { amountFor, drawOn, returnable } from './refund';
import { warrantyOn } from './warranty';

test('however a line is returned, the pieces pay back exactly what it cost', () => {
  const pieces = fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 1, maxLength: 10 });
  fc.assert(
    fc.property(pieces, fc.integer({ min: 0, max: 99_999_999_999 }), (quantities, total) => {
      const line = { id: 'line', qty: sum(quantities), total };
      const refunds = [];
      for (const qty of quantities) {
        const amount = amountFor(qty, returnable(line, refunds));
        expect(amount).toBeGreaterThanOrEqual(0);
        refunds.push({ status: 'refunded', lines: [{ orderLineId: 'line', qty, amount }] });
      }
      expect(returnable(line, refunds)).toEqual({ qty: 0, amount: 0 });
    }),
    { seed: 20270106 },
  );
});

test('a refund draws on the latest payment first', () => {
  const sources = [{ left: 200000 }, { left: 0 }, { left: 104700 }];
  expect(drawOn(sources, 110000).map(({ amount }) => amount)).toEqual([104700, 5300]);
});

test.each([
  ['2027-01-13', 'refund'],
  ['2027-01-14', 'exchange'],
  ['2027-01-21', 'exchange'],
  ['2027-01-22', 'repair'],
  ['2028-01-06', 'repair'],
  ['2028-01-07', 'over'],
])('a phone sold on 2027-01-06 is, on %s, in the period for %s', (today, period) => {
  expect(warrantyOn(today, '2027-01-06').period).toBe(period);
});
