import { LIMITS } from '../api/fields';
import type { Product } from '../catalog/api';
import type { Coupon } from '../coupons/coupon';
import type { CustomerCard } from '../customers/customer';
import type { Fen } from '../money';
import { applyBenefits, listPriceFor, type Benefits } from './benefits';
import type { OrderRequest } from './order';
import { priceOrder, type LineTerms } from './pricing';

/** All that a cart keeps of a product. It is saved on the device, so it holds no cost. */
export type CartProduct = Pick<
  Product,
  | 'id'
  | 'name'
  | 'serialTracked'
  | 'service'
  | 'passThrough'
  | 'giftable'
  | 'floorPrice'
  | 'category'
  | 'retailPrice'
  | 'memberPrice'
>;

export type CartCustomer = Pick<CustomerCard, 'id' | 'name' | 'maskedPhone' | 'member'>;

export interface CartLine extends LineTerms {
  key: number;
  product: CartProduct;
  imei: string | null;
  refId?: string | null | undefined;
}

export interface Cart {
  lines: CartLine[];
  finalTotal?: Fen | undefined;
  salespersonId?: string | undefined;
  customer?: CartCustomer | undefined;
  coupon?: Coupon | undefined;
  points?: Benefits['points'];
  note: string;
}

export const EMPTY_CART: Cart = { lines: [], note: '' };

export type LineEdit = Partial<Omit<CartLine, 'key' | 'product' | 'listPrice' | 'passThrough'>>;

export type CartAction =
  | { type: 'add'; product: CartProduct; imei?: string | undefined }
  | { type: 'add_business'; product: CartProduct; unitPrice: Fen; refId: string }
  | { type: 'edit_line'; key: number; edit: LineEdit }
  | { type: 'remove_line'; key: number }
  | { type: 'edit_order'; edit: Partial<Omit<Cart, 'lines' | 'customer'>> }
  | { type: 'set_customer'; customer: CartCustomer | undefined };

/** The price after the discounts given by hand, which is what a limit and a coupon are held against. */
export const priceByHand = (cart: Cart) => priceOrder(cart.lines, cart.finalTotal);

export const priceCart = (cart: Cart) => applyBenefits(priceByHand(cart), cart);

export const lacksUnit = (line: CartLine): boolean =>
  line.product.serialTracked && line.imei === null;

export const isOnePiece = (line: CartLine): boolean =>
  line.product.serialTracked || Boolean(line.refId);

const isPlain = (line: CartLine) =>
  !line.refId &&
  !line.gift &&
  line.unitPrice === undefined &&
  !line.lineDiscount &&
  !line.discountPct;

function toCartProduct(product: CartProduct): CartProduct {
  const { id, name, category, serialTracked, service, passThrough, giftable } = product;
  const { retailPrice, memberPrice, floorPrice } = product;
  return {
    id,
    name,
    category,
    serialTracked,
    service,
    passThrough,
    giftable,
    retailPrice,
    memberPrice,
    floorPrice,
  };
}

function edited(lines: CartLine[], key: number, edit: LineEdit): CartLine[] {
  return lines.map((line) => {
    if (line.key !== key) return line;
    const qty = isOnePiece(line) ? 1 : Math.min(edit.qty ?? line.qty, LIMITS.qty);
    return { ...line, ...edit, qty };
  });
}

const newLine = ({ lines, customer }: Cart, product: CartProduct): CartLine => ({
  key: Math.max(0, ...lines.map((line) => line.key)) + 1,
  product: toCartProduct(product),
  listPrice: listPriceFor(product, customer),
  passThrough: product.passThrough,
  qty: 1,
  imei: null,
});

function added(cart: Cart, { product, imei }: Extract<CartAction, { type: 'add' }>): CartLine[] {
  const { lines } = cart;
  if (imei && lines.some((line) => line.imei === imei)) return lines;

  const ofProduct = lines.filter((line) => line.product.id === product.id);
  const joined = product.serialTracked ? ofProduct.find(lacksUnit) : ofProduct.find(isPlain);
  if (joined) return edited(lines, joined.key, { qty: joined.qty + 1, imei: imei ?? null });

  return [...lines, { ...newLine(cart, product), imei: imei ?? null }];
}

