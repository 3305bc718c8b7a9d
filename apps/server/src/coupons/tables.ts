import type { Campaign, Coupon, Fen } from '@phone-retail/core';
import type { Generated } from 'kysely';
import type { CompanyRow } from '../platform';

declare module '../platform/database/tables' {
  interface Tables {
    campaigns: CompanyRow & Campaign;
    coupons: CompanyRow &
      Pick<Coupon, 'id' | 'campaignId' | 'customerId' | 'redeemedOrderId' | 'createdAt'> & {
        claimed: Generated<boolean>;
        redeemedStoreId: string | null;
        broughtIn: Fen | null;
      };
  }
}
