import { couponShares, type CouponLine, type CouponTerms } from '../coupons/coupon';
import { spread, sum, type Fen } from '../money';
import { ownTotal, type LineTerms, type OrderPrice } from './pricing';

/** What a customer brings to an order. It comes off after the discounts given by hand, and needs no leave. */
export interface Benefits {
  coupon?: CouponTerms | undefined;
  points?: { count: number; pointValue: Fen } | undefined;
}

export const listPriceFor = (
  product: { retailPrice: Fen; memberPrice: Fen | null },
  customer: { member: boolean } | undefined,
): Fen =>
  Math.min(product.retailPrice, (customer?.member ? product.memberPrice : null) ?? Infinity);

/** Takes off the coupon, then as many of the points as the rest has room for. */
export function applyBenefits<Line extends LineTerms & Pick<CouponLine, 'product'>>(
  price: OrderPrice<Line>,
  { coupon, points }: Benefits,
) {
  const fromCoupon = coupon ? couponShares(coupon, price.lines) : [];
  const left = price.lines.map((line, index) => ownTotal(line) - (fromCoupon[index] ?? 0));
  const { count = 0, pointValue = 1 } = points ?? {};
  const pointsSpent = Math.min(count, Math.floor(sum(left) / pointValue));
  const pointsDiscount = pointsSpent * pointValue;
  const fromPoints = spread(pointsDiscount, left);

  const lines = price.lines.map((line, index) => {
    const benefit = (fromCoupon[index] ?? 0) + (fromPoints[index] ?? 0);
    return { ...line, benefit, orderShare: line.orderShare + benefit, total: line.total - benefit };
  });
  const total = price.total - sum(fromCoupon) - pointsDiscount;
  return {
    ...price,
    lines,
    total,
    discount: price.subtotal - total,
    couponDiscount: sum(fromCoupon),
    pointsSpent,
    pointsDiscount,
  };
}
