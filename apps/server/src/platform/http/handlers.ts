import {
  Problem,
  visibleTo,
  type Access,
  type ParsedInputOf,
  type ReplyOf,
  type Route,
} from '@phone-retail/core';
import type { Actor, Command, DeviceActor, Pass } from '../actor';
import type { Services } from '../services';
import { runWork, type Work } from '../work';
import { authorize, FollowUp, runCommand, type Admitted, type Call } from './command';

export interface Handler {
  route: Route;
  serve(call: Call): Promise<unknown>;
}

type UserRoute = Route & { access: Exclude<Access, 'public' | 'device'> };
type Outcome<R extends Route> = ReplyOf<R> | Promise<ReplyOf<R> | FollowUp<ReplyOf<R>>>;

const inputOf = <R extends Route>(_route: R, call: Call) => call.input as ParsedInputOf<R>;

function passOf(call: Call): Pass {
  if (!call.pass) throw new Problem('unauthenticated');
  return call.pass;
}

const asUser =
  (call: Call) =>
  async (work: Work): Promise<Admitted<Actor>> => {
    const actor = await call.gatekeeper.loadActor(work, passOf(call));
    return { ...actor, actor };
  };

/** Serves a route for a signed-in user, in one transaction. */
export function handle<R extends UserRoute>(
  route: R,
  run: (command: Command, input: ParsedInputOf<R>) => Outcome<R>,
): Handler {
  return {
    route,
    serve: (call) =>
      runCommand(call, passOf(call).companyId, asUser(call), (command) =>
        run(command, inputOf(route, call)),
      ),
  };
}

/** An authorized caller, outside any transaction. */
export interface Preparation {
  services: Services;
  companyId: string;
  actor: Actor;
  ip: string;
}

/** Like `handle`, after a step that is slow (hashing) or must outlast a refusal (counting guesses). */
export function handlePrepared<R extends UserRoute, Prepared>(
  route: R,
  prepare: (preparation: Preparation, input: ParsedInputOf<R>) => Promise<Prepared>,
  run: (command: Command, input: ParsedInputOf<R>, prepared: Prepared) => Outcome<R>,
): Handler {
  return {
    route,
    async serve(call) {
      const { services, ip } = call;
      const { companyId } = passOf(call);
      const { actor } = await runWork(services, companyId, async (work) =>
        authorize(call, work, await asUser(call)(work)),
      );
      const prepared = await prepare({ services, companyId, actor, ip }, inputOf(route, call));
      return handle(route, (command, input) => run(command, input, prepared)).serve(call);
    },
  };
}

/** An authorized caller who may ask other routes, each in a transaction of its own. */
export interface Reader extends Omit<Preparation, 'ip'>, Pick<Call, 'read'> {}

/** Audits the request, and builds its reply from what other routes answer the same caller. */
export function handleReading<R extends UserRoute>(
  route: R,
  run: (reader: Reader, input: ParsedInputOf<R>) => Promise<ReplyOf<R>>,
): Handler {
  return {
    route,
    serve(call) {
      const start = ({ services, companyId, actor }: Command) =>
        new FollowUp<unknown>(null, () =>
          run({ services, companyId, actor, read: call.read }, inputOf(route, call)),
        );
      // Reading twice does no harm, and the reply is too large to remember.
      const unkeyed = { ...call, idempotencyKey: undefined };
      return runCommand(unkeyed, passOf(call).companyId, asUser(call), start);
    },
  };
}

/** Serves a route for a device, whoever is or is not signed in on it. */
export function handleDevice<R extends Route & { access: 'device' }>(
  route: R,
  run: (command: Command<DeviceActor>, input: ParsedInputOf<R>) => Outcome<R>,
): Handler {
  return {
    route,
    serve(call) {
      const admit = async (work: Work) => {
        const actor = await call.gatekeeper.loadDevice(work, passOf(call));
        return { ...actor, actor, userId: null, permissions: [] };
      };
      return runCommand(call, passOf(call).companyId, admit, (command) =>
        run(command, inputOf(route, call)),
      );
    },
  };
}

/** A caller whom nothing vouches for yet. */
export interface Visit<Reply> extends Pick<Call, 'services' | 'ip' | 'local' | 'idempotencyKey'> {
  /** Runs the request's write, with idempotency and audit, once the handler knows whose it is. */
  command(
    who: { companyId: string; userId: string | null },
    run: (work: Work) => Promise<Reply>,
  ): Promise<Reply>;
}

export function handlePublic<R extends Route & { access: 'public' }>(
  route: R,
  run: (visit: Visit<ReplyOf<R>>, input: ParsedInputOf<R>) => Promise<ReplyOf<R>>,
): Handler {
  return {
    route,
    async serve(call) {
      const command: Visit<ReplyOf<R>>['command'] = ({ companyId, userId }, write) => {
        const who = { actor: null, userId, deviceId: null, permissions: [], storeIds: [] };
        return runCommand(call, companyId, () => Promise.resolve(who), write) as Promise<
          ReplyOf<R>
        >;
      };
      return visibleTo([], route.reply, await run({ ...call, command }, inputOf(route, call)));
    },
  };
}
