import { parseYuan, text } from '@phone-retail/core';
import * as z from 'zod';
import type { NuonuoReply } from './client';
import type { InvoiceDocument } from './documents';

/**
 * - `absent`: Nuonuo has nothing under this number.
 * - `rejected`: it turned the caller away, which says nothing of the invoice.
 * - `closed`: it failed, and this number can never succeed.
 */
interface NotIssued {
  status: 'absent' | 'working' | 'unknown' | 'rejected' | 'failed' | 'closed';
  note: string;
}

export type InvoiceOutcome =
  NotIssued | { status: 'issued'; number: string; pdfUrl: string | null; note: '' };

const SUCCESS = 'E0000';
const NO_SUCH_INVOICE = 'E9500';
const NUMBER_TAKEN = 'E9106';
/** The open platform's own codes, and those about the seller's standing. */
const REJECTIONS = /^(07\d{4}|E930[12]|E9338)$/;
/** The reference's codes for a request that is wrong, and for too many retries. */
const REFUSALS = /^(E4000|E91(0[1-578]|1\d|2\d|3[01]|54)|E9613)$/;

const CLOSED_FORMS: Record<string, string> = {
  '05': '购买方拒绝了红字确认单',
  '06': '销售方拒绝了红字确认单',
  '07': '红字确认单超过 72 小时未确认',
  '08': '红字确认单已撤销',
  '09': '红字确认单已撤销',
  '16': '红字确认单申请失败',
};

const WORKING: InvoiceOutcome = { status: 'working', note: '' };
const ABSENT: InvoiceOutcome = { status: 'absent', note: '' };
const UNKNOWN: InvoiceOutcome = { status: 'unknown', note: '' };

const Words = text(500).catch('');

const Results = z.array(
  z.object({
    orderNo: z.string(),
    status: z.coerce.string(),
    orderAmount: z.coerce.string(),
    failCause: Words,
    invoiceNo: Words,
    // It becomes a link on a page.
    pdfUrl: z
      .url({ protocol: /^https?$/ })
      .nullable()
      .catch(null),
  }),
);

const Forms = z.object({
  list: z
    .array(z.object({ billId: z.string(), billStatus: z.string(), billMessage: Words }))
    .nullish(),
});

function troubleIn(reply: NuonuoReply | undefined): InvoiceOutcome {
  if (!reply) return UNKNOWN;
  const note = Words.parse(`${reply.describe} (${reply.code})`);
  return { status: REJECTIONS.test(reply.code) ? 'rejected' : 'unknown', note };
}

/** The answer to asking for an invoice, a red form or a retry. Only a listed code is a failure. */
export function readSubmission(reply: NuonuoReply | undefined): InvoiceOutcome {
  if (reply?.code === SUCCESS || reply?.code === NUMBER_TAKEN) return WORKING;
  const trouble = troubleIn(reply);
  const isRefused = trouble.status === 'rejected' || REFUSALS.test(reply?.code ?? '');
  return isRefused ? { status: 'failed', note: trouble.note } : trouble;
}

export function readResult(
  reply: NuonuoReply | undefined,
  { requestNo, amount }: Pick<InvoiceDocument, 'requestNo' | 'amount'>,
): InvoiceOutcome {
  if (reply?.code === NO_SUCH_INVOICE) return ABSENT;
  if (reply?.code !== SUCCESS) return troubleIn(reply);
  const results = Results.safeParse(reply.result).data;
  if (results?.length === 0) return ABSENT;
  const result = results?.find(({ orderNo }) => orderNo === requestNo);
  if (!result) return UNKNOWN;

  if (result.status === '22') return { status: 'failed', note: result.failCause };
  // 24 is issued too, though its file could not be sealed.
  if (!['2', '24'].includes(result.status) || !result.invoiceNo) return WORKING;
  if (parseYuan(result.orderAmount.replace('-', '')) !== Math.abs(amount))
    return { status: 'unknown', note: '诺诺返回的发票金额与订单不符' };
  return { status: 'issued', number: result.invoiceNo, pdfUrl: result.pdfUrl, note: '' };
}

/** Null once the form is confirmed, when the red invoice is the thing to ask about. */
export function readForm(reply: NuonuoReply | undefined, billId: string): InvoiceOutcome | null {
  // The reference shows this call's success both with and without the E.
  if (reply?.code !== SUCCESS && reply?.code !== '0000') return troubleIn(reply);
  const forms = Forms.safeParse(reply.result).data;
  if (!forms) return UNKNOWN;
  if (!forms.list?.length) return ABSENT;
  const form = forms.list.find((each) => each.billId === billId);
  if (!form) return UNKNOWN;

  const closed = CLOSED_FORMS[form.billStatus];
  if (closed) return { status: 'closed', note: `${closed} ${form.billMessage}`.trim() };
  if (form.billStatus === '02') return { status: 'working', note: '等待购买方在电子税务局确认' };
  return ['01', '04'].includes(form.billStatus) ? null : WORKING;
}
