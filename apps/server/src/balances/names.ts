import type { PartyKind } from '@phone-retail/core';
import { sql } from 'kysely';
import type { Work } from '../platform';

const namedIn = (table: string) => sql`select id, name from ${sql.table(table)}`;

const afterCustomer = (table: string) => sql`
  select record.id, customers.name from ${sql.table(table)} record
  join customers on customers.company_id = record.company_id and customers.id = record.customer_id`;

const NAMES = {
  customer: namedIn('customers'),
  supplier: namedIn('suppliers'),
  carrier: namedIn('carriers'),
  subsidy_office: namedIn('subsidy_schemes'),
  deposit: afterCustomer('deposits'),
  trade_in: afterCustomer('trade_ins'),
} satisfies Record<PartyKind, unknown>;

export async function namesOf(
  { db }: Work,
  parties: readonly { id: string; partyKind: PartyKind }[],
) {
  const kinds = [...new Set(parties.map(({ partyKind }) => partyKind))];
  const ids = parties.map(({ id }) => id);
  const named = await Promise.all(
    kinds.map((kind) =>
      sql<{
        id: string;
        name: string;
      }>`select * from (${NAMES[kind]}) named where id = any(${ids}::uuid[])`.execute(db),
    ),
  );
  return new Map(named.flatMap(({ rows }) => rows).map(({ id, name }) => [id, name]));
}
