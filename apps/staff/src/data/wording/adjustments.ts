import { msg } from '@lingui/core/macro';
import type { ADJUSTMENT_PROBLEMS, AdjustmentKind } from '@phone-retail/core';
import type { Wording } from './types';

export const adjustmentWording: Wording<typeof ADJUSTMENT_PROBLEMS> = {
  adjustment_closed: msg`This adjustment has been decided or withdrawn.`,
  unit_not_faulty: msg`This phone is not among the faulty goods.`,
  unit_not_lost: msg`This phone was sent back, not lost. Receive it instead.`,
};

export const ADJUSTMENT_NAMES: Wording<Record<AdjustmentKind, unknown>> = {
  damage: msg`Damaged`,
  loss: msg`Lost`,
  own_use: msg`Own use`,
  found: msg`Found again`,
  faulty: msg`Set aside as faulty`,
  repaired: msg`Repaired`,
  scrapped: msg`Scrapped`,
};
