import { sql } from 'kysely';
import { NO_COMPANY } from './database/database';
import type { Services } from './services';
import { startWorker } from './worker';

/** Durable background work for one company. It may run twice, and is retried if it throws. */
export interface Job<Payload> {
  name: string;
  run(services: Services, companyId: string, payload: Payload): Promise<void>;
}

/** Housekeeping for one company. */
export type Chore = (services: Services, companyId: string) => Promise<void>;

// 19:17 UTC is the small hours in China. A server that was off then catches up when it starts.
const CRONTAB = '17 19 * * * chores ?fill=1d';

export async function listCompanyIds({ database }: Services): Promise<string[]> {
  const { rows } = await database.transaction(NO_COMPANY, (db) =>
    sql<{ id: string }>`select id from company_directory()`.execute(db),
  );
  return rows.map((row) => row.id);
}

export async function runForEachCompany(services: Services, chores: readonly Chore[]) {
  for (const companyId of await listCompanyIds(services)) {
    for (const chore of chores) await chore(services, companyId);
  }
}

/** Starts the worker. Its own tables are the owner's; the jobs use the application's role. */
export function startJobs(
  services: Services,
  options: { databaseUrl: string; jobs: readonly Job<never>[]; chores: readonly Chore[] },
) {
  const tasks = options.jobs.map((job) => {
    const task = (envelope: unknown) => {
      const { companyId, payload } = envelope as { companyId: string; payload: never };
      return job.run(services, companyId, payload);
    };
    return [job.name, task] as const;
  });

  async function chores() {
    await services.database.aside((db) =>
      db
        .remove('rateCounts')
        .where('endsAt', '<', sql<string>`now()`)
        .execute(),
    );
    await runForEachCompany(services, options.chores);
  }

  return startWorker(services, {
    databaseUrl: options.databaseUrl,
    tasks: { ...Object.fromEntries(tasks), chores },
    crontab: CRONTAB,
  });
}
