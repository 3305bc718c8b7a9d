import {
  can,
  pathIdsOf,
  PERMISSIONS,
  Problem,
  visibleTo,
  type Permission,
  type Route,
} from '@phone-retail/core';
import { StoreScope, type Command, type Gatekeeper, type Pass } from '../actor';
import { newId } from '../ids';
import type { Services } from '../services';
import { runWork, type Work } from '../work';
import { claimKey, rememberReply } from './idempotency';

/** A request that has passed validation. */
export interface Call {
  services: Services;
  gatekeeper: Gatekeeper;
  /** The route's name in the route table, which is also the audit log's action. */
  name: string;
  route: Route;
  input: Record<string, unknown>;
  /** Absent on public routes. */
  pass: Pass | undefined;
  idempotencyKey: string | undefined;
  ip: string;
  /** It came straight from this machine, not through a proxy and not from another site's page. */
  local: boolean;
  /** Calls a GET route as the same caller. A list then gives pages of `limit` items. */
  read: (route: Route, input: Record<string, unknown>, limit: number) => Promise<unknown>;
}

/** Who a command runs for. */
export interface Admitted<Caller> {
  actor: Caller;
  userId: string | null;
  deviceId: string | null;
  permissions: readonly Permission[];
  storeIds: readonly string[];
}

/** A reply that is finished after the commit, so that no transaction is open during an outside call. */
export class FollowUp<Reply> {
  constructor(
    /** What a repeat of the request gets if the rest never finishes. */
    readonly soFar: Reply,
    readonly finish: () => Promise<Reply>,
  ) {}
}

/** Checks the route's declared permission and store, and opens a command. */
export function authorize<Caller>(call: Call, work: Work, who: Admitted<Caller>): Command<Caller> {
  const { access, scope } = call.route;
  const needed = PERMISSIONS.find((permission) => permission === access);
  if (needed && !can(who, needed)) throw new Problem('forbidden');

  const stores = new StoreScope(who.storeIds);
  if (scope === 'named-store') stores.require(String(call.input.storeId));
  return { ...work, actor: who.actor, stores };
}

function recordAudit(call: Call, work: Work, { userId, deviceId }: Admitted<unknown>): void {
  const { route } = call;
  const pathIds = Object.fromEntries(pathIdsOf(route).map((name) => [name, call.input[name]]));
  const fields = route.input && visibleTo(PERMISSIONS, route.input, call.input);
  const input = { ...pathIds, ...fields };
  work.db.insert('auditLog', [
    { id: newId(), action: call.name, userId, deviceId, input, at: work.now },
  ]);
}

/**
 * The path of every request: one transaction that admits the caller, runs the handler, and for a
 * write records the idempotency key and an audit row. The reply is cut to what the caller may see.
 */
export async function runCommand<Caller>(
  call: Call,
  companyId: string,
  admit: (work: Work) => Promise<Admitted<Caller>>,
  handler: (command: Command<Caller>) => unknown,
): Promise<unknown> {
  const { route, services, idempotencyKey } = call;
  const writes = route.method !== 'GET';
  if (writes) services.database.disk.assertRoom();

  const { who, key, outcome } = await runWork(services, companyId, async (work) => {
    const who = await admit(work);
    const command = authorize(call, work, who);
    const key =
      writes && idempotencyKey !== undefined
        ? {
            callerId: who.userId ?? who.deviceId ?? companyId,
            key: idempotencyKey,
            request: JSON.stringify([call.name, call.input]),
          }
        : null;
    const earlier = key && (await claimKey(work, key));
    if (earlier) return { who, key, outcome: earlier.reply };

    // Written first, so that rows which every sale contends for are the last to be locked.
    if (writes) recordAudit(call, work, who);
    const outcome = await handler(command);
    if (route.scope !== 'company' && !command.stores.consulted) {
      throw new Error(`${call.name} never checked the caller's stores`);
    }
    if (key) rememberReply(work, key, outcome instanceof FollowUp ? outcome.soFar : outcome);
    return { who, key, outcome };
  });

  if (!(outcome instanceof FollowUp)) return visibleTo(who.permissions, route.reply, outcome);

  const reply: unknown = await outcome.finish();
  if (key) await runWork(services, companyId, (work) => rememberReply(work, key, reply));
  return visibleTo(who.permissions, route.reply, reply);
}
