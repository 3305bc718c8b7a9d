import type { Fen } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

declare module '../platform/database/tables' {
  interface Tables {
    targets: CompanyRow & { month: string; storeId: string; userId: string | null; amount: Fen };
  }
}
