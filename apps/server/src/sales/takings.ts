import { addDays, can, dayOf, sum, type Api, type ParsedInputOf } from '@phone-retail/core';
import { anyOf, statement, type Command, type Work } from '../platform';
import type { OrderRow } from './tables';

type Sale = Pick<OrderRow, 'storeId' | 'salespersonId' | 'total'> & { day: string };

const countSale = statement((db, sale: Sale) =>
  db
    .insertInto('dailyTotals')
    .values({ ...sale, orders: 1 })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'storeId', 'day', 'salespersonId']).doUpdateSet((eb) => ({
        orders: eb('dailyTotals.orders', '+', eb.ref('excluded.orders')),
        total: eb('dailyTotals.total', '+', eb.ref('excluded.total')),
      })),
    ),
);

export function addToTakings(
  { db }: Work,
  { storeId, salespersonId, total }: OrderRow,
  day: string,
): void {
  db.send(countSale(db, { storeId, salespersonId, total, day }));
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
