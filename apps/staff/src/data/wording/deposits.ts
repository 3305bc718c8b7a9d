import type { DEPOSIT_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const depositWording: Wording<typeof DEPOSIT_PROBLEMS> = {};
