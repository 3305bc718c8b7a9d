import { Problem, type Api, type ParsedInputOf } from '@phone-retail/core';
import { holdProducts } from '../catalog';
import { found, newId, type Command, type Work } from '../platform';
import { lockShelf, moveStock, pickGoods, updateUnits } from '../stock';
import { latestDeliveries } from './goods';
import { closeReceipt, openReceipt, totalsOf } from './receipts';

type ReturnRequest = ParsedInputOf<Api['returnToSupplier']>;

/** Sellable and faulty goods go back together. A unit lies in whichever pile its status says. */
async function pickFromBothPiles(work: Work, { storeId, lines }: ReturnRequest) {
  await holdProducts(work, lines);
  const shelf = await lockShelf(work, storeId, lines);
  const asked = lines.map((line) => {
    const unit = (line.imei && shelf.unitOf(line.imei)) || null;
    return { line, unit, faulty: unit ? unit.status === 'faulty' : line.faulty === true };
  });

  const picked = [];
  for (const pile of ['in_stock', 'faulty'] as const) {
    const ofPile = asked.filter(({ faulty }) => faulty === (pile === 'faulty'));
    const items = await pickGoods(
      work,
      { storeId, pile },
      ofPile.map(({ line }) => line),
    );
    picked.push(...ofPile.map((each, index) => ({ ...each, value: found(items[index]).value })));
  }
  return picked;
}

/** Told apart first, or the goods that it sent back would be reported as missing. */
async function refuseRepeat({ db }: Work, { id }: ReturnRequest): Promise<void> {
  const earlier =
    id && (await db.from('stockReceipts').select('id').where('id', '=', id).executeTakeFirst());
  if (earlier) throw new Problem('already_exists');
}

export async function returnToSupplier(command: Command, input: ReturnRequest) {
  const { storeId } = input;
  await refuseRepeat(command, input);
  const picked = await pickFromBothPiles(command, input);
  const units = picked.flatMap(({ unit }) => unit ?? []);
  const deliveries = await latestDeliveries(command, units);
  for (const { line, unit } of picked) {
    const supplierId = unit && deliveries.get(unit.id)?.supplierId;
    if (supplierId && supplierId !== input.supplierId) {
      throw new Problem('unit_other_supplier', { subject: line.imei });
    }
  }

  const lines = picked.map(({ line: { productId, qty, unitCost }, unit, faulty, value }) => ({
    id: newId(),
    productId,
    unitId: unit?.id ?? null,
    qty,
    unitCost: unitCost ?? Math.round(value / qty),
    faulty,
    unitBefore: unit && { status: unit.status, storeId, cost: unit.cost },
  }));
  const heading = { ...input, kind: 'return', receivedBy: command.actor.userId } as const;
  const receipt = await openReceipt(command, heading, totalsOf(lines));
  command.db.insert(
    'stockReceiptLines',
    lines.map((line) => ({ ...line, receiptId: receipt.id })),
  );

  updateUnits(command, units, { status: 'gone' });
  moveStock(
    command,
    { reason: 'supplier_return', refId: receipt.id, happenedAt: command.now },
    picked.map(({ line: { productId, qty }, unit, faulty, value }) => ({
      productId,
      storeId,
      unitId: unit?.id ?? null,
      qty: -qty,
      value: -value,
      faulty,
    })),
  );
  closeReceipt(command, receipt);
  return receipt;
}
