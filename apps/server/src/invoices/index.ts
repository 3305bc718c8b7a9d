import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import type { SaleEffect } from '../sales';
import { serveBuyerPage } from './buyer-page/routes';
import { invoiceChecks } from './checks';
import { correctInvoice, invoiceWhatIsKept, issueInvoice, retryInvoice } from './issuing';
import { getOrderInvoices, listInvoices } from './lookups';
import { followJob, resumeFollowing } from './progress';
import {
  getInvoicing,
  getSettings,
  retireAccount,
  saveAccount,
  saveCategoryTax,
  testAccount,
} from './settings';

export { invoiceBelongings } from './erasing';

export const invoicesArea: Area = {
  handlers: [
    handle(api.getInvoicing, getInvoicing),
    handle(api.getInvoiceSettings, getSettings),
    handle(api.saveInvoiceAccount, saveAccount),
    handle(api.testInvoiceAccount, testAccount),
    handle(api.retireInvoiceAccount, retireAccount),
    handle(api.saveCategoryTax, saveCategoryTax),
    handle(api.issueInvoice, issueInvoice),
    handle(api.retryInvoice, retryInvoice),
    handle(api.correctInvoice, correctInvoice),
    handle(api.getOrderInvoices, getOrderInvoices),
    handle(api.listInvoices, listInvoices),
  ],
  jobs: [followJob],
  recoveries: [resumeFollowing],
  checks: invoiceChecks,
  webhooks: serveBuyerPage,
};

/** A sale is invoiced only when someone asks. */
export const invoiceEffect: SaleEffect = { post: () => undefined, reverse: invoiceWhatIsKept };
