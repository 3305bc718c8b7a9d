export { InvoiceButton, OrderInvoices } from './OrderInvoices';
