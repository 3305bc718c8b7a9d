import { setImmediate } from 'node:timers/promises';
import {
  changedPrices,
  nameWithVariant,
  normalizeCode,
  Prices,
  ProductFields,
  type PriceChange,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { anyOf, newId, type Work } from '../platform';
import { searchTextOf } from './search-text';
import type { ProductRow } from './tables';

/** A field that is left out stays as it is. */
export type Edits = Partial<ProductFields>;

export interface Revision {
  /** Absent for a new product. */
  before?: ProductRow;
  after: ProductRow;
}

export type RevisionCause = Pick<PriceChange, 'source' | 'changedBy'>;

const EDITABLE = ProductFields.keyof().options;
const WRITTEN = [...EDITABLE, 'skuCode', 'searchText'] as const;
/** Few enough that a sale never waits long for the event loop. */
const PRODUCTS_PER_WRITE = 200;

const BLANK: Omit<ProductRow, 'id'> = {
  name: '',
  sku: '',
  skuCode: '',
  barcode: null,
  brand: '',
  model: '',
  storage: '',
  color: '',
  category: '',
  serialTracked: false,
  service: false,
  passThrough: false,
  giftable: false,
  active: true,
  retailPrice: 0,
  memberPrice: null,
  floorPrice: null,
  wholesalePrice: null,
  cost: 0,
  lowStock: null,
  photoIds: [],
  searchText: '',
};

function edited(product: ProductRow, edits: Edits): ProductRow {
  const given = EDITABLE.filter((field) => edits[field] !== undefined);
  const after = { ...product, ...Object.fromEntries(given.map((field) => [field, edits[field]])) };
  after.name = nameWithVariant(after.name, after, product);
  after.skuCode = normalizeCode(after.sku);
  return after;
}

export const creation = (fields: Edits, id = newId()): Revision => ({
  after: edited({ id, ...BLANK }, fields),
});

export const revision = (before: ProductRow, edits: Edits): Revision => ({
  before,
  after: edited(before, edits),
});

export const changesAnything = ({ before, after }: Revision): boolean =>
  EDITABLE.some((field) => before?.[field] !== after[field]);

export const isCountedTwoWays = ({ after }: Revision) => after.service && after.serialTracked;

export const changesCounting = ({ before, after }: Revision): boolean =>
  before !== undefined &&
  (before.serialTracked !== after.serialTracked || before.service !== after.service);

/** Those of the products that have been stocked or sold, and so must be counted as they were. */
export async function tradedAmong({ db }: Work, productIds: string[]): Promise<Set<string>> {
  if (productIds.length === 0) return new Set();
  const uses = (table: 'stockLevels' | 'orderLines') =>
    db.from(table).select('productId').where('productId', '=', anyOf(productIds));
  const traded = await uses('stockLevels').union(uses('orderLines')).execute();
  return new Set(traded.map(({ productId }) => productId));
}

function recordPriceChanges(work: Work, revisions: readonly Revision[], cause: RevisionCause) {
  const rows = revisions.flatMap(({ before, after }) => {
    if (!before || changedPrices(before, after).length === 0) return [];
    const prices = { before: Prices.parse(before), after: Prices.parse(after) };
    return { id: newId(), productId: after.id, ...prices, ...cause, at: work.now };
  });
  work.db.insert('priceChanges', rows);
}

async function write(work: Work, revisions: readonly Revision[]): Promise<void> {
  for (const { after } of revisions) {
    after.searchText = await searchTextOf(after);
    work.changed('products', after.id);
  }
  const created = revisions.filter(({ before }) => !before).map(({ after }) => after);
  const updated = revisions.filter(({ before }) => before).map(({ after }) => after);

  work.db.insert('products', created);
  if (updated.length === 0) return;
  const newValues = WRITTEN.map((column) => [column, sql.ref(`excluded.${column}`)] as const);
  work.db.send(
    work.db
      .insertInto('products')
      .values(updated)
      .onConflict((row) =>
        row.columns(['companyId', 'id']).doUpdateSet(Object.fromEntries(newValues)),
      ),
  );
}

/** The only way in which products are written, so that no change of price escapes the history. */
export async function saveRevisions(work: Work, all: readonly Revision[], cause: RevisionCause) {
  const revisions = all.filter(changesAnything);
  for (let start = 0; start < revisions.length; start += PRODUCTS_PER_WRITE) {
    if (start > 0) await setImmediate();
    const batch = revisions.slice(start, start + PRODUCTS_PER_WRITE);
    await write(work, batch);
    recordPriceChanges(work, batch, cause);
  }
}
