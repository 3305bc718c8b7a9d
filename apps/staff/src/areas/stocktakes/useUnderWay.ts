import { api, LIMITS, type Stocktake } from '@phone-retail/core';
import { useEffect } from 'react';
import { useApi, useSavedWork, useWorkplace, type SavedWork } from '@/data';

const UNDER_WAY: SavedWork<Stocktake[]> = { name: 'stocktakes-1', initial: [] };

/** The store's stocktakes under way, remembered so that counting can go on with no network. */
export function useUnderWay(): readonly Stocktake[] {
  const { storeId } = useWorkplace();
  const { value, update } = useSavedWork(UNDER_WAY);
  const input = { storeId, only: 'under_way', limit: LIMITS.pageSize } as const;
  const fresh = useApi(api.listStocktakes, input).data?.items;

  useEffect(() => {
    if (fresh) void update(() => fresh);
  }, [fresh, update]);
  return fresh ?? value ?? UNDER_WAY.initial;
}
