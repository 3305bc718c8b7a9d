import type { Area } from '../platform';

export const priceProtectionArea: Area = { handlers: [] };
