export const CARRIER_PROBLEMS = {
  carrier_subsidy_exceeded: 409,
  contract_phone_kept: 409,
  carrier_claim_changed: 409,
} as const;