/** A typed total was agreed for the lines as they were, so a change in their price drops it. */
function withLines(cart: Cart, lines: CartLine[]): Cart {
  const samePrice = priceOrder(lines).total === priceOrder(cart.lines).total;
  return { ...cart, lines, finalTotal: samePrice ? cart.finalTotal : undefined };
}

/** The coupon and points were the last customer's. */
function withCustomer(cart: Cart, customer: CartCustomer | undefined): Cart {
  const lines = cart.lines.map((line) => ({
    ...line,
    listPrice: listPriceFor(line.product, customer),
  }));
  return { ...withLines(cart, lines), customer, coupon: undefined, points: undefined };
}

export function reduceCart(cart: Cart, action: CartAction): Cart {
  switch (action.type) {
    case 'add':
      return withLines(cart, added(cart, action));
    case 'add_business': {
      const { product, unitPrice, refId } = action;
      return withLines(cart, [...cart.lines, { ...newLine(cart, product), unitPrice, refId }]);
    }
    case 'edit_line':
      return withLines(cart, edited(cart.lines, action.key, action.edit));
    case 'remove_line':
      return withLines(
        cart,
        cart.lines.filter((line) => line.key !== action.key),
      );
    case 'set_customer':
      return withCustomer(cart, action.customer);
    case 'edit_order':
      return { ...cart, ...action.edit };
  }
}

export function toOrderRequest(cart: Cart): OrderRequest {
  const { lines, finalTotal, salespersonId, customer, coupon, note } = cart;
  const { couponDiscount, pointsSpent } = priceCart(cart);
  return {
    lines: lines.map(
      ({ product, qty, imei, unitPrice, lineDiscount, discountPct, gift, refId }) => ({
        productId: product.id,
        qty,
        imei,
        unitPrice,
        lineDiscount,
        discountPct,
        gift,
        refId,
      }),
    ),
    finalTotal,
    salespersonId,
    customerId: customer?.id,
    // A coupon that no longer fits stays in the cart, which says why, and is not asked for.
    couponId: couponDiscount > 0 ? coupon?.id : undefined,
    points: pointsSpent > 0 ? pointsSpent : undefined,
    note,
  };
}

/** The cart of a parked order, at today's list prices. */
export function toCart(
  request: OrderRequest,
  productOf: (id: string) => Product,
  brought: Pick<Cart, 'customer' | 'coupon' | 'points'> = {},
): Cart {
  const lines = request.lines.map(({ productId, imei, unitPrice, ...terms }, index): CartLine => {
    const product = productOf(productId);
    const { qty, lineDiscount, discountPct, gift, refId } = terms;
    const line = { qty, unitPrice, lineDiscount, discountPct, gift, refId, imei: imei ?? null };
    return {
      ...line,
      key: index + 1,
      product: toCartProduct(product),
      listPrice: listPriceFor(product, brought.customer),
      passThrough: product.passThrough,
    };
  });
  return {
    ...brought,
    lines,
    finalTotal: request.finalTotal,
    salespersonId: request.salespersonId,
    note: request.note ?? '',
  };
}

const distinct = (amounts: Fen[]) => [...new Set(amounts)];

/** 抹零: the total without its fen, its odd yuan, and its odd tens. */
export const roundedDownTotals = (total: Fen): Fen[] =>
  distinct([100, 1000, 10_000].map((step) => total - (total % step))).filter(
    (rounded) => rounded > 0 && rounded < total,
  );

/** What a customer is likely to hand over: the exact amount, or the next round sum in notes. */
export const likelyTenders = (due: Fen): Fen[] =>
  distinct([1, 1000, 10_000].map((step) => Math.ceil(due / step) * step));
