import {
  can,
  DECIDED_WITH,
  Problem,
  type Approval,
  type Decision,
  type Rights,
} from '@phone-retail/core';
import { found, type Command } from '../platform';
import type { ApprovalKind, ApprovalKinds } from './kinds';
import { findApproval } from './requests';
import { announceJob } from './robots';

interface Decider extends Rights {
  id: string;
  storeIds: readonly string[];
}

/** A request that the caller may read: one of their stores', of a type that they raise or decide. */
export async function readApproval(command: Command, kinds: ApprovalKinds, id: string) {
  const approval = found(await findApproval(command, id));
  command.stores.require(approval.storeId);
  const { raisedWith } = kinds[approval.type];
  if (!can(command.actor, raisedWith) && !can(command.actor, DECIDED_WITH[approval.type])) {
    throw new Problem('forbidden');
  }
  return approval;
}

export async function decide(
  command: Command,
  kinds: ApprovalKinds,
  decider: Decider,
  { approvalId, status, note = '' }: Decision & { approvalId: string },
): Promise<Approval> {
  const request = await readApproval(command, kinds, approvalId);
  const kind = kinds[request.type] as ApprovalKind;
  if (!can(decider, DECIDED_WITH[request.type]) || !decider.storeIds.includes(request.storeId)) {
    throw new Problem('forbidden');
  }
  if (status === 'approved' && !kind.covers(decider, request.detail)) {
    throw new Problem('beyond_own_limit');
  }

  await kind.lock(command, request.refId);
  const approval = await command.db
    .update('approvals')
    .set({ status, note, approverId: decider.id, decidedAt: command.now })
    .where('id', '=', approvalId)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirst();
  if (!approval) throw new Problem('approval_closed');

  command.changed('approvals', approvalId, approval.storeId);
  command.enqueue(announceJob, { id: approvalId, status });
  await kind.decided(command, approval);
  return approval;
}
