import {
  costOfTaking,
  MAX_UNIT_MATCHES,
  type Api,
  type ParsedInputOf,
  type ProductStock,
  type StockLevel,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { findProduct, findProductByCode } from '../catalog';
import {
  anyOf,
  BY_ID,
  readPage,
  readSelection,
  statement,
  type Collection,
  type RecordSelection,
  type Work,
} from '../platform';
import type { LevelRow } from './tables';
import { findUnit } from './units';

const levels = ({ db }: Pick<Work, 'db'>) =>
  db
    .from('stockLevels')
    .select(['productId', 'storeId', 'qty', 'reserved', 'faulty', 'incoming', 'value'])
    .select(
      db
        .from('products')
        .select('cost')
        .where('id', '=', sql.ref<string>('stockLevels.productId'))
        .as('usualCost'),
    );

const withCost = (level: LevelRow & { usualCost: number | null }): StockLevel => ({
  ...level,
  cost: costOfTaking(level, 1, level.usualCost ?? 0),
});

const BY_LEVEL = {
  by: [
    ['productId', 'id'],
    ['storeId', 'id'],
  ],
  direction: 'asc',
} as const;

export async function listStock(work: Work, input: ParsedInputOf<Api['listStock']>) {
  let query = levels(work);
  if (input.productId) query = query.where('productId', '=', input.productId);
  if (input.storeId) query = query.where('storeId', '=', input.storeId);
  const page = await readPage(query, BY_LEVEL, input);
  return { ...page, items: page.items.map(withCost) };
}

// A literal, so that a prepared statement can use the partial indexes.
const unitsInStock = ({ db }: Work) =>
  db.from('units').selectAll().where('status', '=', sql.lit('in_stock'));

export function listUnits(work: Work, input: ParsedInputOf<Api['listUnits']>) {
  let query = unitsInStock(work);
  if (input.productId) query = query.where('productId', '=', input.productId);
  if (input.storeId) query = query.where('storeId', '=', input.storeId);
  return readPage(query, BY_ID, input);
}

const LAST_CHARACTER = '\u{10ffff}';

/** Those that the company still holds come first. */
export async function findUnits({ db }: Work, { ending }: ParsedInputOf<Api['findUnits']>) {
  const start = sql`reverse(${ending})`;
  const ids = db
    .from('unitCodes')
    .select('unitId')
    .where(sql<boolean>`backwards between ${start} and ${start} || ${LAST_CHARACTER}`);
  const units = await db
    .from('units')
    .selectAll()
    .where('id', '=', sql<string>`any(array(${ids}))`)
    .orderBy(sql`status in ('sold', 'gone')`)
    .orderBy('id', 'desc')
    .limit(MAX_UNIT_MATCHES + 1)
    .execute();
  return { items: units.slice(0, MAX_UNIT_MATCHES), more: units.length > MAX_UNIT_MATCHES };
}

export async function lookUpCode(work: Work, { code }: { code: string }) {
  const [unit, byCode] = await Promise.all([findUnit(work, code), findProductByCode(work, code)]);
  const product = unit ? await findProduct(work, unit.productId) : byCode;
  return { unit: unit ?? null, product: product ?? null };
}

export const unitCollection: Collection<'units'> = {
  name: 'units',
  permission: 'stock.view',
  read: (work, storeId, selection) =>
    readSelection(unitsInStock(work).where('storeId', '=', storeId), 'id', selection),
};

const levelsOfProducts = statement((db, { ids }: { ids: string[] }) =>
  levels({ db }).where('productId', '=', anyOf(ids)).orderBy('productId').orderBy('storeId'),
);

async function stockedIds({ db }: Work, selection: RecordSelection): Promise<string[]> {
  if ('ids' in selection) return selection.ids;
  const stocked = db.from('stockLevels').select('productId').distinct();
  return (await readSelection(stocked, 'productId', selection)).map((row) => row.productId);
}

export const stockCollection: Collection<'stock'> = {
  name: 'stock',
  permission: 'stock.view',
  async read(work, _storeId, selection) {
    const ids = await stockedIds(work, selection);
    const records = new Map<string, ProductStock>();
    for (const level of await work.db.all(levelsOfProducts(work.db, { ids }))) {
      const record = records.get(level.productId) ?? { id: level.productId, levels: [] };
      record.levels.push(withCost(level));
      records.set(record.id, record);
    }
    return [...records.values()];
  },
};
