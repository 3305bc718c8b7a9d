export const PRICE_PROTECTION_PROBLEMS = {} as const;
