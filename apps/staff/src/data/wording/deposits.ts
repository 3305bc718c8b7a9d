import { msg } from '@lingui/core/macro';
import type { DEPOSIT_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const depositWording: Wording<typeof DEPOSIT_PROBLEMS> = {
  deposit_paid: msg`This deposit has been paid already. Find it in the list.`,
  deposit_not_open: msg`This deposit has been used or refunded meanwhile.`,
  deposit_too_small: msg`Less is left of this deposit. Choose it again.`,
  deposit_of_other_customer: msg`This deposit is another customer's.`,
  deposit_of_other_store: msg`A deposit is used in the store that took it.`,
  customer_has_deposit: msg`This customer has a deposit. Refund it first.`,
};
