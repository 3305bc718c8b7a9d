import { Problem, type Api, type ParsedInputOf } from '@phone-retail/core';
import { recordInHand, type PaymentRow } from '../payments';
import { found, type Command, type Work } from '../platform';
import type { Tender } from '../sales';
import { getTradeIn, lockOwnTradeIn, lockTradeIn, postToSeller } from './records';

async function tradeInBehind(work: Work, { refId }: PaymentRow) {
  if (!refId) throw new Problem('invalid_input', { field: 'refId' });
  return found(await lockTradeIn(work, refId));
}

const entryOf = ({ id, amount, method, takenBy }: PaymentRow) => ({
  amount,
  method,
  refId: id,
  recordedBy: takenBy,
});

/** When the new goods come back, the seller is owed again: the old phone's price, or the phone itself. */
export const tradeInTender: Tender = {
  async take(command, { storeId, customerId }, payment) {
    const tradeIn = await tradeInBehind(command, payment);
    if (tradeIn.storeId !== storeId || (customerId && customerId !== tradeIn.customerId))
      throw new Problem('trade_in_of_another');
    if (payment.amount > tradeIn.owed) throw new Problem('trade_in_changed');
    postToSeller(command, tradeIn, { ...entryOf(payment), kind: 'applied' });
  },
  async giveBack(work, payout) {
    postToSeller(work, await tradeInBehind(work, payout), {
      ...entryOf(payout),
      kind: 'return',
      amount: -payout.amount,
    });
  },
};

/** The caller names the amount that they hand over, so a second tap or a stale screen pays nothing. */
export async function payOut(
  command: Command,
  { tradeInId, ...money }: ParsedInputOf<Api['payOutTradeIn']>,
) {
  const tradeIn = await lockOwnTradeIn(command, tradeInId);
  if (tradeIn.owed === 0 || money.amount !== tradeIn.owed) throw new Problem('trade_in_changed');
  const context = {
    subjectType: 'trade_in',
    subjectId: tradeInId,
    storeId: tradeIn.storeId,
    takenBy: command.actor.userId,
    at: command.now,
  } as const;
  postToSeller(command, tradeIn, {
    ...entryOf(recordInHand(command, context, money, 'out')),
    kind: 'payment',
  });
  return getTradeIn(command, { tradeInId });
}
