import type { Fen } from '@phone-retail/core';
import type { BillOutcome } from './bills';

/** `amount` is what the provider says it took: the caller holds it against what was asked. */
export type ChargeOutcome =
  | { status: 'paid'; providerRef: string; amount: Fen }
  | { status: 'failed'; reason: DeclineReason }
  | { status: 'unknown'; waitingForBuyer: boolean; noSuchTrade?: true; needsCancel?: true };

export const UNKNOWN: ChargeOutcome = { status: 'unknown', waitingForBuyer: false };
export const WAITING: ChargeOutcome = { status: 'unknown', waitingForBuyer: true };
/** This is no failure: the charge may still be on its way. */
export const NO_SUCH_TRADE: ChargeOutcome = { ...UNKNOWN, noSuchTrade: true };

export type DeclineReason =
  'code_invalid' | 'insufficient_funds' | 'buyer_refused' | 'merchant_setup' | 'closed';

/** `refused`: the provider has left the trade as it was, and a query says how that is. */
export type CancelOutcome =
  { status: 'cancelled'; moneyReturned: boolean } | { status: 'refused' } | { status: 'unknown' };

export type RefundOutcome =
  | { status: 'paid' }
  | { status: 'failed'; reason: 'merchant_balance' | 'refund_refused' }
  | { status: 'unknown' };

/** One merchant's account with one provider. No method throws: any doubt is an unknown outcome. */
export interface PaymentGateway {
  /** How long after a charge the provider first takes a cancel. */
  cancelAfterMs: number;
  charge(attempt: {
    tradeNo: string;
    amount: Fen;
    authCode: string;
    subject: string;
    instalments?: number | undefined;
    notifyUrl?: string;
  }): Promise<ChargeOutcome>;
  query(tradeNo: string): Promise<ChargeOutcome>;
  cancel(tradeNo: string): Promise<CancelOutcome>;
  /** Pays at most once for a `refundNo`, however often it is called. */
  refund(refund: {
    tradeNo: string;
    refundNo: string;
    amount: Fen;
    total: Fen;
  }): Promise<RefundOutcome>;
  /** Whether the provider, over its signature, says that it has no such trade. That proves the keys. */
  accepts(unusedTradeNo: string): Promise<boolean>;
  /** The trades of one Beijing day, where the provider publishes them. */
  fetchBill?(day: string): Promise<BillOutcome>;
  /** Null unless the provider signed it for this merchant. */
  readNotification(
    fields: Record<string, string>,
  ): { tradeNo: string; outcome: ChargeOutcome } | null;
}
