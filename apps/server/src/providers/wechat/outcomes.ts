import {
  NO_SUCH_TRADE,
  UNKNOWN,
  WAITING,
  type ChargeOutcome,
  type DeclineReason,
  type RefundOutcome,
} from '../gateway';
import type { Fields } from './client';

/** Any other code, SYSTEMERROR and BANKERROR above all, leaves open whether money moved. */
const DECLINES = new Map<string | undefined, DeclineReason>([
  ['AUTH_CODE_INVALID', 'code_invalid'],
  ['AUTH_CODE_ERROR', 'code_invalid'],
  ['AUTHCODEEXPIRE', 'code_invalid'],
  ['NOTENOUGH', 'insufficient_funds'],
  ['NOTSUPORTCARD', 'insufficient_funds'],
  ['TRADE_ERROR', 'buyer_refused'],
  ['BUYER_MISMATCH', 'buyer_refused'],
  ['ORDERCLOSED', 'closed'],
  ['ORDERREVERSED', 'closed'],
  ['NOAUTH', 'merchant_setup'],
  ['PARAM_ERROR', 'merchant_setup'],
  ['SIGNERROR', 'merchant_setup'],
  ['LACK_PARAMS', 'merchant_setup'],
  ['APPID_MCHID_NOT_MATCH', 'merchant_setup'],
  ['INVALID_REQUEST', 'merchant_setup'],
]);

const REFUND_REFUSALS = new Set<string | undefined>([
  'TRADE_OVERDUE',
  'USER_ACCOUNT_ABNORMAL',
  'INVALID_TRANSACTIONID',
  'PARAM_ERROR',
  'NOAUTH',
  'CERT_ERROR',
]);

export const succeeded = (reply: Fields | null): reply is Fields & { result_code: 'SUCCESS' } =>
  reply?.result_code === 'SUCCESS';

function paid({
  transaction_id: providerRef,
  total_fee: fee = '',
  out_trade_no,
}: Fields): ChargeOutcome {
  const isComplete = providerRef && out_trade_no && /^\d{1,12}$/.test(fee);
  return isComplete ? { status: 'paid', providerRef, amount: Number(fee) } : UNKNOWN;
}

export function chargeOutcome(reply: Fields | null): ChargeOutcome {
  if (succeeded(reply)) return paid(reply);
  if (reply?.err_code === 'USERPAYING') return WAITING;
  const reason = DECLINES.get(reply?.err_code);
  return reason ? { status: 'failed', reason } : UNKNOWN;
}

export function queryOutcome(reply: Fields | null): ChargeOutcome {
  if (reply?.err_code === 'ORDERNOTEXIST') return NO_SUCH_TRADE;
  if (!succeeded(reply)) return UNKNOWN;
  switch (reply.trade_state ?? '') {
    case 'SUCCESS':
      return paid(reply);
    case 'USERPAYING':
      return WAITING;
    case 'CLOSED':
    case 'REVOKED':
    case 'REFUND':
      return { status: 'failed', reason: 'closed' };
    // The buyer could still pay these until they are reversed.
    case 'NOTPAY':
    case 'PAYERROR':
      return { status: 'unknown', waitingForBuyer: false, needsCancel: true };
    default:
      return UNKNOWN;
  }
}

/** Null if WeChat has no such refund. */
export function refundRecordOutcome(reply: Fields | null): RefundOutcome | null {
  if (reply?.err_code === 'REFUNDNOTEXIST') return null;
  if (reply?.refund_status_0 === 'SUCCESS') return { status: 'paid' };
  const isStuck = ['REFUNDCLOSE', 'CHANGE'].includes(reply?.refund_status_0 ?? '');
  return isStuck ? { status: 'failed', reason: 'refund_refused' } : { status: 'unknown' };
}

export function refundRefusal(reply: Fields | null): RefundOutcome | null {
  if (reply?.err_code === 'NOTENOUGH') return { status: 'failed', reason: 'merchant_balance' };
  return REFUND_REFUSALS.has(reply?.err_code)
    ? { status: 'failed', reason: 'refund_refused' }
    : null;
}
