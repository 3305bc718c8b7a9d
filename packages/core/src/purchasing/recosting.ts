import type { Fen } from '../money';

/**
 * How much of a delivery's cost is still in a level's moving average, from 0 to 1. Whatever left
 * since took its share of that cost along. `since` is oldest first, and `qty` is the level now.
 */
export function shareStillInStock(
  delivered: number,
  since: readonly number[],
  qty: number,
): number {
  let share = 1;
  let after = qty;
  for (const moved of [...since].reverse()) {
    const before = after - moved;
    if (moved < 0) share *= after > 0 ? after / before : 0;
    after = before;
  }
  // Pieces that covered a shortage never reached the shelf.
  return share * Math.min(1, Math.max(0, after) / delivered);
}

/** What pieces that never came take out of a level: their cost, but no fen too many or left over. */
export const valueOfUndoing = (level: { qty: number; value: Fen }, qty: number, cost: Fen): Fen =>
  qty >= level.qty ? level.value : Math.min(level.value, cost);
