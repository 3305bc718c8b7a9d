import { Id, Instant, Problem, type Page } from '@phone-retail/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { anyOf } from './db';
import type { Tables } from './tables';

const KEY_TYPES = { id: Id, instant: Instant };

/** The columns that order a list, ending in one that is unique. */
interface Ordering<Row> {
  by: readonly (readonly [column: keyof Row & string, type: keyof typeof KEY_TYPES])[];
  direction: 'asc' | 'desc';
}

/** Ids made by the server rise with time, so this is the order of creation. */
export const BY_ID = { by: [['id', 'id']], direction: 'asc' } as const;

export const newestFirst = <Column extends string>(column: Column) =>
  ({
    by: [
      [column, 'instant'],
      ['id', 'id'],
    ],
    direction: 'desc',
  }) as const;

/** Reads one page by key, so that a late page costs no more than the first. */
export async function readPage<From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { by, direction }: NoInfer<Ordering<Row>>,
  { limit, cursor }: { limit: number; cursor?: string | undefined },
): Promise<Page<Row>> {
  const columns = by.map(([column]) => sql.ref(column));
  let page = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);

  if (cursor) {
    const keys = z.array(z.string()).length(by.length).safeParse(cursor.split('_')).data;
    if (!keys || by.some(([, type], index) => !KEY_TYPES[type].safeParse(keys[index]).success)) {
      throw new Problem('invalid_input', { field: 'cursor' });
    }
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(keys)})`);
  }

  const rows = (await page.limit(limit + 1).execute()) as Row[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? by.map(([column]) => last[column]).join('_') : null,
  };
}

/** Either the records with these ids, or the next page in order of id. */
export type RecordSelection = { ids: string[] } | { after: string; limit: number };

export function readSelection<From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  idColumn: string,
  selection: RecordSelection,
): Promise<Row[]> {
  const id = sql.ref<string>(idColumn);
  const selected =
    'ids' in selection
      ? query.where(id, '=', anyOf(selection.ids))
      : query.where(id, '>', selection.after).orderBy(id).limit(selection.limit);
  return selected.execute();
}

/** For lists that are worked out whole anyway, and so have no key to page by. */
export async function pageByOffset<Row>(
  { limit, cursor = '0' }: { limit: number; cursor?: string | undefined },
  read: (offset: number, limit: number) => Row[] | Promise<Row[]>,
): Promise<Page<Row>> {
  if (!/^\d{1,9}$/.test(cursor)) throw new Problem('invalid_input', { field: 'cursor' });
  const rows = await read(Number(cursor), limit + 1);
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(Number(cursor) + limit) : null,
  };
}
