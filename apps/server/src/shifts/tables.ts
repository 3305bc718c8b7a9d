import type { ClosedShift, DrawerEntry, Fen, PaymentMethod, ShiftCount } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export type ShiftRow = Pick<
  ClosedShift,
  'id' | 'storeId' | 'number' | 'openedAt' | 'closedAt' | 'closedBy'
>;

declare module '../platform/database/tables' {
  interface Tables {
    shifts: CompanyRow & ShiftRow;
    shiftTotals: CompanyRow & { shiftId: string; method: PaymentMethod; net: Fen };
    shiftCounts: CompanyRow & ShiftCount & { shiftId: string; position: number };
    drawerEntries: CompanyRow &
      DrawerEntry & { storeId: string; shiftNumber: number; position: number };
  }
}
