import * as z from 'zod';
import { can, type Rights } from '../accounts/permissions';
import { restricted } from '../api/visibility';
import { sum, toBasisPoints, type Fen } from '../money';
import type { LinePrice } from './pricing';

/** What it takes to grant an order's discounts. */
export const DiscountNeed = z.object({
  /** The deepest cut, on a line or on the order, in hundredths of a percent, rounded up. */
  basisPoints: z.int(),
  belowFloor: z.boolean(),
});
export type DiscountNeed = z.output<typeof DiscountNeed>;

export const DiscountRequest = z.object({
  type: z.literal('discount'),
  number: z.string(),
  need: DiscountNeed,
  subtotal: z.int(),
  discount: z.int(),
  total: z.int(),
  note: z.string(),
  margin: restricted('cost.view', z.int()),
  lines: z.array(
    z.object({
      name: z.string(),
      imei: z.string().nullable(),
      qty: z.int(),
      listPrice: z.int(),
      gift: z.boolean(),
      total: z.int(),
    }),
  ),
});
export type DiscountRequest = z.output<typeof DiscountRequest>;

interface MeasuredLine extends LinePrice {
  listPrice: Fen;
  qty: number;
  gift?: boolean | undefined;
  passThrough?: boolean | undefined;
  product: { floorPrice: Fen | null; giftable: boolean };
}

/** Limits are whole basis points, so rounding a cut up compares it with them exactly. */
function cutInBasisPoints(off: bigint, list: bigint): number {
  return off <= 0n ? 0 : Number((off * 10_000n + list - 1n) / list);
}

const listAmount = (line: MeasuredLine) => line.listPrice * line.qty;

export function discountNeed(order: { lines: readonly MeasuredLine[] }): DiscountNeed {
  const lines = order.lines.filter((line) => !line.passThrough);
  const total = sum(lines.map((line) => line.total));
  // The order's discount scales every line by total / asked. Multiplying through by `asked` keeps
  // that exact, where the fen that `spread` rounds up could tip a line over the limit.
  const asked = BigInt(sum(lines.map((line) => line.total + line.orderShare)) || 1);
  const scaledList = (line: MeasuredLine) => BigInt(listAmount(line)) * asked;
  const scaledOff = (line: MeasuredLine) =>
    scaledList(line) - BigInt(line.total + line.orderShare) * BigInt(total);

  // A markup on one line does not pay for a discount on another.
  const orderOff = lines.map(scaledOff).reduce((all, off) => (off > 0n ? all + off : all), 0n);
  const orderList = BigInt(sum(lines.map(listAmount))) * asked;
  const sold = lines.filter((line) => !(line.gift && line.product.giftable));
  return {
    basisPoints: Math.max(
      cutInBasisPoints(orderOff, orderList),
      ...sold.map((line) => cutInBasisPoints(scaledOff(line), scaledList(line))),
    ),
    belowFloor: sold.some(
      (line) => line.total < Math.min(line.product.floorPrice ?? 0, line.listPrice) * line.qty,
    ),
  };
}

export type DiscountViolation = 'over_limit' | 'below_floor';

/** Why someone with these rights cannot grant the discounts alone. Empty if they can. */
export function discountViolations(need: DiscountNeed, rights: Rights): DiscountViolation[] {
  const violations: DiscountViolation[] = [];
  if (need.basisPoints > toBasisPoints(rights.maxDiscountPct)) violations.push('over_limit');
  if (need.belowFloor && !can(rights, 'discounts.approve')) violations.push('below_floor');
  return violations;
}

interface BoundLine {
  productId: string;
  qty: number;
  total: Fen;
  benefit?: Fen;
}

/** An approval binds to products, quantities and prices. Swapping a unit, a note or a coupon keeps it. */
export function sameTerms(a: readonly BoundLine[], b: readonly BoundLine[]): boolean {
  const terms = (lines: readonly BoundLine[]) =>
    lines
      .map(({ productId, qty, total, benefit = 0 }) => `${productId} ${qty} ${total + benefit}`)
      .sort();
  return terms(a).join() === terms(b).join();
}
