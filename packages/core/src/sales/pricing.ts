import { percentOf, spread, sum, type Fen } from '../money';

/** A line as the till asks for it, beside the price list's price. */
export interface LineTerms {
  listPrice: Fen;
  qty: number;
  /** A typed price. Below the list price it is a discount like any other. */
  unitPrice?: Fen | undefined;
  lineDiscount?: Fen | undefined;
  discountPct?: number | undefined;
  gift?: boolean | undefined;
  /** Money collected for someone else, which is not the shop's to discount. */
  passThrough?: boolean | undefined;
}

export interface LinePrice {
  /** The list price, or a typed one above it. */
  unitPrice: Fen;
  lineDiscount: Fen;
  /** This line's part of the order's discount. */
  orderShare: Fen;
  /** What the customer really pays for this line. */
  total: Fen;
}

export interface OrderPrice<Line = LineTerms> {
  lines: (Omit<Line, keyof LinePrice> & LinePrice)[];
  subtotal: Fen;
  /** All that is taken off: the lines' discounts and the order's. */
  discount: Fen;
  orderDiscount: Fen;
  total: Fen;
}

/** The shop's own part of a line's total. */
export const ownTotal = (line: { total: Fen; passThrough?: boolean | undefined }): Fen =>
  line.passThrough ? 0 : line.total;

const unitPriceOf = (line: LineTerms) => Math.max(line.listPrice, line.unitPrice ?? 0);

function askedAmount(line: LineTerms): Fen {
  if (line.passThrough) return unitPriceOf(line) * line.qty;
  if (line.gift) return 0;
  const gross = (line.unitPrice ?? line.listPrice) * line.qty;
  return Math.max(0, gross - percentOf(gross, line.discountPct ?? 0) - (line.lineDiscount ?? 0));
}

/** Prices an order, the same on the till and on the server. A final total can only lower it. */
export function priceOrder<Line extends LineTerms>(
  terms: readonly Line[],
  finalTotal?: Fen,
): OrderPrice<Line> {
  const asked = terms.map(askedAmount);
  const own = terms.map((line, index) => (line.passThrough ? 0 : (asked[index] ?? 0)));
  const orderDiscount = Math.min(sum(own), Math.max(0, sum(asked) - (finalTotal ?? Infinity)));
  const total = sum(asked) - orderDiscount;
  const shares = spread(orderDiscount, own);

  const lines = terms.map((line, index) => {
    const unitPrice = unitPriceOf(line);
    const amount = asked[index] ?? 0;
    const orderShare = shares[index] ?? 0;
    const lineDiscount = unitPrice * line.qty - amount;
    return { ...line, unitPrice, lineDiscount, orderShare, total: amount - orderShare };
  });
  const subtotal = sum(lines.map((line) => line.unitPrice * line.qty));
  return { lines, subtotal, discount: subtotal - total, orderDiscount, total };
}
