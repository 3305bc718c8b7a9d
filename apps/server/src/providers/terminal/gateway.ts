import { sum, type Fen } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import {
  NO_SUCH_TRADE,
  UNKNOWN,
  WAITING,
  type ChargeOutcome,
  type PaymentGateway,
  type RefundOutcome,
} from '../gateway';
import {
  createTerminalClient,
  terminalTime,
  type TerminalAccount,
  type TerminalReply,
} from './client';

export const TERMINAL_URL = 'https://vapi.shouqianba.com';

const ORDER = {
  cancelled: '0',
  waiting: '1',
  inProgress: '2',
  complete: '4',
  partlyComplete: '5',
  failed: '6',
};
const TENDER_PAID = '3';
const BANK_CARD = '2';

function chargeOutcome(reply: TerminalReply): ChargeOutcome {
  if (reply.status === 'refused') return NO_SUCH_TRADE;
  if (reply.status !== 'done') return UNKNOWN;
  const { order_status: status, tenders = [] } = reply.order;
  switch (status ?? '') {
    case ORDER.complete:
    case ORDER.partlyComplete: {
      const paid = tenders.filter((tender) => tender.pay_status === TENDER_PAID);
      const providerRef = paid[0]?.tender_sn;
      const amount = sum(paid.map((tender) => tender.amount));
      return providerRef ? { status: 'paid', providerRef, amount } : UNKNOWN;
    }
    case ORDER.cancelled:
      return { status: 'failed', reason: 'closed' };
    case ORDER.failed:
      return { status: 'failed', reason: 'buyer_refused' };
    case ORDER.waiting:
    case ORDER.inProgress:
      return WAITING;
    default:
      return UNKNOWN;
  }
}

/** Null if there is no such refund, or it ended without paying, so that it may be asked for again. */
function refundOutcome(reply: TerminalReply): RefundOutcome | null {
  if (reply.status === 'refused') return null;
  const status = reply.status === 'done' ? reply.order.order_status : undefined;
  if (status === ORDER.cancelled || status === ORDER.failed) return null;
  return { status: status === ORDER.complete ? 'paid' : 'unknown' };
}

/** A bank card on a linked terminal: we open the order, and the cashier finishes it on the terminal. */
export function createTerminalGateway(account: TerminalAccount, url: string): PaymentGateway {
  const call = createTerminalClient(account, url);
  const place = { store_sn: account.storeSn, workstation_sn: account.workstationSn };
  const askAbout = (number: string) => call('query', number, { ...place, check_sn: number });
  const query = async (tradeNo: string) => chargeOutcome(await askAbout(tradeNo));

  const newOrder = (number: string, amount: Fen, subject: string, tender: object) => ({
    ...place,
    request_id: randomUUID(),
    check_sn: number,
    sales_time: terminalTime(),
    amount: String(amount),
    currency: '156',
    subject: Array.from(subject).slice(0, 16).join(''),
    operator: '收银员',
    customer: '顾客',
    industry_code: '0',
    pos_info: 'phone-retail',
    tenders: [{ transaction_sn: number, amount: String(amount), pay_status: '0', ...tender }],
  });

  return {
    cancelAfterMs: 0,
    query,
    accepts: async (unusedTradeNo) => (await askAbout(unusedTradeNo)).status === 'refused',

    async charge({ tradeNo, amount, subject }) {
      const order = newOrder(tradeNo, amount, subject, { tender_type: BANK_CARD });
      const { status } = await call('purchase', tradeNo, { ...order, scene: '1' });
      if (status === 'rejected') return { status: 'failed', reason: 'merchant_setup' };
      return status === 'done' ? WAITING : UNKNOWN;
    },

    /** Only an order that nobody has begun on the terminal can be voided, so no money comes back. */
    async cancel(tradeNo) {
      const { status } = await call('void', tradeNo, {
        request_id: randomUUID(),
        original_store_sn: account.storeSn,
        original_workstation_sn: account.workstationSn,
        original_check_sn: tradeNo,
      });
      if (status === 'done') return { status: 'cancelled', moneyReturned: false };
      return { status: status === 'refused' ? 'refused' : 'unknown' };
    },

    async refund({ tradeNo, refundNo, amount }) {
      const earlier = refundOutcome(await askAbout(refundNo));
      if (earlier) return earlier;
      const sale = await query(tradeNo);
      if (sale.status !== 'paid') return { status: 'unknown' };

      const order = newOrder(refundNo, -amount, '退款', { original_tender_sn: sale.providerRef });
      const { status } = await call('refund', refundNo, order);
      if (status === 'unknown') return { status };
      return (
        refundOutcome(await askAbout(refundNo)) ?? { status: 'failed', reason: 'refund_refused' }
      );
    },

    readNotification: () => null,
  };
}
