import { can, daysFromTo, MAX_REPORT_DAYS, Problem, type ReportScope } from '@phone-retail/core';
import type { Command } from '../platform';

/** An owner's report covers the chain, a manager's their stores, and an assistant's their own sales. */
export function scopeOf({ actor, stores }: Command, { from, to, storeId }: ReportScope) {
  const days = daysFromTo(from, to);
  if (days < 1 || days > MAX_REPORT_DAYS) throw new Problem('invalid_input', { field: 'to' });
  return {
    from,
    to,
    storeIds: stores.covering(storeId),
    wholeChain: !storeId && can(actor, 'stores.all'),
    salespersonId: can(actor, 'sales.takings') ? undefined : actor.userId,
  };
}
