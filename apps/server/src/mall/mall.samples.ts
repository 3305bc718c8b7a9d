import { api } from '@phone-retail/core';
import { customerId } from '../customers/customers.samples';
import { OPEN_MALL } from '../testing/fixtures';
import type { Samples } from '../testing/samples';

export default {
  getMallSettings: () => ({}),
  saveMallSettings: () => OPEN_MALL,
  getPublished: () => ({}),
  publishProducts: ({ film }) => ({ productIds: [film.id], published: true }),
  createFollowCode: ({ owner, server, storeA }) =>
    owner
      .call(api.saveOfficialAccount, server.wechatOpen.official)
      .then(() => ({ storeId: storeA })),
  createMallPass: (world) =>
    world.owner.call(api.saveMallSettings, OPEN_MALL).then(() => customerId(world)),
  listGrowth: () => ({ from: '2020-01-01', to: '2099-12-31' }),
} satisfies Samples;
