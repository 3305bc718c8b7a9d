import {
  codesOf,
  costOfTaking,
  pickingFault,
  Problem,
  type CostedItem,
  type PickedLine,
  type Pile,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { holdProducts, type ProductRow } from '../catalog';
import { anyOf, found, type Work } from '../platform';
import { lockShelf } from './shelf';

interface Picking {
  storeId: string;
  pile: Pile;
  /** Takes a serial-tracked product without its IMEIs, for goods that are only being asked for. */
  byQuantity?: boolean;
}

/** A level keeps no value for its faulty goods, so that is read from the ledger. */
async function faultyLevels({ db }: Work, storeId: string, productIds: readonly string[]) {
  const levels = await db
    .from('stockMovements')
    .select([
      'productId',
      sql<number>`sum(qty)::bigint`.as('qty'),
      sql<number>`sum(value)::bigint`.as('value'),
    ])
    .where(sql<boolean>`faulty`)
    .where('storeId', '=', storeId)
    .where('productId', '=', anyOf(productIds))
    .groupBy('productId')
    .execute();
  return new Map(levels.map((level) => [level.productId, level]));
}

/** Locks goods in a store's pile and costs them. It refuses any that are not there, or are reserved. */
export async function pickGoods(
  work: Work,
  { storeId, pile, byQuantity = false }: Picking,
  lines: readonly PickedLine[],
): Promise<CostedItem[]> {
  const products = await holdProducts(work, lines);
  const shelf = await lockShelf(work, storeId, lines);
  const faulty = pile === 'faulty' ? await faultyLevels(work, storeId, [...products.keys()]) : null;
  const unitsSeen = new Set<string>();
  const qtyTaken = new Map<string, number>();

  function pickUnit(product: ProductRow, { qty, imei }: PickedLine) {
    if (!imei || qty !== 1) throw new Problem('unit_required', { subject: product.name });
    const refusal = { subject: imei };
    const unit = shelf.unitOf(imei);
    if (!unit) throw new Problem('unit_unknown', refusal);
    if (unit.productId !== product.id) throw new Problem('unit_wrong_product', refusal);
    const fault = unitsSeen.has(unit.id) ? 'unit_repeated' : pickingFault(unit, storeId, pile);
    if (fault) throw new Problem(fault, refusal);
    unitsSeen.add(unit.id);
    return { unitId: unit.id, codes: codesOf(unit), value: unit.cost };
  }

  function pickPieces(product: ProductRow, qty: number, taken: number) {
    const level = faulty?.get(product.id);
    const costOfFirst = (count: number) =>
      level ? costOfTaking(level, count, product.cost) : shelf.costOf(product, count, 0);
    return { unitId: null, codes: [], value: costOfFirst(taken + qty) - costOfFirst(taken) };
  }

  return lines.map((line) => {
    const { productId, qty } = line;
    const product = found(products.get(productId));
    const { name, serialTracked } = product;
    if (product.service) throw new Problem('not_stocked', { subject: name });

    const taken = qtyTaken.get(productId) ?? 0;
    const isUnit = line.imei !== undefined || (serialTracked && !byQuantity);
    const picked = isUnit ? pickUnit(product, line) : pickPieces(product, qty, taken);
    const available = {
      in_stock: shelf.available(productId),
      faulty: shelf.levelOf(productId).faulty,
      gone: Infinity,
    }[pile];
    if (taken + qty > available) throw new Problem('short_stock', { subject: name });
    qtyTaken.set(productId, taken + qty);
    return { productId, name, serialTracked, qty, ...picked };
  });
}

/** For `updateUnits`. */
export const unitsAmong = (items: readonly { unitId: string | null }[], storeId: string) =>
  items.flatMap(({ unitId }) => (unitId ? { id: unitId, storeId } : []));
