import { normalizeCode, type Api, type ParsedInputOf } from '@phone-retail/core';
import { sql } from 'kysely';
import { matching } from '../customers';
import { paymentsFor } from '../payments';
import { anyOf, found, newestFirst, readPage, type Command, type Work } from '../platform';
import { held } from './records';

/** Someone who has bought with part of it, or brought the goods back, waits for nothing. */
const waits = (
  table: string,
) => sql<boolean>`(${sql.ref(`${table}.status`)} = 'open' and not exists (
  select from orders where orders.id = ${sql.ref(`${table}.orderId`)} and paid_at is not null))`;

const place = sql<number | null>`case when ${waits('deposits')} then (
  select count(*) from deposits ahead
  where ${waits('ahead')} and ahead.store_id = deposits.store_id
    and ahead.product_id = deposits.product_id
    and (ahead.created_at, ahead.id) <= (deposits.created_at, deposits.id)) end`;

/** Every queue is numbered once, since counting each deposit's own place is slow at a launch. */
const hasArrived = sql<boolean>`deposits.id in (
  select id from (
    select id, store_id, product_id,
      row_number() over (partition by store_id, product_id order by created_at, id) as place
    from deposits queued where ${waits('queued')}
  ) queues join stock_levels using (store_id, product_id)
  where place <= qty - reserved)`;

const depositsOf = ({ db }: Work) =>
  db
    .from('deposits')
    .selectAll()
    .select([
      held.as('held'),
      place.as('place'),
      hasArrived.as('hasArrived'),
      sql<string>`(select name from customers where id = customer_id)`.as('customerName'),
      sql<string>`(select name from products where id = product_id)`.as('productName'),
    ]);

const SHOWN = {
  all: sql<boolean>`status <> 'unpaid'`,
  open: sql<boolean>`status in ('collecting', 'open', 'refunding')`,
  arrived: hasArrived,
  closed: sql<boolean>`status in ('applied', 'refunded')`,
};

export function listDeposits(command: Command, input: ParsedInputOf<Api['listDeposits']>) {
  const { show = 'all', storeId, customerId, q } = input;
  let query = depositsOf(command)
    .where('storeId', '=', anyOf(command.stores.covering(storeId)))
    .where(SHOWN[show]);
  if (customerId) query = query.where('customerId', '=', customerId);
  if (q) {
    const customers = matching(command, q).select('id');
    query = query.where((eb) =>
      eb('number', '=', normalizeCode(q)).or('customerId', 'in', customers),
    );
  }
  const direction = show === 'open' || show === 'arrived' ? 'asc' : 'desc';
  return readPage(query, { ...newestFirst('createdAt'), direction }, input);
}

export async function getDeposit(command: Command, { depositId }: { depositId: string }) {
  const deposit = found(await depositsOf(command).where('id', '=', depositId).executeTakeFirst());
  command.stores.require(deposit.storeId);
  const money = await paymentsFor(command, [depositId]);
  return {
    ...deposit,
    payments: money.filter(({ direction }) => direction === 'in'),
    payouts: money.filter(({ direction }) => direction === 'out'),
  };
}
