import type { EvidenceKind, SubsidyBatch, SubsidyClaim, SubsidyScheme } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export interface ClaimRow extends Pick<
  SubsidyClaim,
  | 'id'
  | 'status'
  | 'schemeId'
  | 'batchId'
  | 'storeId'
  | 'orderId'
  | 'voucherNumber'
  | 'amount'
  | 'computed'
  | 'received'
  | 'note'
  | 'createdAt'
> {
  lineId: string;
  category: string;
  buyer: Buffer;
  buyerHash: string;
}

declare module '../platform/database/tables' {
  interface Tables {
    subsidySchemes: CompanyRow & SubsidyScheme;
    subsidyVouchers: CompanyRow & {
      id: string;
      schemeId: string;
      fields: Buffer;
      createdAt: string;
    };
    subsidyBatches: CompanyRow &
      Pick<SubsidyBatch, 'id' | 'number' | 'schemeId' | 'storeId' | 'createdBy' | 'createdAt'>;
    subsidyClaims: CompanyRow & ClaimRow;
    subsidyPhotos: CompanyRow & {
      id: string;
      claimId: string;
      kind: EvidenceKind;
      thumbnail: Buffer;
      picture: Buffer;
      addedBy: string;
    };
  }
}
