import type { Audience, Tag, TagRule } from '@phone-retail/core';
import { sql, type RawBuilder } from 'kysely';
import { anyOf, found, type Work } from '../platform';

/** A condition on a row of `customers`. Rules are worked out when asked, so they are never stale. */
export type Condition = RawBuilder<boolean>;

const ownSales = sql`orders.company_id = customers.company_id and orders.customer_id = customers.id and paid_at is not null`;

export const SPENT = sql<number>`(
  select coalesce(sum(total - coalesce((
    select sum(amount) from refunds
    where refunds.company_id = orders.company_id and order_id = orders.id and granted_at is not null
  ), 0)), 0)::bigint
  from orders where ${ownSales})`;

/** The lines of their sales that they have not brought back in full. */
const keptGoods = sql`
  orders
  join order_lines line on line.company_id = orders.company_id and line.order_id = orders.id
  join products on products.company_id = orders.company_id and products.id = line.product_id
  where ${ownSales} and line.qty > coalesce((
    select sum(qty) from refunds
    join refund_lines on refund_lines.company_id = refunds.company_id and refund_id = refunds.id
    where refunds.company_id = orders.company_id and refunds.order_id = orders.id
      and order_line_id = line.id and granted_at is not null
  ), 0)`;

function joinConditions(conditions: readonly Condition[], match: Audience['match']): Condition {
  if (conditions.length === 0) return sql<boolean>`true`;
  return sql<boolean>`(${sql.join(conditions, match === 'all' ? sql` and ` : sql` or `)})`;
}

export function followsRule({ now }: Work, rule: TagRule): Condition {
  const { brand, minSpent, idleDays, source, phoneMonthsFrom, phoneMonthsTo } = rule;
  const monthsAgo = (months: number) =>
    sql`${now}::timestamptz - make_interval(months => ${months})`;
  const ofBrand = brand ? sql`lower(brand) = lower(${brand})` : sql`true`;
  const conditions: Condition[] = [];

  if (source) conditions.push(sql`customers.source = ${source}`);
  // Where a rule has two conditions, the first only spares most customers the costly second.
  if (minSpent) {
    conditions.push(
      sql`(select sum(total) from orders where ${ownSales}) >= ${minSpent}`,
      sql`${SPENT} >= ${minSpent}`,
    );
  }
  if (idleDays) {
    const lastSale = sql`(select max(paid_at) from orders where ${ownSales})`;
    conditions.push(sql`${lastSale} <= ${now}::timestamptz - make_interval(days => ${idleDays})`);
  }
  if (phoneMonthsFrom !== undefined || phoneMonthsTo !== undefined) {
    // "To 26 months" runs through the end of the 26th.
    const isOfAge = sql`paid_at <= ${monthsAgo(phoneMonthsFrom ?? 0)} and paid_at > ${monthsAgo((phoneMonthsTo ?? 1200) + 1)}`;
    conditions.push(
      sql`exists (select from orders where ${ownSales} and ${isOfAge})`,
      sql`(select ${isOfAge} and ${ofBrand} from ${keptGoods} and serial_tracked order by paid_at desc limit 1)`,
    );
  } else if (brand) {
    conditions.push(sql`exists (select from ${keptGoods} and ${ofBrand})`);
  }
  return joinConditions(conditions, 'all');
}

export const hasTag = (work: Work, { id, rule }: Tag): Condition =>
  rule
    ? followsRule(work, rule)
    : sql`exists (select from customer_tags
        where company_id = customers.company_id and tag_id = ${id} and customer_id = customers.id)`;

export async function inAudience(work: Work, { tagIds, match }: Audience): Promise<Condition> {
  const tags = await work.db.from('tags').selectAll().where('id', '=', anyOf(tagIds)).execute();
  const conditions = tagIds.map((tagId) =>
    hasTag(work, found(tags.find(({ id }) => id === tagId))),
  );
  return joinConditions(conditions, match);
}
