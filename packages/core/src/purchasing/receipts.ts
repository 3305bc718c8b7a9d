import * as z from 'zod';
import {
  Code,
  Id,
  Instant,
  LIMITS,
  PageQuery,
  pageOf,
  Price,
  Qty,
  requiredText,
  text,
} from '../api/fields';
import { route } from '../api/route';
import { restricted } from '../api/visibility';
import { Unit, UnitCodes } from '../stock/api';

/** Goods bought, had on moving in, or sent back to their supplier, and a phone traded in. */
export const ReceiptKind = z.enum(['purchase', 'opening', 'return', 'trade_in']);
export type ReceiptKind = z.output<typeof ReceiptKind>;

/** A receipt as it stands after its corrections. A reversed one keeps the figures that it had. */
export const StockReceipt = z.object({
  id: Id,
  number: z.string(),
  kind: ReceiptKind,
  storeId: Id,
  supplierId: Id.nullable(),
  supplierName: z.string().nullable(),
  receivedBy: Id,
  note: z.string(),
  qty: z.int(),
  totalCost: restricted('cost.view', z.int()),
  createdAt: Instant,
  reversedAt: Instant.nullable(),
});
export type StockReceipt = z.output<typeof StockReceipt>;

/** One unit, or a quantity of other goods. */
export const StockReceiptLine = Unit.pick({ imei: true, imei2: true, sn: true }).extend({
  id: Id,
  productId: Id,
  name: z.string(),
  unitId: Id.nullable(),
  /** Zero once a correction has struck the line out. */
  qty: z.int(),
  unitCost: restricted('cost.view', z.int()),
  /** On a return: it came from the faulty goods. */
  faulty: z.boolean(),
});
export type StockReceiptLine = z.output<typeof StockReceiptLine>;

export const ReceiptCorrection = z.object({
  id: Id,
  field: z.enum(['supplier', 'codes', 'product', 'qty', 'cost', 'reversal']),
  /** The goods that it was about. */
  subject: z.string(),
  was: z.string(),
  became: z.string(),
  /** In place of `was` and `became`, for a cost. */
  formerUnitCost: restricted('cost.view', z.int().nullable()),
  unitCost: restricted('cost.view', z.int().nullable()),
  reason: z.string(),
  correctedBy: Id,
  correctedAt: Instant,
});
export type ReceiptCorrection = z.output<typeof ReceiptCorrection>;

export const CorrectedReceipt = StockReceipt.extend({ corrections: z.array(ReceiptCorrection) });
export type CorrectedReceipt = z.output<typeof CorrectedReceipt>;

const ArrivingLine = z.object({
  productId: Id,
  qty: Qty,
  /** Left out, it is the product's usual cost. */
  unitCost: restricted('cost.view', Price),
  /** A unit's own `cost` stands in place of the line's. */
  units: z
    .array(UnitCodes.extend({ cost: restricted('cost.view', Price) }))
    .max(LIMITS.qty)
    .optional(),
});

type Standing = Pick<StockReceipt, 'kind' | 'reversedAt'>;

export const hasBroughtGoods = ({ kind, reversedAt }: Standing) =>
  kind !== 'return' && reversedAt === null;

/** A trade-in's receipt is undone on the trade-in, together with what its seller is owed. */
export const isReversible = ({ kind, reversedAt }: Standing) =>
  kind !== 'trade_in' && reversedAt === null;

/** A return is put right only by reversing it. */
export const isCorrectable = (receipt: Standing) =>
  hasBroughtGoods(receipt) && isReversible(receipt);

export const WithReason = z.object({ reason: requiredText(200) });

export const LineCorrection = WithReason.extend({
  codes: UnitCodes.optional(),
  productId: Id.optional(),
  /** Zero strikes the line out. */
  qty: z.int().min(0).max(LIMITS.qty).optional(),
  unitCost: restricted('cost.view', Price),
  /** Does the same to every unit that came as the same product at the same cost. */
  alike: z.boolean().optional(),
});

/** How many codes one `findUnitsOnFile` may ask about. */
export const CODES_PER_CHECK = 100;

