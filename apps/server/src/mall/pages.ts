import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import {
  campaignFault,
  CustomerFields,
  HOUR,
  Id,
  mallPath,
  MESSAGE_LENGTH,
  MINUTE,
  Phone,
  Problem,
  Referral,
  requiredText,
  text,
} from '@phone-retail/core';
import {
  CHAT_SCRIPT,
  chatPage,
  claimPage,
  homePage,
  joinPage,
  messageList,
  myPage,
  productPage,
} from '@phone-retail/mall';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { companyDay, companyTimeZone } from '../accounts';
import { findCampaign, issueCoupon, listCoupons } from '../coupons';
import { changeCustomer, lockListedCustomer, type CustomerRow } from '../customers';
import { newId, RateLimit, type Services } from '../platform';
import { originOf, welcome } from './arrivals';
import { hearFrom, recentMessages } from './chat';
import { MiniSignIn, signInFromMini } from './mini-program';
import { holderOf } from './passes';
import { cancelPickup, orderForPickup, ordersOf, PickupRequest } from './pickups';
import { browse, publishedPhoto, showProduct } from './shelf';
import { companyOf, visiting, type Answer, type Visit } from './visits';

const Browsing = z.object({
  q: text(40).catch(''),
  category: text(40).catch(''),
  page: z.coerce.number().int().min(0).max(1000).catch(0),
});
/** Where to go after joining: only ever a page of this mall. */
const Joining = Referral.partial().extend({
  next: z
    .string()
    .regex(/^(\/[\w-]+)+$/)
    .catch('/me'),
});
const Typed = z.object({
  name: z.string().catch(''),
  phone: z.string().catch(''),
  consent: z.string().optional(),
});
const Joiner = z.object({ name: CustomerFields.shape.name, phone: Phone });

/** A page that is someone's own. A stranger joins first, and comes back to `next`. */
const own =
  (
    next: (visit: Visit) => string,
    serve: (visit: Visit, customer: CustomerRow) => Promise<Answer>,
  ) =>
  (visit: Visit) =>
    visit.customer
      ? serve(visit, visit.customer)
      : { goTo: `${visit.mall.path}/join?next=${next(visit)}` };

const idIn = (visit: Visit, name: string) => visit.read(z.object({ [name]: Id }))[name] as string;

async function join(visit: Visit, signUps: RateLimit): Promise<Answer> {
  const { work, mall, frame } = visit;
  const { next, ...referral } = visit.read(Joining);
  if (visit.customer) return { goTo: mall.path + next };
  const typed = visit.read(Typed);
  const joiner = Joiner.safeParse(typed);
  if (!joiner.success) {
    const faulty = joiner.error.issues.map(({ path }) => String(path[0]));
    return {
      status: 400,
      page: joinPage(frame, { typed, faulty, gift: await welcomeGift(visit) }),
    };
  }

  await signUps.require(visit.caller);
  const fields = {
    ...joiner.data,
    phoneVerified: false,
    consent: typed.consent ? 'given' : 'not_asked',
  } as const;
  const customer = await welcome(
    work,
    fields,
    await originOf(work, referral.storeId ? 'poster' : 'mall', referral),
  );
  return { goTo: mall.path + next, asCustomer: customer };
}

async function welcomeGift({ work, mall: { welcomeCampaignId: id } }: Visit) {
  const campaign = id ? await findCampaign(work, id) : undefined;
  return campaign && !campaignFault(campaign, await companyDay(work)) ? campaign : undefined;
}

async function claimable(visit: Visit) {
  const campaign = await findCampaign(visit.work, idIn(visit, 'campaignId'));
  if (!campaign?.claimable) throw new Problem('not_found');
  return campaign;
}

async function showMine({ work, frame }: Visit, customer: CustomerRow): Promise<Answer> {
  const [orders, coupons, timeZone] = await Promise.all([
    ordersOf(work, customer),
    listCoupons(work, { customerId: customer.id, status: 'issued', limit: 50 }),
    companyTimeZone(work),
  ]);
  return { page: myPage(frame, { customer, orders, coupons: coupons.items, timeZone }) };
}

