import type { RecordedCount, Stocktake, Tally } from '@phone-retail/core';
import type { Generated } from 'kysely';
import type { CompanyRow } from '../platform';

export interface LineRow extends Tally {
  stocktakeId: string;
  productId: string;
  movedMeanwhile: boolean;
  /** The time of its first standing count, at which it is held against the books. */
  countedAt: string;
  lastCountedAt: string;
}

export type CountRow = RecordedCount & { stocktakeId: string; unitId: string | null };

declare module '../platform/database/tables' {
  interface Tables {
    stocktakes: CompanyRow & Stocktake;
    stocktakeCounts: CompanyRow & CountRow & { arrival: Generated<number> };
    stocktakeLines: CompanyRow & LineRow;
  }
}
