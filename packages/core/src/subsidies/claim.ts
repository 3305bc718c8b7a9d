import * as z from 'zod';
import type { Permission } from '../accounts/permissions';
import { Id, Instant } from '../api/fields';
import type { Fen } from '../money';
import { EvidenceKind } from './scheme';

/**
 * `withdrawn`, `to_repay` and `repaid` follow a return: before the office had paid, after it, and
 * once it has its money back.
 */
export const ClaimStatus = z.enum([
  'incomplete',
  'ready',
  'submitted',
  'held',
  'paid',
  'refused',
  'withdrawn',
  'to_repay',
  'repaid',
]);
export type ClaimStatus = z.output<typeof ClaimStatus>;

export const SubsidyClaim = z.object({
  id: Id,
  status: ClaimStatus,
  schemeId: Id,
  schemeName: z.string(),
  batchId: Id.nullable(),
  batchNumber: z.string().nullable(),
  storeId: Id,
  orderId: Id,
  orderNumber: z.string(),
  /** False while the rest of the order is still to be paid. */
  isSold: z.boolean(),
  productName: z.string(),
  imei: z.string().nullable(),
  buyerName: z.string(),
  maskedIdNumber: z.string(),
  voucherNumber: z.string(),
  /** After discounts, and including the subsidy. */
  price: z.int(),
  /** What the voucher says. */
  amount: z.int(),
  /** What the scheme's formula gave. */
  computed: z.int(),
  /** What the office has paid. */
  received: z.int(),
  /** The part of the checklist that is still open. */
  missing: z.array(EvidenceKind),
  /** The reason given with its last step. */
  note: z.string(),
  createdAt: Instant,
});
export type SubsidyClaim = z.output<typeof SubsidyClaim>;

export const ClaimStep = z.enum(['hold', 'resubmit', 'unfile', 'pay', 'refuse', 'repay', 'undo']);
export type ClaimStep = z.output<typeof ClaimStep>;

export const STEP_TAKEN_WITH: Record<ClaimStep, Permission> = {
  hold: 'subsidies.claim',
  resubmit: 'subsidies.claim',
  unfile: 'subsidies.claim',
  pay: 'balances.manage',
  refuse: 'balances.manage',
  repay: 'balances.manage',
  undo: 'balances.manage',
};

export const STEPS_WITH_REASON: readonly ClaimStep[] = ['hold', 'refuse', 'undo'];

/** A claim that is not filed is stored as `incomplete`. Whether it is `ready` is worked out on reading. */
export type ClaimStanding = Pick<SubsidyClaim, 'status' | 'batchId' | 'amount' | 'received'>;

const isUnfiled = (status: ClaimStatus) => status === 'incomplete' || status === 'ready';
const isWithOffice = (status: ClaimStatus) => status === 'submitted' || status === 'held';
const isOwed = (status: ClaimStatus) => isUnfiled(status) || isWithOffice(status);

export const RETURNED_STATUSES: readonly ClaimStatus[] = ['withdrawn', 'to_repay', 'repaid'];

/** What the office has been sent stays as it is, unless the office holds the claim. */
export const isAmendable = (status: ClaimStatus) => isUnfiled(status) || status === 'held';

function afterUndo(claim: ClaimStanding): ClaimStanding | null {
  const { status, batchId } = claim;
  if (status === 'repaid') return { ...claim, status: 'to_repay' };
  if (status === 'to_repay') return { ...claim, status: 'withdrawn', received: 0 };
  if (status !== 'paid' && status !== 'refused') return null;
  return { ...claim, status: batchId ? 'submitted' : 'incomplete', received: 0 };
}

/** Null if the step does not apply. `received` is what the office pays, if not the claim's amount. */
export function afterStep(
  claim: ClaimStanding,
  step: ClaimStep,
  received: Fen = claim.amount,
): ClaimStanding | null {
  const { status, batchId } = claim;
  const when = (applies: boolean, change: Partial<ClaimStanding>) =>
    applies ? { ...claim, ...change } : null;
  switch (step) {
    case 'hold':
      return when(status === 'submitted', { status: 'held' });
    case 'resubmit':
      return when(status === 'held', { status: 'submitted' });
    case 'unfile':
      return when(isWithOffice(status), { status: 'incomplete', batchId: null });
    case 'pay':
      // An office that has not heard of a return pays all the same.
      return status === 'withdrawn'
        ? when(batchId !== null, { status: 'to_repay', received })
        : when(isWithOffice(status), { status: 'paid', received });
    case 'refuse':
      return when(isOwed(status), { status: 'refused' });
    case 'repay':
      return when(status === 'to_repay', { status: 'repaid' });
    case 'undo':
      return afterUndo(claim);
  }
}

export const afterReturn = (claim: ClaimStanding): ClaimStanding => ({
  ...claim,
  status: claim.status === 'paid' ? 'to_repay' : 'withdrawn',
});

/** What a claim has put on the office's account, by kind of entry. Their sum is what the office owes. */
export function entriesOfClaim({ status, amount, received }: ClaimStanding) {
  const isClosed = status === 'paid' || status === 'refused';
  return {
    subsidy: amount,
    return: RETURNED_STATUSES.includes(status) ? -amount : 0,
    payment: -received,
    repayment: status === 'repaid' ? received : 0,
    write_off: isClosed ? received - amount : 0,
  };
}
