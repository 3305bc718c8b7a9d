import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../money';
import { amountFor } from '../returns/refund';
import { Buyer, invoiceLines, isTaxNumber, taxIn } from './index';

const CREDIT_CODE = '91330106MA2AYNWD8M';

test.each([
  [CREDIT_CODE, true],
  ['91110000600037341L', true],
  ['11010519491231002X', true],
  ['330106123456789', true],
  ['11010519491231002X01', true],
  ['110105194912310021', false],
  [CREDIT_CODE.slice(1), false],
  ['91330106MA2AYNWDBM', false],
  ['9133O106MA2AYNWD8M', false],
  ['', false],
])('%s is a tax number: %s', (code, holds) => expect(isTaxNumber(code)).toBe(holds));

test('any one mistyped character of a credit code is caught', () => {
  const slips = [...CREDIT_CODE].flatMap((right, place) =>
    [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ']
      .filter((wrong) => wrong !== right)
      .map((wrong) => CREDIT_CODE.slice(0, place) + wrong + CREDIT_CODE.slice(place + 1)),
  );
  expect(slips.filter(isTaxNumber)).toEqual([]);
});

test('a pasted tax number is tidied, and a person keeps none', () => {
  const typed = { name: '甲', taxNumber: ' ９133 0106 ma2a ynwd 8m', special: true };
  expect(Buyer.parse({ ...typed, kind: 'company' }).taxNumber).toBe(CREDIT_CODE);
  expect(Buyer.parse({ ...typed, kind: 'person' })).toEqual({
    kind: 'person',
    name: '甲',
    special: false,
  });
});

test('¥2,999.00 at 13 % holds ¥345.02 of tax', () => expect(taxIn(299900, 13)).toBe(34502));

test('what is invoiced and what is refunded add up to what was paid, and no discount is negative', () => {
  const anyLine = fc
    .tuple(fc.nat(999_999), fc.integer({ min: 1, max: 9 }), fc.nat(), fc.nat())
    .map(([unitPrice, qty, discount, back]) => ({
      unitPrice,
      qty,
      total: unitPrice * qty - (discount % (unitPrice * qty + 1)),
      back: back % (qty + 1),
    }));
  const property = fc.property(fc.array(anyLine, { maxLength: 6 }), (drawn) => {
    const sold = drawn.map((line, id) => ({ ...line, id }));
    const returned = sold.map(({ id, qty, total, back }) => ({
      orderLineId: id,
      qty: back,
      amount: amountFor(back, { qty, amount: total }),
    }));
    const lines = invoiceLines(sold, [{ status: 'refunded', lines: returned }], () => ({}));
    expect(sum([...lines, ...returned].map(({ amount }) => amount))).toBe(
      sum(sold.map(({ total }) => total)),
    );
    expect(lines.filter((line) => line.amount > line.unitPrice * line.qty)).toEqual([]);
  });
  fc.assert(property, { seed: 20270106, numRuns: 300 });
});
