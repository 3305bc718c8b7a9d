import * as z from 'zod';
import { Id } from '../api/fields';

/** A request to put `amount` of an order on an account whose limit does not cover it. */
export const CreditRequest = z.object({
  type: z.literal('credit'),
  number: z.string(),
  note: z.string(),
  customerId: Id,
  amount: z.int(),
  /** The account as it stood. */
  owed: z.int(),
  overdue: z.int(),
  creditLimit: z.int(),
  lines: z.array(z.object({ name: z.string(), qty: z.int() })),
});
export type CreditRequest = z.output<typeof CreditRequest>;

/** An approval allows the debt that its approver saw. One that has grown since needs a new one. */
export const creditCovers = (
  request: CreditRequest,
  account: { id: string; owed: number },
  amount: number,
): boolean =>
  request.customerId === account.id && account.owed + amount <= request.owed + request.amount;
