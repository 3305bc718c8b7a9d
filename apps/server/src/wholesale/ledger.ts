import type { AccountEntryKind } from '@phone-retail/core';
import { sql } from 'kysely';
import { isReversed, postBalances, type Posting } from '../balances';
import type { Work } from '../platform';

interface AccountPosting extends Omit<Posting, 'partyKind' | 'partyId'> {
  kind: AccountEntryKind;
}

/** The caller has locked the customer. `refId` is the order, or the payment that moved money. */
export function postToAccount(work: Work, customerId: string, postings: readonly AccountPosting[]) {
  postBalances(
    work,
    postings.map((posting) => ({ ...posting, partyKind: 'customer', partyId: customerId })),
  );
  work.changed('tradeCustomers', customerId);
}

export const entriesOf = ({ db }: Work, customerId: string) =>
  db.from('balanceEntries').where('partyKind', '=', 'customer').where('partyId', '=', customerId);

/** Leaves out what was reversed or moved away, and the entries that did that. */
export const standingEntries = ({ db }: Work) =>
  db
    .from('balanceEntries')
    .where('partyKind', '=', 'customer')
    .where('reverses', 'is', null)
    .where(sql<boolean>`not ${isReversed}`);

export const standingEntriesOf = (work: Work, customerId: string) =>
  standingEntries(work).where('partyId', '=', customerId);

/** Gives an account's entries, or one order's, to another with their dates, so that debts keep their age. */
export async function moveEntries(work: Work, fromId: string, toId: string, orderId?: string) {
  const standing = standingEntriesOf(work, fromId)
    .select(['id', 'amount', 'refId', 'method', 'note', 'recordedBy', 'happenedAt'])
    .select(sql<AccountEntryKind>`kind`.as('kind'))
    .orderBy('id');
  const entries = await (orderId ? standing.where('refId', '=', orderId) : standing).execute();
  postToAccount(
    work,
    fromId,
    entries.map(({ id, amount, refId, recordedBy }) => ({
      kind: 'moved',
      reverses: id,
      amount: -amount,
      refId,
      recordedBy,
    })),
  );
  postToAccount(
    work,
    toId,
    entries.map(({ id: _id, ...entry }) => entry),
  );
}
