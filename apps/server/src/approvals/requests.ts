import type { Approval } from '@phone-retail/core';
import { newId, type Work } from '../platform';
import { announceJob } from './robots';

type Request = Pick<Approval, 'refId' | 'storeId' | 'requesterId' | 'detail'>;

export const findApproval = ({ db }: Work, id: string): Promise<Approval | undefined> =>
  db.from('approvals').selectAll().where('id', '=', id).executeTakeFirst();

/** Returns the request's id. The caller holds the lock on what it is about, as for all below. */
export function requestApproval(work: Work, request: Request): string {
  const id = newId();
  work.db.insert('approvals', [
    {
      ...request,
      id,
      type: request.detail.type,
      status: 'pending',
      approverId: null,
      note: '',
      at: work.now,
      decidedAt: null,
    },
  ]);
  work.changed('approvals', id, request.storeId);
  work.enqueue(announceJob, { id, status: 'pending' });
  return id;
}

/** Does nothing to a request that has been decided. */
export function withdrawApproval(work: Work, id: string, storeId: string): void {
  work.db.send(
    work.db
      .update('approvals')
      .set({ status: 'withdrawn', decidedAt: work.now })
      .where('id', '=', id)
      .where('status', '=', 'pending'),
  );
  work.changed('approvals', id, storeId);
}
