import { visibleTo } from '../api/visibility';
import type { Fen } from '../money';
import type { PaymentMethod } from '../payments/api';
import { amountDue, changeOf, holdsMoney, pendingPayment } from '../payments/balance';
import { EMPTY_CART, priceCart, reduceCart, type Cart, type CartAction } from './cart';
import { QUEUE_FORMAT, type QueuedSale } from './offline';
import { awaitsPickup, Order, type OrderRequest } from './order';

export interface OrderIdentity {
  id: string;
  number: string;
}

/** A payment that the till has set out to take. It is saved first, and its id makes a repeat harmless. */
interface StartedPayment {
  id: string;
  method: PaymentMethod;
  amount: Fen;
  /** It went through the outbox, which sees it to the server whatever happens. */
  queued: boolean;
  /** A part payment in hand that got no answer. The outbox has it, and the ticket waits. */
  sending?: boolean;
}

/** The sale in hand, from the first scan to the change. It is saved at every step. */
export interface Ticket {
  cart: Cart;
  stage: 'cart' | 'paying';
  identity: OrderIdentity | null;
  /** The order as the server last told it. Null while the till is on its own. */
  order: Order | null;
  started: StartedPayment | null;
  /** Set once the sale is safe in the outbox. */
  queuedSale: QueuedSale | null;
}

export const NEW_TICKET: Ticket = {
  cart: EMPTY_CART,
  stage: 'cart',
  identity: null,
  order: null,
  started: null,
  queuedSale: null,
};

export type TicketEvent =
  | CartAction
  | { type: 'identified'; identity: OrderIdentity | null }
  | { type: 'checked_out'; order: Order | null }
  | { type: 'order_heard'; order: Order }
  | { type: 'payment_started'; payment: StartedPayment }
  | { type: 'payment_refused'; earlier: StartedPayment | null }
  | { type: 'sale_queued'; sale: QueuedSale }
  | { type: 'back_to_cart' }
  | { type: 'resumed'; cart: Cart; identity: OrderIdentity; order: Order | null }
  | { type: 'finished' };

const withoutCosts = (order: Order | null) => order && visibleTo([], Order, order);

export function reduceTicket(ticket: Ticket, event: TicketEvent): Ticket {
  switch (event.type) {
    case 'identified':
      return { ...ticket, identity: event.identity };
    case 'checked_out':
      return { ...ticket, stage: 'paying', order: withoutCosts(event.order) };
    case 'order_heard': {
      // News that comes late, or is about the last customer, changes nothing.
      const isNews =
        ticket.stage === 'paying' &&
        ticket.identity?.id === event.order.id &&
        ticket.order?.status !== 'paid';
      return isNews ? { ...ticket, order: withoutCosts(event.order) } : ticket;
    }
    case 'payment_started':
      return { ...ticket, started: event.payment };
    case 'payment_refused':
      return { ...ticket, started: event.earlier };
    case 'sale_queued':
      return { ...ticket, queuedSale: event.sale };
    case 'back_to_cart':
      return { ...NEW_TICKET, cart: ticket.cart, identity: ticket.identity };
    case 'resumed': {
      const { cart, identity } = event;
      // A pickup opens in the cart, where its IMEI is checked against the box and more can be added.
      const isEditable =
        event.order && (event.order.status === 'draft' || awaitsPickup(event.order));
      const order = isEditable ? null : withoutCosts(event.order);
      return { ...NEW_TICKET, cart, identity, order, stage: order ? 'paying' : 'cart' };
    }
    case 'finished':
      return NEW_TICKET;
    default:
      return ticket.stage === 'cart' ? { ...ticket, cart: reduceCart(ticket.cart, event) } : ticket;
  }
}

/** A payment was sent, and the server has not been heard to know of it. */
export function paymentInDoubt({ started, order }: Ticket): boolean {
  return (
    started !== null && !started.queued && !order?.payments.some(({ id }) => id === started.id)
  );
}

export const ticketDue = ({ order, cart }: Ticket): Fen =>
  order ? amountDue(order) : priceCart(cart).total;

