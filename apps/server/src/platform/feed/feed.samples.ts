import { api } from '@phone-retail/core';
import type { Samples } from '../../testing/samples';

export default {
  async pullChanges({ me, storeA, film, receive }) {
    const { cursor } = await me
      .call(api.pullChanges, { storeId: storeA })
      .catch(() => ({ cursor: '' }));
    await receive(film, 1);
    return { storeId: storeA, cursor };
  },
  loadCollection: ({ storeA }) => ({ storeId: storeA, collection: 'units' }),
} satisfies Samples;
