import { awaitsPickup, holdsMoney, MINUTE } from '@phone-retail/core';
import { after, runWork, type Job, type Work } from '../platform';
import { release, reserve } from '../stock';
import { stockItemsOf } from './goods';
import { lockOrder, storeOrder, type OpenedOrder } from './orders';

const HOLD_FOR = 15 * MINUTE;

/** Reserves the order's goods, or keeps them for longer. The caller stores the order. */
export function holdGoods(work: Work, order: OpenedOrder, forMs = HOLD_FOR): void {
  if (!order.heldUntil) reserve(work, order.id, stockItemsOf(order));
  order.heldUntil = after(work.now, forMs);
  // While money is taken or in doubt, the goods stay held however long it takes.
  if (!holdsMoney(order.payments)) {
    work.enqueue(releaseIdleOrder, order.id, { delayMs: forMs, key: order.id });
  }
}

export function releaseGoods(work: Work, order: OpenedOrder): void {
  if (order.heldUntil) release(work, stockItemsOf(order));
  order.heldUntil = null;
}

export const releaseIdleOrder: Job<string> = {
  name: 'release_idle_order',
  run: (services, companyId, orderId) =>
    runWork(services, companyId, async (work) => {
      const order = await lockOrder(work, orderId);
      if (!order?.heldUntil || holdsMoney(order.payments)) return;

      const delayMs = Date.parse(order.heldUntil) - Date.parse(work.now);
      if (delayMs > 0) return work.enqueue(releaseIdleOrder, orderId, { delayMs, key: orderId });
      if (awaitsPickup(order)) order.status = 'void';
      releaseGoods(work, order);
      storeOrder(work, order);
    }),
};
