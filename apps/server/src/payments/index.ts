import { api, Problem } from '@phone-retail/core';
import { sql } from 'kysely';
import { FollowUp, handle, noRows, type Area, type Command } from '../platform';
import { isStuck } from './attempt-states';
import type { Attempts } from './attempts';
import {
  listAccounts,
  retireAccount,
  saveAlipayAccount,
  saveTerminalAccount,
  saveWechatAccount,
  testAccount,
} from './merchant-accounts';
import { serveNotifications } from './notifications';
import type { Payouts } from './payouts';
import { loadPayment } from './records';

export { Attempts } from './attempts';
export { collect } from './collecting';
export { gatewayOf } from './merchant-accounts';
export { Payouts } from './payouts';
export {
  findPayments,
  paymentsFor,
  payOutInHand,
  recordCredit,
  recordInHand,
  recordTender,
  restateInHand,
  type PaymentContext,
} from './records';
export type { PaymentSubject } from './subjects';
export type { PaymentRow } from './tables';

const moneyMatchesPayments = noRows(
  'A payment differs from the money ledger',
  sql`
    select payment_id, sum(amount) as amount_over
    from (
      select id as payment_id, case direction when 'in' then amount else -amount end as amount
      from payments where status = 'paid'
      union all
      select payment_id, -amount from money_entries
    ) entries
    group by payment_id
    having sum(amount) <> 0`,
);

async function getPayment(command: Command, { paymentId }: { paymentId: string }) {
  const payment = await loadPayment(command, paymentId);
  command.stores.require(payment.storeId);
  return payment;
}

export const paymentsArea = (attempts: Attempts, payouts: Payouts): Area => ({
  handlers: [
    handle(api.listPaymentAccounts, listAccounts),
    handle(api.saveAlipayAccount, saveAlipayAccount),
    handle(api.saveWechatAccount, saveWechatAccount),
    handle(api.saveTerminalAccount, saveTerminalAccount),
    handle(api.testPaymentAccount, testAccount),
    handle(api.retirePaymentAccount, retireAccount),
    handle(api.getPayment, getPayment),
    handle(api.cancelPayment, async (command, { paymentId }) => {
      const payment = await getPayment(command, { paymentId });
      if (payment.direction !== 'in') throw new Problem('not_found');
      const { services, companyId } = command;
      return new FollowUp(payment, () => attempts.cancel({ services, companyId, paymentId }));
    }),
    handle(api.abandonPayment, async (command, { paymentId }) => {
      const payment = await getPayment(command, { paymentId });
      if (payment.status !== 'pending') return payment;
      const { services, companyId, now } = command;
      if (!isStuck(payment, Date.parse(now) - Date.parse(payment.at)))
        throw new Problem('too_early_to_abandon');
      return new FollowUp(payment, () =>
        attempts.apply({ services, companyId, paymentId }, { type: 'abandoned' }),
      );
    }),
  ],
  jobs: [attempts.watchJob, payouts.job],
  recoveries: [attempts.resumeWatching, payouts.resumeSending],
  checks: [moneyMatchesPayments],
  webhooks: (app, services) => serveNotifications(app, services, attempts),
});
