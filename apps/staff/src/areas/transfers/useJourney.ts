import type { TransferSummary } from '@phone-retail/core';
import { useNames } from '@/data';

/** Writes a transfer's two stores, the sender first. */
export function useJourney() {
  const storeName = useNames('stores');
  return ({ fromStoreId, toStoreId }: TransferSummary) =>
    `${storeName(fromStoreId)} → ${storeName(toStoreId)}`;
}
