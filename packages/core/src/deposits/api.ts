import * as z from 'zod';
import { Id, Instant, PageQuery, pageOf, text } from '../api/fields';
import { route } from '../api/route';
import { InHandMethod, NewMoney, Payment, Reference } from '../payments/api';
import { WithReason } from '../purchasing/receipts';

/** `collecting` and `refunding` wait for a provider. An `unpaid` one, whose attempts failed, is in no list. */
export const DepositStatus = z.enum([
  'unpaid',
  'collecting',
  'open',
  'applied',
  'refunding',
  'refunded',
]);
export type DepositStatus = z.output<typeof DepositStatus>;

export const Deposit = z.object({
  id: Id,
  number: z.string(),
  status: DepositStatus,
  storeId: Id,
  customerId: Id,
  customerName: z.string(),
  productId: Id,
  productName: z.string(),
  /** What was paid, or is being. */
  amount: z.int(),
  /** What the company still owes for it. */
  held: z.int(),
  /** Among those who wait for this product in this store, from 1. Null once they wait no more. */
  place: z.int().nullable(),
  /** The store has enough for them and for all before them. */
  hasArrived: z.boolean(),
  /** When someone told the customer so. */
  toldAt: Instant.nullable(),
  /** The order that it last paid toward. */
  orderId: Id.nullable(),
  /** The latest request for a refund. */
  approvalId: Id.nullable(),
  note: z.string(),
  takenBy: Id,
  createdAt: Instant,
});
export type Deposit = z.output<typeof Deposit>;

export const DepositDetail = Deposit.extend({
  payments: z.array(Payment),
  payouts: z.array(Payment),
});
export type DepositDetail = z.output<typeof DepositDetail>;

export const DepositFields = z.object({
  customerId: Id,
  productId: Id,
  note: text(200).optional(),
});

/** Stock tells what has arrived. */
const DEPOSIT_TOPICS = ['deposits', 'stock'] as const;

export const depositRoutes = {
  takeDeposit: route({
    method: 'POST',
    path: '/api/deposits/{depositId}/payments',
    summary: 'Take a deposit under a new id. After a failed attempt, try again under the same one',
    access: 'sales.sell',
    scope: 'named-store',
    input: DepositFields.extend({ storeId: Id, payment: NewMoney }),
    reply: Payment,
  }),
  listDeposits: route({
    method: 'GET',
    path: '/api/deposits',
    summary:
      "Deposits: open ones oldest first, others newest first. `q` is a number or a customer's",
    access: 'sales.view',
    scope: 'own-stores',
    input: PageQuery.extend({
      show: z.enum(['open', 'arrived', 'closed']).optional(),
      storeId: Id.optional(),
      customerId: Id.optional(),
      q: text(60).optional(),
    }),
    reply: pageOf(Deposit),
    topics: DEPOSIT_TOPICS,
  }),
  getDeposit: route({
    method: 'GET',
    path: '/api/deposits/{depositId}',
    summary: 'Read a deposit with its money',
    access: 'sales.view',
    scope: 'own-stores',
    reply: DepositDetail,
    topics: DEPOSIT_TOPICS,
  }),
  changeDeposit: route({
    method: 'PATCH',
    path: '/api/deposits/{depositId}',
    summary: 'Change what an open deposit is for, or note that the customer was told it is here',
    access: 'sales.sell',
    scope: 'own-stores',
    input: DepositFields.omit({ customerId: true })
      .partial()
      .extend({ told: z.boolean().optional() }),
    reply: DepositDetail,
  }),
  refundDeposit: route({
    method: 'POST',
    path: '/api/deposits/{depositId}/refund',
    summary:
      'Pay back what is left the way it came. Without refunds.approve this asks for approval',
    access: 'sales.sell',
    scope: 'own-stores',
    input: WithReason,
    reply: DepositDetail,
  }),
  payDepositBackByHand: route({
    method: 'POST',
    path: '/api/deposits/{depositId}/payment-by-hand',
    summary: 'Pay in cash, or outside the system, a refund that the provider refused',
    access: 'refunds.approve',
    scope: 'own-stores',
    input: z.object({ method: InHandMethod, reference: Reference.optional() }),
    reply: DepositDetail,
  }),
  retryDepositRefund: route({
    method: 'POST',
    path: '/api/deposits/{depositId}/retry',
    summary: 'Send again a refund that the provider refused',
    access: 'sales.sell',
    scope: 'own-stores',
    reply: DepositDetail,
  }),
};
