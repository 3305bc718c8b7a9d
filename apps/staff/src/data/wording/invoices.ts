import { msg } from '@lingui/core/macro';
import type { INVOICE_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const invoiceWording: Wording<typeof INVOICE_PROBLEMS> = {
  invoicing_not_set_up: msg`E-invoices are not set up. Ask the owner to add the Nuonuo account in Settings.`,
  invoice_secret_required: msg`Enter the secret that goes with this app key.`,
  invoice_exists: msg`This order already has an invoice. A manager can red-letter and reissue it.`,
  nothing_to_invoice: msg`This order has no paid amount left to invoice.`,
  invoice_outdated: msg`This invoice has already been replaced. Close this and look at the newest one.`,
};
