import { isInHand, pendingPayment, Problem, type NewMoney } from '@phone-retail/core';
import { FollowUp, runWork, type Work } from '../platform';
import type { Attempts } from './attempts';
import { loadPayment, paymentsFor, recordInHand, type PaymentContext } from './records';
import { subjectOf } from './subjects';
import type { PaymentRow } from './tables';

/**
 * Takes money toward something that is no order. The subject hears of it, now or once the provider
 * has answered. `description` is what the customer reads on their wallet's bill.
 */
export async function collect(
  work: Work,
  attempts: Attempts,
  context: PaymentContext,
  asked: NewMoney,
  description: string,
): Promise<PaymentRow | FollowUp<PaymentRow>> {
  const subject = subjectOf(attempts.subjects, context);
  await subject.lock(work);
  const earlier = (await paymentsFor(work, [context.subjectId])).filter(
    ({ direction }) => direction === 'in',
  );
  const repeated = earlier.find(({ id }) => id === asked.id);
  if (repeated) return repeated;
  if (pendingPayment(earlier)) throw new Problem('payment_pending');
  if (asked.amount === 0) throw new Problem('payment_mismatch');

  const { payment, charge } = isInHand(asked.method)
    ? { payment: recordInHand(work, context, asked), charge: null }
    : await attempts.open(work, context, asked, description);
  await subject.paymentChanged(work);
  if (!charge) return payment;

  const { services, companyId } = work;
  return new FollowUp(payment, async () => {
    await charge();
    return runWork(services, companyId, (later) => loadPayment(later, payment.id));
  });
}
