import * as z from 'zod';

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
