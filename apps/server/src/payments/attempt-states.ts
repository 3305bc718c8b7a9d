import { MINUTE } from '@phone-retail/core';
import type { ChargeOutcome } from '../providers';
import type { PaymentRow } from './tables';

/** Something learnt or decided about an attempt. They may come late, twice or out of order. */
export type AttemptEvent =
  | { type: 'provider_said'; outcome: ChargeOutcome }
  | { type: 'cancel_asked' }
  | { type: 'abandoned' }
  | { type: 'cancelled'; moneyReturned: boolean }
  /** The provider would not cancel, and says that it has the money. */
  | { type: 'cancel_refused'; outcome: Paid };

type Paid = Extract<ChargeOutcome, { status: 'paid' }>;
type Unknown = Extract<ChargeOutcome, { status: 'unknown' }>;
type Change = Partial<Pick<PaymentRow, 'status' | 'failure' | 'cancelling' | 'providerRef'>>;

/** Nobody waits this long at a counter. */
export const GIVE_UP_AFTER = 30 * MINUTE;
/** A charge that the provider has not heard of by now was lost, or never sent by a dying server. */
const LOST_AFTER = MINUTE;

/** Silence is never a reason to cancel: the customer may have paid and left with the goods. */
const isHopeless = ({ needsCancel, noSuchTrade, waitingForBuyer }: Unknown, ageMs: number) =>
  needsCancel ?? (noSuchTrade ? ageMs > LOST_AFTER : waitingForBuyer && ageMs > GIVE_UP_AFTER);

/** Such as one sent under a mistyped merchant number. Only a person can end it. */
export const isStuck = ({ status, cancelling, providerRef }: PaymentRow, ageMs: number) =>
  status === 'pending' && cancelling && providerRef === null && ageMs > GIVE_UP_AFTER;

const isWanted = (payment: PaymentRow, { amount }: Paid) =>
  payment.status === 'pending' && amount === payment.amount;

function afterProviderSaid(
  payment: PaymentRow,
  outcome: ChargeOutcome,
  ageMs: number,
): Change | null {
  // Once a cancel may have been sent, only its answer says where the money is.
  if (payment.cancelling) return null;
  const isPending = payment.status === 'pending';
  if (outcome.status === 'unknown')
    return isPending && isHopeless(outcome, ageMs) ? { cancelling: true } : null;
  if (outcome.status === 'failed')
    return isPending ? { status: 'failed', failure: outcome.reason } : null;
  if (payment.status === 'paid' || payment.status === 'refunded') return null;

  // Money for an attempt that was given up, or not the amount asked, goes back.
  const { providerRef } = outcome;
  return isWanted(payment, outcome)
    ? { status: 'paid', providerRef }
    : { cancelling: true, providerRef };
}

/** How an event changes an attempt of this age, or null if it does not. */
export function changeAfter(
  payment: PaymentRow,
  event: AttemptEvent,
  ageMs: number,
): Change | null {
  switch (event.type) {
    case 'provider_said':
      return afterProviderSaid(payment, event.outcome, ageMs);
    case 'cancel_asked':
      return payment.status === 'pending' && !payment.cancelling ? { cancelling: true } : null;
    case 'abandoned':
      return isStuck(payment, ageMs)
        ? { status: 'failed', failure: 'cancelled', cancelling: false }
        : null;
    case 'cancelled': {
      if (!payment.cancelling) return null;
      const wasPaid = event.moneyReturned || payment.providerRef !== null;
      return { status: wasPaid ? 'refunded' : 'failed', failure: 'cancelled', cancelling: false };
    }
    case 'cancel_refused': {
      const { providerRef } = event.outcome;
      if (!payment.cancelling) return null;
      return isWanted(payment, event.outcome)
        ? { status: 'paid', providerRef, cancelling: false }
        : { providerRef };
    }
  }
}
