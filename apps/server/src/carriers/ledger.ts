import {
  isCarrierSettlement,
  Problem,
  type Api,
  type CarrierEntryKind,
  type CarrierSettlementKind,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { isReversed, postBalances, reversalOf, type Posting } from '../balances';
import { found, newestFirst, newId, readPage, type Command, type Work } from '../platform';
import { readCarrier } from './carriers';

export interface CarrierPosting extends Omit<Posting, 'partyKind'> {
  kind: CarrierEntryKind;
}

/** `refId` is the claim, on all but what is entered by hand. */
export function postToCarriers(work: Work, postings: readonly CarrierPosting[]): void {
  postBalances(
    work,
    postings.map((posting) => ({ ...posting, partyKind: 'carrier' })),
  );
  for (const { partyId } of postings) work.changed('carriers', partyId);
}

const entriesOf = ({ db }: Work, carrierId: string) =>
  db.from('balanceEntries').where('partyKind', '=', 'carrier').where('partyId', '=', carrierId);

export function listEntries(work: Work, input: ParsedInputOf<Api['listCarrierEntries']>) {
  const orderId = work.db
    .from('carrierClaims')
    .select('orderId')
    .where('id', '=', sql.ref<string>('balanceEntries.refId'));
  const entries = entriesOf(work, input.carrierId)
    .select(['id', 'amount', 'note', 'recordedBy', 'happenedAt'])
    .select([
      sql<CarrierEntryKind>`kind`.as('kind'),
      isReversed.as('reversed'),
      orderId.as('orderId'),
      work.db.from('orders').select('number').where('id', '=', orderId).as('orderNumber'),
    ]);
  return readPage(entries, newestFirst('happenedAt'), input);
}

const SIGNS: Record<CarrierSettlementKind, 1 | -1> = {
  received: -1,
  remitted: 1,
  opening_claim: 1,
  opening_debt: -1,
};

export async function settleWithCarrier(
  command: Command,
  input: ParsedInputOf<Api['settleWithCarrier']>,
) {
  const { id = newId(), carrierId, kind, amount, note = '' } = input;
  command.db.lockName(id);
  const carrier = await readCarrier(command, carrierId);
  if (await entriesOf(command, carrierId).select('id').where('id', '=', id).executeTakeFirst())
    return carrier;
  const recordedBy = command.actor.userId;
  postToCarriers(command, [
    { id, partyId: carrierId, kind, amount: SIGNS[kind] * amount, note, recordedBy },
  ]);
  return readCarrier(command, carrierId);
}

export async function reverseEntry(
  command: Command,
  { carrierId, entryId, reason }: ParsedInputOf<Api['reverseCarrierEntry']>,
) {
  const entry = found(
    await entriesOf(command, carrierId).selectAll().where('id', '=', entryId).executeTakeFirst(),
  );
  if (!isCarrierSettlement(entry)) throw new Problem('not_correctable');
  const reversal = reversalOf(entry, { recordedBy: command.actor.userId, note: reason });
  postToCarriers(command, [{ ...reversal, kind: 'reversal' }]);
  return readCarrier(command, carrierId);
}
