import * as z from 'zod';
import { Id, Instant } from '../api/fields';
import type { Order } from '../sales/order';

/**
 * - `waiting`: it goes out once the invoice that it replaces has been red-lettered.
 * - `reversed`: its red letter has been issued.
 * - `withdrawn`: it was replaced without ever being issued.
 */
export const InvoiceStatus = z.enum([
  'waiting',
  'pending',
  'issued',
  'failed',
  'reversed',
  'withdrawn',
]);
export type InvoiceStatus = z.output<typeof InvoiceStatus>;

export const Invoice = z.object({
  id: Id,
  orderId: Id,
  orderNumber: z.string(),
  storeId: Id,
  /** Set on a red letter (红字发票): the blue invoice that it cancels. */
  reverses: Id.nullable(),
  status: InvoiceStatus,
  /** Why a blue invoice no longer stands. Its red letter follows. */
  outdatedBy: z.enum(['return', 'correction']).nullable(),
  /** What whoever corrected it wrote. */
  reason: z.string(),
  buyer: z.object({
    kind: z.enum(['person', 'company']),
    name: z.string(),
    taxNumber: z.string().optional(),
    special: z.boolean().optional(),
    /** Masked. */
    sentTo: z.array(z.string()),
  }),
  /** With tax. Both are negative on a red letter. */
  amount: z.int(),
  tax: z.int(),
  /** The tax bureau's number. */
  number: z.string().nullable(),
  pdfUrl: z.string().nullable(),
  /** The provider's own words on why it failed, or is taking long. */
  note: z.string(),
  /** Null when the buyer asked for it, or a refund brought it about. */
  requestedBy: Id.nullable(),
  createdAt: Instant,
  issuedAt: Instant.nullable(),
});
export type Invoice = z.output<typeof Invoice>;

type Standing = Pick<Invoice, 'reverses' | 'outdatedBy' | 'status'>;

/** The one blue invoice of an order that is meant to stand, whether or not it is issued yet. */
export const currentInvoice = <Each extends Standing>(invoices: readonly Each[]) =>
  invoices.find(({ reverses, outdatedBy }) => !reverses && !outdatedBy);

export function invoiceStatusOf(invoices: readonly Standing[]): Order['invoiceStatus'] {
  const statuses = invoices.map(({ status }) => status);
  if (statuses.includes('failed')) return 'failed';
  if (statuses.includes('pending')) return 'requested';
  return currentInvoice(invoices) ? 'issued' : 'none';
}

/** How long after paying a buyer can ask for the invoice from the receipt. */
export const BUYER_LINK_DAYS = 30;

/** The order's random id is the secret, so a till can print the link with no network. */
export const buyerLink = (serverUrl: string, companyCode: string, orderId: string): string =>
  `${serverUrl}/invoice/${companyCode}/${orderId}`;
