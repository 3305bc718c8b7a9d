import * as z from 'zod';

/** What an approver is shown of a deposit that is to be paid back. */
export const DepositRefundRequest = z.object({
  type: z.literal('deposit_refund'),
  number: z.string(),
  /** What it was paid for. */
  lines: z.array(z.object({ name: z.string() })),
  amount: z.int(),
  note: z.string(),
});
export type DepositRefundRequest = z.output<typeof DepositRefundRequest>;
