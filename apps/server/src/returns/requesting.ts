import {
  amountFor,
  amountPaid,
  mayGrant,
  pendingPayment,
  Problem,
  returnable,
  sum,
  type Api,
  type ParsedInputOf,
  type RefundLine,
} from '@phone-retail/core';
import { requestApproval } from '../approvals';
import { found, newId, type Command } from '../platform';
import { lockOwnOrder, voidPartPaid, type OpenedOrder } from '../sales';
import { composeReplacement, priceReplacement } from './exchanges';
import { grant, type Refunding } from './granting';
import { insertRefund, refundsOf, type OpenedRefund } from './refunds';

type Request = ParsedInputOf<Api['createRefund']>;

function priceLines(
  order: OpenedOrder,
  earlier: readonly OpenedRefund[],
  asked: Request['lines'],
): RefundLine[] {
  const lines: RefundLine[] = [];
  for (const { orderLineId, qty, faulty = false } of asked) {
    const line = found(order.lines.find(({ id }) => id === orderLineId));
    // A line may be named twice, for its sellable and its faulty pieces.
    const left = returnable(line, [...earlier, { status: 'owed', lines }]);
    if (qty > left.qty) throw new Problem('already_returned', { subject: line.name });
    lines.push({
      orderLineId,
      name: line.name,
      imei: line.imei,
      qty,
      faulty,
      amount: amountFor(qty, left),
    });
  }
  return lines;
}

/** The customer has gone after paying a part. The order is void at once; the money waits for approval. */
function giveUp(command: Command, order: OpenedOrder, earlier: readonly OpenedRefund[]) {
  if (pendingPayment(order.payments)) throw new Problem('payment_pending');
  const amount = amountPaid(order.payments);
  const isUnderWay = earlier.some(({ status }) => status !== 'rejected');
  if (order.paidAt || amount === 0 || isUnderWay) throw new Problem('order_not_refundable');
  voidPartPaid(command, order);
  return amount;
}

export async function createRefund(command: Command, refunding: Refunding, input: Request) {
  const order = await lockOwnOrder(command, input.orderId);
  const earlier = await refundsOf(command, order.id);
  const repeated = earlier.find(({ id }) => id === input.id);
  if (repeated) return repeated;
  if (input.lines.length > 0 ? !order.paidAt : input.exchangeFor)
    throw new Problem('order_not_refundable');

  const lines = priceLines(order, earlier, input.lines);
  const amount =
    lines.length > 0 ? sum(lines.map((line) => line.amount)) : giveUp(command, order, earlier);
  const { exchangeFor, reason = '', id = newId() } = input;
  const { storeId, number: orderNumber } = order;
  const requesterId = command.actor.userId;
  const replacement = exchangeFor
    ? await priceReplacement(command, order, lines, exchangeFor)
    : null;
  const approvalId = mayGrant(command.actor, replacement)
    ? null
    : requestApproval(command, {
        refId: id,
        storeId,
        requesterId,
        detail: { type: 'refund', orderNumber, amount, reason, lines, replacement },
      });

  const row = {
    id,
    orderId: order.id,
    orderNumber,
    storeId,
    status: 'awaiting_approval' as const,
    amount,
    reason,
    requestedBy: requesterId,
    approvalId,
    replacement,
    createdAt: command.now,
    grantedAt: null,
  };
  const refund = insertRefund(command, row, lines);
  if (!approvalId)
    await grant(command, refunding, { order, refund, refunds: [...earlier, refund] });
  // So that nobody is asked to approve goods that are not there.
  else if (replacement) await composeReplacement(command, order, requesterId, replacement);
  return refund;
}
