import { Buyer, BUYER_LINK_DAYS, currentInvoice, DAY } from '@phone-retail/core';
import {
  buyerFormPage,
  invoiceNoticePage,
  invoicePage,
  type BuyerEntry,
  type Markup,
} from '@phone-retail/mall';
import { newId, type Work } from '../../platform';
import { findOrder, lockOrder } from '../../sales';
import { amountToInvoice } from '../content';
import { requestInvoice } from '../issuing';
import { buyerOf, invoicesOf, toInvoice } from '../records';
import { accountOf, findAccount } from '../settings';
import type { InvoiceRow } from '../tables';

const MAX_TRIES = 3;

/** Null sends the buyer back to the page, which then shows their invoice. */
export type Answer = { status: number; page: Markup } | null;

const shown = (page: Markup, status = 200): Answer => ({ status, page });

export const UNKNOWN_SALE = shown(invoiceNoticePage('unknown'), 404);

/** A buyer may mend a try of their own that failed. Anything else is for the shop to decide. */
function isOpenToBuyer(invoices: readonly InvoiceRow[]): boolean {
  const wasTakenOver = invoices.some(
    ({ requestedBy, reason, number }) => requestedBy || reason || number,
  );
  return !wasTakenOver && invoices.length < MAX_TRIES;
}

/** Shows the state of a sale's invoice or, given what the buyer typed, asks for it. */
export async function visit(
  work: Work,
  orderId: string,
  typed?: BuyerEntry['values'],
): Promise<Answer> {
  const order = await (typed ? lockOrder : findOrder)(work, orderId);
  if (!order?.paidAt) return UNKNOWN_SALE;
  const [account, invoices] = await Promise.all([findAccount(work), invoicesOf(work, orderId)]);
  if (!account?.buyerLinks) return shown(invoiceNoticePage('closed'));

  const current = currentInvoice(invoices);
  if (current && current.status !== 'failed') {
    const { sellerName } = await accountOf(work, current.sellerTaxNumber);
    return typed ? null : shown(invoicePage({ ...current, sellerName }, toInvoice(work, current)));
  }

  const amount = await amountToInvoice(work, order);
  if (amount === 0) return shown(invoiceNoticePage('nothing'));
  if (!isOpenToBuyer(invoices)) return shown(invoiceNoticePage('closed'));
  if (Date.parse(work.now) - Date.parse(order.paidAt) > BUYER_LINK_DAYS * DAY)
    return shown(invoiceNoticePage('expired'));

  const sale = { sellerName: account.sellerName, orderNumber: order.number, amount };
  const form = (entry: BuyerEntry) =>
    buyerFormPage(sale, entry, { hasFailed: current !== undefined });
  if (!typed) {
    const { kind, name } = current ? buyerOf(work, current) : {};
    return shown(form({ values: { kind, name }, wrong: [] }));
  }

  const { data: buyer, error } = Buyer.safeParse(typed);
  if (error) {
    const wrong = error.issues.map(({ path }) => String(path[0]));
    return shown(form({ values: typed, wrong }), 422);
  }
  const { id } = await requestInvoice(work, { order, invoices }, buyer, null);
  work.db.insert('auditLog', [
    {
      id: newId(),
      action: 'issueInvoiceByBuyer',
      userId: null,
      deviceId: null,
      input: { orderId, invoiceId: id },
      at: work.now,
    },
  ]);
  return null;
}
