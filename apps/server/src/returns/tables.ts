import type { Refund, RefundLine } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export type RefundRow = Omit<Refund, 'lines' | 'payouts'>;

declare module '../platform/database/tables' {
  interface Tables {
    refunds: CompanyRow & RefundRow;
    refundLines: CompanyRow & RefundLine & { refundId: string; position: number };
  }
}
