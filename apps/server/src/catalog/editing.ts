import { Problem, type Api, type ParsedInputOf } from '@phone-retail/core';
import { found, type Command, type Work } from '../platform';
import { allProducts } from './products';
import {
  changesCounting,
  creation,
  isCountedTwoWays,
  revision,
  saveRevisions,
  tradedAmong,
  type Revision,
} from './revisions';
import { planProducts } from './upsert';

async function saveOne(work: Work, change: Revision, changedBy: string | null) {
  if (isCountedTwoWays(change)) throw new Problem('invalid_input', { field: 'service' });
  if (changesCounting(change) && (await tradedAmong(work, [change.after.id])).size > 0) {
    throw new Problem('product_in_use');
  }
  await saveRevisions(work, [change], { source: 'edit', changedBy });
  return change.after;
}

export const createProduct = (work: Work, input: ParsedInputOf<Api['createProduct']>) =>
  saveOne(work, creation(input, input.id), null);

export async function updateProduct(command: Command, input: ParsedInputOf<Api['updateProduct']>) {
  const before = found(
    await allProducts(command).where('id', '=', input.productId).forUpdate().executeTakeFirst(),
  );
  return saveOne(command, revision(before, input), command.actor.userId);
}

export async function createProductSet(
  command: Command,
  { products }: ParsedInputOf<Api['createProductSet']>,
) {
  const plans = await planProducts(command, products);
  for (const [index, { before, after, refusal }] of plans.entries()) {
    const reason = before ? ({ code: 'sku_taken', field: 'sku' } as const) : refusal;
    if (reason) {
      const field = `products.${index}.${reason.field}`;
      throw new Problem(reason.code, { field, subject: after.sku });
    }
  }
  await saveRevisions(command, plans, { source: 'edit', changedBy: command.actor.userId });
  return { items: plans.map(({ after }) => after) };
}
