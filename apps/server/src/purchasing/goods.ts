import { codesOf, Problem, valueOfUndoing } from '@phone-retail/core';
import { findProduct } from '../catalog';
import { anyOf, found, type Work } from '../platform';
import { lockShelf, lockUnitsById, updateUnits, type Movement, type UnitRow } from '../stock';
import { allowForCorrectedReceipt } from '../stocktakes';
import type { LineRow, ReceiptRow } from './tables';
import { freeCodes } from './unit-codes';

export const subjectOf = (unit: UnitRow) => ({ subject: codesOf(unit)[0] });

export function requireAtHand(unit: UnitRow): void {
  if (unit.status === 'transit') throw new Problem('unit_in_transit', subjectOf(unit));
  if (unit.reservedBy) throw new Problem('unit_reserved', subjectOf(unit));
}

/** For each unit, the receipt that it last came in on. */
export async function latestDeliveries({ db }: Work, units: readonly UnitRow[]) {
  const rows = await db
    .from('stockReceiptLines')
    .innerJoin('stockReceipts', 'stockReceipts.id', 'receiptId')
    .select(['unitId', 'receiptId', 'supplierId'])
    .where('unitId', '=', anyOf(units.map(({ id }) => id)))
    .where('stockReceiptLines.qty', '>', 0)
    .where('kind', '<>', 'return')
    .where('reversedAt', 'is', null)
    .orderBy('stockReceiptLines.id')
    .execute();
  return new Map(rows.map((row) => [row.unitId, row]));
}

/** Locks the units of these lines, and gives each with its line. */
export async function lockUnitsOf(work: Work, lines: readonly LineRow[]) {
  const lineOf = new Map(lines.flatMap((line) => (line.unitId ? [[line.unitId, line]] : [])));
  const units = await lockUnitsById(work, [...lineOf.keys()]);
  return units.map((unit) => ({ unit, line: found(lineOf.get(unit.id)) }));
}

type UnitOnLine = Awaited<ReturnType<typeof lockUnitsOf>>[number];

/** Refuses if anything but this receipt has touched one of the units since. */
export async function requireUnmoved(
  { db }: Work,
  receiptId: string,
  units: readonly UnitOnLine[],
) {
  const others = await db
    .from('stockMovements')
    .select(['id', 'unitId'])
    .where('unitId', '=', anyOf(units.map(({ unit }) => unit.id)))
    .where('refId', '<>', receiptId)
    .orderBy('id')
    .execute();
  // Ids rise with time.
  const lastMoved = new Map(others.map(({ id, unitId }) => [unitId, id]));
  for (const { unit, line } of units) {
    if ((lastMoved.get(unit.id) ?? '') > line.id)
      throw new Problem('goods_have_moved', subjectOf(unit));
    requireAtHand(unit);
  }
}

/** Leaves each unit as it stood before its line. One that the line brought on file is forgotten. */
export function restoreUnits(work: Work, units: readonly UnitOnLine[]): void {
  const fresh = units.filter(({ line }) => !line.unitBefore).map(({ unit }) => unit);
  updateUnits(work, fresh, { status: 'gone' });
  freeCodes(work, fresh);
  for (const { unit, line } of units)
    if (line.unitBefore) updateUnits(work, [unit], line.unitBefore);
}

/** The movements that take lines out of stock as if they had never come. */
export async function undoArrivals(work: Work, receipt: ReceiptRow, lines: readonly LineRow[]) {
  const { storeId } = receipt;
  const pieces = lines.flatMap(({ unitId, productId, qty }) =>
    unitId ? [] : { productId, qty: -qty },
  );
  await allowForCorrectedReceipt(work, receipt, pieces);
  const units = await lockUnitsOf(work, lines);
  await requireUnmoved(work, receipt.id, units);
  restoreUnits(work, units);
  const movements = units.map(({ unit: { id, productId, cost } }): Movement => ({
    productId,
    storeId,
    unitId: id,
    qty: -1,
    value: -cost,
  }));

  const shelf = await lockShelf(work, storeId, lines);
  for (const { productId, unitId, qty, unitCost } of lines) {
    if (unitId) continue;
    // Such goods are all alike, so they have not moved while as many are still free.
    if (shelf.available(productId) < qty) {
      throw new Problem('goods_have_moved', {
        subject: (await findProduct(work, productId))?.name,
      });
    }
    const level = shelf.levelOf(productId);
    const value = valueOfUndoing(level, qty, qty * unitCost);
    level.qty -= qty;
    level.value -= value;
    movements.push({ productId, storeId, unitId, qty: -qty, value: -value });
  }
  return movements;
}
