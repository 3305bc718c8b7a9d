import { I1 } from '../testing';
import type { Samples } from '../testing/samples';

export default {
  listStock: ({ phone }) => ({ productId: phone.id }),
  listUnits: ({ phone }) => ({ productId: phone.id }),
  lookUpCode: () => ({ code: I1 }),
} satisfies Samples;
