import { msg } from '@lingui/core/macro';
import type { PRICE_PROTECTION_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const priceProtectionWording: Wording<typeof PRICE_PROTECTION_PROBLEMS> = {
  unit_not_protected: msg`A phone on the list has been claimed for or has left. Check the list again.`,
  cut_above_cost: msg`The cut is more than this phone cost. Check the amount.`,
};
