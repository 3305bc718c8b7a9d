export const CARRIER_PROBLEMS = {} as const;
