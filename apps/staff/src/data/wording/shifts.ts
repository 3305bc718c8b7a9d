import type { SHIFT_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const shiftWording: Wording<typeof SHIFT_PROBLEMS> = {};
