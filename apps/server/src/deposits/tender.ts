import { Problem } from '@phone-retail/core';
import type { PaymentRow } from '../payments';
import { found, type Work } from '../platform';
import type { Tender } from '../sales';
import { bringUpToDate, lockDeposit, postToDeposit, writeDeposit } from './records';

async function depositBehind(work: Work, { refId }: PaymentRow) {
  if (!refId) throw new Problem('invalid_input', { field: 'refId' });
  return found(await lockDeposit(work, refId));
}

/** A deposit pays toward any goods, since people change their minds about colour and model. */
export const depositTender: Tender = {
  async take(command, order, payment) {
    const deposit = await depositBehind(command, payment);
    if (deposit.storeId !== order.storeId) throw new Problem('deposit_of_other_store');
    if (order.customerId && order.customerId !== deposit.customerId)
      throw new Problem('deposit_of_other_customer');
    if (deposit.status !== 'open') throw new Problem('deposit_not_open');
    if (payment.amount > deposit.held) throw new Problem('deposit_too_small');

    postToDeposit(command, deposit.id, 'applied', payment);
    writeDeposit(command, deposit, { orderId: order.id });
    await bringUpToDate(command, deposit);
  },

  async giveBack(work, payout) {
    const deposit = await depositBehind(work, payout);
    postToDeposit(work, deposit.id, 'return', payout);
    await bringUpToDate(work, deposit);
  },
};
