import {
  codeSpellings,
  isInCount,
  standingEntries,
  sum,
  tallyPieces,
  tallyUnits,
  type Stocktake,
} from '@phone-retail/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { anyOf, type Work } from '../platform';
import { productsInBooks, unitsInBooks, type CountSpan } from './books';
import type { LineRow } from './tables';

export const NAMES_UNITS = sql<boolean>`findings <> '[]'`;
export const DIFFERS = sql<boolean>`(counted <> expected or ${NAMES_UNITS})`;

export const countsOf = ({ db }: Work, { id }: Pick<Stocktake, 'id'>) =>
  db.from('stocktakeCounts').where('stocktakeId', '=', id);

export const linesOf = ({ db }: Work, { id }: Pick<Stocktake, 'id'>) =>
  db.from('stocktakeLines').where('stocktakeId', '=', id);

function byProduct<Row extends { productId: string | null }>(rows: readonly Row[]) {
  const groups = new Map<string | null, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.productId);
    if (group) group.push(row);
    else groups.set(row.productId, [row]);
  }
  return groups;
}

/**
 * Ties scanned codes to their units, and returns those units' products. An unknown code is tried
 * again each time, since its unit may have been received or its IMEI corrected.
 */
export async function identifyUnits(work: Work, stocktake: Stocktake): Promise<string[]> {
  const unknown = await countsOf(work, stocktake)
    .select(['id', 'code'])
    .where('productId', 'is', null)
    .execute();
  if (unknown.length === 0) return [];

  const spelt = unknown.flatMap(({ id, code }) =>
    codeSpellings(code ?? '').map((spelling) => ({ id, spelling })),
  );
  const { rows } = await sql<{ productId: string }>`
    update stocktake_counts counts set unit_id = unit.id, product_id = unit.product_id
    from json_to_recordset(${JSON.stringify(spelt)}) as scan (id uuid, spelling text)
    cross join lateral (
      select units.id, product_id from unit_codes join units using (company_id)
      where company_id = ${work.companyId} and code = scan.spelling and units.id = unit_id limit 1
    ) unit
    where counts.id = scan.id and stocktake_id = ${stocktake.id} and company_id = ${work.companyId}
    returning counts.product_id`.execute(work.db);
  return rows.map(({ productId }) => productId);
}

/** Holds these products' counts against the books. One that is not counted has no line. */
async function tally(
  work: Work,
  stocktake: Stocktake,
  productIds: readonly string[],
): Promise<LineRow[]> {
  const { id: stocktakeId, storeId, zeroedAt } = stocktake;
  const counts = byProduct(
    await countsOf(work, stocktake)
      .select(['kind', 'productId', 'unitId', 'qty', 'countedAt', 'undone'])
      .where('productId', '=', anyOf(productIds))
      .orderBy('countedAt')
      .orderBy('arrival')
      .execute(),
  );
  const standing = new Map(productIds.map((id) => [id, standingEntries(counts.get(id) ?? [])]));
  const spans = [...standing].flatMap(([productId, entries]): CountSpan | [] => {
    const countedAt = entries[0]?.countedAt ?? zeroedAt;
    if (!countedAt) return [];
    return { productId, countedAt, lastCountedAt: entries.at(-1)?.countedAt ?? countedAt };
  });
  const products = (await productsInBooks(work, storeId, spans)).filter((product) =>
    isInCount(stocktake, product),
  );

  const scans = new Map(
    [...standing.values()]
      .flat()
      .flatMap(({ unitId, countedAt }) => (unitId ? [[unitId, countedAt] as const] : [])),
  );
  const booked = await unitsInBooks(work, storeId, {
    productIds: products.flatMap((product) => (product.serialTracked ? product.productId : [])),
    scannedIds: [...scans.keys()],
  });
  const units = byProduct(
    booked.map((unit) => ({ ...unit, scannedAt: scans.get(unit.id) ?? null })),
  );

  return products.map((product) => {
    const { productId, countedAt, lastCountedAt, serialTracked, expected } = product;
    const counted = sum((standing.get(productId) ?? []).map(({ qty }) => qty));
    const figures = serialTracked
      ? tallyUnits(units.get(productId) ?? [], { storeId, countedAt })
      : tallyPieces({ expected, counted }, product, product.usualCost);
    const movedMeanwhile = product.movedMeanwhile && !serialTracked;
    return { stocktakeId, productId, countedAt, lastCountedAt, movedMeanwhile, ...figures };
  });
}

export function saveLines({ db }: Work, lines: readonly LineRow[]): void {
  if (lines.length === 0) return;
  const upsert = sql`
    insert into stocktake_lines as line (stocktake_id, product_id, expected, counted, change, value,
      findings, moved_meanwhile, counted_at, last_counted_at)
    select * from json_to_recordset(${JSON.stringify(lines)}) as fresh ("stocktakeId" uuid,
      "productId" uuid, expected bigint, counted bigint, change bigint, value bigint, findings jsonb,
      "movedMeanwhile" boolean, "countedAt" timestamptz, "lastCountedAt" timestamptz)
    on conflict (product_id, stocktake_id, company_id) do update
    set expected = excluded.expected, counted = excluded.counted, change = excluded.change,
      value = excluded.value, findings = excluded.findings, moved_meanwhile = excluded.moved_meanwhile,
      counted_at = excluded.counted_at, last_counted_at = excluded.last_counted_at
    where line is distinct from excluded`;
  db.send({ compile: () => upsert.compile(db) });
}

/** Brings these products' lines up to date. The caller holds the stocktake's lock. */
export async function retally(work: Work, stocktake: Stocktake, productIds: readonly string[]) {
  const lines = await tally(work, stocktake, productIds);
  const kept = new Set(lines.map(({ productId }) => productId));
  work.db.send(
    work.db
      .remove('stocktakeLines')
      .where('stocktakeId', '=', stocktake.id)
      .where('productId', '=', anyOf(productIds.filter((id) => !kept.has(id)))),
  );
  saveLines(work, lines);
  return lines;
}

/** Whether a line's product has come or gone since then. Only that can outdate a line. */
export const movedSince = ({ storeId }: Stocktake, time: string | Expression<string>) =>
  sql<boolean>`(select max(happened_at) from stock_movements
    where company_id = stocktake_lines.company_id and product_id = stocktake_lines.product_id
      and store_id = ${storeId}) >= ${time}`;

export async function productsWhere(work: Work, stocktake: Stocktake, test: Expression<SqlBool>) {
  const lines = await linesOf(work, stocktake).select('productId').where(test).execute();
  return lines.map(({ productId }) => productId);
}

/** Brings every line up to date, without working out again the thousands that nothing has touched. */
export async function refreshLines(work: Work, stocktake: Stocktake, also: readonly string[] = []) {
  const identified = await identifyUnits(work, stocktake);
  const mayBeStale = sql<boolean>`(${NAMES_UNITS} or ${movedSince(stocktake, stocktake.createdAt)})`;
  const stale = await productsWhere(work, stocktake, mayBeStale);
  await retally(work, stocktake, [...identified, ...stale, ...also]);
}
