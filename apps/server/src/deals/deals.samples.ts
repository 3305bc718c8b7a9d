import type { Samples } from '../testing/samples';

export default {
  getDeals: () => ({}),
  switchDeal: () => ({ deal: 'deposit', on: true }),
} satisfies Samples;
