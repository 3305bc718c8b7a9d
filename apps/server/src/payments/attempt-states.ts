import type { CancelOutcome, ChargeOutcome } from '../providers';
import type { PaymentRow } from './tables';

/** Something learnt or decided about an attempt. They may come late, twice or out of order. */
export type AttemptEvent =
  | { type: 'provider_said'; outcome: ChargeOutcome }
  | { type: 'cancel_asked' }
  | { type: 'cancel_answered'; outcome: CancelOutcome };

type Change = Partial<Pick<PaymentRow, 'status' | 'failure' | 'cancelling' | 'providerRef'>>;

function afterProviderSaid(payment: PaymentRow, outcome: ChargeOutcome): Change | null {
  // Once a cancel may have been sent, only its answer says where the money is.
  if (payment.cancelling) return null;
  if (outcome.status === 'unknown')
    return outcome.needsCancel && payment.status === 'pending' ? { cancelling: true } : null;
  if (outcome.status === 'failed') {
    return payment.status === 'pending' ? { status: 'failed', failure: outcome.reason } : null;
  }
  if (payment.status === 'paid' || payment.status === 'refunded') return null;

  // Money for an attempt that was given up, or not the amount asked, goes back by a cancel.
  const wanted = payment.status === 'pending' && outcome.amount === payment.amount;
  const { providerRef } = outcome;
  return wanted ? { status: 'paid', providerRef } : { cancelling: true, providerRef };
}

/** How an event changes an attempt, or null if it does not. */
export function changeAfter(payment: PaymentRow, event: AttemptEvent): Change | null {
  switch (event.type) {
    case 'provider_said':
      return afterProviderSaid(payment, event.outcome);
    case 'cancel_asked':
      return payment.status === 'pending' && !payment.cancelling ? { cancelling: true } : null;
    case 'cancel_answered': {
      if (!payment.cancelling || event.outcome.status === 'unknown') return null;
      const wasPaid = event.outcome.moneyReturned || payment.providerRef !== null;
      return { status: wasPaid ? 'refunded' : 'failed', failure: 'cancelled', cancelling: false };
    }
  }
}
