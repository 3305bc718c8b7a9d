import * as z from 'zod';
import { Id, Instant } from '../api/fields';
import { restricted } from '../api/visibility';

export const MovementReason = z.enum([
  'receipt',
  'receipt_correction',
  'supplier_return',
  'sale',
  'sale_correction',
  'return',
  'transfer_out',
  'transfer_in',
  'stocktake',
  'adjustment',
  /** Value only: the true cost of pieces that were sold before the books had them. */
  'revaluation',
]);
export type MovementReason = z.output<typeof MovementReason>;

export const DOCUMENT_KINDS = [
  'receipt',
  'order',
  'refund',
  'transfer',
  'stocktake',
  'adjustment',
] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** An entry of the stock ledger, as people read it. */
export const StockEvent = z.object({
  id: Id,
  /**
   * `transit_recall` is a `transfer_in` at the sender. `transit_loss` moves no stock, since the goods
   * had left their store before they were written off.
   */
  reason: z.enum([...MovementReason.options, 'transit_recall', 'transit_loss']),
  storeId: Id,
  qty: z.int(),
  /** It counts toward the faulty goods rather than those that can be sold. */
  faulty: z.boolean(),
  /** Of all of `qty`, with its sign. */
  cost: restricted('cost.view', z.int()),
  happenedAt: Instant,
  supplierName: z.string().nullable(),
  /** The other end of a transfer. */
  otherStoreId: Id.nullable(),
  /** Null when it belongs to a store that is not the caller's. */
  document: z
    .object({ kind: z.enum(DOCUMENT_KINDS), id: Id, number: z.string(), userId: Id })
    .nullable(),
});
export type StockEvent = z.output<typeof StockEvent>;

export const StockMovement = StockEvent.extend({
  /** The unit's first code. */
  imei: z.string().nullable(),
  /** What the store held afterwards, of the faulty goods if it is one of theirs. */
  balance: z.int(),
});
export type StockMovement = z.output<typeof StockMovement>;
