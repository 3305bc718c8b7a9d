import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../money';
import { addDays } from '../time';
import { ageBalance } from './ageing';

const TODAY = '2027-01-06';
const entry = (amount, daysAgo) => ({ amount, day: addDays(TODAY, -daysAgo) });

test('a payment settles the oldest debt first', () => {
  const entries = [entry(500, 91), entry(300, 31), entry(-600, 5), entry(100, 30)];
  expect(ageBalance(300, entries, TODAY)).toEqual([100, 200, 0, 0]);
});

test('the ages add up to the balance, on either side', () => {
  const entries = fc.array(fc.tuple(fc.integer({ min: -9999, max: 9999 }), fc.nat(200)));
  fc.assert(
    fc.property(entries, (drawn) => {
      const balance = sum(drawn.map(([amount]) => amount));
      const ledger = drawn.map(([amount, daysAgo]) => entry(amount, daysAgo));
      return sum(ageBalance(balance, ledger, TODAY)) === balance;
    }),
    { seed: 8 },
  );
});
