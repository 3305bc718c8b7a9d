export const BACKUP_PROBLEMS = {} as const;
