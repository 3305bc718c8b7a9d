export const ADJUSTMENT_PROBLEMS = {} as const;
