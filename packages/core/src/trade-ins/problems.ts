export const TRADE_IN_PROBLEMS = {} as const;
