import { randomDigits } from '../alipay/payment-codes';
import type { Journal } from '../journal';
import type { WechatMovement } from './bills';
import type { Fields } from './wire';

/** A code that starts with one of these behaves so, whatever the stand-in's mode. */
export const WECHAT_CODE_PREFIXES = {
  success: '139901',
  pending: '139902',
  fail: '139903',
} as const;

export const sampleWechatCode = (kind?: keyof typeof WECHAT_CODE_PREFIXES): string =>
  (kind ? WECHAT_CODE_PREFIXES[kind] : '130000') + randomDigits(12);

export type WechatMode = 'SUCCESS' | 'PENDING' | 'FAIL';

export interface WechatTrade {
  outTradeNo: string;
  transactionId: string;
  state: 'SUCCESS' | 'USERPAYING' | 'PAYERROR' | 'REVOKED' | 'REFUND';
  body: string;
  /** In fen. */
  amount: number;
  /** Each refund's amount, by its number. */
  refunds: Map<string, number>;
}

const MODE_OF_PREFIX: Record<string, WechatMode> = {
  [WECHAT_CODE_PREFIXES.success]: 'SUCCESS',
  [WECHAT_CODE_PREFIXES.pending]: 'PENDING',
  [WECHAT_CODE_PREFIXES.fail]: 'FAIL',
};
const FIRST_STATE = { SUCCESS: 'SUCCESS', PENDING: 'USERPAYING', FAIL: 'PAYERROR' } as const;

const OK = { result_code: 'SUCCESS' };
const failure = (code: string): Fields => ({ result_code: 'FAIL', err_code: code });
const describe = (trade: WechatTrade): Fields => ({
  out_trade_no: trade.outTradeNo,
  transaction_id: trade.transactionId,
  total_fee: String(trade.amount),
});

/** What WeChat remembers, and how it answers each call. */
export class WechatBooks {
  /** At a phone's price the buyer is asked for their password. */
  mode: WechatMode = 'PENDING';
  /** The most, in fen, that the merchant's balance can refund. */
  balance = Infinity;
  readonly trades = new Map<string, WechatTrade>();
  private readonly usedCodes = new Set<string>();

  constructor(
    private readonly journal: Journal<WechatMovement>,
    private readonly onPendingSample: (outTradeNo: string) => void,
  ) {}

  micropay({
    out_trade_no: outTradeNo = '',
    auth_code: code = '',
    total_fee: fee = '',
    body = '',
    spbill_create_ip,
  }: Fields): Fields {
    const wellFormed =
      /^[\w*-]{6,32}$/.test(outTradeNo) &&
      /^[1-9]\d*$/.test(fee) &&
      body &&
      Buffer.byteLength(body) <= 127 &&
      spbill_create_ip;
    if (!wellFormed) return failure('PARAM_ERROR');
    if (this.trades.has(outTradeNo)) return failure('OUT_TRADE_NO_USED');
    if (!/^1[0-5]\d{16}$/.test(code) || this.usedCodes.has(code))
      return failure('AUTH_CODE_INVALID');
    this.usedCodes.add(code);

    const sampleMode = MODE_OF_PREFIX[code.slice(0, 6)];
    const state = FIRST_STATE[sampleMode ?? this.mode];
    const trade = {
      outTradeNo,
      transactionId: `4200${randomDigits(24)}`,
      state,
      body,
      amount: Number(fee),
      refunds: new Map<string, number>(),
    };
    this.trades.set(outTradeNo, trade);
    if (state === 'SUCCESS') this.record(state, trade);
    if (sampleMode === 'PENDING') this.onPendingSample(outTradeNo);
    if (state === 'SUCCESS') return { ...OK, ...describe(trade) };
    return failure(state === 'USERPAYING' ? 'USERPAYING' : 'NOTENOUGH');
  }

  /** The buyer of a pending trade has finished. */
  settle(trade: WechatTrade, state: 'SUCCESS' | 'PAYERROR'): void {
    trade.state = state;
    if (state === 'SUCCESS') this.record(state, trade);
  }

  orderquery({ out_trade_no = '' }: Fields): Fields {
    const trade = this.trades.get(out_trade_no);
    return trade
      ? { ...OK, ...describe(trade), trade_state: trade.state }
      : failure('ORDERNOTEXIST');
  }

  reverse({ out_trade_no = '' }: Fields): Fields {
    const trade = this.trades.get(out_trade_no);
    if (!trade) return { ...failure('INVALID_TRANSACTIONID'), recall: 'N' };
    if (trade.state === 'SUCCESS') this.record('REVOKED', trade);
    trade.state = 'REVOKED';
    return { ...OK, recall: 'N' };
  }

  refund({
    out_trade_no = '',
    out_refund_no: refundNo = '',
    total_fee,
    refund_fee,
  }: Fields): Fields {
    const trade = this.trades.get(out_trade_no);
    if (trade?.state !== 'SUCCESS' && trade?.state !== 'REFUND')
      return failure('INVALID_TRANSACTIONID');
    if (trade.refunds.has(refundNo)) return OK;

    const amount = Number(refund_fee);
    const left = [...trade.refunds.values()].reduce(
      (rest, refunded) => rest - refunded,
      trade.amount,
    );
    if (Number(total_fee) !== trade.amount || !(amount > 0 && amount <= left))
      return failure('PARAM_ERROR');
    if (amount > this.balance) return failure('NOTENOUGH');
    trade.refunds.set(refundNo, amount);
    this.record('REFUND', { ...trade, amount }, refundNo);
    trade.state = 'REFUND';
    return OK;
  }

  refundquery({ out_refund_no = '' }: Fields): Fields {
    const isDone = [...this.trades.values()].some((trade) => trade.refunds.has(out_refund_no));
    return isDone
      ? { ...OK, refund_count: '1', refund_status_0: 'SUCCESS' }
      : failure('REFUNDNOTEXIST');
  }

  private record(state: WechatMovement['state'], trade: WechatTrade, outRefundNo?: string): void {
    const { transactionId, outTradeNo, body, amount: fen } = trade;
    this.journal.record({ state, transactionId, outTradeNo, outRefundNo, body, fen });
  }
}
