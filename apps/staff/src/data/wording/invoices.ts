import type { INVOICE_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const invoiceWording: Wording<typeof INVOICE_PROBLEMS> = {};
