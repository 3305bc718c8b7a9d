import type { Journal } from '../journal';
import { alipayBillZip, type AlipayMovement } from './bills';
import { isPaymentCode, randomDigits, sampleKindOf } from './payment-codes';
import { beijingTime, businessFailure, type Fields } from './wire';

export const ALIPAY_MODES = ['SUCCESS', 'PENDING', 'FAIL'] as const;
export type AlipayMode = (typeof ALIPAY_MODES)[number];

export interface AlipayTrade {
  /** Alipay's own number. */
  tradeNo: string;
  /** The merchant's number. */
  outTradeNo: string;
  /** CLOSED was cancelled unpaid, REFUNDED after being paid. Only SUCCESS holds money. */
  status: AlipayMode | 'CLOSED' | 'REFUNDED';
  /** In yuan: "2999.00". */
  amount: string;
  instalments?: string | undefined;
}

export interface AlipayRefund {
  outTradeNo: string;
  outRequestNo: string;
  /** In yuan. */
  amount: string;
}

const toFen = (yuan: string) => Number(yuan.replace('.', ''));

export interface BookedTrade extends AlipayTrade {
  subject: string;
  notifyUrl: string | undefined;
}

const TRADE_STATUS: Record<AlipayTrade['status'], string> = {
  SUCCESS: 'TRADE_SUCCESS',
  PENDING: 'WAIT_BUYER_PAY',
  FAIL: 'TRADE_CLOSED',
  CLOSED: 'TRADE_CLOSED',
  REFUNDED: 'TRADE_CLOSED',
};
const SAMPLE_STATUS = { success: 'SUCCESS', pending: 'PENDING', fail: 'FAIL' } as const;
const OK = { code: '10000', msg: 'Success' };

const identify = (trade: BookedTrade): Fields => ({
  trade_no: trade.tradeNo,
  out_trade_no: trade.outTradeNo,
  total_amount: trade.amount,
});

export const describeTrade = (trade: BookedTrade): Fields => ({
  ...identify(trade),
  trade_status: TRADE_STATUS[trade.status],
});

/** What Alipay remembers, and how it answers each call. */
export class AlipayBooks {
  mode: AlipayMode = 'SUCCESS';
  readonly trades = new Map<string, BookedTrade>();
  readonly refunds: AlipayRefund[] = [];
  /** The most, in yuan, that the merchant's balance can refund. Null is no limit. */
  balance: string | null = null;
  /** Where this stand-in serves bills, once it is listening. */
  billsUrl = '';
  private readonly sellerId = `2088${randomDigits(12)}`;
  private readonly usedCodes = new Set<string>();
  private readonly cancelledNumbers = new Set<string>();

  /** `onPendingSample` is told of each trade that is meant to succeed by itself. */
  constructor(
    private readonly journal: Journal<AlipayMovement>,
    private readonly onPendingSample: (outTradeNo: string) => void,
  ) {}

  list(): AlipayTrade[] {
    return [...this.trades.values()].map(
      ({ tradeNo, status, amount, outTradeNo, instalments }) => ({
        ...(instalments && { instalments }),
        tradeNo,
        status,
        amount,
        outTradeNo,
      }),
    );
  }

  pay(content: Fields, notifyUrl: string | undefined): Fields {
    const { out_trade_no: outTradeNo = '', auth_code: code = '' } = content;
    const { total_amount: amount = '', subject = '' } = content;
    const wellFormed =
      content.scene === 'bar_code' &&
      /^\w{1,64}$/.test(outTradeNo) &&
      /^[^/=&]{1,256}$/.test(subject) &&
      /^\d{1,9}\.\d\d$/.test(amount) &&
      Number(amount) > 0;
    if (!wellFormed) return businessFailure('ACQ.INVALID_PARAMETER');

    if (this.cancelledNumbers.has(outTradeNo)) return businessFailure('ACQ.TRADE_HAS_CLOSE');
    const earlier = this.trades.get(outTradeNo);
    if (earlier) return repeatReply(earlier, amount);

    if (!isPaymentCode(code) || this.usedCodes.has(code)) {
      return businessFailure('ACQ.PAYMENT_AUTH_CODE_INVALID');
    }
    this.usedCodes.add(code);

    const kind = sampleKindOf(code);
    const status = kind ? SAMPLE_STATUS[kind] : this.mode;
    const tradeNo = `${beijingTime().slice(0, 10).replaceAll('-', '')}22001${randomDigits(15)}`;
    const instalments = (content.extend_params as Partial<Fields> | undefined)?.hb_fq_num;
    const trade = { tradeNo, outTradeNo, status, amount, subject, notifyUrl, instalments };
    this.trades.set(outTradeNo, trade);
    if (status === 'SUCCESS') this.record('交易', trade);
    if (kind === 'pending') this.onPendingSample(outTradeNo);

    if (status === 'FAIL') return businessFailure('ACQ.BUYER_BALANCE_NOT_ENOUGH');
    if (status === 'PENDING') return waitingReply(trade);
    return { ...OK, ...identify(trade), receipt_amount: amount, gmt_payment: beijingTime() };
  }

