import type { ADJUSTMENT_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const adjustmentWording: Wording<typeof ADJUSTMENT_PROBLEMS> = {};
