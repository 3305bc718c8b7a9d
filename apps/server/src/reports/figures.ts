import {
  addDays,
  daysFromTo,
  daysOfMonth,
  monthOf,
  type Measures,
  type Period,
} from '@phone-retail/core';
import { sql, type RawBuilder } from 'kysely';
import { NIL } from 'uuid';
import { runWork, type Chore, type Work } from '../platform';
import type { FigureEntry } from '../sales';

const MEASURE_COLUMNS = [
  'orders',
  'units',
  'phones',
  'accessories',
  'gross',
  'discount',
  'refunded',
  'units_back',
  'cost',
];
const eachMeasure = (write: (column: string) => string) =>
  sql.raw(MEASURE_COLUMNS.map(write).join(', '));

const KEYS = sql`store_id, day, salesperson_id, item, category`;
const COLUMNS = sql`${KEYS}, ${eachMeasure((column) => column)}`;
const NEGATED = sql`${KEYS}, ${eachMeasure((column) => `-${column} as ${column}`)}`;
export const SUMS = eachMeasure((column) => `coalesce(sum(${column}), 0)::bigint as ${column}`);

type Level = 'person_day' | 'store_month' | 'chain_day' | 'chain_month';

/** Moves the entries into the sums. Totals are few enough to keep their person in a store's month. */
export const foldFigures: Chore = (services, companyId) =>
  runWork(services, companyId, async ({ db }) => {
    db.lockName('fold figures');
    await sql`
      with folded as (delete from figure_entries where company_id = ${companyId} returning *)
      insert into figures (level, kind, ${COLUMNS})
      select level, kind, place.store, place.period, place.person, item, category, ${SUMS}
      from folded, lateral (values
        ('person_day', store_id, day, salesperson_id),
        ('store_month', store_id, date_trunc('month', day)::date, case kind when 'total' then salesperson_id else ${NIL} end),
        ('chain_day', ${NIL}::uuid, day, ${NIL}::uuid),
        ('chain_month', ${NIL}::uuid, date_trunc('month', day)::date, ${NIL}::uuid)
      ) as place (level, store, period, person)
      group by 1, 2, 3, 4, 5, 6, 7 order by 1, 2, 3, 4
      on conflict (company_id, level, kind, store_id, day, salesperson_id, item, category)
      do update set ${eachMeasure((column) => `${column} = figures.${column} + excluded.${column}`)}`.execute(
      db,
    );
  });

export interface Selection extends Period {
  kind: FigureEntry['kind'];
  storeIds: readonly string[];
  salespersonId?: string | undefined;
  /** The stores are all of the company's, and neither they nor people need be told apart. */
  wholeChain?: boolean;
  /** Days must be told apart. Otherwise a row may stand for the month that starts on its day. */
  daily?: boolean;
}

interface Piece extends Period {
  level: Level;
  isTakenOff?: boolean;
}

/**
 * A period is the months that it touches, less their days that lie outside it. A month that is
 * mostly outside is read day by day instead. So no end costs more than half a month's days.
 */
function piecesOf({ kind, from, to, daily, wholeChain, salespersonId }: Selection): Piece[] {
  const [days, months]: [Level, Level] =
    wholeChain && !salespersonId ? ['chain_day', 'chain_month'] : ['person_day', 'store_month'];
  const first = daysOfMonth(monthOf(from));
  const last = daysOfMonth(monthOf(to));
  const isMost = (period: Period) => daysFromTo(period.from, period.to) > 15;
  if (daily || !isMost({ from, to }) || (salespersonId && kind !== 'total'))
    return [{ level: days, from, to }];

  const hasFirst = isMost({ from, to: first.to });
  const hasLast = isMost({ from: last.from, to });
  return [
    hasFirst
      ? { level: days, from: first.from, to: addDays(from, -1), isTakenOff: true }
      : { level: days, from, to: first.to },
    {
      level: months,
      from: hasFirst ? first.from : addDays(first.to, 1),
      to: hasLast ? last.to : addDays(last.from, -1),
    },
    hasLast
      ? { level: days, from: addDays(to, 1), to: last.to, isTakenOff: true }
      : { level: days, from: last.from, to },
  ];
}

/** Rows to add up: the sums, and the entries that are not yet in them. So a report is always current. */
export function figuresFor({ companyId }: Work, selection: Selection): RawBuilder<unknown> {
  const { kind, storeIds, salespersonId } = selection;
  const within = (stores: readonly string[], { from, to }: Period) => sql`
    company_id = ${companyId} and kind = ${kind} and store_id = any(${stores}) and day between ${from} and ${to}
    ${salespersonId ? sql`and salesperson_id = ${salespersonId}` : sql``}`;
  const folded = piecesOf(selection).map(
    ({ level, isTakenOff, ...period }) => sql`
      select ${isTakenOff ? NEGATED : COLUMNS} from figures
      where level = ${level} and ${within(level.startsWith('chain') ? [NIL] : storeIds, period)}`,
  );
  const fresh = sql`select ${COLUMNS} from figure_entries where ${within(storeIds, selection)}`;
  return sql`(${sql.join([...folded, fresh], sql` union all `)}) figures`;
}

export async function totalsOf(work: Work, selection: Omit<Selection, 'kind'>): Promise<Measures> {
  const { rows } =
    await sql<Measures>`select ${SUMS} from ${figuresFor(work, { ...selection, kind: 'total' })}`.execute(
      work.db,
    );
  return rows[0] as Measures;
}
