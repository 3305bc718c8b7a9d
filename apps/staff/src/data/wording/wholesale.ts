import type { WHOLESALE_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const wholesaleWording: Wording<typeof WHOLESALE_PROBLEMS> = {};
