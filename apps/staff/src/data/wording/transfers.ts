import { msg } from '@lingui/core/macro';
import type { TRANSFER_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const transferWording: Wording<typeof TRANSFER_PROBLEMS> = {
  transfer_same_store: msg`A transfer needs two different stores.`,
  transfer_store_closed: msg`That store is closed. Choose another.`,
  transfer_moved_on: msg`This transfer is not at that step. Check its status.`,
  transfer_lacks_goods: msg`This transfer is not waiting for these goods. Check the box.`,
  transfer_exceeded: msg`That is more than this transfer is waiting for.`,
};
