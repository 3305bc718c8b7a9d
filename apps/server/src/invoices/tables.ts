import type { Invoice, InvoiceAccount, InvoiceLine, Taxation } from '@phone-retail/core';
import type { JSONColumnType } from 'kysely';
import type { CompanyRow } from '../platform';

export interface InvoiceRow extends Omit<Invoice, 'buyer'> {
  sellerTaxNumber: string;
  /** The random number under which the provider knows it. */
  requestNo: string;
  /** What a pending one wants: to be issued, tried again after failing, or only known to be dead. */
  intent: 'issue' | 'retry' | 'check';
  /** Set before the first request leaves, so without it the provider has nothing. */
  wasSent: boolean;
  /** Sealed by the vault. */
  buyer: Buffer;
  lines: InvoiceLine[];
  /** When it last became pending. */
  askedAt: string;
}

export interface AccountRow extends InvoiceAccount {
  /** Both sealed by the vault. */
  appSecret: Buffer;
  token: Buffer | null;
  active: boolean;
}

declare module '../platform/database/tables' {
  interface Tables {
    invoices: CompanyRow & Omit<InvoiceRow, 'lines'> & { lines: JSONColumnType<InvoiceLine[]> };
    invoiceAccounts: CompanyRow & AccountRow;
    categoryTaxes: CompanyRow & Taxation & { category: string };
  }
}