  /** The buyer of a pending trade has finished. */
  settle(trade: BookedTrade, status: 'SUCCESS' | 'FAIL'): void {
    trade.status = status;
    if (status === 'SUCCESS') this.record('交易', trade);
  }

  query({ out_trade_no = '' }: Fields): Fields {
    const trade = this.trades.get(out_trade_no);
    if (!trade) return { ...businessFailure('ACQ.TRADE_NOT_EXIST'), out_trade_no };
    return { ...OK, ...describeTrade(trade) };
  }

  cancel({ out_trade_no = '' }: Fields): Fields {
    this.cancelledNumbers.add(out_trade_no);
    const done = { ...OK, out_trade_no, retry_flag: 'N' };
    const trade = this.trades.get(out_trade_no);
    if (!trade) return done;

    if (trade.status === 'SUCCESS') {
      trade.status = 'REFUNDED';
      this.record('退款', trade);
    }
    if (trade.status === 'PENDING') trade.status = 'CLOSED';
    const action = trade.status === 'REFUNDED' ? 'refund' : 'close';
    return { ...done, trade_no: trade.tradeNo, action };
  }

  refund({
    out_trade_no: outTradeNo = '',
    out_request_no: outRequestNo = '',
    refund_amount: amount = '',
  }: Fields): Fields {
    const trade = this.trades.get(outTradeNo);
    if (!trade) return businessFailure('ACQ.TRADE_NOT_EXIST');
    if (!/^\d{1,9}\.\d\d$/.test(amount) || !outRequestNo)
      return businessFailure('ACQ.INVALID_PARAMETER');

    const earlier = this.refunds.filter((refund) => refund.outTradeNo === outTradeNo);
    const same = earlier.find((refund) => refund.outRequestNo === outRequestNo);
    if (same?.amount === amount) return { ...OK, ...identify(trade), fund_change: 'N' };
    if (same) return businessFailure('ACQ.DISCORDANT_REPEAT_REQUEST');
    if (trade.status !== 'SUCCESS') return businessFailure('ACQ.TRADE_NOT_ALLOW_REFUND');

    const left = earlier.reduce((rest, refund) => rest - toFen(refund.amount), toFen(trade.amount));
    if (toFen(amount) > left) return businessFailure('ACQ.REFUND_AMT_NOT_EQUAL_TOTAL');
    if (this.balance !== null && toFen(amount) > toFen(this.balance))
      return businessFailure('ACQ.SELLER_BALANCE_NOT_ENOUGH');
    this.refunds.push({ outTradeNo, outRequestNo, amount });
    this.record('退款', { ...trade, amount }, outRequestNo);
    if (toFen(amount) === left) trade.status = 'REFUNDED';
    return { ...OK, ...identify(trade), fund_change: 'Y' };
  }

  queryRefund({ out_trade_no = '', out_request_no = '' }: Fields): Fields {
    const isDone = this.refunds.some(
      (refund) => refund.outTradeNo === out_trade_no && refund.outRequestNo === out_request_no,
    );
    return isDone ? { ...OK, out_trade_no, out_request_no, refund_status: 'REFUND_SUCCESS' } : OK;
  }

  /** Alipay gives one answer for a day without trades and for a bill that is not made yet. */
  queryBill({ bill_type, bill_date: day = '' }: Fields): Fields {
    if (bill_type !== 'trade' || !/^\d{4}-\d\d-\d\d$/.test(day))
      return businessFailure('isv.invalid_arguments');
    if (!this.journal.isReady(day) || this.journal.of(day).length === 0)
      return businessFailure('isp.bill_not_exist');
    return { ...OK, bill_download_url: `${this.billsUrl}?bizDates=${day}` };
  }

  bill(day: string): Buffer {
    return alipayBillZip(this.sellerId, day, this.journal.of(day));
  }

  private record(type: AlipayMovement['type'], trade: BookedTrade, outRequestNo?: string): void {
    const { tradeNo, outTradeNo, subject, amount } = trade;
    this.journal.record({ type, tradeNo, outTradeNo, outRequestNo, subject, fen: toFen(amount) });
  }
}

const waitingReply = (trade: BookedTrade): Fields => ({
  code: '10003',
  msg: 'order success pay inprocess',
  ...identify(trade),
});

function repeatReply(trade: BookedTrade, amount: string): Fields {
  if (amount !== trade.amount) return businessFailure('ACQ.CONTEXT_INCONSISTENT');
  if (trade.status === 'PENDING') return waitingReply(trade);
  return businessFailure(
    trade.status === 'SUCCESS' ? 'ACQ.TRADE_HAS_SUCCESS' : 'ACQ.TRADE_HAS_CLOSE',
  );
}
