import {
  discountViolations,
  sameTerms,
  sum,
  type DiscountNeed,
  type DiscountRequest,
} from '@phone-retail/core';
import { findApproval, requestApproval, withdrawApproval, type ApprovalKind } from '../approvals';
import { found, type Work } from '../platform';
import { lockOrder, storeOrder, type OpenedOrder } from './orders';

export function dropApproval(work: Work, order: OpenedOrder): void {
  if (order.approvalId) withdrawApproval(work, order.approvalId, order.storeId);
  order.approvalId = null;
}

/**
 * What is left of the order's earlier clearance now that it has been written anew. A change of
 * products, quantities or prices leaves nothing, and withdraws the request.
 */
export async function carryOverApproval(work: Work, order: OpenedOrder, earlier?: OpenedOrder) {
  if (!earlier || !sameTerms(earlier.lines, order.lines)) {
    dropApproval(work, order);
    return 'none';
  }
  if (earlier.status === 'awaiting_payment') return 'granted';
  const approval = order.approvalId ? await findApproval(work, order.approvalId) : undefined;
  if (approval?.status === 'approved') return 'granted';
  return approval?.status === 'pending' ? 'pending' : 'none';
}

export function askForDiscount(work: Work, order: OpenedOrder, need: DiscountNeed): void {
  const { number, subtotal, discount, total, note } = order;
  const detail: DiscountRequest = {
    type: 'discount',
    need,
    number,
    subtotal,
    discount,
    total,
    note,
    margin: total - sum(order.lines.map((line) => line.cost)),
    lines: order.lines,
  };
  order.approvalId = requestApproval(work, {
    refId: order.id,
    storeId: order.storeId,
    requesterId: order.staffId,
    detail,
  });
}

export const discountApproval: ApprovalKind<'discount'> = {
  raisedWith: 'sales.sell',
  covers: (rights, { need }) => discountViolations(need, rights).length === 0,
  lock: lockOrder,
  async decided(work, approval) {
    const order = found(await lockOrder(work, approval.refId));
    // An order parked in the meantime stays parked, and finds the decision when it is resumed.
    if (order.status === 'awaiting_approval') {
      order.status = approval.status === 'approved' ? 'awaiting_payment' : 'draft';
    }
    storeOrder(work, order);
  },
};
