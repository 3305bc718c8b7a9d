import {
  applyBenefits,
  discountNeed,
  faultOnLines,
  listPriceFor,
  pointsEarnedOn,
  MAX_FEN,
  ownTotal,
  priceOrder,
  Problem,
  sum,
  type Fen,
  type LineRequest,
  type Order,
  type OrderRequest,
  type PointsRule,
} from '@phone-retail/core';
import { found, newId, randomCode, type Work } from '../platform';
import { lockBenefits } from './benefits';
import { lockGoods } from './goods';
import { releaseGoods } from './holds';
import type { OpenedOrder } from './orders';
import type { LineRow } from './tables';

/** What only the server's own channels may say of an order. */
export interface OwnTerms {
  channel?: Order['channel'];
  /** A sale made offline brings the names and list prices of its receipt, and wholesale its prices. */
  lines: (LineRequest & { name?: string; listPrice?: Fen })[];
}

export interface Composition extends Omit<OrderRequest, 'lines'>, OwnTerms {
  id: string;
  storeId: string;
  staffId: string;
  number?: string | undefined;
  acceptShortStock?: boolean | undefined;
}

/** Wholesale earns none, and nor does money collected for a carrier. */
export const pointsFor = (
  { channel, lines }: Pick<OpenedOrder, 'channel' | 'lines'>,
  rule: PointsRule,
): number => (channel === 'wholesale' ? 0 : pointsEarnedOn(sum(lines.map(ownTotal)), rule));

/** Prices a request into a draft, in place of an earlier state of the order, with its goods locked. */
export async function composeOrder(work: Work, asked: Composition, earlier?: OpenedOrder) {
  const benefits = await lockBenefits(work, asked);
  if (earlier) releaseGoods(work, earlier);
  const goods = await lockGoods(work, asked, asked.lines);
  const terms = asked.lines.map((line, index) => {
    const facts = found(goods.lines[index]);
    return {
      ...line,
      ...facts,
      passThrough: facts.product.service && facts.product.passThrough,
      listPrice: line.listPrice ?? listPriceFor(facts.product, benefits?.customer),
    };
  });
  const byHand = priceOrder(terms, asked.finalTotal);
  if (byHand.subtotal > MAX_FEN) throw new Problem('amount_too_large');
  const fault = benefits?.coupon && faultOnLines(benefits.coupon, byHand.lines);
  if (fault) throw new Problem(fault);
  const price = applyBenefits(byHand, benefits ?? {});

  const lines = price.lines.map((line): LineRow => ({
    id: newId(),
    productId: line.productId,
    name: line.name ?? line.product.name,
    category: line.product.category,
    qty: line.qty,
    gift: line.gift ?? false,
    passThrough: line.passThrough,
    refId: line.refId ?? null,
    listPrice: line.listPrice,
    unitPrice: line.unitPrice,
    lineDiscount: line.lineDiscount,
    orderShare: line.orderShare,
    benefit: line.benefit,
    total: line.total,
    ...line.binding,
  }));
  const channel = asked.channel ?? earlier?.channel ?? 'till';
  const order: OpenedOrder = {
    id: asked.id,
    // A device's prefix has four characters, so the server's own numbers never meet a till's.
    number: asked.number ?? earlier?.number ?? `W-${randomCode(8)}`,
    storeId: asked.storeId,
    status: 'draft',
    channel,
    revision: (earlier?.revision ?? 0) + 1,
    staffId: asked.staffId,
    salespersonId: asked.salespersonId ?? asked.staffId,
    customerId: benefits?.customer.id ?? null,
    couponId: benefits?.coupon?.id ?? null,
    note: asked.note ?? '',
    subtotal: price.subtotal,
    discount: price.discount,
    orderDiscount: price.orderDiscount,
    couponDiscount: price.couponDiscount,
    pointsDiscount: price.pointsDiscount,
    pointsSpent: price.pointsSpent,
    pointsEarned: benefits ? pointsFor({ channel, lines }, benefits.rule) : 0,
    total: price.total,
    approvalId: earlier?.approvalId ?? null,
    invoiceStatus: 'none',
    acceptsShortStock: asked.acceptShortStock ?? false,
    heldUntil: null,
    deviceTime: null,
    createdAt: earlier?.createdAt ?? work.now,
    updatedAt: work.now,
    paidAt: null,
    lines,
    payments: earlier?.payments ?? [],
    stored: earlier !== undefined,
  };
  return { order, goods, customer: benefits?.customer, need: discountNeed(byHand) };
}
