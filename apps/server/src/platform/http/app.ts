import fastifySwagger from '@fastify/swagger';
import { LIMITS, Problem, SECOND } from '@phone-retail/core';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { Gatekeeper } from '../actor';
import type { Area } from '../area';
import { NO_COMPANY } from '../database/database';
import { Outage } from '../database/outage';
import { Cable } from '../feed/cable';
import { startNumbering } from '../feed/numbering';
import type { Services } from '../services';
import { sendProblem, toProblem } from './errors';
import { mountRoutes } from './routes';
import { serveWebApp } from './web-app';

const DRAIN_FOR = 10 * SECOND;

export interface HttpOptions {
  trustProxy?: boolean | string | undefined;
  tls?: { cert: Buffer | string; key: Buffer | string } | undefined;
  /** The built staff app. */
  webRoot?: string | undefined;
}

function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, never the address, whose query can hold a token or a scanned code.
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      companyId: request.pass?.companyId,
    };
    request.log[reply.statusCode < 400 ? 'debug' : 'info'](line, 'request');
    done();
  });
}

/** Every till keeps asking during an outage, and a line for each would bury the log or fill the disk. */
function newsFilter() {
  let quietUntil = 0;
  return (error: Error): boolean => {
    if (!(error instanceof Outage)) return true;
    if (performance.now() < quietUntil) return false;
    quietUntil = performance.now() + 10 * SECOND;
    return true;
  };
}

/** Clients often send the JSON content type on calls that have no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parse(request, body === '' ? '{}' : String(body), done);
  });
}

/** Requests in progress may finish. Their connections, and sockets, would otherwise keep the server up. */
function hangUpWhenClosing(app: FastifyInstance): void {
  app.addHook('preClose', (done) => {
    const sweep = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of app.websocketServer.clients) socket.terminate();
    }, 100);
    const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_FOR);
    app.server.once('close', () => [sweep, deadline].forEach(clearTimeout));
    for (const timer of [sweep, deadline]) timer.unref();
    done();
  });
}

export async function buildApp(
  services: Services,
  gatekeeper: Gatekeeper,
  areas: readonly Area[],
  options: HttpOptions,
): Promise<FastifyInstance> {
  const constraints = Object.fromEntries(
    areas.flatMap((area) => Object.entries(area.constraints ?? {})),
  );
  const loggerInstance: FastifyBaseLogger = services.log;
  const app: FastifyInstance = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 60_000,
    trustProxy: options.trustProxy ?? false,
    frameworkErrors: (error, _request, reply) => void sendProblem(reply, toProblem(error, {})),
    ...(options.tls && { https: options.tls }),
  });

  app.setValidatorCompiler(validatorCompiler);
  // Replies have already been cut to their schema, by `visibleTo`.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  const isNews = newsFilter();
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const problem = toProblem(error, constraints);
    if (problem.status >= 500 && isNews(error)) request.log.error({ err: error }, 'request failed');
    return sendProblem(reply, problem);
  });
  acceptEmptyJson(app);
  logRequests(app);
  hangUpWhenClosing(app);

  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Phone Retail Store Management', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  const hidden = { schema: { hide: true } };
  app.get('/api/openapi.json', hidden, () => app.swagger());
  app.get('/api/health', hidden, async () => {
    const { database } = services;
    database.disk.assertRoom();
    const { rows } = await database.transaction(NO_COMPANY, (db) =>
      sql`select where pg_is_in_recovery()`.execute(db),
    );
    if (rows.length > 0) throw new Problem('unavailable');
    return { status: 'ok' };
  });

  mountRoutes(
    app,
    { services, gatekeeper },
    areas.flatMap((area) => area.handlers),
  );

  await new Cable(services, gatekeeper).mount(app);
  const numbering = startNumbering(services);
  app.addHook('onClose', () => numbering.stop());

  for (const { webhooks } of areas) {
    if (webhooks) await app.register(async (scope) => webhooks(scope, services));
  }
  await serveWebApp(app, options.webRoot);
  return app;
}
