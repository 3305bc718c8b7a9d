import type { PRICE_PROTECTION_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const priceProtectionWording: Wording<typeof PRICE_PROTECTION_PROBLEMS> = {};
