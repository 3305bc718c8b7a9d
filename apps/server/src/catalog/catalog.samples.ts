import type { Samples } from '../testing/samples';

export default {
  listProducts: () => ({}),
  getProduct: ({ phone }) => ({ productId: phone.id }),
  createProduct: ({ unique }) => ({
    name: 'Case',
    sku: unique(),
    serialTracked: false,
    retailPrice: 1,
  }),
  updateProduct: ({ phone, unique }) => ({ productId: phone.id, model: unique() }),
} satisfies Samples;
