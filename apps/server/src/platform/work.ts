import { Problem, type Topic } from '@phone-retail/core';
import { sql } from 'kysely';
import type { Db } from './database/db';
import type { Job } from './jobs';
import type { Change, Services } from './services';

/** One transaction in one company, with the feed rows and jobs that commit or vanish with it. */
export interface Work {
  db: Db;
  companyId: string;
  /** The injected clock's time when the transaction began. */
  now: string;
  services: Services;
  changed(topic: Topic, id: string, storeId?: string): void;
  /** With a `key`, this replaces the job's waiting run under the same key. */
  enqueue<Payload>(job: Job<Payload>, payload: Payload, when?: JobTiming): void;
}

interface JobTiming {
  delayMs?: number;
  key?: string;
}

/** In place of an id: too many records changed to name them, so devices load theirs afresh. */
export const ALL_RECORDS = '*';
const MAX_NAMED_CHANGES = 5000;

export async function runWork<Result>(
  services: Services,
  companyId: string,
  task: (work: Work) => Result | Promise<Result>,
): Promise<Result> {
  const changes = new Map<string, Change>();

  const result = await services.database.transaction(companyId, async (db) => {
    changes.clear();
    const outcome = await task({
      db,
      companyId,
      services,
      now: services.clock.now().toISOString(),
      changed(topic, recordId, storeId) {
        const id = changes.size < MAX_NAMED_CHANGES ? recordId : ALL_RECORDS;
        changes.set(`${topic}${id}${storeId}`, { topic, id, storeId });
      },
      enqueue(job, payload, { delayMs = 0, key } = {}) {
        const call = sql`enqueue_job(${job.name}, ${JSON.stringify(payload)}, ${delayMs}, ${key})`;
        db.send(db.selectNoFrom(call.as('queued')));
      },
    });
    if (changes.size > 0) {
      db.insert('changes', [{ seq: null, records: JSON.stringify([...changes.values()]) }]);
    }
    return outcome;
  });

  if (changes.size > 0) services.events.emit('committed', companyId);
  return result;
}

/** A record that is missing and one that belongs to another company look the same. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Problem('not_found');
  return row;
}
