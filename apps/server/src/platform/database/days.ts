import { addDays } from '@phone-retail/core';
import { sql } from 'kysely';

export const midnightOf = (day: string, timeZone: string) =>
  sql<string>`(${day}::timestamp at time zone ${timeZone})`;

/** Whether an instant falls on one of these business days. */
export const onDays = (
  column: string,
  { from, to }: { from: string; to: string },
  timeZone: string,
) =>
  sql<boolean>`(${sql.ref(column)} >= ${midnightOf(from, timeZone)} and ${sql.ref(column)} < ${midnightOf(addDays(to, 1), timeZone)})`;
