import type { CATALOG_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const catalogWording: Wording<typeof CATALOG_PROBLEMS> = {};
