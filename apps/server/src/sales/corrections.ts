import {
  isInHand,
  Problem,
  type Api,
  type OrderChange,
  type ParsedInputOf,
} from '@phone-retail/core';
import { getPointsRule, lockListedCustomer } from '../customers';
import { restateInHand } from '../payments';
import { found, newId, type Command } from '../platform';
import { pointsFor } from './compose';
import { worksAt } from './editing';
import { restating, type Checkout } from './effects';
import { closeFlagsOf } from './flags';
import { getOrder } from './lookups';
import { lockOwnOrder, storeOrder, type OpenedOrder } from './orders';
import { rebind } from './rebinding';

type Change<Kind> = OrderChange & { kind: Kind };

async function changeSalesperson(
  command: Command,
  order: OpenedOrder,
  { salespersonId }: Change<'salesperson'>,
) {
  if (!(await worksAt(command, salespersonId, order.storeId)))
    throw new Problem('salesperson_unknown');
  const nameOf = async (userId: string) =>
    (
      await command.db
        .from('users')
        .select('name')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow()
    ).name;
  const before = await nameOf(order.salespersonId);
  storeOrder(command, Object.assign(order, { salespersonId }));
  return { before, after: await nameOf(salespersonId) };
}

async function changeCustomer(command: Command, order: OpenedOrder, asked: Change<'customer'>) {
  // They were that customer's to spend.
  if (order.couponId ?? order.pointsSpent > 0) throw new Problem('not_correctable');
  const customerId = asked.customerId && (await lockListedCustomer(command, asked.customerId)).id;
  const pointsEarned = customerId ? pointsFor(order, await getPointsRule(command)) : 0;
  const before = order.customerId ?? '';
  storeOrder(command, Object.assign(order, { customerId, pointsEarned }));
  return { before, after: customerId ?? '' };
}

async function changeUnit(
  command: Command,
  order: OpenedOrder,
  { orderLineId, imei }: Change<'unit'>,
) {
  const line = found(order.lines.find(({ id }) => id === orderLineId));
  const refunds = command.db
    .from('refunds')
    .select('id')
    .where('orderId', '=', order.id)
    .where('status', '<>', 'rejected');
  const returned = await command.db
    .from('refundLines')
    .select('refundId')
    .where('refundId', 'in', refunds)
    .where('orderLineId', '=', line.id)
    .executeTakeFirst();
  if (returned) throw new Problem('not_correctable');

  const before = line.imei ?? '';
  if (!line.unitId) closeFlagsOf(command, order, line.id, command.actor.userId);
  await rebind(command, order, line, imei);
  return { before, after: line.imei ?? '' };
}

async function changePayment(
  command: Command,
  order: OpenedOrder,
  { paymentId, ...stated }: Change<'payment'>,
) {
  const payment = found(order.payments.find(({ id }) => id === paymentId));
  if (!isInHand(payment.method)) throw new Problem('not_correctable');
  const before = payment.reference ?? '';
  Object.assign(payment, await restateInHand(command, payment, stated));
  storeOrder(command, order);
  return { before, after: payment.reference ?? '' };
}

function applyChange(command: Command, order: OpenedOrder, change: OrderChange) {
  switch (change.kind) {
    case 'salesperson':
      return changeSalesperson(command, order, change);
    case 'customer':
      return changeCustomer(command, order, change);
    case 'unit':
      return changeUnit(command, order, change);
    case 'payment':
      return changePayment(command, order, change);
  }
}

export async function correctOrder(
  command: Command,
  { effects }: Checkout,
  { orderId, change, reason }: ParsedInputOf<Api['correctOrder']>,
) {
  const order = await lockOwnOrder(command, orderId);
  if (!order.paidAt) throw new Problem('not_correctable');
  const outcome = await restating(command, effects, order, () =>
    applyChange(command, order, change),
  );
  command.db.insert('corrections', [
    {
      ...outcome,
      id: newId(),
      orderId,
      kind: change.kind,
      reason,
      correctedBy: command.actor.userId,
      at: command.now,
    },
  ]);
  return order;
}

export async function listCorrections(command: Command, { orderId }: { orderId: string }) {
  await getOrder(command, { orderId });
  const items = await command.db
    .from('corrections')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('id')
    .execute();
  return { items, nextCursor: null };
}
