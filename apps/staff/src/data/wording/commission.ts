import { msg } from '@lingui/core/macro';
import type { COMMISSION_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const commissionWording: Wording<typeof COMMISSION_PROBLEMS> = {
  month_closed: msg`That month's statement is closed. Choose a later day.`,
  month_not_due: msg`Months are closed in order, and only once they are over.`,
};
