import type { CommissionRule } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

declare module '../platform/database/tables' {
  interface Tables {
    commissionRules: CompanyRow & CommissionRule;
    commissionMonths: CompanyRow & { month: string; closedAt: string };
  }
}
