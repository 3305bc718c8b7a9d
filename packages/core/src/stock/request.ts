import * as z from 'zod';
import { AdjustmentKind } from '../adjustments/kinds';
import { restricted } from '../api/visibility';

/** `transfer_loss` writes off what never arrived. */
export const StockRequestType = z.enum(['transfer', 'transfer_loss', 'stocktake', 'adjustment']);

/** What an approver is shown of a change to stock. The request's `refId` opens the whole document. */
export const StockRequest = z.object({
  type: StockRequestType,
  /** Of an adjustment. */
  kind: AdjustmentKind.optional(),
  number: z.string(),
  note: z.string(),
  /** The first lines, if there are many. A negative quantity is a loss. */
  lines: z.array(z.object({ name: z.string(), qty: z.int(), codes: z.array(z.string()) })),
  /** Of all the lines, at cost. */
  value: restricted('cost.view', z.int()),
});
export type StockRequest = z.output<typeof StockRequest>;

export const STOCK_REQUEST_LINES = 50;
