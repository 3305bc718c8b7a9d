import * as z from 'zod';
import { Id, Instant } from '../api/fields';

export const CarrierClaimKind = z.enum(['commission', 'subsidy']);
export type CarrierClaimKind = z.output<typeof CarrierClaimKind>;

/** `awaited` is on no statement yet. `short` and `over` say how the statements differ. */
export const CarrierClaimStatus = z.enum(['awaited', 'short', 'over', 'matched']);
export type CarrierClaimStatus = z.output<typeof CarrierClaimStatus>;

/** One service sold or one phone subsidised, with what the carrier should pay for it and has stated. */
export const CarrierClaim = z.object({
  id: Id,
  kind: CarrierClaimKind,
  name: z.string(),
  /** Null if it was never entered, or its customer has been erased. */
  mobile: z.string().nullable(),
  /** Null for what only a statement knows of. */
  orderId: Id.nullable(),
  orderNumber: z.string().nullable(),
  /** These two are less returns. */
  collected: z.int(),
  expected: z.int(),
  stated: z.int(),
  status: CarrierClaimStatus,
  at: Instant,
});
export type CarrierClaim = z.output<typeof CarrierClaim>;
