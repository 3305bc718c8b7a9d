import { addDays, can, dayOf, sum, type Api, type ParsedInputOf } from '@phone-retail/core';
import { anyOf, type Command, type Work } from '../platform';
import type { OrderRow } from './tables';

export function addToTakings({ db }: Work, order: OrderRow, day: string): void {
  const { storeId, salespersonId, total } = order;
  db.send(
    db
      .insertInto('dailyTotals')
      .values({ storeId, day, salespersonId, orders: 1, total })
      .onConflict((conflict) =>
        conflict.columns(['companyId', 'storeId', 'day', 'salespersonId']).doUpdateSet((eb) => ({
          orders: eb('dailyTotals.orders', '+', eb.ref('excluded.orders')),
          total: eb('dailyTotals.total', '+', eb.ref('excluded.total')),
        })),
      ),
  );
}

export async function getTakings(
  { db, actor, now }: Command,
  input: ParsedInputOf<Api['getTakings']>,
) {
  const day = input.day ?? dayOf(now, actor.timeZone);
  const dayBefore = addDays(day, -1);
  const wholeStore = can(actor, 'sales.takings');
  const rows = await db
    .from('dailyTotals')
    .select(['day', 'orders', 'total'])
    .where('storeId', '=', input.storeId)
    .where('day', '=', anyOf([day, dayBefore]))
    .$if(!wholeStore, (query) => query.where('salespersonId', '=', actor.userId))
    .execute();

  function takingsOn(wanted: string) {
    const ofDay = rows.filter((row) => row.day === wanted);
    return {
      orders: sum(ofDay.map((row) => row.orders)),
      total: sum(ofDay.map((row) => row.total)),
    };
  }
  return { day, wholeStore, ...takingsOn(day), dayBefore: takingsOn(dayBefore) };
}
