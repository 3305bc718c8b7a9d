import type { Fen, RefundLine } from '@phone-retail/core';
import type { Attempts, Payouts } from '../payments';
import type { Work } from '../platform';
import type { OpenedOrder } from './orders';

/** The part of a sale that a granted refund undoes. */
export interface Reversal {
  id: string;
  amount: Fen;
  lines: readonly RefundLine[];
}

/** Something that follows from a sale, and is undone by its refunds. `areas.ts` lists them all. */
export interface SaleEffect {
  /** `day` is the day on which the sale counts, in the company's time zone. */
  post(work: Work, order: OpenedOrder, day: string): void | Promise<void>;
  reverse(work: Work, order: OpenedOrder, reversal: Reversal): void | Promise<void>;
  /** For an effect that belongs to the salesperson, when a correction has named another. */
  reassign?(work: Work, order: OpenedOrder, formerId: string): Promise<void>;
}

/** What selling is handed at start-up. */
export interface Checkout {
  attempts: Attempts;
  payouts: Payouts;
  effects: readonly SaleEffect[];
}
