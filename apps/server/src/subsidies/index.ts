import type { Area } from '../platform';

export const subsidiesArea: Area = { handlers: [] };
