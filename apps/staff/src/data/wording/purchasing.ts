import type { PURCHASING_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const purchasingWording: Wording<typeof PURCHASING_PROBLEMS> = {};
