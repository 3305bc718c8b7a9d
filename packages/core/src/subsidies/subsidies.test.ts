import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../money';
import { BuyerIdNumber } from './buyer';
import { afterReturn, afterStep, ClaimStep, entriesOfClaim, RETURNED_STATUSES } from './claim';
import { obstacleToSubsidy, SCHEME_OF_2026, subsidyOn } from './scheme';

const scheme = { ...SCHEME_OF_2026, active: true };

test.each([
  [299900, 44985],
  [333333, 49999],
  [333334, 50000],
  [600000, 50000],
])('the subsidy on %i fen is %i', (price, subsidy) => {
  expect(subsidyOn(price, scheme)).toBe(subsidy);
});

test.each([
  [{}, '2026-12-31', null],
  [{}, '2027-01-01', 'subsidy_not_running'],
  [{ total: 600001 }, '2026-01-01', 'subsidy_over_ceiling'],
  [{ category: '耳机' }, '2026-01-01', 'subsidy_wrong_goods'],
  [{ qty: 2 }, '2026-01-01', 'subsidy_one_item'],
])('a line with %o on %s meets %s', (change, day, obstacle) => {
  const line = { category: '手机', qty: 1, total: 600000, ...change };
  expect(obstacleToSubsidy(scheme, line, day)).toBe(obstacle);
});

test('an ID number is read as typed, and a slip in it is caught', () => {
  // The two examples of GB 11643.
  expect(BuyerIdNumber.parse(' 110105 19491231 002x')).toBe('11010519491231002X');
  expect(BuyerIdNumber.parse('440524188001010014')).toBe('440524188001010014');
  expect(BuyerIdNumber.parse('h12345678')).toBe('H12345678');
  for (const slip of ['11010519491213002X', '1101051949123100', '13800000000', ''])
    expect(BuyerIdNumber.safeParse(slip).success, slip).toBe(false);
});

test('whatever befalls a claim, the office owes all of it, nothing, or is owed what it paid', () => {
  const event = fc.tuple(
    fc.constantFrom(...ClaimStep.options, 'return', 'file'),
    fc.integer({ min: 1, max: 60000 }),
  );
  const check = (events) => {
    let claim = { status: 'incomplete', batchId: null, amount: 44985, received: 0 };
    for (const [step, received] of events) {
      if (step === 'file') {
        if (claim.status === 'incomplete') claim = { ...claim, status: 'submitted', batchId: 'b' };
      } else if (step === 'return') {
        if (!RETURNED_STATUSES.includes(claim.status)) claim = afterReturn(claim);
      } else claim = afterStep(claim, step, received) ?? claim;

      const owed = { incomplete: 44985, submitted: 44985, held: 44985, to_repay: -claim.received };
      expect(sum(Object.values(entriesOfClaim(claim)))).toBe(owed[claim.status] ?? 0);
    }
  };
  fc.assert(fc.property(fc.array(event, { maxLength: 40, size: 'max' }), check), { seed: 8 });
});
