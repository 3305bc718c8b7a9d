import {
  adjustmentSign,
  asPickedLine,
  can,
  PickedItem,
  Problem,
  shownToApprover,
  type Api,
  type ParsedInputOf,
} from '@phone-retail/core';
import { requestApproval, withdrawApproval, type ApprovalKind } from '../approvals';
import { found, newId, randomCode, type Command } from '../platform';
import { findAdjustment, insertAdjustment, lockAdjustment, updateAdjustment } from './adjustments';
import { pickForAdjustment, post, valueOf } from './posting';

export async function createAdjustment(
  command: Command,
  input: ParsedInputOf<Api['createAdjustment']>,
) {
  const { id = newId(), storeId, kind, note = '' } = input;
  const repeated = await lockAdjustment(command, id);
  if (repeated) {
    command.stores.require(repeated.storeId);
    return repeated;
  }

  const items = await pickForAdjustment(command, input, input.lines);
  const number = `TZ${randomCode(7)}`;
  const requesterId = command.actor.userId;
  const goods = shownToApprover(items, adjustmentSign(kind));
  const approvalId = can(command.actor, 'stock.approve')
    ? null
    : requestApproval(command, {
        refId: id,
        storeId,
        requesterId,
        detail: { type: 'adjustment', kind, number, note, ...goods },
      });
  const adjustment = insertAdjustment(command, {
    id,
    number,
    storeId,
    kind,
    status: 'awaiting_approval',
    lines: items.map((item) => PickedItem.parse(item)),
    value: valueOf(items),
    note,
    requestedBy: requesterId,
    approvalId,
    createdAt: command.now,
    postedAt: null,
  });
  if (!approvalId) await post(command, adjustment, items);
  return adjustment;
}

export async function cancelAdjustment(
  command: Command,
  { adjustmentId }: { adjustmentId: string },
) {
  const adjustment = found(await lockAdjustment(command, adjustmentId));
  const { storeId, status, approvalId } = adjustment;
  command.stores.require(storeId);
  if (status !== 'awaiting_approval' || !approvalId) throw new Problem('adjustment_closed');
  withdrawApproval(command, approvalId, storeId);
  updateAdjustment(command, adjustment, { status: 'cancelled' });
  return adjustment;
}

export const adjustmentApproval: ApprovalKind<'adjustment'> = {
  raisedWith: 'stock.count',
  covers: () => true,
  lock: lockAdjustment,
  async decided(work, { refId, status }) {
    const adjustment = found(await findAdjustment(work, refId));
    if (status !== 'approved') return updateAdjustment(work, adjustment, { status: 'rejected' });
    // Picked afresh: if the goods have been sold or moved meanwhile, the approval is refused.
    const items = await pickForAdjustment(work, adjustment, adjustment.lines.map(asPickedLine));
    await post(work, adjustment, items);
  },
};