export async function serveMall(app: FastifyInstance, services: Services) {
  await app.register(cookie);
  await app.register(formBody, { bodyLimit: 8 * 1024 });
  const handler = visiting(services);
  const base = mallPath(':companyCode');
  const options = { schema: { hide: true }, bodyLimit: 8 * 1024 };
  const get = (path: string, serve: Parameters<typeof handler>[0]) =>
    app.get(base + path, options, handler(serve));
  const post = (path: string, serve: Parameters<typeof handler>[0]) =>
    app.post(base + path, options, handler(serve));
  const limits = {
    signUps: new RateLimit(services, 'mall signUps', 20, HOUR),
    orders: new RateLimit(services, 'mall orders', 10, HOUR),
    messages: new RateLimit(services, 'mall messages', 20, MINUTE),
    miniSignIns: new RateLimit(services, 'mall miniSignIns', 30, MINUTE),
  };
  const [toMine, toChat] = [() => '/me', () => '/chat'];

  get('', async (visit) => {
    const asked = visit.read(Browsing);
    return {
      page: homePage(visit.frame, {
        ...asked,
        ...(await browse(visit.work, asked, visit.customer)),
      }),
    };
  });
  get('/products/:productId', async (visit) => ({
    page: productPage(
      visit.frame,
      await showProduct(visit.work, idIn(visit, 'productId'), visit.customer),
      newId(),
    ),
  }));
  get('/photos/:photoId/:size', async ({ work, read }) => {
    const { photoId, size } = read(
      z.object({ photoId: Id, size: z.enum(['picture', 'thumbnail']) }),
    );
    return { jpeg: await publishedPhoto(work, photoId, size) };
  });

  get('/join', async (visit) =>
    visit.customer
      ? { goTo: visit.mall.path + visit.read(Joining).next }
      : { page: joinPage(visit.frame, { gift: await welcomeGift(visit) }) },
  );
  post('/join', (visit) => join(visit, limits.signUps));
  get('/enter', async ({ work, mall, read }) => {
    const holder = await holderOf(work, read(z.object({ pass: z.string() })).pass);
    if (!holder) throw new Problem('token_expired');
    return { goTo: `${mall.path}/me`, asCustomer: holder };
  });
  app.post(
    `${base}/mini-sessions`,
    { ...options, schema: { hide: true, body: MiniSignIn } },
    async (request) => {
      await limits.miniSignIns.require(request.ip);
      return signInFromMini(
        services,
        await companyOf(services, request),
        MiniSignIn.parse(request.body),
      );
    },
  );

  get('/me', own(toMine, showMine));
  post(
    '/consent',
    own(toMine, async ({ work, mall, read }, { id }) => {
      await changeCustomer(
        work,
        await lockListedCustomer(work, id),
        read(z.object({ consent: z.enum(['given', 'withdrawn']) })),
      );
      return { goTo: `${mall.path}/me` };
    }),
  );
  post(
    '/orders',
    own(
      (visit) => `/products/${idIn(visit, 'productId')}`,
      async ({ work, mall, read, caller }, { id, phoneVerified }) => {
        await limits.orders.require(phoneVerified ? id : caller);
        await orderForPickup(work, mall, id, read(PickupRequest));
        return { goTo: `${mall.path}/me` };
      },
    ),
  );
  post(
    '/orders/:orderId/cancel',
    own(toMine, async (visit, { id }) => {
      await cancelPickup(visit.work, id, idIn(visit, 'orderId'));
      return { goTo: `${visit.mall.path}/me` };
    }),
  );

  get('/coupons/:campaignId', async (visit) => {
    const campaign = await claimable(visit);
    const fault = campaignFault(campaign, await companyDay(visit.work));
    if (fault) throw new Problem(fault);
    return { page: claimPage(visit.frame, campaign, newId()) };
  });
  post(
    '/coupons/:campaignId',
    own(
      (visit) => `/coupons/${idIn(visit, 'campaignId')}`,
      async (visit, { id: customerId }) => {
        await issueCoupon(visit.work, {
          id: idIn(visit, 'id'),
          campaignId: (await claimable(visit)).id,
          customerId,
          claimed: true,
        });
        return { goTo: `${visit.mall.path}/me` };
      },
    ),
  );

  app.get(`${base}/chat.js`, options, (_request, reply) =>
    reply.type('text/javascript').send(CHAT_SCRIPT),
  );
  get(
    '/chat',
    own(toChat, async ({ work, frame }, { id, storeIds }) => {
      const messages = await recentMessages(work, id);
      return { page: chatPage(frame, messages, messages.at(-1)?.storeId ?? storeIds.at(-1)) };
    }),
  );
  get(
    '/chat/messages',
    own(toChat, async ({ work, frame }, { id }) => ({
      page: messageList(frame, await recentMessages(work, id)),
    })),
  );
  post(
    '/chat',
    own(toChat, async ({ work, mall, read }, { id }) => {
      await limits.messages.require(id);
      const said = read(z.object({ text: requiredText(MESSAGE_LENGTH), storeId: Id.optional() }));
      await hearFrom(work, id, said.text, said.storeId);
      return { goTo: `${mall.path}/chat` };
    }),
  );
}
