import {
  MAX_STATEMENT_ENTRIES,
  Problem,
  type AccountEntry,
  type Api,
  type Fen,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { isReversed } from '../balances';
import { midnightOf, newestFirst, onDays, readPage, type Command, type Work } from '../platform';
import { readAccount, requireAccountReader } from './accounts';
import { entriesOf } from './ledger';

function describedEntries(work: Work, customerId: string) {
  const refId = sql.ref<string>('balanceEntries.refId');
  const order = work.db.from('orders').where('id', '=', refId);
  const due = work.db.from('dueDates').where('orderId', '=', refId);
  return entriesOf(work, customerId)
    .select(['id', 'amount', 'note', 'recordedBy', 'happenedAt'])
    .select([
      sql<AccountEntry['kind']>`kind`.as('kind'),
      sql<AccountEntry['method']>`method`.as('method'),
      sql<string | null>`case kind when 'sale' then ${due.select('dueOn')} end`.as('dueOn'),
      isReversed.as('reversed'),
      order.select('id').as('orderId'),
      order.select('number').as('orderNumber'),
    ]);
}

export async function listEntries(
  command: Command,
  input: ParsedInputOf<Api['listAccountEntries']>,
) {
  requireAccountReader(command);
  const { id } = await readAccount(command, input.customerId);
  return readPage(describedEntries(command, id), newestFirst('happenedAt'), input);
}

export async function getStatement(
  command: Command,
  { customerId, from, to }: ParsedInputOf<Api['getAccountStatement']>,
) {
  requireAccountReader(command);
  if (to < from) throw new Problem('invalid_input', { field: 'to' });
  const { timeZone } = command.actor;
  const { id } = await readAccount(command, customerId);
  const [{ broughtForward }, entries] = await Promise.all([
    entriesOf(command, id)
      .select(sql<Fen>`coalesce(sum(amount), 0)::bigint`.as('broughtForward'))
      .where('happenedAt', '<', midnightOf(from, timeZone))
      .executeTakeFirstOrThrow(),
    describedEntries(command, id)
      .where(onDays('happenedAt', { from, to }, timeZone))
      .orderBy('happenedAt')
      .orderBy('id')
      .limit(MAX_STATEMENT_ENTRIES + 1)
      .execute(),
  ]);
  if (entries.length > MAX_STATEMENT_ENTRIES) throw new Problem('too_large');
  return { from, to, broughtForward, entries };
}
