import * as z from 'zod';
import { Day, Id, Instant } from '../api/fields';

const MEGABYTE = 1024 * 1024;

export const BILL_LIMITS = {
  fileBytes: 8 * MEGABYTE,
  /** Of a download, and of what a zip holds. */
  textBytes: 20 * MEGABYTE,
  lines: 50_000,
} as const;

/** The providers that publish a daily bill. */
export const BillProvider = z.enum(['wechat', 'alipay']);
export type BillProvider = z.output<typeof BillProvider>;

/** One merchant's day, as its provider saw it. */
export const Bill = z.object({
  id: Id,
  provider: BillProvider,
  merchantId: z.string(),
  /** The store whose own account this is, if it serves one alone. */
  storeId: Id.nullable(),
  /** Cut in Beijing time, as the providers cut it. */
  day: Day,
  /** `empty`: the provider says that it has no bill for the day. */
  status: z.enum(['awaited', 'empty', 'fetched', 'uploaded']),
  /** When the provider was last asked for it. */
  askedAt: Instant.nullable(),
  lineCount: z.int(),
  gross: z.int(),
  refunds: z.int(),
  /** Less the fees that came back with refunds. */
  fees: z.int(),
  /** What the merchant's own promotions at the provider paid for. */
  discounts: z.int(),
  net: z.int(),
  openDifferences: z.int(),
});
export type Bill = z.output<typeof Bill>;

/** A payment or refund on which the bill and the books disagree. */
export const BillDifference = z.object({
  id: Id,
  billId: Id,
  kind: z.enum(['bill_only', 'books_only', 'amount']),
  /** The merchant's number, by which the provider's console finds it. */
  tradeNo: z.string(),
  providerRef: z.string().nullable(),
  /** Both are negative for money that went out. */
  billed: z.int(),
  booked: z.int(),
  at: Instant,
  orderId: Id.nullable(),
  orderNumber: z.string().nullable(),
  refundId: Id.nullable(),
  settledAt: Instant.nullable(),
  settledBy: Id.nullable(),
  note: z.string().nullable(),
});
export type BillDifference = z.output<typeof BillDifference>;
