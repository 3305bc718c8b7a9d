import { codeSpellings, searchWords, type Api, type ParsedInputOf } from '@phone-retail/core';
import { sql } from 'kysely';
import {
  anyOf,
  BY_ID,
  readPage,
  readSelection,
  statement,
  type Collection,
  type Work,
} from '../platform';
import type { ProductRow } from './tables';

export const allProducts = ({ db }: Work) => db.from('products').selectAll();

/** Locks products against other edits, but not against being sold. */
export const lockProducts = (work: Work, ids: readonly string[]) =>
  allProducts(work).where('id', '=', anyOf(ids)).orderBy('id').forNoKeyUpdate().execute();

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
