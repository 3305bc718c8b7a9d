import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceByRule } from './prices';
import { nameWithVariant, numberedSkus, splitChoices, variantsOf } from './variants';

const reprice = (retailPrice, by, value, step = 1) =>
  priceByRule({ retailPrice }, { base: 'retailPrice', change: { by, value }, step });

test.each([
  [1990, 'percent', -10, 1, 1791],
  [299900, 'percent', -7.5, 1000, 277000],
  [299900, 'amount', 10000, 1, 309900],
  [4900, 'amount', -4900, 1, null],
  [4900, 'percent', -150, 1, null],
  [null, 'amount', 100, 1, null],
  [null, 'setting', 100, 1, 100],
])('%s by %s %s in steps of %s is %s', (price, by, value, step, expected) =>
  expect(reprice(price, by, value, step)).toBe(expected),
);

test('a name says its variant once, however often it is saved', () => {
  const variant = { storage: '256GB', color: '黑色' };
  expect(nameWithVariant('小米15 256 gb', variant)).toBe('小米15 256 gb 黑色');
  fc.assert(
    fc.property(fc.string({ minLength: 1, maxLength: 100, size: 'max' }), (name) => {
      const named = nameWithVariant(name, variant);
      expect(named.length).toBeLessThanOrEqual(100);
      expect(nameWithVariant(named, variant, variant)).toBe(named);
    }),
    { seed: 1 },
  );
});

test('typed choices make a set, with SKUs that are free', () => {
  expect(variantsOf([], splitChoices('黑色，Space Grey、黑色,'))).toEqual([
    { storage: '', color: '黑色' },
    { storage: '', color: 'Space Grey' },
  ]);
  expect(numberedSkus('M', 2, new Set(['M-01']))).toEqual(['M-02', 'M-03']);
});
