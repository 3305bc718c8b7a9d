import {
  NO_POINTS,
  Problem,
  sum,
  type Api,
  type ParsedInputOf,
  type PointEntry,
  type PointsRule,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { newestFirst, newId, readPage, type Work } from '../platform';
import { getCustomer } from './lookups';
import { lockListedCustomer } from './records';

type NewEntry = Pick<PointEntry, 'kind' | 'points'> & Partial<PointEntry> & { customerId: string };

export async function getPointsRule({ db }: Work): Promise<PointsRule> {
  return (await db.from('pointsRules').selectAll().executeTakeFirst()) ?? NO_POINTS;
}

export function savePointsRule(work: Work, rule: PointsRule): PointsRule {
  work.db.send(
    work.db
      .insertInto('pointsRules')
      .values(rule)
      .onConflict((conflict) => conflict.column('companyId').doUpdateSet(rule)),
  );
  work.changed('pointsRule', work.companyId);
  return rule;
}

/** The only way in which points change: a ledger entry, and the same increment on the customer. */
export function postPoints(work: Work, entries: readonly NewEntry[]): void {
  const { db, now } = work;
  const rows = entries
    .filter(({ points }) => points !== 0)
    .map(({ id = newId(), customerId, kind, points, orderId = null, note = '' }) => ({
      id,
      customerId,
      kind,
      points,
      orderId,
      note,
      at: now,
    }));
  if (rows.length === 0) return;
  db.insert('pointEntries', rows);

  const gains = sql<{ owner: string; gain: number }>`(
    select owner, sum(gain) as gain
    from unnest(${rows.map((row) => row.customerId)}::uuid[], ${rows.map((row) => row.points)}::bigint[]) as entry (owner, gain)
    group by owner)`;
  db.send(
    db
      .update('customers')
      .from(gains.as('gains'))
      .set({ points: sql`points + gain` })
      .whereRef('id', '=', 'gains.owner'),
  );
  for (const { customerId } of rows) work.changed('customers', customerId);
}

/** Brings an order's entries to what it should have earned and spent by now, for whoever is its customer now. */
export async function settlePoints(
  work: Work,
  orderId: string,
  customerId: string | null,
  due: { earned: number; spent: number },
): Promise<void> {
  const posted = await work.db
    .from('pointEntries')
    .innerJoin('customers', (join) =>
      join
        .onRef('customers.companyId', '=', 'pointEntries.companyId')
        .onRef('customers.id', '=', 'customerId'),
    )
    .select([
      'kind',
      'pointEntries.points',
      sql<string>`coalesce(merged_into, customer_id)`.as('owner'),
    ])
    .where('orderId', '=', orderId)
    .execute();
  const owners = new Set([
    ...posted.map(({ owner }) => owner),
    ...(customerId ? [customerId] : []),
  ]);
  const targets = { earned: due.earned, spent: -due.spent };

  const entries = [...owners].flatMap((owner) =>
    (['spent', 'earned'] as const).map((kind) => {
      const soFar = sum(
        posted
          .filter((entry) => entry.owner === owner && entry.kind === kind)
          .map(({ points }) => points),
      );
      return {
        customerId: owner,
        orderId,
        kind,
        points: (owner === customerId ? targets[kind] : 0) - soFar,
      };
    }),
  );
  postPoints(work, entries);
}

export async function adjustPoints(
  work: Work,
  { customerId, id = newId(), points, note }: ParsedInputOf<Api['adjustPoints']>,
) {
  const customer = await lockListedCustomer(work, customerId);
  const isRepeat = await work.db
    .from('pointEntries')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!isRepeat) {
    if (points < 0 && customer.points + points < 0) throw new Problem('too_few_points');
    postPoints(work, [{ id, customerId: customer.id, kind: 'adjusted', points, note }]);
  }
  return getCustomer(work, { customerId });
}

export const listPoints = ({ db }: Work, input: ParsedInputOf<Api['listPoints']>) =>
  readPage(
    db.from('pointEntries').selectAll().where('customerId', '=', input.customerId),
    newestFirst('at'),
    input,
  );
