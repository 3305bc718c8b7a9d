import { drawOn, isProvider, MINUTE, SECOND, sum, type Fen } from '@phone-retail/core';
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
import { findPayments, loadPayment, postMoney, providerSide, type PaymentContext } from './records';
import { subjectOf, type PaymentSubjects } from './subjects';
import type { PaymentRow } from './tables';

// Alipay answers a question about a refund truly only ten seconds after it.
const ASK_AGAIN_AFTER = 15 * SECOND;
const SLOW_AFTER = 10 * MINUTE;

/** What each paid payment still holds, and the payment through which its money can go back. */
async function sourcesAmong(work: Work, payments: readonly PaymentRow[]) {
  const paid = payments.filter(({ status, direction }) => status === 'paid' && direction === 'in');
  const [earlier, origins] = await Promise.all([
    work.db
      .from('payments')
      .select(['reverses', 'amount'])
      .where('reverses', '=', anyOf(paid.map(({ id }) => id)))
      .execute(),
    findPayments(
      work,
      paid.flatMap(({ originId }) => originId ?? []),
    ),
  ]);
  return paid.map((payment) => {
    const drawn = earlier.filter(({ reverses }) => reverses === payment.id);
    return {
      payment,
      origin: origins.find(({ id }) => id === payment.originId) ?? payment,
      left: payment.amount - sum(drawn.map((payout) => payout.amount)),
    };
  });
}

/**
 * Money going back the way it came. A payout keeps its number for good, and a provider pays once
 * for a number, so it can be sent until the answer is known.
 */
export class Payouts {
  readonly job: Job<string> = {
    name: 'pay_out',
    run: (services, companyId, paymentId) => this.send(services, companyId, paymentId),
  };

  constructor(private readonly subjects: PaymentSubjects) {}

  /**
   * Stores the payouts for an amount, of which `asCredit` stays in the shop toward an exchange. A job
   * sends those that go through a provider; the rest are paid there and then.
   */
  async open(
    work: Work,
    context: PaymentContext,
    payments: readonly PaymentRow[],
    amount: Fen,
    asCredit = 0,
  ): Promise<PaymentRow[]> {
    const sources = await sourcesAmong(work, payments);
    const draw = (wanted: Fen, isCredit: boolean) =>
      drawOn(sources, wanted).map(({ source, amount: part }): PaymentRow => {
        source.left -= part;
        const { payment, origin } = source;
        const goesToProvider = !isCredit && isProvider(origin.method);
        return {
          ...origin,
          ...context,
          ...(isCredit && {
            method: 'exchange',
            accountId: null,
            reference: null,
            instalments: null,
            refId: null,
          }),
          id: newId(),
          direction: 'out',
          reverses: payment.id,
          originId: isCredit ? origin.id : payment.originId,
          amount: part,
          tendered: null,
          status: goesToProvider ? 'pending' : 'paid',
          tradeNo: goesToProvider ? randomCode(32) : null,
          providerRef: null,
        };
      });

    const payouts = [...draw(amount - asCredit, false), ...draw(asCredit, true)];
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
      const {
        status,
        reverses,
        originId,
        tradeNo: refundNo,
        amount,
      } = await loadPayment(work, paymentId);
      if (status !== 'pending' || !reverses || !refundNo) return null;
      const original = await loadPayment(work, originId ?? reverses);
      const { gateway, tradeNo } = await providerSide(work, original);
      return () => gateway.refund({ tradeNo, refundNo, amount, total: original.amount });
    });
    if (!call) return;
    const outcome = await call();

    await runWork(services, companyId, async (work) => {
      const subject = subjectOf(this.subjects, await loadPayment(work, paymentId));
      await subject.lock(work);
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
      await subject.paymentChanged(work);
    });
  }
}
