import type { DemoGuide } from '@phone-retail/core';
import { EventEmitter } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createGatekeeper } from './accounts';
import { areas } from './areas';
import { migrations } from './migrations';
import {
  buildApp,
  createLogger,
  Database,
  forgetOldKeys,
  listCompanyIds,
  listenForBroadcasts,
  migrate,
  readableCode,
  runForEachCompany,
  startJobs,
  systemClock,
  Vault,
  type Clock,
  type HttpOptions,
  type Services,
} from './platform';
import {
  ALIPAY_GATEWAY_URL,
  NUONUO_ENDPOINT,
  ROBOT_URLS,
  TERMINAL_URL,
  WECHAT_OPEN_URL,
  WECHAT_URL,
  type NuonuoEndpoint,
  type WechatEndpoint,
} from './providers';

export interface ServiceOptions {
  databaseUrl: string;
  /** Where the database is stored, if that is on this machine. Its free space is watched. */
  databaseDir?: string | undefined;
  masterKey: Buffer;
  logLevel: string;
  publicUrl?: string | undefined;
  /** Where phones on the shop's network reach this server, when there is no public address. */
  lanUrl?: string | undefined;
  openSignup?: boolean | undefined;
  alipayGateway?: string | undefined;
  wechat?: WechatEndpoint | undefined;
  terminalUrl?: string | undefined;
  nuonuo?: NuonuoEndpoint | undefined;
  wechatOpenUrl?: string | undefined;
  robotUrls?: typeof ROBOT_URLS | undefined;
  clock?: Clock | undefined;
  demo?: DemoGuide | undefined;
}

export interface ServerOptions extends ServiceOptions, HttpOptions {
  host: string;
  port: number;
}

export interface RunningServer {
  url: string;
  /** Null once there is a company, or where anyone may create one. */
  setupCode: string | null;
  services: Services;
  stop(): Promise<void>;
}

/** Migrates the database and connects to it. Close it with `services.database.close()`. */
export async function openServices(options: ServiceOptions): Promise<Services> {
  await migrate(options.databaseUrl, migrations);
  const log = createLogger(options.logLevel);
  const vault = new Vault(options.masterKey);
  return {
    log,
    vault,
    database: new Database(options.databaseUrl, log, options.databaseDir),
    clock: options.clock ?? systemClock,
    // Each connected print relay listens.
    events: new EventEmitter().setMaxListeners(0) as Services['events'],
    settings: {
      publicUrl: options.publicUrl ?? options.lanUrl ?? null,
      notifyUrl: options.publicUrl ?? null,
      openSignup: options.openSignup ?? false,
      // From the key, so that every server of one database asks for the same code.
      setupCode: readableCode(vault.keyFor('setup-code').subarray(0, 8)),
      alipayGateway: options.alipayGateway ?? ALIPAY_GATEWAY_URL,
      wechat: options.wechat ?? { url: WECHAT_URL },
      terminalUrl: options.terminalUrl ?? TERMINAL_URL,
      nuonuo: options.nuonuo ?? NUONUO_ENDPOINT,
      wechatOpenUrl: options.wechatOpenUrl ?? WECHAT_OPEN_URL,
      robotUrls: options.robotUrls ?? ROBOT_URLS,
      demo: options.demo ?? null,
    },
  };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const services = await openServices(options);
  const stops: (() => Promise<unknown>)[] = [() => services.database.close()];
  async function stop() {
    for (const step of stops.splice(0).reverse()) await step();
  }

  try {
    const broadcasts = await listenForBroadcasts(services, options.databaseUrl);
    stops.push(() => broadcasts.stop());

    const worker = await startJobs(services, {
      databaseUrl: options.databaseUrl,
      jobs: areas.flatMap((area) => area.jobs ?? []),
      chores: [forgetOldKeys, ...areas.flatMap((area) => area.chores ?? [])],
    });
    stops.push(() => worker.stop());
    await runForEachCompany(
      services,
      areas.flatMap((area) => area.recoveries ?? []),
    );

    const app = await buildApp(services, createGatekeeper(services), areas, options);
    stops.push(() => app.close());
    await app.listen({ host: options.host, port: options.port });

    const { port } = app.server.address() as AddressInfo;
    const host = ['0.0.0.0', '::'].includes(options.host) ? '127.0.0.1' : options.host;
    const needsSetup = !options.openSignup && (await listCompanyIds(services)).length === 0;
    return {
      url: `${options.tls ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${port}`,
      setupCode: needsSetup ? services.settings.setupCode : null,
      services,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
