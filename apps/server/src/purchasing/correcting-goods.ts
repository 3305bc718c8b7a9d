import {
  codesOf,
  hasLeft,
  Problem,
  shareStillInStock,
  type Fen,
  type UnitCodes,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { anyOf, type Work } from '../platform';
import {
  bringIn,
  lockShelf,
  lockUnitsByCode,
  moveStock,
  updateUnits,
  type UnitRow,
} from '../stock';
import { allowForCorrectedReceipt } from '../stocktakes';
import { latestDeliveries, lockUnitsOf, requireAtHand, subjectOf, undoArrivals } from './goods';
import type { LineRow, ReceiptRow } from './tables';
import { checkCodes, fileCodes, freeCodes } from './unit-codes';

/** What a line should have said. */
export type Truth = Pick<LineRow, 'productId' | 'qty' | 'unitCost'>;

const causeOf = (work: Work, { id }: ReceiptRow) =>
  ({ reason: 'receipt_correction', refId: id, happenedAt: work.now }) as const;

export async function strikeOut(work: Work, receipt: ReceiptRow, lines: readonly LineRow[]) {
  moveStock(work, causeOf(work, receipt), await undoArrivals(work, receipt, lines));
}

async function recode(work: Work, unit: UnitRow, codes: UnitCodes): Promise<void> {
  checkCodes([codes]);
  const onFile = await lockUnitsByCode(work, codesOf(codes));
  const subject = codesOf(codes).find((code) => (onFile.get(code) ?? unit).id !== unit.id);
  if (subject) throw new Problem('unit_codes_conflict', { subject });

  const { imei = null, imei2 = null, sn = null } = codes;
  freeCodes(work, [unit]);
  fileCodes(work, [{ ...codes, id: unit.id }]);
  updateUnits(work, [unit], { imei, imei2, sn });
}

/** By unit, what price protection has taken off its cost since it came in on this receipt. */
async function cutsSince({ db }: Work, receipt: ReceiptRow, units: readonly UnitRow[]) {
  const cuts = await db
    .from('protectedUnits')
    .innerJoin('priceProtections', 'priceProtections.id', 'protectionId')
    .select(['unitId', sql<Fen>`sum(cut)::bigint`.as('cut')])
    .where('unitId', '=', anyOf(units.map(({ id }) => id)))
    .where('wasSold', '=', false)
    .where('createdAt', '>=', receipt.createdAt)
    .where('reversedAt', 'is', null)
    .groupBy('unitId')
    .execute();
  return new Map(cuts.map(({ unitId, cut }) => [unitId, cut]));
}

/**
 * Takes each unit out of the books as it was and puts it in as it should be, in whichever store it
 * now is. For one that has left, only the cost can change, and then only what is owed for it.
 */
export async function correctUnits(
  work: Work,
  receipt: ReceiptRow,
  lines: readonly LineRow[],
  { productId, unitCost, codes }: Truth & { codes: UnitCodes | undefined },
): Promise<void> {
  const locked = await lockUnitsOf(work, lines);
  const deliveries = await latestDeliveries(
    work,
    locked.map(({ unit }) => unit),
  );
  const held: UnitRow[] = [];
  for (const { unit, line } of locked) {
    const isHeld = !hasLeft(unit) && deliveries.get(unit.id)?.receiptId === receipt.id;
    if (codes || productId !== line.productId) {
      if (!isHeld) throw new Problem('goods_have_moved', subjectOf(unit));
      if (line.unitBefore) throw new Problem('unit_has_history', subjectOf(unit));
    }
    if (!isHeld) continue;
    requireAtHand(unit);
    if (codes) await recode(work, unit, codes);
    held.push(unit);
  }

  const cuts = await cutsSince(work, receipt, held);
  const costOf = ({ id }: UnitRow) => unitCost - (cuts.get(id) ?? 0);
  const tooCheap = held.find((unit) => costOf(unit) < 0);
  if (tooCheap) throw new Problem('cut_above_cost', subjectOf(tooCheap));
  for (const cost of new Set(held.map(costOf))) {
    updateUnits(
      work,
      held.filter((unit) => costOf(unit) === cost),
      { productId, cost },
    );
  }
  moveStock(
    work,
    causeOf(work, receipt),
    held.flatMap((unit) => {
      const place = { storeId: unit.storeId, unitId: unit.id, faulty: unit.status === 'faulty' };
      return [
        { ...place, productId: unit.productId, qty: -1, value: -unit.cost },
        { ...place, productId, qty: 1, value: costOf(unit) },
      ];
    }),
  );
}

/** What each later document did to a level, with its corrections, oldest first. */
async function movementsSince({ db }: Work, receipt: ReceiptRow, productId: string) {
  const ofLevel = db
    .from('stockMovements')
    .where('productId', '=', productId)
    .where('storeId', '=', receipt.storeId)
    .where('faulty', '=', false);
  const first = ofLevel.select('id').where('refId', '=', receipt.id).orderBy('id').limit(1);
  const documents = await ofLevel
    .select(sql<number>`sum(qty)::bigint`.as('qty'))
    .where('id', '>', first)
    .where('refId', '<>', receipt.id)
    .groupBy('refId')
    .orderBy(sql`min(id::text)`)
    .execute();
  return documents.map(({ qty }) => qty);
}

/** Changes a level's value by the part of the mistake that is still in it. */
async function recost(work: Work, receipt: ReceiptRow, line: LineRow, unitCost: Fen) {
  const { storeId } = receipt;
  const { productId, qty } = line;
  const level = (await lockShelf(work, storeId, [line])).levelOf(productId);
  const share = shareStillInStock(qty, await movementsSince(work, receipt, productId), level.qty);
  const value = Math.round((unitCost - line.unitCost) * qty * share);
  if (value === 0) return;
  moveStock(work, causeOf(work, receipt), [
    { productId, storeId, unitId: null, qty: 0, value: Math.max(value, -level.value) },
  ]);
}

/** Corrects a line of goods that have no units. */
export async function correctPieces(work: Work, receipt: ReceiptRow, line: LineRow, truth: Truth) {
  const { productId, unitCost } = truth;
  const kept = productId === line.productId ? Math.min(line.qty, truth.qty) : 0;
  if (kept < line.qty) await strikeOut(work, receipt, [{ ...line, qty: line.qty - kept }]);
  if (kept > 0) await recost(work, receipt, { ...line, qty: kept }, unitCost);

  const qty = truth.qty - kept;
  if (qty === 0) return;
  await bringIn(work, causeOf(work, receipt), [
    { productId, storeId: receipt.storeId, unitId: null, qty, value: qty * unitCost },
  ]);
  await allowForCorrectedReceipt(work, receipt, [{ productId, qty }]);
}
