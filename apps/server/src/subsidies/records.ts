import { entriesOfClaim, isAmendable, Problem, type ClaimStanding } from '@phone-retail/core';
import type { Posting } from '../balances';
import { anyOf, found, type Command, type Work } from '../platform';
import type { ClaimRow } from './tables';

const claimsAmong = ({ db }: Work, ids: readonly string[]) =>
  db.from('subsidyClaims').selectAll().where('id', '=', anyOf(ids)).orderBy('id');

export const lockClaims = (work: Work, ids: readonly string[]): Promise<ClaimRow[]> =>
  claimsAmong(work, ids).forNoKeyUpdate().execute();

/** Refuses unless all that were asked for exist and belong to the caller's stores. */
export function requireOwn<Claim extends Pick<ClaimRow, 'storeId'>>(
  { stores }: Command,
  ids: readonly string[],
  claims: Claim[],
): Claim[] {
  if (claims.length < new Set(ids).size) throw new Problem('not_found');
  for (const { storeId } of claims) stores.require(storeId);
  return claims;
}

export const loadOwnClaim = async (command: Command, id: string): Promise<ClaimRow> =>
  found(requireOwn(command, [id], await claimsAmong(command, [id]).execute())[0]);

export async function lockAmendableClaim(command: Command, id: string): Promise<ClaimRow> {
  const claim = found(requireOwn(command, [id], await lockClaims(command, [id]))[0]);
  if (!isAmendable(claim.status)) throw new Problem('claim_moved_on');
  return claim;
}

export function writeClaim(work: Work, { id, storeId }: ClaimRow, change: Partial<ClaimRow>): void {
  work.db.send(work.db.update('subsidyClaims').set(change).where('id', '=', id));
  work.changed('subsidies', id, storeId);
}

/** Moves a locked claim, and returns the postings that bring the office's account in step. */
export function moveClaim(
  work: Work,
  claim: ClaimRow,
  next: ClaimStanding,
  by: Pick<Posting, 'recordedBy'> & { note: string },
): Posting[] {
  const { status, batchId, received } = next;
  writeClaim(work, claim, { status, batchId, received, note: by.note });

  const [before, now] = [entriesOfClaim(claim), entriesOfClaim(next)];
  const kinds = Object.keys(now) as (keyof typeof now)[];
  return kinds.map((kind) => ({
    ...accountOf(claim),
    ...by,
    kind,
    amount: now[kind] - before[kind],
  }));
}

export const accountOf = ({ id, schemeId }: ClaimRow) =>
  ({ partyKind: 'subsidy_office', partyId: schemeId, refId: id }) as const;
