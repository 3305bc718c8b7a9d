import { sql } from 'kysely';
import { noRows } from '../platform';

export const returnChecks = [
  noRows(
    'A refund differs from its payouts',
    sql`
      select refunds.id, refunds.status, refunds.amount, sum(payments.amount) as payouts
      from refunds left join payments on subject_id = refunds.id
      group by refunds.id, refunds.status, refunds.amount, granted_at
      having coalesce(sum(payments.amount), 0) <> case when granted_at is null then 0 else refunds.amount end
        or (refunds.status = 'owed') <> coalesce(bool_or(payments.status <> 'paid'), false)`,
  ),
  noRows(
    'More has gone back than a payment brought in',
    sql`
      select paid.id, paid.amount, sum(payout.amount) as payouts
      from payments paid join payments payout on payout.reverses = paid.id
      group by paid.id, paid.amount
      having sum(payout.amount) > paid.amount`,
  ),
  noRows(
    'Exchange credit given differs from the credit spent',
    sql`select sum(amount) as credit_over from money_entries where method = 'exchange' having sum(amount) <> 0`,
  ),
  noRows(
    'A void order holds money that nobody has asked to refund',
    sql`
      select number from orders
      where status = 'void'
        and id in (select subject_id from payments where status = 'paid')
        and id not in (select order_id from refunds where order_id is not null)`,
  ),
];
