import type { Fen, PaymentMethod, RefundLine } from '@phone-retail/core';
import type { Attempts, Payouts } from '../payments';
import type { Work } from '../platform';
import type { OpenedOrder } from './orders';
import type { Tenders } from './tenders';

/** The part of a sale that a granted refund undoes. */
export interface Reversal {
  id: string;
  amount: Fen;
  lines: readonly RefundLine[];
}

export interface Rerouting {
  day: string;
  amount: Fen;
  from: PaymentMethod;
  to: PaymentMethod;
}

/** Something that follows from a sale, and is undone by its refunds. `areas.ts` lists them all. */
export interface SaleEffect {
  /** `day` is the day on which the sale counts, in the company's time zone. */
  post(work: Work, order: OpenedOrder, day: string): void | Promise<void>;
  reverse(work: Work, order: OpenedOrder, reversal: Reversal): void | Promise<void>;
  /** When part of a refund that counts on `day` was paid by another method after all. */
  rerouted?(work: Work, order: OpenedOrder, change: Rerouting): void;
  /** When the last of its money is back. */
  repaid?(work: Work, order: OpenedOrder): Promise<void>;
  /** When a paid order has been corrected. */
  restate?(work: Work, order: OpenedOrder, former: OpenedOrder): Promise<void>;
}

/** What selling is handed at start-up. */
export interface Checkout {
  attempts: Attempts;
  payouts: Payouts;
  tenders: Tenders;
  effects: readonly SaleEffect[];
}

/** Makes a change to a paid order, and lets its effects follow. */
export async function restating<Result>(
  work: Work,
  effects: readonly SaleEffect[],
  order: OpenedOrder,
  change: () => Promise<Result>,
): Promise<Result> {
  const former = structuredClone(order);
  const result = await change();
  for (const effect of effects) await effect.restate?.(work, order, former);
  return result;
}
