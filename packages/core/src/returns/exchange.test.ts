import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceExchange } from './exchange';

const product = (id) => ({ id, name: id, floorPrice: null, giftable: false });

test('swapping pieces for the same product moves nothing and needs nobody, however they are scanned', () => {
  const piece = fc.record({
    qty: fc.integer({ min: 1, max: 9 }),
    unitPrice: fc.integer({ min: 0, max: 999_900 }),
    paidShare: fc.double({ min: 0, max: 1, noNaN: true }),
    priceToday: fc.integer({ min: 0, max: 999_900 }),
    oneByOne: fc.boolean(),
  });
  const swapsEvenly = (pieces) => {
    const back = pieces.map(({ qty, unitPrice, paidShare }, index) => ({
      sold: { productId: `p${index}`, listPrice: unitPrice, unitPrice },
      qty,
      amount: Math.floor(qty * unitPrice * paidShare),
    }));
    const wanted = pieces.flatMap(({ qty, priceToday, oneByOne }, index) =>
      (oneByOne ? Array(qty).fill(1) : [qty]).map((count) => ({
        product: product(`p${index}`),
        qty: count,
        listPrice: priceToday,
      })),
    );
    expect(priceExchange(back, wanted)).toMatchObject({ difference: 0, need: { basisPoints: 0 } });
  };
  fc.assert(fc.property(fc.array(piece, { minLength: 1, maxLength: 4 }), swapsEvenly), {
    seed: 2027,
  });
});

test('pieces beyond those that come back are sold at the price of the day', () => {
  const back = [
    { sold: { productId: 'film', listPrice: 4900, unitPrice: 4900 }, qty: 1, amount: 4598 },
  ];
  const { lines, difference } = priceExchange(back, [
    { product: product('film'), qty: 3, listPrice: 5900 },
  ]);
  expect([lines.map(({ total }) => total), difference]).toEqual([[4598, 11800], 11800]);
});
