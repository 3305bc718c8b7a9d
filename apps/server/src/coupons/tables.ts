import type { Campaign, Coupon } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export type CampaignRow = Campaign & { claimedQty: number };

declare module '../platform/database/tables' {
  interface Tables {
    campaigns: CompanyRow & CampaignRow;
    coupons: CompanyRow &
      Pick<Coupon, 'id' | 'campaignId' | 'customerId' | 'redeemedOrderId' | 'createdAt'>;
  }
}
