import { guarded } from '@/areas/accounts';
import { InvoiceSettingsScreen } from './InvoiceSettingsScreen';
import { InvoicesScreen } from './InvoicesScreen';
import { OrderInvoicingScreen } from './OrderInvoicingScreen';

export const InvoiceSettings = guarded('invoices.configure', InvoiceSettingsScreen);
export const Invoices = guarded('invoices.issue', InvoicesScreen);
export const OrderInvoicing = guarded('invoices.issue', OrderInvoicingScreen);

export { InvoiceButton, OrderInvoices } from './OrderInvoices';
export { useBuyerLink, useInvoicing } from './useInvoicing';
