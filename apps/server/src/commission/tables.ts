import type { CommissionLine, CommissionRule } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export type EarningRow = Omit<CommissionLine, 'id'> & {
  lineId: string;
  userId: string;
  storeId: string;
  fromProfit: boolean;
};

declare module '../platform/database/tables' {
  interface Tables {
    commissionRules: CompanyRow & CommissionRule;
    commissionMonths: CompanyRow & { month: string; closedAt: string };
    commissionLines: CompanyRow & EarningRow & { month: string };
  }
}
