import { addDays, addMonths, daysFromTo, daysOfMonth, monthOf } from '../time';

export const MAX_REPORT_DAYS = 731;

/** Business days, both ends included. */
export interface Period {
  from: string;
  to: string;
}

export const lastDays = (count: number, today: string): Period => ({
  from: addDays(today, 1 - count),
  to: today,
});

export const presetPeriods = (today: string) => ({
  today: lastDays(1, today),
  yesterday: lastDays(1, addDays(today, -1)),
  last7Days: lastDays(7, today),
  last30Days: lastDays(30, today),
  thisMonth: { from: `${monthOf(today)}-01`, to: today },
  lastMonth: daysOfMonth(addMonths(monthOf(today), -1)),
  thisYear: { from: `${today.slice(0, 4)}-01-01`, to: today },
});
export type Preset = keyof ReturnType<typeof presetPeriods>;

export const isReportable = ({ from, to }: Period): boolean =>
  from <= to && daysFromTo(from, to) <= MAX_REPORT_DAYS;

/** What a period is compared with: the whole months before whole months, else as many days. */
export function periodBefore({ from, to }: Period): Period {
  const dayBefore = addDays(from, -1);
  const isWholeMonths = from.endsWith('-01') && addDays(to, 1).endsWith('-01');
  if (!isWholeMonths) return lastDays(daysFromTo(from, to), dayBefore);
  return { from: `${addMonths(monthOf(from), -monthsIn({ from, to }).length)}-01`, to: dayBefore };
}

export const daysIn = ({ from, to }: Period): string[] =>
  Array.from({ length: daysFromTo(from, to) }, (_, index) => addDays(from, index));

export const monthsIn = (period: Period): string[] => [...new Set(daysIn(period).map(monthOf))];

/** The part of a period that lies in a month. */
export function partIn(month: string, period: Period): Period {
  const { from, to } = daysOfMonth(month);
  return { from: from > period.from ? from : period.from, to: to < period.to ? to : period.to };
}
