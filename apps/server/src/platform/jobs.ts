import { sql } from 'kysely';
import pg from 'pg';
import { NO_COMPANY } from './database/database';
import type { Services } from './services';

/** Durable background work for one company. It may run twice, and is retried if it throws. */
export interface Job<Payload> {
  name: string;
  run(services: Services, companyId: string, payload: Payload): Promise<void>;
}

/** Housekeeping for one company. */
export type Chore = (services: Services, companyId: string) => Promise<void>;

const CONCURRENCY = 8;
// 19:17 UTC is the small hours in China. A server that was off then catches up when it starts.
const CRONTAB = '17 19 * * * chores ?fill=1d';

export async function listCompanyIds({ database }: Services): Promise<string[]> {
  const { rows } = await database.transaction(NO_COMPANY, (db) =>
    sql<{ id: string }>`select id from company_directory()`.execute(db),
  );
  return rows.map((row) => row.id);
}

/** The worker's own pool would drop its error handlers before its connections have closed. */
function workerPool({ log }: Services, connectionString: string): pg.Pool {
  const pool = new pg.Pool({ connectionString, max: CONCURRENCY });
  const report = (error: Error) => log.warn({ err: error }, 'job connection lost');
  return pool.on('error', report).on('connect', (client) => client.on('error', report));
}

export async function runForEachCompany(services: Services, chores: readonly Chore[]) {
  for (const companyId of await listCompanyIds(services)) {
    for (const chore of chores) await chore(services, companyId);
  }
}

/** Starts the worker. Its own tables are the owner's; the jobs use the application's role. */
export async function startJobs(
  services: Services,
  options: { databaseUrl: string; jobs: readonly Job<never>[]; chores: readonly Chore[] },
) {
  const { run, Logger } = await import('graphile-worker');
  const tasks = options.jobs.map((job) => {
    const task = (envelope: unknown) => {
      const { companyId, payload } = envelope as { companyId: string; payload: never };
      return job.run(services, companyId, payload);
    };
    return [job.name, task] as const;
  });

  const chores = () => runForEachCompany(services, options.chores);

  const pgPool = workerPool(services, options.databaseUrl);
  const worker = await run({
    pgPool,
    taskList: { ...Object.fromEntries(tasks), chores },
    crontab: CRONTAB,
    concurrency: CONCURRENCY,
    pollInterval: 1000,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      services.log[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
  return { stop: () => worker.stop().finally(() => pgPool.end()) };
}
