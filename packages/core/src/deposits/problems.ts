export const DEPOSIT_PROBLEMS = {} as const;
