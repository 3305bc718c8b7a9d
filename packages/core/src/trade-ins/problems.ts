export const TRADE_IN_PROBLEMS = {
  trade_in_of_another: 409,
  trade_in_changed: 409,
  trade_in_used: 409,
  customer_has_trade_in: 409,
} as const;
