import type { STOCKTAKE_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const stocktakeWording: Wording<typeof STOCKTAKE_PROBLEMS> = {};
