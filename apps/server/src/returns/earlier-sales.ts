import {
  dayOf,
  isImei,
  Problem,
  unitCodeFault,
  type Api,
  type ParsedInputOf,
} from '@phone-retail/core';
import { holdProducts, type ProductRow } from '../catalog';
import { recordInHand } from '../payments';
import { found, newId, type Command } from '../platform';
import { entriesFor } from '../sales';
import { lockUnits, takeBack } from '../stock';
import { findRefund, insertRefund, payoutContextOf } from './refunds';

type Request = ParsedInputOf<Api['refundEarlierSale']>;

/** Puts the phone on file as one that has left, so that it comes back like any other. */
async function unitFor(
  command: Command,
  product: ProductRow,
  { imei: code, qty, storeId }: Request,
) {
  if (!code || qty !== 1) throw new Problem('unit_required');
  const fault = unitCodeFault(code);
  if (fault) throw new Problem(fault, { subject: code });

  const known = (await lockUnits(command, [code]))(code);
  if (known?.status === 'sold') throw new Problem('sold_in_system', { subject: code });
  if (known && known.productId !== product.id)
    throw new Problem('unit_wrong_product', { subject: code });
  if (known) return known.id;

  const id = newId();
  const codes = isImei(code) ? { imei: code, sn: null } : { imei: null, sn: code };
  command.db.insert('units', [
    {
      ...codes,
      imei2: null,
      id,
      productId: product.id,
      storeId,
      status: 'gone',
      reservedBy: null,
      cost: 0,
      receivedAt: command.now,
    },
  ]);
  command.db.insert('unitCodes', [{ code, unitId: id }]);
  return id;
}

/** There is no payment to draw on, so a manager hands the money back and vouches for it. */
export async function refundEarlierSale(command: Command, input: Request) {
  const { id = newId(), storeId, productId, qty, amount, faulty = false } = input;
  const { now, actor } = command;
  command.db.lockName(id);
  const repeated = await findRefund(command, id);
  if (repeated?.storeId === storeId) return repeated;

  const product = found((await holdProducts(command, [input])).get(productId));
  const unitId = product.serialTracked ? await unitFor(command, product, input) : null;
  const cost = product.service ? 0 : qty * (input.unitCost ?? product.cost);
  if (!product.service) {
    const cause = { reason: 'return', refId: id, happenedAt: now } as const;
    await takeBack(command, cause, [{ productId, storeId, unitId, qty, cost, faulty }]);
  }

  const imei = (unitId && input.imei) ?? null;
  const refund = insertRefund(
    command,
    {
      id,
      orderId: null,
      orderNumber: input.orderNumber ?? '',
      storeId,
      status: 'refunded',
      amount,
      reason: input.reason,
      requestedBy: actor.userId,
      approvalId: null,
      replacement: null,
      createdAt: now,
      grantedAt: now,
    },
    [{ orderLineId: null, name: product.name, imei, qty, faulty, amount }],
  );
  const money = { method: input.method, amount, reference: input.reference };
  refund.payouts.push(recordInHand(command, payoutContextOf(refund, now), money, 'out'));
  const place = { storeId, day: dayOf(now, actor.timeZone), salespersonId: actor.userId };
  const goods = [
    { productId, category: product.category, unitsBack: qty, refunded: amount, cost: -cost },
  ];
  command.db.insert('figureEntries', entriesFor(place, { goods, money: [money], isRefund: true }));
  command.changed('orders', id, storeId);
  return refund;
}
