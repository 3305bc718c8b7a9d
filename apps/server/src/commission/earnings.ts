import {
  addDays,
  addMonths,
  amountFor,
  commissionOn,
  dayOf,
  daysOfMonth,
  monthOf,
  ruleFinder,
  type SoldLine,
} from '@phone-retail/core';
import { sql, type RawBuilder } from 'kysely';
import { anyOf, midnightOf, onDays, type Command } from '../platform';
import { allRules, lastClosed } from './rules';
import type { EarningRow } from './tables';

/** Each of these narrows a statement. With neither it is the whole company's. */
export interface Whose {
  storeIds?: readonly string[];
  userId?: string;
}

interface LineOfMonth extends SoldLine {
  lineId: string;
  orderId: string;
  orderNumber: string;
  storeId: string;
  userId: string;
  name: string;
  /** How many had come back before the month began, and by its end. */
  backBefore: number;
  backByEnd: number;
}

/**
 * The lines of the orders that were paid or refunded in a month, or that `alsoWhere` names.
 * Money collected for a carrier is not the shop's, so its lines are left out.
 */
async function linesOf(
  { db, companyId, actor: { timeZone } }: Command,
  month: string,
  { storeIds, userId }: Whose,
  alsoWhere: RawBuilder<unknown>,
) {
  const days = daysOfMonth(month);
  const start = midnightOf(days.from, timeZone);
  const end = midnightOf(addDays(days.to, 1), timeZone);
  const inStores = storeIds ? sql`orders.store_id = any(${storeIds})` : sql`true`;
  // An earlier sale may have been this person's until a correction.
  const ofPerson = userId ? sql`(salesperson_id = ${userId} or paid_at < ${start})` : sql`true`;
  const { rows } = await sql<LineOfMonth>`
    select line.id as line_id, orders.id as order_id, number as order_number, orders.store_id, salesperson_id as user_id,
      (paid_at at time zone ${timeZone})::date as day, product_id, line.name, brand, line.category, qty, gift, line.total, line.cost,
      coalesce(back.before, 0) as back_before, coalesce(back.by_end, 0) as back_by_end
    from (
      select id from orders where company_id = ${companyId} and ${onDays('paidAt', days, timeZone)}
      union select order_id from refunds where company_id = ${companyId} and ${onDays('grantedAt', days, timeZone)}
      union select id from orders where company_id = ${companyId} and ${alsoWhere}
    ) touched
    join orders on orders.company_id = ${companyId} and orders.id = touched.id
    join order_lines line on line.company_id = orders.company_id and line.order_id = orders.id
    join products on products.company_id = orders.company_id and products.id = product_id
    left join (
      select order_line_id, sum(qty) as by_end, sum(qty) filter (where granted_at < ${start}) as before
      from refunds join refund_lines on refund_lines.company_id = refunds.company_id and refund_id = refunds.id
      where refunds.company_id = ${companyId} and granted_at < ${end} group by 1
    ) back on order_line_id = line.id
    where paid_at < ${end} and not line.pass_through and ${inStores} and ${ofPerson}
    order by paid_at desc, position`.execute(db);
  return rows;
}

/** The month that is next to be closed, and when the one before it was. */
async function firstOpenMonth(command: Command) {
  const [closed, rules] = await Promise.all([lastClosed(command), allRules(command).execute()]);
  const firstDay = rules.at(-1)?.validFrom;
  const month = closed ? addMonths(closed.month, 1) : firstDay && monthOf(firstDay);
  return { month, closed, rules };
}

/** The month that can be closed now, if there is one. */
export async function dueMonth(command: Command): Promise<string | null> {
  const { month } = await firstOpenMonth(command);
  return month && month < monthOf(dayOf(command.now, command.actor.timeZone)) ? month : null;
}

/**
 * A month's statement. For each line it is what has been earned by the month's end, less what earlier
 * statements have said. So a refund, and whatever reaches a closed month late, lands on an open one.
 */
export async function earningsIn(
  command: Command,
  month: string,
  whose: Whose,
): Promise<{ closed: boolean; rows: EarningRow[] }> {
  const { month: firstOpen, closed, rules } = await firstOpenMonth(command);
  let stated = command.db.from('commissionLines').selectAll();
  if (whose.storeIds) stated = stated.where('storeId', '=', anyOf(whose.storeIds));
  if (whose.userId) stated = stated.where('userId', '=', whose.userId);
  if (closed && month <= closed.month)
    return {
      closed: true,
      rows: await stated
        .where('month', '=', month)
        .orderBy('soldOn', 'desc')
        .orderBy('lineId')
        .execute(),
    };
  if (!firstOpen || month < firstOpen) return { closed: false, rows: [] };

  const followsClosed = closed !== undefined && month === firstOpen;
  // A sale that was being booked at the closing may bear a slightly earlier time.
  const changedSince = followsClosed
    ? sql`updated_at > paid_at and updated_at > ${closed.closedAt}::timestamptz - interval '1 hour'`
    : sql`false`;
  const lines = await linesOf(command, month, whose, changedSince);
  const isEarlier = ({ day }: LineOfMonth) => monthOf(day) < month;
  const earlierIds = [...new Set(lines.filter(isEarlier).map(({ orderId }) => orderId))];
  const frozen = followsClosed
    ? await stated.where('orderId', '=', anyOf(earlierIds)).execute()
    : [];

  const rows = new Map<string, EarningRow>();
  function add(row: EarningRow, amount: number): void {
    const key = row.lineId + row.userId;
    rows.set(key, { ...row, amount: (rows.get(key)?.amount ?? 0) + amount });
  }
  const ruleFor = ruleFinder(rules);
  for (const line of lines) {
    const rule = ruleFor(line);
    if (!rule || (whose.userId && line.userId !== whose.userId)) continue;
    const { lineId, orderId, orderNumber, storeId, userId, name, day: soldOn, qty } = line;
    const row = {
      lineId,
      orderId,
      orderNumber,
      storeId,
      userId,
      name,
      soldOn,
      fromProfit: rule.basis === 'profit',
      amount: 0,
    };
    const earnedOn = (kept: number) => amountFor(kept, { qty, amount: commissionOn(line, rule) });
    add(row, earnedOn(qty - line.backByEnd));
    if (isEarlier(line) && !followsClosed) add(row, -earnedOn(qty - line.backBefore));
  }
  for (const { companyId: _company, month: _month, ...row } of frozen) add(row, -row.amount);
  return { closed: false, rows: [...rows.values()].filter(({ amount }) => amount !== 0) };
}
