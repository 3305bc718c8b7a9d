import { t } from '@lingui/core/macro';
import {
  api,
  isProblem,
  mayQueueCash,
  paymentInDoubt,
  Problem,
  requestOf,
  SECOND,
  ticketDue,
  toOrderRequest,
  toQueuedSale,
  QUEUE_FORMAT,
  type Api,
  type InputOf,
  type NewPayment,
  type Order,
  type OrderIdentity,
  type QueuedPayment,
  type QueuedSale,
} from '@phone-retail/core';
import {
  command,
  describeError,
  isInDoubt,
  mayHaveArrived,
  newId,
  StorageFailure,
  till,
  type Workplace,
} from '@/data';
import { confirm, toast } from '@/ui';
import { cartOf } from './resuming';
import type { TicketHandle } from './ticket';

export type InHand = Omit<QueuedSale['payments'][number], 'id'>;
type PayRequest = InputOf<Api['payOrder']>;

// After this long the till carries on by itself rather than keep the customer waiting.
const QUICK = { deadlineMs: 2.5 * SECOND };
// The server waits for the provider before it answers.
const PROVIDER = { deadlineMs: 30 * SECOND };

export const confirmShortStock = () =>
  confirm({
    title: t`The books show too few in stock`,
    message: t`Sell anyway? The sale is flagged for a manager.`,
    confirmLabel: t`Sell anyway`,
  });

/** The steps of a sale that need the server or the disk. What follows from each is core's `reduceTicket`. */
export class Counter {
  constructor(
    private readonly handle: Pick<TicketHandle, 'read' | 'dispatch'>,
    private readonly workplace: Workplace,
  ) {}

  /** Has the server price and hold the order, or failing that goes on alone if `mayGoAlone` allows. */
  async checkOut(mayGoAlone: () => Promise<boolean>): Promise<void> {
    let order: Order | null = null;
    try {
      order = await this.save({});
      if (!order) return;
    } catch (error) {
      if (!isInDoubt(error)) throw error;
      if (!(await till.outbox.canStore())) throw new StorageFailure();
      if (!(await mayGoAlone())) return;
    }
    await this.handle.dispatch({ type: 'checked_out', order });
  }

  /** Cash, or money taken outside the system. */
  async takeInHand(money: InHand): Promise<void> {
    const { read, dispatch } = this.handle;
    const ticket = read();
    const { started, order } = ticket;
    const { method, amount } = money;
    const isRepeat =
      started?.method === method &&
      started.amount === amount &&
      (started.queued || paymentInDoubt(ticket));
    const payment = { ...money, id: isRepeat ? started.id : newId() };
    if (!mayQueueCash(ticket, amount))
      return this.payOnline(payment, (request) => this.sendPart(payment, request));

    const identity = await this.identity();
    const sale = toQueuedSale(ticket, { ...identity, ...this.authorship(), payments: [payment] });
    await dispatch({
      type: 'payment_started',
      payment: { id: payment.id, method, amount, queued: true },
    });
    // With the money in hand, a shortage in the books is a flag rather than a refusal.
    const confirmOnline = () =>
      till.account.call(
        api.payOrder,
        { ...payment, orderId: identity.id, revision: order?.revision, acceptShortStock: true },
        QUICK,
      );
    try {
      const paid = await till.outbox.takeCash(
        this.workplace.company.code,
        sale,
        order ? confirmOnline : undefined,
      );
      await dispatch(paid ? { type: 'order_heard', order: paid } : { type: 'sale_queued', sale });
    } catch (error) {
      await dispatch({ type: 'payment_refused', earlier: null });
      throw error;
    }
  }

  /** What only the server can take: a wallet, the card terminal or a tender. */
  charge(asked: Omit<NewPayment, 'id'>): Promise<void> {
    return this.payOnline({ ...asked, id: newId() }, (request) =>
      command(api.payOrder, request, PROVIDER),
    );
  }

  async backToCart(): Promise<void> {
    const { read, dispatch } = this.handle;
    // Only a payment attempt holds goods, and parking the order is what lets them go.
    let order: Order | null | undefined;
    if (paymentInDoubt(read())) order = await this.save({ draft: true });
    else if (read().order?.payments.length)
      order = await this.save({ draft: true }).catch(ignoreDoubt);
    // It could not be parked: money has come in after all.
    await dispatch(
      order && order.status !== 'draft' ? { type: 'order_heard', order } : { type: 'back_to_cart' },
    );
  }

  async park(): Promise<void> {
    try {
      await this.save({ draft: true });
    } catch (error) {
      ignoreDoubt(error);
      const request = toOrderRequest(this.handle.read().cart);
      const draft = {
        ...request,
        ...(await this.identity()),
        ...this.authorship(),
        format: QUEUE_FORMAT,
      } as const;
      await till.outbox.queue(this.workplace.company.code, { kind: 'draft', payload: draft });
    }
    await this.handle.dispatch({ type: 'finished' });
  }

  /** Empties the cart, and voids its order if the server has one. */
  async discard(): Promise<void> {
    const { identity } = this.handle.read();
    await this.handle.dispatch({ type: 'finished' });
    if (!identity) return;
    await till.outbox.dropDraft(identity.id);
    // An order that cannot be voided now stays in the list of open ones.
    await command(api.voidOrder, { orderId: identity.id }).catch(() => undefined);
  }

