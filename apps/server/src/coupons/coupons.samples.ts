import { api } from '@phone-retail/core';
import { customerId, tagId } from '../customers/customers.samples';
import { campaign } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';

const campaignId = async ({ owner }: World) => ({
  campaignId: (await owner.call(api.createCampaign, campaign())).id,
});
const forCustomer = async (world: World) => ({
  ...(await campaignId(world)),
  ...(await customerId(world)),
});

export default {
  listCampaigns: (world) => campaignId(world).then(() => ({})),
  getCampaign: campaignId,
  createCampaign: () => campaign(),
  updateCampaign: async (world) => ({ ...(await campaignId(world)), stopped: true }),
  issueCoupon: forCustomer,
  issueToAudience: async (world) => ({
    ...(await campaignId(world)),
    tagIds: [(await tagId(world)).tagId],
  }),
  listCoupons: async (world) => ({
    customerId: (await world.owner.call(api.issueCoupon, await forCustomer(world))).customerId,
  }),
} satisfies Samples;
