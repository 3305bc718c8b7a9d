import { netOf, Problem, type Api, type ParsedInputOf, type ShiftCount } from '@phone-retail/core';
import { found, newId, type Command } from '../platform';
import { findShiftRow, getShift, readShift } from './closed-shifts';
import { lockOpenShift, lockShifts } from './open-shift';
import type { ShiftRow } from './tables';

function addCount(
  command: Command,
  shift: ShiftRow,
  count: Omit<ShiftCount, 'madeBy' | 'at'> & { position: number },
) {
  const { db, actor, now: at } = command;
  db.insert('shiftCounts', [{ ...count, shiftId: shift.id, madeBy: actor.userId, at }]);
  command.changed('shifts', shift.id, shift.storeId);
  return readShift(command, shift);
}

export async function closeShift(command: Command, input: ParsedInputOf<Api['closeShift']>) {
  const { id = newId(), storeId, number, revision, ...count } = input;
  const open = await lockOpenShift(command, storeId);
  if (await findShiftRow(command, id)) return getShift(command, { shiftId: id });
  if (open.number !== number) throw new Problem('shift_closed');
  if (revision !== undefined && revision !== open.revision) throw new Problem('drawer_changed');

  const { openedAt, closedAt, takings } = open;
  const shift = { id, storeId, number, openedAt, closedAt, closedBy: command.actor.userId };
  command.db.insert('shifts', [shift]);
  command.db.insert(
    'shiftTotals',
    takings.map((row) => ({ shiftId: id, method: row.method, net: netOf(row) })),
  );
  return addCount(command, shift, { ...count, id: newId(), position: 0 });
}

export async function correctShiftCount(
  command: Command,
  { id = newId(), shiftId, ...count }: ParsedInputOf<Api['correctShiftCount']>,
) {
  const row = found(await findShiftRow(command, shiftId));
  command.stores.require(row.storeId);
  lockShifts(command, row.storeId);
  const shift = await readShift(command, row);
  const counts = [...shift.earlierCounts, shift.count];
  if (counts.some((made) => made.id === id)) return shift;
  return addCount(command, row, { ...count, id, position: counts.length });
}
