import { msg } from '@lingui/core/macro';
import type { MALL_PROBLEMS } from '@phone-retail/core';
import type { Wording } from './types';

export const mallWording: Wording<typeof MALL_PROBLEMS> = {
  mall_closed: msg`The mall is closed. The owner opens it in Settings.`,
  too_many_pickups: msg`Too many orders are waiting to be picked up.`,
  claims_paused: msg`Claims are paused until more customers have been verified.`,
  wechat_not_set_up: msg`This WeChat account is not set up. The owner adds it in Settings.`,
};
