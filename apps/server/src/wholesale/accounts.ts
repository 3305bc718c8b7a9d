import {
  ageBalance,
  can,
  Problem,
  type Api,
  type Fen,
  type ParsedInputOf,
  type Permission,
  type TradeAccount,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { companyDay } from '../accounts';
import { findCustomer, lockListedCustomer, matching, type CustomerBelongings } from '../customers';
import { assertDealOn } from '../deals';
import { BY_ID, found, readPage, type Command, type Work } from '../platform';
import { moveEntries, standingEntriesOf } from './ledger';

const READERS: Permission[] = ['wholesale.sell', 'balances.manage', 'deals.configure'];

export function requireAccountReader({ actor }: Command): void {
  if (!READERS.some((permission) => can(actor, permission))) throw new Problem('forbidden');
}

const owed = sql<Fen>`coalesce((select amount from balances
  where company_id = trade_terms.company_id and party_id = trade_terms.customer_id), 0)`;

/** Payments settle the oldest debts first, so all is overdue but the sales that are not yet due. */
const overdueOn = (today: string) => sql<Fen>`greatest(0, ${owed} - (
  select greatest(0, coalesce(sum(amount), 0))::bigint from balance_entries entries
  join due_dates on due_dates.company_id = entries.company_id and order_id = ref_id
  where entries.company_id = trade_terms.company_id and party_id = trade_terms.customer_id
    and due_on >= ${today}))`;

function accountsOn({ db }: Work, today: string) {
  const name = db.from('customers').select('name').where('id', '=', sql.ref<string>('customerId'));
  return db
    .from('tradeTerms')
    .select(['customerId as id', 'creditLimit', 'termDays', 'active'])
    .select([name.$asScalar().as('name'), owed.as('owed'), overdueOn(today).as('overdue')]);
}

export const findAccount = async (
  work: Work,
  customerId: string,
): Promise<TradeAccount | undefined> =>
  accountsOn(work, await companyDay(work))
    .where('customerId', '=', customerId)
    .executeTakeFirst();

/** The account of this customer, or of the one that they were merged into. */
export const readAccount = async (work: Work, customerId: string) =>
  found(await findAccount(work, found(await findCustomer(work, customerId)).id));

/** An account that goods may go on, which nothing else can change until the transaction ends. */
export async function lockOpenAccount(work: Work, customerId: string | null) {
  const account =
    customerId && (await findAccount(work, (await lockListedCustomer(work, customerId)).id));
  if (!account || !account.active) throw new Problem('no_trade_account');
  return account;
}

export async function listAccounts(
  command: Command,
  { q = '', only, ...page }: ParsedInputOf<Api['listTradeAccounts']>,
) {
  requireAccountReader(command);
  const today = await companyDay(command);
  // An erased customer is listed again if a return leaves them in credit.
  let query = accountsOn(command, today).where((eb) =>
    eb
      .exists(matching(command, q).select('id').where('id', '=', sql.ref<string>('customerId')))
      .or(q === '' ? eb(owed, '<>', 0) : eb.lit(false)),
  );
  if (only) query = query.where(only === 'owing' ? owed : overdueOn(today), '>', 0);
  return readPage(query.select('customerId'), { ...BY_ID, by: [['customerId', 'id']] }, page);
}

export async function getAccount(command: Command, { customerId }: { customerId: string }) {
  requireAccountReader(command);
  const account = await readAccount(command, customerId);
  const entries = await standingEntriesOf(command, account.id)
    .select([
      'amount',
      sql<string>`(happened_at at time zone ${command.actor.timeZone})::date`.as('day'),
    ])
    .execute();
  const pending = await command.db
    .from('payments')
    .selectAll()
    .where('subjectId', '=', account.id)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  const byAge = ageBalance(account.owed, entries, await companyDay(command));
  return { ...account, byAge, pending: pending ?? null };
}

export async function saveTerms(
  work: Work,
  { customerId, ...terms }: ParsedInputOf<Api['saveTradeTerms']>,
) {
  const { id } = await lockListedCustomer(work, customerId);
  if (terms.active) await assertDealOn(work, 'wholesale');
  work.db.send(
    work.db
      .insertInto('tradeTerms')
      .values({ ...terms, customerId: id })
      .onConflict((conflict) => conflict.columns(['companyId', 'customerId']).doUpdateSet(terms)),
  );
  work.changed('tradeCustomers', id);
  return readAccount(work, id);
}

export const accountBelongings: CustomerBelongings = {
  /** The survivor keeps their own terms if they have any: two limits do not add up. */
  async moveTo(work, duplicateId, customerId) {
    const { db } = work;
    const terms = await db
      .remove('tradeTerms')
      .where('customerId', '=', duplicateId)
      .returning(['creditLimit', 'termDays', 'active'])
      .executeTakeFirst();
    if (!terms) return;
    db.send(
      db
        .insertInto('tradeTerms')
        .values({ ...terms, customerId })
        .onConflict((conflict) => conflict.doNothing()),
    );
    await moveEntries(work, duplicateId, customerId);
  },
  async erase(work, customerId) {
    const account = await findAccount(work, customerId);
    if (!account) return;
    if (account.owed !== 0) throw new Problem('account_not_settled');
    const { db } = work;
    db.send(db.update('tradeTerms').set({ active: false }).where('customerId', '=', customerId));
    work.changed('tradeCustomers', customerId);
  },
};
