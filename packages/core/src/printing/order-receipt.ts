import { changeOf } from '../payments/balance';
import type { QueuedSale } from '../sales/offline';
import type { Order } from '../sales/order';
import { priceOrder, type LinePrice } from '../sales/pricing';
import type { Receipt, ReceiptLine, ReceiptPayment } from './receipt';

/** What a receipt needs beyond the sale itself. */
export interface ReceiptContext {
  store: Receipt['store'];
  nameOf: (userId: string) => string;
  dateTime: (instant: string) => string;
  reprint: boolean;
  /** Where the buyer asks for this sale's invoice, if the company offers that. */
  invoiceLink: string | null;
}

interface Sale
  extends
    Pick<
      Order,
      'id' | 'number' | 'staffId' | 'salespersonId' | 'note' | 'subtotal' | 'discount' | 'total'
    >,
    Pick<Receipt, 'couponDiscount' | 'pointsDiscount'> {
  paidAt: string;
  lines: (LinePrice & Pick<ReceiptLine, 'name' | 'imei' | 'qty' | 'gift'>)[];
  payments: (ReceiptPayment & { tendered: number | null })[];
}

function toReceipt(sale: Sale, context: ReceiptContext): Receipt {
  const { store, nameOf, dateTime, reprint, invoiceLink } = context;
  return {
    ...sale,
    store,
    reprint,
    code: { content: invoiceLink ?? sale.id, isInvoiceLink: invoiceLink !== null },
    paidAt: dateTime(sale.paidAt),
    cashier: nameOf(sale.staffId),
    salesperson: sale.salespersonId === sale.staffId ? null : nameOf(sale.salespersonId),
    // Each line shows what it really cost, which is what a return would pay back.
    lines: sale.lines.map((line) => ({ ...line, discount: line.lineDiscount + line.orderShare })),
    change: changeOf(sale.payments),
  };
}

export function receiptOfOrder(order: Order, context: ReceiptContext): Receipt {
  const payments = order.payments.filter(({ status }) => status === 'paid');
  return toReceipt({ ...order, payments, paidAt: order.paidAt ?? order.createdAt }, context);
}

export function receiptOfQueuedSale(sale: QueuedSale, context: ReceiptContext): Receipt {
  const { id, number, authorId, salespersonId = authorId, note = '', deviceTime } = sale;
  const payments = sale.payments.map((payment) => ({
    ...payment,
    tendered: payment.tendered ?? null,
  }));
  const price = priceOrder(sale.lines, sale.finalTotal);
  return toReceipt(
    { ...price, id, number, staffId: authorId, salespersonId, note, paidAt: deviceTime, payments },
    context,
  );
}
