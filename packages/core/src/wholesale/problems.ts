export const WHOLESALE_PROBLEMS = {} as const;
