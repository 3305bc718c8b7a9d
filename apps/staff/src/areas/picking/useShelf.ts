import { pickingFault, piecesOf, type Pile } from '@phone-retail/core';
import { useIsLoaded, useStock } from '@/data';
import type { PickingRules } from './usePickedGoods';

/** What one pile of a store holds, as far as this device knows. The server has the last word. */
export function useShelf(storeId: string, pile: Pile) {
  const stock = useStock();
  const isKnown = useIsLoaded('stock') && pile !== 'gone';

  /** Infinity where there is no telling. */
  function available(productId: string): number {
    if (!isKnown) return Infinity;
    const level = stock.levelsOf(productId).find((each) => each.storeId === storeId);
    if (!level) return 0;
    return pile === 'faulty' ? level.faulty : level.qty - level.reserved;
  }
  const rules = {
    excess: (productId, items) =>
      piecesOf(productId, items) > available(productId) ? 'short_stock' : null,
    unitFault: (unit) => pickingFault(unit, storeId, pile),
  } satisfies PickingRules;
  return { available, rules };
}
