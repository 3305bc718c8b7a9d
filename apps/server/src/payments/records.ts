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

function newPayment(context: PaymentContext, { id, method, amount }: NewPayment): PaymentRow {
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
    reverses: null,
  };
}

/** Records money that is already in hand. */
export function recordInHand(work: Work, context: PaymentContext, asked: NewPayment): PaymentRow {
  const { method, amount, tendered = amount, reference = null } = asked;
  if (tendered < amount) throw new Problem('tendered_too_little');
  if (method === 'outside' && !reference)
    throw new Problem('invalid_input', { field: 'reference' });

  const details = method === 'cash' ? { tendered } : { reference };
  const payment: PaymentRow = { ...newPayment(context, asked), ...details, status: 'paid' };
  work.db.insert('payments', [payment]);
  postMoney(work, payment, payment.amount, payment.at);
  return payment;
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
