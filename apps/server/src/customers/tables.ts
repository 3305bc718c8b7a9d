import type { Customer, PointEntry, PointsRule, Tag } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export interface CustomerRow extends Omit<Customer, 'tagIds' | 'maskedPhone'> {
  details: Buffer;
  phoneHash: string | null;
  lastDigitsHash: string | null;
  storeIds: string[];
  mergedInto: string | null;
  listed: boolean;
}

declare module '../platform/database/tables' {
  interface Tables {
    customers: CompanyRow & CustomerRow;
    pointEntries: CompanyRow & PointEntry & { customerId: string };
    pointsRules: CompanyRow & PointsRule;
    tags: CompanyRow & Tag;
    customerTags: CompanyRow & { tagId: string; customerId: string };
  }
}
