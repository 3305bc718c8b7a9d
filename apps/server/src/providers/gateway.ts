import type { Fen } from '@phone-retail/core';

/** `amount` is what the provider says it took: the caller holds it against what was asked. */
export type ChargeOutcome =
  | { status: 'paid'; providerRef: string; amount: Fen }
  | { status: 'failed'; reason: DeclineReason }
  | { status: 'unknown'; waitingForBuyer: boolean };

export type DeclineReason =
  'code_invalid' | 'insufficient_funds' | 'buyer_refused' | 'merchant_setup' | 'closed';

export type CancelOutcome = { status: 'cancelled'; moneyReturned: boolean } | { status: 'unknown' };

export type RefundOutcome =
  | { status: 'paid' }
  | { status: 'failed'; reason: 'merchant_balance' | 'refund_refused' }
  | { status: 'unknown' };

/** One merchant's account with one provider. No method throws: any doubt is an unknown outcome. */
export interface PaymentGateway {
  charge(attempt: {
    tradeNo: string;
    amount: Fen;
    authCode: string;
    subject: string;
    notifyUrl?: string;
  }): Promise<ChargeOutcome>;
  query(tradeNo: string): Promise<ChargeOutcome>;
  cancel(tradeNo: string): Promise<CancelOutcome>;
  /** Pays at most once for a `refundNo`, however often it is called. */
  refund(refund: { tradeNo: string; refundNo: string; amount: Fen }): Promise<RefundOutcome>;
  /** Null unless the provider signed it for this merchant. */
  readNotification(
    fields: Record<string, string>,
  ): { tradeNo: string; outcome: ChargeOutcome } | null;
}
