import type { Area } from '../platform';
import type { SaleEffect } from '../sales';

export const invoicesArea: Area = { handlers: [] };

export const invoiceEffect: SaleEffect = { post: () => undefined, reverse: () => undefined };
