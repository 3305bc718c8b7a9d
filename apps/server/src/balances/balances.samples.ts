import type { Samples } from '../testing/samples';

export default {
  listDebts: () => ({ side: 'payable' as const }),
  getDebtTotals: () => ({}),
} satisfies Samples;
