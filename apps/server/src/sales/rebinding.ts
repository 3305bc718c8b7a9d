import { Problem, unitViolation } from '@phone-retail/core';
import type { Command } from '../platform';
import { handOver, lockUnits, takeBack } from '../stock';
import { bindingTo } from './goods';
import { storeOrder, type OpenedOrder } from './orders';
import type { LineRow } from './tables';

/**
 * Gives a paid line the unit that really left, from whichever of the manager's stores has it booked.
 * The unit that it named before is on the shelf again.
 */
export async function rebind(command: Command, order: OpenedOrder, line: LineRow, code: string) {
  const unit = (await lockUnits(command, [code]))(code);
  if (!unit) throw new Problem('unit_unknown', { subject: code });
  if (unit.productId !== line.productId) throw new Problem('unit_wrong_product', { subject: code });
  const storeId = command.stores.has(unit.storeId) ? unit.storeId : order.storeId;
  const violation =
    line.qty === 1 ? unitViolation(unit, { storeId, orderId: order.id }) : 'unit_required';
  if (violation) throw new Problem(violation, { subject: code });

  const sale = { refId: order.id, happenedAt: order.paidAt ?? command.now };
  const { productId, unitId, cost } = line;
  if (unitId) {
    const mistaken = { productId, unitId, cost, storeId: order.storeId, qty: 1, faulty: false };
    await takeBack(command, { ...sale, reason: 'sale_correction' }, [mistaken]);
  }
  Object.assign(line, bindingTo(unit));
  storeOrder(command, order);
  handOver(command, sale, [{ productId, storeId, unitId: unit.id, qty: 1, cost: unit.cost }]);
}
