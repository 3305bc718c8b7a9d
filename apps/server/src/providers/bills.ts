import { BILL_LIMITS, isProblem, Problem, type Fen } from '@phone-retail/core';

/** One movement of money, as its provider saw it. */
export interface BillLine {
  /** A reversal is a refund with no number of its own. */
  kind: 'payment' | 'refund';
  /** The merchant's number of the payment, on its refunds too. */
  tradeNo: string;
  refundNo: string | null;
  providerRef: string | null;
  /** These three are negative on a refund. */
  amount: Fen;
  fee: Fen;
  /** The part of the amount that the merchant's own promotion at the provider paid for. */
  discount: Fen;
  at: string;
}

export interface ProviderBill {
  /** Whose bill it says it is: WeChat's merchant number, or the Alipay seller's account. */
  holder: string | null;
  lines: BillLine[];
}

/** `none` is the provider's word that it has no bill for the day. */
export type BillOutcome =
  | { status: 'ready'; bill: ProviderBill }
  | { status: 'none' }
  | { status: 'unavailable'; reason: string };

/** The reason is for the operator's log. */
export function unavailable(cause: unknown): BillOutcome {
  const reason = isProblem(cause) ? [cause.code, cause.details.subject].join(' ') : String(cause);
  return { status: 'unavailable', reason };
}

export const BILL_TIMEOUT_MS = 60_000;

/** Stops reading at the limit, so that an endless reply cannot fill the memory. */
export async function readDownload(stream: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > BILL_LIMITS.textBytes) throw new Problem('bill_too_large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
