import {
  costOfTaking,
  hasLeft,
  Problem,
  type Api,
  type Fen,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { holdProducts, type ProductRow } from '../catalog';
import { found, newId, type Command, type Work } from '../platform';
import { lockShelf, moveStock, updateUnits, type Shelf, type UnitRow } from '../stock';
import { latestDeliveries, requireAtHand } from './goods';
import { closeReceipt, openReceipt, totalsOf } from './receipts';

type ReturnRequest = ParsedInputOf<Api['returnToSupplier']>;
type AskedLine = ReturnRequest['lines'][number];

function pickUnit(shelf: Shelf, storeId: string, product: ProductRow, { imei, qty }: AskedLine) {
  if (!imei || qty !== 1) throw new Problem('unit_count_mismatch', { subject: product.name });
  const unit = shelf.unitOf(imei);
  const subject = imei;
  if (!unit) throw new Problem('unit_unknown', { subject });
  if (unit.productId !== product.id) throw new Problem('unit_wrong_product', { subject });
  if (hasLeft(unit)) throw new Problem('goods_have_moved', { subject });
  requireAtHand(unit);
  if (unit.storeId !== storeId) throw new Problem('unit_elsewhere', { subject });
  return unit;
}

/** A level counts its faulty pieces, and the ledger has their value. */
async function faultyValue({ db }: Work, storeId: string, productId: string): Promise<Fen> {
  const { value } = await db
    .from('stockMovements')
    .select(sql<Fen>`coalesce(sum(value), 0)::bigint`.as('value'))
    .where('productId', '=', productId)
    .where('storeId', '=', storeId)
    .where('faulty', '=', true)
    .executeTakeFirstOrThrow();
  return value;
}

/** Finds each line's goods on the shelf, with their value in the books. */
async function pickGoods(work: Work, { storeId, lines }: ReturnRequest) {
  const products = await holdProducts(work, lines);
  const shelf = await lockShelf(work, storeId, lines);
  const taken = new Map<string, number>();
  const picked: { line: AskedLine; unit: UnitRow | null; faulty: boolean; value: Fen }[] = [];

  for (const line of lines) {
    const product = found(products.get(line.productId));
    if (product.serialTracked) {
      const unit = pickUnit(shelf, storeId, product, line);
      if (taken.has(unit.id)) throw new Problem('unit_repeated', { subject: line.imei });
      taken.set(unit.id, 1);
      picked.push({ line, unit, faulty: unit.status === 'faulty', value: unit.cost });
      continue;
    }
    const { faulty = false } = line;
    const level = shelf.levelOf(product.id);
    const pile = `${product.id} ${faulty}`;
    const before = taken.get(pile) ?? 0;
    const after = before + line.qty;
    if (after > (faulty ? level.faulty : shelf.available(product.id))) {
      throw new Problem('short_stock', { subject: product.name });
    }
    taken.set(pile, after);
    const stock = faulty
      ? { qty: level.faulty, value: await faultyValue(work, storeId, product.id) }
      : level;
    const value =
      costOfTaking(stock, after, product.cost) - costOfTaking(stock, before, product.cost);
    picked.push({ line, unit: null, faulty, value });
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
  const picked = await pickGoods(command, input);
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
