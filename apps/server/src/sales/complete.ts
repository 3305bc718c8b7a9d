import { amountDue, dayOf } from '@phone-retail/core';
import type { Work } from '../platform';
import { handOver } from '../stock';
import type { SaleEffect } from './effects';
import { raiseFlags } from './flags';
import { bindLines, lockGoods, stockItemsOf, type Goods } from './goods';
import { holdGoods, releaseGoods } from './holds';
import { storeOrder, type OpenedOrder } from './orders';

interface Completion {
  paidAt: string;
  timeZone: string;
  effects: readonly SaleEffect[];
  /** The order's goods, if this transaction has locked them already. */
  goods?: Goods | undefined;
}

/**
 * Turns an order whose money is in into a sale. Every channel ends here. Nothing is refused any
 * more, since the customer has paid: whatever is wrong with the goods is flagged.
 */
export async function completeSale(work: Work, order: OpenedOrder, completion: Completion) {
  const { paidAt, timeZone, effects } = completion;
  releaseGoods(work, order);
  const goods = completion.goods ?? (await lockGoods(work, order, order.lines));
  bindLines(order, goods);

  order.status = 'paid';
  order.paidAt = paidAt;
  storeOrder(work, order);
  raiseFlags(
    work,
    order,
    goods.violations.map(({ code, line }) => ({ kind: code, line })),
  );
  handOver(work, { refId: order.id, happenedAt: paidAt }, stockItemsOf(order));
  const day = dayOf(paidAt, timeZone);
  for (const effect of effects) await effect.post(work, order, day);
}

/** After a change in its payments: the order is a sale if nothing is due, and else keeps its goods. */
export async function settleOrHold(work: Work, order: OpenedOrder, completion: Completion) {
  if (amountDue(order) === 0) return completeSale(work, order, completion);
  holdGoods(work, order);
  storeOrder(work, order);
}
