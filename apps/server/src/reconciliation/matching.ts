import { sum, type BillDifference } from '@phone-retail/core';
import type { PaymentRow } from '../payments';
import type { BillLine } from '../providers';
import { billDayOf, CLOCK_SLACK } from './days';
import type { BillLineRow } from './tables';

/** A payment or payout of ours, as far as matching cares. */
export interface Booked extends Pick<
  PaymentRow,
  'direction' | 'status' | 'amount' | 'providerRef' | 'at'
> {
  /** When its last ledger entry happened. The provider moved the money no later. */
  movedAt: string | null;
}

export type Finding = Pick<
  BillDifference,
  'billId' | 'kind' | 'tradeNo' | 'providerRef' | 'billed' | 'booked' | 'at'
>;

/**
 * The number under which a line is held against the books. A reversal goes with its payment, so
 * that the two cancel out. A refund that we did not make stands by itself.
 */
export function matchNoOf(
  { kind, tradeNo, refundNo }: BillLine,
  ours: ReadonlyMap<string, Pick<PaymentRow, 'direction' | 'status'>>,
): string {
  if (kind === 'payment') return tradeNo;
  if (refundNo && ours.get(refundNo)?.direction === 'out') return refundNo;
  const payment = ours.get(tradeNo);
  const isReversal = payment ? payment.status !== 'paid' : !refundNo;
  return isReversal ? tradeNo : `${tradeNo} ${refundNo ?? ''}`;
}

const bookedAmount = (ours: Booked | undefined) => {
  if (ours?.status !== 'paid') return 0;
  return ours.direction === 'in' ? ours.amount : -ours.amount;
};

/**
 * Holds one number's lines, from whichever days, against the books. Null if they agree, or if the
 * bill that would tell has not come yet.
 */
export function compare(
  matchNo: string,
  lines: readonly BillLineRow[],
  ours: Booked | undefined,
  billIdsByDay: ReadonlyMap<string, string>,
): Finding | null {
  const billed = sum(lines.map(({ amount }) => amount));
  const booked = bookedAmount(ours);
  if (billed === booked) return null;

  const lastPossibleBill = ours?.movedAt && billIdsByDay.get(billDayOf(ours.movedAt, CLOCK_SLACK));
  const line = lines.at(-1);
  if (line) {
    const awaitsItsReversal = ours?.status === 'refunded' && !lastPossibleBill;
    if (awaitsItsReversal) return null;
    const { billId, tradeNo, providerRef, at } = line;
    const kind = booked === 0 ? 'bill_only' : 'amount';
    return { billId, kind, tradeNo, providerRef, billed, booked, at };
  }

  if (!ours || !lastPossibleBill) return null;
  const { providerRef, at } = ours;
  const billId = lastPossibleBill;
  return { billId, kind: 'books_only', tradeNo: matchNo, providerRef, billed, booked, at };
}
