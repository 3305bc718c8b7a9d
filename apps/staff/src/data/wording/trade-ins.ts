import { msg } from '@lingui/core/macro';
import type { TRADE_IN_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const tradeInWording: Wording<typeof TRADE_IN_PROBLEMS> = {
  trade_in_of_another: msg`This trade-in belongs to another customer or store.`,
  trade_in_changed: msg`What is owed for this phone has changed. Look at it again.`,
  trade_in_used: msg`The seller has had money or goods for this phone, so it cannot be handed back.`,
  customer_has_trade_in: msg`This customer is still owed for a used phone. Settle that first.`,
};
