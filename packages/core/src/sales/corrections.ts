import * as z from 'zod';
import { Code, Id, Instant } from '../api/fields';
import { InHandMethod, Reference } from '../payments/api';

/** What a manager may put right in a paid order. Its total never changes. */
export const OrderChange = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('salesperson'), salespersonId: Id }),
  z.object({ kind: z.literal('customer'), customerId: Id.nullable() }),
  z.object({ kind: z.literal('unit'), orderLineId: Id, imei: Code }),
  z.object({
    kind: z.literal('payment'),
    paymentId: Id,
    method: InHandMethod,
    reference: Reference.optional(),
  }),
]);
export type OrderChange = z.output<typeof OrderChange>;

export const Correction = z.object({
  id: Id,
  kind: z.enum(['salesperson', 'customer', 'unit', 'payment']),
  /** A salesperson's name, a customer's id, a unit's code, or a payment's reference. Empty for none. */
  before: z.string(),
  after: z.string(),
  reason: z.string(),
  correctedBy: Id,
  at: Instant,
});
export type Correction = z.output<typeof Correction>;
