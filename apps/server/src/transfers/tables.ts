import type { Fen, PickedItem, TransferStep, TransferSummary } from '@phone-retail/core';
import type { JSONColumnType } from 'kysely';
import type { CompanyRow } from '../platform';

export interface TransferRow extends TransferSummary {
  approvalId: string | null;
  lossReason: string;
}

interface EntryRow extends Omit<TransferStep, 'id' | 'items'> {
  transferId: string;
  position: number;
  stepId: string;
  productId: string;
  unitId: string | null;
  qty: number;
  value: Fen;
}

declare module '../platform/database/tables' {
  interface Tables {
    transfers: CompanyRow & Omit<TransferRow, 'lines'> & { lines: JSONColumnType<PickedItem[]> };
    transferEntries: CompanyRow & EntryRow;
  }
}
