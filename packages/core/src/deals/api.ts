import * as z from 'zod';
import { route } from '../api/route';
import type { TenderMethod } from '../payments/api';

/** Kinds of trade beyond the plain sale. Each is off until the owner switches it on. */
export const Deal = z.enum([
  'subsidy',
  'trade_in',
  'wholesale',
  'carrier',
  'deposit',
  'price_protection',
]);
export type Deal = z.output<typeof Deal>;

export const DEAL_OF_TENDER: Record<TenderMethod, Deal> = {
  subsidy: 'subsidy',
  trade_in: 'trade_in',
  deposit: 'deposit',
  account: 'wholesale',
  carrier: 'carrier',
};

export const DEAL_PROBLEMS = { deal_off: 409, line_overpaid: 422 } as const;

const Deals = z.object({ on: z.array(Deal) });

export const dealRoutes = {
  getDeals: route({
    method: 'GET',
    path: '/api/deals',
    summary: 'The kinds of deal that are switched on',
    access: 'signed-in',
    scope: 'company',
    reply: Deals,
    topics: ['deals'],
  }),
  switchDeal: route({
    method: 'PATCH',
    path: '/api/deals',
    summary: 'Switch a kind of deal on or off. What is owed from earlier ones stays owed',
    access: 'deals.configure',
    scope: 'company',
    input: z.object({ deal: Deal, on: z.boolean() }),
    reply: Deals,
  }),
};
