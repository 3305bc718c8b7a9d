import type { Area } from '../platform';

export const importsArea: Area = { handlers: [] };
