import * as z from 'zod';
import { Amount, Day, Id, Instant, requiredText } from '../api/fields';
import { percentOf, spread, sum, type Fen } from '../money';

/** What a coupon takes off, and from what. */
export const CouponTerms = z.object({
  type: z.enum(['fixed', 'percent']),
  /** Fen, or a whole percent. */
  value: Amount.min(1),
  minSpend: Amount,
  /** The most that a percent takes off. */
  cap: Amount.min(1).nullable(),
  /** Only goods of this category count toward the minimum, and share the value. */
  category: requiredText(40).nullable(),
});
export type CouponTerms = z.output<typeof CouponTerms>;

const Validity = z.object({ validFrom: Day, validTo: Day });

export const Campaign = CouponTerms.extend({
  ...Validity.shape,
  id: Id,
  name: z.string(),
  totalQty: z.int(),
  issuedQty: z.int(),
  perCustomer: z.int(),
  /** Customers may take one themselves, by its QR code. */
  claimable: z.boolean(),
  /** It gives out no more. Those that are out stay good. */
  stopped: z.boolean(),
  createdAt: Instant,
});
export type Campaign = z.output<typeof Campaign>;

/** Why a campaign has no coupon to give on this day. */
export function campaignFault(
  { stopped, validTo, issuedQty, totalQty }: Campaign,
  today: string,
): 'campaign_over' | 'campaign_run_out' | null {
  if (stopped || validTo < today) return 'campaign_over';
  return issuedQty < totalQty ? null : 'campaign_run_out';
}

export const CampaignFields = z.object({
  name: requiredText(40),
  type: CouponTerms.shape.type,
  value: CouponTerms.shape.value,
  minSpend: Amount.default(0),
  cap: CouponTerms.shape.cap.default(null),
  category: CouponTerms.shape.category.default(null),
  ...Validity.shape,
  totalQty: z.int().min(1).max(10_000_000),
  perCustomer: z.int().min(1).max(100).default(1),
  claimable: z.boolean().default(false),
});

export const CouponStatus = z.enum(['issued', 'redeemed', 'expired']);

export const Coupon = CouponTerms.extend({
  ...Validity.shape,
  id: Id,
  campaignId: Id,
  customerId: Id,
  name: z.string(),
  code: z.string(),
  status: CouponStatus,
  redeemedOrderId: Id.nullable(),
  createdAt: Instant,
});
export type Coupon = z.output<typeof Coupon>;

export interface CouponLine {
  product: { category: string };
  qty: number;
  listPrice: Fen;
  /** After the discounts given by hand. */
  total: Fen;
  passThrough?: boolean | undefined;
}

export type CouponFault =
  | 'coupon_used'
  | 'coupon_expired'
  | 'coupon_not_yet_valid'
  | 'coupon_other_goods'
  | 'coupon_below_minimum';

const covers = ({ category }: CouponTerms, line: CouponLine) =>
  !line.passThrough && (category === null || line.product.category === category);

/** Why a coupon cannot be used on any order on this day. It is good through the end of its last. */
export function faultOnDay(
  coupon: Pick<Coupon, 'validFrom' | 'validTo' | 'redeemedOrderId'>,
  today: string,
): CouponFault | null {
  if (coupon.redeemedOrderId) return 'coupon_used';
  if (today > coupon.validTo) return 'coupon_expired';
  return today < coupon.validFrom ? 'coupon_not_yet_valid' : null;
}

/** Before discounts. A price typed above the list counts only as far as it is charged. */
const spendOn = ({ listPrice, qty, total }: CouponLine): Fen => Math.max(listPrice * qty, total);

/** Why a coupon does not fit these lines. */
export function faultOnLines(terms: CouponTerms, lines: readonly CouponLine[]): CouponFault | null {
  const covered = lines.filter((line) => covers(terms, line) && line.total > 0);
  if (covered.length === 0) return 'coupon_other_goods';
  return sum(covered.map(spendOn)) < terms.minSpend ? 'coupon_below_minimum' : null;
}

/** What the coupon takes off each line, and never more than is left to pay. */
export function couponShares(terms: CouponTerms, lines: readonly CouponLine[]): Fen[] {
  const fits = faultOnLines(terms, lines) === null;
  const amounts = lines.map((line) => (fits && covers(terms, line) ? line.total : 0));
  const worth =
    terms.type === 'fixed'
      ? terms.value
      : Math.min(percentOf(sum(amounts), terms.value), terms.cap ?? Infinity);
  return spread(Math.min(worth, sum(amounts)), amounts);
}

/** A customer's coupons for these lines: the best first, and of equals the one that ends sooner. */
export const rankCoupons = (
  coupons: readonly Coupon[],
  lines: readonly CouponLine[],
  today: string,
) =>
  coupons
    .map((coupon) => {
      const fault = faultOnDay(coupon, today) ?? faultOnLines(coupon, lines);
      return { coupon, fault, worth: fault ? 0 : sum(couponShares(coupon, lines)) };
    })
    .sort((a, b) => b.worth - a.worth || a.coupon.validTo.localeCompare(b.coupon.validTo));
