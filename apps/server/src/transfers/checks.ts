import { sql } from 'kysely';
import { noRows } from '../platform';

const IN_TRANSIT = sql`(
  select transfer_id, product_id, unit_id,
    sum(case kind when 'dispatch' then qty else -qty end) as qty,
    sum(case kind when 'dispatch' then value else -value end) as value
  from transfer_entries
  group by transfer_id, product_id, unit_id
) transit`;

export const transferChecks = [
  noRows(
    "A store's incoming quantity differs from its transfers",
    sql`
      select product_id, store_id, sum(incoming) as incoming_over
      from (
        select product_id, store_id, incoming from stock_levels
        union all
        select product_id, to_store_id, -qty from ${IN_TRANSIT} join transfers on id = transfer_id
      ) entries
      group by product_id, store_id
      having sum(incoming) <> 0`,
  ),
  noRows(
    "A unit's being in transit differs from its transfers",
    sql`
      select unit_id, sum(qty) as qty_over
      from (
        select id as unit_id, 1 as qty from units where status = 'transit'
        union all
        select unit_id, -qty from ${IN_TRANSIT} where unit_id is not null
      ) entries
      group by unit_id
      having sum(qty) <> 0`,
  ),
  noRows(
    "A transfer's status differs from what it has in transit",
    sql`
      select number, status, sum(qty) as qty, sum(value) as value
      from transfers left join ${IN_TRANSIT} on id = transfer_id
      group by id, number, status
      having (status in ('in_transit', 'short')) <> coalesce(sum(qty) > 0, false)
        or bool_or(qty < 0 or (qty = 0 and value <> 0))`,
  ),
  noRows(
    "A transfer's steps differ from its stock movements",
    sql`
      select transfer_id, store_id, sum(qty) as qty_over
      from (
        select ref_id as transfer_id, store_id, qty from stock_movements
        where reason in ('transfer_out', 'transfer_in')
        union all
        select transfer_id,
          case kind when 'receive' then to_store_id else from_store_id end,
          case kind when 'dispatch' then qty else -qty end
        from transfer_entries join transfers on id = transfer_id
        where kind <> 'write_off'
      ) entries
      group by transfer_id, store_id
      having sum(qty) <> 0`,
  ),
];
