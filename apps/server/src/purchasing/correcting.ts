import {
  codesOf,
  isCorrectable,
  MAX_FEN,
  Problem,
  type Api,
  type ParsedInputOf,
} from '@phone-retail/core';
import { holdProducts } from '../catalog';
import { anyOf, found, type Command, type Work } from '../platform';
import { correctPieces, correctUnits, strikeOut, type Truth } from './correcting-goods';
import { debtFor, owe } from './payables';
import {
  getReceipt,
  linesOf,
  lockReceipt,
  logCorrections,
  totalsOf,
  updateReceipt,
  type Change,
} from './receipts';
import { reverseReceipt } from './reversing';
import { readSupplier } from './suppliers';
import type { LineRow } from './tables';

type LineRequest = ParsedInputOf<Api['correctReceiptLine']>;

async function beginCorrection(command: Command, input: { receiptId: string; reason: string }) {
  const { userId } = command.actor;
  const receipt = await lockReceipt(command, input.receiptId);
  command.stores.require(receipt.storeId);
  if (receipt.reversedAt) throw new Problem('already_reversed');
  if (!isCorrectable(receipt)) throw new Problem('invalid_input', { field: 'receiptId' });
  return {
    receipt,
    by: { userId, reason: input.reason },
    entry: { kind: 'correction', recordedBy: userId, note: input.reason } as const,
  };
}

const unitsAlike = (work: Work, line: LineRow) =>
  linesOf(work, line.receiptId)
    .selectAll()
    .where('productId', '=', line.productId)
    .where('unitCost', '=', line.unitCost)
    .where('qty', '>', 0)
    .execute();

function checkCorrection(line: LineRow, { codes, qty = line.qty, alike }: LineRequest): void {
  const refuse = (field: string) => new Problem('invalid_input', { field });
  if (codes && (!line.unitId || qty === 0 || codesOf(codes).length === 0)) throw refuse('codes');
  if (alike && (!line.unitId || codes)) throw refuse('alike');
  // A unit that was missed comes in on a receipt of its own.
  if (line.unitId && (qty > 1 || line.qty === 0)) throw refuse('qty');
}

/** What differs between the lines and the truth, as the receipt's log will show it. */
async function changesOf(
  work: Work,
  line: LineRow,
  count: number,
  truth: Truth,
  { codes }: LineRequest,
) {
  const products = await holdProducts(work, [line, truth]);
  const before = found(products.get(line.productId));
  const after = found(products.get(truth.productId));
  if (after.service || after.serialTracked !== before.serialTracked) {
    throw new Problem('counted_differently', { subject: after.name });
  }
  const unit = await work.db
    .from('units')
    .selectAll()
    .where('id', '=', line.unitId)
    .executeTakeFirst();
  const oldCodes = unit ? codesOf(unit) : [];
  const subject = [before.name, count > 1 ? `× ${count}` : oldCodes[0]].join(' ').trim();

  const compared: Change[] = [
    {
      field: 'codes',
      was: oldCodes.join(' '),
      became: (codes ? codesOf(codes) : oldCodes).join(' '),
    },
    { field: 'product', was: before.name, became: after.name },
    { field: 'qty', was: String(line.qty), became: String(truth.qty) },
    { field: 'cost', formerUnitCost: line.unitCost, unitCost: truth.unitCost },
  ];
  return compared
    .filter(({ field, was, became, formerUnitCost, unitCost }) =>
      field === 'product' ? before.id !== after.id : was !== became || formerUnitCost !== unitCost,
    )
    .map((change) => ({ ...change, subject }));
}

export async function correctLine(command: Command, input: LineRequest) {
  const { receipt, by, entry } = await beginCorrection(command, input);
  const line = found(
    await linesOf(command, receipt.id)
      .selectAll()
      .where('id', '=', input.lineId)
      .executeTakeFirst(),
  );
  checkCorrection(line, input);
  const lines = input.alike ? await unitsAlike(command, line) : [line];
  const { productId = line.productId, qty = line.qty, unitCost = line.unitCost } = input;
  const truth = { productId, qty, unitCost };
  const changes = await changesOf(command, line, lines.length, truth, input);
  if (changes.length === 0) return getReceipt(command, input);

  const codes = changes.some(({ field }) => field === 'codes') ? input.codes : undefined;
  if (!line.unitId) await correctPieces(command, receipt, line, truth);
  else if (qty === 0) await strikeOut(command, receipt, lines);
  else await correctUnits(command, receipt, lines, { ...truth, codes });

  const { db } = command;
  const ids = lines.map(({ id }) => id);
  db.send(
    db
      .update('stockReceiptLines')
      .set(truth)
      .where('receiptId', '=', receipt.id)
      .where('id', '=', anyOf(ids)),
  );
  const [was, is] = [totalsOf(lines), totalsOf(lines.map(() => truth))];
  const totalCost = receipt.totalCost + is.totalCost - was.totalCost;
  if (totalCost > MAX_FEN) throw new Problem('amount_too_large');
  updateReceipt(command, receipt, { qty: receipt.qty + is.qty - was.qty, totalCost });
  logCorrections(command, receipt.id, by, changes);
  owe(command, debtFor(receipt, totalCost - receipt.totalCost, entry));
  return getReceipt(command, input);
}

export async function correctSupplier(
  command: Command,
  input: ParsedInputOf<Api['correctReceiptSupplier']>,
) {
  const { receipt, by, entry } = await beginCorrection(command, input);
  const { supplierId } = input;
  if (supplierId === receipt.supplierId) return getReceipt(command, input);

  const nameOf = async (id: string | null) => (id ? (await readSupplier(command, id)).name : '');
  const [was, became] = [await nameOf(receipt.supplierId), await nameOf(supplierId)];
  updateReceipt(command, receipt, { supplierId });
  logCorrections(command, receipt.id, by, [{ field: 'supplier', was, became }]);
  owe(command, [
    ...debtFor(receipt, -receipt.totalCost, entry),
    ...debtFor({ ...receipt, supplierId }, receipt.totalCost, entry),
  ]);
  return getReceipt(command, input);
}

export async function reverseOwnReceipt(
  command: Command,
  input: ParsedInputOf<Api['reverseStockReceipt']>,
) {
  const { kind } = await getReceipt(command, input);
  if (kind === 'trade_in') throw new Problem('invalid_input', { field: 'receiptId' });
  await reverseReceipt(command, input.receiptId, {
    userId: command.actor.userId,
    reason: input.reason,
  });
  return getReceipt(command, input);
}
