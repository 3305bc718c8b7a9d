import type { Api, ParsedInputOf } from '@phone-retail/core';
import { anyOf, found, newestFirst, readPage, type Command, type Work } from '../platform';
import type { AdjustmentRow } from './tables';

const allAdjustments = ({ db }: Work) => db.from('adjustments').selectAll();

export const findAdjustment = (work: Work, id: string): Promise<AdjustmentRow | undefined> =>
  allAdjustments(work).where('id', '=', id).executeTakeFirst();

/** By name, so that two copies of the request that creates it take turns as well. */
export function lockAdjustment(work: Work, id: string) {
  work.db.lockName(id);
  return findAdjustment(work, id);
}

export function insertAdjustment(work: Work, row: AdjustmentRow): AdjustmentRow {
  work.db.insert('adjustments', [{ ...row, lines: JSON.stringify(row.lines) }]);
  work.changed('adjustments', row.id, row.storeId);
  return row;
}

export function updateAdjustment(
  work: Work,
  adjustment: AdjustmentRow,
  changes: Partial<Pick<AdjustmentRow, 'status' | 'value' | 'postedAt'>>,
): void {
  Object.assign(adjustment, changes);
  work.db.send(work.db.update('adjustments').set(changes).where('id', '=', adjustment.id));
  work.changed('adjustments', adjustment.id, adjustment.storeId);
}

export async function getAdjustment(command: Command, { adjustmentId }: { adjustmentId: string }) {
  const adjustment = found(await findAdjustment(command, adjustmentId));
  command.stores.require(adjustment.storeId);
  return adjustment;
}

export function listAdjustments(command: Command, input: ParsedInputOf<Api['listAdjustments']>) {
  const storeIds = command.stores.covering(input.storeId);
  let query = allAdjustments(command).where('storeId', '=', anyOf(storeIds));
  if (input.status) query = query.where('status', '=', input.status);
  return readPage(query, newestFirst('createdAt'), input);
}
