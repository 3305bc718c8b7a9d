import { can, Problem, type Api, type Fen, type ParsedInputOf } from '@phone-retail/core';
import { sql } from 'kysely';
import { assertDealOn } from '../deals';
import { found, type Command, type Work } from '../platform';

/** The part of the one balance that is the carrier's own money, passing through the shop. */
const owedToCarrier = sql<Fen>`(select coalesce(-sum(amount), 0)::bigint from balance_entries entries
  where company_id = carriers.company_id and party_id = carriers.id
    and kind in ('collected', 'remitted', 'opening_debt')
    and (kind = 'collected' or not exists (
      select from balance_entries reversal where reversal.reverses = entries.id)))`;

const balance = sql<Fen>`coalesce((select amount from balances
  where company_id = carriers.company_id and party_id = carriers.id), 0)`;

async function readCarriers({ db }: Work, id?: string) {
  const all = db
    .from('carriers')
    .selectAll()
    .select([owedToCarrier.as('owedToCarrier'), balance.as('balance')])
    .orderBy('id');
  const rows = await (id ? all.where('id', '=', id) : all).execute();
  return rows.map((row) => ({ ...row, owedByCarrier: row.balance + row.owedToCarrier }));
}

export const readCarrier = async (work: Work, id: string) =>
  found((await readCarriers(work, id))[0]);

export async function listCarriers(command: Command) {
  if (!can(command.actor, 'balances.manage') && !can(command.actor, 'deals.configure'))
    throw new Problem('forbidden');
  return { items: await readCarriers(command), nextCursor: null };
}

export async function saveCarrier(
  work: Work,
  { carrierId: id, ...fields }: ParsedInputOf<Api['saveCarrier']>,
) {
  if (fields.active) await assertDealOn(work, 'carrier');
  work.db.send(
    work.db
      .insertInto('carriers')
      .values({ ...fields, id })
      .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(fields)),
  );
  work.changed('carriers', id);
  return readCarrier(work, id);
}
