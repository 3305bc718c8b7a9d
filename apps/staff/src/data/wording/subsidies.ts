import type { SUBSIDY_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const subsidyWording: Wording<typeof SUBSIDY_PROBLEMS> = {};
