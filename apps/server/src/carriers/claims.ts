import {
  DONE,
  normalizeCode,
  Problem,
  readCustomerQuery,
  type Api,
  type CarrierClaimStatus,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { hashPhone } from '../customers';
import { anyOf, found, newestFirst, readPage, type Command, type Work } from '../platform';
import { postToCarriers } from './ledger';
import { lockStatements, rematch } from './statements';
import { addSubscribers, openMobile } from './subscribers';

const statusOfClaim = sql<CarrierClaimStatus>`case
  when stated = expected then 'matched'
  when stated = 0 then 'awaited'
  when stated < expected then 'short'
  else 'over' end`;

const claimsOf = ({ db }: Work, carrierId: string) =>
  db.from('carrierClaims').where('carrierId', '=', carrierId);

function searched(work: Work, carrierId: string, typed: string) {
  const claims = claimsOf(work, carrierId);
  if (typed === '') return claims;
  const query = readCustomerQuery(typed);
  if (query.by === 'name') {
    const orders = work.db.from('orders').select('id').where('number', '=', normalizeCode(typed));
    return claims.where('orderId', 'in', orders);
  }
  const subscribers = work.db.from('subscribers').select('id');
  return claims.where(
    'subscriberId',
    'in',
    query.by === 'phone'
      ? subscribers.where('mobileHash', '=', hashPhone(work, query.phone))
      : subscribers.where('lastDigitsHash', '=', hashPhone(work, query.digits)),
  );
}

export async function listClaims(work: Work, input: ParsedInputOf<Api['listCarrierClaims']>) {
  const { db } = work;
  let query = searched(work, input.carrierId, input.q ?? '')
    .selectAll()
    .select([
      statusOfClaim.as('status'),
      db
        .from('orders')
        .select('number')
        .where('id', '=', sql.ref<string>('orderId'))
        .as('orderNumber'),
      db
        .from('subscribers')
        .select('sealed')
        .where('id', '=', sql.ref<string>('subscriberId'))
        .as('sealed'),
    ]);
  if (input.status) query = query.where(statusOfClaim, '=', input.status);
  const { items, nextCursor } = await readPage(query, newestFirst('at'), input);
  return {
    items: items.map(({ sealed, ...claim }) => ({
      ...claim,
      mobile: sealed && openMobile(work, sealed),
    })),
    nextCursor,
  };
}

export async function correctMobile(
  work: Work,
  { carrierId, carrierClaimId: claimId, mobile }: ParsedInputOf<Api['correctClaimMobile']>,
) {
  const { db } = work;
  lockStatements(work, carrierId);
  const { subscriberId: formerId } = found(
    await claimsOf(work, carrierId)
      .select('subscriberId')
      .where('id', '=', claimId)
      .executeTakeFirst(),
  );
  // A contract phone's subsidy shares its plan's number.
  const [subscriberId = null] = addSubscribers(work, [mobile]);
  const claims = db.update('carrierClaims').set({ subscriberId });
  db.send(
    formerId ? claims.where('subscriberId', '=', formerId) : claims.where('id', '=', claimId),
  );
  await rematch(work, carrierId, mobile);
  work.changed('carriers', carrierId);
  return DONE;
}

export async function acceptStated(
  command: Command,
  { carrierId, claims: seen, reason }: ParsedInputOf<Api['acceptStatedAmounts']>,
) {
  const { db } = command;
  const ids = seen.map(({ id }) => id);
  lockStatements(command, carrierId);
  const claims = await claimsOf(command, carrierId)
    .selectAll()
    .where('id', '=', anyOf(ids))
    .orderBy('id')
    .forUpdate()
    .execute();
  const byId = new Map(claims.map((claim) => [claim.id, claim]));
  for (const { id, expected, stated } of seen) {
    const claim = found(byId.get(id));
    // A claim that agrees by now was accepted by a request whose reply was lost.
    const isAsSeen = claim.stated === stated && [expected, stated].includes(claim.expected);
    if (!isAsSeen) throw new Problem('carrier_claim_changed');
  }

  db.send(
    db
      .update('carrierClaims')
      .set({ expected: sql.ref('stated') })
      .where('id', '=', anyOf(ids)),
  );
  postToCarriers(
    command,
    claims.map(({ id, expected, stated }) => ({
      partyId: carrierId,
      kind: 'difference',
      amount: stated - expected,
      refId: id,
      note: reason,
      recordedBy: command.actor.userId,
    })),
  );
  return DONE;
}
