import formBody from '@fastify/formbody';
import { Id, requiredText } from '@phone-retail/core';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { runWork, type Services } from '../platform';
import type { Attempts } from './attempts';
import { providerSide } from './records';

const Notification = z.object({
  params: z.object({ companyId: Id }),
  body: z.object({ out_trade_no: requiredText(64) }).catchall(z.string()),
});

/** Alipay's word on a trade, pushed to us. It only speeds up what the watch would learn anyway. */
export async function serveNotifications(
  app: FastifyInstance,
  services: Services,
  attempts: Attempts,
) {
  async function accept({ params: { companyId }, body }: z.output<typeof Notification>) {
    const signed = await runWork(services, companyId, async (work) => {
      const payment = await work.db
        .from('payments')
        .selectAll()
        .where('tradeNo', '=', body.out_trade_no)
        .where('direction', '=', 'in')
        .executeTakeFirst();
      if (!payment) return null;
      const { gateway } = await providerSide(work, payment);
      const notice = gateway.readNotification(body);
      return notice && { paymentId: payment.id, outcome: notice.outcome };
    });
    if (!signed) return false;

    const { paymentId, outcome } = signed;
    await attempts.apply({ services, companyId, paymentId }, { type: 'provider_said', outcome });
    return true;
  }

  await app.register(formBody);
  app.post(
    '/api/notifications/alipay/:companyId',
    { schema: { hide: true } },
    async (request, reply) => {
      const notification = Notification.safeParse(request).data;
      const accepted = notification !== undefined && (await accept(notification));
      return reply.status(accepted ? 200 : 400).send(accepted ? 'success' : 'failure');
    },
  );
}
