import { can, Problem, type Api, type ParsedInputOf, type Stocktake } from '@phone-retail/core';
import { sql } from 'kysely';
import { requestApproval, withdrawApproval } from '../approvals';
import { found, newId, type Command, type Work } from '../platform';
import { linesOf, productsWhere, refreshLines, retally } from './lines';
import { requestFor, uncountedLevels } from './reading';

type Named = { stocktakeId: string };

export const lockStocktake = async ({ db }: Work, id: string): Promise<Stocktake> =>
  found(
    await db.from('stocktakes').selectAll().where('id', '=', id).forUpdate().executeTakeFirst(),
  );

export function updateStocktake(work: Work, stocktake: Stocktake, changes: Partial<Stocktake>) {
  Object.assign(stocktake, changes);
  work.db.send(work.db.update('stocktakes').set(changes).where('id', '=', stocktake.id));
  work.changed('stocktakes', stocktake.id, stocktake.storeId);
}

async function lockUnderWay(command: Command, { stocktakeId }: Named) {
  const stocktake = await lockStocktake(command, stocktakeId);
  command.stores.require(stocktake.storeId);
  if (stocktake.closedAt) throw new Problem('stocktake_closed');
  return stocktake;
}

export async function openStocktake(command: Command, input: ParsedInputOf<Api['openStocktake']>) {
  const { db } = command;
  const { id = newId(), storeId, category = null } = input;
  db.lockName('stocktakes');
  const [underWay, { count }] = await Promise.all([
    db
      .from('stocktakes')
      .selectAll()
      .where('storeId', '=', storeId)
      .where('closedAt', 'is', null)
      .execute(),
    db.from('stocktakes').select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow(),
  ]);
  // Two counts of the same goods would each post the same difference.
  const rival = underWay.find(
    (other) => category === null || other.category === null || other.category === category,
  );
  if (rival?.id === id) return rival;
  if (rival) throw new Problem('stocktake_under_way', { subject: rival.number });

  const stocktake: Stocktake = {
    id,
    number: `PD${String(count + 1).padStart(5, '0')}`,
    storeId,
    category,
    status: 'open',
    openedBy: command.actor.userId,
    createdAt: command.now,
    approvalId: null,
    zeroedAt: null,
    hasLateCounts: false,
    closedAt: null,
  };
  db.insert('stocktakes', [stocktake]);
  command.changed('stocktakes', id, storeId);
  return stocktake;
}

/** Always raises a request, also for someone who may decide it: posting is a step of its own. */
export async function submitStocktake(
  command: Command,
  input: ParsedInputOf<Api['submitStocktake']>,
) {
  const stocktake = await lockUnderWay(command, input);
  if (stocktake.status !== 'open') throw new Problem('stocktake_not_open');

  const zeroedAt = input.uncountedAsZero ? command.now : null;
  const zeroed = zeroedAt
    ? await uncountedLevels(command, stocktake).select('productId').execute()
    : [];
  await refreshLines(
    command,
    { ...stocktake, zeroedAt },
    zeroed.map(({ productId }) => productId),
  );
  const anyLine = await linesOf(command, stocktake).select('productId').limit(1).execute();
  if (anyLine.length === 0) throw new Problem('stocktake_empty');

  const approvalId = requestApproval(command, {
    refId: stocktake.id,
    storeId: stocktake.storeId,
    requesterId: command.actor.userId,
    detail: await requestFor(command, stocktake, input.note ?? ''),
  });
  const submitted = { status: 'submitted', approvalId, zeroedAt, hasLateCounts: false } as const;
  updateStocktake(command, stocktake, submitted);
  return stocktake;
}

/** Takes back a submission, along with its word on what was not counted. */
export async function takeBackSubmission(
  work: Work,
  stocktake: Stocktake,
  status: 'open' | 'rejected' | 'cancelled',
): Promise<void> {
  const { approvalId, storeId, zeroedAt } = stocktake;
  if (approvalId) withdrawApproval(work, approvalId, storeId);
  updateStocktake(work, stocktake, { status, zeroedAt: null });
  if (!zeroedAt) return;
  const zeroed = await productsWhere(work, stocktake, sql`counted_at = ${zeroedAt}`);
  await retally(work, stocktake, zeroed);
}

export async function reopenStocktake(command: Command, input: Named) {
  const stocktake = await lockUnderWay(command, input);
  await takeBackSubmission(command, stocktake, 'open');
  return stocktake;
}

export async function cancelStocktake(command: Command, input: Named) {
  const stocktake = await lockUnderWay(command, input);
  const { actor } = command;
  if (stocktake.openedBy !== actor.userId && !can(actor, 'stock.approve')) {
    throw new Problem('forbidden');
  }
  await takeBackSubmission(command, stocktake, 'cancelled');
  updateStocktake(command, stocktake, { closedAt: command.now, hasLateCounts: false });
  return stocktake;
}
