import { msg } from '@lingui/core/macro';
import type { PURCHASING_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const purchasingWording: Wording<typeof PURCHASING_PROBLEMS> = {
  supplier_name_taken: msg`There is a supplier of this name already.`,
  already_reversed: msg`This has been reversed already.`,
  opening_set_again: msg`A later import has changed this supplier's opening debt. Reverse that one first.`,
  goods_have_moved: msg`These goods have been sold or moved since. Look them up in stock.`,
  unit_other_supplier: msg`This phone came from another supplier. Return it to them, or correct its receipt.`,
  unit_has_history: msg`This phone was on file before this receipt. Strike it out, and receive the right one.`,
  counted_differently: msg`Goods with IMEIs and goods without cannot replace each other. Strike the line out, and receive it again.`,
};
