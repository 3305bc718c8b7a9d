import { randomDigits } from '../alipay/payment-codes';

export interface TerminalOrder {
  checkSn: string;
  tenderSn: string;
  state: keyof typeof STATUS;
  /** In fen, and negative for a refund. */
  amount: number;
  /** On a refund: the tender whose money it gives back. */
  originalTenderSn: string | undefined;
}

/** Each state's `order_status`, and its tender's `pay_status`. */
const STATUS = {
  cancelled: ['0', '1'],
  waiting: ['1', '1'],
  card_inserted: ['2', '2'],
  complete: ['4', '3'],
  declined: ['6', '7'],
} as const;

export type Body = Partial<Record<string, string>> & {
  tenders?: Partial<Record<string, string>>[];
};

/** A business result, or null for a request that lacks what the reference requires. */
export type Result = { result_code: string; error_code?: string; data?: object } | null;

const REQUIRED = [
  'request_id',
  'store_sn',
  'workstation_sn',
  'check_sn',
  'sales_time',
  'amount',
  'currency',
  'subject',
  'operator',
  'customer',
  'industry_code',
  'pos_info',
];

const refusal = (code: string): Result => ({ result_code: '400', error_code: code });

function describe({ checkSn, tenderSn, state, amount }: TerminalOrder): Result {
  const [orderStatus, payStatus] = STATUS[state];
  const isRefunded = amount < 0 && state === 'complete';
  const tender = {
    tender_sn: tenderSn,
    amount: String(amount),
    pay_status: isRefunded ? '5' : payStatus,
  };
  const data = {
    check_sn: checkSn,
    order_status: orderStatus,
    amount: String(amount),
    tenders: [tender],
  };
  return { result_code: '200', data };
}

/** What the terminal's cloud remembers, and how it answers each call. */
export class TerminalBooks {
  readonly orders = new Map<string, TerminalOrder>();

  constructor(private readonly onOpened: (checkSn: string) => void) {}

  purchase(body: Body): Result {
    if (body.scene !== '1' || !(Number(body.amount) > 0)) return null;
    const result = this.open(body, 'waiting');
    if (result?.data) this.onOpened(body.check_sn ?? '');
    return result;
  }

  query({ check_sn = '' }: Body): Result {
    const order = this.orders.get(check_sn);
    return order ? describe(order) : refusal('ORDER_NOT_EXIST');
  }

  void({ original_check_sn = '' }: Body): Result {
    const order = this.orders.get(original_check_sn);
    if (order?.state !== 'waiting') return refusal('ORDER_NOT_WAITING');
    order.state = 'cancelled';
    return describe(order);
  }

  refund(body: Body): Result {
    if (!(Number(body.amount) < 0)) return null;
    const left = this.heldUnder(body.tenders?.[0]?.original_tender_sn ?? '');
    return left + Number(body.amount) < 0 ? refusal('REFUND_EXCEEDS') : this.open(body, 'complete');
  }

  /** What a tender has brought in, less its refunds. */
  heldUnder(tenderSn: string): number {
    return [...this.orders.values()]
      .filter((order) => order.state === 'complete')
      .filter((order) => (order.originalTenderSn ?? order.tenderSn) === tenderSn)
      .reduce((held, order) => held + order.amount, 0);
  }

  private open(body: Body, state: TerminalOrder['state']): Result {
    const { check_sn: checkSn = '', amount, tenders: [tender] = [] } = body;
    if (REQUIRED.some((field) => !body[field]) || tender?.amount !== amount) return null;
    if (this.orders.has(checkSn)) return refusal('CHECK_SN_USED');
    const order = {
      checkSn,
      state,
      tenderSn: randomDigits(20),
      amount: Number(amount),
      originalTenderSn: tender?.original_tender_sn,
    };
    this.orders.set(checkSn, order);
    return describe(order);
  }
}
