import * as z from 'zod';
import { Code, Id, LIMITS, Qty } from '../api/fields';
import type { ProblemCode } from '../api/problems';
import { sum, type Fen } from '../money';
import { unitViolation } from '../sales/violations';
import type { Unit } from './api';
import { STOCK_REQUEST_LINES } from './request';

/** Goods as a request names them: a quantity, or one unit by any of its codes. */
export const PickedLines = z
  .array(z.object({ productId: Id, qty: Qty, imei: Code.optional() }))
  .min(1)
  .max(LIMITS.lines);
export type PickedLine = z.output<typeof PickedLines>[number];

/** The same, once looked up. */
export const PickedItem = z.object({
  productId: Id,
  name: z.string(),
  serialTracked: z.boolean(),
  unitId: Id.nullable(),
  codes: z.array(z.string()),
  qty: z.int(),
});
export type PickedItem = z.output<typeof PickedItem>;
export type CostedItem = PickedItem & { value: Fen };

export const asPickedLine = ({ productId, qty, codes }: PickedItem): PickedLine => ({
  productId,
  qty,
  imei: codes[0],
});

export const isSameGoods = (a: PickedItem, b: PickedItem) =>
  a.productId === b.productId && a.unitId === b.unitId;

export const piecesIn = (items: readonly { qty: number }[]) => sum(items.map(({ qty }) => qty));

export const piecesOf = (productId: string, items: readonly PickedLine[]) =>
  piecesIn(items.filter((item) => item.productId === productId));

/** What is left of `items` once `taken` are set aside. */
export function itemsBeyond(items: readonly PickedItem[], taken: readonly PickedItem[]) {
  return items.flatMap((item) => {
    const qty = item.qty - piecesIn(taken.filter((other) => isSameGoods(item, other)));
    return qty > 0 ? { ...item, qty } : [];
  });
}

/** One entry for each product, in order of first appearance. */
export function groupByProduct<Item extends PickedItem>(items: readonly Item[]) {
  const groups = new Map<string, PickedItem & { items: Item[] }>();
  for (const item of items) {
    const group = groups.get(item.productId) ?? {
      ...item,
      unitId: null,
      codes: [],
      qty: 0,
      items: [],
    };
    group.qty += item.qty;
    group.items.push(item);
    groups.set(item.productId, group);
  }
  return [...groups.values()];
}

/** The lines and value that an approver is shown. `sign` is -1 for a loss. */
export const shownToApprover = (items: readonly CostedItem[], sign: 1 | -1) => ({
  lines: groupByProduct(items)
    .slice(0, STOCK_REQUEST_LINES)
    .map(({ name, qty, items: ofProduct }) => ({
      name,
      qty: sign * qty,
      codes: ofProduct.flatMap(({ codes }) => codes.slice(0, 1)),
    })),
  value: sign * sum(items.map(({ value }) => value)),
});

/** Where a store's goods can lie. `gone` is off the books. */
export type Pile = 'in_stock' | 'faulty' | 'gone';

/** Why this unit cannot be taken from that pile of this store, if it cannot. */
export function pickingFault(unit: Unit, storeId: string, pile: Pile): ProblemCode | null {
  const isOffTheShelves = unit.status === 'sold' || unit.status === 'transit';
  if (pile === 'in_stock' || isOffTheShelves) return unitViolation(unit, { storeId, orderId: '' });
  if (pile === 'gone') return unit.status === 'gone' ? null : 'unit_already_in_stock';
  if (unit.status !== 'faulty') return 'unit_not_faulty';
  return unit.storeId === storeId ? null : 'unit_elsewhere';
}
