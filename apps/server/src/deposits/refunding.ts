import { can, Problem, type Api, type ParsedInputOf } from '@phone-retail/core';
import { requestApproval, withdrawApproval, type ApprovalKind } from '../approvals';
import { paymentsFor, payOutInHand, type Payouts } from '../payments';
import { found, type Command, type Work } from '../platform';
import { getDeposit } from './reading';
import {
  bringUpToDate,
  lockDeposit,
  lockOwnDeposit,
  writeDeposit,
  type LockedDeposit,
} from './records';
import { paymentContextOf } from './taking';

async function payBack(work: Work, payouts: Payouts, deposit: LockedDeposit, userId: string) {
  const payments = await paymentsFor(work, [deposit.id]);
  await payouts.open(work, paymentContextOf(deposit, userId, work.now), payments, deposit.held);
  await bringUpToDate(work, deposit);
}

export async function refundDeposit(
  command: Command,
  payouts: Payouts,
  input: ParsedInputOf<Api['refundDeposit']>,
) {
  const { actor } = command;
  const deposit = await lockOwnDeposit(command, input.depositId);
  const { id, storeId, number, held } = deposit;
  if (deposit.status !== 'open') throw new Problem('deposit_not_open');

  if (can(actor, 'refunds.approve')) {
    await payBack(command, payouts, deposit, actor.userId);
  } else {
    if (deposit.approvalId) withdrawApproval(command, deposit.approvalId, storeId);
    const { productName: name } = await getDeposit(command, input);
    const approvalId = requestApproval(command, {
      refId: id,
      storeId,
      requesterId: actor.userId,
      detail: {
        type: 'deposit_refund',
        number,
        lines: [{ name }],
        amount: held,
        note: input.reason,
      },
    });
    writeDeposit(command, deposit, { approvalId });
  }
  return getDeposit(command, input);
}

export async function retryRefund(
  command: Command,
  payouts: Payouts,
  input: { depositId: string },
) {
  const deposit = await lockOwnDeposit(command, input.depositId);
  for (const payment of await paymentsFor(command, [deposit.id])) {
    if (payment.direction === 'out' && payment.status !== 'paid') payouts.retry(command, payment);
  }
  command.changed('deposits', deposit.id, deposit.storeId);
  return getDeposit(command, input);
}

/** Only a payout that the provider has refused: one that is on its way may still arrive. */
export async function payBackByHand(
  command: Command,
  { depositId, ...stated }: ParsedInputOf<Api['payDepositBackByHand']>,
) {
  const deposit = await lockOwnDeposit(command, depositId);
  const refused = (await paymentsFor(command, [depositId])).filter(
    ({ direction, status }) => direction === 'out' && status === 'failed',
  );
  for (const payout of refused) payOutInHand(command, payout, stated);
  if (refused.length > 0) await bringUpToDate(command, deposit);
  return getDeposit(command, { depositId });
}

export const depositRefundApproval = (payouts: Payouts): ApprovalKind<'deposit_refund'> => ({
  raisedWith: 'sales.sell',
  covers: () => true,
  lock: lockDeposit,
  async decided(work, { refId, status, requesterId }) {
    if (status !== 'approved') return;
    await payBack(work, payouts, found(await lockDeposit(work, refId)), requesterId);
  },
});
