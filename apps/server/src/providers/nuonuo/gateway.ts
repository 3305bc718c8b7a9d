import { callNuonuo, type NuonuoEndpoint, type NuonuoSession } from './client';
import { blueRequest, redRequest, type InvoiceDocument, type Seller } from './documents';
import { readForm, readResult, readSubmission, type InvoiceOutcome } from './outcomes';

/** 诺税通 SaaS, for all-digital invoices (数电票). No call throws, and any may be repeated. */
export function createNuonuoGateway(account: NuonuoSession & Seller, endpoint: NuonuoEndpoint) {
  const call = (method: string, content: object) => callNuonuo(account, endpoint, method, content);

  async function queryInvoice(asked: Pick<InvoiceDocument, 'requestNo' | 'amount'>) {
    return readResult(await call('queryInvoiceResult', { orderNos: [asked.requestNo] }), asked);
  }

  async function queryRedLetter(document: InvoiceDocument): Promise<InvoiceOutcome> {
    const billId = document.requestNo;
    const form = readForm(await call('queryInvoiceRedConfirm', { identity: '0', billId }), billId);
    if (form) return form;
    const invoice = await queryInvoice(document);
    return invoice.status === 'absent' ? { status: 'working', note: '' } : invoice;
  }

  return {
    /** With keys that work, a number that was never used is `absent`. */
    probe: (requestNo: string) => queryInvoice({ requestNo, amount: 0 }),
    query: (document: InvoiceDocument) =>
      document.blue ? queryRedLetter(document) : queryInvoice(document),
    submit: (document: InvoiceDocument) =>
      (document.blue
        ? call('saveInvoiceRedConfirm', redRequest(document, account))
        : call('requestBillingNew', blueRequest(document, account))
      ).then(readSubmission),
    retry: ({ requestNo }: InvoiceDocument) =>
      call('reInvoice', { orderno: requestNo }).then(readSubmission),
  };
}

export type NuonuoGateway = ReturnType<typeof createNuonuoGateway>;
