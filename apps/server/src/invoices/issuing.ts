import {
  currentInvoice,
  DONE,
  Problem,
  type Api,
  type Buyer,
  type ParsedInputOf,
} from '@phone-retail/core';
import { isDeepStrictEqual } from 'node:util';
import type { Command, Work } from '../platform';
import { lockOwnOrder, requireOrderReader, type OpenedOrder } from '../sales';
import { goodsToInvoice } from './content';
import { advance, outdate, pursue } from './progress';
import {
  addInvoice,
  buyerOf,
  invoicesOf,
  lockInvoice,
  toInvoice,
  type InvoicedOrder,
} from './records';
import { accountOf, requireAccount } from './settings';
import type { InvoiceRow } from './tables';

/** Asks for the order's invoice. It takes the place of one that failed, and of no other. */
export async function requestInvoice(
  work: Work,
  invoiced: InvoicedOrder,
  buyer: Buyer,
  requestedBy: string | null,
): Promise<InvoiceRow> {
  const current = currentInvoice(invoiced.invoices);
  if (current && current.status !== 'failed') throw new Problem('invoice_exists');
  const goods = await goodsToInvoice(work, invoiced.order, await requireAccount(work));
  if (goods.amount === 0) throw new Problem('nothing_to_invoice');

  if (current) outdate(work, current, { outdatedBy: 'correction', reason: '' });
  const content = { ...goods, buyer: work.services.vault.seal(work.companyId, buyer) };
  const invoice = addInvoice(work, invoiced, content, { reverses: null, requestedBy });
  advance(work, invoiced);
  return invoice;
}

export async function issueInvoice(command: Command, input: ParsedInputOf<Api['issueInvoice']>) {
  const order = await lockOwnOrder(command, input.orderId);
  const invoiced = { order, invoices: await invoicesOf(command, order.id) };
  return toInvoice(
    command,
    await requestInvoice(command, invoiced, input.buyer, command.actor.userId),
  );
}

async function lockOwnInvoice(command: Command, invoiceId: string) {
  const locked = await lockInvoice(command, invoiceId);
  requireOrderReader(command, locked.order);
  return locked;
}

/** The provider retries only what it was first sent, so mended settings need a new invoice. */
async function haveSettingsChanged(work: Work, order: OpenedOrder, invoice: InvoiceRow) {
  const { sellerTaxNumber, lines } = await goodsToInvoice(work, order, await requireAccount(work));
  return sellerTaxNumber !== invoice.sellerTaxNumber || !isDeepStrictEqual(lines, invoice.lines);
}

export async function retryInvoice(command: Command, { invoiceId }: { invoiceId: string }) {
  const { invoice, ...invoiced } = await lockOwnInvoice(command, invoiceId);
  if (invoice.status !== 'failed') return DONE;

  if (!invoice.reverses && (await haveSettingsChanged(command, invoiced.order, invoice))) {
    await requestInvoice(command, invoiced, buyerOf(command, invoice), command.actor.userId);
  } else {
    pursue(command, invoice, 'retry');
    advance(command, invoiced);
  }
  return DONE;
}

export async function correctInvoice(
  command: Command,
  { invoiceId, reason, buyer }: ParsedInputOf<Api['correctInvoice']>,
) {
  const { invoice, ...invoiced } = await lockOwnInvoice(command, invoiceId);
  if (invoice !== currentInvoice(invoiced.invoices)) throw new Problem('invoice_outdated');

  outdate(command, invoice, { outdatedBy: 'correction', reason });
  if (buyer) await requestInvoice(command, invoiced, buyer, command.actor.userId);
  else advance(command, invoiced);
  return DONE;
}

/** After a refund the whole invoice is red-lettered, and its seller invoices what is kept anew. */
export async function invoiceWhatIsKept(work: Work, order: OpenedOrder): Promise<void> {
  if (order.invoiceStatus === 'none') return;
  const invoiced = { order, invoices: await invoicesOf(work, order.id) };
  const current = currentInvoice(invoiced.invoices);
  if (!current) return;
  const goods = await goodsToInvoice(work, order, await accountOf(work, current.sellerTaxNumber));
  // A gift that comes back changes no figure.
  if (goods.amount === current.amount) return;

  outdate(work, current, { outdatedBy: 'return', reason: '' });
  if (goods.amount > 0)
    addInvoice(
      work,
      invoiced,
      { ...goods, buyer: current.buyer },
      { reverses: null, requestedBy: null },
    );
  advance(work, invoiced);
}
