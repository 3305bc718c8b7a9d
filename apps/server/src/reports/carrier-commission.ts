import type { Fen } from '@phone-retail/core';
import { sql } from 'kysely';
import { onDays, type Command } from '../platform';
import type { Selection } from './figures';

/**
 * Read from the carriers' accounts, so that a return or an accepted difference counts on its own
 * day. What a carrier pays for no sale, such as a bonus for volume, is the whole chain's.
 */
export async function carrierCommissionOf(
  { db, companyId, actor }: Command,
  { storeIds, salespersonId, wholeChain, ...period }: Omit<Selection, 'kind'>,
): Promise<Fen> {
  const isOwn = sql`claims.order_id in (
    select id from orders where company_id = ${companyId} and store_id = any(${storeIds})
      ${salespersonId ? sql`and salesperson_id = ${salespersonId}` : sql``})`;
  const { rows } = await sql<{ amount: Fen }>`
    select coalesce(sum(amount), 0)::bigint as amount
    from balance_entries entries
    join carrier_claims claims on claims.company_id = entries.company_id and claims.id = ref_id
    where entries.company_id = ${companyId}
      and party_id = any(array(select id from carriers where company_id = ${companyId}))
      and ${onDays('happenedAt', period, actor.timeZone)}
      and claims.kind = 'commission' and entries.kind <> 'collected'
      and ${wholeChain && !salespersonId ? sql`true` : isOwn}`.execute(db);
  return rows[0]?.amount ?? 0;
}
