import { sql } from 'kysely';
import { noRows } from '../platform';

export const stocktakeChecks = [
  noRows(
    "A stocktake's line differs from what it posted",
    sql`
      select number, product_id, sum(qty) as qty_over, sum(value) as value_over
      from (
        select number, product_id, change as qty, value
        from stocktake_lines join stocktakes on id = stocktake_id
        where status = 'posted'
        union all
        select number, product_id, -qty, -value
        from stock_movements join stocktakes using (store_id)
        where reason = 'stocktake' and ref_id = stocktakes.id
      ) entries
      group by number, product_id
      having sum(qty) <> 0 or sum(value) <> 0`,
  ),
];
