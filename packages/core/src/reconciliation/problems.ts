export const RECONCILIATION_PROBLEMS = {} as const;
