import { api, Problem } from '@phone-retail/core';
import { sql } from 'kysely';
import type { CustomerBelongings } from '../customers';
import { handle, noRows, type Area } from '../platform';
import type { Checkout } from '../sales';
import { getDeposit, listDeposits } from './reading';
import { payBackByHand, refundDeposit, retryRefund } from './refunding';
import { changeDeposit, takeDeposit } from './taking';

export { depositPayments } from './records';
export { depositRefundApproval } from './refunding';
export { depositTender } from './tender';

export const depositBelongings: CustomerBelongings = {
  moveTo({ db }, duplicateId, customerId) {
    db.send(db.update('deposits').set({ customerId }).where('customerId', '=', duplicateId));
  },
  /** Nobody would know whose money it is. */
  async erase({ db }, customerId) {
    const unsettled = await db
      .from('deposits')
      .select('id')
      .where('customerId', '=', customerId)
      .where('status', 'in', ['collecting', 'open', 'refunding'])
      .executeTakeFirst();
    if (unsettled) throw new Problem('customer_has_deposit');
    db.send(db.update('deposits').set({ note: '' }).where('customerId', '=', customerId));
  },
};

const balancesMatchPayments = noRows(
  'A deposit differs from its payments',
  sql`
    select id, sum(amount) as amount_over
    from (
      select party_id as id, -amount as amount from balances where party_kind = 'deposit'
      union all
      select subject_id, case direction when 'in' then -amount else amount end
      from payments where subject_type = 'deposit' and status = 'paid'
      union all
      select ref_id, case direction when 'in' then amount else -amount end
      from payments where method = 'deposit' and status = 'paid'
    ) entries
    group by id
    having sum(amount) <> 0`,
);

const statusesMatchBalances = noRows(
  "A deposit's status does not fit what is left of it",
  sql`
    select id, status, -balances.amount as held
    from deposits left join balances on party_id = id
    where coalesce(-balances.amount, 0) not between 0 and deposits.amount
      or (status in ('open', 'refunding')) <> (coalesce(balances.amount, 0) < 0)`,
);

export const depositsArea = ({ attempts, payouts }: Checkout): Area => ({
  handlers: [
    handle(api.takeDeposit, (command, input) => takeDeposit(command, attempts, input)),
    handle(api.listDeposits, listDeposits),
    handle(api.getDeposit, getDeposit),
    handle(api.changeDeposit, changeDeposit),
    handle(api.refundDeposit, (command, input) => refundDeposit(command, payouts, input)),
    handle(api.payDepositBackByHand, payBackByHand),
    handle(api.retryDepositRefund, (command, input) => retryRefund(command, payouts, input)),
  ],
  checks: [balancesMatchPayments, statusesMatchBalances],
});
