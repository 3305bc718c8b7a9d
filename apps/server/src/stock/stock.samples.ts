import { api } from '@phone-retail/core';
import { found } from '../platform';
import { I1 } from '../testing';
import type { Samples } from '../testing/samples';

export default {
  listStock: ({ phone }) => ({ productId: phone.id }),
  listUnits: ({ phone }) => ({ productId: phone.id }),
  findUnits: () => ({ ending: I1.slice(-4) }),
  async getUnitLife({ owner }) {
    const { items } = await owner.call(api.findUnits, { ending: I1 });
    return { unitId: found(items[0]).id };
  },
  listMovements: ({ phone, storeA }) => ({ productId: phone.id, storeId: storeA }),
  lookUpCode: () => ({ code: I1 }),
} satisfies Samples;
