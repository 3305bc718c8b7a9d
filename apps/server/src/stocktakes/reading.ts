import {
  STOCK_REQUEST_LINES,
  type Api,
  type ParsedInputOf,
  type Stocktake,
  type StockRequest,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { anyOf, found, newestFirst, readPage, type Command, type Work } from '../platform';
import { countsOf, DIFFERS, linesOf } from './lines';

const IS_UNKNOWN = sql<boolean>`product_id is null and not undone and not late`;

// A stray unit does not make up for a missing one.
const PIECES_SHORT = `greatest(expected - counted,
  jsonb_array_length(jsonb_path_query_array(findings, '$[*] ? (@.kind == "missing")')))`;

const total = (of: string) => sql<number>`coalesce(sum(${sql.raw(of)}), 0)::bigint`;

/** What the books hold of the stocktake's goods and nobody has counted. */
export function uncountedLevels(work: Work, stocktake: Stocktake) {
  const { db } = work;
  const { storeId, category } = stocktake;
  const levels = db
    .from('stockLevels')
    .where('storeId', '=', storeId)
    .where('qty', '<>', 0)
    .where('productId', 'not in', linesOf(work, stocktake).select('productId'));
  if (category === null) return levels;
  const ofCategory = db.from('products').select('id').where('category', '=', category);
  return levels.where('productId', 'in', ofCategory);
}

async function withNames<Row extends { productId: string }>({ db }: Work, rows: readonly Row[]) {
  const products = await db
    .from('products')
    .select(['id', 'name', 'sku', 'serialTracked'])
    .where('id', '=', anyOf(rows.map(({ productId }) => productId)))
    .execute();
  const byId = new Map(products.map(({ id, ...named }) => [id, named]));
  return rows.map((row) => ({ ...row, ...found(byId.get(row.productId)) }));
}

/** What the approver is shown: the largest differences first. */
export async function requestFor(
  work: Work,
  stocktake: Stocktake,
  note: string,
): Promise<StockRequest> {
  const lines = linesOf(work, stocktake);
  const [largest, { value }] = await Promise.all([
    lines
      .select(['productId', 'change', 'findings'])
      .where(DIFFERS)
      .orderBy(sql`abs(change)`, 'desc')
      .orderBy('productId')
      .limit(STOCK_REQUEST_LINES)
      .execute(),
    lines.select(total('value').as('value')).executeTakeFirstOrThrow(),
  ]);
  return {
    type: 'stocktake',
    number: stocktake.number,
    note,
    lines: (await withNames(work, largest)).map(({ name, change, findings }) => ({
      name,
      qty: change,
      codes: findings.filter(({ posts }) => posts).map(({ code }) => code),
    })),
    value,
  };
}

async function readStocktake(command: Command, { stocktakeId }: { stocktakeId: string }) {
  const query = command.db.from('stocktakes').selectAll().where('id', '=', stocktakeId);
  const stocktake = found(await query.executeTakeFirst());
  command.stores.require(stocktake.storeId);
  return stocktake;
}

export function listStocktakes(
  { db, stores }: Command,
  input: ParsedInputOf<Api['listStocktakes']>,
) {
  const storeIds = stores.covering(input.storeId);
  let query = db.from('stocktakes').selectAll().where('storeId', '=', anyOf(storeIds));
  if (input.only) query = query.where('closedAt', 'is', null);
  return readPage(query, newestFirst('createdAt'), input);
}

export async function getStocktake(command: Command, input: { stocktakeId: string }) {
  const stocktake = await readStocktake(command, input);
  const count = sql<number>`count(*)`;
  const uncounted = stocktake.closedAt
    ? sql.lit(0)
    : uncountedLevels(command, stocktake).select(count.as('count'));
  const unknownCodes = countsOf(command, stocktake)
    .select(sql<number>`count(distinct code)`.as('count'))
    .where(IS_UNKNOWN);

  const totals = await linesOf(command, stocktake)
    .select([
      count.as('counted'),
      sql<number>`${uncounted}`.as('uncounted'),
      sql<number>`count(*) filter (where ${DIFFERS})`.as('differing'),
      total(`counted - expected + ${PIECES_SHORT}`).as('surplus'),
      total(PIECES_SHORT).as('shortage'),
      sql<number>`${unknownCodes}`.as('unknownCodes'),
      total('value').as('value'),
    ])
    .executeTakeFirstOrThrow();
  return { ...stocktake, totals };
}

type LinesQuery = ParsedInputOf<Api['listStocktakeLines']>;

const NOT_COUNTED = { counted: null, change: 0, value: 0, findings: [], movedMeanwhile: false };

async function uncountedPage(work: Work, stocktake: Stocktake, input: LinesQuery) {
  if (stocktake.closedAt) return { items: [], nextCursor: null };
  let query = uncountedLevels(work, stocktake).select(['productId', 'qty as expected']);
  if (input.productId) query = query.where('productId', '=', input.productId);
  const page = await readPage(query, { by: [['productId', 'id']], direction: 'asc' }, input);
  const items = page.items.map((level) => ({ ...level, ...NOT_COUNTED }));
  return { ...page, items: await withNames(work, items) };
}

export async function listStocktakeLines(command: Command, input: LinesQuery) {
  const stocktake = await readStocktake(command, input);
  if (input.view === 'uncounted') return uncountedPage(command, stocktake, input);

  let query = linesOf(command, stocktake).selectAll();
  if (input.view === 'differing') query = query.where(DIFFERS);
  if (input.productId) query = query.where('productId', '=', input.productId);
  const by = [
    ['lastCountedAt', 'instant'],
    ['productId', 'id'],
  ] as const;
  const page = await readPage(query, { by, direction: 'desc' }, input);
  return { ...page, items: await withNames(command, page.items) };
}

export async function listCounts(command: Command, input: ParsedInputOf<Api['listCounts']>) {
  let query = countsOf(command, await readStocktake(command, input)).selectAll();
  if (input.productId) query = query.where('productId', '=', input.productId);
  if (input.only === 'unknown') query = query.where(IS_UNKNOWN);
  if (input.only === 'late') query = query.where('late', '=', true);
  return readPage(query, newestFirst('countedAt'), input);
}
