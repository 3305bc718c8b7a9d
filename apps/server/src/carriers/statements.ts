import {
  matchStatement,
  type OpenClaim,
  type StatedPart,
  type StatedRow,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { hashPhone } from '../customers';
import { anyOf, newId, type Work } from '../platform';
import { addSubscribers } from './subscribers';
import type { ClaimRow } from './tables';

export interface StatementRow extends StatedRow {
  /** Left out for a sum that belongs to no number, such as a bonus for the month's volume. */
  mobile?: string | undefined;
  name: string;
}

/** Whatever changes how a carrier's statements are matched goes one at a time. */
export const lockStatements = ({ db }: Work, carrierId: string) =>
  db.lockName(`statements ${carrierId}`);

const claimsByMobile = ({ db }: Work, carrierId: string, hashes: readonly string[]) =>
  db
    .from('subscribers')
    .innerJoin('carrierClaims', (join) =>
      join
        .onRef('carrierClaims.companyId', '=', 'subscribers.companyId')
        .onRef('subscriberId', '=', 'subscribers.id'),
    )
    .select(['carrierClaims.id', 'kind', 'expected', 'stated', 'orderId', 'mobileHash'])
    .where('mobileHash', '=', anyOf(hashes))
    .where('carrierId', '=', carrierId)
    .orderBy('at')
    .orderBy('carrierClaims.id')
    .execute();

function grouped<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Changes nothing. The rows of one number must come in the same call. */
export async function matchRows<Row extends StatementRow>(
  work: Work,
  carrierId: string,
  rows: readonly Row[],
) {
  const byHash = grouped(rows, ({ mobile }) => (mobile ? hashPhone(work, mobile) : ''));
  const claims: Map<string, OpenClaim[]> = grouped(
    await claimsByMobile(work, carrierId, [...byHash.keys()]),
    ({ mobileHash }) => mobileHash,
  );
  return [...byHash].flatMap(([hash, ofNumber]) =>
    matchStatement(ofNumber, claims.get(hash) ?? []),
  );
}

function addUpStated({ db }: Work, claimIds: readonly string[]): void {
  const stated = sql<number>`(select coalesce(sum(amount), 0) from stated_amounts
    where company_id = carrier_claims.company_id and claim_id = carrier_claims.id)`;
  db.send(db.update('carrierClaims').set({ stated }).where('id', '=', anyOf(claimIds)));
}

/** A row that no sale explains becomes a claim for nothing, to be accepted or queried. */
export function recordParts(
  work: Work,
  { carrierId, importId }: { carrierId: string; importId: string },
  parts: readonly StatedPart<StatementRow>[],
): void {
  const placed = parts.map((part) => ({
    ...part,
    isNew: !part.claimId,
    claimId: part.claimId ?? newId(),
  }));
  const unexplained = placed.filter(({ isNew }) => isNew);
  const subscriberIds = addSubscribers(
    work,
    unexplained.flatMap(({ row }) => row.mobile ?? []),
  ).reverse();
  work.db.insert(
    'carrierClaims',
    unexplained.map(({ claimId, row }): ClaimRow => ({
      id: claimId,
      carrierId,
      kind: row.kind ?? 'commission',
      name: row.name,
      subscriberId: row.mobile ? (subscriberIds.pop() ?? null) : null,
      orderId: null,
      qty: 0,
      collected: 0,
      expected: 0,
      stated: 0,
      at: work.now,
    })),
  );
  work.db.insert(
    'statedAmounts',
    placed.map(({ claimId, amount }) => ({ id: newId(), importId, claimId, amount })),
  );
  addUpStated(
    work,
    placed.map(({ claimId }) => claimId),
  );
  work.changed('carriers', carrierId);
}

/** Removes those of the claims that no sale, statement or entry speaks of. */
function dropEmpty({ db }: Work, claimIds: readonly string[]): void {
  const dropped = db
    .remove('carrierClaims')
    .where('id', '=', anyOf(claimIds))
    .where('orderId', 'is', null)
    .where(
      sql<boolean>`not exists (select from stated_amounts where claim_id = carrier_claims.id)
      and not exists (select from balance_entries where ref_id = carrier_claims.id)`,
    )
    .returning('subscriberId');
  db.send(
    db
      .with('dropped', () => dropped)
      .deleteFrom('subscribers')
      .where('id', 'in', (eb) => eb.selectFrom('dropped').select('subscriberId')),
  );
}

/** Differences that were accepted stay booked, and show as differences again. */
export async function withdrawStatement(work: Work, carrierId: string, importId: string) {
  lockStatements(work, carrierId);
  const withdrawn = await work.db
    .remove('statedAmounts')
    .where('importId', '=', importId)
    .returning('claimId')
    .execute();
  const claimIds = withdrawn.map(({ claimId }) => claimId);
  addUpStated(work, claimIds);
  dropEmpty(work, claimIds);
  work.changed('carriers', carrierId);
}

/** Gives a number's sales what statements said of it while no sale had that number. */
export async function rematch(work: Work, carrierId: string, mobile: string) {
  const { db } = work;
  const claims = await claimsByMobile(work, carrierId, [hashPhone(work, mobile)]);
  const sold = claims.filter(({ orderId }) => orderId);
  const strayIds = claims
    .filter(({ orderId, expected }) => !orderId && expected === 0)
    .map(({ id }) => id);
  if (sold.length === 0 || strayIds.length === 0) return;

  const strays = await db
    .remove('statedAmounts')
    .where('claimId', '=', anyOf(strayIds))
    .returning(['importId', 'amount'])
    .execute();
  db.insert(
    'statedAmounts',
    matchStatement(strays, sold).flatMap(({ row, claimId, amount }) =>
      claimId ? { id: newId(), importId: row.importId, claimId, amount } : [],
    ),
  );
  addUpStated(
    work,
    claims.map(({ id }) => id),
  );
  dropEmpty(work, strayIds);
}
