export { OrderInvoicing as default } from '@/areas/invoices';
