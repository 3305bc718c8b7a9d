import {
  api,
  can,
  toCart,
  type Cart,
  type CustomerCard,
  type OrderRequest,
  type Product,
} from '@phone-retail/core';
import { cardOf } from '@/areas/customers';
import { till, type Workplace } from '@/data';

async function customerOf(
  { cache, role }: Workplace,
  customerId: string | undefined,
): Promise<CustomerCard | undefined> {
  if (!customerId || !can(role, 'customers.view')) return undefined;
  const queued = till.outbox.entries.find(({ payload }) => payload.id === customerId);
  if (queued?.kind === 'customer') return cardOf(queued.payload);
  const cached = cache.of('customers').get(customerId);
  if (cached) return cached;
  const customer = await till.account.call(api.getCustomer, { customerId });
  return customer.erased ? undefined : customer;
}

/** The customer, with as much of the coupon and points as is still theirs to use. */
async function broughtTo(workplace: Workplace, { customerId, couponId, points }: OrderRequest) {
  const card = await customerOf(workplace, customerId);
  if (!card) return {};
  const { id, name, maskedPhone, member } = card;
  const [coupons, rule] = await Promise.all([
    couponId
      ? till.account.call(api.listCoupons, { customerId: id, status: 'issued', limit: 200 })
      : undefined,
    points ? till.account.call(api.getPointsRule, {}) : undefined,
  ]);
  return {
    customer: { id, name, maskedPhone, member },
    coupon: coupons?.items.find((coupon) => coupon.id === couponId),
    points: rule && {
      count: Math.max(0, Math.min(points ?? 0, card.points)),
      pointValue: rule.pointValue,
    },
  };
}

/** The cart of an order that is taken up again, from the cache as far as that goes. */
export async function cartOf(workplace: Workplace, request: OrderRequest): Promise<Cart> {
  const products = new Map<string, Product>();
  for (const { productId } of request.lines) {
    const cached = workplace.cache.of('products').get(productId);
    products.set(productId, cached ?? (await till.account.call(api.getProduct, { productId })));
  }
  return toCart(request, (id) => products.get(id) as Product, await broughtTo(workplace, request));
}
