import {
  isSettlement,
  Problem,
  SETTLEMENTS,
  type Api,
  type Fen,
  type ParsedInputOf,
  type StatementEntry,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { isReversed, postBalances, reversalOf, type Posting } from '../balances';
import { found, newestFirst, newId, readPage, type Command, type Work } from '../platform';
import { readSupplier, requireBuyer } from './suppliers';
import type { ReceiptRow } from './tables';

export interface Debt extends Omit<Posting, 'partyKind' | 'partyId' | 'amount'> {
  kind: StatementEntry['kind'];
  supplierId: string;
  /** Below zero, the company owes that much less. */
  owed: Fen;
}

export function owe(work: Work, debts: readonly Debt[]): void {
  postBalances(
    work,
    debts.map(({ supplierId, owed, ...posting }) => ({
      ...posting,
      partyKind: 'supplier',
      partyId: supplierId,
      amount: -owed,
    })),
  );
  for (const { supplierId } of debts) work.changed('suppliers', supplierId);
}

const OWED_PER_FEN = { purchase: 1, return: -1, opening: 0, trade_in: 0 } as const;

/** What goods worth `cost` on this receipt add to the debt. Opening stock was bought before. */
export function debtFor(
  { id, kind, supplierId }: Pick<ReceiptRow, 'id' | 'kind' | 'supplierId'>,
  cost: Fen,
  entry: Pick<Debt, 'kind' | 'recordedBy' | 'note'>,
): Debt[] {
  return supplierId ? [{ ...entry, supplierId, refId: id, owed: cost * OWED_PER_FEN[kind] }] : [];
}

export const supplierEntries = ({ db }: Work) =>
  db.from('balanceEntries').where('partyKind', '=', 'supplier');

export async function getStatement(command: Command, input: ParsedInputOf<Api['getStatement']>) {
  requireBuyer(command);
  const receipt = command.db.from('stockReceipts').where('id', '=', sql.ref<string>('refId'));
  const entries = supplierEntries(command)
    .select(['id', 'note', 'recordedBy', 'happenedAt'])
    .select([
      sql<StatementEntry['kind']>`kind`.as('kind'),
      sql<StatementEntry['method']>`method`.as('method'),
      sql<Fen>`-amount`.as('amount'),
      isReversed.as('reversed'),
      receipt.select('id').as('receiptId'),
      receipt.select('number').as('receiptNumber'),
    ])
    .where('partyId', '=', input.supplierId);
  return readPage(entries, newestFirst('happenedAt'), input);
}

export async function settleWithSupplier(
  command: Command,
  input: ParsedInputOf<Api['settleWithSupplier']>,
) {
  const { supplierId, kind } = input;
  const { sign, movesMoney } = SETTLEMENTS[kind];
  await readSupplier(command, supplierId);
  owe(command, [
    {
      id: input.id ?? newId(),
      supplierId,
      kind,
      owed: sign * input.amount,
      method: movesMoney ? (input.method ?? 'transfer') : null,
      note: input.note ?? '',
      recordedBy: command.actor.userId,
    },
  ]);
  return readSupplier(command, supplierId);
}

export async function reverseSettlement(
  command: Command,
  { supplierId, entryId, reason }: ParsedInputOf<Api['reverseSettlement']>,
) {
  const entry = found(
    await supplierEntries(command)
      .selectAll()
      .where('id', '=', entryId)
      .where('partyId', '=', supplierId)
      .executeTakeFirst(),
  );
  // What a receipt posted is undone on the receipt, together with its goods.
  if (!isSettlement(entry)) throw new Problem('invalid_input', { field: 'entryId' });

  postBalances(command, [reversalOf(entry, { recordedBy: command.actor.userId, note: reason })]);
  command.changed('suppliers', supplierId);
  return readSupplier(command, supplierId);
}
