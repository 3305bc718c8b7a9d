import * as z from 'zod';
import { Id, PageQuery, pageOf } from '../api/fields';
import { route } from '../api/route';
import { restricted } from '../api/visibility';
import { Audience } from '../customers/tags';
import { Campaign, CampaignFields, Coupon, CouponStatus } from './coupon';

export const CampaignResults = Campaign.extend({
  /** Of those issued, the ones that customers took themselves. */
  claimedQty: z.int(),
  redeemedQty: z.int(),
  expiredQty: z.int(),
  /** What the orders that used its coupons paid, less what was paid back, in the caller's stores. */
  broughtIn: restricted('sales.takings', z.int()),
});
export type CampaignResults = z.output<typeof CampaignResults>;

export const couponRoutes = {
  listCampaigns: route({
    method: 'GET',
    path: '/api/campaigns',
    summary: 'Campaigns and how they are doing, newest first',
    access: 'coupons.send',
    scope: 'company',
    input: PageQuery.extend({
      /** Only those that can still give coupons out. */
      show: z.enum(['all', 'running']).default('all'),
    }),
    reply: pageOf(CampaignResults),
    topics: ['coupons', 'refunds'],
  }),
  getCampaign: route({
    method: 'GET',
    path: '/api/campaigns/{campaignId}',
    summary: 'Read a campaign and how it is doing',
    access: 'coupons.send',
    scope: 'company',
    reply: CampaignResults,
    topics: ['coupons', 'refunds'],
  }),
  createCampaign: route({
    method: 'POST',
    path: '/api/campaigns',
    summary: 'Start a campaign; its terms never change',
    access: 'coupons.create',
    scope: 'company',
    input: CampaignFields.extend({ id: Id.optional() }),
    reply: Campaign,
  }),
  updateCampaign: route({
    method: 'PATCH',
    path: '/api/campaigns/{campaignId}',
    summary: 'Stop or resume a campaign, open it to claims, or change its quantity',
    access: 'coupons.create',
    scope: 'company',
    input: z
      .object({
        stopped: z.boolean(),
        claimable: z.boolean(),
        totalQty: CampaignFields.shape.totalQty,
      })
      .partial(),
    reply: Campaign,
  }),
  issueCoupon: route({
    method: 'POST',
    path: '/api/campaigns/{campaignId}/coupons',
    summary: 'Give one customer a coupon',
    access: 'coupons.send',
    scope: 'company',
    input: z.object({ id: Id.optional(), customerId: Id }),
    reply: Coupon,
  }),
  issueToAudience: route({
    method: 'POST',
    path: '/api/campaigns/{campaignId}/audiences',
    summary:
      'Give a coupon to everyone with some tags who has none yet and has not refused marketing; all or none',
    access: 'coupons.send',
    scope: 'company',
    input: Audience.extend({ tagIds: Audience.shape.tagIds.min(1) }),
    reply: z.object({ issued: z.int() }),
  }),
  listCoupons: route({
    method: 'GET',
    path: '/api/customers/{customerId}/coupons',
    summary: "A customer's coupons, newest first",
    access: 'customers.view',
    scope: 'company',
    input: PageQuery.extend({ status: CouponStatus.optional() }),
    reply: pageOf(Coupon),
    topics: ['coupons'],
  }),
};
