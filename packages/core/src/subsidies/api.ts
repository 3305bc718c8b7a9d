import * as z from 'zod';
import { Amount, Done, Id, Instant, LIMITS, PageQuery, pageOf, text } from '../api/fields';
import { route } from '../api/route';
import { secret } from '../api/visibility';
import { CATALOG_LIMITS } from '../catalog/api';
import { Download } from '../imports/api';
import { VoucherFields } from './buyer';
import { ClaimStatus, ClaimStep, SubsidyClaim } from './claim';
import { EvidenceKind, SchemeFields, SubsidyScheme } from './scheme';

export const SUBSIDY_LIMITS = {
  /** A batch is read as one page. */
  claimsPerBatch: LIMITS.pageSize,
  claimsPerArchive: 20,
  photosPerClaim: 15,
} as const;

export const SubsidyClaimDetail = SubsidyClaim.extend({
  checklist: z.array(EvidenceKind),
  invoiceNumber: z.string().nullable(),
  photos: z.array(z.object({ id: Id, kind: EvidenceKind })),
});
export type SubsidyClaimDetail = z.output<typeof SubsidyClaimDetail>;

/** A claim with all that offices ask for, the buyer's whole numbers included. */
export const FiledClaim = SubsidyClaim.extend({
  idNumber: z.string(),
  phone: z.string(),
  category: z.string(),
  brand: z.string(),
  model: z.string(),
  barcode: z.string().nullable(),
  imei2: z.string().nullable(),
  sn: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  storeAddress: z.string(),
});
export type FiledClaim = z.output<typeof FiledClaim>;

export const SubsidyBatch = z.object({
  id: Id,
  number: z.string(),
  schemeId: Id,
  schemeName: z.string(),
  storeId: Id,
  claims: z.int(),
  held: z.int(),
  amount: z.int(),
  received: z.int(),
  /** What the office has neither paid nor refused. */
  awaited: z.int(),
  createdBy: Id,
  createdAt: Instant,
});
export type SubsidyBatch = z.output<typeof SubsidyBatch>;

/** The claims that are not finished with, counted for each scheme, store and status. */
export const ClaimTally = z.object({
  schemeId: Id,
  storeId: Id,
  status: ClaimStatus,
  claims: z.int(),
  amount: z.int(),
});
export type ClaimTally = z.output<typeof ClaimTally>;

export const ClaimStepFields = z.object({
  /** For one claim that the office pays at another amount. The difference is written off. */
  received: Amount.min(1).optional(),
  note: text(200).optional(),
});

/** A claim shows its order's payment, IMEI and invoice. */
const CLAIM_TOPICS = ['subsidies', 'orders', 'invoices'] as const;

