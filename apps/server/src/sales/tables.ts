import type { Correction, Fen, Flag, Measures, Order, OrderLine } from '@phone-retail/core';
import type { Generated } from 'kysely';
import type { CompanyRow } from '../platform';

export interface OrderRow extends Omit<Order, 'lines' | 'payments'> {
  acceptsShortStock: boolean;
  /** Set while the order holds its goods. */
  heldUntil: string | null;
  updatedAt: string;
}

export interface LineRow extends OrderLine {
  cost: Fen;
  /** False for a service, and for a phone whose unit was not free to sell. */
  movesStock: boolean;
}

export interface FigureEntry extends Measures {
  kind: 'total' | 'product' | 'method';
  storeId: string;
  day: string;
  salespersonId: string;
  /** The product's id or the method. */
  item: string;
  category: string;
}

declare module '../platform/database/tables' {
  interface Tables {
    orders: CompanyRow & OrderRow;
    orderLines: CompanyRow & LineRow & { orderId: string; position: number };
    figureEntries: CompanyRow & FigureEntry;
    corrections: CompanyRow & Correction & { orderId: string };
    flags: CompanyRow &
      Pick<
        Flag,
        | 'id'
        | 'kind'
        | 'storeId'
        | 'orderId'
        | 'currentPrice'
        | 'amount'
        | 'at'
        | 'settledBy'
        | 'settledAt'
      > & {
        lineId: string | null;
        note: Generated<string>;
      };
  }
}
