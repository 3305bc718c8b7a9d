import * as z from 'zod';
import { Id, Instant, LIMITS, Price, Qty, text } from '../api/fields';
import { route } from '../api/route';
import { restricted } from '../api/visibility';
import { UnitCodes } from '../stock/api';

export const StockReceipt = z.object({
  id: Id,
  storeId: Id,
  receivedBy: Id,
  note: z.string(),
  createdAt: Instant,
  lines: z.array(
    z.object({
      productId: Id,
      qty: z.int(),
      unitCost: restricted('cost.view', z.int()),
      units: z.array(UnitCodes),
    }),
  ),
});
export type StockReceipt = z.output<typeof StockReceipt>;

export const purchasingRoutes = {
  receiveStock: route({
    method: 'POST',
    path: '/api/stock-receipts',
    summary: 'Receive goods into a store',
    access: 'stock.receive',
    scope: 'named-store',
    input: z.object({
      id: Id.optional(),
      storeId: Id,
      note: text(200).optional(),
      lines: z
        .array(
          z.object({
            productId: Id,
            qty: Qty,
            /** Left out, it is the product's usual cost. */
            unitCost: restricted('cost.view', Price),
            units: z.array(UnitCodes).max(LIMITS.qty).optional(),
          }),
        )
        .min(1)
        .max(LIMITS.lines),
    }),
    reply: StockReceipt,
  }),
};
