import type { IMPORT_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const importWording: Wording<typeof IMPORT_PROBLEMS> = {};