export const receiptRoutes = {
  receiveStock: route({
    method: 'POST',
    path: '/api/stock-receipts',
    summary: 'Receive goods into a store, and owe their supplier for them',
    access: 'stock.receive',
    scope: 'named-store',
    input: z.object({
      id: Id.optional(),
      storeId: Id,
      supplierId: Id.nullish(),
      note: text(200).optional(),
      lines: z.array(ArrivingLine).min(1).max(LIMITS.lines),
    }),
    reply: StockReceipt.extend({ lines: z.array(ArrivingLine) }),
  }),
  findUnitsOnFile: route({
    method: 'GET',
    path: '/api/units-on-file',
    summary: 'The units that any of these codes, joined by commas, already name',
    access: 'stock.receive',
    scope: 'company',
    input: z.object({ codes: requiredText(CODES_PER_CHECK * 32) }),
    reply: z.object({ units: z.array(Unit) }),
  }),
  returnToSupplier: route({
    method: 'POST',
    path: '/api/supplier-returns',
    summary: 'Send sellable or faulty goods back, and owe their supplier that much less',
    access: 'purchasing.manage',
    scope: 'named-store',
    input: z.object({
      id: Id.optional(),
      storeId: Id,
      supplierId: Id,
      note: text(200).optional(),
      lines: z
        .array(
          z.object({
            productId: Id,
            qty: Qty,
            imei: Code.optional(),
            /** For goods without units: take them from the faulty ones. */
            faulty: z.boolean().optional(),
            /** What the supplier credits for each. Left out, it is what the goods cost. */
            unitCost: restricted('cost.view', Price),
          }),
        )
        .min(1)
        .max(LIMITS.lines),
    }),
    reply: StockReceipt,
  }),
  listStockReceipts: route({
    method: 'GET',
    path: '/api/stock-receipts',
    summary: 'List receipts and returns to suppliers, newest first',
    access: 'stock.receive',
    scope: 'own-stores',
    input: PageQuery.extend({
      storeId: Id.optional(),
      supplierId: Id.optional(),
      kind: ReceiptKind.optional(),
      /** A receipt's number, or a code of a unit on it. */
      code: Code.optional(),
    }),
    reply: pageOf(StockReceipt),
    topics: ['receipts', 'suppliers'],
  }),
  getStockReceipt: route({
    method: 'GET',
    path: '/api/stock-receipts/{receiptId}',
    summary: 'Read a receipt with its corrections',
    access: 'stock.receive',
    scope: 'own-stores',
    reply: CorrectedReceipt,
    topics: ['receipts', 'suppliers'],
  }),
  listStockReceiptLines: route({
    method: 'GET',
    path: '/api/stock-receipts/{receiptId}/lines',
    summary: "List a receipt's lines, or search them by product name or part of a code",
    access: 'stock.receive',
    scope: 'own-stores',
    input: PageQuery.extend({ q: text(64).optional() }),
    reply: pageOf(StockReceiptLine),
    topics: ['receipts'],
  }),
  correctReceiptLine: route({
    method: 'POST',
    path: '/api/stock-receipts/{receiptId}/lines/{lineId}/corrections',
    summary: "Correct a line's codes, product, quantity or cost",
    access: 'purchasing.manage',
    scope: 'own-stores',
    input: LineCorrection,
    reply: CorrectedReceipt,
  }),
  correctReceiptSupplier: route({
    method: 'POST',
    path: '/api/stock-receipts/{receiptId}/supplier',
    summary: "Correct a receipt's supplier, and move what is owed for it",
    access: 'purchasing.manage',
    scope: 'own-stores',
    input: WithReason.extend({ supplierId: Id.nullable() }),
    reply: CorrectedReceipt,
  }),
  reverseStockReceipt: route({
    method: 'POST',
    path: '/api/stock-receipts/{receiptId}/reversal',
    summary: 'Undo a receipt or a return whose goods have not moved since',
    access: 'purchasing.manage',
    scope: 'own-stores',
    input: WithReason,
    reply: CorrectedReceipt,
  }),
};
