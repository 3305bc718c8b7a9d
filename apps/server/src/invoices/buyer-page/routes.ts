import formBody from '@fastify/formbody';
import { buyerLink, Code, Id, MINUTE } from '@phone-retail/core';
import { invoiceNoticePage } from '@phone-retail/mall';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { companyIdOf } from '../../accounts';
import { PAGE_HEADERS, RateLimit, runWork, type Services } from '../../platform';
import { UNKNOWN_SALE, visit, type Answer } from './visit';

// A page that waits for its invoice asks 20 times a minute, and a shop's Wi-Fi is one address.
const VISITS_PER_MINUTE = 120;

const Link = z.object({ companyCode: Code, orderId: Id });

const Filled = z
  .string()
  .transform((value) => value.trim() || undefined)
  .optional();
const Form = z
  .object({ kind: Filled, name: Filled, taxNumber: Filled, email: Filled, phone: Filled })
  .catch({});

/** The page behind a receipt's QR code. Holding the link is the only right that it asks for. */
export async function serveBuyerPage(app: FastifyInstance, services: Services) {
  const visits = new RateLimit(services, 'invoice page', VISITS_PER_MINUTE, MINUTE);

  async function answer({ ip, params, method, body }: FastifyRequest): Promise<Answer> {
    if (!(await visits.allows(ip))) return { status: 429, page: invoiceNoticePage('busy') };

    const link = Link.safeParse(params).data;
    if (!link) return UNKNOWN_SALE;
    const typed = method === 'POST' ? Form.parse(body) : undefined;
    const companyId = await companyIdOf(services, link.companyCode);
    return runWork(services, companyId, (work) => visit(work, link.orderId, typed));
  }

  await app.register(formBody);
  app.route({
    method: ['GET', 'POST'],
    url: buyerLink('', ':companyCode', ':orderId'),
    schema: { hide: true },
    bodyLimit: 4096,
    async handler(request, reply) {
      const shown = await answer(request);
      if (!shown) return reply.redirect(request.url, 303);
      return reply
        .status(shown.status)
        .headers(PAGE_HEADERS)
        .send(String(await shown.page));
    },
  });
}
