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
