import { maskedContacts, type Buyer, type Invoice } from '@phone-retail/core';
import { found, newId, randomCode, type Work } from '../platform';
import { lockOrder, type OpenedOrder } from '../sales';
import type { InvoiceRow } from './tables';

/** A locked order with every invoice and red letter that it has had. They all go by its lock. */
export interface InvoicedOrder {
  order: OpenedOrder;
  invoices: InvoiceRow[];
}

/** What an invoice says. */
export type Content = Pick<InvoiceRow, 'sellerTaxNumber' | 'buyer' | 'lines' | 'amount' | 'tax'>;

export const allInvoices = ({ db }: Work) => db.from('invoices').selectAll();

export const invoicesOf = (work: Work, orderId: string): Promise<InvoiceRow[]> =>
  allInvoices(work).where('orderId', '=', orderId).orderBy('id').execute();

export const findInvoice = (work: Work, id: string): Promise<InvoiceRow | undefined> =>
  allInvoices(work).where('id', '=', id).executeTakeFirst();

export async function lockInvoice(work: Work, invoiceId: string) {
  const { orderId } = found(await findInvoice(work, invoiceId));
  const order = found(await lockOrder(work, orderId));
  const invoices = await invoicesOf(work, orderId);
  return { order, invoices, invoice: found(invoices.find(({ id }) => id === invoiceId)) };
}

export const newRequestNo = () => randomCode(20);

/** It waits until `advance` lets it go. */
export function addInvoice(
  work: Work,
  { order, invoices }: InvoicedOrder,
  { sellerTaxNumber, buyer, lines, amount, tax }: Content,
  origin: Pick<InvoiceRow, 'reverses' | 'requestedBy'>,
): InvoiceRow {
  const invoice: InvoiceRow = {
    ...origin,
    id: newId(),
    orderId: order.id,
    orderNumber: order.number,
    storeId: order.storeId,
    sellerTaxNumber,
    buyer,
    lines,
    amount,
    tax,
    status: 'waiting',
    outdatedBy: null,
    reason: '',
    requestNo: newRequestNo(),
    intent: 'issue',
    wasSent: false,
    number: null,
    pdfUrl: null,
    note: '',
    createdAt: work.now,
    askedAt: work.now,
    issuedAt: null,
  };
  work.db.insert('invoices', [{ ...invoice, lines: JSON.stringify(lines) }]);
  work.changed('invoices', invoice.id, invoice.storeId);
  invoices.push(invoice);
  return invoice;
}

export function updateInvoice(
  work: Work,
  invoice: InvoiceRow,
  changes: Partial<Omit<InvoiceRow, keyof Content>>,
): void {
  Object.assign(invoice, changes);
  work.db.send(work.db.update('invoices').set(changes).where('id', '=', invoice.id));
  work.changed('invoices', invoice.id, invoice.storeId);
}

export const buyerOf = ({ services, companyId }: Work, { buyer }: InvoiceRow) =>
  services.vault.open(companyId, buyer) as Buyer;

export function toInvoice(work: Work, row: InvoiceRow): Invoice {
  const { email, phone, ...title } = buyerOf(work, row);
  return { ...row, buyer: { ...title, sentTo: maskedContacts({ email, phone }) } };
}
