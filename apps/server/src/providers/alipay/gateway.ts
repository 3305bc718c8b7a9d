import { toYuan } from '@phone-retail/core';
import { UNKNOWN, type ChargeOutcome, type PaymentGateway } from '../gateway';
import type { AlipayAccount } from './account';
import { fetchAlipayBill } from './bills';
import { createAlipayClient, type AlipayClientOptions } from './client';
import { cancelOutcome, payOutcome, queryOutcome, refundOutcome, tradeOutcome } from './outcomes';

export const ALIPAY_GATEWAY_URL = 'https://openapi.alipay.com/gateway.do';

/** At three bytes each, Chinese characters stay within Alipay's limit of 256. */
const MAX_SUBJECT_CHARACTERS = 64;

/** Alipay forbids / = and & in a subject, and a product's name may hold them. */
const toSubject = (text: string): string =>
  [...text.replace(/[/=&]/g, ' ')].slice(0, MAX_SUBJECT_CHARACTERS).join('');

/** Barcode pay (当面付). Check the account with `alipayAccountFault` first: unreadable keys reject. */
export async function createAlipayGateway(
  account: AlipayAccount,
  options: AlipayClientOptions,
): Promise<PaymentGateway> {
  const client = await createAlipayClient(account, options);

  const askAbout = (tradeNo: string) =>
    client.call('alipay.trade.query', { out_trade_no: tradeNo });

  async function query(tradeNo: string): Promise<ChargeOutcome> {
    return queryOutcome(await askAbout(tradeNo));
  }

  /** The SDK resends a request whose connection drops, so we may have used the code up ourselves. */
  async function confirmInvalidCode(tradeNo: string): Promise<ChargeOutcome> {
    const reply = await askAbout(tradeNo);
    if (reply?.sub_code === 'ACQ.TRADE_NOT_EXIST')
      return { status: 'failed', reason: 'code_invalid' };
    return queryOutcome(reply);
  }

  return {
    cancelAfterMs: 0,
    query,
    accepts: async (unusedTradeNo) =>
      (await askAbout(unusedTradeNo))?.sub_code === 'ACQ.TRADE_NOT_EXIST',

    async charge({ tradeNo, amount, authCode, subject, instalments, notifyUrl }) {
      const content = {
        out_trade_no: tradeNo,
        product_code: 'FACE_TO_FACE_PAYMENT',
        scene: 'bar_code',
        auth_code: authCode,
        subject: toSubject(subject),
        total_amount: toYuan(amount),
        ...(instalments && {
          extend_params: { hb_fq_num: String(instalments), hb_fq_seller_percent: '0' },
        }),
      };
      const reply = await client.call('alipay.trade.pay', content, notifyUrl);
      const outcome = reply ? payOutcome(reply) : UNKNOWN;
      if (outcome === 'query') return query(tradeNo);
      const invalidCode = outcome.status === 'failed' && outcome.reason === 'code_invalid';
      return invalidCode ? confirmInvalidCode(tradeNo) : outcome;
    },

    async cancel(tradeNo) {
      return cancelOutcome(await client.call('alipay.trade.cancel', { out_trade_no: tradeNo }));
    },

    async refund({ tradeNo, refundNo, amount }) {
      const refund = { out_trade_no: tradeNo, out_request_no: refundNo };
      const outcome = refundOutcome(
        await client.call('alipay.trade.refund', { ...refund, refund_amount: toYuan(amount) }),
      );
      if (outcome.status === 'paid') return outcome;
      // Even a refusal may be about a repeat of a call that went through.
      const record = await client.call('alipay.trade.fastpay.refund.query', refund);
      return record?.refund_status === 'REFUND_SUCCESS' ? { status: 'paid' } : outcome;
    },

    fetchBill: (day) => fetchAlipayBill(client, day),

    readNotification(fields) {
      // Alipay may sign many merchants' notifications with one key, so the app must match too.
      if (fields.app_id !== account.appId || !fields.out_trade_no) return null;
      if (!client.isSignedNotification(fields)) return null;
      return { tradeNo: fields.out_trade_no, outcome: tradeOutcome(fields) };
    },
  };
}
