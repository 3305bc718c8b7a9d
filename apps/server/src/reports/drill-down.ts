import {
  can,
  Day,
  dayOf,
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
import { anyOf, found, newestFirst, onDays, readPage, type Command } from '../platform';
import { withContents } from '../sales';
import { scopeOf } from './scope';

const hasLine = (condition: RawBuilder<unknown>) => sql<boolean>`orders.id in (
  select order_id from order_lines where company_id = current_company() and ${condition})`;

/** `offset 0` keeps PostgreSQL from first gathering every payment of that method. */
const hasPayment = (method: string) => sql<boolean>`(
  exists (
    select from payments
    where company_id = current_company() and subject_id = orders.id and method = ${method} and status = 'paid' offset 0)
  or exists (
    select from refunds join payments on subject_id = refunds.id
    where refunds.company_id = current_company() and order_id = orders.id and method = ${method} offset 0))`;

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

const refundedIn = (days: Period, timeZone: string) => sql<boolean>`orders.id in (
  select order_id from refunds
  where company_id = current_company() and ${onDays('grantedAt', days, timeZone)})`;

/** The few that were paid at another time are found first, so that the scan by time has both its ends. */
async function paidOrRefundedIn({ db, actor: { timeZone } }: Command, days: Period) {
  const isPaid = onDays('paidAt', days, timeZone);
  const others = await db
    .from('orders')
    .select(['id', 'paidAt'])
    .where(refundedIn(days, timeZone))
    .where(sql<boolean>`not ${isPaid}`)
    .execute();
  const otherDays = others.flatMap(({ paidAt }) => (paidAt ? dayOf(paidAt, timeZone) : []));
  const allDays = [days.from, days.to, ...otherDays].sort();
  const span = { from: found(allDays[0]), to: found(allDays.at(-1)) };
  return sql<boolean>`${onDays('paidAt', span, timeZone)}
    and (${isPaid} or orders.id = any(${others.map(({ id }) => id)}))`;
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
  if (!can(actor, 'wholesale.view')) query = query.where('channel', '<>', 'wholesale');
  if (only === 'carrier')
    query = query.where(
      'id',
      'in',
      db.from('carrierClaims').select('orderId').$narrowType<{ orderId: string }>(),
    );
  if (only === 'discounted') query = query.where('discount', '>', 0);

  const days = daysOf(period, by, row);
  if (only === 'refunded') query = query.where(refundedIn(days, actor.timeZone));
  else if (only === 'paid' || only === 'discounted')
    query = query.where(onDays('paidAt', days, actor.timeZone));
  else query = query.where(await paidOrRefundedIn(command, days));

  const page = await readPage(query, newestFirst('paidAt'), input);
  return { ...page, items: await withContents(command, page.items) };
}
