import type { Api, Coupon, ParsedInputOf } from '@phone-retail/core';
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

export const couponBelongings: CustomerBelongings = {
  moveTo(work, duplicateId, customerId) {
    work.db.send(
      work.db.update('coupons').set({ customerId }).where('customerId', '=', duplicateId),
    );
    work.changed('coupons', customerId);
  },
};
