import type { DemoGuide, RobotKind, Topic } from '@phone-retail/core';
import type { EventEmitter } from 'node:events';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { Logger } from './logger';
import type { Vault } from './vault';

export interface Change {
  topic: Topic;
  id: string;
  /** Only people of this store hear of it. */
  storeId?: string | undefined;
}

export interface Settings {
  /** The address at which other machines reach this server, if they do. */
  publicUrl: string | null;
  /** Providers are told to notify only an address that the operator has published. */
  notifyUrl: string | null;
  openSignup: boolean;
  /** Asked of a caller from another machine who creates the first company. */
  setupCode: string;
  alipayGateway: string;
  wechat: { url: string; ca?: string | undefined };
  terminalUrl: string;
  robotUrls: Record<RobotKind, string>;
  wechatOpenUrl: string;
  nuonuo: { tokenUrl: string; servicesUrl: string };
  demo: DemoGuide | null;
}

/** The events that reach every server. An area adds its own to this interface. */
export interface Broadcasts {
  numbered: [companyId: string, changes: Change[]];
}

interface LocalEvents {
  committed: [companyId: string];
  /** This server hears broadcasts again, and may have missed some. */
  connected: [];
}

/** What lives as long as the process. */
export interface Services {
  database: Database;
  clock: Clock;
  vault: Vault;
  log: Logger;
  settings: Settings;
  events: EventEmitter<LocalEvents & Pick<Broadcasts, keyof Broadcasts>>;
}
