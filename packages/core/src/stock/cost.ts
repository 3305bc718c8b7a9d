import type { Fen } from '../money';

/**
 * Moving average cost: what `qty` pieces take out of a level's value. The last piece takes all that
 * is left, so no fen stays behind. Pieces that the books lack go at the product's usual cost.
 */
export function costOfTaking(level: { qty: number; value: Fen }, qty: number, usualCost: Fen): Fen {
  const inStock = Math.max(0, Math.min(qty, level.qty));
  const fromStock = inStock > 0 ? Math.round(Math.max(0, level.value) * (inStock / level.qty)) : 0;
  return fromStock + (qty - inStock) * usualCost;
}

/**
 * Pieces sold short went out at a guessed cost. When goods come in to cover them, this is the change
 * in value that leaves what remains at the cost at which it came in.
 */
export function revaluationAfter(
  level: { qty: number; value: Fen },
  arriving: { qty: number; value: Fen },
): Fen {
  if (level.qty >= 0) return 0;
  const qty = level.qty + arriving.qty;
  const source = qty > 0 ? arriving : level;
  return Math.round(source.value * (qty / source.qty)) - (level.value + arriving.value);
}
