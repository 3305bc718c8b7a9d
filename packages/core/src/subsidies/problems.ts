export const SUBSIDY_PROBLEMS = {
  subsidy_not_running: 409,
  subsidy_wrong_goods: 422,
  subsidy_one_item: 422,
  subsidy_over_ceiling: 422,
  subsidy_over_cap: 403,
  subsidy_line_taken: 409,
  subsidy_buyer_served: 409,
  subsidy_voucher_used: 409,
  claim_moved_on: 409,
  claim_photos_full: 409,
  no_claims_ready: 409,
} as const;
