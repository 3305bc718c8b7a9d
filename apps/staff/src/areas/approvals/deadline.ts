import { MINUTE, type ApprovalType } from '@phone-retail/core';

/** Deciding a stocktake may write off a whole store's stock, which takes longer than other writes. */
export const deadlineFor = (type: ApprovalType) =>
  type === 'stocktake' ? { deadlineMs: 2 * MINUTE } : {};
