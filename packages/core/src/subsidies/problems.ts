export const SUBSIDY_PROBLEMS = {} as const;
