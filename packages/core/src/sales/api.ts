import * as z from 'zod';
import { Code, Done, Id, PageQuery, pageOf, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { NewPayment } from '../payments/api';
import { Correction, OrderChange } from './corrections';
import { Flag, FlagAction, QueuedDraft, QueuedPayment, QueuedSale } from './offline';
import { Order, OrderRequest, OrderStatus, ReceiptNumber } from './order';

export const OrderSubmission = OrderRequest.extend({
  storeId: Id,
  /** Made by the till, so that a sale keeps its number if the connection drops. */
  number: ReceiptNumber.optional(),
  /** Parks the order (挂单), releasing whatever it holds. */
  draft: z.boolean().optional(),
  /** The cashier has confirmed selling accessories that the books lack. */
  acceptShortStock: z.boolean().optional(),
});
export type OrderSubmission = z.output<typeof OrderSubmission>;

export const salesRoutes = {
  createOrder: route({
    method: 'POST',
    path: '/api/orders',
    summary: 'Open an order; payments are taken at once unless it needs approval',
    access: 'sales.sell',
    scope: 'named-store',
    input: OrderSubmission.extend({
      id: Id.optional(),
      payments: z.array(NewPayment).max(10).optional(),
    }),
    reply: Order,
  }),
  saveOrder: route({
    method: 'PUT',
    path: '/api/orders/{orderId}',
    summary: 'Open an order under this id, or replace one that holds no money',
    access: 'sales.sell',
    scope: 'named-store',
    input: OrderSubmission,
    reply: Order,
  }),
  listOrders: route({
    method: 'GET',
    path: '/api/orders',
    summary: 'List orders, newest first, or find them by id, receipt number, IMEI or phone number',
    access: 'sales.view',
    scope: 'own-stores',
    input: PageQuery.extend({
      storeId: Id.optional(),
      /** `open` is any order that is neither paid nor void. */
      status: z.enum([...OrderStatus.options, 'open']).optional(),
      q: Code.optional(),
      customerId: Id.optional(),
      channel: Order.shape.channel.optional(),
    }),
    reply: pageOf(Order),
    topics: ['orders'],
  }),
  getOrder: route({
    method: 'GET',
    path: '/api/orders/{orderId}',
    summary: 'Read an order with its lines and payments',
    access: 'sales.view',
    scope: 'own-stores',
    reply: Order,
    topics: ['orders'],
  }),
  payOrder: route({
    method: 'POST',
    path: '/api/orders/{orderId}/payments',
    summary: 'Take a payment toward an order',
    access: 'sales.sell',
    scope: 'own-stores',
    input: NewPayment.extend({
      acceptShortStock: z.boolean().optional(),
      /** Of the order as the customer was shown it. If it has changed since, nothing is taken. */
      revision: z.int().optional(),
    }),
    reply: Order,
  }),
  voidOrder: route({
    method: 'POST',
    path: '/api/orders/{orderId}/void',
    summary: 'Void an order that holds no money',
    access: 'sales.sell',
    scope: 'own-stores',
    reply: Order,
  }),
  deleteDraft: route({
    method: 'DELETE',
    path: '/api/orders/{orderId}',
    summary: "Delete one's own draft",
    access: 'sales.sell',
    scope: 'own-stores',
    reply: Done,
  }),
  correctOrder: route({
    method: 'POST',
    path: '/api/orders/{orderId}/corrections',
    summary: "Correct a paid order's salesperson, customer, unit or hand-recorded payment",
    access: 'sales.correct',
    scope: 'own-stores',
    input: z.object({ change: OrderChange, reason: requiredText(200) }),
    reply: Order,
  }),
  listCorrections: route({
    method: 'GET',
    path: '/api/orders/{orderId}/corrections',
    summary: "An order's corrections, oldest first",
    access: 'sales.view',
    scope: 'own-stores',
    reply: pageOf(Correction),
    topics: ['orders'],
  }),
  uploadSale: route({
    method: 'POST',
    path: '/api/queue/sales',
    summary: 'Book a sale made offline, once, flagging whatever would have been refused online',
    access: 'device',
    scope: 'own-stores',
    input: QueuedSale,
    reply: z.object({ orderId: Id }),
  }),
  uploadPayment: route({
    method: 'POST',
    path: '/api/queue/payments',
    summary:
      'Book money in hand whose request was lost, once; if its order has no room for it, flag it',
    access: 'device',
    scope: 'own-stores',
    input: QueuedPayment,
    reply: Done,
  }),
  uploadDraft: route({
    method: 'POST',
    path: '/api/queue/drafts',
    summary: 'Park an order drafted offline, unless the server has a later state of it',
    access: 'device',
    scope: 'own-stores',
    input: QueuedDraft,
    reply: z.object({ orderId: Id }),
  }),
  listFlags: route({
    method: 'GET',
    path: '/api/flags',
    summary: 'Flagged sales, newest first',
    access: 'flags.settle',
    scope: 'own-stores',
    input: PageQuery.extend({
      status: z.enum(['open', 'settled']).default('open'),
      orderId: Id.optional(),
    }),
    reply: pageOf(Flag),
    topics: ['flags'],
  }),
  settleFlag: route({
    method: 'POST',
    path: '/api/flags/{flagId}/settlement',
    summary:
      'Accept what was flagged, rebind the line to the unit really handed over, or give money back',
    access: 'flags.settle',
    scope: 'own-stores',
    input: z.object({
      action: FlagAction,
      imei: Code.optional(),
      note: text(200).optional(),
    }),
    reply: Flag,
  }),
};
