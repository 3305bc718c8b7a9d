import * as z from 'zod';
import { Amount, Day, Id, Instant, text } from '../api/fields';
import type { Product } from '../catalog/api';
import type { Fen } from '../money';
import { InHandMethod, MoneyMethod, Reference } from '../payments/api';

export const TradeTerms = z.object({
  creditLimit: Amount,
  /** How long after the goods leave their money is due. */
  termDays: z.int().min(0).max(365),
  /** False once the customer may buy no more. What they owe stays owed. */
  active: z.boolean(),
});
export type TradeTerms = z.output<typeof TradeTerms>;

/** A customer with terms. The id is the customer's. */
export const TradeAccount = TradeTerms.extend({
  id: Id,
  /** Empty once the customer has been erased. */
  name: z.string(),
  /** Below zero, they have paid in advance. */
  owed: z.int(),
  overdue: z.int(),
});
export type TradeAccount = z.output<typeof TradeAccount>;

/** How far `amount` more would take an account past its limit. */
export const overLimitBy = (
  { owed, creditLimit }: Pick<TradeAccount, 'owed' | 'creditLimit'>,
  amount: Fen,
): Fen => Math.max(0, owed + amount - creditLimit);

export const tradePriceOf = (product: Pick<Product, 'wholesalePrice' | 'retailPrice'>): Fen =>
  product.wholesalePrice ?? product.retailPrice;

/** What is entered by hand: a debt from before, one forgiven, and an advance paid back. */
export const AccountAdjustmentKind = z.enum(['opening', 'write_off', 'repayment']);
export type AccountAdjustmentKind = z.output<typeof AccountAdjustmentKind>;

export const AccountAdjustment = z.object({
  kind: AccountAdjustmentKind,
  amount: Amount.min(1),
  /** These two are for a repayment, which is money leaving the store. */
  method: InHandMethod.default('cash'),
  reference: Reference.optional(),
  note: text(200).optional(),
});

export const AccountEntryKind = z.enum([
  'sale',
  'return',
  'payment',
  ...AccountAdjustmentKind.options,
  'moved',
  'reversal',
]);
export type AccountEntryKind = z.output<typeof AccountEntryKind>;

/** As paper and spreadsheets name them. */
export const ACCOUNT_ENTRY_NAMES: Record<AccountEntryKind, string> = {
  sale: '挂账销售',
  return: '退货',
  payment: '收款',
  opening: '期初欠款',
  write_off: '减免',
  repayment: '退还余款',
  moved: '转至其他客户',
  reversal: '冲销',
};

export const AccountEntry = z.object({
  id: Id,
  kind: AccountEntryKind,
  /** What it added to the debt, or took off it. */
  amount: z.int(),
  orderId: Id.nullable(),
  orderNumber: z.string().nullable(),
  dueOn: Day.nullable(),
  method: MoneyMethod.nullable(),
  note: z.string(),
  reversed: z.boolean(),
  recordedBy: Id,
  happenedAt: Instant,
});
export type AccountEntry = z.output<typeof AccountEntry>;

/** A sale is undone by a return. Money that a provider has confirmed did come, and is paid back. */
export const isReversibleEntry = ({ kind, method }: { kind: string; method: string | null }) =>
  (kind === 'payment' || AccountAdjustmentKind.safeParse(kind).success) &&
  (method === null || InHandMethod.safeParse(method).success);

export const MAX_STATEMENT_ENTRIES = 5000;

export const AccountStatement = z.object({
  from: Day,
  to: Day,
  broughtForward: z.int(),
  /** Oldest first. */
  entries: z.array(AccountEntry),
});
export type AccountStatement = z.output<typeof AccountStatement>;
