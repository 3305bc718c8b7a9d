import {
  afterStep,
  can,
  DONE,
  Problem,
  STEP_TAKEN_WITH,
  STEPS_WITH_REASON,
  type Api,
  type ParsedInputOf,
} from '@phone-retail/core';
import { postBalances } from '../balances';
import type { Command } from '../platform';
import { lockClaims, moveClaim, requireOwn } from './records';

export async function stepClaims(
  command: Command,
  { step, claimIds, received, note = '' }: ParsedInputOf<Api['stepSubsidyClaims']>,
) {
  const { actor } = command;
  if (!can(actor, STEP_TAKEN_WITH[step])) throw new Problem('forbidden');
  if (!note && STEPS_WITH_REASON.includes(step))
    throw new Problem('invalid_input', { field: 'note' });
  if (received !== undefined && (step !== 'pay' || claimIds.length > 1))
    throw new Problem('invalid_input', { field: 'received' });

  const claims = requireOwn(command, claimIds, await lockClaims(command, claimIds));
  const postings = claims.flatMap((claim) => {
    const next = afterStep(claim, step, received);
    if (!next) throw new Problem('claim_moved_on');
    return moveClaim(command, claim, next, { recordedBy: actor.userId, note });
  });
  postBalances(command, postings);
  return DONE;
}
