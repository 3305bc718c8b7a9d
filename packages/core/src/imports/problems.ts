export const IMPORT_PROBLEMS = {} as const;
