import * as z from 'zod';
import { Day, Done, Id, Month, PageQuery, pageOf } from '../api/fields';
import { route } from '../api/route';
import { CommissionRule, RuleFields } from './rules';

export const CommissionLine = z.object({
  id: z.string(),
  orderId: Id,
  orderNumber: z.string(),
  name: z.string(),
  soldOn: Day,
  /** Negative for a refund, or for a sale that a correction gave to someone else. */
  amount: z.int(),
});
export type CommissionLine = z.output<typeof CommissionLine>;

export const Earner = z.object({
  id: Id,
  name: z.string(),
  amount: z.int(),
  /**
   * The part that is a percent of profit. It would give the cost away, so without `cost.view` it is
   * null and left out of `amount` until the month is closed, and never shown by line.
   */
  fromProfit: z.int().nullable(),
});
export type Earner = z.output<typeof Earner>;

export const commissionRoutes = {
  listCommissionRules: route({
    method: 'GET',
    path: '/api/commission-rules',
    summary: 'Every rule, the latest first',
    access: 'commission.manage',
    scope: 'company',
    input: z.object({}),
    reply: pageOf(CommissionRule),
    topics: ['commission'],
  }),
  createCommissionRule: route({
    method: 'POST',
    path: '/api/commission-rules',
    summary: 'Add a rule, which may begin on any day of a month that is not closed',
    access: 'commission.manage',
    scope: 'company',
    input: RuleFields.extend({ id: Id.optional() }),
    reply: CommissionRule,
  }),
  endCommissionRule: route({
    method: 'PATCH',
    path: '/api/commission-rules/{ruleId}',
    summary: "Set a rule's last day",
    access: 'commission.manage',
    scope: 'company',
    input: z.object({ validTo: Day }),
    reply: CommissionRule,
  }),
  deleteCommissionRule: route({
    method: 'DELETE',
    path: '/api/commission-rules/{ruleId}',
    summary: 'Delete a rule that touches no closed month',
    access: 'commission.manage',
    scope: 'company',
    reply: Done,
  }),
  // Too costly to work out again at every sale, so these two are asked for when their screen opens.
  listEarners: route({
    method: 'GET',
    path: '/api/commissions',
    summary:
      "A month's commission by person in the caller's stores, or without the right the caller's own in all",
    access: 'sales.view',
    scope: 'own-stores',
    input: z.object({ month: Month }),
    reply: pageOf(Earner).extend({
      closed: z.boolean(),
      /** The next month to be closed, once it is over. */
      dueMonth: Month.nullable(),
    }),
    topics: ['commission'],
  }),
  listCommissionLines: route({
    method: 'GET',
    path: '/api/commissions/lines',
    summary: "What makes up one person's month, by default the caller's",
    access: 'sales.view',
    scope: 'own-stores',
    input: PageQuery.extend({ month: Month, userId: Id.optional() }),
    reply: pageOf(CommissionLine),
    topics: ['commission'],
  }),
  closeCommissionMonth: route({
    method: 'POST',
    path: '/api/commission-months',
    summary: 'Freeze a past month for every store; what changes later goes on the next',
    access: 'commission.manage',
    scope: 'company',
    input: z.object({ month: Month }),
    reply: Done,
  }),
};
