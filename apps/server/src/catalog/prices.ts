import {
  can,
  DONE,
  guardOf,
  PRICE_KINDS,
  Prices,
  Problem,
  type Api,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { found, newestFirst, readPage, type Command } from '../platform';
import { lockProducts } from './products';
import { revision, saveRevisions } from './revisions';

const kindsSeenBy = ({ actor }: Command) =>
  PRICE_KINDS.filter((kind) => {
    const guard = guardOf(Prices.shape[kind]);
    return guard === undefined || (guard !== 'nobody' && can(actor, guard));
  });

export async function changePrices(
  command: Command,
  { changes }: ParsedInputOf<Api['changePrices']>,
) {
  const seen = kindsSeenBy(command);
  const ids = changes.map(({ productId }) => productId);
  if (new Set(ids).size < ids.length) throw new Problem('invalid_input', { field: 'changes' });
  const products = new Map((await lockProducts(command, ids)).map((each) => [each.id, each]));

  const revisions = changes.map(({ productId, from, to }) => {
    const product = found(products.get(productId));
    for (const kind of PRICE_KINDS.filter((each) => to[each] !== undefined)) {
      if (!seen.includes(kind)) throw new Problem('forbidden');
      if (from[kind] !== product[kind])
        throw new Problem('price_changed', { subject: product.name });
    }
    return revision(product, to);
  });
  await saveRevisions(command, revisions, { source: 'bulk', changedBy: command.actor.userId });
  return DONE;
}

/** A change of hidden prices alone is left out. */
export function listPriceChanges(command: Command, input: ParsedInputOf<Api['listPriceChanges']>) {
  const differences = kindsSeenBy(command).map(
    (kind) => sql<boolean>`before -> ${sql.lit(kind)} <> after -> ${sql.lit(kind)}`,
  );
  const changes = command.db
    .from('priceChanges')
    .selectAll()
    .where('productId', '=', input.productId)
    .where((eb) => eb.or(differences));
  return readPage(changes, newestFirst('at'), input);
}
