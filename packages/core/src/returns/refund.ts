import * as z from 'zod';
import { Id, Instant } from '../api/fields';
import { sum, type Fen } from '../money';
import { Payment } from '../payments/api';
import { Replacement } from './exchange';

export const RefundLine = z.object({
  /** Null for goods sold before the shop used this system. */
  orderLineId: Id.nullable(),
  name: z.string(),
  imei: z.string().nullable(),
  qty: z.int(),
  /** It comes back as faulty stock, which cannot be sold. */
  faulty: z.boolean(),
  amount: z.int(),
});
export type RefundLine = z.output<typeof RefundLine>;

/** `owed`: the goods are back, and some of the money is not yet. */
export const RefundStatus = z.enum(['awaiting_approval', 'rejected', 'owed', 'refunded']);
export type RefundStatus = z.output<typeof RefundStatus>;

export const Refund = z.object({
  id: Id,
  /** For a sale from before the shop used this system: null, and the old receipt's number if any. */
  orderId: Id.nullable(),
  orderNumber: z.string(),
  storeId: Id,
  status: RefundStatus,
  amount: z.int(),
  reason: z.string(),
  requestedBy: Id,
  approvalId: Id.nullable(),
  createdAt: Instant,
  /** When it was granted, which is the day it counts on. */
  grantedAt: Instant.nullable(),
  lines: z.array(RefundLine),
  /** On an exchange: what the customer takes instead. The order exists once the refund is granted. */
  replacement: Replacement.nullable(),
  /** One for each payment that it draws on. A failed one is still owed. */
  payouts: z.array(Payment),
});
export type Refund = z.output<typeof Refund>;

export const RefundRequest = Refund.pick({
  orderNumber: true,
  amount: true,
  reason: true,
  lines: true,
  replacement: true,
}).extend({
  type: z.literal('refund'),
});
export type RefundRequest = z.output<typeof RefundRequest>;

interface Portion {
  qty: number;
  amount: Fen;
}

/** What is left to return of a line. A request that is still waiting holds its part. */
export function returnable(
  line: { id: string; qty: number; total: Fen },
  refunds: readonly Pick<Refund, 'status' | 'lines'>[],
): Portion {
  const taken = refunds
    .filter(({ status }) => status !== 'rejected')
    .flatMap(({ lines }) => lines.filter(({ orderLineId }) => orderLineId === line.id));
  return {
    qty: line.qty - sum(taken.map(({ qty }) => qty)),
    amount: line.total - sum(taken.map(({ amount }) => amount)),
  };
}

/** Rounded down, and the last piece takes what is left, so the pieces add up to what was paid. */
export const amountFor = (qty: number, left: Portion): Fen =>
  qty === 0 ? 0 : Number((BigInt(left.amount) * BigInt(qty)) / BigInt(left.qty));

/** Splits a refund over what each payment still holds, the latest first. */
export function drawOn<Source extends { left: Fen }>(sources: readonly Source[], amount: Fen) {
  let wanted = amount;
  return [...sources].reverse().flatMap((source) => {
    const drawn = Math.min(source.left, wanted);
    wanted -= drawn;
    return drawn > 0 ? { source, amount: drawn } : [];
  });
}

/** The payments made for the returned pieces alone, and those that every line shares. With no lines, all goes back. */
export function splitPayments<Paid extends Pick<Payment, 'lineId'>>(
  payments: readonly Paid[],
  returned: readonly Pick<RefundLine, 'orderLineId'>[],
) {
  const comesBack = (lineId: string) =>
    returned.length === 0 || returned.some(({ orderLineId }) => orderLineId === lineId);
  return {
    forThese: payments.filter(({ lineId }) => lineId !== null && comesBack(lineId)),
    shared: payments.filter(({ lineId }) => lineId === null),
  };
}
