export const WHOLESALE_PROBLEMS = {
  no_trade_account: 409,
  over_credit_limit: 409,
  account_not_settled: 409,
  more_than_in_credit: 409,
  more_than_owed: 409,
} as const;
