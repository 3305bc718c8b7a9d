import { DONE, Problem, UNUSED_AFTER_DAYS, type Api, type ParsedInputOf } from '@phone-retail/core';
import { sql } from 'kysely';
import { anyOf, BY_ID, readPage, type Command, type Work } from '../platform';
import { lockProducts } from './products';
import { revision, saveRevisions } from './revisions';

const levelsOfProduct = ({ db }: Work) =>
  db.from('stockLevels').where('productId', '=', sql.ref<string>('products.id'));

const isHeld = (work: Work) =>
  sql<boolean>`exists ${levelsOfProduct(work)
    .select('storeId')
    .where(sql<boolean>`(qty, faulty, incoming) <> (0, 0, 0)`)}`;

/** Asked store by store, which is one step down the ledger's index for each. */
function lastMovedAt(work: Work) {
  const inStore = work.db
    .from('stockMovements')
    .select(({ fn }) => fn.max('happenedAt').as('at'))
    .where('productId', '=', sql.ref<string>('stockLevels.productId'))
    .where('storeId', '=', sql.ref<string>('stockLevels.storeId'));
  return levelsOfProduct(work).select(sql<string | null>`max(${inStore})`.as('at'));
}

export function listUnusedProducts(work: Work, page: ParsedInputOf<Api['listUnusedProducts']>) {
  const since = sql`${work.now}::timestamptz - make_interval(days => ${UNUSED_AFTER_DAYS})`;
  const unused = work.db
    .from('products')
    .select(['id', 'name', 'sku', lastMovedAt(work).as('lastMovedAt')])
    .where(sql<boolean>`active and not service`)
    // A `case`, so that the ledger is read only for the few that nobody holds.
    .where(
      sql<boolean>`case when ${isHeld(work)} then false else coalesce(${lastMovedAt(work)} < ${since}, true) end`,
    );
  return readPage(unused, BY_ID, page);
}

export async function archiveProducts(
  command: Command,
  { productIds }: ParsedInputOf<Api['archiveProducts']>,
) {
  const products = await lockProducts(command, productIds);
  if (products.length < new Set(productIds).size) throw new Problem('not_found');
  const held = await command.db
    .from('products')
    .select('name')
    .where('id', '=', anyOf(productIds))
    .where(isHeld(command))
    .limit(1)
    .executeTakeFirst();
  if (held) throw new Problem('product_has_stock', { subject: held.name });

  const revisions = products.map((product) => revision(product, { active: false }));
  await saveRevisions(command, revisions, { source: 'bulk', changedBy: command.actor.userId });
  return DONE;
}
