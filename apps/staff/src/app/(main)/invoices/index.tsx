export { Invoices as default } from '@/areas/invoices';
