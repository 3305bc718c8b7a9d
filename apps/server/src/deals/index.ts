import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import { getDeals, switchDeal } from './switches';

export { assertDealOn } from './switches';

export const dealsArea: Area = {
  handlers: [handle(api.getDeals, getDeals), handle(api.switchDeal, switchDeal)],
};
