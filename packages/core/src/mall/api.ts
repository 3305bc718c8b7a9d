import * as z from 'zod';
import { Day, Done, Id, LIMITS, pageOf, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { CustomerSource } from '../customers/customer';

export const MallLook = z.enum(['ink', 'red', 'blue', 'green']);
export type MallLook = z.output<typeof MallLook>;

export const MallSettings = z.object({
  /** Until it is, none of its pages answers. */
  open: z.boolean(),
  title: requiredText(30),
  notice: text(120),
  look: MallLook,
  /** How long an order keeps its goods. */
  holdHours: z.int().min(1).max(72),
  /** Whoever signs up or follows gets one of its coupons. */
  welcomeCampaignId: Id.nullable(),
});
export type MallSettings = z.output<typeof MallSettings>;

/** Where a customer's poster hung, and whose it was. */
export const Referral = z.object({ storeId: Id, userId: Id.optional() });
export type Referral = z.output<typeof Referral>;

export const mallPath = (companyCode: string) => `/mall/${companyCode}`;

export const joinPath = (companyCode: string, { storeId, userId }: Referral) =>
  `${mallPath(companyCode)}/join?storeId=${storeId}${userId ? `&userId=${userId}` : ''}`;

export const claimPath = (companyCode: string, campaignId: string) =>
  `${mallPath(companyCode)}/coupons/${campaignId}`;

export const wechatPushPath = (companyId: string) => `/api/notifications/wechat/${companyId}`;

/** A mall order's number is its pickup code. */
export const isPickupCode = (code: string): boolean => /^M-[0-9A-Z]{6}$/.test(code);

export const Growth = z.object({
  source: CustomerSource,
  storeId: Id,
  /** Whose poster it was. */
  userId: Id.nullable(),
  joined: z.int(),
  followed: z.int(),
  unfollowed: z.int(),
});
export type Growth = z.output<typeof Growth>;

export const mallRoutes = {
  getMallSettings: route({
    method: 'GET',
    path: '/api/mall',
    summary: "The mall's settings",
    access: 'customers.view',
    scope: 'company',
    reply: MallSettings,
    topics: ['mall'],
  }),
  saveMallSettings: route({
    method: 'PUT',
    path: '/api/mall',
    summary: 'Open or close the mall, and set its look and terms',
    access: 'marketing.configure',
    scope: 'company',
    input: MallSettings,
    reply: MallSettings,
  }),
  getPublished: route({
    method: 'GET',
    path: '/api/mall/products',
    summary: 'The ids of the products that the mall shows',
    access: 'marketing.configure',
    scope: 'company',
    reply: z.object({ productIds: z.array(Id) }),
    topics: ['mall'],
  }),
  publishProducts: route({
    method: 'POST',
    path: '/api/mall/products',
    summary: 'Show products in the mall, or stop showing them',
    access: 'marketing.configure',
    scope: 'company',
    input: z.object({ productIds: z.array(Id).min(1).max(LIMITS.lines), published: z.boolean() }),
    reply: Done,
  }),
  createFollowCode: route({
    method: 'POST',
    path: '/api/follow-codes',
    summary: "A poster's QR text that leads to following the official account",
    access: 'customers.view',
    scope: 'named-store',
    input: Referral,
    reply: z.object({ url: z.string().nullable() }),
  }),
  createMallPass: route({
    method: 'POST',
    path: '/api/customers/{customerId}/mall-passes',
    summary:
      'An address that signs a customer who is at the counter in to the mall, good for ten minutes',
    access: 'customers.view',
    scope: 'company',
    reply: z.object({ path: z.string() }),
  }),
  listGrowth: route({
    method: 'GET',
    path: '/api/growth',
    summary: "New customers and followers of the caller's stores, by source and poster",
    access: 'customers.view',
    scope: 'own-stores',
    input: z.object({ from: Day, to: Day }),
    reply: pageOf(Growth),
    topics: ['customers'],
  }),
};
