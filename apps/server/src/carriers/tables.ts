import type { Carrier, CarrierClaim, CarrierService, Fen } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export interface ClaimRow extends Omit<CarrierClaim, 'mobile' | 'orderNumber' | 'status'> {
  carrierId: string;
  subscriberId: string | null;
  /** The pieces that have not been returned. */
  qty: number;
}

export interface ServiceRow extends Pick<CarrierService, 'carrierId' | 'kind' | 'handsetSubsidy'> {
  productId: string;
  commissionEach: Fen;
  commissionPct: number;
}

declare module '../platform/database/tables' {
  interface Tables {
    carriers: CompanyRow & Pick<Carrier, 'id' | 'name' | 'active'>;
    carrierServices: CompanyRow & ServiceRow;
    subscribers: CompanyRow & {
      id: string;
      sealed: Buffer;
      mobileHash: string;
      lastDigitsHash: string;
    };
    carrierClaims: CompanyRow & ClaimRow;
    statedAmounts: CompanyRow & { id: string; importId: string; claimId: string; amount: Fen };
  }
}
