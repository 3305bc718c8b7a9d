import { addDays, daysOfMonth, RATE_PER_PERCENT } from '@phone-retail/core';
import { sql, type RawBuilder } from 'kysely';
import { midnightOf, onDays, type Command } from '../platform';
import type { Books } from './months';

/** Each of these narrows a statement. With neither it is the whole company's. */
export interface Whose {
  storeIds?: readonly string[];
  userId?: string;
}

/** What a statement says of each line, open or closed. */
export const EARNING = sql`user_id, line_id, order_id, store_id, order_number, name, sold_on, from_profit, amount`;

/** The one rule for a line: its product's, brand's or category's, and of equals the one that began last. */
const RULE = sql`
  select basis, rate from commission_rules rule
  where rule.company_id = line.company_id
    and (applies_to, subject) in (('product', product_id::text), ('brand', brand), ('category', line.category))
    and valid_from <= sold_on and sold_on <= coalesce(valid_to, sold_on)
  order by array_position(array['product', 'brand', 'category'], applies_to), valid_from desc, id desc
  limit 1`;

/** On the whole line, rounded down. A loss costs nothing. */
const COMMISSION = sql`
  case basis
    when 'each' then rate * qty
    when 'sales' then rate * line.total / ${sql.lit(100 * RATE_PER_PERCENT)}
    when 'profit' then rate * greatest(0, line.total - line.cost) / ${sql.lit(100 * RATE_PER_PERCENT)}
  end`;

/**
 * A month's statement, as a query to sum, page or freeze. For each line it is what has been earned by
 * the month's end, less what earlier statements have said. So a refund, and whatever reaches a closed
 * month late, lands on an open one. Gifts, and money collected for a carrier, earn nothing.
 */
export function earningsIn(
  { companyId, actor: { timeZone } }: Command,
  { firstOpen, closed }: Books,
  month: string,
  { storeIds, userId }: Whose,
): RawBuilder<unknown> {
  const inStores = storeIds ? sql`store_id = any(${storeIds})` : sql`true`;
  const isWanted = userId ? sql`${inStores} and user_id = ${userId}` : inStores;
  if (!firstOpen || month < firstOpen) {
    return sql`select ${EARNING} from commission_lines where company_id = ${companyId} and month = ${month} and ${isWanted}`;
  }

  const days = daysOfMonth(month);
  const start = midnightOf(days.from, timeZone);
  const end = midnightOf(addDays(days.to, 1), timeZone);
  const followsClosed = closed !== undefined && month === firstOpen;
  // A sale that was being booked at the closing may bear a slightly earlier time.
  const changedSinceClosing = followsClosed
    ? sql`updated_at > paid_at and updated_at > ${closed.closedAt}::timestamptz - interval '1 hour'`
    : sql`false`;
  const earnedOn = (back: string) =>
    sql`${COMMISSION} * (qty - coalesce(${sql.ref(back)}, 0)) / qty`;
  // What was said before: the frozen lines after a closed month, and otherwise the same sum a month earlier.
  const saidWhileOpen = followsClosed
    ? sql`0`
    : sql`case when paid_at < ${start} then ${earnedOn('back_before')} else 0 end`;

  return sql`
    with revisited as (
      select order_id as id from refunds where company_id = ${companyId} and ${onDays('grantedAt', days, timeZone)}
      union select id from orders where company_id = ${companyId} and ${changedSinceClosing}
    ), sales as (
      select * from orders where company_id = ${companyId} and ${onDays('paidAt', days, timeZone)}
      union all select orders.* from revisited join orders using (id) where company_id = ${companyId} and paid_at < ${start}
    ), returned as (
      select order_line_id, sum(qty) as back_by_end, sum(qty) filter (where granted_at < ${start}) as back_before
      from refunds join refund_lines on refund_lines.company_id = refunds.company_id and refund_id = refunds.id
      where refunds.company_id = ${companyId} and granted_at < ${end} and order_id in (select id from revisited)
      group by 1
    ), parts as (
      select salesperson_id as user_id, line.id as line_id, order_id, store_id, number as order_number, line.name, sold_on,
        basis = 'profit' as from_profit, ${earnedOn('back_by_end')} - ${saidWhileOpen} as amount
      from sales
      cross join lateral (select (paid_at at time zone ${timeZone})::date as sold_on) local
      join order_lines line on line.company_id = ${companyId} and line.order_id = sales.id
      join products on products.company_id = ${companyId} and products.id = product_id
      cross join lateral (${RULE}) rule
      left join returned on order_line_id = line.id
      where not gift and not line.pass_through
      union all
      select user_id, line_id, order_id, store_id, order_number, name, sold_on, from_profit, -amount
      from commission_lines
      where ${sql.lit(followsClosed)} and company_id = ${companyId} and order_id in (select id from revisited)
    )
    select user_id, line_id, order_id, store_id, min(order_number) as order_number, min(name) as name,
      min(sold_on) as sold_on, bool_or(from_profit) as from_profit, sum(amount)::bigint as amount
    from parts where ${isWanted} group by 1, 2, 3, 4 having sum(amount) <> 0`;
}
