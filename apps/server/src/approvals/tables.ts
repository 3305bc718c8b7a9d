import type { Approval, Robot } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

declare module '../platform/database/tables' {
  interface Tables {
    approvals: CompanyRow & Approval;
    robots: CompanyRow & Robot & { keys: Buffer };
  }
}
