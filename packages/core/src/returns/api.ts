import * as z from 'zod';
import { Id, LIMITS, PageQuery, pageOf, Qty, text } from '../api/fields';
import { route } from '../api/route';
import { Refund, RefundStatus } from './refund';

export const returnRoutes = {
  createRefund: route({
    method: 'POST',
    path: '/api/refunds',
    summary:
      'Take lines of a sale back and refund them, at once with the right or else after approval',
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
  retryRefund: route({
    method: 'POST',
    path: '/api/refunds/{refundId}/retry',
    summary: 'Ask the provider again, under the same number, for money that is still owed',
    access: 'sales.sell',
    scope: 'own-stores',
    reply: Refund,
  }),
};
