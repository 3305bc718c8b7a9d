import { PaymentMethod, type Fen } from '@phone-retail/core';
import { sql } from 'kysely';
import { anyOf, type Work } from '../platform';

/** The time after `openedAt`, up to and including `closedAt`. */
interface Period {
  number: number;
  openedAt: string | null;
  closedAt: string;
}

interface PeriodMoney {
  number: number;
  method: PaymentMethod;
  received: Fen;
  refunded: Fen;
  entryCount: number;
}

/** A payment's direction tells a refund from a corrected or cancelled payment, which is negative too. */
async function moneyIn({ db, companyId }: Work, storeId: string, periods: readonly Period[]) {
  const { rows } = await sql<PeriodMoney>`
    select period.number, money.*
    from unnest(
      ${periods.map(({ number }) => number)}::int[],
      ${periods.map(({ openedAt }) => openedAt ?? '-infinity')}::timestamptz[],
      ${periods.map(({ closedAt }) => closedAt)}::timestamptz[]
    ) as period (number, opened_at, closed_at)
    cross join lateral (
      select entry.method, count(*) as entry_count,
        coalesce(sum(entry.amount) filter (where direction = 'in'), 0) as received,
        coalesce(-sum(entry.amount) filter (where direction = 'out'), 0) as refunded
      from money_entries entry
      join payments on payments.id = entry.payment_id and payments.company_id = entry.company_id
      where entry.company_id = ${companyId} and entry.store_id = ${storeId}
        and happened_at > period.opened_at and happened_at <= period.closed_at
      group by entry.method
    ) money`.execute(db);
  const rank = ({ method }: PeriodMoney) => PaymentMethod.options.indexOf(method);
  return rows.sort((a, b) => rank(a) - rank(b));
}

/** Reads what some shifts of one store hold, and answers for each by its number. */
export async function readPeriods(work: Work, storeId: string, periods: readonly Period[]) {
  const numbers = periods.map(({ number }) => number);
  const [money, entries, countsBefore] = await Promise.all([
    moneyIn(work, storeId, periods),
    work.db
      .from('drawerEntries')
      .selectAll()
      .where('storeId', '=', storeId)
      .where('shiftNumber', '=', anyOf(numbers))
      .orderBy('position')
      .execute(),
    work.db
      .from('shifts')
      .innerJoin('shiftCounts', 'shiftCounts.shiftId', 'shifts.id')
      .select(['number', 'leftInDrawer'])
      .where('storeId', '=', storeId)
      .where('number', '=', anyOf(numbers.map((number) => number - 1)))
      .orderBy('position', 'desc')
      .execute(),
  ]);
  return (number: number) => ({
    money: money.filter((row) => row.number === number),
    entries: entries.filter(({ shiftNumber }) => shiftNumber === number),
    carriedOver: countsBefore.find((count) => count.number === number - 1)?.leftInDrawer ?? 0,
  });
}
