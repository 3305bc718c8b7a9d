import { msg } from '@lingui/core/macro';
import type { CARRIER_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const carrierWording: Wording<typeof CARRIER_PROBLEMS> = {
  carrier_subsidy_exceeded: msg`That is more than the carrier pays toward a phone with this plan.`,
  contract_phone_kept: msg`The carrier pays toward a phone only with this plan. Return the phone too, and sell it anew if the customer keeps it.`,
  carrier_claim_changed: msg`A return or a statement has just changed these figures. Look at them again.`,
};
