import { msg } from '@lingui/core/macro';
import type { WHOLESALE_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const wholesaleWording: Wording<typeof WHOLESALE_PROBLEMS> = {
  no_trade_account: msg`This needs a trade customer whose account is open. The owner opens one under Wholesale.`,
  over_credit_limit: msg`That is over the customer's credit limit. Take a payment first, or ask for approval.`,
  account_not_settled: msg`This customer's trade account is not settled. Settle it first.`,
  more_than_owed: msg`That is more than the customer owes.`,
  more_than_in_credit: msg`That is more than the customer has paid in advance.`,
};
