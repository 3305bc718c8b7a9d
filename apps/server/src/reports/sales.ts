import {
  dayOf,
  periodBefore,
  toFigures,
  type Api,
  type Grouping,
  type Measures,
  type ParsedInputOf,
  type ReportScope,
} from '@phone-retail/core';
import { sql, type RawBuilder } from 'kysely';
import { pageByOffset, type Command } from '../platform';
import type { FigureEntry } from '../sales';
import { carrierCommissionOf } from './carrier-commission';
import { figuresFor, SUMS, totalsOf } from './figures';
import { scopeOf } from './scope';

const nameIn = (table: string) =>
  sql`(select name from ${sql.table(table)} named where company_id = current_company() and named.id = sums.id::uuid)`;

/** Which entries each grouping adds up, under what, and how a row is named. */
const GROUPINGS: Record<
  Grouping,
  { kind: FigureEntry['kind']; key: RawBuilder<unknown>; name?: RawBuilder<unknown> }
> = {
  day: { kind: 'total', key: sql`day` },
  month: { kind: 'total', key: sql`to_char(day, 'YYYY-MM')` },
  store: { kind: 'total', key: sql`store_id`, name: nameIn('stores') },
  staff: { kind: 'total', key: sql`salesperson_id`, name: nameIn('users') },
  category: { kind: 'product', key: sql`category` },
  brand: { kind: 'product', key: sql`item` },
  product: { kind: 'product', key: sql`item`, name: nameIn('products') },
  method: { kind: 'method', key: sql`item` },
};

/** A brand is the product's as it is now, so products are added up first and named after. */
const byBrand = (products: RawBuilder<unknown>) => sql`
  select brand as id, ${SUMS} from (${products}) sold,
    lateral (select brand from products where company_id = current_company() and products.id = sold.id::uuid) named
  group by brand`;

export async function listSales(command: Command, input: ParsedInputOf<Api['listSales']>) {
  const { by } = input;
  const { kind, key, name = sql`id` } = GROUPINGS[by];
  const scope = scopeOf(command, input);
  const figures = figuresFor(command, {
    ...scope,
    kind,
    daily: by === 'day',
    wholeChain: scope.wholeChain && by !== 'store' && by !== 'staff',
  });
  const grouped = sql`select ${key}::text as id, ${SUMS} from ${figures} group by ${key}`;
  const order =
    by === 'day' || by === 'month' ? sql`id desc` : sql`gross - discount - refunded desc, id`;

  const page = await pageByOffset(input, async (offset, limit) => {
    // A corrected sale leaves a row of zeros under whoever had it before.
    const { rows } = await sql<Measures & { id: string; name: string }>`
      select *, ${name} as name from (
        select * from (${by === 'brand' ? byBrand(grouped) : grouped}) all_sums
        where (orders, units, gross, refunded, units_back, cost) <> (0, 0, 0, 0, 0, 0)
        order by ${order} offset ${offset} limit ${limit}
      ) sums order by ${order}`.execute(command.db);
    return rows;
  });
  const items = page.items.map((row) => ({
    by,
    id: row.id,
    name: row.name,
    ...toFigures(row),
    ...(by === 'method' && { profit: undefined }),
  }));
  return { ...page, items };
}

type Scope = ReturnType<typeof scopeOf>;

const withPeriodBefore = <Read>(scope: Scope, read: (scope: Scope) => Promise<Read>) =>
  Promise.all([read(scope), read({ ...scope, ...periodBefore(scope) })]);

export async function getSalesSummary(command: Command, input: ReportScope) {
  const [totals, before] = await withPeriodBefore(scopeOf(command, input), async (scope) => {
    const [measures, carrierCommission] = await Promise.all([
      totalsOf(command, scope),
      carrierCommissionOf(command, scope),
    ]);
    return { ...toFigures(measures), carrierCommission };
  });
  return { totals, before };
}

export async function getTakings(
  command: Command,
  { storeId, day = dayOf(command.now, command.actor.timeZone) }: ParsedInputOf<Api['getTakings']>,
) {
  const oneDay = scopeOf(command, { storeId, from: day, to: day });
  const [totals, before] = await withPeriodBefore(oneDay, (scope) => totalsOf(command, scope));
  const takings = ({ orders, gross, discount, refunded }: Measures) => ({
    orders,
    total: gross - discount,
    refunded,
  });
  return {
    day,
    wholeStore: !oneDay.salespersonId,
    ...takings(totals),
    dayBefore: takings(before),
  };
}
