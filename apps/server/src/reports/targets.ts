import { daysOfMonth, DONE, Problem, sum, type Api, type ParsedInputOf } from '@phone-retail/core';
import { sql } from 'kysely';
import { loadStaffMember } from '../accounts';
import { anyOf, type Command } from '../platform';
import { figuresFor } from './figures';
import { scopeOf } from './scope';

export async function listTargets(
  command: Command,
  { month, storeId }: ParsedInputOf<Api['listTargets']>,
) {
  const scope = scopeOf(command, { ...daysOfMonth(month), storeId });
  let query = command.db
    .from('targets')
    .selectAll()
    .where('month', '=', month)
    .where('storeId', '=', anyOf(scope.storeIds));
  if (scope.salespersonId) query = query.where('userId', '=', scope.salespersonId);
  const targets = await query
    .orderBy('storeId')
    .orderBy('userId', (order) => order.nullsFirst())
    .execute();
  if (targets.length === 0) return { items: [], nextCursor: null };

  const { rows: sales } = await sql<{ storeId: string; salespersonId: string; net: number }>`
    select store_id, salesperson_id, sum(gross - discount - refunded)::bigint as net
    from ${figuresFor(command, { ...scope, kind: 'total', wholeChain: false })} group by 1, 2`.execute(
    command.db,
  );
  const items = targets.map((target) => {
    const counted = sales.filter(
      (sold) =>
        sold.storeId === target.storeId && (!target.userId || sold.salespersonId === target.userId),
    );
    return { ...target, reached: sum(counted.map(({ net }) => net)) };
  });
  return { items, nextCursor: null };
}

export async function setTarget(
  command: Command,
  { month, storeId, userId = null, amount }: ParsedInputOf<Api['setTarget']>,
) {
  const { db } = command;
  db.lockName(`targets ${storeId}`);
  db.send(
    db
      .remove('targets')
      .where('month', '=', month)
      .where('storeId', '=', storeId)
      .where('userId', 'is not distinct from', userId),
  );
  if (amount > 0) {
    if (userId && !(await loadStaffMember(command, userId))?.storeIds.includes(storeId))
      throw new Problem('salesperson_unknown');
    db.insert('targets', [{ month, storeId, userId, amount }]);
  }
  command.changed('targets', storeId, storeId);
  return DONE;
}
