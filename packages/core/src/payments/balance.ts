import { sum, type Fen } from '../money';
import type { Payment } from './api';

type Attempt = Pick<Payment, 'status' | 'amount'>;

export const amountPaid = (payments: readonly Attempt[]): Fen =>
  sum(payments.filter((payment) => payment.status === 'paid').map((payment) => payment.amount));

export const amountDue = (bill: { total: Fen; payments: readonly Attempt[] }): Fen =>
  bill.total - amountPaid(bill.payments);

export const pendingPayment = <P extends Attempt>(payments: readonly P[]): P | undefined =>
  payments.find((payment) => payment.status === 'pending');

/** Whether money has been taken, or may have been. */
export const holdsMoney = (payments: readonly Attempt[]): boolean =>
  payments.some((payment) => payment.status === 'paid' || payment.status === 'pending');

export const changeOf = (payments: readonly Pick<Payment, 'amount' | 'tendered'>[]): Fen =>
  sum(payments.map(({ amount, tendered }) => (tendered ?? amount) - amount));
