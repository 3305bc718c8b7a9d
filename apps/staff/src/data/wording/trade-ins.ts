import type { TRADE_IN_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const tradeInWording: Wording<typeof TRADE_IN_PROBLEMS> = {};
