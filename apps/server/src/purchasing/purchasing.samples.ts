import type { Samples } from '../testing/samples';

export default {
  receiveStock: ({ storeA, film }) => ({
    storeId: storeA,
    lines: [{ productId: film.id, qty: 1 }],
  }),
} satisfies Samples;
