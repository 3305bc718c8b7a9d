import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from '../logger';
import { PipelinedConnection } from './connection';
import { Db } from './db';

/** Requests and jobs run as this role, which owns nothing and cannot bypass row-level security. */
export const APP_ROLE = 'phone_retail_app';

/** For the few questions that come before a company is known. It sees no company's rows. */
export const NO_COMPANY = '00000000-0000-0000-0000-000000000000';

const POOL_SIZE = 16;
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

export class Database {
  private readonly pool: pg.Pool;

  constructor(url: string, log: Logger) {
    this.pool = new pg.Pool({
      connectionString: url,
      options: `-c role=${APP_ROLE} -c jit=off -c timezone=UTC -c random_page_cost=1.1`,
      max: POOL_SIZE,
      connectionTimeoutMillis: 10_000,
      idleTimeoutMillis: 300_000,
      pipeline: true,
      types: apiTypes(),
    });
    this.pool.on('error', (error) => log.warn({ err: error }, 'lost an idle database connection'));
    // A connection lost during a transaction fails its queries, which is report enough.
    this.pool.on('connect', (client) => client.on('error', () => undefined));
  }

  /** Runs `work` in one transaction that sees only this company, again if it meets a deadlock. */
  async transaction<Result>(companyId: string, work: (db: Db) => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.attempt(companyId, work);
      } catch (error) {
        const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
        if (!deadlocked || attempt === DEADLOCK_TRIES) throw error;
        await sleep(Math.random() * 20 * attempt);
      }
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  private async attempt<Result>(companyId: string, work: (db: Db) => Promise<Result>) {
    const client = await this.pool.connect();
    const connection = new PipelinedConnection(client);
    let broken = false;
    try {
      connection.send('begin');
      connection.send("select set_config('app.company_id', $1, true)", [companyId]);
      const result = await work(new Db(connection, companyId));
      await connection.commit();
      return result;
    } catch (error) {
      await connection.rollBack().catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }
}
