import { msg } from '@lingui/core/macro';
import type { STOCKTAKE_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const stocktakeWording: Wording<typeof STOCKTAKE_PROBLEMS> = {
  stocktake_under_way: msg`Another stocktake covers these goods. Join it, or cancel it first.`,
  stocktake_not_open: msg`This stocktake has been submitted already.`,
  stocktake_closed: msg`This stocktake has been posted or cancelled. Start a new one.`,
  stocktake_empty: msg`Nothing has been counted yet. Scan some goods first.`,
};
