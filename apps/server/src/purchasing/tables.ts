import type { Fen, ReceiptCorrection, StockReceipt, Supplier } from '@phone-retail/core';
import type { CompanyRow } from '../platform';
import type { UnitRow } from '../stock';

export type SupplierRow = Omit<Supplier, 'payable'> & { nameKey: string };

export type ReceiptRow = Omit<StockReceipt, 'supplierName'> & { totalCost: Fen };

export interface LineRow {
  id: string;
  receiptId: string;
  productId: string;
  unitId: string | null;
  qty: number;
  unitCost: Fen;
  faulty: boolean;
  /** Null for a unit that this receipt brought on file. */
  unitBefore: Pick<UnitRow, 'status' | 'storeId' | 'cost'> | null;
}

declare module '../platform/database/tables' {
  interface Tables {
    suppliers: CompanyRow & SupplierRow;
    stockReceipts: CompanyRow & ReceiptRow;
    stockReceiptLines: CompanyRow & LineRow;
    receiptCorrections: CompanyRow & ReceiptCorrection & { receiptId: string };
  }
}
