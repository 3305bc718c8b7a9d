import * as z from 'zod';
import { Day, Id, Instant, PageQuery, pageOf, Price, text } from '../api/fields';
import { route } from '../api/route';
import { restricted } from '../api/visibility';
import { WithReason } from '../purchasing/receipts';

export const MAX_PROTECTED_UNITS = 5000;

/** Whose phones, which, and when their price fell, in the company's time zone. */
export const PriceCut = z.object({
  supplierId: Id,
  productId: Id,
  /** The product's other colours and storage sizes too. */
  wholeModel: z.boolean(),
  /** Left out, all the caller's stores count. */
  storeId: Id.optional(),
  day: Day,
  time: z.iso.time({ precision: -1 }),
});
export type PriceCut = z.output<typeof PriceCut>;

export const ProtectedUnit = z.object({
  id: Id,
  productId: Id,
  imei: z.string(),
  storeId: Id,
  /** Sold since the cut-off. */
  sold: z.boolean(),
});
export type ProtectedUnit = z.output<typeof ProtectedUnit>;

export const PriceProtection = z.object({
  id: Id,
  supplierId: Id,
  supplierName: z.string(),
  /** The model or product. */
  name: z.string(),
  cutOffAt: Instant,
  /** Off each unit. */
  cut: restricted('cost.view', z.int()),
  qty: z.int(),
  note: z.string(),
  createdBy: Id,
  createdAt: Instant,
  reversedAt: Instant.nullable(),
});
export type PriceProtection = z.output<typeof PriceProtection>;

const Units = z.array(ProtectedUnit);

export const priceProtectionRoutes = {
  findProtectedUnits: route({
    method: 'GET',
    path: '/api/price-protection-units',
    summary: "A supplier's phones that were unsold at a cut-off, and are not yet claimed for it",
    access: 'purchasing.manage',
    scope: 'own-stores',
    input: PriceCut.extend({ wholeModel: z.union([z.boolean(), z.stringbool()]) }),
    reply: z.object({ units: Units }),
    topics: ['priceProtection'],
  }),
  claimPriceProtection: route({
    method: 'POST',
    path: '/api/price-protections',
    summary: "Lower those phones' cost, and credit the sum on the supplier's account",
    access: 'purchasing.manage',
    scope: 'own-stores',
    input: PriceCut.extend({
      id: Id.optional(),
      cut: Price.min(1),
      unitIds: z.array(Id).min(1).max(MAX_PROTECTED_UNITS),
      note: text(200).optional(),
    }),
    reply: PriceProtection,
  }),
  listPriceProtections: route({
    method: 'GET',
    path: '/api/price-protections',
    summary: 'List price protections, newest first',
    access: 'purchasing.manage',
    scope: 'own-stores',
    input: PageQuery,
    reply: pageOf(PriceProtection),
    topics: ['priceProtection'],
  }),
  getPriceProtection: route({
    method: 'GET',
    path: '/api/price-protections/{protectionId}',
    summary: 'Read a price protection with its IMEIs',
    access: 'purchasing.manage',
    scope: 'own-stores',
    reply: PriceProtection.extend({ items: Units, nextCursor: z.null() }),
    topics: ['priceProtection'],
  }),
  reversePriceProtection: route({
    method: 'POST',
    path: '/api/price-protections/{protectionId}/reversal',
    summary: 'Undo a price protection that was mistyped, or that the supplier refused',
    access: 'purchasing.manage',
    scope: 'own-stores',
    input: WithReason,
    reply: PriceProtection,
  }),
};
