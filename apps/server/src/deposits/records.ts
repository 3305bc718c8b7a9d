import { sum, type DepositStatus, type Fen } from '@phone-retail/core';
import { sql } from 'kysely';
import { withdrawApproval } from '../approvals';
import { postBalances, type BalanceEntry } from '../balances';
import { paymentsFor, type PaymentRow, type PaymentSubject } from '../payments';
import { found, type Command, type Work } from '../platform';
import type { DepositRow } from './tables';

export const held = sql<Fen>`(select coalesce(-sum(amount), 0) from balance_entries
  where party_id = deposits.id and party_kind = 'deposit')`;

export type LockedDeposit = DepositRow & { held: Fen };

/** Locks the id rather than the row, since two tries may both be about to create it. */
export function lockDeposit({ db }: Work, id: string): Promise<LockedDeposit | undefined> {
  db.lockName(id);
  return db
    .from('deposits')
    .selectAll()
    .select(held.as('held'))
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function lockOwnDeposit(command: Command, id: string): Promise<LockedDeposit> {
  const deposit = found(await lockDeposit(command, id));
  command.stores.require(deposit.storeId);
  return deposit;
}

export function writeDeposit(work: Work, deposit: DepositRow, change: Partial<DepositRow>): void {
  work.db.send(work.db.update('deposits').set(change).where('id', '=', deposit.id));
  work.changed('deposits', deposit.id, deposit.storeId);
}

/** The deposit's own money, in and out, and its use as a payment on an order, taken and given back. */
const SIGNS = { deposit: -1, refund: 1, applied: 1, return: -1 };

export function postToDeposit(
  work: Work,
  depositId: string,
  kind: keyof typeof SIGNS,
  { id, amount, method, takenBy }: PaymentRow,
): void {
  const party = { partyKind: 'deposit', partyId: depositId } as const;
  postBalances(work, [
    { ...party, kind, amount: SIGNS[kind] * amount, refId: id, method, recordedBy: takenBy },
  ]);
}

const entriesOf = ({ db }: Work, id: string) =>
  db
    .from('balanceEntries')
    .select(['kind', 'amount', 'refId'])
    .where('partyId', '=', id)
    .where('partyKind', '=', 'deposit')
    .execute();

function statusOf(
  payments: readonly PaymentRow[],
  entries: readonly Pick<BalanceEntry, 'kind' | 'amount'>[],
): DepositStatus {
  if (entries.length === 0)
    return payments.some(({ status }) => status === 'pending') ? 'collecting' : 'unpaid';
  if (payments.some(({ direction, status }) => direction === 'out' && status !== 'paid'))
    return 'refunding';
  if (sum(entries.map(({ amount }) => amount)) < 0) return 'open';
  const uses = entries.filter(({ kind }) => kind === 'applied' || kind === 'return');
  return sum(uses.map(({ amount }) => amount)) > 0 ? 'applied' : 'refunded';
}

/**
 * Books whatever money of a locked deposit has moved since the last time, and sets its status. A
 * request for a refund named the earlier amount, so it lapses.
 */
export async function bringUpToDate(work: Work, deposit: DepositRow): Promise<void> {
  const { id, storeId, approvalId } = deposit;
  const [payments, booked] = await Promise.all([paymentsFor(work, [id]), entriesOf(work, id)]);
  for (const payment of payments) {
    if (payment.status !== 'paid' || booked.some(({ refId }) => refId === payment.id)) continue;
    postToDeposit(work, id, payment.direction === 'in' ? 'deposit' : 'refund', payment);
  }
  if (approvalId) withdrawApproval(work, approvalId, storeId);
  writeDeposit(work, deposit, { status: statusOf(payments, await entriesOf(work, id)) });
}

export const depositPayments: PaymentSubject = {
  lock: lockDeposit,
  paymentChanged: async (work, id) => bringUpToDate(work, found(await lockDeposit(work, id))),
};
