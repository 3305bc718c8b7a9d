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

/** The pooled connections of this whole process, with where each one leads. */
const connections = new Map<pg.ClientBase, { url: string; postgres: string }>();

/** Cuts connections to a primary that has vanished, on which a query would wait for many minutes. */
export function keepOnlyConnectionsTo(url: string, postgres: string): void {
  for (const [client, its] of connections) {
    const isStale = its.url === url && its.postgres !== postgres;
    if (isStale && client instanceof pg.Client) client.connection.stream.destroy();
  }
}

interface PoolOptions extends pg.PoolConfig {
  /** SQL for each new connection. Given as start-up options, it could be overridden by the URL. */
  setUp?: string;
}

export function openPool(url: string, log: Logger, { setUp = '', ...config }: PoolOptions) {
  async function onConnect(client: pg.ClientBase) {
    // A connection lost in use fails its queries, which is report enough.
    client.on('error', () => undefined).on('end', () => connections.delete(client));
    await client.query(`${NOTICE_A_DEAD_SERVER}; ${setUp}`);
    connections.set(client, { url, postgres: await identifyPostgres(client) });
  }
  // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it; its types lag.
  const pool = new pg.Pool({ ...connectionSettings(url), ...config, onConnect });
  pool.on('error', (error) => log.warn({ err: error }, 'lost an idle database connection'));
  // The job queue looks for a listener here, and otherwise adds its own with a warning.
  return pool.on('connect', () => undefined);
}
