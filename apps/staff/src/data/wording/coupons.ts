import { msg } from '@lingui/core/macro';
import type { COUPON_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const couponWording: Wording<typeof COUPON_PROBLEMS> = {
  coupon_used: msg`This coupon has been used on another order.`,
  coupon_expired: msg`This coupon has expired.`,
  coupon_not_yet_valid: msg`This coupon is not valid yet.`,
  coupon_other_goods: msg`This coupon is for other goods.`,
  coupon_below_minimum: msg`The order is below this coupon's minimum spend.`,
  coupon_of_another: msg`This coupon belongs to another customer.`,
  campaign_over: msg`This campaign has been stopped or has ended.`,
  campaign_run_out: msg`The campaign has too few coupons left. Raise its quantity first.`,
  coupon_limit_reached: msg`This customer already has as many as one may have.`,
};
