export const COUPON_PROBLEMS = {
  coupon_used: 409,
  coupon_expired: 409,
  coupon_not_yet_valid: 409,
  coupon_other_goods: 409,
  coupon_below_minimum: 409,
  coupon_of_another: 409,
  campaign_over: 409,
  campaign_run_out: 409,
  coupon_limit_reached: 409,
} as const;
