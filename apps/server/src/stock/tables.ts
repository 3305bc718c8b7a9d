import type { Fen, MovementReason, Unit } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export type UnitRow = Unit & { cost: Fen };

export interface LevelRow {
  productId: string;
  storeId: string;
  qty: number;
  reserved: number;
  faulty: number;
  incoming: number;
  value: Fen;
}

/** Goods coming in (positive) or going out (negative), with their cost. */
export interface Movement {
  productId: string;
  storeId: string;
  unitId: string | null;
  qty: number;
  value: Fen;
  /** It counts toward the faulty goods rather than those that can be sold. */
  faulty?: boolean;
}

export interface MovementCause {
  reason: MovementReason;
  /** The receipt, order, refund, transfer or other document behind it. */
  refId: string;
  happenedAt: string;
}

declare module '../platform/database/tables' {
  interface Tables {
    stockLevels: CompanyRow & LevelRow;
    units: CompanyRow & UnitRow;
    unitCodes: CompanyRow & { code: string; unitId: string };
    stockMovements: CompanyRow & Movement & MovementCause & { id: string; recordedAt: string };
  }
}
