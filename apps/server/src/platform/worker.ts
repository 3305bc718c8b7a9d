import { SECOND } from '@phone-retail/core';
import { Logger, run, type Runner, type Task } from 'graphile-worker';
import { setTimeout as sleep } from 'node:timers/promises';
import { openPool } from './database/pool';
import type { Services } from './services';

const CONCURRENCY = 8;
const TEND_EVERY = 5 * SECOND;
const FINISH_WITHIN = 10 * SECOND;

/**
 * Turns the queue's locks into leases: this server renews those of the jobs that it is running, and
 * frees any that nobody has renewed. The queue alone would leave a dead server's jobs for four hours.
 */
const TEND_LEASES = `
  with renewed as (
    update graphile_worker._private_jobs set locked_at = now()
    where id = any($1) and locked_at is not null
  )
  update graphile_worker._private_jobs set locked_at = null, locked_by = null
  where locked_at < now() - interval '30 seconds' and id <> all($1)`;

/** Runs the queue's tasks, alongside any other servers, until it is stopped. */
export async function startWorker(
  { log }: Services,
  options: { databaseUrl: string; tasks: Record<string, Task>; crontab: string },
) {
  const pgPool = openPool(options.databaseUrl, log, { max: CONCURRENCY });

  const running = new Set<string>();
  const leased =
    (task: Task): Task =>
    async (payload, helpers) => {
      running.add(helpers.job.id);
      try {
        await task(payload, helpers);
      } finally {
        running.delete(helpers.job.id);
      }
    };

  let runner: Runner | undefined;
  async function startRunner() {
    runner = await run({
      pgPool,
      taskList: Object.fromEntries(
        Object.entries(options.tasks).map(([name, task]) => [name, leased(task)]),
      ),
      crontab: options.crontab,
      concurrency: CONCURRENCY,
      pollInterval: SECOND,
      noHandleSignals: true,
      // Only batches are retried. Otherwise a job that ends during an outage ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new Logger(() => (level: string, message) => {
        log[level === 'error' ? 'error' : 'debug'](message);
      }),
    });
    // It gives up after a long outage, and is then started again.
    void runner.promise.catch(report).finally(() => (runner = undefined));
  }

  const report = (error: unknown) => log.warn({ err: error }, 'could not tend the job queue');
  const stopping = new AbortController();
  async function tend() {
    while (await sleep(TEND_EVERY, true, { signal: stopping.signal }).catch(() => false)) {
      await pgPool.query(TEND_LEASES, [[...running]]).catch(report);
      if (!runner && !stopping.signal.aborted) await startRunner().catch(report);
    }
  }

  await startRunner();
  const tending = tend();
  return {
    /** A job that takes longer than a few seconds more is left to another server, or the next start. */
    async stop() {
      stopping.abort();
      const finished = tending.then(() => runner?.stop()).finally(() => pgPool.end());
      await Promise.race([finished.catch(report), sleep(FINISH_WITHIN, null, { ref: false })]);
    },
  };
}
