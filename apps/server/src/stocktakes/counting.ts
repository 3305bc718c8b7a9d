import {
  DONE,
  Problem,
  type CountEntry,
  type QueuedCount,
  type Stocktake,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { believedTime, vetAuthor, type Upload } from '../accounts';
import { holdProducts } from '../catalog';
import { found, type Work } from '../platform';
import { identifyUnits, movedSince, NAMES_UNITS, productsWhere, retally } from './lines';
import { lockStocktake, takeBackSubmission, updateStocktake } from './stocktakes';
import type { CountRow } from './tables';

async function refuseUncountable(work: Work, entries: readonly CountEntry[]): Promise<void> {
  const typed = entries.flatMap(({ kind, productId, qty }) =>
    kind !== 'unit' && productId ? { productId, qty } : [],
  );
  const products = await holdProducts(work, typed);
  for (const { productId, qty } of typed) {
    const { name: subject, service, serialTracked } = found(products.get(productId));
    if (service) throw new Problem('not_stocked', { subject });
    if (serialTracked && qty > 0) throw new Problem('unit_required', { subject });
  }
}

function toRows(upload: Upload, stocktake: Stocktake, count: QueuedCount): CountRow[] {
  const rows = new Map<string, CountRow>();
  for (const entry of count.entries) {
    const believed = believedTime(upload, entry.countedAt) ?? upload.now;
    rows.set(entry.id, {
      ...entry,
      // Which product a code stands for is for the books to say.
      ...(entry.kind === 'unit' ? { productId: null, qty: 1 } : { code: null }),
      countedAt: believed < stocktake.createdAt ? stocktake.createdAt : believed,
      undone: entry.undone || rows.get(entry.id)?.undone === true,
      stocktakeId: stocktake.id,
      unitId: null,
      authorId: count.authorId,
      late: stocktake.closedAt !== null,
    });
  }
  return [...rows.values()];
}

/** Returns the counts that are new or newly undone, so none for an upload that is sent again. */
const record = ({ db }: Work, rows: readonly CountRow[]) =>
  db
    .insertInto('stocktakeCounts')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['id', 'stocktakeId', 'companyId'])
        .doUpdateSet((eb) => ({ undone: true, late: eb.ref('excluded.late') }))
        .where(sql<boolean>`excluded.undone and not stocktake_counts.undone`),
    )
    .returning('productId')
    .execute();

/** No count is dropped: it reopens a submitted stocktake, and is kept beside a closed one. */
export async function uploadCount(upload: Upload, count: QueuedCount) {
  const stocktake = await lockStocktake(upload, count.stocktakeId);
  const author = { authorId: count.authorId, storeId: stocktake.storeId };
  const { allowed } = await vetAuthor(upload, author, 'stock.count');
  if (!allowed) throw new Problem('forbidden');
  await refuseUncountable(upload, count.entries);

  const recorded = await record(upload, toRows(upload, stocktake, count));
  if (recorded.length === 0) return DONE;
  const scanned = await identifyUnits(upload, stocktake);
  upload.changed('stocktakes', stocktake.id, stocktake.storeId);

  if (stocktake.status !== 'open') updateStocktake(upload, stocktake, { hasLateCounts: true });
  if (stocktake.closedAt) return DONE;
  // A request binds to its quantities.
  if (stocktake.status === 'submitted') await takeBackSubmission(upload, stocktake, 'open');

  // A phone that was missing a moment ago may have been sold since.
  const isOvertaken = sql<boolean>`${NAMES_UNITS} and ${movedSince(stocktake, sql.ref('countedAt'))}`;
  const overtaken = await productsWhere(upload, stocktake, isOvertaken);
  const named = recorded.flatMap(({ productId }) => productId ?? []);
  await retally(upload, stocktake, [...named, ...scanned, ...overtaken]);
  return DONE;
}