/** Only the server can say that a coupon or points have not been spent elsewhere. */
export function needsServer(ticket: Ticket): boolean {
  const { couponDiscount, pointsDiscount } = billOf(ticket);
  return couponDiscount + pointsDiscount > 0;
}

/** Cash may be taken without the server only if it is the order's one and only payment. */
export const mayQueueCash = (ticket: Ticket, amount: Fen): boolean =>
  amount === ticketDue(ticket) &&
  !needsServer(ticket) &&
  !paymentInDoubt(ticket) &&
  !holdsMoney(ticket.order?.payments ?? []);

export type CheckoutStep =
  | { name: 'collect' | 'approval' | 'returned' | 'voided' | 'pending' | 'unknown' | 'sending' }
  | { name: 'paid'; total: Fen; change: Fen };

export function checkoutStep(ticket: Ticket, online: boolean): CheckoutStep {
  const { order, queuedSale } = ticket;
  if (queuedSale) {
    const payments = queuedSale.payments.map(({ amount, tendered = null }) => ({
      amount,
      tendered,
    }));
    return {
      name: 'paid',
      total: order?.total ?? priceCart(ticket.cart).total,
      change: changeOf(payments),
    };
  }
  switch (order?.status) {
    case 'paid':
    case 'refunded':
      return { name: 'paid', total: order.total, change: changeOf(order.payments) };
    case 'awaiting_approval':
      return { name: 'approval' };
    case 'draft':
      return { name: 'returned' };
    case 'void':
      return { name: 'voided' };
    default:
      if (pendingPayment(order?.payments ?? [])) return { name: 'pending' };
      if (paymentInDoubt(ticket) && ticket.started?.sending) return { name: 'sending' };
      // Online, the server itself keeps a second payment from covering the same amount.
      return { name: paymentInDoubt(ticket) && !online ? 'unknown' : 'collect' };
  }
}

/** What to ask for to get this order again. */
export function requestOf(order: Order): OrderRequest {
  return {
    lines: order.lines.map(
      ({ productId, qty, imei, gift, refId, listPrice, unitPrice, lineDiscount }) => ({
        productId,
        refId,
        qty,
        imei,
        gift,
        unitPrice: unitPrice === listPrice ? undefined : unitPrice,
        lineDiscount: gift || lineDiscount === 0 ? undefined : lineDiscount,
      }),
    ),
    finalTotal:
      order.orderDiscount > 0
        ? order.total + order.couponDiscount + order.pointsDiscount
        : undefined,
    customerId: order.customerId ?? undefined,
    couponId: order.couponId ?? undefined,
    points: order.pointsSpent || undefined,
    salespersonId: awaitsPickup(order) ? undefined : order.salespersonId,
    note: order.note,
  };
}

/** The lines and total that the customer is shown: the server's, if it has priced the order. */
export function billOf({ order, cart }: Ticket) {
  if (order) return order;
  const price = priceCart(cart);
  const lines = price.lines.map((line) => ({
    ...line,
    productId: line.product.id,
    name: line.product.name,
    gift: line.gift ?? false,
  }));
  return { ...price, lines };
}

export function toQueuedSale(
  ticket: Ticket,
  context: OrderIdentity & Pick<QueuedSale, 'storeId' | 'authorId' | 'deviceTime' | 'payments'>,
): QueuedSale {
  const { lines, total } = billOf(ticket);
  const { salespersonId, customer, note } = ticket.cart;
  return {
    ...context,
    format: QUEUE_FORMAT,
    lines: lines.map((line) => ({
      productId: line.productId,
      name: line.name,
      qty: line.qty,
      imei: line.imei,
      gift: line.gift,
      passThrough: line.passThrough,
      refId: line.refId,
      listPrice: line.listPrice,
      unitPrice: line.unitPrice,
      lineDiscount: line.lineDiscount,
    })),
    finalTotal: total,
    salespersonId,
    customerId: customer?.id,
    note,
  };
}
