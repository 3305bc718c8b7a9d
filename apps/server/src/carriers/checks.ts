import { sql } from 'kysely';
import { noRows } from '../platform';

export const carrierChecks = [
  noRows(
    "A claim on a carrier differs from the carrier's entries",
    sql`
      select claim_id, carrier_id, sum(amount) as amount_over
      from (
        select id as claim_id, carrier_id, expected - collected as amount from carrier_claims
        union all
        select ref_id, party_id, -amount from balance_entries
        where party_kind = 'carrier' and ref_id is not null
      ) entries
      group by claim_id, carrier_id
      having sum(amount) <> 0`,
  ),
  noRows(
    'Money collected for a carrier differs from its order line',
    sql`
      select line_id, sum(amount) as amount_over
      from (
        select order_lines.id as line_id, order_lines.total as amount
        from order_lines join orders on orders.id = order_id
        where pass_through and paid_at is not null and product_id in (select product_id from carrier_services)
        union all
        select order_line_id, -refund_lines.amount
        from refund_lines join refunds on refunds.id = refund_id
        join order_lines on order_lines.order_id = refunds.order_id and order_lines.id = order_line_id
        where pass_through and granted_at is not null and order_line_id in (select id from carrier_claims)
        union all
        select id, -collected from carrier_claims
      ) entries
      group by line_id
      having sum(amount) <> 0`,
  ),
  noRows(
    "A carrier's subsidy differs from its payment",
    sql`
      select payments.id, payments.amount, qty
      from payments left join carrier_claims on carrier_claims.id = payments.id
      where method = 'carrier' and direction = 'in'
        and (qty is distinct from (select 1 - count(*) from payments payout where payout.reverses = payments.id)
          or not exists (
            select from balance_entries
            where ref_id = payments.id and kind = 'subsidy' and amount = payments.amount))`,
  ),
  noRows(
    "A claim differs from the carrier's statements",
    sql`
      select claim_id, sum(amount) as amount_over
      from (
        select id as claim_id, stated as amount from carrier_claims
        union all
        select claim_id, -amount from stated_amounts
      ) entries
      group by claim_id
      having sum(amount) <> 0`,
  ),
];
