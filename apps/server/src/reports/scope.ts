import { can, isReportable, Problem, type ReportScope } from '@phone-retail/core';
import type { Command } from '../platform';

/** An owner's report covers the chain, a manager's their stores, and an assistant's their own sales. */
export function scopeOf({ actor, stores }: Command, { from, to, storeId }: ReportScope) {
  if (!isReportable({ from, to })) throw new Problem('invalid_input', { field: 'to' });
  return {
    from,
    to,
    storeIds: stores.covering(storeId),
    wholeChain: !storeId && can(actor, 'stores.all'),
    salespersonId: can(actor, 'sales.takings') ? undefined : actor.userId,
  };
}
