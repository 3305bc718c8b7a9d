export const STOCKTAKE_PROBLEMS = {} as const;
