import type { TradeTerms } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

declare module '../platform/database/tables' {
  interface Tables {
    tradeTerms: CompanyRow & TradeTerms & { customerId: string };
    dueDates: CompanyRow & { orderId: string; dueOn: string };
  }
}
