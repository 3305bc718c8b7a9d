import {
  can,
  codesOf,
  Id,
  readCustomerQuery,
  type Api,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { matching } from '../customers';
import { anyOf, found, newestFirst, readPage, type Command, type Work } from '../platform';
import { findUnit } from '../stock';
import { findOrder, requireOrderReader, withContents } from './orders';

export async function getOrder(command: Command, { orderId }: { orderId: string }) {
  const order = found(await findOrder(command, orderId));
  requireOrderReader(command, order);
  return order;
}

/** The orders that have this id or receipt number, a unit that has this code, or a buyer with this phone. */
async function idsMatching(work: Work, code: string): Promise<string[]> {
  const { db } = work;
  const id = Id.safeParse(code).data;
  if (id) return [id];
  const buyers = matching(work, code).select('id');
  const isPhone = readCustomerQuery(code).by !== 'name';
  const unit = await findUnit(work, code);
  const codes = unit ? codesOf(unit) : [code];
  const rows = await db
    .from('orders')
    .select('id')
    .where('number', '=', code)
    .union(db.from('orderLines').select('orderId as id').where('imei', '=', anyOf(codes)))
    .$if(isPhone, (query) =>
      query.union(db.from('orders').select('id').where('customerId', 'in', buyers)),
    )
    .execute();
  return rows.map((row) => row.id);
}

export async function listOrders(command: Command, input: ParsedInputOf<Api['listOrders']>) {
  const { status, q } = input;
  const storeIds = command.stores.covering(input.storeId);
  let query = command.db.from('orders').selectAll();
  // Only plain equality lets the store's index return the orders already sorted.
  query = query.where('storeId', '=', storeIds.length === 1 ? found(storeIds[0]) : anyOf(storeIds));

  if (status && status !== 'paid' && status !== 'refunded')
    query = query.where('paidAt', 'is', null);
  if (status === 'open') query = query.where('status', '<>', 'void');
  // Literals, so that a prepared statement can use the partial indexes.
  else if (status) query = query.where('status', '=', sql.lit(status));
  if (input.customerId) query = query.where('customerId', '=', input.customerId);
  if (input.channel) query = query.where('channel', '=', sql.lit(input.channel));
  if (!can(command.actor, 'wholesale.view')) query = query.where('channel', '<>', 'wholesale');
  if (q) query = query.where('id', '=', anyOf(await idsMatching(command, q)));

  const page = await readPage(query, newestFirst('createdAt'), input);
  return { ...page, items: await withContents(command, page.items) };
}
