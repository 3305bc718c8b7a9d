import * as z from 'zod';
import { Amount, Day, Id, requiredText } from '../api/fields';
import { percentOf, type Fen } from '../money';

/** A percent is held in hundredths. */
export const RATE_PER_PERCENT = 100;

export const RuleFields = z.object({
  appliesTo: z.enum(['product', 'brand', 'category']),
  /** The product's id, or the brand's or category's name. */
  subject: requiredText(64),
  basis: z.enum(['each', 'sales', 'profit']),
  /** Fen for each piece, or else hundredths of a percent. */
  rate: Amount,
  validFrom: Day,
  validTo: Day.nullable().default(null),
});
export type RuleFields = z.output<typeof RuleFields>;

export const CommissionRule = RuleFields.extend({ id: Id });
export type CommissionRule = z.output<typeof CommissionRule>;

export interface SoldLine {
  productId: string;
  brand: string;
  category: string;
  day: string;
  qty: number;
  gift: boolean;
  total: Fen;
  cost: Fen;
}

/** Finds the one rule for a line: a product's before a brand's before a category's, and of equals the one that began last. */
export function ruleFinder(rules: readonly CommissionRule[]) {
  const bySubject = new Map<string, CommissionRule[]>();
  const latestFirst = [...rules].sort((a, b) =>
    (b.validFrom + b.id).localeCompare(a.validFrom + a.id),
  );
  for (const rule of latestFirst) {
    const key = `${rule.appliesTo} ${rule.subject}`;
    bySubject.set(key, [...(bySubject.get(key) ?? []), rule]);
  }
  return ({ productId, brand, category, day }: SoldLine): CommissionRule | undefined =>
    [`product ${productId}`, `brand ${brand}`, `category ${category}`]
      .flatMap((key) => bySubject.get(key) ?? [])
      .find(({ validFrom, validTo }) => validFrom <= day && day <= (validTo ?? day));
}

/** On the whole line. A gift earns nothing, and a loss costs nothing. */
export function commissionOn(line: SoldLine, { basis, rate }: CommissionRule): Fen {
  if (line.gift) return 0;
  if (basis === 'each') return rate * line.qty;
  return percentOf(
    basis === 'sales' ? line.total : Math.max(0, line.total - line.cost),
    rate / RATE_PER_PERCENT,
  );
}
