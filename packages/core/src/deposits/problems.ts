export const DEPOSIT_PROBLEMS = {
  deposit_paid: 409,
  deposit_not_open: 409,
  deposit_too_small: 409,
  deposit_of_other_customer: 422,
  deposit_of_other_store: 422,
  customer_has_deposit: 409,
} as const;
