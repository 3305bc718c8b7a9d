import {
  MIN_FOR_INSTALMENTS,
  Problem,
  walletOf,
  type Fen,
  type NewPayment,
} from '@phone-retail/core';
import { anyOf, found, newId, randomCode, type Work } from '../platform';
import { accountIdFor, gatewayOf } from './merchant-accounts';
import type { PaymentRow } from './tables';

/** What a payment is for, who took it and when. */
export type PaymentContext = Pick<
  PaymentRow,
  'subjectType' | 'subjectId' | 'storeId' | 'takenBy' | 'at'
>;

export const paymentsFor = ({ db }: Work, subjectIds: readonly string[]): Promise<PaymentRow[]> =>
  db
    .from('payments')
    .selectAll()
    .where('subjectId', '=', anyOf(subjectIds))
    .orderBy('at')
    .orderBy('id')
    .execute();

export const findPayments = ({ db }: Work, ids: readonly string[]): Promise<PaymentRow[]> =>
  db.from('payments').selectAll().where('id', '=', anyOf(ids)).execute();

export const loadPayment = async (work: Work, id: string) =>
  found((await findPayments(work, [id]))[0]);

export async function providerSide(work: Work, { id, accountId, tradeNo }: PaymentRow) {
  if (!accountId || !tradeNo) throw new Error(`Payment ${id} did not go through a provider`);
  return { tradeNo, gateway: await gatewayOf(work, accountId) };
}

/** Appends to the money ledger. */
export function postMoney(work: Work, payment: PaymentRow, amount: Fen, happenedAt: string): void {
  const { id: paymentId, storeId, method } = payment;
  work.db.insert('moneyEntries', [
    { id: newId(), paymentId, storeId, method, amount, happenedAt, recordedAt: work.now },
  ]);
}

function newPayment(
  context: PaymentContext,
  { id, method, amount }: Pick<PaymentRow, 'method' | 'amount'> & { id?: string | undefined },
): PaymentRow {
  return {
    ...context,
    id: id ?? newId(),
    direction: 'in',
    method,
    amount,
    tendered: null,
    status: 'pending',
    failure: null,
    cancelling: false,
    accountId: null,
    tradeNo: null,
    providerRef: null,
    reference: null,
    instalments: null,
    refId: null,
    lineId: null,
    reverses: null,
    originId: null,
  };
}

function inHandDetails({ method, amount, tendered = amount, reference }: NewPayment) {
  if (tendered < amount) throw new Problem('tendered_too_little');
  if (method === 'cash') return { tendered, reference: null };
  if (!reference) throw new Problem('invalid_input', { field: 'reference' });
  return { tendered: null, reference };
}

/** Books a payment that needs no provider's word. Money going out has the opposite sign in the ledger. */
function recordPaid(work: Work, unpaid: PaymentRow): PaymentRow {
  const payment: PaymentRow = { ...unpaid, status: 'paid' };
  work.db.insert('payments', [payment]);
  postMoney(
    work,
    payment,
    payment.direction === 'in' ? payment.amount : -payment.amount,
    payment.at,
  );
  return payment;
}

/** Records money that is already in hand, or that is handed out with no payment to draw on. */
export const recordInHand = (
  work: Work,
  context: PaymentContext,
  asked: NewPayment,
  direction: PaymentRow['direction'] = 'in',
) => recordPaid(work, { ...newPayment(context, asked), ...inHandDetails(asked), direction });

/** The caller books the other side: the debt that this raises or settles. */
export function recordTender(work: Work, context: PaymentContext, asked: NewPayment) {
  const { refId = null, lineId = null, reference = null } = asked;
  return recordPaid(work, { ...newPayment(context, asked), refId, lineId, reference });
}

/** The receiving side of a payout of exchange credit. */
export const recordCredit = (
  work: Work,
  context: PaymentContext,
  { amount, originId }: PaymentRow,
) => recordPaid(work, { ...newPayment(context, { method: 'exchange', amount }), originId });

/** Moves a hand-recorded payment to the method by which it really came, as of when it came. */
export async function restateInHand(
  work: Work,
  payment: PaymentRow,
  stated: Pick<NewPayment, 'method' | 'reference'>,
): Promise<PaymentRow> {
  const { db } = work;
  const { id, amount, at } = payment;
  const drawnOn = await db
    .from('payments')
    .select('id')
    .where('reverses', '=', id)
    .executeTakeFirst();
  if (drawnOn) throw new Problem('not_correctable');

  const change = { method: stated.method, ...inHandDetails({ ...stated, amount }) };
  const restated = { ...payment, ...change };
  db.send(db.update('payments').set(change).where('id', '=', id));
  if (restated.method !== payment.method) {
    postMoney(work, payment, -amount, at);
    postMoney(work, restated, amount, at);
  }
  return restated;
}

/** Pays by hand what a provider has refused to pay back. */
export function payOutInHand(
  work: Work,
  refused: PaymentRow,
  stated: Pick<NewPayment, 'method' | 'reference'>,
): PaymentRow {
  const { id, amount } = refused;
  const { reference } = inHandDetails({ ...stated, amount });
  const change = {
    method: stated.method,
    reference,
    status: 'paid',
    failure: null,
    accountId: null,
    tradeNo: null,
    at: work.now,
  } as const;
  work.db.send(work.db.update('payments').set(change).where('id', '=', id));
  const payout = { ...refused, ...change };
  postMoney(work, payout, -amount, work.now);
  return payout;
}

/** Stores an attempt under a new random number. The provider is called only after the commit. */
export async function recordAttempt(work: Work, context: PaymentContext, asked: NewPayment) {
  const accountId = await accountIdFor(work, asked.method, context.storeId);
  const wallet = walletOf(asked.authCode ?? '');
  if (asked.method !== 'card' && wallet !== asked.method) throw new Problem('payment_code_invalid');
  if (asked.amount === 0) throw new Problem('payment_mismatch');

  const { instalments = null } = asked;
  if (instalments && (asked.method !== 'alipay' || asked.amount < MIN_FOR_INSTALMENTS))
    throw new Problem('instalments_unavailable');

  const payment: PaymentRow = {
    ...newPayment(context, asked),
    instalments,
    accountId,
    tradeNo: randomCode(32),
  };
  work.db.insert('payments', [payment]);
  return payment;
}
