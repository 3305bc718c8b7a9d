import type { DestinationAddress } from '@phone-retail/core';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import {
  createLogger,
  Database,
  NO_COMPANY,
  systemClock,
  Vault,
  type Clock,
  type Db,
} from '../platform';
import { withConnection } from '../postgres';
import { seriesOf } from './copies';

export interface BackupOptions {
  databaseUrl: string;
  masterKey: Buffer;
  dataDir: string;
  /** The operator's. */
  destinations: readonly DestinationAddress[];
  openSignup: boolean;
  logLevel: string;
  clock?: Clock;
}

/** Backups have connections of their own, since they also run before the server and after it. */
export function openBackups(options: BackupOptions) {
  const log = createLogger(options.logLevel);
  const database = new Database(options.databaseUrl, log);
  return {
    ...options,
    log,
    clock: options.clock ?? systemClock,
    vault: new Vault(options.masterKey),
    series: seriesOf(options.masterKey),
    /** A transaction on the server's own rows. */
    inBooks: <Result>(task: (db: Db) => Promise<Result>) => database.transaction(NO_COMPANY, task),
    close: () => database.close(),
  };
}

export type Backups = ReturnType<typeof openBackups>;

/** Lends the name of a file for a copy in passing. One left by a crash is written over next time. */
export function withWorkFile<Result>(
  dataDir: string,
  purpose: string,
  task: (file: string) => Promise<Result>,
): Promise<Result> {
  const file = join(dataDir, `${purpose}.unfinished`);
  return task(file).finally(() => rm(file, { force: true }));
}

const LOCKS = { backup: 7_220_101, drill: 7_220_102 };

/** A machine that loses power closes no socket, and would otherwise keep its lock for two hours. */
const NOTICE_A_DEAD_HOLDER =
  'set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3';

/** Runs a task that only one server may run at a time. Gives undefined if it skipped its turn. */
export function alone<Result>(
  { databaseUrl }: Backups,
  lock: keyof typeof LOCKS,
  whenTaken: 'wait' | 'skip',
  task: () => Promise<Result>,
): Promise<Result | undefined> {
  const take =
    whenTaken === 'wait'
      ? 'select true as taken from pg_advisory_lock($1)'
      : 'select pg_try_advisory_lock($1) as taken';
  return withConnection(databaseUrl, async (client) => {
    await client.query(NOTICE_A_DEAD_HOLDER);
    const { rows } = await client.query<{ taken: boolean }>(take, [LOCKS[lock]]);
    return rows[0]?.taken ? task() : undefined;
  });
}
