import { HOUR, Id, isProblem, Referral, wechatPushPath } from '@phone-retail/core';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import {
  findWechatApp,
  followerOf,
  isRepeat,
  linkWechatUser,
  lockWechatUser,
  updateWechatUser,
  wechatClient,
} from '../messages';
import { after, FollowUp, runWork, type Job, type Services, type Work } from '../platform';
import { isFromWechat, readPush, type Push } from '../providers';
import { noteArrival, originOf, welcome } from './arrivals';
import { hearFrom } from './chat';
import { entranceFor, PASS_LIFE } from './passes';

const REPLY_WINDOW = { ms: 48 * HOUR, replies: 5 };

/** A scene holds 64 characters, which is two ids without their dashes. */
const toScene = ({ storeId, userId = '' }: Referral) => (storeId + userId).replaceAll('-', '');

function fromScene(scene: string): Referral | undefined {
  const [storeId, userId] = (scene.match(/.{32}/g) ?? []).map((hex) =>
    hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  );
  return Referral.safeParse({ storeId, userId }).data;
}

export async function createFollowCode(work: Work, referral: Referral) {
  const client = await wechatClient(work, 'official');
  return new FollowUp<{ url: string | null }>({ url: null }, async () => ({
    url: await client.followCode(toScene(referral)),
  }));
}

/** WeChat allows a few messages in the minute after a scan. This one leads into the mall, signed in. */
export const greetJob: Job<string> = {
  name: 'greet_follower',
  async run(services, companyId, customerId) {
    const { publicUrl } = services.settings;
    const greeting = await runWork(services, companyId, async (work) => ({
      client: await wechatClient(work, 'official'),
      follower: await followerOf(work, customerId),
      path: await entranceFor(work, customerId, PASS_LIFE.inChat),
    })).catch((error: unknown) => {
      if (!isProblem(error)) throw error;
    });
    if (!greeting?.follower || !publicUrl) return;
    await greeting.client.sendText(
      greeting.follower.openId,
      `欢迎光临！<a href="${publicUrl}${greeting.path}">查看我的优惠券和订单</a>`,
    );
  },
};

async function unfollow(work: Work, openId: string, customerId: string): Promise<void> {
  updateWechatUser(work, openId, { openId: null, windowUntil: null, repliesLeft: 0 });
  const followed = await work.db
    .from('arrivals')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('kind', '=', 'followed')
    .orderBy('id', 'desc')
    .executeTakeFirst();
  noteArrival(work, 'unfollowed', customerId, followed ?? (await originOf(work, 'wechat')));
}

async function takePush(work: Work, push: Push): Promise<void> {
  const { openId } = push;
  if (push.type === 'other' || (await isRepeat(work, push.key))) return;
  const known = await lockWechatUser(work, openId);
  if (push.type === 'unfollowed')
    return known?.openId ? unfollow(work, openId, known.customerId) : undefined;

  const referral = 'scene' in push ? fromScene(push.scene) : undefined;
  const origin = await originOf(work, referral ? 'poster' : 'wechat', referral);
  // WeChat tells nothing of a follower but their id.
  const newcomer = { name: `微信用户 ${openId.slice(-4)}`, phoneVerified: false };
  const customerId = known?.customerId ?? (await welcome(work, newcomer, origin)).id;
  linkWechatUser(work, 'official', openId, customerId);
  if (push.type === 'followed') noteArrival(work, 'followed', customerId, origin);

  if (push.type !== 'message') return work.enqueue(greetJob, customerId);
  updateWechatUser(work, openId, {
    windowUntil: after(work.now, REPLY_WINDOW.ms),
    repliesLeft: REPLY_WINDOW.replies,
  });
  await hearFrom(work, customerId, push.text);
}

const Signed = z.object({ timestamp: z.string(), nonce: z.string() });
const params = z.object({ companyId: Id });
const TryOut = z.object({
  params,
  query: Signed.extend({ signature: z.string(), echostr: z.string().regex(/^\w{1,64}$/) }),
});
const Pushed = z.object({
  params,
  query: Signed.extend({ msg_signature: z.string() }),
  body: z.string(),
});

export function serveWechatPushes(app: FastifyInstance, services: Services): void {
  const keysOf = (companyId: string) =>
    runWork(services, companyId, async (work) => (await findWechatApp(work, 'official'))?.keys);
  const options = { schema: { hide: true }, bodyLimit: 64 * 1024 };
  app.addContentTypeParser(
    ['text/xml', 'application/xml'],
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );

  app.get(wechatPushPath(':companyId'), options, async (request, reply) => {
    const tried = TryOut.safeParse(request).data;
    const keys = tried && (await keysOf(tried.params.companyId));
    return keys && isFromWechat(keys, tried.query, tried.query.signature)
      ? tried.query.echostr
      : reply.status(403).send();
  });

  app.post(wechatPushPath(':companyId'), options, async (request, reply) => {
    const pushed = Pushed.safeParse(request).data;
    const keys = pushed && (await keysOf(pushed.params.companyId));
    const push = keys && (await readPush(keys, pushed.query, pushed.body));
    if (!push) return reply.status(403).send();
    await runWork(services, pushed.params.companyId, (work) => takePush(work, push));
    return 'success';
  });
}