export const subsidyRoutes = {
  listSubsidySchemes: route({
    method: 'GET',
    path: '/api/subsidy-schemes',
    summary: 'All subsidy schemes, the latest first',
    access: 'signed-in',
    scope: 'company',
    reply: z.object({ items: z.array(SubsidyScheme) }),
    topics: ['subsidies'],
  }),
  saveSubsidyScheme: route({
    method: 'PUT',
    path: '/api/subsidy-schemes/{schemeId}',
    summary: 'Add a scheme under a new id, or change one. Subsidies already given stay as they are',
    access: 'deals.configure',
    scope: 'company',
    input: SchemeFields,
    reply: SubsidyScheme,
  }),
  enterSubsidyVoucher: route({
    method: 'POST',
    path: '/api/subsidy-vouchers',
    summary: "Keep a buyer's voucher for a day. Its id is the refId of a subsidy payment",
    access: 'sales.sell',
    scope: 'company',
    input: VoucherFields.extend({ schemeId: Id }),
    reply: z.object({ id: Id }),
  }),
  listSubsidyClaims: route({
    method: 'GET',
    path: '/api/subsidy-claims',
    summary: 'Claims, newest first. `q` is an order number, IMEI or voucher number',
    access: 'sales.view',
    scope: 'own-stores',
    input: PageQuery.extend({
      status: ClaimStatus.optional(),
      orderId: Id.optional(),
      batchId: Id.optional(),
      q: text(64).optional(),
    }),
    reply: pageOf(SubsidyClaim),
    topics: CLAIM_TOPICS,
  }),
  tallySubsidyClaims: route({
    method: 'GET',
    path: '/api/subsidy-tallies',
    summary: 'How many claims wait at each stage, and for how much',
    access: 'sales.view',
    scope: 'own-stores',
    reply: z.object({ items: z.array(ClaimTally) }),
    topics: CLAIM_TOPICS,
  }),
  getSubsidyClaim: route({
    method: 'GET',
    path: '/api/subsidy-claims/{claimId}',
    summary: 'Read a claim with its checklist',
    access: 'sales.view',
    scope: 'own-stores',
    reply: SubsidyClaimDetail,
    topics: CLAIM_TOPICS,
  }),
  getSubsidyVoucher: route({
    method: 'GET',
    path: '/api/subsidy-claims/{claimId}/voucher',
    summary: "The buyer's whole ID and phone numbers",
    access: 'subsidies.claim',
    scope: 'own-stores',
    reply: FiledClaim.pick({ buyerName: true, idNumber: true, phone: true, voucherNumber: true }),
    topics: ['subsidies'],
  }),
  correctSubsidyVoucher: route({
    method: 'PUT',
    path: '/api/subsidy-claims/{claimId}/voucher',
    summary: 'Correct the buyer or voucher number of a claim that is not filed, or is held',
    access: 'subsidies.claim',
    scope: 'own-stores',
    input: VoucherFields.extend({ reason: text(200).min(1) }),
    reply: Done,
  }),
  addSubsidyPhoto: route({
    method: 'POST',
    path: '/api/subsidy-claims/{claimId}/photos',
    summary: 'Add evidence: a PNG, JPEG or WebP of up to 10 MB, in base64',
    access: 'sales.view',
    scope: 'own-stores',
    bodyBytes: Math.ceil(CATALOG_LIMITS.photoBytes * 1.4),
    input: z.object({ kind: EvidenceKind, image: secret(z.string()) }),
    reply: z.object({ id: Id }),
  }),
  getSubsidyPhoto: route({
    method: 'GET',
    path: '/api/subsidy-claims/{claimId}/photos/{photoId}',
    summary: 'A photo as a JPEG in base64. It never changes',
    access: 'sales.view',
    scope: 'own-stores',
    input: z.object({ size: z.enum(['thumbnail', 'picture']).default('picture') }),
    reply: z.object({ jpeg: z.string() }),
  }),
  removeSubsidyPhoto: route({
    method: 'DELETE',
    path: '/api/subsidy-claims/{claimId}/photos/{photoId}',
    summary: 'Delete a photo: one of your own, or with subsidies.claim any',
    access: 'sales.view',
    scope: 'own-stores',
    reply: Done,
  }),
  stepSubsidyClaims: route({
    method: 'POST',
    path: '/api/subsidy-steps',
    summary: 'Move claims on, all or none. A step that changes what is owed needs balances.manage',
    access: 'signed-in',
    scope: 'own-stores',
    input: ClaimStepFields.extend({
      step: ClaimStep,
      claimIds: z.array(Id).min(1).max(SUBSIDY_LIMITS.claimsPerBatch),
    }),
    reply: Done,
  }),
  fileSubsidyBatch: route({
    method: 'POST',
    path: '/api/subsidy-batches',
    summary: "File a store's ready claims under a scheme as a batch, the oldest 200 first",
    access: 'subsidies.claim',
    scope: 'named-store',
    input: z.object({ storeId: Id, schemeId: Id }),
    reply: SubsidyBatch,
  }),
  listSubsidyBatches: route({
    method: 'GET',
    path: '/api/subsidy-batches',
    summary: 'Batches, newest first',
    access: 'subsidies.claim',
    scope: 'own-stores',
    input: PageQuery,
    reply: pageOf(SubsidyBatch),
    topics: ['subsidies'],
  }),
  getSubsidyBatch: route({
    method: 'GET',
    path: '/api/subsidy-batches/{batchId}',
    summary: 'Read a batch',
    access: 'subsidies.claim',
    scope: 'own-stores',
    reply: SubsidyBatch,
    topics: ['subsidies'],
  }),
  listFiledClaims: route({
    method: 'GET',
    path: '/api/subsidy-batches/{batchId}/claims',
    summary: "A batch's claims as its office wants them, less those whose goods came back",
    access: 'subsidies.claim',
    scope: 'own-stores',
    input: PageQuery,
    reply: pageOf(FiledClaim),
    topics: ['subsidies'],
  }),
  exportSubsidyPhotos: route({
    method: 'POST',
    path: '/api/subsidy-photo-archives',
    summary: 'The evidence of up to 20 claims as a zip, with a folder for each',
    access: 'subsidies.claim',
    scope: 'own-stores',
    input: z.object({ claimIds: z.array(Id).min(1).max(SUBSIDY_LIMITS.claimsPerArchive) }),
    reply: Download,
  }),
};
