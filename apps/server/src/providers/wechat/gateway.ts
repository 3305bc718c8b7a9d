import { SECOND } from '@phone-retail/core';
import type { PaymentGateway } from '../gateway';
import type { WechatAccount } from './account';
import { fetchWechatBill } from './bills';
import { createWechatClient, type WechatEndpoint } from './client';
import {
  chargeOutcome,
  queryOutcome,
  refundRecordOutcome,
  refundRefusal,
  succeeded,
} from './outcomes';

export const WECHAT_URL = 'https://api.mch.weixin.qq.com';

const REVERSAL_REFUSALS = new Set<string | undefined>(['REVERSE_EXPIRE', 'TRADE_ERROR', 'NOAUTH']);

/** 31 characters of up to four bytes stay within WeChat's 127. XML cannot hold control characters. */
const toBody = (text: string) =>
  Array.from(text.replace(/\p{Cc}/gu, ' '))
    .slice(0, 31)
    .join('')
    .trim();

/** Payment-code pay (付款码支付). WeChat sends no notification for it, so only queries tell. */
export async function createWechatGateway(
  account: WechatAccount,
  endpoint: WechatEndpoint,
): Promise<PaymentGateway> {
  const call = await createWechatClient(account, endpoint);
  const askAbout = (tradeNo: string) => call('/pay/orderquery', { out_trade_no: tradeNo });

  return {
    cancelAfterMs: 15 * SECOND,

    async charge({ tradeNo, amount, authCode, subject }) {
      const fields = {
        out_trade_no: tradeNo,
        total_fee: String(amount),
        auth_code: authCode,
        body: toBody(subject),
      };
      // The field is required, and a server behind NAT does not know its address.
      return chargeOutcome(
        await call('/pay/micropay', { ...fields, spbill_create_ip: '127.0.0.1' }),
      );
    },

    query: async (tradeNo) => queryOutcome(await askAbout(tradeNo)),

    /** A reversal does not say whether it gave money back, so the trade is looked at first. */
    async cancel(tradeNo) {
      const before = await askAbout(tradeNo);
      if (!before) return { status: 'unknown' };
      const reply =
        before.trade_state === 'REVOKED'
          ? before
          : await call('/secapi/pay/reverse', { out_trade_no: tradeNo });
      const neverArrived = before.err_code === 'ORDERNOTEXIST' && reply?.recall === 'N';
      const isOver = (succeeded(reply) && reply.recall !== 'Y') || neverArrived;
      if (isOver) return { status: 'cancelled', moneyReturned: before.trade_state === 'SUCCESS' };
      return { status: REVERSAL_REFUSALS.has(reply?.err_code) ? 'refused' : 'unknown' };
    },

    /** WeChat only accepts a refund. Whether the money has gone, a query says. */
    async refund({ tradeNo, refundNo, amount, total }) {
      const onRecord = async () =>
        refundRecordOutcome(await call('/pay/refundquery', { out_refund_no: refundNo }));
      const earlier = await onRecord();
      if (earlier) return earlier;
      const fields = {
        out_trade_no: tradeNo,
        out_refund_no: refundNo,
        total_fee: String(total),
        refund_fee: String(amount),
      };
      return (
        refundRefusal(await call('/secapi/pay/refund', fields)) ??
        (await onRecord()) ?? { status: 'unknown' }
      );
    },

    accepts: async (unusedTradeNo) => (await askAbout(unusedTradeNo))?.err_code === 'ORDERNOTEXIST',

    fetchBill: (day) => fetchWechatBill(call, day),

    readNotification: () => null,
  };
}
