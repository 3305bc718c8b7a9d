import * as z from 'zod';
import {
  Amount,
  Code,
  Id,
  LIMITS,
  PageQuery,
  pageOf,
  Price,
  Qty,
  requiredText,
  text,
} from '../api/fields';
import { route } from '../api/route';
import { restricted } from '../api/visibility';
import { InHandMethod, Reference } from '../payments/api';
import { LineRequest } from '../sales/order';
import { Refund, RefundStatus } from './refund';

export const returnRoutes = {
  createRefund: route({
    method: 'POST',
    path: '/api/refunds',
    summary:
      'Take lines of a sale back to refund or exchange, at once with the right or else after approval',
    access: 'sales.sell',
    scope: 'own-stores',
    input: z.object({
      id: Id.optional(),
      orderId: Id,
      /** With none, a part-paid order is voided and its payments go back. */
      lines: z
        .array(z.object({ orderLineId: Id, qty: Qty, faulty: z.boolean().optional() }))
        .max(LIMITS.lines),
      reason: text(200).optional(),
      /** Makes it an exchange. The refund pays toward a new order for these, and only the difference moves. */
      exchangeFor: z.array(LineRequest).min(1).max(LIMITS.lines).optional(),
    }),
    reply: Refund,
  }),
  refundEarlierSale: route({
    method: 'POST',
    path: '/api/earlier-sale-refunds',
    summary: 'Take back and refund goods that were sold before the shop used this system',
    access: 'refunds.approve',
    scope: 'named-store',
    input: z.object({
      id: Id.optional(),
      storeId: Id,
      productId: Id,
      qty: Qty,
      imei: Code.optional(),
      faulty: z.boolean().optional(),
      /** Left out, it is the product's usual cost. */
      unitCost: restricted('cost.view', Price),
      amount: Amount,
      method: InHandMethod,
      reference: Reference.optional(),
      /** The number on the customer's receipt. */
      orderNumber: text(40).optional(),
      reason: requiredText(200),
    }),
    reply: Refund,
  }),
  listRefunds: route({
    method: 'GET',
    path: '/api/refunds',
    summary: 'List refunds, newest first',
    access: 'sales.view',
    scope: 'own-stores',
    input: PageQuery.extend({ orderId: Id.optional(), status: RefundStatus.optional() }),
    reply: pageOf(Refund),
    topics: ['refunds'],
  }),
  getRefund: route({
    method: 'GET',
    path: '/api/refunds/{refundId}',
    summary: 'Read a refund with its lines and payouts',
    access: 'sales.view',
    scope: 'own-stores',
    reply: Refund,
    topics: ['refunds'],
  }),
  payRefundByHand: route({
    method: 'POST',
    path: '/api/refunds/{refundId}/payment-by-hand',
    summary: 'Pay in cash, or outside the system, what a provider has refused to pay back',
    access: 'refunds.approve',
    scope: 'own-stores',
    input: z.object({ method: InHandMethod, reference: Reference.optional() }),
    reply: Refund,
  }),
  retryRefund: route({
    method: 'POST',
    path: '/api/refunds/{refundId}/retry',
    summary: 'Ask the provider again, under the same number, for money that is still owed',
    access: 'sales.sell',
    scope: 'own-stores',
    reply: Refund,
  }),
};
