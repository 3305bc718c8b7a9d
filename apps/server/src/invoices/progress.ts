import { currentInvoice, invoiceStatusOf, MINUTE, SECOND } from '@phone-retail/core';
import { runWork, type Chore, type Job, type Work } from '../platform';
import type { InvoiceOutcome } from '../providers';
import { storeOrder } from '../sales';
import { converse } from './conversation';
import {
  addInvoice,
  lockInvoice,
  newRequestNo,
  updateInvoice,
  type InvoicedOrder,
} from './records';
import type { InvoiceRow } from './tables';

/** Follows a pending invoice until the provider has issued or refused it. */
export const followJob: Job<string> = {
  name: 'follow_invoice',
  async run(services, companyId, invoiceId) {
    const heard = await converse(services, companyId, invoiceId);
    if (heard) await runWork(services, companyId, (work) => record(work, heard));
  },
};

function followAfter(work: Work, invoiceId: string, delayMs: number): void {
  work.enqueue(followJob, invoiceId, { delayMs, key: invoiceId });
}

/** A job that died with the server is started anew. */
export const resumeFollowing: Chore = (services, companyId) =>
  runWork(services, companyId, async (work) => {
    const pending = await work.db
      .from('invoices')
      .select('id')
      .where('status', '=', 'pending')
      .execute();
    for (const { id } of pending) followAfter(work, id, 0);
  });

export function pursue(work: Work, invoice: InvoiceRow, intent: InvoiceRow['intent']): void {
  updateInvoice(work, invoice, { status: 'pending', intent, note: '', askedAt: work.now });
  followAfter(work, invoice.id, 0);
}

/**
 * Marks an invoice as no longer wanted. One that may have reached the provider is followed to its
 * end all the same, and one that failed is asked about once more: someone may have retried it there.
 */
export function outdate(
  work: Work,
  invoice: InvoiceRow,
  why: Pick<InvoiceRow, 'outdatedBy' | 'reason'>,
): void {
  updateInvoice(work, invoice, invoice.wasSent ? why : { ...why, status: 'withdrawn' });
  if (invoice.status === 'failed') pursue(work, invoice, 'check');
}

/** Starts whatever is now due: the outdated invoice's red letter first, and then its replacement. */
export function advance(work: Work, invoiced: InvoicedOrder): void {
  const { order, invoices } = invoiced;
  const outdated = invoices.find(
    ({ outdatedBy, status }) => outdatedBy && (status === 'pending' || status === 'issued'),
  );
  const current = currentInvoice(invoices);

  if (outdated?.status === 'issued' && !invoices.some(({ reverses }) => reverses === outdated.id)) {
    const content = { ...outdated, amount: -outdated.amount, tax: -outdated.tax };
    const red = addInvoice(work, invoiced, content, { reverses: outdated.id, requestedBy: null });
    pursue(work, red, 'issue');
  }
  if (!outdated && current?.status === 'waiting') pursue(work, current, 'issue');

  const invoiceStatus = invoiceStatusOf(invoices);
  if (order.invoiceStatus === invoiceStatus) return;
  order.invoiceStatus = invoiceStatus;
  storeOrder(work, order);
}

/** Quick while the customer waits, and slow for a red letter that the buyer has days to confirm. */
function pauseFor(work: Work, { askedAt }: InvoiceRow): number {
  const waitedMs = Date.parse(work.now) - Date.parse(askedAt);
  return Math.round(Math.min(Math.max(waitedMs / 4, SECOND), 10 * MINUTE));
}

async function record(
  work: Work,
  { asked, outcome }: { asked: InvoiceRow; outcome: InvoiceOutcome },
) {
  const { invoice, ...invoiced } = await lockInvoice(work, asked.id);
  // Another run has dealt with it meanwhile, and this answer may be older than that one's.
  if (invoice.status !== 'pending' || invoice.askedAt !== asked.askedAt) return;
  const { status, note } = outcome;

  if (outcome.status === 'issued') {
    const { number, pdfUrl } = outcome;
    updateInvoice(work, invoice, { status: 'issued', number, pdfUrl, note, issuedAt: work.now });
    const blue = invoiced.invoices.find(({ id }) => id === invoice.reverses);
    if (blue) updateInvoice(work, blue, { status: 'reversed' });
  } else if (status === 'closed' && invoice.intent === 'retry') {
    updateInvoice(work, invoice, { requestNo: newRequestNo(), wasSent: false });
    pursue(work, invoice, 'issue');
  } else if (
    ['failed', 'closed', 'absent'].includes(status) ||
    (status === 'rejected' && !invoice.wasSent)
  ) {
    updateInvoice(work, invoice, { status: invoice.outdatedBy ? 'withdrawn' : 'failed', note });
  } else {
    // Once the provider is at work on it, its next failure is a new one.
    const intent = status === 'working' ? 'issue' : invoice.intent;
    if (note !== invoice.note || intent !== invoice.intent)
      updateInvoice(work, invoice, { note, intent });
    followAfter(work, invoice.id, pauseFor(work, invoice));
  }
  advance(work, invoiced);
}
