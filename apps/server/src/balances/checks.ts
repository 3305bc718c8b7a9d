import { sql } from 'kysely';
import { noRows } from '../platform';

export const balanceChecks = [
  noRows(
    'A balance differs from its entries',
    sql`
      select party_kind, party_id, sum(amount) as amount_over
      from (
        select party_kind, party_id, amount from balances
        union all
        select party_kind, party_id, -amount from balance_entries
      ) entries
      group by party_kind, party_id
      having sum(amount) <> 0`,
  ),
];
