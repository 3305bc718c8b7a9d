import {
  amountDue,
  DONE,
  isProblem,
  pendingPayment,
  Problem,
  type QueuedPayment,
} from '@phone-retail/core';
import { believedTime, vetAuthor, type Upload } from '../accounts';
import { findPayments, recordInHand } from '../payments';
import { found } from '../platform';
import { assertBenefitsFree } from './benefits';
import { settleOrHold } from './complete';
import type { Checkout } from './effects';
import { raiseFlags } from './flags';
import { bindLines, lockGoods } from './goods';
import { lockOrder, type OpenedOrder } from './orders';
import { paymentContextOf } from './paying';

/** Whether the order's goods, coupon and points are held, or are free to be. */
async function secureGoods(upload: Upload, order: OpenedOrder): Promise<boolean> {
  try {
    await assertBenefitsFree(upload, order);
  } catch (error) {
    if (isProblem(error)) return false;
    throw error;
  }
  if (order.heldUntil) return true;
  const goods = await lockGoods(upload, order, order.lines);
  bindLines(order, goods);
  return goods.violations.every(({ code }) => code === 'short_stock');
}

/** The money is in the drawer, so it is booked whatever has become of its order. */
export async function uploadPayment(upload: Upload, { effects }: Checkout, queued: QueuedPayment) {
  const { userId: takenBy, allowed } = await vetAuthor(upload, queued, 'sales.sell');
  const order = found(await lockOrder(upload, queued.id));
  if (order.storeId !== queued.storeId) throw new Problem('forbidden');
  const money = queued.payment;
  if ((await findPayments(upload, [money.id])).length > 0) return DONE;
  // What is due is not known yet. The device sends it again.
  if (pendingPayment(order.payments)) throw new Problem('payment_pending');

  const paidAt = believedTime(upload, queued.deviceTime) ?? upload.now;
  const context = { ...paymentContextOf(order, paidAt), takenBy };
  const hasRoom = order.status === 'awaiting_payment' && money.amount <= amountDue(order);
  if (!hasRoom || !(await secureGoods(upload, order))) {
    const [flagId] = raiseFlags(upload, order, [{ kind: 'surplus_payment', amount: money.amount }]);
    recordInHand(upload, { ...context, subjectType: 'flag', subjectId: found(flagId) }, money);
    return DONE;
  }

  order.payments.push(recordInHand(upload, context, money));
  if (!allowed) raiseFlags(upload, order, [{ kind: 'seller_not_allowed' }]);
  await settleOrHold(upload, order, { paidAt, timeZone: upload.actor.timeZone, effects });
  return DONE;
}
