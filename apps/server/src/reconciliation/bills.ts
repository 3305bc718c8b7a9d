import { Problem, type Api, type Bill, type ParsedInputOf } from '@phone-retail/core';
import { sql } from 'kysely';
import {
  anyOf,
  BY_ID,
  FollowUp,
  found,
  newestFirst,
  readPage,
  type Command,
  type Work,
} from '../platform';
import { fetchBill } from './collecting';
import {
  assertMayRead,
  listMerchants,
  lockMerchant,
  mayRead,
  merchantOf,
  nameOf,
  type Merchant,
  type MerchantKey,
} from './merchants';

const OPEN_DIFFERENCES = sql<number>`(
  select count(*) from bill_differences where bill_id = bills.id and settled_at is null)`;

export const allBills = ({ db }: Work) =>
  db
    .from('bills')
    .selectAll()
    .select(sql<number>`gross - refunds - fees - discounts`.as('net'))
    .select(OPEN_DIFFERENCES.as('openDifferences'));

export function withStore<Row extends MerchantKey>(merchants: readonly Merchant[], bill: Row) {
  const [storeId = null, ...others] = merchantOf(merchants, bill).storeIds;
  return { ...bill, storeId: others.length === 0 ? storeId : null };
}

export async function listBills(command: Command, input: ParsedInputOf<Api['listBills']>) {
  // Asked even when there is no merchant to hold it against.
  command.stores.covering();
  const merchants = (await listMerchants(command)).filter(
    (merchant) =>
      mayRead(command, merchant) && merchant.provider === (input.provider ?? merchant.provider),
  );
  let query = allBills(command).where(
    sql<string>`provider || ' ' || merchant_id`,
    '=',
    anyOf(merchants.map(nameOf)),
  );
  if (input.only)
    query = query.where(sql<boolean>`(status = 'awaited' or ${OPEN_DIFFERENCES} > 0)`);
  const page = await readPage(query, newestFirst('beginsAt'), input);
  return { ...page, items: page.items.map((bill) => withStore(merchants, bill)) };
}

async function loadBill(command: Command, billId: string) {
  const row = found(await allBills(command).where('id', '=', billId).executeTakeFirst());
  const merchant = merchantOf(await listMerchants(command), row);
  assertMayRead(command, merchant);
  return { bill: withStore([merchant], row), merchant };
}

export const getBill = async (command: Command, { billId }: { billId: string }): Promise<Bill> =>
  (await loadBill(command, billId)).bill;

export async function fetchBillNow(command: Command, { billId }: { billId: string }) {
  const { bill, merchant } = await loadBill(command, billId);
  const { services, companyId } = command;
  const finish = async () => ({
    outcome: await fetchBill(services, companyId, merchant, bill.day),
  });
  return new FollowUp({ outcome: 'unavailable' as const }, finish);
}

export async function listDifferences(
  command: Command,
  input: ParsedInputOf<Api['listBillDifferences']>,
) {
  await loadBill(command, input.billId);
  const query = command.db.from('billDifferences').selectAll().where('billId', '=', input.billId);
  return readPage(query, BY_ID, input);
}

export async function settleDifference(
  command: Command,
  { differenceId, note }: ParsedInputOf<Api['settleBillDifference']>,
) {
  const { db, actor, now } = command;
  const { billId } = found(
    await db
      .from('billDifferences')
      .select('billId')
      .where('id', '=', differenceId)
      .executeTakeFirst(),
  );
  lockMerchant(command, (await loadBill(command, billId)).merchant);
  const settled = await db
    .update('billDifferences')
    .set({ settledAt: now, settledBy: actor.userId, note })
    .where('id', '=', differenceId)
    .where('settledAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!settled) throw new Problem('difference_settled');
  command.changed('bills', billId);
  return settled;
}
