import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatMoney, MAX_FEN, parseYuan, percentOf, spread, sum, toYuan } from './money';

const seeded = { seed: 20270106 };
const fen = fc.integer({ min: 0, max: MAX_FEN });

describe('typed yuan', () => {
  test.each([
    ['19.90', 1990],
    ['1099.10', 109910],
    ['4999.90', 499990],
    [' ¥2,999.00 ', 299900],
    ['￥２９９９。５', 299950],
    ['.5', 50],
    ['7.', 700],
  ])('%s loses no fen', (text, expected) => expect(parseYuan(text)).toBe(expected));

  test.each(['19.999', '', '.', '-5', '1e3', '2,99', '1.2.3', '99999999999999'])(
    '"%s" is refused',
    (text) => expect(parseYuan(text)).toBeNull(),
  );

  test('whatever is written reads back the same', () => {
    fc.assert(
      fc.property(fen, (amount) => {
        expect(parseYuan(toYuan(amount))).toBe(amount);
        expect(parseYuan(formatMoney(amount))).toBe(amount);
      }),
      seeded,
    );
  });
});

test('money is shown grouped, with its sign first', () => {
  expect([299900, 5, -123456789].map(formatMoney)).toEqual([
    '¥2,999.00',
    '¥0.05',
    '-¥1,234,567.89',
  ]);
});

test('a percentage is rounded down', () => {
  expect([percentOf(299900, 5), percentOf(199, 5), percentOf(10000, 0.29)]).toEqual([14995, 9, 29]);
});

describe('spreading', () => {
  test('goes by largest remainder', () => {
    expect(spread(20000, [299900, 19900, 4900])).toEqual([18472, 1226, 302]);
  });

  test('gives a tie to the earlier line', () => expect(spread(1, [100, 100])).toEqual([1, 0]));

  test('adds up, and puts each share within a fen of its exact part', () => {
    fc.assert(
      fc.property(fc.array(fen, { minLength: 1, maxLength: 30 }), fen, (weights, wanted) => {
        const whole = sum(weights);
        const amount = Math.min(wanted, whole);
        const shares = spread(amount, weights);
        expect(sum(shares)).toBe(amount);
        shares.forEach((share, index) => {
          expect(share).toBeLessThanOrEqual(weights[index]);
          expect(Math.abs(share - amount * (weights[index] / (whole || 1)))).toBeLessThan(1.001);
        });
      }),
      seeded,
    );
  });
});
