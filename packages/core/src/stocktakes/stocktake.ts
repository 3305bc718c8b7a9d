import * as z from 'zod';
import { Code, Id, Instant } from '../api/fields';
import { restricted } from '../api/visibility';

export const StocktakeStatus = z.enum(['open', 'submitted', 'rejected', 'posted', 'cancelled']);
export type StocktakeStatus = z.output<typeof StocktakeStatus>;

export const Stocktake = z.object({
  id: Id,
  number: z.string(),
  storeId: Id,
  /** Null for the whole store. */
  category: z.string().nullable(),
  status: StocktakeStatus,
  openedBy: Id,
  createdAt: Instant,
  /** The latest request to post it. */
  approvalId: Id.nullable(),
  /** When it was submitted with the word that whatever is not counted is not there. */
  zeroedAt: Instant.nullable(),
  /** Counts came in after it was submitted. They reopened it or, if it had closed, were set aside. */
  hasLateCounts: z.boolean(),
  /** When it was posted or cancelled. Until then it is under way, and no other may cover its goods. */
  closedAt: Instant.nullable(),
});
export type Stocktake = z.output<typeof Stocktake>;

export const StocktakeTotals = z.object({
  /** Products. */
  counted: z.int(),
  uncounted: z.int(),
  differing: z.int(),
  /** Pieces. */
  surplus: z.int(),
  shortage: z.int(),
  /** Scanned IMEIs and serial numbers that the books do not know. */
  unknownCodes: z.int(),
  value: restricted('cost.view', z.int()),
});
export type StocktakeTotals = z.output<typeof StocktakeTotals>;

export const MAX_COUNT = 99_999;

/** One scan or typed quantity. It never changes, except that it may be undone. */
export const CountEntry = z.object({
  id: Id,
  /**
   * `unit` names an IMEI or serial number, and `add` adds pieces of a product. `total` is a recount:
   * it replaces all that was counted of its product before it.
   */
  kind: z.enum(['unit', 'add', 'total']),
  productId: Id.nullable().default(null),
  code: Code.nullable().default(null),
  qty: z.int().min(0).max(MAX_COUNT).default(1),
  countedAt: Instant,
  undone: z.boolean().default(false),
});
export type CountEntry = z.output<typeof CountEntry>;

/** A unit that is not where the books have it. All but `missing` were scanned. */
export const UnitFinding = z.object({
  unitId: Id,
  code: z.string(),
  kind: z.enum(['missing', 'elsewhere', 'written_off', 'sent_back', 'sold', 'transit', 'faulty']),
  /** Where the books have it, or last had it. */
  storeId: Id,
  /** Whether posting puts the books right. The others need a transfer, a return or a receipt. */
  posts: z.boolean(),
  cost: restricted('cost.view', z.int()),
});
export type UnitFinding = z.output<typeof UnitFinding>;

export const StocktakeLine = z.object({
  productId: Id,
  name: z.string(),
  sku: z.string(),
  serialTracked: z.boolean(),
  /** The book quantity at the time of counting or, until then, now. */
  expected: z.int(),
  /** Null until someone counts it. */
  counted: z.int().nullable(),
  /** What posting adds to the store's quantity. */
  change: z.int(),
  /** The same, at cost. */
  value: restricted('cost.view', z.int()),
  findings: z.array(UnitFinding),
  /** Pieces came or went between its first and last count, so it is worth counting again. */
  movedMeanwhile: z.boolean(),
});
export type StocktakeLine = z.output<typeof StocktakeLine>;

export const isInCount = (
  { category }: Pick<Stocktake, 'category'>,
  product: { category: string; service: boolean },
): boolean => !product.service && (category === null || category === product.category);
