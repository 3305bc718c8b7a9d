import { amountFor, amountPaid, mayGrant, splitPayments, sum } from '@phone-retail/core';
import type { ApprovalKind } from '../approvals';
import type { PaymentSubject, Payouts } from '../payments';
import { found, type Work } from '../platform';
import { closeFlagsOf, giveBackTenders, storeOrder, type SaleEffect, type Tenders } from '../sales';
import { takeBack } from '../stock';
import { composeReplacement, sellReplacement } from './exchanges';
import { lockRefund, payoutContextOf, updateRefund, type LockedRefund } from './refunds';

/** What returns are handed at start-up. */
export interface Refunding {
  payouts: Payouts;
  tenders: Tenders;
  effects: readonly SaleEffect[];
}

/** The goods come back at the cost at which they left. */
async function restock(work: Work, { order, refund, refunds }: LockedRefund): Promise<void> {
  const back = refunds.filter(({ grantedAt }) => grantedAt).flatMap(({ lines }) => lines);
  const items = refund.lines.flatMap((returned) => {
    const line = found(order.lines.find(({ id }) => id === returned.orderLineId));
    const before = sum(
      back.filter(({ orderLineId }) => orderLineId === line.id).map(({ qty }) => qty),
    );
    back.push(returned);
    // A phone that never got its unit took no stock, and with its money back it needs none.
    if (!line.movesStock) {
      closeFlagsOf(work, order, line.id, refund.requestedBy);
      return [];
    }
    const costOfFirst = (qty: number) => amountFor(qty, { qty: line.qty, amount: line.cost });
    const cost = costOfFirst(before + returned.qty) - costOfFirst(before);
    const { productId, unitId } = line;
    return {
      productId,
      unitId,
      storeId: order.storeId,
      qty: returned.qty,
      faulty: returned.faulty,
      cost,
    };
  });
  await takeBack(work, { reason: 'return', refId: refund.id, happenedAt: work.now }, items);
}

/** A refund is done when all its money is back, and an order when all its lines are. */
export async function noteProgress(
  work: Work,
  effects: readonly SaleEffect[],
  { order, refund, refunds }: LockedRefund,
): Promise<void> {
  const isPaidOut = refund.payouts.every(({ status }) => status === 'paid');
  updateRefund(work, refund, { status: isPaidOut ? 'refunded' : 'owed' });

  const done = refunds.filter(({ status }) => status === 'refunded').flatMap(({ lines }) => lines);
  if (sum(done.map(({ qty }) => qty)) === sum(order.lines.map(({ qty }) => qty))) {
    order.status = 'refunded';
    storeOrder(work, order);
    for (const effect of effects) await effect.repaid?.(work, order);
  }
}

/** What someone else paid for a returned piece goes back to them. Only the rest can pay for an exchange. */
async function payBack(
  work: Work,
  { payouts, tenders }: Refunding,
  { order, refund }: LockedRefund,
) {
  const context = payoutContextOf(refund, work.now);
  const { forThese, shared } = splitPayments(order.payments, refund.lines);
  const rest = refund.amount - amountPaid(forThese);
  const asCredit = Math.min(rest, refund.replacement?.total ?? 0);
  refund.payouts = [
    ...(await payouts.open(work, context, shared, rest, asCredit)),
    ...(await payouts.open(work, context, forThese, amountPaid(forThese))),
  ];
  await giveBackTenders(work, tenders, refund.payouts);
}

export async function grant(work: Work, refunding: Refunding, locked: LockedRefund): Promise<void> {
  const { order, refund } = locked;
  const { replacement } = refund;
  const { effects } = refunding;
  await restock(work, locked);
  updateRefund(work, refund, { grantedAt: work.now });

  await payBack(work, refunding, locked);
  await noteProgress(work, effects, locked);
  // The parts paid toward an order that was never a sale were never takings.
  if (!order.paidAt) return;

  const instead =
    replacement && (await composeReplacement(work, order, refund.requestedBy, replacement));
  for (const effect of effects) await effect.reverse(work, order, refund);
  if (instead) await sellReplacement(work, effects, refund, instead);
}

export const refundApproval = (refunding: Refunding): ApprovalKind<'refund'> => ({
  raisedWith: 'sales.sell',
  covers: (rights, { replacement }) => mayGrant(rights, replacement),
  lock: lockRefund,
  async decided(work, { refId, status }) {
    const locked = await lockRefund(work, refId);
    if (status === 'approved') await grant(work, refunding, locked);
    else updateRefund(work, locked.refund, { status: 'rejected' });
  },
});

export const refundPayouts = (effects: readonly SaleEffect[]): PaymentSubject => ({
  lock: lockRefund,
  paymentChanged: async (work, refundId) =>
    noteProgress(work, effects, await lockRefund(work, refundId)),
});
