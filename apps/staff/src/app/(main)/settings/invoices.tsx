export { InvoiceSettings as default } from '@/areas/invoices';
