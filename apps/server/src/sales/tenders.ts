import {
  amountPaid,
  DEAL_OF_TENDER,
  isTender,
  Problem,
  type NewPayment,
  type TenderMethod,
} from '@phone-retail/core';
import { assertDealOn } from '../deals';
import { recordTender, type PaymentContext, type PaymentRow } from '../payments';
import { found, type Command, type Work } from '../platform';
import type { OpenedOrder } from './orders';

/** The other side of a payment that is no money. `areas.ts` lists one for each such method. */
export interface Tender {
  /** Refuses the payment, or books what it makes owed. It is not yet among the order's payments. */
  take(command: Command, order: OpenedOrder, payment: PaymentRow): Promise<void>;
  /** Undoes `payout.amount` of a payment, on a return or a void. The payout has the payment's `refId`. */
  giveBack(work: Work, payout: PaymentRow): Promise<void>;
}

export type Tenders = Partial<Record<TenderMethod, Tender>>;

/** A return of the piece must be able to carry back all that was paid for it alone. */
function assertFitsLine(order: OpenedOrder, { lineId, amount }: NewPayment): void {
  const line = found(order.lines.find(({ id }) => id === lineId));
  if (line.qty !== 1) throw new Problem('invalid_input', { field: 'lineId' });
  const earlier = amountPaid(order.payments.filter((payment) => payment.lineId === lineId));
  if (earlier + amount > line.total) throw new Problem('line_overpaid');
}

export async function takeTender(
  command: Command,
  tenders: Tenders,
  { order, context }: { order: OpenedOrder; context: PaymentContext },
  asked: NewPayment & { method: TenderMethod },
): Promise<PaymentRow> {
  await assertDealOn(command, DEAL_OF_TENDER[asked.method]);
  if (asked.amount === 0) throw new Problem('payment_mismatch');
  if (asked.lineId) assertFitsLine(order, asked);
  const payment = recordTender(command, context, asked);
  await found(tenders[asked.method]).take(command, order, payment);
  return payment;
}

export async function giveBackTenders(
  work: Work,
  tenders: Tenders,
  payouts: readonly PaymentRow[],
) {
  for (const payout of payouts) {
    if (isTender(payout.method)) await found(tenders[payout.method]).giveBack(work, payout);
  }
}
