import {
  startAlipayStandIn,
  startNuonuoStandIn,
  startRobotStandIn,
  startTerminalStandIn,
  startWechatOpenStandIn,
  startWechatStandIn,
} from '@phone-retail/stand-ins';
import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { MovableClock } from '../platform';
import { startServer, type ServerOptions } from '../server';

async function queryAsOwner(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createScratchDatabase(): Promise<string> {
  const clusterUrl = process.env.TEST_DATABASE_URL!;
  const name = `test_${randomBytes(6).toString('hex')}`;
  await queryAsOwner(clusterUrl, `create database ${name}`);
  return clusterUrl.replace(/\/[^/?]*(\?|$)/, `/${name}$1`);
}

/** The real server on a database of its own, with open sign-up, a movable clock and stand-ins. */
export async function startTestServer(overrides: Partial<ServerOptions> = {}) {
  const clock = new MovableClock();
  const [alipay, wechat, terminal, nuonuo, wechatOpen, robots] = await Promise.all([
    startAlipayStandIn({ now: () => clock.now() }),
    startWechatStandIn({ now: () => clock.now() }),
    startTerminalStandIn(),
    startNuonuoStandIn(),
    startWechatOpenStandIn(),
    startRobotStandIn(),
  ]);
  const options: ServerOptions = {
    databaseUrl: overrides.databaseUrl ?? (await createScratchDatabase()),
    masterKey: randomBytes(32),
    host: '127.0.0.1',
    port: 0,
    logLevel: process.env.LOG_LEVEL ?? 'error',
    openSignup: true,
    alipayGateway: alipay.gatewayUrl,
    wechat: wechat.endpoint,
    wechatOpenUrl: wechatOpen.url,
    robotUrls: robots.urls,
    terminalUrl: terminal.url,
    nuonuo: nuonuo.endpoint,
    clock,
    ...overrides,
  };
  let running = await startServer(options);
  const { url } = running;

  return {
    url,
    clock,
    alipay,
    wechat,
    terminal,
    robots,
    wechatOpen,
    nuonuo,
    options,
    get services() {
      return running.services;
    },
    get setupCode() {
      return running.setupCode;
    },
    /** SQL as the owner of the tables, past row-level security. */
    sql: (text: string, values?: unknown[]) => queryAsOwner(options.databaseUrl, text, values),
    /** Makes every waiting job due. Poll for its effect. */
    async hurryJobs() {
      await this.sql(
        'update graphile_worker._private_jobs set run_at = now() where locked_at is null',
      );
      await this.sql(`select pg_notify('jobs:insert', '{"count":8}')`);
    },
    /** Stops, runs `meanwhile`, and starts again at the same address. */
    async restart(meanwhile?: () => Promise<unknown>) {
      await running.stop();
      await meanwhile?.();
      running = await startServer({ ...options, port: Number(new URL(url).port) });
    },
    async stop() {
      await running.stop();
      await Promise.all([
        alipay.stop(),
        wechat.stop(),
        terminal.stop(),
        robots.stop(),
        wechatOpen.stop(),
        nuonuo.stop(),
      ]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
