import { msg } from '@lingui/core/macro';
import type { SHIFT_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const shiftWording: Wording<typeof SHIFT_PROBLEMS> = {
  shift_closed: msg`Someone has just closed this shift. Go back to see the new one.`,
  float_already_set: msg`The float has been confirmed already. A manager can change it.`,
  drawer_changed: msg`Money came in or went out while you were counting. Check the count, then close again.`,
};
