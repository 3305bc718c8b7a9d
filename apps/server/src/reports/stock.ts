import { addDays, AGE_BANDS, dayOf, type StockReport } from '@phone-retail/core';
import { sql } from 'kysely';
import type { Command } from '../platform';
import { figuresFor } from './figures';

const SHOWN = 50;
const PACE_DAYS = 30;
const COVER_DAYS = 14;
const SLOW_DAYS = 60;

type Rows<List extends keyof StockReport> = StockReport[List][number];

export async function getStockReport(
  command: Command,
  { storeId }: { storeId?: string | undefined },
): Promise<StockReport> {
  const { db, actor, companyId, now } = command;
  const storeIds = command.stores.covering(storeId);
  const today = dayOf(now, actor.timeZone);
  const recent = figuresFor(command, {
    kind: 'product',
    daily: true,
    storeIds: actor.storeIds,
    from: addDays(today, 1 - SLOW_DAYS),
    to: today,
  });

  const levels = sql`
    levels as (
      select product_id, store_id, name, category, qty, value, qty + incoming - reserved as coming,
        coalesce(sold, 0) as sold, sold_at_all,
        greatest(ceil(coalesce(sold, 0) * ${sql.lit(COVER_DAYS)} / ${sql.lit(PACE_DAYS)}::numeric), coalesce(low_stock + 1, 0))::bigint as needed
      from stock_levels
      join products on products.company_id = stock_levels.company_id and products.id = product_id
      left join (
        select item::uuid as product_id, store_id, sum(units) > 0 as sold_at_all,
          sum(units - units_back) filter (where day > ${addDays(today, -PACE_DAYS)})::bigint as sold
        from ${recent} group by 1, 2
      ) sales using (product_id, store_id)
      where stock_levels.company_id = ${companyId} and active and store_id = any(${actor.storeIds}))`;
  const here = sql`store_id = any(${storeIds})`;

  const [categories, ages, findings] = await Promise.all([
    sql<Rows<'categories'>>`
      select category as name, sum(qty)::bigint as qty, sum(value)::bigint as value
      from stock_levels join products on products.company_id = stock_levels.company_id and products.id = product_id
      where stock_levels.company_id = ${companyId} and ${here} and qty <> 0 group by 1 order by 3 desc, 1`.execute(
      db,
    ),
    sql<Rows<'ages'>>`
      select (${AGE_BANDS}::int[])[width_bucket(greatest(0, extract(day from ${now}::timestamptz - received_at))::int, ${AGE_BANDS}::int[])] as days,
        count(*) as qty, sum(cost)::bigint as value
      from units where company_id = ${companyId} and ${here} and status = 'in_stock' group by 1 order by 1`.execute(
      db,
    ),
    // One statement, so that every store's pace is worked out once. Sorting first, with `offset 0`,
    // lets it stop asking the ledger once it has found enough slow goods.
    sql<Rows<'slow'> & Rows<'short'> & { isSlow: boolean }>`
      with ${levels},
      slow as (
        select * from (
          select * from levels where ${here} and qty > 0 and sold_at_all is not true
          order by value desc, product_id, store_id) levels
        where exists (
          select from stock_movements moved
          where company_id = ${companyId} and moved.product_id = levels.product_id and moved.store_id = levels.store_id
            and happened_at < ${now}::timestamptz - make_interval(days => ${PACE_DAYS}) offset 0)
        order by value desc, product_id, store_id limit ${SHOWN}),
      short as (
        select * from levels where ${here} and coming < needed order by sold desc, product_id, store_id limit ${SHOWN}),
      spare as materialized (select * from levels where product_id in (select product_id from short))
      select true as is_slow, value as rank, product_id, store_id, name, qty, value, sold, 0 as wanted, null::uuid as from_store_id
      from slow
      union all
      select false, sold, product_id, store_id, name, qty, 0, sold, needed - coming, (
        select store_id from spare
        where spare.product_id = short.product_id and spare.qty - 2 * spare.needed >= short.needed - short.coming
        order by spare.qty desc limit 1)
      from short
      order by rank desc, product_id, store_id`.execute(db),
  ]);
  return {
    categories: categories.rows,
    ages: ages.rows,
    slow: findings.rows.filter(({ isSlow }) => isSlow),
    short: findings.rows.filter(({ isSlow }) => !isSlow),
  };
}
