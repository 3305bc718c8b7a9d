export const TRANSFER_PROBLEMS = {} as const;
