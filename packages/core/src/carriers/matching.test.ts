import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../money';
import { matchStatement } from './matching';

const sim = { id: 'sim', kind: 'commission', expected: 1000, stated: 0 };
const plan = { id: 'plan', kind: 'commission', expected: 12000, stated: 0 };
const phone = { id: 'phone', kind: 'subsidy', expected: 60000, stated: 0 };

const matched = (rows, claims) =>
  matchStatement(rows, claims).map(({ claimId, amount }) => `${claimId} ${amount}`);

test.each([
  ['exact amounts first', [{ amount: 4000 }, { amount: 1000 }], ['sim 1000', 'plan 4000']],
  ['one sum for all', [{ amount: 73000 }], ['sim 1000', 'plan 12000', 'phone 60000']],
  ['a stated kind', [{ amount: 1000, kind: 'subsidy' }], ['phone 1000']],
  ['an excess', [{ amount: 13500, kind: 'commission' }], ['sim 1000', 'plan 12000', 'plan 500']],
  ['a clawback', [{ amount: -2000 }], ['plan -2000']],
])('%s', (_, rows, parts) => {
  expect(matched(rows, [sim, plan, phone])).toEqual(parts);
});

test('a clawback goes to the claim that was returned after it was stated', () => {
  const returned = { ...sim, expected: 0, stated: 1000 };
  expect(matched([{ amount: -1000 }], [returned, plan])).toEqual(['sim -1000']);
});

test('every fen of every row lands somewhere', () => {
  const kind = fc.constantFrom('commission', 'subsidy');
  const fen = fc.integer({ min: -9, max: 9 });
  const row = fc.record({ amount: fen.filter(Boolean), kind: fc.option(kind, { nil: undefined }) });
  const claim = fc.record({ id: fc.uuid(), kind, expected: fen, stated: fen });
  fc.assert(
    fc.property(fc.array(row), fc.array(claim), (rows, claims) => {
      const parts = matchStatement(rows, claims);
      for (const each of rows) {
        const own = parts.filter((part) => part.row === each);
        expect(sum(own.map(({ amount }) => amount))).toBe(each.amount);
      }
    }),
    { seed: 8 },
  );
});
