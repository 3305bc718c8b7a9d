import { QUEUE_FORMAT, type CountEntry, type Stocktake } from '@phone-retail/core';
import { useRef } from 'react';
import { newId, till, useWorkplace } from '@/data';

const BATCH_SIZE = 200;

/** The batches that the server has neither taken nor refused. */
export const waitingCounts = (stocktakeId: string) =>
  till.outbox.entries.filter(
    ({ kind, payload, refusal, deliveredAt }) =>
      kind === 'count' && payload.stocktakeId === stocktakeId && !refusal && !deliveredAt,
  );

/**
 * Puts counts in the device's queue. They join the batch that is still waiting, so that an hour's
 * offline scanning does not leave thousands of items ahead of the next sale.
 */
export function useCountQueue({ id: stocktakeId, number, storeId }: Stocktake) {
  const { company, userId: authorId } = useWorkplace();
  const batch = useRef<{ id: string; entries: CountEntry[] } | null>(null);

  return async function queue(entries: CountEntry[]): Promise<void> {
    const last = batch.current;
    const isWaiting = waitingCounts(stocktakeId).some(
      ({ payload }) => payload.id === last?.id && payload.authorId === authorId,
    );
    batch.current =
      last && isWaiting && last.entries.length < BATCH_SIZE
        ? { id: last.id, entries: [...last.entries, ...entries] }
        : { id: newId(), entries };

    const about = { stocktakeId, number, storeId, authorId, deviceTime: till.now() };
    const payload = { format: QUEUE_FORMAT, ...about, ...batch.current } as const;
    try {
      await till.outbox.queue(company.code, { kind: 'count', payload });
    } catch (error) {
      // The counter will scan these again, so they must not go out with the next ones.
      batch.current = null;
      throw error;
    }
  };
}
