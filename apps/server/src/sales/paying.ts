import {
  amountDue,
  awaitsPickup,
  isInHand,
  isProvider,
  isTender,
  pendingPayment,
  Problem,
  sum,
  type Api,
  type NewPayment,
  type ParsedInputOf,
} from '@phone-retail/core';
import { companyTimeZone } from '../accounts';
import { recordInHand, type PaymentContext, type PaymentSubject } from '../payments';
import { FollowUp, found, newId, runWork, type Command } from '../platform';
import { assertBenefitsFree } from './benefits';
import { settleOrHold } from './complete';
import type { OwnTerms } from './compose';
import { submitOrder } from './editing';
import type { Checkout, SaleEffect } from './effects';
import { bindLines, lockGoods, refuseViolations, type Goods } from './goods';
import { findOrder, lockOrder, lockOwnOrder, storeOrder, type OpenedOrder } from './orders';
import { takeTender } from './tenders';

export const paymentContextOf = (order: OpenedOrder, at: string): PaymentContext => ({
  subjectType: 'order',
  subjectId: order.id,
  storeId: order.storeId,
  takenBy: order.staffId,
  at,
});

const needsProvider = (payment: NewPayment) => isProvider(payment.method);

function assertPayable(
  order: OpenedOrder,
  payments: readonly NewPayment[],
  revision = order.revision,
): void {
  if (order.status !== 'awaiting_payment') throw new Problem('order_not_payable');
  if (order.revision !== revision) throw new Problem('order_changed');
  const attempts = payments.filter(needsProvider);
  if (pendingPayment(order.payments) || attempts.length > 1) throw new Problem('payment_pending');

  const due = amountDue(order);
  const offered = sum(payments.map((payment) => payment.amount));
  if (offered > due || (offered === 0 && due > 0)) throw new Problem('payment_mismatch');
}

/** `goods` is absent when the order holds its goods from an earlier attempt. */
async function takePayments(
  command: Command,
  { attempts, tenders, effects }: Checkout,
  { order, goods }: { order: OpenedOrder; goods?: Goods },
  payments: readonly NewPayment[],
) {
  const { actor, now, services, companyId } = command;
  order.staffId = actor.userId;
  if (awaitsPickup(order)) order.salespersonId = actor.userId;
  const context = paymentContextOf(order, now);
  for (const asked of payments) {
    const { method } = asked;
    if (isInHand(method)) order.payments.push(recordInHand(command, context, asked));
    if (isTender(method))
      order.payments.push(
        await takeTender(command, tenders, { order, context }, { ...asked, method }),
      );
  }

  const scanned = payments.find(needsProvider);
  const attempt = scanned && (await attempts.open(command, context, scanned, describe(order)));
  if (attempt) order.payments.push(attempt.payment);

  await settleOrHold(command, order, { paidAt: now, timeZone: actor.timeZone, effects, goods });
  if (!attempt) return order;

  return new FollowUp(order, async () => {
    await attempt.charge();
    return found(await runWork(services, companyId, (work) => findOrder(work, order.id)));
  });
}

/** What the customer reads on their wallet's bill. */
function describe({ lines, number }: OpenedOrder): string {
  return `${lines[0]?.name ?? ''}${lines.length > 1 ? ' 等' : ''} ${number}`;
}

export async function createOrder(
  command: Command,
  checkout: Checkout,
  { id, payments = [], ...asked }: ParsedInputOf<Api['createOrder']> & OwnTerms,
) {
  if (id && (await lockOrder(command, id))) throw new Problem('already_exists');
  const submitted = await submitOrder(command, { ...asked, id: id ?? newId() });
  const { order } = submitted;
  if (payments.length === 0 || order.status !== 'awaiting_payment') {
    storeOrder(command, order);
    return order;
  }
  assertPayable(order, payments);
  await assertBenefitsFree(command, order);
  return takePayments(command, checkout, submitted, payments);
}

export async function payOrder(
  command: Command,
  checkout: Checkout,
  { orderId, acceptShortStock, revision, ...payment }: ParsedInputOf<Api['payOrder']>,
) {
  const order = await lockOwnOrder(command, orderId);
  if (order.payments.some(({ id }) => id === payment.id)) return order;
  assertPayable(order, [payment], revision);
  await assertBenefitsFree(command, order);
  if (order.heldUntil) return takePayments(command, checkout, { order }, [payment]);

  const goods = await lockGoods(command, order, order.lines);
  order.acceptsShortStock ||= acceptShortStock ?? false;
  refuseViolations(order, goods);
  bindLines(order, goods);
  return takePayments(command, checkout, { order, goods }, [payment]);
}

export const orderPayments = (effects: readonly SaleEffect[]): PaymentSubject => ({
  lock: lockOrder,
  async paymentChanged(work, orderId) {
    const order = found(await findOrder(work, orderId));
    if (order.status !== 'awaiting_payment' || !order.heldUntil) return storeOrder(work, order);
    await settleOrHold(work, order, {
      effects,
      paidAt: work.now,
      timeZone: await companyTimeZone(work),
    });
  },
});
