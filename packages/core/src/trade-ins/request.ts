import * as z from 'zod';

/** From like new to faulty. */
export const Grade = z.enum(['A', 'B', 'C', 'D']);
export type Grade = z.output<typeof Grade>;

/** What an approver is shown of a used phone priced above the limit. */
export const TradeInRequest = z.object({
  type: z.literal('trade_in'),
  number: z.string(),
  lines: z.array(z.object({ name: z.string() })),
  amount: z.int(),
  resalePrice: z.int(),
  note: z.string(),
});
export type TradeInRequest = z.output<typeof TradeInRequest>;
