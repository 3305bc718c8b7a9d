import {
  codesOf,
  objectionToArrival,
  Problem,
  type Api,
  type Fen,
  type ParsedInputOf,
  type UnitCodes,
} from '@phone-retail/core';
import { holdProducts, type ProductRow } from '../catalog';
import { found, newId, type Command, type Work } from '../platform';
import { bringIn, bulkInsert, lockUnitsByCode, updateUnits, type UnitRow } from '../stock';
import { closeReceipt, openReceipt, totalsOf, type ReceiptHeading } from './receipts';
import type { LineRow, ReceiptRow } from './tables';
import { checkCodes, fileCodes } from './unit-codes';

interface ArrivingUnit extends UnitCodes {
  /** In place of its line's. */
  cost?: Fen | undefined;
  /** When opening stock first came in, from which its age counts. */
  receivedAt?: string | undefined;
}

interface ArrivingLine {
  productId: string;
  qty: number;
  /** Left out, it is the product's usual cost. */
  unitCost?: Fen | undefined;
  units?: ArrivingUnit[] | undefined;
}

export interface ArrivingReceipt extends ReceiptHeading {
  /** Opening stock may name its supplier, but owes them nothing. */
  kind: 'purchase' | 'opening' | 'trade_in';
  /** Any number of them, with normalized codes. */
  lines: readonly ArrivingLine[];
}

/** One unit, or a quantity of other goods. */
type Arrival = Pick<LineRow, 'productId' | 'qty' | 'unitCost'> & { unit?: ArrivingUnit };

// Bounds what waits in memory for the database.
const BATCH = 2000;

const insertUnits = bulkInsert('units', {
  id: 'uuid',
  productId: 'uuid',
  storeId: 'uuid',
  status: 'text',
  imei: 'text',
  imei2: 'text',
  sn: 'text',
  reservedBy: 'uuid',
  cost: 'bigint',
  receivedAt: 'timestamptz',
});

const insertLines = bulkInsert('stockReceiptLines', {
  id: 'uuid',
  receiptId: 'uuid',
  productId: 'uuid',
  unitId: 'uuid',
  qty: 'bigint',
  unitCost: 'bigint',
  faulty: 'boolean',
  unitBefore: 'jsonb',
});

function* inBatches<Item>(items: readonly Item[]) {
  for (let start = 0; start < items.length; start += BATCH) yield items.slice(start, start + BATCH);
}

function completeLine(line: ArrivingLine, product: ProductRow) {
  const { productId, qty, unitCost = product.cost, units = [] } = line;
  const subject = product.name;
  if (product.service) throw new Problem('not_stocked', { subject });
  const unitsNeeded = product.serialTracked ? qty : 0;
  if (units.length !== unitsNeeded || units.some((unit) => codesOf(unit).length === 0)) {
    throw new Problem('unit_count_mismatch', { subject });
  }
  return { productId, qty, unitCost, units };
}

function arrivalsOf({
  productId,
  qty,
  unitCost,
  units,
}: ReturnType<typeof completeLine>): Arrival[] {
  if (units.length === 0) return [{ productId, qty, unitCost }];
  return units.map((unit) => ({ productId, qty: 1, unitCost: unit.cost ?? unitCost, unit }));
}

/** The unit that is coming back after it left, or undefined if all its codes are new. */
function returningUnit(codes: UnitCodes, productId: string, onFile: Map<string, UnitRow>) {
  const subject = codesOf(codes).find((code) => onFile.has(code));
  const unit = onFile.get(subject ?? '');
  if (!unit) return undefined;
  const objection = objectionToArrival(unit, productId);
  if (objection) throw new Problem(objection, { subject });
  if (codesOf(codes).some((code) => onFile.get(code) !== unit)) {
    throw new Problem('unit_codes_conflict', { subject });
  }
  return unit;
}

async function bookLines(
  work: Work,
  { id: receiptId, storeId }: ReceiptRow,
  arrivals: readonly Arrival[],
) {
  const onFile = await lockUnitsByCode(
    work,
    arrivals.flatMap(({ unit }) => (unit ? codesOf(unit) : [])),
  );
  const added: UnitRow[] = [];

  function placeUnit(codes: ArrivingUnit, productId: string, cost: Fen) {
    const known = returningUnit(codes, productId, onFile);
    const status = 'in_stock';
    if (known) {
      const unitBefore = { status: known.status, storeId: known.storeId, cost: known.cost };
      updateUnits(work, [{ id: known.id, storeId }], { storeId, cost, status });
      // So that its other code, later on this receipt, is refused.
      known.status = status;
      return { unitId: known.id, unitBefore };
    }
    const { imei = null, imei2 = null, sn = null, receivedAt = work.now } = codes;
    const id = newId();
    added.push({
      id,
      productId,
      storeId,
      status,
      imei,
      imei2,
      sn,
      cost,
      reservedBy: null,
      receivedAt,
    });
    work.changed('units', id, storeId);
    return { unitId: id, unitBefore: null };
  }

  // Spelt out, since spreading 100,000 of them takes over a second.
  const lines = arrivals.map(({ unit, productId, qty, unitCost }): LineRow => {
    const { unitId = null, unitBefore = null } = unit ? placeUnit(unit, productId, unitCost) : {};
    return { id: newId(), receiptId, productId, unitId, qty, unitCost, faulty: false, unitBefore };
  });
  insertUnits(work, added);
  fileCodes(work, added);
  insertLines(work, lines);
  return lines;
}

async function shelve(work: Work, { id, storeId }: ReceiptRow, lines: readonly LineRow[]) {
  const cause = { reason: 'receipt', refId: id, happenedAt: work.now } as const;
  // In the order in which everyone locks levels.
  const byProduct = [...lines].sort(
    (a, b) => Number(a.productId > b.productId) - Number(a.productId < b.productId),
  );
  for (const batch of inBatches(byProduct)) {
    const movements = batch.map(({ productId, unitId, qty, unitCost }) => ({
      productId,
      storeId,
      unitId,
      qty,
      value: qty * unitCost,
    }));
    await bringIn(work, cause, movements);
  }
}

/** Brings goods of any number into a store. It locks their levels last, and no others. */
export async function bookReceipt(work: Work, asked: ArrivingReceipt) {
  const products = await holdProducts(work, asked.lines);
  const lines = asked.lines.map((line) => completeLine(line, found(products.get(line.productId))));
  checkCodes(lines.flatMap(({ units }) => units));
  const arrivals = lines.flatMap(arrivalsOf);
  const receipt = await openReceipt(work, asked, totalsOf(arrivals));

  const booked: LineRow[] = [];
  for (const batch of inBatches(arrivals)) booked.push(...(await bookLines(work, receipt, batch)));
  await shelve(work, receipt, booked);
  closeReceipt(work, receipt);
  return { ...receipt, lines };
}

export const receiveStock = (command: Command, input: ParsedInputOf<Api['receiveStock']>) =>
  bookReceipt(command, { ...input, kind: 'purchase', receivedBy: command.actor.userId });
