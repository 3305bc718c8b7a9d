import { awaitsPickup, codesOf, HOUR, Id, Problem } from '@phone-retail/core';
import { MOST_PIECES } from '@phone-retail/mall';
import { sql } from 'kysely';
import * as z from 'zod';
import { lockListedCustomer, type CustomerRow } from '../customers';
import { found, randomCode, type Work } from '../platform';
import {
  composeOrder,
  holdGoods,
  lockOrder,
  refuseViolations,
  storeOrder,
  voidPartPaid,
  withContents,
} from '../sales';
import type { Mall } from './settings';
import { published } from './shelf';

/** Orders waiting at once: of one customer, and in one store of all those whom nobody has vouched for. */
const MOST_WAITING = { ofCustomer: 2, ofStrangers: 5 };

export const PickupRequest = z.object({
  id: Id,
  productId: Id,
  storeId: Id,
  qty: z.coerce.number().int().min(1).max(MOST_PIECES).default(1),
});

async function assertRoom({ db }: Work, customer: CustomerRow, storeId: string): Promise<void> {
  db.lockName(`pickups ${storeId}`);
  const waiting = await db
    .from('orders')
    .select(['customerId', 'storeId'])
    .select(
      sql<boolean>`(select phone_verified from customers where company_id = orders.company_id and id = customer_id)`.as(
        'isVerified',
      ),
    )
    .where('paidAt', 'is', null)
    .where('channel', '=', 'mall')
    .where('heldUntil', 'is not', null)
    .execute();
  const own = waiting.filter(({ customerId }) => customerId === customer.id);
  const strangers = waiting.filter((order) => order.storeId === storeId && !order.isVerified);
  if (
    own.length >= MOST_WAITING.ofCustomer ||
    (!customer.phoneVerified && strangers.length >= MOST_WAITING.ofStrangers)
  )
    throw new Problem('too_many_pickups');
}

/** The free unit that has been in stock longest. */
async function spareUnitCode(
  { db }: Work,
  productId: string,
  storeId: string,
): Promise<string | undefined> {
  const unit = await db
    .from('units')
    .selectAll()
    .where('productId', '=', productId)
    .where('storeId', '=', storeId)
    .where('status', '=', sql.lit('in_stock'))
    .where('reservedBy', 'is', null)
    .orderBy('receivedAt')
    .limit(1)
    .executeTakeFirst();
  if (!unit) throw new Problem('short_stock');
  return codesOf(unit)[0];
}

/** The form brings the order's id, so that a double tap orders once. */
export async function orderForPickup(
  work: Work,
  mall: Mall,
  customerId: string,
  { id, productId, storeId, qty }: z.output<typeof PickupRequest>,
): Promise<void> {
  if (await lockOrder(work, id)) return;
  found(mall.stores.find((store) => store.id === storeId));
  const { serialTracked } = found(
    await published(work).select('serialTracked').where('id', '=', productId).executeTakeFirst(),
  );
  await assertRoom(work, await lockListedCustomer(work, customerId), storeId);

  const line = serialTracked
    ? { productId, qty: 1, imei: await spareUnitCode(work, productId, storeId) }
    : { productId, qty };
  const asked = {
    id,
    storeId,
    customerId,
    number: `M-${randomCode(6)}`,
    staffId: mall.savedBy,
    lines: [line],
  };
  const { order, goods } = await composeOrder(work, asked);
  refuseViolations(order, goods);
  order.channel = 'mall';
  order.status = 'awaiting_payment';
  holdGoods(work, order, mall.holdHours * HOUR);
  storeOrder(work, order);
}

export async function cancelPickup(work: Work, customerId: string, orderId: string): Promise<void> {
  const order = await lockOrder(work, orderId);
  if (order?.customerId !== customerId) throw new Problem('not_found');
  if (awaitsPickup(order)) voidPartPaid(work, order);
}

/** Their mall orders. What was bought at the counter under their number shows only once it is known to be theirs. */
export async function ordersOf(work: Work, { id: customerId, phoneVerified }: CustomerRow) {
  const rows = await work.db
    .from('orders')
    .selectAll()
    .where('customerId', '=', customerId)
    .where(sql<boolean>`(channel = 'mall' or (${phoneVerified} and paid_at is not null))`)
    .orderBy('createdAt', 'desc')
    .limit(20)
    .execute();
  return withContents(work, rows);
}
