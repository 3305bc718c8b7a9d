import type { Fen, TradeIn } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export interface TradeInRow extends Omit<TradeIn, 'customerName' | 'owed'> {
  idNumber: Buffer | null;
  formerProductId: string | null;
  receiptId: string | null;
}

declare module '../platform/database/tables' {
  interface Tables {
    tradeIns: CompanyRow & TradeInRow;
    tradeInLimits: CompanyRow & { amount: Fen };
    tradeInPhotos: CompanyRow & { id: string; thumbnail: Buffer; picture: Buffer };
  }
}
