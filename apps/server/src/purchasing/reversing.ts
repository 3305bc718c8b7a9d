import { Problem } from '@phone-retail/core';
import { anyOf, type Work } from '../platform';
import { bringIn, type Movement } from '../stock';
import { lockUnitsOf, requireUnmoved, restoreUnits, undoArrivals } from './goods';
import { debtFor, owe } from './payables';
import { linesOf, lockReceipt, logCorrections, updateReceipt, type Corrector } from './receipts';
import type { LineRow, ReceiptRow } from './tables';

/** The movements that bring back what a return sent away, at the value at which it left. */
async function undoDepartures(
  work: Work,
  receipt: ReceiptRow,
  lines: readonly LineRow[],
): Promise<Movement[]> {
  const units = await lockUnitsOf(work, lines);
  await requireUnmoved(work, receipt.id, units);
  restoreUnits(work, units);
  const departures = await work.db
    .from('stockMovements')
    .select(['productId', 'storeId', 'unitId', 'qty', 'value', 'faulty'])
    .where('productId', '=', anyOf(lines.map(({ productId }) => productId)))
    .where('storeId', '=', receipt.storeId)
    .where('happenedAt', '=', receipt.createdAt)
    .where('refId', '=', receipt.id)
    .execute();
  return departures.map((gone) => ({ ...gone, qty: -gone.qty, value: -gone.value }));
}

/** Undoes a receipt or a return by new entries, or refuses with `goods_have_moved`. */
export async function reverseReceipt(work: Work, receiptId: string, by: Corrector): Promise<void> {
  const receipt = await lockReceipt(work, receiptId);
  if (receipt.reversedAt) throw new Problem('already_reversed');
  const lines = await linesOf(work, receiptId).selectAll().where('qty', '>', 0).execute();

  const undo = receipt.kind === 'return' ? undoDepartures : undoArrivals;
  const cause = { reason: 'receipt_correction', refId: receiptId, happenedAt: work.now } as const;
  await bringIn(work, cause, await undo(work, receipt, lines));

  updateReceipt(work, receipt, { reversedAt: work.now });
  logCorrections(work, receiptId, by, [{ field: 'reversal' }]);
  const entry = { kind: 'reversal', recordedBy: by.userId, note: by.reason } as const;
  owe(work, debtFor(receipt, -receipt.totalCost, entry));
}
