import type { Area } from '../platform';

export const tradeInsArea: Area = { handlers: [] };
