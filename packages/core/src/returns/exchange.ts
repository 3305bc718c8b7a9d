import * as z from 'zod';
import { can, type Rights } from '../accounts/permissions';
import { Id } from '../api/fields';
import { spread, sum, type Fen } from '../money';
import { DiscountNeed, discountNeed, discountViolations } from '../sales/discounts';
import { priceOrder, type LineTerms } from '../sales/pricing';

/** The new goods of an exchange, at the prices that were asked for and approved. */
export const Replacement = z.object({
  orderId: Id,
  total: z.int(),
  need: DiscountNeed,
  lines: z.array(
    z.object({
      productId: Id,
      name: z.string(),
      imei: z.string().nullable(),
      qty: z.int(),
      gift: z.boolean(),
      listPrice: z.int(),
      unitPrice: z.int(),
      lineDiscount: z.int(),
      total: z.int(),
    }),
  ),
});
export type Replacement = z.output<typeof Replacement>;

/** Pieces of a sold line that are coming back, and what they were paid. */
export interface ComingBack {
  sold: { productId: string; listPrice: Fen; unitPrice: Fen };
  qty: number;
  amount: Fen;
}

export interface WantedInstead extends LineTerms {
  product: { id: string; name: string; floorPrice: Fen | null; giftable: boolean };
  imei?: string | null | undefined;
}

/**
 * Prices the new goods of an exchange. A piece that replaces one of the same product carries over the
 * price paid, which needs nobody's leave again. Any other is priced as in a sale.
 */
export function priceExchange(back: readonly ComingBack[], wanted: readonly WantedInstead[]) {
  const unmatched = back.map((returned) => ({ ...returned }));
  const carried: WantedInstead[] = [];
  const bought: WantedInstead[] = [];

  for (const line of wanted) {
    let qtyLeft = line.qty;
    for (const returned of unmatched) {
      const qty = returned.sold.productId === line.product.id ? Math.min(qtyLeft, returned.qty) : 0;
      if (qty === 0) continue;
      const [paid = 0] = spread(returned.amount, [qty, returned.qty - qty]);
      const { listPrice, unitPrice } = returned.sold;
      const lineDiscount = Math.max(0, unitPrice * qty - paid);
      carried.push({
        product: line.product,
        imei: line.imei,
        qty,
        listPrice,
        unitPrice,
        lineDiscount,
      });
      returned.qty -= qty;
      returned.amount -= paid;
      qtyLeft -= qty;
    }
    if (qtyLeft > 0) bought.push({ ...line, qty: qtyLeft });
  }

  const { lines, total } = priceOrder([...carried, ...bought]);
  return {
    total,
    /** What the customer pays, or below zero gets back. */
    difference: total - sum(back.map(({ amount }) => amount)),
    need: discountNeed(priceOrder(bought)),
    lines: lines.map(
      ({ product, imei = null, qty, gift = false, listPrice, unitPrice, lineDiscount, total }) => ({
        productId: product.id,
        name: product.name,
        imei,
        qty,
        gift,
        listPrice,
        unitPrice,
        lineDiscount,
        total,
      }),
    ),
  };
}

/** Whether someone may grant a refund alone, with any discount on the goods that replace it. */
export const mayGrant = (rights: Rights, replacement: Pick<Replacement, 'need'> | null): boolean =>
  can(rights, 'refunds.approve') &&
  (!replacement || discountViolations(replacement.need, rights).length === 0);
