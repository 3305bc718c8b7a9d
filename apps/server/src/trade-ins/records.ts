import {
  maskIdNumber,
  normalizeCode,
  type Api,
  type Fen,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { postBalances, type Posting } from '../balances';
import { matching } from '../customers';
import { paymentsFor } from '../payments';
import { anyOf, found, newestFirst, readPage, type Command, type Work } from '../platform';
import type { TradeInRow } from './tables';

export const owed = sql<Fen>`coalesce((select -amount from balances where party_id = trade_ins.id), 0)`;

const tradeIns = ({ db }: Work) =>
  db
    .from('tradeIns')
    .selectAll()
    .select([
      owed.as('owed'),
      sql<string>`(select name from customers where id = customer_id)`.as('customerName'),
    ]);

const findTradeIn = (work: Work, id: string) =>
  tradeIns(work).where('id', '=', id).executeTakeFirst();

/** Locks the id rather than the row, since two tries may both be about to create it. */
export function lockTradeIn(work: Work, id: string) {
  work.db.lockName(id);
  return findTradeIn(work, id);
}

export async function lockOwnTradeIn(command: Command, id: string) {
  const tradeIn = found(await lockTradeIn(command, id));
  command.stores.require(tradeIn.storeId);
  return tradeIn;
}

export function writeTradeIn(
  work: Work,
  { id, storeId }: TradeInRow,
  change: Partial<TradeInRow>,
): void {
  work.db.send(work.db.update('tradeIns').set(change).where('id', '=', id));
  work.changed('tradeIns', id, storeId);
}

/** Below zero, the seller is owed that much more. */
export function postToSeller(
  work: Work,
  { id, storeId }: TradeInRow,
  entry: Omit<Posting, 'partyKind' | 'partyId'>,
): void {
  postBalances(work, [{ ...entry, partyKind: 'trade_in', partyId: id }]);
  work.changed('tradeIns', id, storeId);
}

export async function getTradeIn(command: Command, { tradeInId }: { tradeInId: string }) {
  const { db, services, companyId } = command;
  const tradeIn = found(await findTradeIn(command, tradeInId));
  command.stores.require(tradeIn.storeId);
  const paidToward = db.from('payments').select('subjectId').where('refId', '=', tradeInId);
  const [payouts, orders] = await Promise.all([
    paymentsFor(command, [tradeInId]),
    db
      .from('orders')
      .select(['id', 'number'])
      .where('id', 'in', paidToward)
      .orderBy('createdAt')
      .execute(),
  ]);
  const idNumber = tradeIn.idNumber && (services.vault.open(companyId, tradeIn.idNumber) as string);
  return { ...tradeIn, payouts, orders, maskedIdNumber: idNumber && maskIdNumber(idNumber) };
}

export function listTradeIns(command: Command, input: ParsedInputOf<Api['listTradeIns']>) {
  const { storeId, customerId, only, q } = input;
  let query = tradeIns(command).where('storeId', '=', anyOf(command.stores.covering(storeId)));
  if (customerId) query = query.where('customerId', '=', customerId);
  if (only) query = query.where(owed, '>', 0);
  if (q) {
    const code = normalizeCode(q);
    const sellers = matching(command, q).select('id');
    query = query.where((eb) =>
      eb('number', '=', code).or('imei', '=', code).or('customerId', 'in', sellers),
    );
  }
  return readPage(query, newestFirst('createdAt'), input);
}
