export const BACKUP_PROBLEMS = {
  backups_are_the_operators: 403,
  destination_limit: 409,
  no_backup_yet: 404,
  recovery_key_already_saved: 409,
} as const;
