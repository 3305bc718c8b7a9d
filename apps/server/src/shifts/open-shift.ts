import {
  can,
  drawerOf,
  isInHand,
  Problem,
  sum,
  type Api,
  type DrawerEntry,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { after, newId, type Command, type Work } from '../platform';
import { readPeriods } from './periods';

/** The running shift, as it would be if it closed now. */
export async function readOpenShift(work: Work, { storeId }: { storeId: string }) {
  const [last, { pendingPayments }] = await Promise.all([
    work.db
      .from('shifts')
      .select(['number', 'closedAt'])
      .where('storeId', '=', storeId)
      .orderBy('number', 'desc')
      .limit(1)
      .executeTakeFirst(),
    work.db
      .from('payments')
      .select((eb) => eb.fn.countAll<number>().as('pendingPayments'))
      .where('status', '=', sql.lit('pending'))
      .where('storeId', '=', storeId)
      .where('direction', '=', 'in')
      .executeTakeFirstOrThrow(),
  ]);
  const period = {
    number: (last?.number ?? 0) + 1,
    openedAt: last?.closedAt ?? null,
    // Shifts must follow one another even if the clock is set back.
    closedAt: last && last.closedAt >= work.now ? after(last.closedAt, 1) : work.now,
  };
  const { money, ...drawer } = (await readPeriods(work, storeId, [period]))(period.number);
  const handEntries = money.filter(({ method }) => isInHand(method));
  return {
    storeId,
    ...period,
    ...drawer,
    takings: money.map((row) => ({ ...row, late: 0 })),
    revision: drawer.entries.length + sum(handEntries.map(({ entryCount }) => entryCount)),
    pendingPayments,
  };
}

type RunningShift = Awaited<ReturnType<typeof readOpenShift>>;

/** Writes to a store's shifts take turns. A sale never takes this lock. */
export const lockShifts = ({ db }: Work, storeId: string): void => db.lockName(`shifts ${storeId}`);

export function lockOpenShift(work: Work, storeId: string): Promise<RunningShift> {
  lockShifts(work, storeId);
  return readOpenShift(work, { storeId });
}

const isRecorded = async ({ db }: Work, storeId: string, id: string) =>
  Boolean(
    await db
      .from('drawerEntries')
      .select('id')
      .where('id', '=', id)
      .where('storeId', '=', storeId)
      .executeTakeFirst(),
  );

function addEntry(
  command: Command,
  { storeId, number: shiftNumber, entries }: RunningShift,
  entry: Omit<DrawerEntry, 'madeBy' | 'at'>,
) {
  const { db, actor, now: at } = command;
  const position = entries.length;
  db.insert('drawerEntries', [
    { ...entry, storeId, shiftNumber, position, madeBy: actor.userId, at },
  ]);
  command.changed('shifts', storeId, storeId);
  return readOpenShift(command, { storeId });
}

export async function setShiftFloat(command: Command, input: ParsedInputOf<Api['setShiftFloat']>) {
  const { id = newId(), storeId, amount } = input;
  const shift = await lockOpenShift(command, storeId);
  if (await isRecorded(command, storeId, id)) return shift;
  if (shift.number !== input.number) throw new Problem('shift_closed');
  if (drawerOf(shift).isFloatStated && !can(command.actor, 'sales.correct'))
    throw new Problem('float_already_set');
  return addEntry(command, shift, { id, kind: 'float', amount, reason: '' });
}

export async function moveCash(command: Command, input: ParsedInputOf<Api['moveCash']>) {
  const { id = newId(), storeId, ...move } = input;
  const shift = await lockOpenShift(command, storeId);
  if (await isRecorded(command, storeId, id)) return shift;
  return addEntry(command, shift, { id, ...move });
}
