import { fromByteArray } from 'base64-js';
import * as z from 'zod';
import { Done, PageQuery, pageOf, requiredText } from '../api/fields';
import { route } from '../api/route';
import { secret } from '../api/visibility';
import { Bill, BILL_LIMITS, BillDifference, BillProvider } from './bill';

const MAX_BASE64_LENGTH = 4 * Math.ceil(BILL_LIMITS.fileBytes / 3);

export const toBillUpload = (bytes: Uint8Array) => ({ file: fromByteArray(bytes) });

export const DifferenceSettlement = z.object({ note: requiredText(200) });

const guard = { access: 'payments.reconcile', scope: 'own-stores' } as const;

export const reconciliationRoutes = {
  listBills: route({
    ...guard,
    method: 'GET',
    path: '/api/bills',
    summary: "List the wallets' daily bills, newest first",
    input: PageQuery.extend({
      provider: BillProvider.optional(),
      /** Those that are still awaited or have a difference to settle. */
      only: z.literal('open').optional(),
    }),
    reply: pageOf(Bill),
    topics: ['bills'],
  }),
  getBill: route({
    ...guard,
    method: 'GET',
    path: '/api/bills/{billId}',
    summary: "Read a bill's totals",
    reply: Bill,
    topics: ['bills'],
  }),
  uploadBill: route({
    ...guard,
    method: 'POST',
    path: '/api/bills',
    summary: 'Read a CSV or zip file of trades. It names its provider, merchant and days itself',
    input: z.object({ /** Base64. */ file: secret(z.string().max(MAX_BASE64_LENGTH)) }),
    bodyBytes: MAX_BASE64_LENGTH + 1024,
    reply: pageOf(Bill),
  }),
  collectBills: route({
    ...guard,
    scope: 'company',
    method: 'POST',
    path: '/api/bill-collections',
    summary: 'Start fetching the bills that are due, without waiting for the hourly job',
    reply: Done,
  }),
  fetchBill: route({
    ...guard,
    method: 'POST',
    path: '/api/bills/{billId}/fetch',
    summary: 'Ask the provider for one bill now',
    reply: z.object({ outcome: z.enum(['ready', 'none', 'unavailable']) }),
  }),
  listBillDifferences: route({
    ...guard,
    method: 'GET',
    path: '/api/bills/{billId}/differences',
    summary: 'List what is on one side only, or differs in amount',
    input: PageQuery,
    reply: pageOf(BillDifference),
    topics: ['bills'],
  }),
  settleBillDifference: route({
    ...guard,
    method: 'POST',
    path: '/api/bill-differences/{differenceId}/settlement',
    summary: 'Close a difference with a note. No money moves',
    input: DifferenceSettlement,
    reply: BillDifference,
  }),
};
