import { addDays, can, dayOf, sum, type Api, type ParsedInputOf } from '@phone-retail/core';
import { anyOf, statement, type Command, type Tables, type Work } from '../platform';
import type { SaleEffect } from './effects';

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

export async function companyTimeZone({ db }: Work): Promise<string> {
  return (await db.from('companies').select('timeZone').executeTakeFirstOrThrow()).timeZone;
}

export const takingsEffect: SaleEffect = {
  post({ db }, { storeId, salespersonId, total }, day) {
    db.send(addToDay(db, { storeId, salespersonId, day, orders: 1, total, refunded: 0 }));
  },
  /** A refund counts on its own day, so that no closed day changes. */
  async reverse(work, { id, storeId, salespersonId }, { amount: refunded }) {
    const day = dayOf(work.now, await companyTimeZone(work));
    work.db.send(addToDay(work.db, { storeId, salespersonId, day, orders: 0, total: 0, refunded }));
    work.changed('orders', id, storeId);
  },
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
