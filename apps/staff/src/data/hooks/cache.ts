import { api, type CollectionName, type Product, type RecordOf } from '@phone-retail/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { searchProducts } from '../cache/search';
import type { StockView } from '../cache/stock-view';
import { till } from '../instance';
import { isUnsent } from '../outbox/outbox';
import { useOnline, useWorkplace } from './account';
import { useApi } from './server';

export function useCollection<Name extends CollectionName>(name: Name): readonly RecordOf<Name>[] {
  const { cache } = useWorkplace();
  return useStore(cache.state, () => cache.of(name).all());
}

export function useRecord<Name extends CollectionName>(name: Name, id: string | null | undefined) {
  const { cache } = useWorkplace();
  return useStore(cache.state, () => (id ? cache.of(name).get(id) : undefined));
}

/** Whether a collection has been loaded in full, so that an empty one really is empty. */
export const useIsLoaded = (name: CollectionName): boolean =>
  useStore(useWorkplace().cache.state, (state) => state.complete.includes(name));

/** Names a colleague or a store by id. */
export function useNames(name: 'colleagues' | 'stores'): (id: string | null) => string {
  const records = useCollection(name);
  const names = useMemo(
    () => new Map(records.map((record) => [record.id, record.name])),
    [records],
  );
  return (id) => names.get(id ?? '') ?? '—';
}

export function useStock(): StockView {
  const workplace = useWorkplace();
  const version = useStore(workplace.cache.state, (state) => state.version);
  const entries = useStore(till.outbox.state, (state) => state.entries);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the view reads both through the till
  return useMemo(() => till.stockView(workplace), [workplace, version, entries]);
}

/** Searches the cache as each key is typed, and the server while the catalogue is still loading. */
export function useProductSearch(query: string, { archived = false } = {}): readonly Product[] {
  const all = useCollection('products');
  const q = query.trim().slice(0, 100);
  const isLoaded = useIsLoaded('products');
  const fromServer = useApi(api.listProducts, !isLoaded && q ? { q } : null).data?.items;
  const products = fromServer ?? all;
  const offered = useMemo(
    () => products.filter((product) => archived || product.active),
    [products, archived],
  );
  return useMemo(() => searchProducts(offered, q), [offered, q]);
}

/** All that the server has not got. A sale that is being tried online does not count yet. */
export function useUnsent() {
  const entries = useStore(till.outbox.state, (state) => state.entries);
  const online = useOnline();
  return useMemo(
    () =>
      entries.filter((entry) => isUnsent(entry) && !(online && entry.heldUntil && !entry.refusal)),
    [entries, online],
  );
}

export const useSyncedAt = (): string | null =>
  useStore(useWorkplace().cache.state, (state) => state.syncedAt);
