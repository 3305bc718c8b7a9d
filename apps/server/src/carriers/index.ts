import type { Area } from '../platform';

export const carriersArea: Area = { handlers: [] };
