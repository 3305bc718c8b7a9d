import type { ApprovalKind } from '../approvals';
import { api, DONE } from '@phone-retail/core';
import { handleDevice, type Area, type Work } from '../platform';

export const stocktakesArea: Area = {
  handlers: [handleDevice(api.uploadCount, () => Promise.resolve(DONE))],
};

export const stocktakeApproval: ApprovalKind<'stocktake'> = {
  raisedWith: 'stock.count',
  covers: () => true,
  lock: () => Promise.resolve(),
  decided: () => Promise.resolve(),
};

export async function allowForLateSale(
  _work: Work,
  _sale: {
    storeId: string;
    happenedAt: string;
    lines: readonly { productId: string; qty: number; imei?: string | null | undefined }[];
  },
): Promise<void> {}
