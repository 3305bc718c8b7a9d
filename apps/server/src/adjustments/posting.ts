import {
  ADJUSTMENT_MOVES,
  Problem,
  sum,
  type CostedItem,
  type MovementReason,
  type PickedLine,
  type Pile,
} from '@phone-retail/core';
import { anyOf, type Work } from '../platform';
import { bringIn, pickGoods, unitsAmong, updateUnits, type Movement } from '../stock';
import { updateAdjustment } from './adjustments';
import type { AdjustmentRow } from './tables';

const WAYS_TO_BE_LOST: readonly MovementReason[] = ['adjustment', 'stocktake', 'transfer_out'];

/** A unit that went back to its supplier has to be received again, so that it is owed for again. */
async function refuseUnlessLost({ db }: Work, items: readonly CostedItem[]) {
  const departures = await db
    .from('stockMovements')
    .distinctOn('unitId')
    .select(['unitId', 'reason'])
    .where('unitId', '=', anyOf(items.flatMap(({ unitId }) => unitId ?? [])))
    .where('qty', '<', 0)
    .orderBy('unitId')
    .orderBy('id', 'desc')
    .execute();
  const sentBack = departures.find(({ reason }) => !WAYS_TO_BE_LOST.includes(reason));
  if (!sentBack) return;
  const subject = items.find(({ unitId }) => unitId === sentBack.unitId)?.codes[0];
  throw new Problem('unit_not_lost', { subject });
}

export async function pickForAdjustment(
  work: Work,
  { storeId, kind }: Pick<AdjustmentRow, 'storeId' | 'kind'>,
  lines: readonly PickedLine[],
) {
  const pile = ADJUSTMENT_MOVES[kind].from;
  const items = await pickGoods(work, { storeId, pile }, lines);
  if (pile === 'gone') await refuseUnlessLost(work, items);
  return items;
}

export const valueOf = (items: readonly CostedItem[]) => sum(items.map(({ value }) => value));

export async function post(work: Work, adjustment: AdjustmentRow, items: readonly CostedItem[]) {
  const { id: refId, storeId } = adjustment;
  const { from, to } = ADJUSTMENT_MOVES[adjustment.kind];
  const movementsOf = (pile: Pile, sign: 1 | -1): Movement[] =>
    pile === 'gone'
      ? []
      : items.map(({ productId, unitId, qty, value }) => ({
          productId,
          storeId,
          unitId,
          qty: sign * qty,
          value: sign * value,
          faulty: pile === 'faulty',
        }));

  updateUnits(work, unitsAmong(items, storeId), { status: to, storeId });
  await bringIn(work, { reason: 'adjustment', refId, happenedAt: work.now }, [
    ...movementsOf(from, -1),
    ...movementsOf(to, 1),
  ]);
  updateAdjustment(work, adjustment, {
    status: 'posted',
    value: valueOf(items),
    postedAt: work.now,
  });
}
