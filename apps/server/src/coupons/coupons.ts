import type { Api, Coupon, ParsedInputOf } from '@phone-retail/core';
import { sql, type RawBuilder } from 'kysely';
import { companyDay } from '../accounts';
import type { CustomerBelongings } from '../customers';
import { anyOf, found, newestFirst, readPage, type Tables, type Work } from '../platform';

type CouponRow = Omit<Tables['coupons'], 'companyId' | 'claimed'>;

async function withTerms(work: Work, rows: readonly CouponRow[]): Promise<Coupon[]> {
  const [today, campaigns] = await Promise.all([
    companyDay(work),
    work.db
      .from('campaigns')
      .selectAll()
      .where('id', '=', anyOf(rows.map((row) => row.campaignId)))
      .execute(),
  ]);
  return rows.map((row) => {
    const campaign = found(campaigns.find(({ id }) => id === row.campaignId));
    const unused = today > campaign.validTo ? 'expired' : 'issued';
    return {
      ...campaign,
      ...row,
      code: row.id.slice(-10).toUpperCase(),
      status: row.redeemedOrderId ? 'redeemed' : unused,
    };
  });
}

export async function findCoupon(work: Work, id: string): Promise<Coupon | undefined> {
  const rows = await work.db.from('coupons').selectAll().where('id', '=', id).execute();
  return (await withTerms(work, rows))[0];
}

export async function listCoupons(work: Work, input: ParsedInputOf<Api['listCoupons']>) {
  const { db } = work;
  const { customerId, status } = input;
  let query = db.from('coupons').selectAll().where('customerId', '=', customerId);
  if (status) query = query.where('redeemedOrderId', status === 'redeemed' ? 'is not' : 'is', null);
  if (status && status !== 'redeemed') {
    const ended = db
      .from('campaigns')
      .select('id')
      .where('validTo', '<', await companyDay(work));
    query = query.where('campaignId', status === 'expired' ? 'in' : 'not in', ended);
  }
  const page = await readPage(query, newestFirst('createdAt'), input);
  return { ...page, items: await withTerms(work, page.items) };
}

/** With no order, the coupon is good again. The caller holds the lock on its customer. */
export function markRedeemed(work: Work, couponId: string, redeemedOrderId: string | null): void {
  work.db.send(work.db.update('coupons').set({ redeemedOrderId }).where('id', '=', couponId));
  work.changed('coupons', couponId);
}

/** Of an order. The part of a refund that went toward an exchange is still a sale. */
const paidBack = sql`(
  select coalesce(sum(greatest(amount - coalesce((replacement ->> 'total')::bigint, 0), 0)), 0) from refunds
  where refunds.company_id = orders.company_id and order_id = orders.id and granted_at is not null)`;

/** Keeps on a used coupon what its order has brought in, so that a campaign's results read no orders. */
export function noteBroughtIn({ db }: Work, couponId: string): void {
  const ofOrder = <Value>(value: RawBuilder<unknown>) => sql<Value>`(
    select ${value} from orders where company_id = coupons.company_id and id = redeemed_order_id)`;
  db.send(
    db
      .update('coupons')
      .set({
        redeemedStoreId: ofOrder<string>(sql`store_id`),
        broughtIn: ofOrder<number>(sql`total - ${paidBack}`),
      })
      .where('id', '=', couponId),
  );
}

/** Signing up twice earns nothing: unused coupons past a campaign's limit stay with the duplicate. */
export const couponBelongings: CustomerBelongings = {
  moveTo(work, duplicateId, customerId) {
    const { db } = work;
    const place = sql<number>`row_number() over (
      partition by campaign_id order by redeemed_order_id is null, created_at, id)`;
    const ranked = db
      .from('coupons')
      .select(['id as couponId', place.as('place')])
      .where('customerId', '=', anyOf([duplicateId, customerId]));
    const isKept = sql`redeemed_order_id is not null or place <= (
      select per_customer from campaigns where company_id = coupons.company_id and id = campaign_id)`;
    db.send(
      db
        .update('coupons')
        .from(ranked.as('ranked'))
        .set({
          customerId: sql`case when ${isKept} then ${customerId}::uuid else ${duplicateId}::uuid end`,
        })
        .whereRef('id', '=', 'ranked.couponId'),
    );
    work.changed('coupons', customerId);
  },
};
