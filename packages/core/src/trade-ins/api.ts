import * as z from 'zod';
import {
  Amount,
  Code,
  Id,
  Instant,
  PageQuery,
  pageOf,
  Price,
  requiredText,
  text,
} from '../api/fields';
import { route } from '../api/route';
import { secret } from '../api/visibility';
import { CATALOG_LIMITS } from '../catalog/api';
import { InHandMethod, Payment, Reference } from '../payments/api';
import { WithReason } from '../purchasing/receipts';
import { BuyerIdNumber } from '../subsidies/buyer';
import { Grade } from './request';

export const MAX_TRADE_IN_PHOTOS = 6;
export const DEFAULT_TRADE_IN_LIMIT = 100_000;

export const TradeInFields = z.object({
  /** The seller. */
  customerId: Id,
  idNumber: secret(BuyerIdNumber.optional()),
  model: requiredText(60),
  /** Or a serial number. */
  imei: Code,
  grade: Grade,
  /** What the seller gets, which is also the used phone's cost. */
  price: Price.min(1),
  resalePrice: Price.min(1),
  note: text(200).optional(),
});

/** `bought`: the phone is in stock, and `owed` says how much of its price the seller has yet to get. */
export const TradeInStatus = z.enum(['awaiting_approval', 'rejected', 'bought', 'handed_back']);

export const TradeIn = z.object({
  id: Id,
  number: z.string(),
  storeId: Id,
  status: TradeInStatus,
  customerId: Id,
  customerName: z.string(),
  model: z.string(),
  imei: z.string(),
  grade: Grade,
  price: z.int(),
  resalePrice: z.int(),
  owed: z.int(),
  note: z.string(),
  approvalId: Id.nullable(),
  /** The product under which it is resold. */
  productId: Id.nullable(),
  photoIds: z.array(Id),
  takenBy: Id,
  createdAt: Instant,
});
export type TradeIn = z.output<typeof TradeIn>;

export const TradeInDetail = TradeIn.extend({
  maskedIdNumber: z.string().nullable(),
  /** Money handed to the seller. */
  payouts: z.array(Payment),
  /** The orders that it has paid toward. */
  orders: z.array(z.object({ id: Id, number: z.string() })),
});
export type TradeInDetail = z.output<typeof TradeInDetail>;

const Limit = z.object({ limit: Amount });

export const tradeInRoutes = {
  getTradeInLimit: route({
    method: 'GET',
    path: '/api/trade-in-limit',
    summary: 'The price above which a used phone needs approval',
    access: 'sales.view',
    scope: 'company',
    reply: Limit,
    topics: ['tradeIns'],
  }),
  setTradeInLimit: route({
    method: 'PUT',
    path: '/api/trade-in-limit',
    summary: 'Change that price',
    access: 'deals.configure',
    scope: 'company',
    input: Limit,
    reply: Limit,
  }),
  takeTradeIn: route({
    method: 'POST',
    path: '/api/trade-ins',
    summary: 'Buy a used phone into stock, at once within the limit or else after approval',
    access: 'sales.sell',
    scope: 'named-store',
    input: TradeInFields.extend({ id: Id.optional(), storeId: Id }),
    reply: TradeInDetail,
  }),
  listTradeIns: route({
    method: 'GET',
    path: '/api/trade-ins',
    summary: 'List trade-ins, newest first',
    access: 'sales.view',
    scope: 'own-stores',
    input: PageQuery.extend({
      storeId: Id.optional(),
      customerId: Id.optional(),
      only: z.enum(['owed']).optional(),
      /** A number, an IMEI or the seller. */
      q: text(64).optional(),
    }),
    reply: pageOf(TradeIn),
    topics: ['tradeIns'],
  }),
  getTradeIn: route({
    method: 'GET',
    path: '/api/trade-ins/{tradeInId}',
    summary: 'Read a trade-in, with where its money went',
    access: 'sales.view',
    scope: 'own-stores',
    reply: TradeInDetail,
    topics: ['tradeIns'],
  }),
  payOutTradeIn: route({
    method: 'POST',
    path: '/api/trade-ins/{tradeInId}/payout',
    summary: 'Pay the seller what is still owed, in cash or outside the system',
    access: 'sales.sell',
    scope: 'own-stores',
    input: z.object({ method: InHandMethod, amount: Amount, reference: Reference.optional() }),
    reply: TradeInDetail,
  }),
  handBackTradeIn: route({
    method: 'POST',
    path: '/api/trade-ins/{tradeInId}/reversal',
    summary: 'Give the phone back, while it has not moved and the seller has had nothing for it',
    access: 'sales.sell',
    scope: 'own-stores',
    input: WithReason,
    reply: TradeInDetail,
  }),
  addTradeInPhoto: route({
    method: 'POST',
    path: '/api/trade-ins/{tradeInId}/photos',
    summary: "Add a photo of the phone's state: a PNG, JPEG or WebP of up to 10 MB, in base64",
    access: 'sales.sell',
    scope: 'own-stores',
    bodyBytes: Math.ceil(CATALOG_LIMITS.photoBytes * 1.4),
    input: z.object({ image: secret(z.string()) }),
    reply: z.object({ id: Id }),
  }),
  getTradeInPhoto: route({
    method: 'GET',
    path: '/api/trade-ins/{tradeInId}/photos/{photoId}',
    summary: 'A photo as a JPEG in base64. It never changes',
    access: 'sales.view',
    scope: 'own-stores',
    input: z.object({ size: z.enum(['thumbnail', 'picture']).default('picture') }),
    reply: z.object({ jpeg: z.string() }),
  }),
};
