import type { CustomerSource, MallSettings } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export interface ArrivalRow {
  id: string;
  kind: 'joined' | 'followed' | 'unfollowed';
  customerId: string;
  source: CustomerSource;
  storeId: string;
  userId: string | null;
  at: string;
}

declare module '../platform/database/tables' {
  interface Tables {
    mallSettings: CompanyRow & MallSettings & { savedBy: string };
    mallProducts: CompanyRow & { productId: string };
    arrivals: CompanyRow & ArrivalRow;
  }
}
