import {
  codeSpellings,
  normalizeCode,
  Problem,
  searchWords,
  type Api,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import {
  anyOf,
  BY_ID,
  found,
  newId,
  readPage,
  readSelection,
  statement,
  type Collection,
  type Work,
} from '../platform';
import { searchTextOf } from './search-text';
import type { ProductRow } from './tables';

const DEFAULTS = {
  barcode: null,
  brand: '',
  model: '',
  category: '',
  service: false,
  giftable: false,
  active: true,
  memberPrice: null,
  floorPrice: null,
  wholesalePrice: null,
  cost: 0,
};

const allProducts = ({ db }: Work) => db.from('products').selectAll();

async function withDerivedFields(fields: Omit<ProductRow, 'skuCode' | 'searchText'>) {
  if (fields.service && fields.serialTracked)
    throw new Problem('invalid_input', { field: 'service' });
  return { ...fields, skuCode: normalizeCode(fields.sku), searchText: await searchTextOf(fields) };
}

export async function createProduct(work: Work, input: ParsedInputOf<Api['createProduct']>) {
  const product = await withDerivedFields({ ...DEFAULTS, ...input, id: input.id ?? newId() });
  work.db.insert('products', [product]);
  work.changed('products', product.id);
  return product;
}

async function hasBeenTraded({ db }: Work, productId: string): Promise<boolean> {
  const use = await db
    .from('stockLevels')
    .select('productId')
    .where('productId', '=', productId)
    .unionAll(db.from('orderLines').select('productId').where('productId', '=', productId))
    .limit(1)
    .executeTakeFirst();
  return use !== undefined;
}

export async function updateProduct(work: Work, input: ParsedInputOf<Api['updateProduct']>) {
  const { productId, ...edits } = input;
  const before = found(
    await allProducts(work).where('id', '=', productId).forUpdate().executeTakeFirst(),
  );
  const product = await withDerivedFields({ ...before, ...edits });

  const countedDifferently =
    product.serialTracked !== before.serialTracked || product.service !== before.service;
  if (countedDifferently && (await hasBeenTraded(work, productId))) {
    throw new Problem('product_in_use');
  }
  work.db.send(work.db.update('products').set(product).where('id', '=', productId));
  work.changed('products', productId);
  return product;
}

export function listProducts(work: Work, { q, ...page }: ParsedInputOf<Api['listProducts']>) {
  const patterns = searchWords(q ?? '').map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const matching = allProducts(work).where(sql<boolean>`search_text like all(${patterns})`);
  return readPage(matching, BY_ID, page);
}

export const findProduct = (work: Work, id: string) =>
  allProducts(work).where('id', '=', id).executeTakeFirst();

/** A barcode wins over another product's SKU. */
export async function findProductByCode(work: Work, scanned: string) {
  const codes = codeSpellings(scanned);
  const matching = (column: 'barcode' | 'skuCode') =>
    allProducts(work).where(column, '=', anyOf(codes)).executeTakeFirst();
  const [byBarcode, bySku] = await Promise.all([matching('barcode'), matching('skuCode')]);
  return byBarcode ?? bySku;
}

const heldProducts = statement((db, { ids }: { ids: string[] }) =>
  db.from('products').selectAll().where('id', '=', anyOf(ids)).forKeyShare(),
);

/** The products of a sale or receipt, which cannot change how they are counted until it commits. */
export async function holdProducts(work: Work, lines: readonly { productId: string }[]) {
  const ids = lines.map((line) => line.productId);
  const products = await work.db.all(heldProducts(work.db, { ids }));
  return new Map<string, ProductRow>(products.map((product) => [product.id, product]));
}

export const productCollection: Collection<'products'> = {
  name: 'products',
  read: (work, _storeId, selection) => readSelection(allProducts(work), 'id', selection),
};
