import { addDays, addMonths, monthOf, type Measures } from '@phone-retail/core';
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

const COLUMNS = sql`store_id, day, salesperson_id, item, category, ${eachMeasure((column) => column)}`;
export const SUMS = eachMeasure((column) => `coalesce(sum(${column}), 0)::bigint as ${column}`);

type Level = 'person_day' | 'store_month' | 'chain_day' | 'chain_month';

/** Moves the entries into the sums. Totals are few enough to need only the finest level. */
export const foldFigures: Chore = (services, companyId) =>
  runWork(services, companyId, async ({ db }) => {
    db.lockName('fold figures');
    await sql`
      with folded as (delete from figure_entries where company_id = ${companyId} returning *)
      insert into figures (level, kind, ${COLUMNS})
      select level, kind, place.store, place.period, place.person, item, category, ${SUMS}
      from folded, lateral (values
        ('person_day', store_id, day, salesperson_id),
        ('store_month', store_id, date_trunc('month', day)::date, ${NIL}::uuid),
        ('chain_day', ${NIL}::uuid, day, ${NIL}::uuid),
        ('chain_month', ${NIL}::uuid, date_trunc('month', day)::date, ${NIL}::uuid)
      ) as place (level, store, period, person)
      where level = 'person_day' or kind <> 'total'
      group by 1, 2, 3, 4, 5, 6, 7
      on conflict (company_id, level, kind, store_id, day, salesperson_id, item, category)
      do update set ${eachMeasure((column) => `${column} = figures.${column} + excluded.${column}`)}`.execute(
      db,
    );
  });

export interface Selection {
  kind: FigureEntry['kind'];
  from: string;
  to: string;
  storeIds: readonly string[];
  salespersonId?: string | undefined;
  /** The stores are all of the company's, and need not be told apart. */
  wholeChain?: boolean;
  /** Days and people need not be told apart. */
  coarse?: boolean;
}

/** The whole months of a period come from the monthly sums, and the days at its ends from the daily. */
function piecesOf({
  from,
  to,
  coarse,
  wholeChain,
  salespersonId,
}: Selection): [Level, from: string, to: string][] {
  if (!coarse || salespersonId) return [['person_day', from, to]];
  const [daily, monthly]: [Level, Level] = wholeChain
    ? ['chain_day', 'chain_month']
    : ['person_day', 'store_month'];
  const firstWhole = `${addMonths(monthOf(addDays(from, -1)), 1)}-01`;
  const afterWhole = `${monthOf(addDays(to, 1))}-01`;
  if (firstWhole >= afterWhole) return [[daily, from, to]];
  return [
    [daily, from, addDays(firstWhole, -1)],
    [monthly, firstWhole, addDays(afterWhole, -1)],
    [daily, afterWhole, to],
  ];
}

/** Rows to add up: the sums, and the entries that are not yet in them. So a report is always current. */
export function figuresFor({ companyId }: Work, selection: Selection): RawBuilder<unknown> {
  const { kind, storeIds, salespersonId } = selection;
  const within = (stores: readonly string[], from: string, to: string) => sql`
    company_id = ${companyId} and kind = ${kind} and store_id = any(${stores}) and day between ${from} and ${to}
    ${salespersonId ? sql`and salesperson_id = ${salespersonId}` : sql``}`;
  const folded = piecesOf(selection).map(
    ([level, from, to]) =>
      sql`select ${COLUMNS} from figures where level = ${level} and ${within(level.startsWith('chain') ? [NIL] : storeIds, from, to)}`,
  );
  const fresh = sql`select ${COLUMNS} from figure_entries where ${within(storeIds, selection.from, selection.to)}`;
  return sql`(${sql.join([...folded, fresh], sql` union all `)}) figures`;
}

export async function totalsOf(work: Work, selection: Omit<Selection, 'kind'>): Promise<Measures> {
  const { rows } =
    await sql<Measures>`select ${SUMS} from ${figuresFor(work, { ...selection, kind: 'total' })}`.execute(
      work.db,
    );
  return rows[0] as Measures;
}
