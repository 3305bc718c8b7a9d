import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from '../logger';
import { PipelinedConnection } from './connection';
import { Db } from './db';
import { Disk, isOutage } from './outage';
import { openPool } from './pool';

/** Requests and jobs run as this role, which owns nothing and cannot bypass row-level security. */
export const APP_ROLE = 'phone_retail_app';

/** For the few questions that come before a company is known. It sees no company's rows. */
export const NO_COMPANY = '00000000-0000-0000-0000-000000000000';

const POOL_SIZE = 16;
const SIDE_POOL_SIZE = 2;
const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 5;

function toSafeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError(`${text} is not a safe integer`);
  return value;
}

/** Rows come back in the API's own terms: numbers, ISO instants and plain days. */
function apiTypes() {
  const { builtins } = pg.types;
  const types = new pg.TypeOverrides();
  types.setTypeParser(builtins.INT8, toSafeInteger);
  types.setTypeParser(builtins.NUMERIC, Number);
  types.setTypeParser(builtins.DATE, (day) => day);
  types.setTypeParser(builtins.TIMESTAMPTZ, (instant) => new Date(instant).toISOString());
  return types;
}

type Task<Result> = (db: Db) => Promise<Result>;

export class Database {
  readonly disk: Disk;
  private readonly pool: pg.Pool;
  private readonly sidePool: pg.Pool;

  /** `dir` is where the database is stored, if that is on this machine. */
  constructor(url: string, log: Logger, dir?: string) {
    const options = {
      setUp: `set role ${APP_ROLE}; set jit = off; set timezone = 'UTC'; set random_page_cost = 1.1`,
      idleTimeoutMillis: 300_000,
      pipeline: true,
      types: apiTypes(),
    };
    this.disk = new Disk(dir);
    this.pool = openPool(url, log, { ...options, max: POOL_SIZE });
    this.sidePool = openPool(url, log, { ...options, max: SIDE_POOL_SIZE });
  }

  /** Runs `work` in one transaction that sees only this company, again if it meets a deadlock. */
  async transaction<Result>(companyId: string, work: Task<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.attempt(this.pool, companyId, work);
      } catch (error) {
        const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
        if (!deadlocked || attempt === DEADLOCK_TRIES) throw error;
        await sleep(Math.random() * 20 * attempt);
      }
    }
  }

  /** A brief transaction of no company, for a caller who may already hold the last connection. */
  aside<Result>(work: Task<Result>): Promise<Result> {
    return this.attempt(this.sidePool, NO_COMPANY, work);
  }

  async close(): Promise<void> {
    await Promise.all([this.pool.end(), this.sidePool.end()]);
  }

  private async attempt<Result>(pool: pg.Pool, companyId: string, work: Task<Result>) {
    const client = await pool.connect().catch((error: unknown) => {
      throw this.disk.explain(error);
    });
    const connection = new PipelinedConnection(client);
    let lost = false;
    const onLost = () => (lost = true);
    client.on('error', onLost);
    try {
      connection.send('begin');
      connection.send("select set_config('app.company_id', $1, true)", [companyId]);
      const result = await work(new Db(connection, companyId));
      await connection.commit();
      return result;
    } catch (error) {
      await connection.rollBack().catch(onLost);
      lost ||= isOutage(error);
      throw lost ? this.disk.explain(error) : error;
    } finally {
      client.off('error', onLost);
      client.release(lost);
    }
  }
}
