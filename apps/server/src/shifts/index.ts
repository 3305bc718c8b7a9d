import type { Area } from '../platform';

export const shiftsArea: Area = { handlers: [] };
