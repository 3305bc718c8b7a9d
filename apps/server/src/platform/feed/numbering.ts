import { SECOND } from '@phone-retail/core';
import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { broadcast } from '../broadcasts';
import { NO_COMPANY } from '../database/database';
import type { Change, Services } from '../services';
import { gistOf } from './cable';

const BATCH_EVERY = 20;
// For changes left by a crash, or written by another process.
const SWEEP_EVERY = 2 * SECOND;

export const parseChanges = (row: { records: string }) => JSON.parse(row.records) as Change[];

/**
 * Numbers a company's committed changes. Doing it after their commits means that numbers appear in
 * order with no gaps, and that no sale waits for the counter.
 */
function numberChanges(services: Services, companyId: string): Promise<void> {
  return services.database.transaction(companyId, async (db) => {
    // A statement of its own, so that the next one sees all that the lock's last holder numbered.
    db.send(db.from('feeds').select('seq').forUpdate());
    const { rows } = await sql<{ records: string }>`
      with fresh as (
        select id, row_number() over (order by id) as place from changes
        where company_id = ${companyId} and seq is null
      ), counter as (
        update feeds set seq = seq + (select count(*) from fresh) where company_id = ${companyId}
        returning seq - (select count(*) from fresh) as before
      )
      update changes set seq = before + place from fresh, counter
      where company_id = ${companyId} and changes.id = fresh.id and changes.seq is null
      returning records`.execute(db);
    const gist = gistOf(rows.flatMap(parseChanges));
    if (gist.length > 0) broadcast({ services, db }, 'numbered', companyId, gist);
  });
}

/** Numbers changes as they commit, and tells every server of each batch. */
export function startNumbering(services: Services) {
  const waiting = new Set<string>();
  let running: Promise<void> | undefined;
  const report = (error: unknown) => services.log.warn({ err: error }, 'could not number changes');

  async function drain() {
    while (waiting.size > 0) {
      await sleep(BATCH_EVERY);
      for (const companyId of [...waiting]) {
        waiting.delete(companyId);
        await numberChanges(services, companyId).catch(report);
      }
    }
    running = undefined;
  }

  function wake(companyId: string) {
    waiting.add(companyId);
    running ??= drain();
  }

  async function sweep() {
    const { rows } = await services.database.transaction(NO_COMPANY, (db) =>
      sql<{ id: string }>`select companies_with_unnumbered_changes() as id`.execute(db),
    );
    for (const { id } of rows) wake(id);
  }

  let sweeping = Promise.resolve();
  const timer = setInterval(() => {
    sweeping = sweep().catch(report);
  }, SWEEP_EVERY);
  services.events.on('committed', wake);
  return {
    async stop() {
      clearInterval(timer);
      services.events.off('committed', wake);
      await sweeping;
      await running;
    },
  };
}
