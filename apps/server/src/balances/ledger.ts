import { Problem } from '@phone-retail/core';
import { sql } from 'kysely';
import { newId, statement, type Work } from '../platform';
import type { BalanceEntry, Party } from './tables';

export type Posting = Party &
  Pick<BalanceEntry, 'kind' | 'amount' | 'recordedBy'> &
  Partial<BalanceEntry>;

// In the order in which everyone locks them.
const addToBalances = statement((db, { json }: { json: string }) =>
  db
    .insertInto('balances')
    .columns(['partyId', 'partyKind', 'amount'])
    .expression(
      sql`select "partyId", "partyKind", sum(amount)
        from json_to_recordset(${json}) as entry ("partyId" uuid, "partyKind" text, amount bigint)
        group by 1, 2 order by 1`,
    )
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'partyId']).doUpdateSet((eb) => ({
        amount: eb('balances.amount', '+', eb.ref('excluded.amount')),
      })),
    ),
);

/** The only way in which a debt changes: a ledger entry, and the same increment on its balance. */
export function postBalances(work: Work, postings: readonly Posting[]): void {
  const entries = postings
    .filter(({ amount }) => amount !== 0)
    .map((posting): BalanceEntry => ({
      id: newId(),
      refId: null,
      reverses: null,
      method: null,
      note: '',
      happenedAt: work.now,
      ...posting,
    }));
  if (entries.length === 0) return;
  work.db.insert('balanceEntries', entries);
  work.db.send(addToBalances(work.db, { json: JSON.stringify(entries) }));
  work.changed('balances', work.companyId);
}

/** For an id that comes from a till, which must not open someone else's account. */
export async function assertNewParty({ db }: Work, id: string): Promise<void> {
  if (await db.from('balances').select('partyId').where('partyId', '=', id).executeTakeFirst())
    throw new Problem('already_exists');
}

/** The posting that undoes an entry. The ledger refuses a second one. */
export const reversalOf = (
  { id, partyKind, partyId, amount }: BalanceEntry,
  by: Pick<BalanceEntry, 'recordedBy' | 'note'>,
): Posting => ({ partyKind, partyId, kind: 'reversal', amount: -amount, reverses: id, ...by });

/** For a query of `balanceEntries`. */
export const isReversed = sql<boolean>`exists (
  select from balance_entries reversal where reversal.reverses = balance_entries.id)`;
