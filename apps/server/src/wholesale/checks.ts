import { sql } from 'kysely';
import { noRows } from '../platform';

export const wholesaleChecks = [
  noRows(
    "An order's payments on account differ from its customer's entries",
    sql`
      select order_id, customer_id, sum(amount) as amount_over
      from (
        select orders.id as order_id, customer_id,
          case payments.direction when 'in' then payments.amount else -payments.amount end as amount
        from payments
        join payments taken on taken.id = coalesce(payments.origin_id, payments.reverses, payments.id)
        join orders on orders.id = taken.subject_id
        where payments.method = 'account' and payments.status = 'paid'
        union all
        select ref_id, party_id, -amount from balance_entries
        where party_kind = 'customer' and ref_id in (select id from orders)
      ) entries
      group by order_id, customer_id
      having sum(amount) <> 0`,
  ),
  noRows(
    "Money taken on account differs from the customer's entries",
    sql`
      select payment_id, sum(amount) as amount_over
      from (
        select id as payment_id, case direction when 'in' then amount else -amount end as amount
        from payments where subject_type = 'account' and status = 'paid'
        union all
        select ref_id, amount from balance_entries
        where party_kind = 'customer' and ref_id in (select id from payments)
      ) entries
      group by payment_id
      having sum(amount) <> 0`,
  ),
  noRows(
    'A customer without terms has a balance',
    sql`
      select party_id, amount from balances
      where party_kind = 'customer' and amount <> 0
        and party_id not in (select customer_id from trade_terms)`,
  ),
];
