import { costOfTaking, type Fen } from '@phone-retail/core';
import { holdProducts } from '../catalog';
import { anyOf, found, statement, type Work } from '../platform';
import { bringIn, lockShelf, updateUnits, type UnitRow } from '../stock';
import { NAMES_UNITS, saveLines } from './lines';
import type { LineRow } from './tables';

interface LateSale {
  storeId: string;
  happenedAt: string;
  lines: readonly { productId: string; qty: number; imei?: string | null | undefined }[];
}

/** `closedAt` is when its stocktake was posted, if it has been. */
type CountedLine = LineRow & { storeId: string; closedAt: string | null };

const stocktakesUnderWay = statement((db, { storeId }: { storeId: string }) =>
  db
    .from('stocktakes')
    .select('id')
    .where('storeId', '=', storeId)
    .where('closedAt', 'is', null)
    .orderBy('id')
    .forShare(),
);

const linesInQuestion = statement(
  (db, values: { storeId: string; productIds: string[]; happenedAt: string }) =>
    db
      .from('stocktakeLines')
      .innerJoin('stocktakes', (join) =>
        join
          .onRef('stocktakes.companyId', '=', 'stocktakeLines.companyId')
          .onRef('stocktakes.id', '=', 'stocktakeId'),
      )
      .selectAll('stocktakeLines')
      .select(['storeId', 'closedAt'])
      .where('productId', '=', anyOf(values.productIds))
      .where('storeId', '=', values.storeId)
      .where('status', '<>', 'cancelled')
      .where((eb) => eb('countedAt', '>=', values.happenedAt).or(NAMES_UNITS))
      .orderBy('countedAt')
      .forUpdate('stocktakeLines'),
);

/** The line expected goods that were not to be there. If it wrote them off, they come back for the cause to take. */
async function correct(
  work: Work,
  line: CountedLine,
  goods: { unitId: string | null; qty: number; value: Fen },
): Promise<void> {
  const { stocktakeId: refId, productId, storeId, closedAt } = line;
  line.expected -= goods.qty;
  line.change += goods.qty;
  line.value += goods.value;
  line.findings = line.findings.filter(({ unitId }) => unitId !== goods.unitId);
  saveLines(work, [line]);
  work.changed('stocktakes', refId, storeId);
  if (!closedAt) return;

  // Dated with the posting, so that a later count finds the sale and its correction both behind it.
  const cause = { reason: 'stocktake', refId, happenedAt: closedAt } as const;
  await bringIn(work, cause, [{ productId, storeId, ...goods }]);
}

async function allowForUnit(work: Work, lines: readonly CountedLine[], unit: UnitRow) {
  const lastMove = await work.db
    .from('stockMovements')
    .select('refId')
    .where('unitId', '=', unit.id)
    .where('qty', '<>', 0)
    .orderBy('id', 'desc')
    .executeTakeFirst();
  const line = lines.find(
    ({ findings, closedAt, stocktakeId }) =>
      findings.some(({ unitId, kind }) => unitId === unit.id && kind === 'missing') &&
      (!closedAt || (unit.status === 'gone' && lastMove?.refId === stocktakeId)),
  );
  if (!line) return;
  if (line.closedAt) updateUnits(work, [unit], { status: 'in_stock' });
  await correct(work, line, { unitId: unit.id, qty: 1, value: unit.cost });
}

/**
 * Called before a queued sale takes its goods. The first count made after the sale has already found
 * them gone, so that count is corrected and they are not deducted twice.
 */
export async function allowForLateSale(work: Work, sale: LateSale): Promise<void> {
  const { db } = work;
  const { storeId, happenedAt } = sale;
  // Either a posting sees this sale, or this sale sees the posting.
  db.send(stocktakesUnderWay(db, { storeId }));
  const productIds = sale.lines.map(({ productId }) => productId);
  const counted = await db.all(linesInQuestion(db, { storeId, productIds, happenedAt }));
  if (counted.length === 0) return;

  const products = await holdProducts(work, sale.lines);
  const shelf = await lockShelf(work, storeId, sale.lines);
  for (const { productId, qty, imei } of sale.lines) {
    const product = found(products.get(productId));
    const lines = counted.filter((line) => line.productId === productId);
    const [first] = lines;
    if (!first) continue;

    if (product.serialTracked) {
      const unit = imei ? shelf.unitOf(imei) : undefined;
      if (unit) await allowForUnit(work, lines, unit);
    } else {
      const lost = { qty: -first.change, value: -first.value };
      const value = costOfTaking(lost, qty, shelf.costOf(product, 1, 0));
      await correct(work, first, { unitId: null, qty, value });
    }
  }
}

/**
 * Called as a receipt's quantities are corrected by `qty`. If the next count has been posted and
 * found that difference, the correction takes its place, so that the stock does not change twice.
 */
export async function allowForCorrectedReceipt(
  work: Work,
  { storeId, createdAt }: { storeId: string; createdAt: string },
  changes: readonly { productId: string; qty: number }[],
): Promise<void> {
  if (changes.length === 0) return;
  const { db } = work;
  db.send(stocktakesUnderWay(db, { storeId }));
  const productIds = changes.map(({ productId }) => productId);
  const counted = await db.all(linesInQuestion(db, { storeId, productIds, happenedAt: createdAt }));
  const firstCounts = new Map(counted.reverse().map((line) => [line.productId, line]));

  for (const { productId, qty } of changes) {
    const line = firstCounts.get(productId);
    // A correction that would leave the count further off is about something else.
    if (!line?.closedAt || Math.abs(line.change - qty) >= Math.abs(line.change)) continue;
    const value = Math.round(line.value * (qty / line.change));
    await correct(work, line, { unitId: null, qty: -qty, value: -value });
  }
}
