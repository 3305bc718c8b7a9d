import type { RECONCILIATION_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const reconciliationWording: Wording<typeof RECONCILIATION_PROBLEMS> = {};
