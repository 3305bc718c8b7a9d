import { setImmediate } from 'node:timers/promises';
import { normalizeCode, Problem, type ProblemCode, type ProductFields } from '@phone-retail/core';
import { sql } from 'kysely';
import { anyOf, type Work } from '../platform';
import { allProducts } from './products';
import {
  changesAnything,
  changesCounting,
  creation,
  isCountedTwoWays,
  revision,
  saveRevisions,
  tradedAmong,
  type Edits,
  type Revision,
} from './revisions';

/** Values that have passed `ProductFields`. A new product needs a name and a retail price. */
export type ProductUpsert = Edits & { sku: string };

export interface ProductPlan extends Revision {
  outcome: 'created' | 'updated' | 'unchanged';
  refusal?: { code: ProblemCode; field: keyof ProductFields };
}

const NEEDED_WHEN_NEW = ['name', 'retailPrice'] as const;
const ROWS_PER_TURN = 500;

/**
 * `is true` makes PostgreSQL hash the list and read the products once. Left to its statistics, which
 * an import outdates, it compares every product with every code.
 */
const isAmong = (column: 'skuCode' | 'barcode', codes: readonly string[]) =>
  sql<boolean>`(${sql.ref(column)} in (select json_array_elements_text(${JSON.stringify(codes)}))) is true`;

/** Matches rows to products, and notes whose each of their barcodes is. */
async function match(work: Work, rows: readonly ProductUpsert[], lock: boolean) {
  const skuCodes = rows.map(({ sku }) => normalizeCode(sku));
  const named = rows.flatMap(({ barcode }) => barcode ?? []);
  const known = allProducts(work).where(isAmong('skuCode', skuCodes)).orderBy('id');
  const [products, barcodes] = await Promise.all([
    (lock ? known.forNoKeyUpdate() : known).execute(),
    work.db.from('products').select(['id', 'barcode']).where(isAmong('barcode', named)).execute(),
  ]);
  const bySku = new Map(products.map((product) => [product.skuCode, product]));
  const revisions: Revision[] = [];
  for (const row of rows) {
    const before = bySku.get(normalizeCode(row.sku));
    revisions.push(before ? revision(before, { ...row, sku: before.sku }) : creation(row));
    if (revisions.length % ROWS_PER_TURN === 0) await setImmediate();
  }

  const recounted = revisions.filter(changesCounting).map(({ after }) => after.id);
  // This waits for the sales and receipts that count them the old way.
  if (lock && recounted.length > 0) {
    await allProducts(work).where('id', '=', anyOf(recounted)).orderBy('id').forUpdate().execute();
  }
  return { revisions, barcodes, traded: await tradedAmong(work, recounted) };
}

function outcomeOf(change: Revision): ProductPlan['outcome'] {
  if (!change.before) return 'created';
  return changesAnything(change) ? 'updated' : 'unchanged';
}

/** What `upsertProducts` would do with each row, or why it would refuse it. Nothing is written. */
export async function planProducts(
  work: Work,
  rows: readonly ProductUpsert[],
  { lock = false } = {},
): Promise<ProductPlan[]> {
  const { revisions, barcodes, traded } = await match(work, rows, lock);
  const seenSkus = new Set<string>();
  const barcodeOwners = new Map(barcodes.map(({ barcode, id }) => [barcode, id]));

  function refusalOf(change: Revision, row?: ProductUpsert): ProductPlan['refusal'] {
    const { before, after } = change;
    if (seenSkus.has(after.skuCode)) return { code: 'sku_taken', field: 'sku' };
    if ((barcodeOwners.get(after.barcode) ?? after.id) !== after.id) {
      return { code: 'barcode_taken', field: 'barcode' };
    }
    const lacking = NEEDED_WHEN_NEW.find((field) => !before && row?.[field] === undefined);
    if (lacking) return { code: 'invalid_input', field: lacking };
    if (isCountedTwoWays(change)) return { code: 'invalid_input', field: 'service' };
    return traded.has(after.id) ? { code: 'product_in_use', field: 'serialTracked' } : undefined;
  }

  return revisions.map((change, index) => {
    const { id, skuCode, barcode } = change.after;
    const refusal = refusalOf(change, rows[index]);
    seenSkus.add(skuCode);
    if (barcode && !refusal) barcodeOwners.set(barcode, id);
    return { ...change, outcome: outcomeOf(change), refusal };
  });
}

/**
 * Adds or changes products, matched by SKU, and answers in the order of the rows. Sales go on
 * meanwhile. The first refused row is thrown, with the field `rows.N.field`.
 */
export async function upsertProducts(
  work: Work,
  rows: readonly ProductUpsert[],
  changedBy: string | null = null,
): Promise<ProductPlan[]> {
  const plans = await planProducts(work, rows, { lock: true });
  for (const [index, { refusal, after }] of plans.entries()) {
    if (refusal) {
      throw new Problem(refusal.code, {
        field: `rows.${index}.${refusal.field}`,
        subject: after.sku,
      });
    }
  }
  await saveRevisions(work, plans, { source: 'import', changedBy });
  return plans;
}
