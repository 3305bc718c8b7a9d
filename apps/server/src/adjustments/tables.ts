import type { Adjustment, Fen, PickedItem } from '@phone-retail/core';
import type { JSONColumnType } from 'kysely';
import type { CompanyRow } from '../platform';

export type AdjustmentRow = Adjustment & { value: Fen };

declare module '../platform/database/tables' {
  interface Tables {
    adjustments: CompanyRow &
      Omit<AdjustmentRow, 'lines'> & { lines: JSONColumnType<PickedItem[]> };
  }
}
