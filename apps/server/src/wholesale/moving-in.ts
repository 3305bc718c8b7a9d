import type { Fen } from '@phone-retail/core';
import { sql } from 'kysely';
import { postBalances, reversalOf } from '../balances';
import { lockCustomer } from '../customers';
import { anyOf, newId, type Work } from '../platform';
import { postToAccount, standingEntries } from './ledger';

/** An old debt is no leave to buy at trade prices or on account. The owner gives that. */
const CLOSED_TERMS = { creditLimit: 0, termDays: 30, active: false };

/** For a query of `customers`: whether anything stands on their account. */
export const hasDealings = (work: Work) =>
  sql<boolean>`exists ${standingEntries(work)
    .select('id')
    .where('partyId', '=', sql.ref<string>('customers.id'))}`;

/** Books what customers owed on moving in, opening accounts as needed. Gives each one's `refId`, which follows it through a merger. */
export function postOpeningDebts(
  work: Work,
  debts: readonly { customerId: string; amount: Fen }[],
  recordedBy: string,
): string[] {
  if (debts.length === 0) return [];
  work.db.send(
    work.db
      .insertInto('tradeTerms')
      .values(debts.map(({ customerId }) => ({ ...CLOSED_TERMS, customerId })))
      .onConflict((conflict) => conflict.doNothing()),
  );
  const entries = debts.map(({ customerId, amount }) => ({
    refId: newId(),
    partyKind: 'customer' as const,
    partyId: customerId,
    kind: 'opening',
    amount,
    recordedBy,
  }));
  postBalances(work, entries);
  for (const { customerId } of debts) work.changed('tradeCustomers', customerId);
  return entries.map(({ refId }) => refId);
}

/** Undoes those that still stand, on the account that has them after any merger. */
export async function reverseOpeningDebts(
  work: Work,
  refIds: readonly string[],
  by: { recordedBy: string; note: string },
): Promise<void> {
  const entries = standingEntries(work).selectAll().where('refId', '=', anyOf(refIds));
  for (const entry of await entries.execute()) {
    await lockCustomer(work, entry.partyId);
    postToAccount(work, entry.partyId, [{ ...reversalOf(entry, by), kind: 'reversal' }]);
  }
}
