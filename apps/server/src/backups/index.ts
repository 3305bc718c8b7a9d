import type { Area } from '../platform';

export const backupsArea: Area = { handlers: [] };
