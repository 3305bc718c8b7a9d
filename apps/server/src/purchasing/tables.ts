import type { StockReceipt } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

declare module '../platform/database/tables' {
  interface Tables {
    stockReceipts: CompanyRow & Omit<StockReceipt, 'lines'>;
  }
}
