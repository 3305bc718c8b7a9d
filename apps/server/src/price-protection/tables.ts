import type { Fen, PriceProtection } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export type ProtectionRow = Omit<PriceProtection, 'supplierName'> & {
  cut: Fen;
  storeIds: string[];
};

declare module '../platform/database/tables' {
  interface Tables {
    priceProtections: CompanyRow & ProtectionRow;
    protectedUnits: CompanyRow & { protectionId: string; unitId: string; wasSold: boolean };
  }
}
