import { DAY, MINUTE, SECOND, type NewPayment } from '@phone-retail/core';
import { sql } from 'kysely';
import { after, runWork, type Chore, type Job, type Services, type Work } from '../platform';
import type { PaymentGateway } from '../providers';
import { changeAfter, GIVE_UP_AFTER, type AttemptEvent } from './attempt-states';
import {
  loadPayment,
  postMoney,
  providerSide,
  recordAttempt,
  type PaymentContext,
} from './records';
import { subjectOf, type PaymentSubjects } from './subjects';
import type { PaymentRow } from './tables';

/** The company and attempt that a step outside any transaction is about. */
interface AttemptRef {
  services: Services;
  companyId: string;
  paymentId: string;
}

const FIRST_QUERY_AFTER = 3 * SECOND;
const QUICK_QUERIES_FOR = 2 * MINUTE;
// A request still on its way to the provider can overtake its own cancel.
const GIVEN_UP_QUERY_EVERY = 2 * MINUTE;

const queryInterval = (age: number) => (age < QUICK_QUERIES_FOR ? 2 * SECOND : 15 * SECOND);

const isGivenUp = (payment: PaymentRow) =>
  payment.status === 'failed' && payment.failure === 'cancelled';

const isUnresolved = (payment: PaymentRow) => payment.status === 'pending' || payment.cancelling;

const ageOf = (payment: PaymentRow, { services }: AttemptRef) =>
  services.clock.now().getTime() - Date.parse(payment.at);

/** Outside calls: stored first, made with no transaction open, and watched until they are known. */
export class Attempts {
  readonly watchJob: Job<string> = {
    name: 'watch_payment',
    run: (services, companyId, paymentId) => this.watch({ services, companyId, paymentId }),
  };

  constructor(readonly subjects: PaymentSubjects) {}

  /** Stores an attempt. Call the `charge` that comes back once the transaction has committed. */
  async open(work: Work, context: PaymentContext, asked: NewPayment, description: string) {
    const payment = await recordAttempt(work, context, asked);
    this.watchAfter(work, payment, FIRST_QUERY_AFTER);

    const { services, companyId } = work;
    const ref = { services, companyId, paymentId: payment.id };
    const { notifyUrl } = services.settings;
    const { gateway, tradeNo } = await providerSide(work, payment);
    const charge = async () => {
      const outcome = await gateway.charge({
        tradeNo,
        amount: payment.amount,
        authCode: asked.authCode ?? '',
        subject: description,
        instalments: asked.instalments,
        ...(notifyUrl && { notifyUrl: `${notifyUrl}/api/notifications/alipay/${companyId}` }),
      });
      await this.apply(ref, { type: 'provider_said', outcome });
    };
    return { payment, charge };
  }

  /** Queries first, so that a customer who has just paid is not refunded and asked to pay again. */
  async cancel(ref: AttemptRef): Promise<PaymentRow> {
    await this.askProvider(ref);
    const payment = await this.apply(ref, { type: 'cancel_asked' });
    return payment.cancelling ? this.askProvider(ref) : payment;
  }

  /** Records an event, with the money that it moves, and tells the payment's subject. */
  apply({ services, companyId, paymentId }: AttemptRef, event: AttemptEvent): Promise<PaymentRow> {
    return runWork(services, companyId, async (work) => {
      const subject = subjectOf(this.subjects, await loadPayment(work, paymentId));
      await subject.lock(work);

      const before = await loadPayment(work, paymentId);
      const change = changeAfter(before, event, Date.parse(work.now) - Date.parse(before.at));
      if (!change) return before;

      const payment = { ...before, ...change };
      work.db.send(work.db.update('payments').set(change).where('id', '=', paymentId));
      if (change.status === 'paid' || change.status === 'refunded') {
        postMoney(work, payment, payment.amount, work.now);
      }
      if (change.status === 'refunded') postMoney(work, payment, -payment.amount, work.now);
      if (change.cancelling) this.watchAfter(work, payment, FIRST_QUERY_AFTER);
      if (change.status === 'failed' && change.failure === 'cancelled') {
        this.watchAfter(work, payment, GIVEN_UP_QUERY_EVERY);
      }
      work.changed('payments', paymentId, payment.storeId);
      await subject.paymentChanged(work);
      return payment;
    });
  }

  /** After a stop, asks at once about every attempt in doubt. */
  readonly resumeWatching: Chore = (services, companyId) =>
    runWork(services, companyId, async (work) => {
      const unresolved = await work.db
        .from('payments')
        .select('id')
        .where('direction', '=', 'in')
        .where(sql<boolean>`(status = 'pending' or cancelling or failure = 'cancelled')`)
        .where((eb) =>
          eb('status', '=', 'pending')
            .or('cancelling', '=', true)
            .or('at', '>', after(work.now, -DAY)),
        )
        .execute();
      for (const payment of unresolved) this.watchAfter(work, payment, 0);
    });

  private watchAfter(work: Work, { id }: { id: string }, delayMs: number): void {
    work.enqueue(this.watchJob, id, { delayMs, key: id });
  }

  private async watch(ref: AttemptRef): Promise<void> {
    const payment = await this.askProvider(ref);
    const age = ageOf(payment, ref);
    if (!isUnresolved(payment) && !(isGivenUp(payment) && age < GIVE_UP_AFTER)) return;

    const delayMs = isUnresolved(payment) ? queryInterval(age) : GIVEN_UP_QUERY_EVERY;
    await runWork(ref.services, ref.companyId, (work) => this.watchAfter(work, payment, delayMs));
  }

  /** Sends the cancel that is due, or else a query, unless the outcome is beyond doubt. */
  private async askProvider(ref: AttemptRef): Promise<PaymentRow> {
    const { payment, provider } = await runWork(ref.services, ref.companyId, async (work) => {
      const payment = await loadPayment(work, ref.paymentId);
      const inDoubt = isUnresolved(payment) || isGivenUp(payment);
      return { payment, provider: inDoubt ? await providerSide(work, payment) : null };
    });
    if (!provider) return payment;

    const { gateway, tradeNo } = provider;
    if (!payment.cancelling)
      return this.apply(ref, { type: 'provider_said', outcome: await gateway.query(tradeNo) });
    if (ageOf(payment, ref) < gateway.cancelAfterMs) return payment;

    const outcome = await gateway.cancel(tradeNo);
    if (outcome.status === 'cancelled')
      return this.apply(ref, { type: 'cancelled', moneyReturned: outcome.moneyReturned });
    return outcome.status === 'refused'
      ? this.settleRefusal(ref, payment, gateway, tradeNo)
      : payment;
  }

  /** A trade that cannot be cancelled pays its order if that still waits, and is refunded if not. */
  private async settleRefusal(
    ref: AttemptRef,
    before: PaymentRow,
    gateway: PaymentGateway,
    tradeNo: string,
  ) {
    const outcome = await gateway.query(tradeNo);
    if (outcome.status === 'unknown' && !outcome.noSuchTrade) return before;
    if (outcome.status !== 'paid')
      return this.apply(ref, { type: 'cancelled', moneyReturned: false });

    const payment = await this.apply(ref, { type: 'cancel_refused', outcome });
    if (!payment.cancelling) return payment;
    const { amount } = outcome;
    // The same number on every try, so that the money goes back once.
    const refundNo = payment.id.replaceAll('-', '').toUpperCase();
    const { status } = await gateway.refund({ tradeNo, refundNo, amount, total: amount });
    return status === 'paid'
      ? this.apply(ref, { type: 'cancelled', moneyReturned: true })
      : payment;
  }
}
