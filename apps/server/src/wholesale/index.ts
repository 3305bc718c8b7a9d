import type { Area } from '../platform';

export const wholesaleArea: Area = { handlers: [] };
