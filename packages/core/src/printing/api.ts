import * as z from 'zod';
import { Code, Done, Id, Instant, PageQuery, pageOf, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { secret } from '../api/visibility';
import { Slip, SLIP_LIMITS } from './slip';
import { Logo, ReceiptTemplate } from './template';

export const MAX_LOGO_BYTES = 5 * 1024 * 1024;

export const PrintTemplateFields = ReceiptTemplate.extend({
  name: requiredText(30),
  header: text(300),
  footer: text(500),
  qrContent: text(SLIP_LIMITS.qrLength),
  isDefault: z.boolean(),
});

export const PrintTemplate = PrintTemplateFields.extend({ id: Id, createdBy: Id });
export type PrintTemplate = z.output<typeof PrintTemplate>;

const SHOP_NETWORK = /^(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))\./;

/** Only the shop's own network: a saved printer must not be a way to reach anything else. */
export const PrinterEndpoint = z.object({
  ip: z.ipv4().regex(SHOP_NETWORK),
  port: z.int().min(1024).max(65_535),
});

export const PrinterFields = PrinterEndpoint.extend({ storeId: Id, name: requiredText(30) });

export const Printer = PrinterFields.extend({ id: Id });
export type Printer = z.output<typeof Printer>;

export const PrintStatus = z.enum([
  'sent',
  'unreachable',
  'busy',
  'paper_out',
  'cover_open',
  'fault',
  'interrupted',
  /** The server is hosted, and the store has no relay online. */
  'no_relay',
]);
export type PrintStatus = z.output<typeof PrintStatus>;

export const printingRoutes = {
  listPrintTemplates: route({
    method: 'GET',
    path: '/api/print-templates',
    summary: 'List the receipt templates',
    access: 'signed-in',
    scope: 'company',
    input: PageQuery,
    reply: pageOf(PrintTemplate),
    topics: ['printTemplates'],
  }),
  savePrintTemplate: route({
    method: 'PUT',
    path: '/api/print-templates/{templateId}',
    summary: 'Add or replace a receipt template',
    access: 'templates.edit',
    scope: 'company',
    input: PrintTemplateFields,
    reply: PrintTemplate,
  }),
  deletePrintTemplate: route({
    method: 'DELETE',
    path: '/api/print-templates/{templateId}',
    summary: "Delete one's own template; an owner deletes any",
    access: 'templates.edit',
    scope: 'company',
    reply: Done,
  }),
  convertLogo: route({
    method: 'POST',
    path: '/api/logos',
    summary:
      'Turn a PNG, JPEG or WebP of up to 5 MB, in base64, into the dots that a template holds',
    access: 'templates.edit',
    scope: 'company',
    bodyBytes: Math.ceil(MAX_LOGO_BYTES * 1.4),
    input: z.object({ image: secret(z.string()) }),
    reply: Logo,
  }),
  listPrinters: route({
    method: 'GET',
    path: '/api/printers',
    summary: "List a store's printers",
    access: 'signed-in',
    scope: 'named-store',
    input: PageQuery.extend({ storeId: Id }),
    reply: pageOf(Printer),
    topics: ['printers'],
  }),
  savePrinter: route({
    method: 'PUT',
    path: '/api/printers/{printerId}',
    summary: 'Add or replace a printer',
    access: 'printers.manage',
    scope: 'named-store',
    input: PrinterFields,
    reply: Printer,
  }),
  deletePrinter: route({
    method: 'DELETE',
    path: '/api/printers/{printerId}',
    summary: 'Delete a printer',
    access: 'printers.manage',
    scope: 'own-stores',
    reply: Done,
  }),
  print: route({
    method: 'POST',
    path: '/api/printers/{printerId}/jobs',
    summary: "Print for a browser, through the store's relay or else from the server",
    access: 'signed-in',
    scope: 'own-stores',
    input: z.object({ slip: secret(Slip) }),
    reply: z.object({ status: PrintStatus }),
  }),
  getReceiptPrints: route({
    method: 'GET',
    path: '/api/orders/{orderId}/prints',
    summary: "How often an order's receipt has been printed",
    access: 'sales.view',
    scope: 'own-stores',
    reply: z.object({ count: z.int() }),
    topics: ['prints'],
  }),
  noteReceiptPrint: route({
    method: 'POST',
    path: '/api/orders/{orderId}/prints',
    summary: 'Note that the receipt was printed, so that the next is marked as a reprint',
    access: 'sales.view',
    scope: 'own-stores',
    reply: Done,
  }),
  getPrintRelay: route({
    method: 'GET',
    path: '/api/print-relay',
    summary: "The state of a store's relay, and whether the server can print without one",
    access: 'printers.manage',
    scope: 'named-store',
    input: z.object({ storeId: Id }),
    reply: z.object({ state: z.enum(['none', 'offline', 'online']), serverPrints: z.boolean() }),
    topics: ['printers'],
  }),
  offerRelayPairing: route({
    method: 'POST',
    path: '/api/print-relay/offer',
    summary: 'Make a code, good once and for ten minutes, that pairs a relay with a store',
    access: 'printers.manage',
    scope: 'named-store',
    input: z.object({ storeId: Id }),
    reply: z.object({ code: z.string(), expiresAt: Instant }),
  }),
  pairRelay: route({
    method: 'POST',
    path: '/api/print-relay/pairing',
    summary:
      "Trade a pairing code for the relay's credential, in place of the store's earlier relay",
    access: 'public',
    scope: 'company',
    input: z.object({ code: secret(Code) }),
    reply: z.object({ credential: z.string() }),
  }),
  unpairRelay: route({
    method: 'DELETE',
    path: '/api/print-relay',
    summary: "Revoke a store's relay",
    access: 'printers.manage',
    scope: 'named-store',
    input: z.object({ storeId: Id }),
    reply: Done,
  }),
};
