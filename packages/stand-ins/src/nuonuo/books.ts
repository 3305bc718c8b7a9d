import { randomDigits } from '../alipay/payment-codes';
import { fenOf, linesFault, type Detail } from './lines';

export interface Reply {
  code: string;
  describe: string;
  result?: unknown;
}

interface BillingOrder {
  orderNo: string;
  buyerName: string;
  buyerTaxNum?: string;
  salerTaxNum: string;
  invoiceLine: string;
  invoiceDate: string;
  clerk: string;
  remark: string;
  pushMode: string;
  buyerPhone?: string;
  email?: string;
  invoiceDetail: Detail[];
}

interface RedForm {
  billId: string;
  orderNo: string;
  blueElecInvoiceNumber: string;
  blueInvoiceLine: string;
  buyerName: string;
  redReason: string;
}

export interface BookedInvoice {
  orderNo: string;
  serialNo: string;
  invoiceNo: string;
  state: 'issuing' | 'issued' | 'failed';
  /** Negative on a red invoice. */
  fen: number;
  /** What was asked for: the blue invoice's order, or the red one's form. */
  order?: BillingOrder;
  form?: RedForm;
}

/** What becomes of a new invoice or red form. `hold` keeps it waiting until the mode changes. */
export type NuonuoMode = 'issue' | 'hold' | 'fail';

const STATUS = { issuing: '20', issued: '2', failed: '22' };
const BILL_STATUS = { hold: '02', issue: '01', fail: '05' };
const STATE_IN = { hold: 'issuing', issue: 'issued', fail: 'failed' } as const;

const done = (result: unknown): Reply => ({ code: 'E0000', describe: '成功', result });
const refused = (code: string, describe = '请求参数有误'): Reply => ({ code, describe });

function isWellFormed(order: BillingOrder): boolean {
  return (
    /^\w{1,20}$/.test(order.orderNo) &&
    /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/.test(order.invoiceDate) &&
    Boolean(order.buyerName && order.clerk) &&
    order.remark.length <= 200 &&
    (order.invoiceLine === 'pc' || (order.invoiceLine === 'bs' && Boolean(order.buyerTaxNum))) &&
    (!['1', '2'].includes(order.pushMode) || Boolean(order.buyerPhone)) &&
    (!['0', '2'].includes(order.pushMode) || Boolean(order.email))
  );
}

/** One seller's invoices. Each public method but `setMode` is the API method of that name. */
export class NuonuoBooks {
  readonly invoices = new Map<string, BookedInvoice>();
  private readonly forms = new Map<string, { form: RedForm; fen: number; fate: NuonuoMode }>();
  private mode: NuonuoMode = 'issue';

  constructor(
    private readonly sellerTaxNumber: string,
    private readonly pdfUrlOf: (invoiceNo: string) => string,
  ) {}

  /** Also decides whatever was held. */
  setMode(mode: NuonuoMode): void {
    this.mode = mode;
    for (const invoice of this.invoices.values()) {
      if (invoice.state === 'issuing') invoice.state = STATE_IN[mode];
    }
    for (const entry of this.forms.values()) {
      if (entry.fate !== 'hold') continue;
      entry.fate = mode;
      if (mode === 'issue') this.book(entry.form.orderNo, -entry.fen, { form: entry.form });
    }
  }

  requestBillingNew({ order }: { order: BillingOrder }): Reply {
    if (order.salerTaxNum !== this.sellerTaxNumber) return refused('E9302', '销方税号不相符');
    const fault = isWellFormed(order) ? linesFault(order.invoiceDetail) : 'E4000';
    if (fault) return refused(fault);
    if (this.invoices.has(order.orderNo)) return refused('E9106', '订单编号或流水号不能重复');

    const fen = order.invoiceDetail.reduce((sum, line) => sum + fenOf(line.taxIncludedAmount), 0);
    return done({ invoiceSerialNum: this.book(order.orderNo, fen, { order }).serialNo });
  }

  queryInvoiceResult({ orderNos }: { orderNos: string[] }): Reply {
    const known = orderNos.flatMap((orderNo) => this.invoices.get(orderNo) ?? []);
    if (known.length === 0) return refused('E9500', '发票不存在');
    return done(
      known.map(({ orderNo, serialNo, invoiceNo, state, fen }) => ({
        orderNo,
        serialNo,
        status: STATUS[state],
        orderAmount: (fen / 100).toFixed(2),
        failCause: state === 'failed' ? '电子税务局登录已失效' : '',
        invoiceNo: state === 'issued' ? invoiceNo : '',
        pdfUrl: state === 'issued' ? this.pdfUrlOf(invoiceNo) : '',
      })),
    );
  }

  reInvoice({ orderno }: { orderno: string }): Reply {
    const invoice = this.invoices.get(orderno);
    if (!invoice) return refused('E9500', '发票不存在');
    if (invoice.state === 'failed') invoice.state = STATE_IN[this.mode];
    return done('');
  }

  saveInvoiceRedConfirm(form: RedForm): Reply {
    const number = form.blueElecInvoiceNumber;
    const blue = [...this.invoices.values()].find(({ invoiceNo }) => invoiceNo === number);
    const fits =
      blue?.order?.buyerName === form.buyerName && blue.order.invoiceLine === form.blueInvoiceLine;
    if (!fits || blue.state !== 'issued') return refused('E9102', '发票号码或发票代码不正确');
    const rivals = [...this.forms.values()].filter(({ fate }) => fate !== 'fail');
    // The reference names no code for a repeated billId.
    if (this.forms.has(form.billId)) return refused('E9999', '申请号重复');
    if (rivals.some((rival) => rival.form.blueElecInvoiceNumber === number))
      return refused('E9103', '该发票不能重复冲红');

    this.forms.set(form.billId, { form, fen: blue.fen, fate: this.mode });
    if (this.mode === 'issue') this.book(form.orderNo, -blue.fen, { form });
    return done(form.billId);
  }

  queryInvoiceRedConfirm({ billId }: { billId: string }): Reply {
    const entry = this.forms.get(billId);
    const list = entry ? [{ billId, billStatus: BILL_STATUS[entry.fate], billMessage: '' }] : [];
    return done({ total: list.length, list });
  }

  private book(orderNo: string, fen: number, asked: Pick<BookedInvoice, 'order' | 'form'>) {
    const numbers = { orderNo, serialNo: randomDigits(20), invoiceNo: `27${randomDigits(18)}` };
    const invoice = { ...numbers, ...asked, fen, state: STATE_IN[this.mode] };
    this.invoices.set(orderNo, invoice);
    return invoice;
  }
}
