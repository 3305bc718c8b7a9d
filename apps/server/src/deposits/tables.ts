import type { Deposit } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export type DepositRow = Omit<
  Deposit,
  'customerName' | 'productName' | 'held' | 'place' | 'hasArrived'
>;

declare module '../platform/database/tables' {
  interface Tables {
    deposits: CompanyRow & DepositRow;
  }
}
