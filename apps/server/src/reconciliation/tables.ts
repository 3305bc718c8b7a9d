import type { Bill, BillDifference, BillProvider } from '@phone-retail/core';
import type { Generated } from 'kysely';
import type { CompanyRow } from '../platform';
import type { BillLine } from '../providers';

export type BillTotals = Pick<Bill, 'lineCount' | 'gross' | 'refunds' | 'fees' | 'discounts'>;

export interface BillLineRow extends Omit<BillLine, 'kind' | 'refundNo'> {
  billId: string;
  position: number;
  matchNo: string;
}

export type DifferenceRow = BillDifference & { matchNo: string };

declare module '../platform/database/tables' {
  interface Tables {
    bills: CompanyRow &
      Record<keyof BillTotals, Generated<number>> & {
        id: string;
        provider: BillProvider;
        merchantId: string;
        day: string;
        beginsAt: string;
        status: Generated<Bill['status']>;
        holder: string | null;
        askedAt: string | null;
      };
    billLines: CompanyRow & BillLineRow;
    billDifferences: CompanyRow & DifferenceRow;
  }
}
