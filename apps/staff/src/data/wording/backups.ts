import type { BACKUP_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const backupWording: Wording<typeof BACKUP_PROBLEMS> = {};
