import {
  addDays,
  can,
  dayOf,
  sum,
  type Api,
  type Fen,
  type ParsedInputOf,
} from '@phone-retail/core';
import { companyDay, companyTimeZone } from '../accounts';
import { anyOf, statement, type Command, type Tables, type Work } from '../platform';
import type { SaleEffect } from './effects';
import type { OrderRow } from './tables';

type Increment = Omit<Tables['dailyTotals'], 'companyId'>;

const addToDay = statement((db, increment: Increment) =>
  db
    .insertInto('dailyTotals')
    .values(increment)
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'storeId', 'day', 'salespersonId']).doUpdateSet((eb) => ({
        orders: eb('dailyTotals.orders', '+', eb.ref('excluded.orders')),
        total: eb('dailyTotals.total', '+', eb.ref('excluded.total')),
        refunded: eb('dailyTotals.refunded', '+', eb.ref('excluded.refunded')),
      })),
    ),
);

/** A refund counts on its own day, so that no closed day changes. */
export async function deductFromTakings(
  work: Work,
  { id, storeId, salespersonId }: Pick<OrderRow, 'id' | 'storeId' | 'salespersonId'>,
  refunded: Fen,
): Promise<void> {
  const day = await companyDay(work);
  work.db.send(addToDay(work.db, { storeId, salespersonId, day, orders: 0, total: 0, refunded }));
  work.changed('orders', id, storeId);
}

/** The sale and each of its refunds stay on their own days. */
async function moveTakings(work: Work, order: OrderRow, former: OrderRow): Promise<void> {
  const formerId = former.salespersonId;
  if (formerId === order.salespersonId) return;
  const { db } = work;
  const timeZone = await companyTimeZone(work);
  const refunds = await db
    .from('refunds')
    .select(['amount', 'grantedAt'])
    .where('orderId', '=', order.id)
    .execute();
  const entries = [
    { at: order.paidAt, orders: 1, total: order.total, refunded: 0 },
    ...refunds.map(({ grantedAt, amount }) => ({
      at: grantedAt,
      orders: 0,
      total: 0,
      refunded: amount,
    })),
  ];
  for (const { at, orders, total, refunded } of entries) {
    if (!at) continue;
    const place = { storeId: order.storeId, day: dayOf(at, timeZone) };
    db.send(
      addToDay(db, {
        ...place,
        salespersonId: formerId,
        orders: -orders,
        total: -total,
        refunded: -refunded,
      }),
    );
    db.send(
      addToDay(db, { ...place, salespersonId: order.salespersonId, orders, total, refunded }),
    );
  }
}

export const takingsEffect: SaleEffect = {
  post({ db }, { storeId, salespersonId, total }, day) {
    db.send(addToDay(db, { storeId, salespersonId, day, orders: 1, total, refunded: 0 }));
  },
  reverse: (work, order, { amount }) => deductFromTakings(work, order, amount),
  reassign: moveTakings,
};

export async function getTakings(
  { db, actor, now }: Command,
  input: ParsedInputOf<Api['getTakings']>,
) {
  const day = input.day ?? dayOf(now, actor.timeZone);
  const dayBefore = addDays(day, -1);
  const wholeStore = can(actor, 'sales.takings');
  const rows = await db
    .from('dailyTotals')
    .select(['day', 'orders', 'total', 'refunded'])
    .where('storeId', '=', input.storeId)
    .where('day', '=', anyOf([day, dayBefore]))
    .$if(!wholeStore, (query) => query.where('salespersonId', '=', actor.userId))
    .execute();

  function takingsOn(wanted: string) {
    const ofDay = rows.filter((row) => row.day === wanted);
    return {
      orders: sum(ofDay.map((row) => row.orders)),
      total: sum(ofDay.map((row) => row.total)),
      refunded: sum(ofDay.map((row) => row.refunded)),
    };
  }
  return { day, wholeStore, ...takingsOn(day), dayBefore: takingsOn(dayBefore) };
}
