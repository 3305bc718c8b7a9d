import {
  codesOf,
  goodsViolations,
  isUnitViolation,
  Problem,
  type Fen,
  type Violation,
} from '@phone-retail/core';
import { holdProducts, type ProductRow } from '../catalog';
import { found, type Work } from '../platform';
import { lockShelf, type StockItem, type UnitRow } from '../stock';
import type { OpenedOrder } from './orders';
import type { LineRow } from './tables';

interface WantedLine {
  productId: string;
  qty: number;
  imei?: string | null | undefined;
}

/** What the books say of the goods on one line. */
interface LineFacts {
  product: ProductRow;
  binding: Pick<LineRow, 'imei' | 'unitId' | 'cost' | 'movesStock'>;
}

export interface Goods {
  lines: LineFacts[];
  violations: Violation[];
}

export const bindingTo = (unit: UnitRow): LineFacts['binding'] => ({
  imei: codesOf(unit)[0] ?? null,
  unitId: unit.id,
  cost: unit.cost,
  movesStock: true,
});

/** Locks the units and levels behind an order's lines, and says what stands against selling them. */
export async function lockGoods(
  work: Work,
  order: { id: string; storeId: string },
  wanted: readonly WantedLine[],
): Promise<Goods> {
  work.db.reusePlans();
  const [products, shelf] = await Promise.all([
    holdProducts(work, wanted),
    lockShelf(work, order.storeId, wanted),
  ]);
  const goods = wanted.map((line) => {
    const product = found(products.get(line.productId));
    const imei = (product.serialTracked && line.imei) || null;
    const unit = imei ? shelf.unitOf(imei) : undefined;
    return { product, qty: line.qty, imei, unit, available: shelf.available(product.id) };
  });
  const violations = goodsViolations(goods, { storeId: order.storeId, orderId: order.id });
  const unfree = new Set(
    violations.filter(({ code }) => isUnitViolation(code)).map(({ line }) => line),
  );

  const taken = new Map<string, number>();
  const lines = goods.map(({ product, qty, imei, unit }, index): LineFacts => {
    if (unit && !unfree.has(index)) {
      return { product, binding: bindingTo(unit) };
    }
    const before = taken.get(product.id) ?? 0;
    taken.set(product.id, before + qty);
    const cost = shelf.costOf(product, qty, before);
    const movesStock = !product.service && !product.serialTracked;
    return { product, binding: { imei, unitId: null, cost, movesStock } };
  });
  return { lines, violations };
}

/** Online, anything wrong with the goods stops the sale before money is taken. */
export function refuseViolations(order: OpenedOrder, goods: Goods): void {
  const violations = goods.violations.filter(
    ({ code }) => !(code === 'short_stock' && order.acceptsShortStock),
  );
  // A shortage comes last, since it is the one thing that the cashier may wave through.
  const first = violations.find(({ code }) => code !== 'short_stock') ?? violations[0];
  if (!first) return;
  const line = order.lines[first.line];
  throw new Problem(first.code, { violations, subject: line?.imei ?? line?.name });
}

/** Brings each line's unit and cost up to date with the books. */
export function bindLines(order: OpenedOrder, goods: Goods): void {
  order.lines = order.lines.map((line, index) => ({ ...line, ...goods.lines[index]?.binding }));
}

export const stockItemsOf = ({ lines, storeId }: OpenedOrder): (StockItem & { cost: Fen })[] =>
  lines
    .filter((line) => line.movesStock)
    .map(({ productId, unitId, qty, cost }) => ({ productId, storeId, unitId, qty, cost }));