  /** Takes up an open order, from the outbox if it has not been sent. The sale in hand is parked. */
  async resume(orderId: string): Promise<void> {
    const ticket = this.handle.read();
    if (ticket.identity?.id === orderId) return;

    const queued = till.outbox.entries.find(({ payload }) => payload.id === orderId);
    const draft = queued?.kind === 'draft' ? queued.payload : undefined;
    const order = draft ? null : await till.account.call(api.getOrder, { orderId });
    const source = draft ?? order;
    const request = order ? requestOf(order) : draft;
    if (!request || source?.storeId !== this.workplace.storeId) throw new Problem('forbidden');
    const cart = await cartOf(this.workplace, request);

    const isLeftOnServer =
      ticket.stage === 'paying' && (ticket.order ?? ticket.queuedSale) !== null;
    if (ticket.cart.lines.length > 0 && !isLeftOnServer) await this.park();
    await this.handle.dispatch({
      type: 'resumed',
      cart,
      order,
      identity: { id: orderId, number: source.number },
    });
  }

  private async sendPart(
    money: InHand & { id: string },
    request: PayRequest,
  ): Promise<Order | null> {
    const part: QueuedPayment = {
      format: QUEUE_FORMAT,
      ...(await this.identity()),
      ...this.authorship(),
      payment: money,
    };
    return till.outbox.takePart(this.workplace.company.code, part, () =>
      command(api.payOrder, request, QUICK),
    );
  }

  /** `send` gives null if it has left the payment with the outbox. */
  private async payOnline(
    payment: NewPayment & { id: string },
    send: (request: PayRequest) => Promise<Order | null>,
  ): Promise<void> {
    const { read, dispatch } = this.handle;
    if (!read().order) {
      const shown = ticketDue(read());
      const order = await this.save({});
      if (order) await dispatch({ type: 'order_heard', order });
      // The cashier must see a new price, or a need for approval, before any money moves.
      if (order?.status !== 'awaiting_payment' || order.total !== shown) return;
    }

    const { id: orderId } = await this.identity();
    const { started: earlier, order: shown } = read();
    const started = {
      id: payment.id,
      method: payment.method,
      amount: payment.amount,
      queued: false,
    };
    await dispatch({ type: 'payment_started', payment: started });
    try {
      const order = await send({
        ...payment,
        orderId,
        revision: shown?.revision,
        acceptShortStock: true,
      });
      await dispatch(
        order
          ? { type: 'order_heard', order }
          : { type: 'payment_started', payment: { ...started, sending: true } },
      );
    } catch (error) {
      // An earlier payment that was in doubt still is.
      if (!mayHaveArrived(error)) await dispatch({ type: 'payment_refused', earlier });
      if (isProblem(error, 'coupon_used', 'coupon_expired', 'too_few_points'))
        await this.dropBenefits(error);
      throw error;
    }
  }

  /** Another till has spent them. The cart shows the price without, before any money moves. */
  private async dropBenefits(reason: Problem): Promise<void> {
    const { dispatch } = this.handle;
    toast.error(describeError(reason));
    await dispatch({ type: 'back_to_cart' });
    await dispatch({
      type: 'edit_order',
      edit: reason.code === 'too_few_points' ? { points: undefined } : { coupon: undefined },
    });
  }

  /** Null if the cashier decides against selling what the books lack. */
  private async save(options: {
    draft?: boolean;
    acceptShortStock?: boolean;
  }): Promise<Order | null> {
    const { id: orderId, number } = await this.identity();
    const request = {
      ...toOrderRequest(this.handle.read().cart),
      ...options,
      orderId,
      number,
      storeId: this.workplace.storeId,
    };
    try {
      const order = await command(api.saveOrder, request, QUICK);
      await till.outbox.dropDraft(orderId).catch(() => undefined);
      return order;
    } catch (error) {
      if (isProblem(error, 'short_stock'))
        return (await confirmShortStock()) ? this.save({ acceptShortStock: true }) : null;
      if (isProblem(error, 'order_closed') && this.handle.read().stage === 'cart') {
        // Someone else has closed it. What is in the cart can still be sold, as a new order.
        await this.handle.dispatch({ type: 'identified', identity: null });
      } else if (isProblem(error, 'order_closed', 'order_has_payments')) {
        return till.account.call(api.getOrder, { orderId });
      }
      throw error;
    }
  }

  /** The id and receipt number are made here, so that the sale is the same one online or off. */
  private async identity(): Promise<OrderIdentity> {
    const known = this.handle.read().identity;
    if (known) return known;
    const number = await till.nextReceiptNumber().catch((cause: unknown) => {
      throw new StorageFailure('No receipt number could be taken', { cause });
    });
    const identity = { id: newId(), number };
    await this.handle.dispatch({ type: 'identified', identity });
    return identity;
  }

  private authorship() {
    const { storeId, userId } = this.workplace;
    return { storeId, authorId: userId, deviceTime: till.now() };
  }
}

function ignoreDoubt(error: unknown): undefined {
  if (!isInDoubt(error)) throw error;
}
