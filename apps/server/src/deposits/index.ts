import type { Area } from '../platform';

export const depositsArea: Area = { handlers: [] };
