import { msg } from '@lingui/core/macro';
import type { DEAL_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const dealWording: Wording<typeof DEAL_PROBLEMS> = {
  deal_off: msg`This kind of deal is switched off. The owner can switch it on in Settings.`,
  line_overpaid: msg`That is more than the item costs. Check the amount.`,
};
