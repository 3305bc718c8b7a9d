import * as z from 'zod';
import { Code, Done, PageQuery, pageOf, requiredText } from '../api/fields';
import { route } from '../api/route';
import { secret } from '../api/visibility';
import { Buyer } from './buyer';
import { Invoice, InvoiceStatus } from './invoice';
import { Taxation, TaxCode, TaxRate } from './lines';

const Key = z
  .string()
  .trim()
  .regex(/^[\x21-\x7e]{1,100}$/);

/** The seller, and the taxation of every category that has none of its own. */
export const InvoiceAccount = Taxation.extend({
  appKey: Key,
  sellerName: requiredText(100),
  // Nuonuo's own test number has no valid check character.
  sellerTaxNumber: Code.regex(/^[0-9A-Z]{15,20}$/),
  /** The name on the tax bureau's login. */
  clerk: requiredText(20),
  /** Whether receipts carry the link by which buyers ask for their invoice. */
  buyerLinks: z.boolean(),
});
export type InvoiceAccount = z.output<typeof InvoiceAccount>;

export const InvoiceSettings = z.object({
  account: InvoiceAccount.nullable(),
  categories: z.array(z.object({ category: z.string(), taxation: Taxation.nullable() })),
  /** Whether the server has an address that works outside the shop. */
  isPublished: z.boolean(),
});
export type InvoiceSettings = z.output<typeof InvoiceSettings>;

export const invoiceRoutes = {
  getInvoicing: route({
    method: 'GET',
    path: '/api/invoicing',
    summary: 'Whether invoices can be issued, and whether receipts link to them',
    access: 'signed-in',
    scope: 'company',
    reply: z.object({
      isSetUp: z.boolean(),
      buyerLinks: z.boolean(),
      publicUrl: z.string().nullable(),
    }),
    topics: ['invoiceSettings'],
  }),
  getInvoiceSettings: route({
    method: 'GET',
    path: '/api/invoice-settings',
    summary: "The Nuonuo account without its secret, and each category's tax",
    access: 'invoices.configure',
    scope: 'company',
    reply: InvoiceSettings,
    topics: ['invoiceSettings', 'products'],
  }),
  saveInvoiceAccount: route({
    method: 'PUT',
    path: '/api/invoice-settings/account',
    summary: 'Set up invoicing; the secret may be left out while the app key stays the same',
    access: 'invoices.configure',
    scope: 'company',
    input: InvoiceAccount.extend({
      appSecret: secret(Key.optional()),
      taxCode: TaxCode.default(''),
      buyerLinks: z.boolean().default(true),
    }),
    reply: Done,
  }),
  testInvoiceAccount: route({
    method: 'POST',
    path: '/api/invoice-settings/account/test',
    summary: 'Ask Nuonuo a harmless question with the saved keys',
    access: 'invoices.configure',
    scope: 'company',
    reply: z.object({ works: z.boolean(), note: z.string() }),
  }),
  retireInvoiceAccount: route({
    method: 'DELETE',
    path: '/api/invoice-settings/account',
    summary: 'Stop issuing invoices; those already issued are still red-lettered on a refund',
    access: 'invoices.configure',
    scope: 'company',
    reply: Done,
  }),
  saveCategoryTax: route({
    method: 'PUT',
    path: '/api/invoice-settings/categories',
    summary: "Set a category's tax rate and code; with no rate it follows the account's again",
    access: 'invoices.configure',
    scope: 'company',
    input: z.object({
      category: requiredText(40),
      taxRate: TaxRate.nullable(),
      taxCode: TaxCode.default(''),
    }),
    reply: Done,
  }),
  getOrderInvoices: route({
    method: 'GET',
    path: '/api/orders/{orderId}/invoices',
    summary:
      "An order's invoices and red letters, newest first, and the amount that is to be invoiced",
    access: 'invoices.issue',
    scope: 'own-stores',
    reply: z.object({ orderNumber: z.string(), amount: z.int(), invoices: z.array(Invoice) }),
    topics: ['invoices', 'refunds'],
  }),
  issueInvoice: route({
    method: 'POST',
    path: '/api/orders/{orderId}/invoices',
    summary: 'Invoice what the customer keeps of a paid order, in place of any invoice that failed',
    access: 'invoices.issue',
    scope: 'own-stores',
    input: z.object({ buyer: Buyer }),
    reply: Invoice,
  }),
  retryInvoice: route({
    method: 'POST',
    path: '/api/invoices/{invoiceId}/retry',
    summary: 'Try a failed invoice or red letter again',
    access: 'invoices.issue',
    scope: 'own-stores',
    reply: Done,
  }),
  correctInvoice: route({
    method: 'POST',
    path: '/api/invoices/{invoiceId}/correction',
    summary: 'Red-letter a wrong invoice without a refund and, given a buyer, issue it anew',
    access: 'invoices.reverse',
    scope: 'own-stores',
    input: z.object({ reason: requiredText(200), buyer: Buyer.optional() }),
    reply: Done,
  }),
  listInvoices: route({
    method: 'GET',
    path: '/api/invoices',
    summary: "List invoices and red letters, newest first; `q` is an order's or invoice's number",
    access: 'invoices.issue',
    scope: 'own-stores',
    input: PageQuery.extend({
      status: InvoiceStatus.exclude(['withdrawn']).optional(),
      q: Code.optional(),
    }),
    reply: pageOf(Invoice),
    topics: ['invoices'],
  }),
};
