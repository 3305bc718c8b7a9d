import {
  api,
  hasBody,
  Id,
  PATH_ID,
  pathIdsOf,
  Problem,
  ProblemBody,
  type Route,
} from '@phone-retail/core';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import type { Gatekeeper, Pass } from '../actor';
import type { Services } from '../services';
import { found } from '../work';
import type { Call } from './command';
import type { Handler } from './handlers';

declare module 'fastify' {
  interface FastifyRequest {
    pass: Pass | undefined;
  }
}

const IDEMPOTENCY_KEY = /^[\x20-\x7e]{1,200}$/;
const LOOPBACK = /^(127(\.\d+){3}|::1|::ffff:127(\.\d+){3}|\[::1\]|localhost)$/;

/** The checks that types cannot make. A route that fails one stops the server from starting. */
function assertDeclared(name: string, route: Partial<Route>): void {
  if (!route.access || !route.scope) throw new Error(`${name} declares no access or store scope`);
  if (route.scope === 'named-store' && !route.input?.shape.storeId) {
    throw new Error(`${name} is scoped to a named store but takes no storeId`);
  }
}

function schemaOf(name: string, route: Route): FastifySchema {
  const pathIds = pathIdsOf(route);
  return {
    operationId: name,
    summary: route.summary,
    description: `Access: ${route.access}. Store scope: ${route.scope}.`,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...(pathIds.length > 0 && {
      params: z.object(Object.fromEntries(pathIds.map((id) => [id, Id]))),
    }),
    ...(route.input && { [hasBody(route) ? 'body' : 'querystring']: route.input }),
    response: {
      200: route.reply,
      default: { content: { 'application/problem+json': { schema: ProblemBody } } },
    },
  };
}

async function readPass(request: FastifyRequest, route: Route, gatekeeper: Gatekeeper) {
  if (route.access === 'public') return undefined;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Problem('unauthenticated');
  return route.access === 'device'
    ? gatekeeper.readDeviceCredential(token)
    : gatekeeper.readAccessToken(token);
}

function idempotencyKeyOf({ headers }: FastifyRequest): string | undefined {
  const key = headers['idempotency-key'];
  if (key === undefined || (typeof key === 'string' && IDEMPOTENCY_KEY.test(key))) return key;
  throw new Problem('invalid_input', { field: 'Idempotency-Key' });
}

// A proxy on this machine, or a page that has pointed its own name at it, also connects from loopback.
function isLocal({ socket, headers, hostname }: FastifyRequest): boolean {
  const proxied = 'x-forwarded-for' in headers || 'forwarded' in headers || 'x-real-ip' in headers;
  return LOOPBACK.test(socket.remoteAddress ?? '') && LOOPBACK.test(hostname) && !proxied;
}

/** Validates the input of a route that is called from within the server. */
function parseInput(route: Route, input: Record<string, unknown>) {
  const pathIds = Object.fromEntries(pathIdsOf(route).map((id) => [id, Id]));
  const { data, error } = (route.input ?? z.object({})).extend(pathIds).safeParse(input);
  if (error) throw new Problem('invalid_input', { field: error.issues[0]?.path.join('.') });
  return data;
}

/** Mounts every route of the route table, each on its one handler. */
export function mountRoutes(
  app: FastifyInstance,
  { services, gatekeeper }: { services: Services; gatekeeper: Gatekeeper },
  handlers: readonly Handler[],
): void {
  app.decorateRequest('pass');
  const readable = new Map<Route, { name: string; handler: Handler }>();

  function read(call: Call, route: Route, input: Record<string, unknown>, limit: number) {
    const { name, handler } = found(readable.get(route));
    return handler.serve({ ...call, name, route, input: { ...parseInput(route, input), limit } });
  }

  for (const [name, route] of Object.entries<Route>(api)) {
    assertDeclared(name, route);
    const [handler, ...others] = handlers.filter((candidate) => candidate.route === route);
    if (!handler || others.length > 0) throw new Error(`${name} needs exactly one handler`);
    if (route.method === 'GET') readable.set(route, { name, handler });

    app.route({
      method: route.method,
      url: route.path.replace(PATH_ID, ':$1'),
      schema: schemaOf(name, route),
      bodyLimit: route.bodyBytes,
      // Before the body is read, so that a stranger's upload costs nothing.
      async onRequest(request) {
        request.pass = await readPass(request, route, gatekeeper);
      },
      handler(request, reply) {
        const fields = route.input && (hasBody(route) ? request.body : request.query);
        void reply.header('cache-control', 'no-store');
        const call: Call = {
          services,
          gatekeeper,
          name,
          route,
          input: { ...(fields as object), ...(request.params as object) },
          pass: request.pass,
          idempotencyKey: idempotencyKeyOf(request),
          ip: request.ip,
          local: isLocal(request),
          read: (...asked) => read(call, ...asked),
        };
        return handler.serve(call);
      },
    });
  }
}
