import { Code, isProblem, MINUTE, Problem, SECOND } from '@phone-retail/core';
import { noticePage, type Frame, type Markup } from '@phone-retail/mall';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { companyIdOf } from '../accounts';
import type { CustomerRow } from '../customers';
import { PAGE_HEADERS, RateLimit, runWork, type Services, type Work } from '../platform';
import { holderOf, PASS_LIFE, passFor } from './passes';
import { loadMall, type Mall } from './settings';

const COOKIE = 'mall-pass';

/** One request to a mall, inside its transaction. */
export interface Visit {
  work: Work;
  mall: Mall;
  frame: Frame;
  customer: CustomerRow | undefined;
  /** The company and the caller's address, to count their requests by. */
  caller: string;
  /** The path's ids, the query and the form together. */
  read: <Schema extends z.ZodType>(schema: Schema) => z.output<Schema>;
}

export type Answer =
  { page: Markup; status?: number } | { goTo: string; asCustomer?: CustomerRow } | { jpeg: Buffer };

export const companyOf = (services: Services, { params }: FastifyRequest) =>
  companyIdOf(services, z.object({ companyCode: Code.catch('') }).parse(params).companyCode);

function inputOf({ params, query, body }: FastifyRequest): Visit['read'] {
  return (schema) => {
    const input = schema.safeParse(Object.assign({}, query, body, params));
    if (!input.success) throw new Problem('invalid_input');
    return input.data;
  };
}

async function send(reply: FastifyReply, answer: Answer) {
  if ('goTo' in answer) return reply.redirect(answer.goTo, 303);
  if ('jpeg' in answer)
    return reply
      .type('image/jpeg')
      .header('cache-control', 'public, max-age=86400')
      .send(answer.jpeg);
  return reply
    .status(answer.status ?? 200)
    .headers(PAGE_HEADERS)
    .send(String(await answer.page));
}

/** Turns what a page does into a route's handler. A refusal undoes the visit and is shown as a page. */
export function visiting(services: Services) {
  // A page with photos and an open chat ask often, and a shop's Wi-Fi is one address.
  const requests = new RateLimit(services, 'mall', 600, MINUTE);

  return (serve: (visit: Visit) => Answer | Promise<Answer>) =>
    async (request: FastifyRequest, reply: FastifyReply) => {
      let frame: Frame | undefined;
      try {
        await requests.require(request.ip);
        const companyId = await companyOf(services, request);
        const answer = await runWork(services, companyId, async (work) => {
          const [mall, customer] = await Promise.all([
            loadMall(work),
            holderOf(work, request.cookies[COOKIE]),
          ]);
          frame = mall;
          const served = await serve({
            work,
            mall,
            frame,
            customer,
            caller: `${companyId} ${request.ip}`,
            read: inputOf(request),
          });
          if ('asCustomer' in served && served.asCustomer) {
            // Lax keeps it off other sites' forms.
            const scope = {
              path: mall.path,
              httpOnly: true,
              sameSite: 'lax',
              secure: 'auto',
            } as const;
            reply.setCookie(COOKIE, passFor(work, served.asCustomer, PASS_LIFE.inCookie), {
              ...scope,
              maxAge: PASS_LIFE.inCookie / SECOND,
            });
          }
          return served;
        });
        return await send(reply, answer);
      } catch (error) {
        if (!isProblem(error)) throw error;
        return send(reply, { status: error.status, page: noticePage(frame, error.code) });
      }
    };
}
