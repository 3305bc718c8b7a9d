export const CATALOG_PROBLEMS = {} as const;
