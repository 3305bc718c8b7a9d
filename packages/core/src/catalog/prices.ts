import * as z from 'zod';
import { Id, Instant, Price } from '../api/fields';
import { restricted } from '../api/visibility';
import { percentOf, type Fen } from '../money';

export const Prices = z.object({
  retailPrice: Price,
  memberPrice: Price.nullable(),
  floorPrice: Price.nullable(),
  wholesalePrice: restricted('wholesale.view', Price.nullable()),
  /** The usual purchase price. Stock carries the cost at which it was really received. */
  cost: restricted('cost.view', Price),
});
export type Prices = z.output<typeof Prices>;

export const PRICE_KINDS = Prices.keyof().options;
export type PriceKind = (typeof PRICE_KINDS)[number];

export const changedPrices = (before: Prices, after: Prices): PriceKind[] =>
  PRICE_KINDS.filter((kind) => before[kind] !== after[kind]);

export const PriceChange = z.object({
  id: Id,
  before: Prices,
  after: Prices,
  source: z.enum(['edit', 'bulk', 'import']),
  changedBy: Id.nullable(),
  at: Instant,
});
export type PriceChange = z.output<typeof PriceChange>;

export interface PriceRule {
  /** The price that is set. */
  kind: PriceKind;
  /** The price that it is worked out from, which is usually the same one. */
  base: PriceKind;
  /** An amount or a percentage below zero lowers the price. */
  change: { by: 'amount' | 'percent' | 'setting'; value: number };
  /** The result is rounded down to a multiple of this. */
  step: Fen;
}

/** Null where the product lacks the base price, or where the rule would leave nothing or too much. */
export function priceByRule(prices: Prices, { base, change, step }: PriceRule): Fen | null {
  if (change.by === 'setting') return change.value;
  const start = prices[base];
  if (!start) return null;
  const exact =
    change.by === 'amount' ? start + change.value : percentOf(start, 100 + change.value);
  const rounded = Math.floor(exact / step) * step;
  return rounded > 0 && Price.safeParse(rounded).success ? rounded : null;
}
