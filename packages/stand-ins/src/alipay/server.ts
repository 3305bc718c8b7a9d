import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { ALIPAY_MODES, type AlipayMode } from './books';
import { answerRequest, type GatewayParts } from './gateway';
import type { Fields } from './wire';

export const BILLS_PATH = '/downloadBillFile.resource';

/** Alipay's gateway and bills, and two routes of our own for scripts that drive the stand-in. */
export function createServer(parts: GatewayParts) {
  const server = Fastify({ forceCloseConnections: true });
  void server.register(formbody);

  server.post<{ Querystring: Fields; Body: Fields }>('/gateway.do', async (request, reply) => {
    const answer = await answerRequest({ ...request.query, ...request.body }, parts);
    if (typeof answer === 'object') return reply.type('text/html;charset=utf-8').send(answer.body);
    if (answer === 'bad_gateway') return reply.code(502).send('Bad Gateway');
    reply.hijack();
    if (answer === 'drop') request.socket.destroy();
  });

  server.get<{ Querystring: Fields }>(BILLS_PATH, ({ query }, reply) =>
    reply.type('application/zip').send(parts.books.bill(query.bizDates ?? '')),
  );

  const modeSchema = {
    type: 'object',
    required: ['mode'],
    properties: { mode: { enum: ALIPAY_MODES } },
  };
  server.put<{ Body: { mode: AlipayMode } }>(
    '/mode',
    { schema: { body: modeSchema } },
    ({ body }) => {
      parts.books.mode = body.mode;
      return { mode: body.mode };
    },
  );

  server.get('/trades', () => parts.books.list());
  return server;
}
