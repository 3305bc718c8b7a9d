export const PURCHASING_PROBLEMS = {} as const;
