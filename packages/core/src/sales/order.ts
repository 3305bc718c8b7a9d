import * as z from 'zod';
import { Amount, Code, Id, Instant, LIMITS, Percent, Price, Qty, text } from '../api/fields';
import { restricted } from '../api/visibility';
import { Points } from '../customers/points';
import { Payment } from '../payments/api';

export const OrderStatus = z.enum([
  'draft',
  'awaiting_approval',
  'awaiting_payment',
  'paid',
  'refunded',
  'void',
]);
export type OrderStatus = z.output<typeof OrderStatus>;

/** A mall order that nobody in the store has taken up yet. Its cashier and salesperson only stand in. */
export const awaitsPickup = ({ channel, status, revision, payments }: Order): boolean =>
  channel === 'mall' && status === 'awaiting_payment' && revision === 1 && payments.length === 0;

/** Whether an order can still be changed, paid or voided. */
export const isOpen = (status: OrderStatus): boolean =>
  status === 'draft' || status === 'awaiting_approval' || status === 'awaiting_payment';

export const OrderLine = z.object({
  id: Id,
  productId: Id,
  name: z.string(),
  category: z.string(),
  imei: z.string().nullable(),
  /** Null on a paid phone whose IMEI was not free to sell, until a manager rebinds it. */
  unitId: Id.nullable(),
  qty: z.int(),
  gift: z.boolean(),
  /** Money collected for a carrier, which is no revenue. */
  passThrough: z.boolean(),
  /** The carrier business that this line sells. */
  refId: Id.nullable(),
  listPrice: z.int(),
  unitPrice: z.int(),
  lineDiscount: z.int(),
  orderShare: z.int(),
  /** The part of `orderShare` that the coupon and points took off. */
  benefit: z.int(),
  total: z.int(),
  /** Of the whole line. An estimate until the order is paid. */
  cost: restricted('cost.view', z.int()),
});
export type OrderLine = z.output<typeof OrderLine>;

export const Order = z.object({
  id: Id,
  number: z.string(),
  storeId: Id,
  status: OrderStatus,
  channel: z.enum(['till', 'mall', 'wholesale']),
  /** Goes up each time that the lines or prices are written anew. */
  revision: z.int(),
  /** The cashier. */
  staffId: Id,
  salespersonId: Id,
  customerId: Id.nullable(),
  couponId: Id.nullable(),
  note: z.string(),
  subtotal: z.int(),
  /** All that is taken off: on the lines, on the order, by the coupon and by points. */
  discount: z.int(),
  orderDiscount: z.int(),
  couponDiscount: z.int(),
  pointsDiscount: z.int(),
  pointsSpent: z.int(),
  /** Credited when the order is paid. */
  pointsEarned: z.int(),
  total: z.int(),
  /** The request, pending or decided, that covers the order as it stands. */
  approvalId: Id.nullable(),
  invoiceStatus: z.enum(['none', 'requested', 'issued', 'failed']),
  /** The till's own clock, on a sale that it took offline. */
  deviceTime: Instant.nullable(),
  createdAt: Instant,
  paidAt: Instant.nullable(),
  lines: z.array(OrderLine),
  payments: z.array(Payment),
});
export type Order = z.output<typeof Order>;

export const LineRequest = z.object({
  productId: Id,
  qty: Qty,
  /** Any of the unit's codes. */
  imei: Code.nullish(),
  unitPrice: Price.optional(),
  lineDiscount: Amount.optional(),
  discountPct: Percent.optional(),
  gift: z.boolean().optional(),
  refId: Id.nullish(),
});
export type LineRequest = z.output<typeof LineRequest>;

export const ReceiptNumber = z.string().regex(/^[0-9A-Z-]{4,20}$/);

/** What a till says about an order. The server does the pricing. */
export const OrderRequest = z.object({
  lines: z.array(LineRequest).min(1).max(LIMITS.lines),
  /** A typed total, or one rounded down (抹零). A coupon and points come off after it. */
  finalTotal: Amount.optional(),
  salespersonId: Id.optional(),
  customerId: Id.optional(),
  /** These two are the customer's. Points beyond what is left to pay are not spent. */
  couponId: Id.optional(),
  points: Points.optional(),
  note: text(200).optional(),
});
export type OrderRequest = z.output<typeof OrderRequest>;

/** The order that a receipt's QR code names, whatever address surrounds its id. */
export const orderIdIn = (scanned: string): string | undefined =>
  scanned.match(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi)?.at(-1);
