import {
  isProblem,
  type Api,
  type CustomerFields,
  type CustomerSource,
  type ParsedInputOf,
  type Referral,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { issueCoupon } from '../coupons';
import { addCustomers, type CustomerRow } from '../customers';
import { anyOf, found, newId, onDays, type Command, type Work } from '../platform';
import { getMallSettings } from './settings';
import type { ArrivalRow } from './tables';

type Origin = Pick<ArrivalRow, 'source' | 'storeId' | 'userId'>;

/** A referral comes from a QR code, so it is believed only as far as it names this company's store and staff. */
export async function originOf(
  { db }: Work,
  source: CustomerSource,
  referral: Partial<Referral> = {},
): Promise<Origin> {
  const [stores, user] = await Promise.all([
    db.from('stores').select('id').where('active', '=', true).orderBy('id').execute(),
    referral.userId
      ? db.from('users').select('id').where('id', '=', referral.userId).executeTakeFirst()
      : undefined,
  ]);
  const store = stores.find(({ id }) => id === referral.storeId) ?? found(stores[0]);
  return { source, storeId: store.id, userId: user?.id ?? null };
}

export function noteArrival(
  work: Work,
  kind: ArrivalRow['kind'],
  customerId: string,
  { source, storeId, userId }: Origin,
): void {
  work.db.insert('arrivals', [
    { id: newId(), kind, customerId, source, storeId, userId, at: work.now },
  ]);
  work.changed('customers', customerId);
}

/** Always a new customer: a number that was merely typed says nothing of whose it is. */
export async function welcome(
  work: Work,
  fields: CustomerFields & { phoneVerified: boolean },
  origin: Origin,
): Promise<CustomerRow> {
  const [added] = await addCustomers(work, [
    { ...fields, id: newId(), source: origin.source, storeIds: [origin.storeId] },
  ]);
  const customer = found(added);
  noteArrival(work, 'joined', customer.id, origin);

  const { welcomeCampaignId: campaignId } = await getMallSettings(work);
  if (!campaignId) return customer;
  // They are welcome without a coupon, if the campaign has none for them.
  await issueCoupon(work, { campaignId, customerId: customer.id, claimed: true }).catch(
    (error: unknown) => {
      if (!isProblem(error)) throw error;
    },
  );
  return customer;
}

export async function listGrowth(
  { db, stores, actor }: Command,
  days: ParsedInputOf<Api['listGrowth']>,
) {
  const count = <Kind extends ArrivalRow['kind']>(kind: Kind) =>
    sql<number>`count(*) filter (where kind = ${sql.lit(kind)})`.as(kind);
  const items = await db
    .from('arrivals')
    .select([
      'source',
      'storeId',
      'userId',
      count('joined'),
      count('followed'),
      count('unfollowed'),
    ])
    .where('storeId', '=', anyOf(stores.covering()))
    .where(onDays('at', days, actor.timeZone))
    .groupBy(['source', 'storeId', 'userId'])
    .orderBy('joined', 'desc')
    .execute();
  return { items, nextCursor: null };
}
