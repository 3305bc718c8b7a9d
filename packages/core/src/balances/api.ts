import * as z from 'zod';
import { Id, PageQuery, pageOf } from '../api/fields';
import { route } from '../api/route';
import { restricted } from '../api/visibility';

/** A deposit and a trade-in are parties of their own, so that each stands until it is used or paid back. */
export const PartyKind = z.enum([
  'customer',
  'subsidy_office',
  'carrier',
  'supplier',
  'deposit',
  'trade_in',
]);
export type PartyKind = z.output<typeof PartyKind>;

/** Owed to the company, or by it. */
export const BalanceSide = z.enum(['receivable', 'payable']);
export type BalanceSide = z.output<typeof BalanceSide>;

/** Above zero on either side. `byAge` adds up to `amount`, youngest first. */
const Aged = z.object({ partyKind: PartyKind, amount: z.int(), byAge: z.array(z.int()) });

export const Debt = Aged.extend({ id: Id, name: z.string() });
export type Debt = z.output<typeof Debt>;

export const balanceRoutes = {
  listDebts: route({
    method: 'GET',
    path: '/api/balances',
    summary: 'Who owes the company, or whom it owes, by age and largest first',
    access: 'balances.manage',
    scope: 'company',
    input: PageQuery.extend({ side: BalanceSide, partyKind: PartyKind.optional() }),
    reply: pageOf(Debt),
    topics: ['balances'],
  }),
  getDebtTotals: route({
    method: 'GET',
    path: '/api/balance-totals',
    summary: 'The same, added up by kind of party',
    access: 'balances.manage',
    scope: 'company',
    reply: z.object({ receivable: z.array(Aged), payable: restricted('cost.view', z.array(Aged)) }),
    topics: ['balances'],
  }),
};
