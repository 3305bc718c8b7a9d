import * as z from 'zod';
import { Code, Id, Instant, PageQuery, pageOf } from '../api/fields';
import { route } from '../api/route';
import { restricted } from '../api/visibility';
import { Product } from '../catalog/api';
import { normalizeCode } from '../scan/codes';
import { StockEvent, StockMovement } from './movements';

export const StockLevel = z.object({
  productId: Id,
  storeId: Id,
  /** Below zero when goods were sold that the books lacked. */
  qty: z.int(),
  /** The part of `qty` held for orders that are being paid. */
  reserved: z.int(),
  /** Returned as faulty. Not part of `qty`. */
  faulty: z.int(),
  /** On its way here from another store. Not part of `qty`. */
  incoming: z.int(),
  /** The average cost of one. */
  cost: restricted('cost.view', z.int()),
});
export type StockLevel = z.output<typeof StockLevel>;

export const isRunningLow = ({ lowStock }: Pick<Product, 'lowStock'>, qty: number): boolean =>
  lowStock !== null && qty <= lowStock;

/** A product's levels in every store, under the product's id. */
export const ProductStock = z.object({ id: Id, levels: z.array(StockLevel) });
export type ProductStock = z.output<typeof ProductStock>;

export const Unit = z.object({
  id: Id,
  productId: Id,
  storeId: Id,
  /** `gone`: missing, written off or sent back. `storeId` is where it was last in stock. */
  status: z.enum(['in_stock', 'sold', 'faulty', 'transit', 'gone']),
  imei: z.string().nullable(),
  imei2: z.string().nullable(),
  sn: z.string().nullable(),
  /** The order that is being paid for this unit. */
  reservedBy: Id.nullable(),
  receivedAt: Instant,
  cost: restricted('cost.view', z.int()),
});
export type Unit = z.output<typeof Unit>;

/** Whether the company no longer holds the unit, so that it may come in again. */
export const hasLeft = ({ status }: Pick<Unit, 'status'>) => status === 'sold' || status === 'gone';

export const UnitCodes = z.object({
  imei: Code.nullish(),
  imei2: Code.nullish(),
  sn: Code.nullish(),
});
export type UnitCodes = z.output<typeof UnitCodes>;

/** Any of these finds the unit. The first is the one that receipts show. */
export const codesOf = (unit: UnitCodes): string[] =>
  [unit.imei, unit.imei2, unit.sn].filter((code) => typeof code === 'string');

/** Fewer last digits than this would fit too many units. */
export const SHORTEST_ENDING = 4;
export const MAX_UNIT_MATCHES = 50;

/** What was typed as the end of an IMEI or serial number, or null if it cannot be one. */
export function codeEndingIn(typed: string): string | null {
  const code = normalizeCode(typed);
  const isShaped = /^(?=.*\d)[0-9A-Z/-]{1,30}$/.test(code) && !/^\d{16}/.test(code);
  return isShaped && code.length >= SHORTEST_ENDING ? code : null;
}

export const UnitLife = z.object({
  unit: Unit,
  product: Product,
  /** Of the receipt on which it last came in. */
  supplierName: z.string().nullable(),
  /** From its first receipt until today, or until it left. */
  ageDays: z.int(),
  /** Oldest first. */
  events: z.array(StockEvent),
});
export type UnitLife = z.output<typeof UnitLife>;

export const stockRoutes = {
  listStock: route({
    method: 'GET',
    path: '/api/stock',
    summary: 'Quantities in every store',
    access: 'stock.view',
    scope: 'company',
    input: PageQuery.extend({ productId: Id.optional(), storeId: Id.optional() }),
    reply: pageOf(StockLevel),
    topics: ['stock'],
  }),
  listUnits: route({
    method: 'GET',
    path: '/api/units',
    summary: 'The units in stock, of one product or all, in one store or all',
    access: 'stock.view',
    scope: 'company',
    input: PageQuery.extend({ productId: Id.optional(), storeId: Id.optional() }),
    reply: pageOf(Unit),
    topics: ['stock'],
  }),
  findUnits: route({
    method: 'GET',
    path: '/api/unit-matches',
    summary: `Up to ${MAX_UNIT_MATCHES} units, sold or not, with an IMEI or serial number that ends so`,
    access: 'stock.view',
    scope: 'company',
    input: z.object({ ending: Code.min(SHORTEST_ENDING) }),
    reply: z.object({ items: z.array(Unit), more: z.boolean() }),
    topics: ['stock'],
  }),
  getUnitLife: route({
    method: 'GET',
    path: '/api/units/{unitId}',
    summary: "All that has happened to a unit. Other stores' documents are left out",
    access: 'stock.view',
    scope: 'company',
    reply: UnitLife,
    topics: ['stock', 'units', 'receipts', 'transfers'],
  }),
  listMovements: route({
    method: 'GET',
    path: '/api/stock-movements',
    summary: "The movements behind a product's quantity in a store, newest first",
    access: 'stock.view',
    scope: 'named-store',
    input: PageQuery.extend({ productId: Id, storeId: Id }),
    reply: pageOf(StockMovement),
    topics: ['stock'],
  }),
  lookUpCode: route({
    method: 'GET',
    path: '/api/scan',
    summary: 'What a scanned IMEI, serial number, barcode or SKU stands for, if anything',
    access: 'signed-in',
    scope: 'company',
    input: z.object({ code: Code }),
    reply: z.object({ product: Product.nullable(), unit: Unit.nullable() }),
    topics: ['products', 'stock'],
  }),
};
