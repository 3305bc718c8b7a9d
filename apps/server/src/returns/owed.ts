import { dayOf, type Api, type ParsedInputOf } from '@phone-retail/core';
import { payOutInHand, type Payouts } from '../payments';
import type { Command } from '../platform';
import { noteProgress, type Refunding } from './granting';
import { lockRefund } from './refunds';

export async function retryRefund(
  command: Command,
  payouts: Payouts,
  { refundId }: { refundId: string },
) {
  const { refund } = await lockRefund(command, refundId);
  command.stores.require(refund.storeId);
  command.changed('refunds', refund.id, refund.storeId);
  const retried = refund.payouts.map((payout) =>
    payout.status === 'paid' ? payout : payouts.retry(command, payout),
  );
  return { ...refund, payouts: retried };
}

/** Only a payout that the provider has refused: one that is on its way may still arrive. */
export async function payRefundByHand(
  command: Command,
  { effects }: Refunding,
  { refundId, ...stated }: ParsedInputOf<Api['payRefundByHand']>,
) {
  const locked = await lockRefund(command, refundId);
  const { order, refund } = locked;
  command.stores.require(refund.storeId);
  if (!refund.grantedAt || refund.status !== 'owed') return refund;

  const day = dayOf(refund.grantedAt, command.actor.timeZone);
  refund.payouts = refund.payouts.map((payout) => {
    if (payout.status !== 'failed') return payout;
    const change = { day, amount: payout.amount, from: payout.method, to: stated.method };
    if (order.paidAt) for (const effect of effects) effect.rerouted?.(command, order, change);
    return payOutInHand(command, payout, stated);
  });
  await noteProgress(command, effects, locked);
  return refund;
}
