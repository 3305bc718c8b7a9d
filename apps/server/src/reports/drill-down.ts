import {
  Day,
  Id,
  Month,
  partIn,
  Problem,
  type Api,
  type Grouping,
  type ParsedInputOf,
  type Period,
} from '@phone-retail/core';
import { sql, type RawBuilder } from 'kysely';
import { anyOf, newestFirst, onDays, readPage, type Command } from '../platform';
import { withContents } from '../sales';
import { scopeOf } from './scope';

// Plain semi-joins, so that the planner can start from whichever side is rare.
const hasLine = (condition: RawBuilder<unknown>) => sql<boolean>`orders.id in (
  select order_id from order_lines where company_id = current_company() and ${condition})`;

const hasPayment = (method: string) => sql<boolean>`orders.id in (
  select subject_id from payments where company_id = current_company() and method = ${method} and status = 'paid'
  union all
  select order_id from refunds join payments on subject_id = refunds.id
  where refunds.company_id = current_company() and method = ${method})`;

function belongsTo(by: Grouping, row: string): RawBuilder<boolean> {
  const isId = Id.safeParse(row).success;
  const conditions = {
    day: Day.safeParse(row).success && sql<boolean>`true`,
    month: Month.safeParse(row).success && sql<boolean>`true`,
    store: isId && sql<boolean>`store_id = ${row}`,
    staff: isId && sql<boolean>`salesperson_id = ${row}`,
    category: hasLine(sql`category = ${row}`),
    brand: hasLine(
      sql`product_id in (select id from products where company_id = current_company() and brand = ${row})`,
    ),
    product: isId && hasLine(sql`product_id = ${row}`),
    method: row === 'collected' ? hasLine(sql`pass_through`) : hasPayment(row),
  };
  const condition = conditions[by];
  if (!condition) throw new Problem('invalid_input', { field: 'row' });
  return condition;
}

function daysOf(period: Period, by: Grouping | undefined, row: string): Period {
  if (by === 'day') return { from: row, to: row };
  return by === 'month' ? partIn(row, period) : period;
}

export async function listReportOrders(
  command: Command,
  { by, row = '', only, ...input }: ParsedInputOf<Api['listReportOrders']>,
) {
  const { db, actor } = command;
  const { storeIds, salespersonId, ...period } = scopeOf(command, input);
  let query = db
    .from('orders')
    .selectAll()
    .where('storeId', '=', anyOf(storeIds))
    .where('paidAt', 'is not', null);
  if (by) query = query.where(belongsTo(by, row));
  if (salespersonId) query = query.where('salespersonId', '=', salespersonId);
  if (only === 'discounted') query = query.where('discount', '>', 0);

  const days = daysOf(period, by, row);
  const isPaid = onDays('paidAt', days, actor.timeZone);
  async function isRefunded() {
    const refunds = await db
      .from('refunds')
      .select('orderId')
      .where(onDays('grantedAt', days, actor.timeZone))
      .execute();
    return sql<boolean>`orders.id = any(${refunds.flatMap(({ orderId }) => orderId ?? [])})`;
  }
  if (only === 'refunded') query = query.where(await isRefunded());
  else query = query.where(only ? isPaid : sql<boolean>`(${isPaid} or ${await isRefunded()})`);

  const page = await readPage(query, newestFirst('paidAt'), input);
  return { ...page, items: await withContents(command, page.items) };
}
