import { codesOf, dayOf, hasLeft, Problem, type Fen } from '@phone-retail/core';
import { anyOf, type Command } from '../platform';
import { entriesFor } from '../sales';
import { moveStock, type UnitRow } from '../stock';

/** A sale keeps the cost at which it was made, so the change counts toward today's profit. */
export async function shiftProfit(
  { db, now, actor }: Command,
  sold: readonly UnitRow[],
  change: Fen,
) {
  const sales = await db
    .from('orderLines')
    .innerJoin('orders', (join) =>
      join
        .onRef('orders.companyId', '=', 'orderLines.companyId')
        .onRef('orders.id', '=', 'orderId'),
    )
    .distinctOn('unitId')
    .select(['storeId', 'salespersonId', 'productId', 'category'])
    .where('imei', '=', anyOf(sold.flatMap(codesOf)))
    .where('unitId', '=', anyOf(sold.map(({ id }) => id)))
    .where('paidAt', 'is not', null)
    .orderBy('unitId')
    .orderBy('paidAt', 'desc')
    .execute();
  const day = dayOf(now, actor.timeZone);
  db.insert(
    'figureEntries',
    sales.flatMap(({ productId, category, ...place }) =>
      entriesFor(
        { ...place, day },
        { goods: [{ productId, category, cost: change }], money: [], isRefund: true },
      ),
    ),
  );
}

/** Adds `change` to the cost of each of these locked units, wherever it now is. */
export async function shiftCosts(
  command: Command,
  refId: string,
  units: readonly UnitRow[],
  change: Fen,
) {
  const { db } = command;
  const held = units.filter((unit) => !hasLeft(unit));
  const tooCheap = units.find(({ cost }) => cost + change < 0);
  if (tooCheap) throw new Problem('cut_above_cost', { subject: codesOf(tooCheap)[0] });

  db.send(
    db
      .update('units')
      .set((eb) => ({ cost: eb('cost', '+', change) }))
      .where('id', '=', anyOf(held.map(({ id }) => id))),
  );
  for (const { id, storeId } of held) command.changed('units', id, storeId);
  moveStock(
    command,
    { reason: 'revaluation', refId, happenedAt: command.now },
    held
      .filter(({ status }) => status === 'in_stock')
      .map(({ id, productId, storeId }) => ({
        productId,
        storeId,
        unitId: id,
        qty: 0,
        value: change,
      })),
  );
  await shiftProfit(
    command,
    units.filter(({ status }) => status === 'sold'),
    change,
  );
}
