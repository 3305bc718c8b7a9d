import {
  can,
  DONE,
  Problem,
  type Api,
  type CommissionLine,
  type Earner,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { pageByOffset, type Command } from '../platform';
import { EARNING, earningsIn, type Whose } from './earnings';
import { isClosed, loadBooks } from './months';
import { lockCommission } from './rules';

/** A manager sees what was earned in their stores, and anyone else their own, wherever they earned it. */
function whoseFor({ actor, stores }: Command): Whose {
  const storeIds = stores.covering();
  return can(actor, 'sales.takings') ? { storeIds } : { userId: actor.userId };
}

export async function listEarners(command: Command, { month }: { month: string }) {
  const books = await loadBooks(command);
  const { rows } = await sql<{ id: string; name: string; plain: number; profit: number | null }>`
    select id, name, coalesce(plain, 0) as plain, profit from (
      select user_id, sum(amount) filter (where not from_profit) as plain, sum(amount) filter (where from_profit) as profit
      from (${earningsIn(command, books, month, whoseFor(command))}) earnings group by 1
    ) sums join users on company_id = ${command.companyId} and id = user_id`.execute(command.db);

  const closed = isClosed(books, month);
  // Watching a running sum rise with one sale would tell that sale's profit.
  const showsProfit = closed || can(command.actor, 'cost.view');
  const items = rows.map(({ id, name, plain, profit }): Earner => {
    const fromProfit = profit === null || showsProfit ? (profit ?? 0) : null;
    return { id, name, amount: plain + (fromProfit ?? 0), fromProfit };
  });
  items.sort((a, b) => b.amount - a.amount);
  return { closed, dueMonth: books.dueMonth, items, nextCursor: null };
}

export async function listCommissionLines(
  command: Command,
  input: ParsedInputOf<Api['listCommissionLines']>,
) {
  const { month, userId = command.actor.userId } = input;
  const whose = { userId, ...whoseFor(command) };
  if (whose.userId !== userId) return { items: [], nextCursor: null };

  const earnings = earningsIn(command, await loadBooks(command), month, whose);
  return pageByOffset(input, async (offset, limit) => {
    const { rows } = await sql<CommissionLine>`
      select line_id as id, order_id, order_number, name, sold_on, amount from (${earnings}) earnings
      where ${can(command.actor, 'cost.view')} or not from_profit
      order by sold_on desc, order_id desc, line_id offset ${offset} limit ${limit}`.execute(
      command.db,
    );
    return rows;
  });
}

export async function closeCommissionMonth(command: Command, { month }: { month: string }) {
  const { db, actor, now } = command;
  if (!can(actor, 'stores.all')) throw new Problem('forbidden');
  lockCommission(command);
  const books = await loadBooks(command);
  if (isClosed(books, month)) return DONE;
  if (month !== books.dueMonth)
    throw new Problem('month_not_due', { subject: books.dueMonth ?? undefined });

  await sql`
    insert into commission_lines (month, ${EARNING})
    select ${month}, ${EARNING} from (${earningsIn(command, books, month, {})}) earnings`.execute(
    db,
  );
  db.insert('commissionMonths', [{ month, closedAt: now }]);
  return DONE;
}
