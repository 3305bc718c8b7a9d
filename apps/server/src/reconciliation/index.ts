import type { Area } from '../platform';

export const reconciliationArea: Area = { handlers: [] };
