import { can, DONE, Problem, type Api, type Earner, type ParsedInputOf } from '@phone-retail/core';
import { anyOf, pageByOffset, type Command } from '../platform';
import { dueMonth, earningsIn, type Whose } from './earnings';
import { lastClosed, lockCommission } from './rules';

/** A manager sees what was earned in their stores, and anyone else their own, wherever they earned it. */
function whoseFor({ actor, stores }: Command): Whose {
  const storeIds = stores.covering();
  return can(actor, 'sales.takings') ? { storeIds } : { userId: actor.userId };
}

export async function listEarners(command: Command, { month }: { month: string }) {
  const { closed, rows } = await earningsIn(command, month, whoseFor(command));
  // Watching a running sum rise with one sale would tell that sale's profit.
  const showsProfit = closed || can(command.actor, 'cost.view');
  const sums = new Map<string, { plain: number; fromProfit: number | undefined }>();
  for (const { userId, fromProfit, amount } of rows) {
    const sum = sums.get(userId) ?? { plain: 0, fromProfit: undefined };
    if (fromProfit) sum.fromProfit = (sum.fromProfit ?? 0) + amount;
    else sum.plain += amount;
    sums.set(userId, sum);
  }

  const people = await command.db
    .from('users')
    .select(['id', 'name'])
    .where('id', '=', anyOf([...sums.keys()]))
    .execute();
  const items = people.map(({ id, name }): Earner => {
    const { plain = 0, fromProfit } = sums.get(id) ?? {};
    if (fromProfit !== undefined && !showsProfit)
      return { id, name, amount: plain, fromProfit: null };
    return { id, name, amount: plain + (fromProfit ?? 0), fromProfit: fromProfit ?? 0 };
  });
  items.sort((a, b) => b.amount - a.amount);
  return { closed, dueMonth: await dueMonth(command), items, nextCursor: null };
}

export async function listCommissionLines(
  command: Command,
  input: ParsedInputOf<Api['listCommissionLines']>,
) {
  const whose = { userId: input.userId, ...whoseFor(command) };
  const { rows } = await earningsIn(command, input.month, whose);
  const seesCost = can(command.actor, 'cost.view');
  const shown = rows.filter(
    ({ userId, fromProfit }) => userId === input.userId && (seesCost || !fromProfit),
  );
  return pageByOffset(input, (offset, limit) =>
    shown.slice(offset, offset + limit).map((row) => ({ ...row, id: row.lineId })),
  );
}

export async function closeCommissionMonth(command: Command, { month }: { month: string }) {
  const { db, actor, now } = command;
  if (!can(actor, 'stores.all')) throw new Problem('forbidden');
  lockCommission(command);
  const closed = await lastClosed(command);
  if (closed && month <= closed.month) return DONE;
  const due = await dueMonth(command);
  if (month !== due) throw new Problem('month_not_due', { subject: due ?? undefined });

  const { rows } = await earningsIn(command, month, {});
  db.insert(
    'commissionLines',
    rows.map((row) => ({ ...row, month })),
  );
  db.insert('commissionMonths', [{ month, closedAt: now }]);
  return DONE;
}
