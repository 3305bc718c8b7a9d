import { can, DECIDED_WITH, type Api, ApprovalType, type ParsedInputOf } from '@phone-retail/core';
import { sql } from 'kysely';
import { anyOf, newestFirst, readPage, type Command } from '../platform';

export function listApprovals(
  { db, actor, stores }: Command,
  input: ParsedInputOf<Api['listApprovals']>,
) {
  const decidable = ApprovalType.options.filter((type) => can(actor, DECIDED_WITH[type]));
  let query = db
    .from('approvals')
    .selectAll()
    .where('storeId', '=', anyOf(stores.covering()))
    .where((eb) => eb('type', '=', anyOf(decidable)).or('requesterId', '=', actor.userId));
  // A literal from a closed list, so that the prepared statement can use the partial index.
  if (input.status) query = query.where('status', '=', sql.lit(input.status));
  return readPage(query, newestFirst('at'), input);
}
