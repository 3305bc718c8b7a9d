import type { Fen } from '../money';

/**
 * How much of a delivery's cost is still in a level's moving average, from 0 to 1. Whatever left
 * since took its share of that cost along. `since` is oldest first, and `qty` is the level now.
 */
export function shareStillInStock(
  delivered: number,
  since: readonly { qty: number; isCorrection: boolean }[],
  qty: number,
): number {
  let share = 1;
  let after = qty;
  for (const movement of [...since].reverse()) {
    const before = after - movement.qty;
    if (movement.qty < 0 && !movement.isCorrection) share *= after > 0 ? after / before : 0;
    after = before;
  }
  // Pieces that covered a shortage never reached the shelf.
  const shelved = Math.max(0, delivered + Math.min(0, after));
  return qty > 0 && delivered > 0 ? share * (shelved / delivered) : 0;
}

/** What pieces that never came take out of a level: their cost, but no fen too many or left over. */
export const valueOfUndoing = (level: { qty: number; value: Fen }, qty: number, cost: Fen): Fen =>
  qty >= level.qty ? level.value : Math.min(level.value, cost);
