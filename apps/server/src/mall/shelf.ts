import { listPriceFor, searchWords } from '@phone-retail/core';
import type { ShownProduct } from '@phone-retail/mall';
import { sql } from 'kysely';
import { getPhoto, type ProductRow } from '../catalog';
import type { CustomerRow } from '../customers';
import { anyOf, found, type Work } from '../platform';

const PAGE_SIZE = 24;

export const published = ({ db }: Work) =>
  db
    .from('products')
    .where('active', '=', true)
    .where('id', 'in', db.from('mallProducts').select('productId'));

/** Only what a stranger may see is copied out. */
async function show(
  work: Work,
  products: readonly ProductRow[],
  customer: CustomerRow | undefined,
): Promise<ShownProduct[]> {
  const levels = await work.db
    .from('stockLevels')
    .select(['productId', 'storeId', 'qty', 'reserved'])
    .where('productId', '=', anyOf(products.map(({ id }) => id)))
    .execute();
  return products.map((product) => {
    const { id, name, brand, photoIds, retailPrice, serialTracked, service } = product;
    const inStores = levels.filter((level) => level.productId === id && level.qty > level.reserved);
    const available = Object.fromEntries(
      inStores.map(({ storeId, qty, reserved }) => [storeId, qty - reserved]),
    );
    return {
      id,
      name,
      brand,
      photoIds,
      retailPrice,
      serialTracked,
      service,
      available,
      price: listPriceFor(product, customer),
    };
  });
}

export async function browse(
  work: Work,
  { q, category, page }: { q: string; category: string; page: number },
  customer: CustomerRow | undefined,
) {
  let query = published(work).selectAll();
  for (const word of searchWords(q))
    query = query.where(sql<boolean>`strpos(search_text, ${word}) > 0`);
  if (category) query = query.where('category', '=', category);
  const [rows, categories] = await Promise.all([
    query
      .orderBy('serialTracked', 'desc')
      .orderBy('id')
      .offset(page * PAGE_SIZE)
      .limit(PAGE_SIZE + 1)
      .execute(),
    published(work)
      .select('category')
      .where('category', '<>', '')
      .groupBy('category')
      .orderBy(sql`bool_or(serial_tracked)`, 'desc')
      .orderBy('category')
      .execute(),
  ]);
  return {
    products: await show(work, rows.slice(0, PAGE_SIZE), customer),
    categories: categories.map((row) => row.category),
    hasMore: rows.length > PAGE_SIZE,
  };
}

export async function showProduct(
  work: Work,
  productId: string,
  customer: CustomerRow | undefined,
): Promise<ShownProduct> {
  const rows = await published(work).selectAll().where('id', '=', productId).execute();
  return found((await show(work, rows, customer))[0]);
}

export async function publishedPhoto(
  work: Work,
  photoId: string,
  size: 'picture' | 'thumbnail',
): Promise<Buffer> {
  found(
    await published(work)
      .select('id')
      .where(sql<boolean>`${photoId} = any(photo_ids)`)
      .executeTakeFirst(),
  );
  return Buffer.from((await getPhoto(work, { photoId, size })).jpeg, 'base64');
}
