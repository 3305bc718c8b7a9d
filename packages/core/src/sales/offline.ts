import * as z from 'zod';
import { Id, Instant, LIMITS, Price, requiredText } from '../api/fields';
import { InHandMethod, NewMoney } from '../payments/api';
import { LineRequest, OrderRequest, ReceiptNumber } from './order';
import { isUnitViolation, Violation } from './violations';

/** Queues outlive app versions, so the server reads every format that was ever released. */
export const QUEUE_FORMAT = 1;

const Queued = z.object({
  format: z.literal(QUEUE_FORMAT),
  /** The order's. */
  id: Id,
  number: ReceiptNumber,
  storeId: Id,
  authorId: Id,
  deviceTime: Instant,
});

/** A coupon and points need a connection. */
const QueuedOrder = OrderRequest.omit({ couponId: true, points: true }).extend(Queued.shape);

const MoneyInHand = NewMoney.omit({ authCode: true, instalments: true }).extend({
  id: Id,
  method: InHandMethod,
});

export const QueuedDraft = QueuedOrder;
export type QueuedDraft = z.output<typeof QueuedDraft>;

/** A sale as its receipt shows it, complete enough to book even if the server has lost the product. */
export const QueuedSale = QueuedOrder.extend({
  lines: z
    .array(
      LineRequest.extend({
        name: requiredText(100),
        listPrice: Price,
        passThrough: z.boolean().optional(),
      }),
    )
    .min(1)
    .max(LIMITS.lines),
  /** They add up to the total. Their ids tell a resent sale from a new one. */
  payments: z.array(MoneyInHand).min(1).max(10),
});
export type QueuedSale = z.output<typeof QueuedSale>;

/** One part of a split payment, toward an order that the server has. */
export const QueuedPayment = Queued.extend({ payment: MoneyInHand });
export type QueuedPayment = z.output<typeof QueuedPayment>;

export const FlagKind = z.enum([
  ...Violation.shape.code.options,
  'price_differs',
  'over_limit',
  'below_floor',
  'seller_not_allowed',
  'customer_unknown',
  'device_time',
  /** The order had been paid or voided elsewhere, so this cash was booked as a sale of its own. */
  'order_conflict',
  /** A part payment arrived after its order had been paid, voided or changed. It is owed back. */
  'surplus_payment',
]);
export type FlagKind = z.output<typeof FlagKind>;

export const FlagAction = z.enum(['accept', 'rebind', 'give_back']);

/** A line without a unit has moved no stock, so it cannot merely be accepted. */
export function actionFor(kind: FlagKind): z.output<typeof FlagAction> {
  if (kind === 'surplus_payment') return 'give_back';
  return isUnitViolation(kind) ? 'rebind' : 'accept';
}

/** Something in a paid sale that a manager must look at. */
export const Flag = z.object({
  id: Id,
  kind: FlagKind,
  storeId: Id,
  orderId: Id,
  orderNumber: z.string(),
  orderTotal: z.int(),
  staffId: Id,
  line: z
    .object({
      id: Id,
      productId: Id,
      name: z.string(),
      imei: z.string().nullable(),
      qty: z.int(),
      listPrice: z.int(),
    })
    .nullable(),
  /** For `price_differs`: the price list's price when the sale arrived. */
  currentPrice: z.int().nullable(),
  /** For `surplus_payment`. */
  amount: z.int().nullable(),
  at: Instant,
  settledBy: Id.nullable(),
  settledAt: Instant.nullable(),
  note: z.string(),
});
export type Flag = z.output<typeof Flag>;
