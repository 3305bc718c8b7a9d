import { can, Problem } from '@phone-retail/core';
import { sql } from 'kysely';
import { lockCustomer } from '../customers';
import { paymentsFor, type PaymentRow } from '../payments';
import { anyOf, found, type Command, type Work } from '../platform';
import type { LineRow, OrderRow } from './tables';

/** An order as a command works on it: changed in memory, then written once by `storeOrder`. */
export interface OpenedOrder extends OrderRow {
  lines: LineRow[];
  payments: PaymentRow[];
  /** Whether it has a row yet. */
  stored: boolean;
}

const linesOf = ({ db }: Work, orderIds: readonly string[]) =>
  db
    .from('orderLines')
    .selectAll()
    .where('orderId', '=', anyOf(orderIds))
    .orderBy('position')
    .execute();

/** Adds lines and payments to orders, in two queries however many there are. */
export async function withContents(work: Work, rows: readonly OrderRow[]): Promise<OpenedOrder[]> {
  const ids = rows.map((row) => row.id);
  const [lines, payments] = await Promise.all([linesOf(work, ids), paymentsFor(work, ids)]);
  return rows.map((row) => ({
    ...row,
    lines: lines.filter((line) => line.orderId === row.id),
    payments: payments.filter((payment) => payment.subjectId === row.id),
    stored: true,
  }));
}

export async function findOrder(work: Work, id: string): Promise<OpenedOrder | undefined> {
  const [row, lines, payments] = await Promise.all([
    work.db.from('orders').selectAll().where('id', '=', id).executeTakeFirst(),
    linesOf(work, [id]),
    paymentsFor(work, [id]),
  ]);
  return row && { ...row, lines, payments, stored: true };
}

/**
 * Locks the id rather than the row, since a till and its queue may both be about to create it. Its
 * customer is locked with it, as pricing locks them before the goods.
 */
export async function lockOrder(work: Work, id: string): Promise<OpenedOrder | undefined> {
  work.db.lockName(id);
  const order = await findOrder(work, id);
  if (order?.customerId) await lockCustomer(work, order.customerId);
  return order;
}

/** Every line of a wholesale order tells a wholesale price. */
export function requireOrderReader({ actor, stores }: Command, order: OrderRow): void {
  stores.require(order.storeId);
  if (order.channel === 'wholesale' && !can(actor, 'wholesale.view'))
    throw new Problem('forbidden');
}

/** The same rule, for a query of a table whose rows have an `orderId`. */
export const isOfReadableOrder = ({ actor }: Command, table: 'refunds' | 'invoices') =>
  can(actor, 'wholesale.view')
    ? sql<boolean>`true`
    : sql<boolean>`not exists (select from orders
        where company_id = ${sql.table(table)}.company_id and id = ${sql.table(table)}.order_id
          and channel = 'wholesale')`;

export async function lockOwnOrder(command: Command, id: string): Promise<OpenedOrder> {
  const order = found(await lockOrder(command, id));
  requireOrderReader(command, order);
  return order;
}

export function storeOrder(work: Work, order: OpenedOrder, updatedAt = work.now): void {
  const { db } = work;
  order.updatedAt = updatedAt;
  const { lines, payments: _payments, stored, ...row } = order;
  if (stored) {
    db.send(db.update('orders').set(row).where('id', '=', row.id));
    db.send(db.remove('orderLines').where('orderId', '=', row.id));
  } else {
    db.insert('orders', [row]);
  }
  db.insert(
    'orderLines',
    lines.map((line, position) => ({ ...line, orderId: row.id, position })),
  );
  order.stored = true;
  work.changed('orders', row.id, row.storeId);
}
