import {
  amountDue,
  discountViolations,
  holdsMoney,
  isOpen,
  listPriceFor,
  Problem,
  sameTerms,
  type QueuedDraft,
  type QueuedSale,
} from '@phone-retail/core';
import { believedTime, vetAuthor, type Upload } from '../accounts';
import { createProduct, holdProducts } from '../catalog';
import { findCustomer, type CustomerRow } from '../customers';
import { findPayments, recordInHand } from '../payments';
import { newId, type Work } from '../platform';
import { allowForLateSale } from '../stocktakes';
import { completeSale } from './complete';
import { composeOrder } from './compose';
import { carryOverApproval, dropApproval } from './discount-approval';
import { worksAt } from './editing';
import type { Checkout } from './effects';
import { raiseFlags, type Concern } from './flags';
import type { Goods } from './goods';
import { lockOrder, storeOrder, type OpenedOrder } from './orders';
import { paymentContextOf } from './paying';

async function identifySeller(upload: Upload, queued: QueuedDraft) {
  const { salespersonId, storeId } = queued;
  const [{ userId, rights, allowed }, salespersonKnown] = await Promise.all([
    vetAuthor(upload, queued, 'sales.sell'),
    salespersonId === undefined || worksAt(upload, salespersonId, storeId),
  ]);
  return {
    staffId: userId,
    salespersonId: salespersonKnown ? salespersonId : userId,
    rights,
    allowed,
    salespersonKnown,
  };
}

/** A server restored from a backup may lack a product. It comes back archived, so its sale is flagged. */
async function reviveMissingProducts(work: Work, lines: QueuedSale['lines']): Promise<void> {
  const known = await holdProducts(work, lines);
  for (const { productId: id, name, listPrice, imei } of lines) {
    if (known.has(id)) continue;
    const fields = { id, name, sku: id, serialTracked: Boolean(imei), retailPrice: listPrice };
    known.set(id, await createProduct(work, { ...fields, active: false }));
  }
}

function priceConcerns(
  order: OpenedOrder,
  goods: Goods,
  customer: CustomerRow | undefined,
): Concern[] {
  return goods.lines.flatMap(({ product }, line): Concern[] => {
    const currentPrice = listPriceFor(product, customer);
    return currentPrice === order.lines[line]?.listPrice
      ? []
      : [{ kind: 'price_differs', line, currentPrice }];
  });
}

/** Undefined for a customer who was never sent, or has been erased. */
async function knownCustomerId(work: Work, { customerId }: QueuedDraft) {
  const customer = customerId ? await findCustomer(work, customerId) : undefined;
  return customer?.listed ? customer.id : undefined;
}

/** The device names its own list prices, so equal terms alone do not vouch for them. */
function pricedAlike(earlier: OpenedOrder, order: OpenedOrder): boolean {
  return (
    sameTerms(earlier.lines, order.lines) &&
    order.lines.every(({ listPrice }, line) => listPrice === earlier.lines[line]?.listPrice)
  );
}

/** Whether the server's order can become this sale: it is open, and holds no one else's money. */
function continues(order: OpenedOrder, sale: QueuedSale): boolean {
  const others = order.payments.filter(({ id }) => !sale.payments.some((own) => own.id === id));
  return order.storeId === sale.storeId && isOpen(order.status) && !holdsMoney(others);
}

/** Cash taken is never dropped: the sale is booked as its receipt shows it, and doubts are flagged. */
export async function uploadSale(upload: Upload, { effects }: Checkout, sale: QueuedSale) {
  const { rights, allowed, salespersonKnown, ...seller } = await identifySeller(upload, sale);
  const onFile = await lockOrder(upload, sale.id);
  const booked = await findPayments(
    upload,
    sale.payments.map(({ id }) => id),
  );
  const unbooked = sale.payments.filter(({ id }) => !booked.some((payment) => payment.id === id));
  if (booked[0] && unbooked.length === 0) return { orderId: booked[0].subjectId };

  const earlier = onFile && continues(onFile, sale) ? onFile : undefined;
  const conflicts = onFile !== earlier;
  await reviveMissingProducts(upload, sale.lines);
  const soldAt = believedTime(upload, sale.deviceTime);
  const paidAt = soldAt ?? upload.now;
  await allowForLateSale(upload, { storeId: sale.storeId, happenedAt: paidAt, lines: sale.lines });
  const customerId = await knownCustomerId(upload, sale);
  const asked = { ...sale, ...seller, customerId, id: conflicts ? newId() : sale.id };
  const { order, goods, customer, need } = await composeOrder(upload, asked, earlier);
  order.deviceTime = new Date(sale.deviceTime).toISOString();
  order.createdAt = earlier?.createdAt ?? paidAt;
  for (const cash of unbooked)
    order.payments.push(recordInHand(upload, paymentContextOf(order, paidAt), cash));
  if (amountDue(order) !== 0) throw new Problem('payment_mismatch');

  const concerns: Concern[] = [];
  if (!earlier || !pricedAlike(earlier, order))
    concerns.push(...priceConcerns(order, goods, customer));
  if ((await carryOverApproval(upload, order, earlier)) !== 'granted') {
    dropApproval(upload, order);
    concerns.push(...discountViolations(need, rights).map((kind) => ({ kind })));
  }
  if (!allowed || !salespersonKnown) concerns.push({ kind: 'seller_not_allowed' });
  if (sale.customerId && !customerId) concerns.push({ kind: 'customer_unknown' });
  if (!soldAt) concerns.push({ kind: 'device_time' });
  if (conflicts) concerns.push({ kind: 'order_conflict' });

  raiseFlags(upload, order, concerns);
  await completeSale(upload, order, { paidAt, timeZone: upload.actor.timeZone, effects, goods });
  return { orderId: order.id };
}

export async function uploadDraft(upload: Upload, draft: QueuedDraft) {
  const { staffId, salespersonId, allowed } = await identifySeller(upload, draft);
  // No money is at stake, and a draft may replace an order that someone else has readied.
  if (!allowed) throw new Problem('forbidden');
  const earlier = await lockOrder(upload, draft.id);
  if (earlier && earlier.storeId !== draft.storeId) throw new Problem('forbidden');

  const overtaken =
    earlier &&
    (!isOpen(earlier.status) ||
      holdsMoney(earlier.payments) ||
      Date.parse(earlier.updatedAt) > Date.parse(draft.deviceTime));
  if (!overtaken) {
    const customerId = await knownCustomerId(upload, draft);
    const { order } = await composeOrder(
      upload,
      { ...draft, staffId, salespersonId, customerId },
      earlier,
    );
    await carryOverApproval(upload, order, earlier);
    // Dated by the device, so that its next edit of this draft does not count as overtaken.
    storeOrder(upload, order, believedTime(upload, draft.deviceTime) ?? upload.now);
  }
  return { orderId: draft.id };
}
