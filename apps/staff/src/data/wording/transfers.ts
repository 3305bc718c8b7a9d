import type { TRANSFER_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const transferWording: Wording<typeof TRANSFER_PROBLEMS> = {};
