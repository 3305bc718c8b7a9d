export const SHIFT_PROBLEMS = {} as const;
