import { can, type Api, type ApprovalType, type ParsedInputOf } from '@phone-retail/core';
import { sql } from 'kysely';
import { anyOf, newestFirst, readPage, type Command } from '../platform';
import type { ApprovalKinds } from './kinds';

export function listApprovals(
  { db, actor, stores }: Command,
  kinds: ApprovalKinds,
  input: ParsedInputOf<Api['listApprovals']>,
) {
  const types = Object.keys(kinds) as ApprovalType[];
  const decidable = types.filter((type) => can(actor, kinds[type].decidedWith));
  let query = db
    .from('approvals')
    .selectAll()
    .where('storeId', '=', anyOf(stores.covering()))
    .where((eb) => eb('type', '=', anyOf(decidable)).or('requesterId', '=', actor.userId));
  // A literal from a closed list, so that the prepared statement can use the partial index.
  if (input.status) query = query.where('status', '=', sql.lit(input.status));
  return readPage(query, newestFirst('at'), input);
}
