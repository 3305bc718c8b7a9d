import * as z from 'zod';
import { Day, Id, Price, requiredText } from '../api/fields';

/** A percent is held in hundredths. */
export const RATE_PER_PERCENT = 100;

export const RuleFields = z.object({
  appliesTo: z.enum(['product', 'brand', 'category']),
  /** The product's id, or the brand's or category's name. */
  subject: requiredText(64),
  basis: z.enum(['each', 'sales', 'profit']),
  /** Fen for each piece, or else hundredths of a percent. */
  rate: Price,
  validFrom: Day,
  validTo: Day.nullable().default(null),
});
export type RuleFields = z.output<typeof RuleFields>;

export const CommissionRule = RuleFields.extend({ id: Id });
export type CommissionRule = z.output<typeof CommissionRule>;
