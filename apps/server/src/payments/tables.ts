import type { Fen, Payment, PaymentAccount, PaymentMethod } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export type SubjectType = 'order' | 'refund' | 'flag' | 'deposit' | 'account' | 'trade_in';

export interface PaymentRow extends Payment {
  subjectType: SubjectType;
  subjectId: string;
  storeId: string;
  direction: 'in' | 'out';
  /** On a payout: the payment whose money it gives back. */
  reverses: string | null;
  /** On exchange credit, and on a payout of it: the payment that really brought the money. */
  originId: string | null;
  /** These two are set on an attempt that goes to a provider. */
  accountId: string | null;
  tradeNo: string | null;
}

declare module '../platform/database/tables' {
  interface Tables {
    payments: CompanyRow & PaymentRow;
    paymentAccounts: CompanyRow &
      PaymentAccount & { id: string; credentials: Buffer; active: boolean };
    moneyEntries: CompanyRow & {
      id: string;
      paymentId: string;
      storeId: string;
      method: PaymentMethod;
      amount: Fen;
      happenedAt: string;
      recordedAt: string;
    };
  }
}
