import {
  discountViolations,
  DONE,
  holdsMoney,
  isOpen,
  Problem,
  type OrderSubmission,
} from '@phone-retail/core';
import { loadStaffMember } from '../accounts';
import type { Command, Work } from '../platform';
import { composeOrder, type OwnTerms } from './compose';
import { askForDiscount, carryOverApproval, dropApproval } from './discount-approval';
import { refuseViolations } from './goods';
import { releaseGoods } from './holds';
import { lockOrder, lockOwnOrder, storeOrder, type OpenedOrder } from './orders';

export async function worksAt(work: Work, userId: string, storeId: string): Promise<boolean> {
  const member = await loadStaffMember(work, userId);
  return member !== undefined && member.active && member.storeIds.includes(storeId);
}

function assertEditable(order: OpenedOrder): void {
  if (!isOpen(order.status)) throw new Problem('order_closed');
  if (holdsMoney(order.payments)) throw new Problem('order_has_payments');
}

/** Parks an order, or readies it for payment or approval. The caller stores it. */
export async function submitOrder(
  command: Command,
  asked: OrderSubmission & OwnTerms & { id: string },
  earlier?: OpenedOrder,
) {
  const { actor } = command;
  const { salespersonId = actor.userId } = asked;
  if (salespersonId !== actor.userId && !(await worksAt(command, salespersonId, asked.storeId))) {
    throw new Problem('salesperson_unknown');
  }

  const { order, goods, need } = await composeOrder(
    command,
    { ...asked, staffId: actor.userId },
    earlier,
  );
  const approval = await carryOverApproval(command, order, earlier);
  if (asked.draft) return { order, goods };

  refuseViolations(order, goods);
  if (approval === 'granted') {
    order.status = 'awaiting_payment';
  } else if (discountViolations(need, actor).length === 0) {
    dropApproval(command, order);
    order.status = 'awaiting_payment';
  } else {
    if (approval === 'none') askForDiscount(command, order, need);
    order.status = 'awaiting_approval';
  }
  return { order, goods };
}

export async function saveOrder(command: Command, input: OrderSubmission & { orderId: string }) {
  const earlier = await lockOrder(command, input.orderId);
  if (earlier) {
    if (earlier.storeId !== input.storeId) throw new Problem('forbidden');
    assertEditable(earlier);
    // A till would price it anew, at retail.
    if (earlier.channel === 'wholesale') throw new Problem('order_closed');
  }
  const { order } = await submitOrder(command, { ...input, id: input.orderId }, earlier);
  storeOrder(command, order);
  return order;
}

/** For returns, which gives back the parts that were paid. */
export function voidPartPaid(work: Work, order: OpenedOrder): void {
  releaseGoods(work, order);
  dropApproval(work, order);
  order.status = 'void';
  storeOrder(work, order);
}

function abandon(work: Work, order: OpenedOrder): void {
  assertEditable(order);
  voidPartPaid(work, order);
}

export async function voidOrder(command: Command, { orderId }: { orderId: string }) {
  const order = await lockOwnOrder(command, orderId);
  if (order.status !== 'void') abandon(command, order);
  return order;
}

export async function deleteDraft(command: Command, { orderId }: { orderId: string }) {
  const order = await lockOwnOrder(command, orderId);
  if (order.staffId !== command.actor.userId) throw new Problem('forbidden');
  if (order.status !== 'draft') throw new Problem('order_closed');

  abandon(command, order);
  // An order that a provider has heard of stays on file as void, to explain the provider's bill.
  if (order.payments.length === 0)
    command.db.send(command.db.remove('orders').where('id', '=', orderId));
  return DONE;
}
