import type { ProblemCode } from '../api/problems';
import { piecesOf, type PickedItem, type PickedLine } from '../stock/picking';
import type { TransferStatus, TransferStep } from './api';

export const UNSENT_TRANSFER: readonly TransferStatus[] = ['awaiting_approval', 'approved'];
export const TRAVELLING_TRANSFER: readonly TransferStatus[] = ['in_transit', 'short'];

/** A unit is followed by itself, and other goods by their product. */
export const transitKey = (item: { productId: string; unitId: string | null }) =>
  item.unitId ?? item.productId;

/** What has been dispatched and has not yet arrived, gone back or been written off. */
export function stillInTransit<Item extends PickedItem & { value?: number | undefined }>(
  steps: readonly { kind: TransferStep['kind']; items: readonly Item[] }[],
): (Item & { value: number })[] {
  const left = new Map<string, Item & { value: number }>();
  for (const { kind, items } of steps) {
    const sign = kind === 'dispatch' ? 1 : -1;
    for (const item of items) {
      const balance = left.get(transitKey(item)) ?? { ...item, qty: 0, value: 0 };
      balance.qty += sign * item.qty;
      balance.value += sign * (item.value ?? 0);
      left.set(transitKey(item), balance);
    }
  }
  return [...left.values()].filter(({ qty }) => qty > 0);
}

/** Why a step cannot hold this much of a product, if it cannot. */
export function transferExcess(
  productId: string,
  scanned: readonly PickedLine[],
  expected: readonly PickedLine[],
): ProblemCode | null {
  const limit = piecesOf(productId, expected);
  if (limit === 0) return 'transfer_lacks_goods';
  return piecesOf(productId, scanned) > limit ? 'transfer_exceeded' : null;
}
