import { msg } from '@lingui/core/macro';
import type { SUBSIDY_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const subsidyWording: Wording<typeof SUBSIDY_PROBLEMS> = {
  subsidy_not_running: msg`No subsidy scheme is running today. The owner sets their dates.`,
  subsidy_wrong_goods: msg`The scheme does not cover these goods.`,
  subsidy_one_item: msg`A subsidy is for one piece. Put it on a line of its own.`,
  subsidy_over_ceiling: msg`The price after discounts is above the scheme's ceiling.`,
  subsidy_over_cap: msg`This is more than the scheme's cap. Check the voucher, or ask a manager to take it.`,
  subsidy_line_taken: msg`This piece has had its subsidy already.`,
  subsidy_buyer_served: msg`This buyer has already had a subsidy in this category.`,
  subsidy_voucher_used: msg`This voucher has been used. Check its number.`,
  claim_moved_on: msg`The claim has moved on meanwhile. Look at it again.`,
  claim_photos_full: msg`A claim holds 15 photos at most. Delete one first.`,
  no_claims_ready: msg`No claim is ready. Complete their evidence first.`,
};
