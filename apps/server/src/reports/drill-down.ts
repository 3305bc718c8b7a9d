import { Day, Id, Problem, type Api, type Grouping, type ParsedInputOf } from '@phone-retail/core';
import { sql, type RawBuilder } from 'kysely';
import { anyOf, newestFirst, onDays, readPage, type Command } from '../platform';
import { withContents } from '../sales';
import { scopeOf } from './scope';

const hasLine = (condition: RawBuilder<unknown>) => sql<boolean>`exists (
  select from order_lines line join products on products.company_id = line.company_id and products.id = product_id
  where line.company_id = orders.company_id and order_id = orders.id and ${condition})`;

const ownRefunds = sql`refunds where refunds.company_id = orders.company_id and order_id = orders.id`;

function belongsTo(by: Grouping, row: string): RawBuilder<boolean> {
  const isId = Id.safeParse(row).success;
  const conditions = {
    day: Day.safeParse(row).success && sql<boolean>`true`,
    store: isId && sql<boolean>`store_id = ${row}`,
    staff: isId && sql<boolean>`salesperson_id = ${row}`,
    category: hasLine(sql`line.category = ${row}`),
    brand: hasLine(sql`brand = ${row}`),
    product: isId && hasLine(sql`product_id = ${row}`),
    method: sql<boolean>`exists (select from payments where company_id = orders.company_id and method = ${row}
      and subject_id = any(orders.id || array(select id from ${ownRefunds})) and (status = 'paid' or direction = 'out'))`,
  };
  const condition = conditions[by];
  if (!condition) throw new Problem('invalid_input', { field: 'row' });
  return condition;
}

export async function listReportOrders(
  command: Command,
  { by, row = '', ...input }: ParsedInputOf<Api['listReportOrders']>,
) {
  const { db, actor } = command;
  const { storeIds, salespersonId, ...period } = scopeOf(command, input);
  const days = by === 'day' ? { from: row, to: row } : period;
  let query = db
    .from('orders')
    .selectAll()
    .where('storeId', '=', anyOf(storeIds))
    .where('paidAt', 'is not', null);
  if (by) query = query.where(belongsTo(by, row));
  if (salespersonId) query = query.where('salespersonId', '=', salespersonId);

  const refunded = await db
    .from('refunds')
    .select('orderId')
    .where(onDays('grantedAt', days, actor.timeZone))
    .execute();
  const refundedIds = refunded.flatMap(({ orderId }) => orderId ?? []);
  query = query.where((eb) =>
    eb.or([onDays('paidAt', days, actor.timeZone), eb('id', '=', anyOf(refundedIds))]),
  );
  const page = await readPage(query, newestFirst('paidAt'), input);
  return { ...page, items: await withContents(command, page.items) };
}
