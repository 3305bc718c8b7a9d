import { runWork, type Services, type Work } from '../platform';
import type { InvoiceDocument, InvoiceOutcome, NuonuoGateway } from '../providers';
import { withNuonuo } from './connection';
import { buyerOf, findInvoice, lockInvoice, updateInvoice } from './records';
import { accountOf } from './settings';
import type { InvoiceRow } from './tables';

async function loadPending(work: Work, invoiceId: string) {
  const asked = await findInvoice(work, invoiceId);
  if (asked?.status !== 'pending') return null;
  const blue = asked.reverses ? await findInvoice(work, asked.reverses) : undefined;
  const document: InvoiceDocument = { ...asked, buyer: buyerOf(work, asked), blue: blue ?? null };
  return { asked, document, account: await accountOf(work, asked.sellerTaxNumber) };
}

/** False if a refund or a correction has withdrawn it since it was loaded. */
async function noteSending(work: Work, asked: InvoiceRow): Promise<boolean> {
  const { invoice } = await lockInvoice(work, asked.id);
  if (invoice.status !== 'pending' || invoice.askedAt !== asked.askedAt) return false;
  updateInvoice(work, invoice, { wasSent: true });
  return true;
}

/**
 * One round with the provider about a pending invoice, with no transaction open. It asks before it
 * sends, and sends only under the stored number, so any round can be repeated.
 */
export async function converse(services: Services, companyId: string, invoiceId: string) {
  const pending = await runWork(services, companyId, (work) => loadPending(work, invoiceId));
  if (!pending) return null;
  const { asked, document, account } = pending;

  async function talk(gateway: NuonuoGateway): Promise<InvoiceOutcome> {
    const known = await gateway.query(document);
    const isDue =
      (known.status === 'absent' && asked.intent !== 'check') ||
      (known.status === 'failed' && asked.intent === 'retry');
    if (!isDue || !(await runWork(services, companyId, (work) => noteSending(work, asked))))
      return known;

    const sent = await (known.status === 'absent'
      ? gateway.submit(document)
      : gateway.retry(document));
    if (sent.status !== 'working') return sent;
    const soon = await gateway.query(document);
    return soon.status === 'issued' ? soon : sent;
  }

  return { asked, outcome: await withNuonuo({ services, companyId, account }, talk) };
}
