import {
  addUpByAge,
  ageBalance,
  dayOf,
  PartyKind,
  sum,
  type Api,
  type BalanceSide,
  type Fen,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { pageByOffset, type Command } from '../platform';
import { namesOf } from './names';

/** Each open balance with the newest entries on its side, as many as it takes to make it up. */
async function agedDebts({ db, actor, now }: Command, side: BalanceSide) {
  const sign = sql.lit(side === 'receivable' ? 1 : -1);
  const balances = await db
    .from('balances')
    .select(['partyId as id', 'partyKind', sql<Fen>`abs(amount)`.as('amount')])
    .select(
      sql<{ amount: Fen; day: string }[]>`(
        select json_agg(json_build_object('amount', amount, 'day', day)) from (
          select abs(amount) as amount, (happened_at at time zone ${actor.timeZone})::date as day,
            sum(abs(amount)) over (order by happened_at desc, id desc) - abs(amount) as newer
          from balance_entries entry
          where party_id = balances.party_id and company_id = balances.company_id and amount * ${sign} > 0
            and reverses is null
            and not exists (select from balance_entries where reverses = entry.id)
        ) entries where newer < abs(balances.amount))`.as('entries'),
    )
    .where(sql<boolean>`amount * ${sign} > 0`)
    .orderBy(sql`abs(amount)`, 'desc')
    .orderBy('partyId')
    .execute();
  const today = dayOf(now, actor.timeZone);
  return balances.map(({ entries, ...debt }) => ({
    ...debt,
    byAge: ageBalance(debt.amount, entries, today),
  }));
}

export async function listDebts(
  command: Command,
  { side, partyKind, ...paging }: ParsedInputOf<Api['listDebts']>,
) {
  const debts = (await agedDebts(command, side)).filter(
    (debt) => !partyKind || debt.partyKind === partyKind,
  );
  const page = await pageByOffset(paging, (offset, limit) => debts.slice(offset, offset + limit));
  const names = await namesOf(command, page.items);
  return {
    ...page,
    items: page.items.map((debt) => ({ ...debt, name: names.get(debt.id) ?? '' })),
  };
}

export async function getDebtTotals(command: Command) {
  async function totalsOf(side: BalanceSide) {
    const debts = await agedDebts(command, side);
    return PartyKind.options
      .map((partyKind) => {
        const byAge = addUpByAge(debts.filter((debt) => debt.partyKind === partyKind));
        return { partyKind, byAge, amount: sum(byAge) };
      })
      .filter(({ amount }) => amount > 0);
  }
  return { receivable: await totalsOf('receivable'), payable: await totalsOf('payable') };
}
