import { parseYuan } from '@phone-retail/core';
import {
  NO_SUCH_TRADE,
  UNKNOWN,
  WAITING,
  type CancelOutcome,
  type ChargeOutcome,
  type DeclineReason,
  type RefundOutcome,
} from '../gateway';
import { ACCEPTED, type AlipayReply } from './client';

const WAITING_FOR_BUYER = '10003';
const BUSINESS_FAILED = '40004';

/** The request was turned away at the door: bad token, parameters, signature or permission. */
const GATEWAY_REFUSALS = new Set(['20001', '40001', '40002', '40006']);

/** Any other sub-code, ACQ.SYSTEM_ERROR above all, leaves open whether money moved. */
const DECLINES = new Map<string | undefined, DeclineReason>([
  ['ACQ.PAYMENT_AUTH_CODE_INVALID', 'code_invalid'],
  ['ACQ.BUYER_BALANCE_NOT_ENOUGH', 'insufficient_funds'],
  ['ACQ.BUYER_BANKCARD_BALANCE_NOT_ENOUGH', 'insufficient_funds'],
  ['ACQ.NO_PAYMENT_INSTRUMENTS_AVAILABLE', 'insufficient_funds'],
  ['ACQ.BUYER_PAYMENT_AMOUNT_DAY_LIMIT_ERROR', 'insufficient_funds'],
  ['ACQ.PAYMENT_FAIL', 'buyer_refused'],
  ['ACQ.PAYMENT_REQUEST_HAS_RISK', 'buyer_refused'],
  ['ACQ.TRADE_HAS_CLOSE', 'closed'],
  ['ACQ.ACCESS_FORBIDDEN', 'merchant_setup'],
  ['ACQ.INVALID_PARAMETER', 'merchant_setup'],
  ['ACQ.INVALID_STORE_ID', 'merchant_setup'],
  ['ACQ.TOTAL_FEE_EXCEED', 'merchant_setup'],
  ['ACQ.BEYOND_PAY_RESTRICTION', 'merchant_setup'],
  ['ACQ.SELLER_BEEN_BLOCKED', 'merchant_setup'],
]);

const NUMBER_ALREADY_USED = new Set<string | undefined>([
  'ACQ.TRADE_HAS_SUCCESS',
  'ACQ.CONTEXT_INCONSISTENT',
]);

/** A reply to `pay` never proves payment: at best it says that there is a trade to ask about. */
export function payOutcome({ code, sub_code }: AlipayReply): ChargeOutcome | 'query' {
  if (code === ACCEPTED) return 'query';
  if (code === WAITING_FOR_BUYER) return WAITING;
  if (GATEWAY_REFUSALS.has(code)) return { status: 'failed', reason: 'merchant_setup' };
  if (code !== BUSINESS_FAILED) return UNKNOWN;
  if (NUMBER_ALREADY_USED.has(sub_code)) return 'query';
  const reason = DECLINES.get(sub_code);
  return reason ? { status: 'failed', reason } : UNKNOWN;
}

/** A query's answer and a notification describe a trade in the same fields. */
export function tradeOutcome(
  trade: Pick<AlipayReply, 'trade_status' | 'trade_no' | 'total_amount'>,
): ChargeOutcome {
  switch (trade.trade_status) {
    case 'TRADE_SUCCESS':
    case 'TRADE_FINISHED': {
      const amount = parseYuan(trade.total_amount ?? '');
      if (amount === null || !trade.trade_no) return UNKNOWN;
      return { status: 'paid', providerRef: trade.trade_no, amount };
    }
    case 'WAIT_BUYER_PAY':
      return WAITING;
    case 'TRADE_CLOSED':
      return { status: 'failed', reason: 'closed' };
    default:
      return UNKNOWN;
  }
}

export function queryOutcome(reply: AlipayReply | null): ChargeOutcome {
  if (reply?.sub_code === 'ACQ.TRADE_NOT_EXIST') return NO_SUCH_TRADE;
  return reply?.code === ACCEPTED ? tradeOutcome(reply) : UNKNOWN;
}

const CANCEL_REFUSALS = new Set<string | undefined>([
  'ACQ.TRADE_CANCEL_TIME_OUT',
  'ACQ.TRADE_HAS_FINISHED',
  'ACQ.SELLER_BALANCE_NOT_ENOUGH',
  'ACQ.REASON_TRADE_BEEN_FREEZEN',
  'ACQ.REASON_ILLEGAL_STATUS',
]);

export function cancelOutcome(reply: AlipayReply | null): CancelOutcome {
  if (CANCEL_REFUSALS.has(reply?.sub_code)) return { status: 'refused' };
  if (reply?.code !== ACCEPTED || reply.retry_flag === 'Y') return { status: 'unknown' };
  return { status: 'cancelled', moneyReturned: reply.action === 'refund' };
}

const REFUND_REFUSALS = new Set<string | undefined>([
  'ACQ.INVALID_PARAMETER',
  'ACQ.TRADE_NOT_EXIST',
  'ACQ.TRADE_HAS_FINISHED',
  'ACQ.TRADE_NOT_ALLOW_REFUND',
  'ACQ.REASON_TRADE_BEEN_FREEZEN',
  'ACQ.REFUND_AMT_NOT_EQUAL_TOTAL',
]);

/** Only `fund_change` proves that this call moved money. A repeat of one that did is not marked so. */
export function refundOutcome(reply: AlipayReply | null): RefundOutcome {
  if (reply?.code === ACCEPTED && reply.fund_change === 'Y') return { status: 'paid' };
  if (reply?.sub_code === 'ACQ.SELLER_BALANCE_NOT_ENOUGH')
    return { status: 'failed', reason: 'merchant_balance' };
  const isRefused =
    reply && (GATEWAY_REFUSALS.has(reply.code) || REFUND_REFUSALS.has(reply.sub_code));
  return isRefused ? { status: 'failed', reason: 'refund_refused' } : { status: 'unknown' };
}
