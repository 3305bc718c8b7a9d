import { api, type Stocktake, type StocktakeLine } from '@phone-retail/core';
import { useApi, useOnline } from '@/data';

/** What all devices have counted of a product. Undefined if nobody has, or with no network. */
export function useLine({ id }: Stocktake, productId: string | null): StocktakeLine | undefined {
  const input = useOnline() && productId ? { stocktakeId: id, productId } : null;
  return useApi(api.listStocktakeLines, input).data?.items[0];
}
