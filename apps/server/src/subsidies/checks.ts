import { sql } from 'kysely';
import { noRows } from '../platform';

export const subsidyChecks = [
  noRows(
    "A subsidy claim differs from the office's account",
    sql`
      select id, sum(amount) as amount_over
      from (
        select id, case
          when status in ('incomplete', 'submitted', 'held') then amount
          when status = 'to_repay' then -received
          else 0 end as amount
        from subsidy_claims
        union all
        select ref_id, -amount from balance_entries
        where party_kind = 'subsidy_office' and ref_id is not null
      ) entries
      group by id
      having sum(amount) <> 0`,
  ),
  noRows(
    'A subsidy claim differs from its payment',
    sql`
      select id, sum(amount) as amount_over
      from (
        select id, amount from subsidy_claims
        where status not in ('withdrawn', 'to_repay', 'repaid')
        union all
        select ref_id, case direction when 'in' then -amount else amount end
        from payments where method = 'subsidy' and status = 'paid'
      ) entries
      group by id
      having sum(amount) <> 0`,
  ),
];
