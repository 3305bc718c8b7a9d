import { can, Problem, type Api, type ClosedShift, type ParsedInputOf } from '@phone-retail/core';
import { anyOf, found, newestFirst, readPage, type Command, type Work } from '../platform';
import { readPeriods } from './periods';
import type { ShiftRow } from './tables';

async function withContents(
  work: Work,
  storeId: string,
  rows: readonly ShiftRow[],
): Promise<ClosedShift[]> {
  const ids = anyOf(rows.map(({ id }) => id));
  const [contentsOf, allCounts, totals] = await Promise.all([
    readPeriods(work, storeId, rows),
    work.db
      .from('shiftCounts')
      .selectAll()
      .where('shiftId', '=', ids)
      .orderBy('position')
      .execute(),
    work.db.from('shiftTotals').selectAll().where('shiftId', '=', ids).execute(),
  ]);
  return rows.map((row) => {
    const { money, ...drawer } = contentsOf(row.number);
    const counts = allCounts.filter(({ shiftId }) => shiftId === row.id);
    const takings = money.map(({ method, received, refunded }) => {
      const atClosing = totals.find((total) => total.shiftId === row.id && total.method === method);
      return { method, received, refunded, late: received - refunded - (atClosing?.net ?? 0) };
    });
    const earlierCounts = counts.slice(0, -1);
    return { ...row, ...drawer, takings, count: found(counts.at(-1)), earlierCounts };
  });
}

export const findShiftRow = ({ db }: Work, id: string) =>
  db.from('shifts').selectAll().where('id', '=', id).executeTakeFirst();

export const readShift = async (work: Work, row: ShiftRow) =>
  found((await withContents(work, row.storeId, [row]))[0]);

// A count gives the takings away, so others' shifts are for those who may see takings or correct counts.
const seesEveryShift = ({ actor }: Command) =>
  can(actor, 'sales.takings') || can(actor, 'sales.correct');

export async function getShift(command: Command, { shiftId }: { shiftId: string }) {
  const row = found(await findShiftRow(command, shiftId));
  command.stores.require(row.storeId);
  if (!seesEveryShift(command) && row.closedBy !== command.actor.userId)
    throw new Problem('forbidden');
  return readShift(command, row);
}

export async function listShifts(command: Command, input: ParsedInputOf<Api['listShifts']>) {
  let query = command.db.from('shifts').selectAll().where('storeId', '=', input.storeId);
  if (!seesEveryShift(command)) query = query.where('closedBy', '=', command.actor.userId);
  const page = await readPage(query, newestFirst('closedAt'), input);
  return { ...page, items: await withContents(command, input.storeId, page.items) };
}
