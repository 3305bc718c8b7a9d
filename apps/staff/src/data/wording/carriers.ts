import type { CARRIER_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const carrierWording: Wording<typeof CARRIER_PROBLEMS> = {};
