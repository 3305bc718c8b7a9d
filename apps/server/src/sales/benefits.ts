import {
  amountFor,
  faultOnDay,
  holdsMoney,
  Problem,
  sum,
  type OrderLine,
  type OrderRequest,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { companyDay } from '../accounts';
import { findCoupon, markRedeemed, noteBroughtIn } from '../coupons';
import {
  getPointsRule,
  lockCustomer,
  lockListedCustomer,
  noteVisit,
  settlePoints,
  type CustomerBelongings,
} from '../customers';
import { found, type Work } from '../platform';
import type { SaleEffect } from './effects';
import { storeOrder, type OpenedOrder } from './orders';

type Asked = Pick<OrderRequest, 'customerId' | 'couponId' | 'points'> & { id: string };

/**
 * The customer, locked, with the coupon and points that the order may use. An order holds those from
 * its first payment until all its payments have failed, so nothing has to let go of them.
 */
export async function lockBenefits(work: Work, { id, customerId, couponId, points = 0 }: Asked) {
  if (!customerId) {
    if (couponId ?? points > 0) throw new Problem('invalid_input', { field: 'customerId' });
    return undefined;
  }
  const customer = await lockListedCustomer(work, customerId);
  const [rule, coupon, beingPaid] = await Promise.all([
    getPointsRule(work),
    couponId ? findCoupon(work, couponId).then(found) : undefined,
    work.db
      .from('orders')
      .select(['couponId', 'pointsSpent'])
      .where('customerId', '=', customer.id)
      .where('id', '<>', id)
      .where('status', '=', 'awaiting_payment')
      .where(
        sql<boolean>`exists (select from payments
        where company_id = orders.company_id and subject_id = orders.id and status in ('paid', 'pending'))`,
      )
      .execute(),
  ]);

  if (coupon) {
    if (coupon.customerId !== customer.id) throw new Problem('coupon_of_another');
    const isHeld = beingPaid.some((other) => other.couponId === coupon.id);
    const fault = isHeld ? 'coupon_used' : faultOnDay(coupon, await companyDay(work));
    if (fault) throw new Problem(fault);
  }
  if (points > Math.max(0, customer.points - sum(beingPaid.map((other) => other.pointsSpent))))
    throw new Problem('too_few_points');
  return { customer, coupon, rule, points: { count: points, pointValue: rule.pointValue } };
}

/** Before an order first takes money, since another till may have got there first. */
export async function assertBenefitsFree(
  work: Work,
  { id, customerId, couponId, pointsSpent, payments }: OpenedOrder,
): Promise<void> {
  if (!customerId || holdsMoney(payments) || (!couponId && pointsSpent === 0)) return;
  await lockBenefits(work, {
    id,
    customerId,
    couponId: couponId ?? undefined,
    points: pointsSpent,
  });
}

/** The goods that have come back, and what was taken instead. */
const returnedOf = ({ db }: Work, orderId: string) =>
  db
    .from('refunds')
    .innerJoin('refundLines', (join) =>
      join
        .onRef('refundLines.companyId', '=', 'refunds.companyId')
        .onRef('refundId', '=', 'refunds.id'),
    )
    .select(['orderLineId', 'qty', 'refundLines.amount', 'replacement'])
    .where('orderId', '=', orderId)
    .where('grantedAt', 'is not', null)
    .execute();

/** Points earned go with the money. Points spent come back with refunded goods; a like-for-like exchange carries them over. */
async function bringPointsUpToDate(work: Work, order: OpenedOrder): Promise<void> {
  const { id, pointsEarned, pointsSpent } = order;
  const lines = order.lines.filter((line) => !line.passThrough);
  const total = sum(lines.map((line) => line.total));
  const returned = (await returnedOf(work, id)).filter(({ orderLineId }) =>
    lines.some((line) => line.id === orderLineId),
  );
  function qtyRefunded({ id: lineId, productId }: OrderLine) {
    const back = returned.filter(({ orderLineId }) => orderLineId === lineId);
    return sum(
      back.map(({ qty, replacement }) => {
        const alike = replacement?.lines.filter((line) => line.productId === productId) ?? [];
        return Math.max(0, qty - sum(alike.map((line) => line.qty)));
      }),
    );
  }
  const benefitBack = sum(
    lines.map((line) => amountFor(qtyRefunded(line), { qty: line.qty, amount: line.benefit })),
  );
  const benefit = sum(lines.map((line) => line.benefit));

  const customer = order.customerId ? await lockCustomer(work, order.customerId) : undefined;
  // The customer was merged while this order was being written.
  if (customer && customer.id !== order.customerId) {
    order.customerId = customer.id;
    storeOrder(work, order);
  }
  if (customer?.listed) noteVisit(work, customer, order.storeId);
  await settlePoints(work, id, customer?.id ?? null, {
    earned: amountFor(total - sum(returned.map(({ amount }) => amount)), {
      qty: total,
      amount: pointsEarned,
    }),
    spent: pointsSpent - amountFor(benefitBack, { qty: benefit, amount: pointsSpent }),
  });
}

export const benefitsEffect: SaleEffect = {
  async post(work, order) {
    if (!order.customerId) return;
    await bringPointsUpToDate(work, order);
    if (!order.couponId) return;
    markRedeemed(work, order.couponId, order.id);
    noteBroughtIn(work, order.couponId);
  },
  async reverse(work, order) {
    if (order.customerId) await bringPointsUpToDate(work, order);
    if (order.couponId) noteBroughtIn(work, order.couponId);
  },
  async repaid(work, { id, couponId }) {
    if (couponId && !(await returnedOf(work, id)).some(({ replacement }) => replacement))
      markRedeemed(work, couponId, null);
  },
  async restate(work, order, former) {
    if (order.customerId !== former.customerId) await bringPointsUpToDate(work, order);
  },
};

export const orderBelongings: CustomerBelongings = {
  moveTo(work, duplicateId, customerId) {
    work.db.send(
      work.db.update('orders').set({ customerId }).where('customerId', '=', duplicateId),
    );
    work.changed('orders', customerId);
  },
};
