import { codesOf, costOfTaking, hasLeft, Problem, type Fen } from '@phone-retail/core';
import type { ProductRow } from '../catalog';
import { anyOf, statement, type Work } from '../platform';
import { bringIn, incrementLevels, moveStock } from './ledger';
import type { MovementCause, UnitRow } from './tables';
import { lockUnits, lockUnitsById, updateUnits } from './units';

interface Wanted {
  productId: string;
  imei?: string | null | undefined;
}

const lockedLevels = statement((db, values: { storeId: string; productIds: string[] }) =>
  db
    .from('stockLevels')
    .select(['productId', 'qty', 'reserved', 'faulty', 'value'])
    .where('storeId', '=', values.storeId)
    .where('productId', '=', anyOf(values.productIds))
    .orderBy('productId')
    .forUpdate(),
);

/** A store's levels and units for some order's lines, locked until the transaction ends. */
export async function lockShelf(work: Work, storeId: string, wanted: readonly Wanted[]) {
  const scans = wanted.flatMap((line) => line.imei ?? []);
  const productIds = wanted.map((line) => line.productId);
  const [unitOf, rows] = await Promise.all([
    lockUnits(work, scans),
    work.db.all(lockedLevels(work.db, { storeId, productIds })),
  ]);
  const levels = new Map(rows.map((level) => [level.productId, level]));
  const levelOf = (productId: string) =>
    levels.get(productId) ?? { qty: 0, reserved: 0, faulty: 0, value: 0 };

  return {
    unitOf,
    levelOf,
    available(productId: string): number {
      const { qty, reserved } = levelOf(productId);
      return qty - reserved;
    },
    /** The cost of `qty` more, after `taken` have gone on earlier lines. */
    costOf(product: ProductRow, qty: number, taken: number): Fen {
      const costOfFirst = (count: number) => costOfTaking(levelOf(product.id), count, product.cost);
      return costOfFirst(taken + qty) - costOfFirst(taken);
    },
  };
}

export type Shelf = Awaited<ReturnType<typeof lockShelf>>;

/** A quantity of a product in a store, which for a serial-tracked product is one unit. */
export interface StockItem {
  productId: string;
  storeId: string;
  unitId: string | null;
  qty: number;
}

function updateUnitsOf(work: Work, items: readonly StockItem[], changes: Partial<UnitRow>): void {
  const units = items.flatMap(({ unitId, storeId }) => (unitId ? { id: unitId, storeId } : []));
  updateUnits(work, units, changes);
}

export function reserve(work: Work, holderId: string, items: readonly StockItem[]): void {
  updateUnitsOf(work, items, { reservedBy: holderId });
  incrementLevels(
    work,
    items.map(({ productId, storeId, qty }) => ({ productId, storeId, reserved: qty })),
  );
}

export function release(work: Work, items: readonly StockItem[]): void {
  updateUnitsOf(work, items, { reservedBy: null });
  incrementLevels(
    work,
    items.map(({ productId, storeId, qty }) => ({ productId, storeId, reserved: -qty })),
  );
}

/** Takes sold goods out of stock. The caller has locked them and found them free. */
export function handOver(
  work: Work,
  sale: Omit<MovementCause, 'reason'>,
  items: readonly (StockItem & { cost: Fen })[],
): void {
  updateUnitsOf(work, items, { status: 'sold' });
  moveStock(
    work,
    { reason: 'sale', ...sale },
    items.map(({ cost, qty, ...item }) => ({ ...item, qty: -qty, value: -cost })),
  );
}

/** Puts returned goods back, as sellable or as faulty. */
export async function takeBack(
  work: Work,
  cause: MovementCause,
  items: readonly (StockItem & { cost: Fen; faulty: boolean })[],
): Promise<void> {
  const units = await lockUnitsById(
    work,
    items.flatMap(({ unitId }) => unitId ?? []),
  );
  const isBack = units.find((unit) => !hasLeft(unit));
  if (isBack) throw new Problem('unit_already_in_stock', { subject: codesOf(isBack)[0] });

  for (const item of items) {
    // A phone that was traded in meanwhile becomes again what it was sold as.
    const { productId, storeId, cost, faulty } = item;
    updateUnitsOf(work, [item], {
      productId,
      storeId,
      cost,
      status: faulty ? 'faulty' : 'in_stock',
    });
  }
  await bringIn(
    work,
    cause,
    items.map(({ cost, ...item }) => ({ ...item, value: cost })),
  );
}
