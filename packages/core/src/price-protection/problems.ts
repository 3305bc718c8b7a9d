export const PRICE_PROTECTION_PROBLEMS = { unit_not_protected: 409, cut_above_cost: 422 } as const;
