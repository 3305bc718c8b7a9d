import { SECOND } from '@phone-retail/core';
import pg from 'pg';
import type { Logger } from '../logger';

/**
 * A machine that loses power closes no socket. Without these, PostgreSQL would keep the locks of
 * its open transactions for two hours.
 */
const NOTICE_A_DEAD_SERVER = `
  set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 3; set tcp_keepalives_count = 3;
  set tcp_user_timeout = 20000`;

export const connectionSettings = (connectionString: string): pg.ClientConfig => ({
  connectionString,
  connectionTimeoutMillis: 10 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
});

/** Tells one run of PostgreSQL from the next, and a primary from the standby that replaced it. */
export async function identifyPostgres(client: pg.ClientBase): Promise<string> {
  const { rows } = await client.query<{ started: string }>(
    'select extract(epoch from pg_postmaster_start_time())::text as started',
  );
  return String(rows[0]?.started);
}

const reportedByItsQueries = () => undefined;

export class Pool extends pg.Pool {
  private readonly postgresOf: Map<pg.ClientBase, string>;

  /** `setUp` is SQL for each new connection. As start-up options, the URL could override it. */
  constructor(url: string, log: Logger, { setUp = '', ...config }: PoolOptions) {
    const postgresOf = new Map<pg.ClientBase, string>();
    async function onConnect(client: pg.ClientBase) {
      client.on('error', reportedByItsQueries);
      await client.query(`${NOTICE_A_DEAD_SERVER}; ${setUp}`);
      postgresOf.set(client, await identifyPostgres(client));
    }
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it; its types lag.
    super({ ...connectionSettings(url), ...config, onConnect });
    this.postgresOf = postgresOf;
    // The job queue looks for a listener here, and otherwise adds its own with a warning.
    this.on('connect', () => undefined);
    this.on('remove', (client) => postgresOf.delete(client));
    this.on('error', (error) => log.warn({ err: error }, 'lost an idle database connection'));
  }

  /** Cuts connections to a primary that has vanished, on which a query would wait for many minutes. */
  keepOnly(postgres: string): void {
    for (const [client, its] of this.postgresOf) {
      if (its !== postgres && client instanceof pg.Client) client.connection.stream.destroy();
    }
  }
}

interface PoolOptions extends pg.PoolConfig {
  setUp?: string;
}
