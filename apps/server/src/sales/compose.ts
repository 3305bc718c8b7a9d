import {
  discountNeed,
  MAX_FEN,
  priceOrder,
  Problem,
  type Fen,
  type LineRequest,
  type OrderRequest,
} from '@phone-retail/core';
import { found, newId, randomCode, type Work } from '../platform';
import { lockGoods } from './goods';
import { releaseGoods } from './holds';
import type { OpenedOrder } from './orders';
import type { LineRow } from './tables';

export interface Composition extends OrderRequest {
  id: string;
  storeId: string;
  staffId: string;
  number?: string | undefined;
  acceptShortStock?: boolean | undefined;
  /** Only a sale made offline brings the name and list price from its receipt. */
  lines: (LineRequest & { name?: string; listPrice?: Fen })[];
}

/** Prices a request into a draft, in place of an earlier state of the order, with its goods locked. */
export async function composeOrder(work: Work, asked: Composition, earlier?: OpenedOrder) {
  if (earlier) releaseGoods(work, earlier);
  const goods = await lockGoods(work, asked, asked.lines);
  const terms = asked.lines.map((line, index) => {
    const facts = found(goods.lines[index]);
    return { ...line, ...facts, listPrice: line.listPrice ?? facts.product.retailPrice };
  });
  const price = priceOrder(terms, asked.finalTotal);
  if (price.subtotal > MAX_FEN) throw new Problem('amount_too_large');

  const lines = price.lines.map((line): LineRow => ({
    id: newId(),
    productId: line.productId,
    name: line.name ?? line.product.name,
    category: line.product.category,
    qty: line.qty,
    gift: line.gift ?? false,
    listPrice: line.listPrice,
    unitPrice: line.unitPrice,
    lineDiscount: line.lineDiscount,
    orderShare: line.orderShare,
    total: line.total,
    ...line.binding,
  }));
  const order: OpenedOrder = {
    id: asked.id,
    // A device's prefix has four characters, so the server's own numbers never meet a till's.
    number: asked.number ?? earlier?.number ?? `W-${randomCode(8)}`,
    storeId: asked.storeId,
    status: 'draft',
    revision: (earlier?.revision ?? 0) + 1,
    staffId: asked.staffId,
    salespersonId: asked.salespersonId ?? asked.staffId,
    note: asked.note ?? '',
    subtotal: price.subtotal,
    discount: price.discount,
    orderDiscount: price.orderDiscount,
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
  return { order, goods, need: discountNeed(price) };
}
