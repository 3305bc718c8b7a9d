import { can, Problem, type Rights } from '@phone-retail/core';
import type { Work } from './work';

/** The caller as the database has them now, not as their token remembers them. */
export interface Actor extends Rights {
  userId: string;
  isOwner: boolean;
  sessionId: string;
  deviceId: string | null;
  /** Every store of the company, for someone with `stores.all`. */
  storeIds: readonly string[];
  timeZone: string;
}

export interface DeviceActor {
  deviceId: string;
  /** The stores of everyone who has signed in on the device. */
  storeIds: readonly string[];
  registeredBy: string;
  registeredAt: string;
  timeZone: string;
}

/** A token whose signature holds. `id` names its session or device. */
export interface Pass {
  companyId: string;
  id: string;
}

/** How the platform learns who is calling. Each method throws a 401 problem to refuse. */
export interface Gatekeeper {
  readAccessToken(token: string): Promise<Pass>;
  loadActor(work: Work, pass: Pass): Promise<Actor>;
  readDeviceCredential(credential: string): Pass;
  loadDevice(work: Work, pass: Pass): Promise<DeviceActor>;
}

/** The caller's stores. It notes being asked, so that a handler that forgets to ask is caught. */
export class StoreScope {
  consulted = false;

  constructor(private readonly storeIds: readonly string[]) {}

  has(storeId: string): boolean {
    this.consulted = true;
    return this.storeIds.includes(storeId);
  }

  require(storeId: string): void {
    if (!this.has(storeId)) throw new Problem('forbidden');
  }

  /** The stores that a list may cover: the one asked for, or else all of the caller's. */
  covering(storeId?: string): readonly string[] {
    this.consulted = true;
    if (storeId === undefined) return this.storeIds;
    this.require(storeId);
    return [storeId];
  }
}

/** A request's transaction, once the caller has been let in. */
export interface Command<Caller = Actor> extends Work {
  actor: Caller;
  stores: StoreScope;
}

/** A setting of one store needs that store. One of the whole company (null) needs every store. */
export function requireStoreOrAll({ actor, stores }: Command, storeId: string | null): void {
  stores.covering(storeId ?? undefined);
  if (!storeId && !can(actor, 'stores.all')) throw new Problem('forbidden');
}
