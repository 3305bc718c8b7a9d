import { ADJUSTMENT_MOVES } from '@phone-retail/core';
import { sql } from 'kysely';
import { noRows } from '../platform';

const MOVES = sql.join(
  Object.entries(ADJUSTMENT_MOVES).flatMap(([kind, { from, to }]) => [
    sql`(${sql.lit(kind)}, ${sql.lit(from)}, -1)`,
    sql`(${sql.lit(kind)}, ${sql.lit(to)}, 1)`,
  ]),
);

export const adjustmentChecks = [
  noRows(
    'An adjustment differs from its stock movements',
    sql`
      select id, faulty, sum(qty) as qty_over, sum(value) as value_over
      from (
        select ref_id as id, faulty, qty, value from stock_movements where reason = 'adjustment'
        union all
        select id, pile = 'faulty',
          -sign * (select sum((line ->> 'qty')::bigint) from jsonb_array_elements(lines) line),
          -sign * value
        from adjustments join (values ${MOVES}) moves (kind, pile, sign) using (kind)
        where status = 'posted' and pile <> 'gone'
      ) entries
      group by id, faulty
      having sum(qty) <> 0 or sum(value) <> 0`,
  ),
];
