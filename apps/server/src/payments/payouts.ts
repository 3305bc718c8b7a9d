import { drawOn, isInHand, MINUTE, SECOND, sum, type Fen } from '@phone-retail/core';
import {
  anyOf,
  newId,
  randomCode,
  runWork,
  type Chore,
  type Job,
  type Services,
  type Work,
} from '../platform';
import type { PaymentSubject } from './attempts';
import { loadPayment, postMoney, providerSide, type PaymentContext } from './records';
import type { PaymentRow } from './tables';

// Alipay answers a question about a refund truly only ten seconds after it.
const ASK_AGAIN_AFTER = 15 * SECOND;
const SLOW_AFTER = 10 * MINUTE;

/**
 * Money going back the way it came. A payout keeps its number for good, and a provider pays once
 * for a number, so it can be sent until the answer is known.
 */
export class Payouts {
  readonly job: Job<string> = {
    name: 'pay_out',
    run: (services, companyId, paymentId) => this.send(services, companyId, paymentId),
  };

  constructor(private readonly subject: PaymentSubject) {}

  /** Stores the payouts for an amount. Cash is paid there and then; a job sends the rest. */
  async open(
    work: Work,
    context: PaymentContext,
    payments: readonly PaymentRow[],
    amount: Fen,
  ): Promise<PaymentRow[]> {
    const paid = payments.filter(({ status }) => status === 'paid');
    const earlier = await work.db
      .from('payments')
      .select(['reverses', 'amount'])
      .where('reverses', '=', anyOf(paid.map(({ id }) => id)))
      .execute();
    const drawnFrom = (id: string) =>
      sum(earlier.filter(({ reverses }) => reverses === id).map((payout) => payout.amount));
    const sources = paid.map((payment) => ({
      payment,
      left: payment.amount - drawnFrom(payment.id),
    }));

    const payouts = drawOn(sources, amount).map(
      ({ source: { payment }, amount: part }): PaymentRow => {
        const inHand = isInHand(payment.method);
        return {
          ...payment,
          ...context,
          id: newId(),
          direction: 'out',
          reverses: payment.id,
          amount: part,
          tendered: null,
          status: inHand ? 'paid' : 'pending',
          tradeNo: inHand ? null : randomCode(32),
          providerRef: null,
        };
      },
    );
    work.db.insert('payments', payouts);
    for (const payout of payouts) {
      if (payout.status === 'paid') postMoney(work, payout, -payout.amount, work.now);
      else this.sendAfter(work, payout.id, 0);
    }
    return payouts;
  }

  /** The caller holds the lock on the payout's subject. */
  retry(work: Work, payout: PaymentRow): PaymentRow {
    const change = { status: 'pending', failure: null } as const;
    work.db.send(work.db.update('payments').set(change).where('id', '=', payout.id));
    this.sendAfter(work, payout.id, 0);
    return { ...payout, ...change };
  }

  /** As for attempts: a job that died with the server is started anew. */
  readonly resumeSending: Chore = (services, companyId) =>
    runWork(services, companyId, async (work) => {
      const pending = await work.db
        .from('payments')
        .select('id')
        .where('status', '=', 'pending')
        .where('direction', '=', 'out')
        .execute();
      for (const { id } of pending) this.sendAfter(work, id, 0);
    });

  private sendAfter(work: Work, paymentId: string, delayMs: number): void {
    work.enqueue(this.job, paymentId, { delayMs, key: paymentId });
  }

  private async send(services: Services, companyId: string, paymentId: string): Promise<void> {
    const call = await runWork(services, companyId, async (work) => {
      const { status, reverses, tradeNo: refundNo, amount } = await loadPayment(work, paymentId);
      if (status !== 'pending' || !reverses || !refundNo) return null;
      const original = await loadPayment(work, reverses);
      const { gateway, tradeNo } = await providerSide(work, original);
      return () => gateway.refund({ tradeNo, refundNo, amount, total: original.amount });
    });
    if (!call) return;
    const outcome = await call();

    await runWork(services, companyId, async (work) => {
      await this.subject.lock(work, (await loadPayment(work, paymentId)).subjectId);
      const payout = await loadPayment(work, paymentId);
      if (payout.status === 'paid') return;
      if (outcome.status === 'unknown') {
        const isOld = Date.parse(work.now) - Date.parse(payout.at) > SLOW_AFTER;
        return this.sendAfter(work, paymentId, isOld ? SLOW_AFTER : ASK_AGAIN_AFTER);
      }
      const failure = outcome.status === 'failed' ? outcome.reason : null;
      work.db.send(
        work.db
          .update('payments')
          .set({ status: outcome.status, failure })
          .where('id', '=', paymentId),
      );
      if (outcome.status === 'paid') postMoney(work, payout, -payout.amount, work.now);
      await this.subject.paymentChanged(work, payout.subjectId);
    });
  }
}
