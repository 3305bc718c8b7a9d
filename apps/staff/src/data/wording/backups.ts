import { msg } from '@lingui/core/macro';
import type { BACKUP_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const backupWording: Wording<typeof BACKUP_PROBLEMS> = {
  backups_are_the_operators: msg`Only the server's operator can change this.`,
  destination_limit: msg`There are as many destinations as there can be. Remove one first.`,
  no_backup_yet: msg`There is no backup to download yet. Back up first.`,
  recovery_key_already_saved: msg`The recovery key has been saved already. The server's console can show it again.`,
};
