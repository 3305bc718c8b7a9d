import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { AdjustmentKind } from '@phone-retail/core';

export const ADJUSTMENT_HINTS: Record<AdjustmentKind, MessageDescriptor> = {
  damage: msg`Broken beyond sale; leaves stock`,
  loss: msg`Missing or stolen; leaves stock`,
  own_use: msg`Used by the store; leaves stock`,
  found: msg`Here but not on the books; enters stock`,
  faulty: msg`Kept from sale, to repair or send back`,
  repaired: msg`Faulty goods go back on sale`,
  scrapped: msg`Faulty goods are thrown away`,
};
