import { msg } from '@lingui/core/macro';
import type { CUSTOMER_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const customerWording: Wording<typeof CUSTOMER_PROBLEMS> = {
  customer_phone_taken: msg`Another customer has this phone number. Search for it.`,
  customer_unknown: msg`This customer has been erased. Choose another, or none.`,
  too_few_points: msg`The customer does not have that many points.`,
  too_many_tags: msg`There are 100 tags already. Delete one first.`,
  tag_follows_rule: msg`This tag follows a rule, so it cannot be given by hand.`,
};
