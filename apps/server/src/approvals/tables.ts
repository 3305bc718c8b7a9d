import type { Approval } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

declare module '../platform/database/tables' {
  interface Tables {
    approvals: CompanyRow & Approval;
  }
}
