import { sql } from 'kysely';
import { noRows } from '../platform';

export const stockChecks = [
  noRows(
    'A stock level differs from its movements',
    sql`
      select product_id, store_id, sum(qty) as qty_over, sum(value) as value_over, sum(faulty) as faulty_over
      from (
        select product_id, store_id, qty, value, faulty from stock_levels
        union all
        select product_id, store_id, -qty, -value, 0 from stock_movements where not faulty
        union all
        select product_id, store_id, 0, 0, -qty from stock_movements where faulty
      ) entries
      group by product_id, store_id
      having sum(qty) <> 0 or sum(value) <> 0 or sum(faulty) <> 0`,
  ),
  noRows(
    'A stock level differs from its units in stock',
    sql`
      select product_id, store_id, sum(qty) as qty_over, sum(value) as value_over
      from (
        select product_id, store_id, qty, value from stock_levels
        where product_id in (select id from products where serial_tracked)
        union all
        select product_id, store_id, -1, -cost from units where status = 'in_stock'
      ) entries
      group by product_id, store_id
      having sum(qty) <> 0 or sum(value) <> 0`,
  ),
  noRows(
    "A unit's place differs from its movements",
    sql`
      select unit_id, store_id, sum(qty) as qty_over
      from (
        select id as unit_id, store_id, 1 as qty from units where status in ('in_stock', 'faulty')
        union all
        select unit_id, store_id, -qty from stock_movements where unit_id is not null
      ) entries
      group by unit_id, store_id
      having sum(qty) <> 0`,
  ),
];
