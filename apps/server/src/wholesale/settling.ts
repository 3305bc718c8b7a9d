import {
  isInHand,
  isReversibleEntry,
  Problem,
  type Api,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { reversalOf } from '../balances';
import { lockCustomer } from '../customers';
import {
  collect,
  findPayments,
  recordInHand,
  type Attempts,
  type PaymentContext,
  type PaymentRow,
  type PaymentSubject,
} from '../payments';
import { found, newId, type Command, type Work } from '../platform';
import { readAccount } from './accounts';
import { entriesOf, postToAccount } from './ledger';

const lockAccount = async (work: Work, customerId: string) =>
  readAccount(work, found(await lockCustomer(work, customerId)).id);

const contextOf = (
  { actor, now }: Command,
  customerId: string,
  storeId: string,
): PaymentContext => ({
  subjectType: 'account',
  subjectId: customerId,
  storeId,
  takenBy: actor.userId,
  at: now,
});

const entryFor = ({ id, direction, amount, method, reference, takenBy }: PaymentRow) => ({
  refId: id,
  amount: direction === 'in' ? -amount : amount,
  method,
  note: reference ?? '',
  recordedBy: takenBy,
});

export const accountPayments: PaymentSubject = {
  lock: lockCustomer,
  async paymentChanged(work, customerId) {
    const unbooked = await work.db
      .from('payments')
      .selectAll()
      .where('subjectType', '=', 'account')
      .where('subjectId', '=', customerId)
      .where('status', '=', 'paid')
      .where(
        sql<boolean>`not exists (select from balance_entries entries
          where entries.company_id = payments.company_id and entries.ref_id = payments.id)`,
      )
      .execute();
    // The customer may have been merged while their wallet was being asked.
    const { id } = found(await lockCustomer(work, customerId));
    postToAccount(
      work,
      id,
      unbooked.map((payment) => ({ ...entryFor(payment), kind: 'payment' })),
    );
  },
};

export async function payOnAccount(
  command: Command,
  attempts: Attempts,
  { customerId, storeId, ...money }: ParsedInputOf<Api['payOnAccount']>,
) {
  const { id } = await lockAccount(command, customerId);
  return collect(command, attempts, contextOf(command, id, storeId), money, '货款');
}

export async function adjustAccount(command: Command, input: ParsedInputOf<Api['adjustAccount']>) {
  const { id = newId(), kind, amount, method, reference, note = '' } = input;
  const account = await lockAccount(command, input.customerId);
  if (await entriesOf(command, account.id).select('id').where('id', '=', id).executeTakeFirst())
    return account;

  if (kind === 'repayment') {
    if (amount > -account.owed) throw new Problem('more_than_in_credit');
    const context = contextOf(command, account.id, input.storeId);
    const payout = recordInHand(command, context, { method, amount, reference }, 'out');
    const told = [payout.reference, note].filter(Boolean).join(' ');
    postToAccount(command, account.id, [{ ...entryFor(payout), id, kind, note: told }]);
  } else {
    if (kind === 'write_off' && amount > account.owed) throw new Problem('more_than_owed');
    const recordedBy = command.actor.userId;
    const change = kind === 'opening' ? amount : -amount;
    postToAccount(command, account.id, [{ id, kind, amount: change, note, recordedBy }]);
  }
  return readAccount(command, account.id);
}

/** Books the opposite of money that was recorded by mistake, in the same store and method. */
async function undoMoney(command: Command, customerId: string, paymentId: string) {
  const { method, amount, reference, storeId, direction } = found(
    (await findPayments(command, [paymentId]))[0],
  );
  if (!isInHand(method)) throw new Problem('not_correctable');
  const money = { method, amount, reference: reference ?? undefined };
  const context = contextOf(command, customerId, storeId);
  return recordInHand(command, context, money, direction === 'in' ? 'out' : 'in').id;
}

export async function reverseEntry(
  command: Command,
  { customerId, entryId, reason }: ParsedInputOf<Api['reverseAccountEntry']>,
) {
  const { id } = await lockAccount(command, customerId);
  const entry = found(
    await entriesOf(command, id).selectAll().where('id', '=', entryId).executeTakeFirst(),
  );
  if (!isReversibleEntry(entry)) throw new Problem('not_correctable');

  const refId = entry.method && entry.refId && (await undoMoney(command, id, entry.refId));
  const reversal = reversalOf(entry, { recordedBy: command.actor.userId, note: reason });
  postToAccount(command, id, [{ ...reversal, kind: 'reversal', refId, method: entry.method }]);
  return readAccount(command, id);
}
