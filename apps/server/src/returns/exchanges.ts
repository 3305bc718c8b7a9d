import {
  listPriceFor,
  priceExchange,
  type LineRequest,
  type RefundLine,
  type Replacement,
} from '@phone-retail/core';
import { companyTimeZone } from '../accounts';
import { holdProducts } from '../catalog';
import { findCustomer } from '../customers';
import { recordCredit } from '../payments';
import { found, newId, type Work } from '../platform';
import {
  composeOrder,
  paymentContextOf,
  refuseViolations,
  settleOrHold,
  type OpenedOrder,
  type SaleEffect,
} from '../sales';
import type { OpenedRefund } from './refunds';

async function buyerOf(work: Work, { customerId }: OpenedOrder) {
  const customer = customerId ? await findCustomer(work, customerId) : undefined;
  return customer?.listed ? customer : undefined;
}

export async function priceReplacement(
  work: Work,
  order: OpenedOrder,
  returned: readonly RefundLine[],
  asked: readonly LineRequest[],
): Promise<Replacement> {
  const products = await holdProducts(work, asked);
  const buyer = await buyerOf(work, order);
  const back = returned.map(({ orderLineId, qty, amount }) => ({
    sold: found(order.lines.find(({ id }) => id === orderLineId)),
    qty,
    amount,
  }));
  const wanted = asked.map((line) => {
    const product = found(products.get(line.productId));
    return {
      ...line,
      product,
      passThrough: product.passThrough,
      listPrice: listPriceFor(product, buyer),
    };
  });
  const { total, need, lines } = priceExchange(back, wanted);
  return { orderId: newId(), total, need, lines };
}

/** The new order, not yet stored. It is refused if its goods are not free to sell. */
export async function composeReplacement(
  work: Work,
  sale: OpenedOrder,
  staffId: string,
  { orderId, lines }: Replacement,
) {
  const { storeId, salespersonId } = sale;
  // The first sale's salesperson bears its refund, so they get what replaces it.
  const composed = await composeOrder(work, {
    id: orderId,
    storeId,
    staffId,
    salespersonId,
    customerId: (await buyerOf(work, sale))?.id,
    lines,
    // It carries over wholesale prices, which not everyone may see.
    channel: sale.channel === 'wholesale' ? 'wholesale' : 'till',
  });
  refuseViolations(composed.order, composed.goods);
  return composed;
}

/** The credit pays toward the new order. If more is due, that is taken like any part payment. */
export async function sellReplacement(
  work: Work,
  effects: readonly SaleEffect[],
  refund: OpenedRefund,
  { order, goods }: Awaited<ReturnType<typeof composeReplacement>>,
): Promise<void> {
  order.status = 'awaiting_payment';
  order.payments = refund.payouts
    .filter(({ method }) => method === 'exchange')
    .map((credit) => recordCredit(work, paymentContextOf(order, work.now), credit));
  await settleOrHold(work, order, {
    paidAt: work.now,
    timeZone: await companyTimeZone(work),
    effects,
    goods,
  });
}
