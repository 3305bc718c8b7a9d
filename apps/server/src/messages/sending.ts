import {
  can,
  isWindowOpen,
  Problem,
  type Api,
  type Message,
  type ParsedInputOf,
} from '@phone-retail/core';
import { issueCoupon } from '../coupons';
import { lockListedCustomer } from '../customers';
import { newId, runWork, type Command, type Job, type Work } from '../platform';
import { addMessage, messagesOf, withText } from './threads';
import { findWechatApp } from './wechat-apps';
import { followerOf, updateWechatUser } from './wechat-users';

/** WeChat has no way to tell a repeat, so a message whose fate is unknown is not sent again. */
export const deliverJob: Job<string> = {
  name: 'deliver_message',
  async run(services, companyId, id) {
    const note = (work: Work, delivery: Message['delivery']) =>
      work.db.update('messages').set({ delivery }).where('id', '=', id);
    const taken = await runWork(services, companyId, async (work) => {
      const row = await note(work, 'unconfirmed')
        .where('delivery', '=', 'sending')
        .returningAll()
        .executeTakeFirst();
      if (!row) return undefined;
      const [app, follower] = await Promise.all([
        findWechatApp(work, 'official'),
        followerOf(work, row.customerId),
      ]);
      return { ...withText(work, row), client: app?.client, openId: follower?.openId };
    });
    if (!taken) return;

    const { client, openId, text, storeId } = taken;
    const delivery = client && openId ? await client.sendText(openId, text) : 'undelivered';
    await runWork(services, companyId, (work) => {
      work.db.send(note(work, delivery));
      work.changed('messages', id, storeId);
    });
  },
};

/** Uses up one of the replies that WeChat allows, if there is one. */
async function sendThroughWechat(
  work: Work,
  customerId: string,
  messageId: string,
): Promise<Message['delivery']> {
  const follower = await followerOf(work, customerId);
  if (!follower) return null;
  if (!isWindowOpen(follower.window, work.now)) return 'undelivered';
  updateWechatUser(work, follower.openId, { repliesLeft: follower.window.repliesLeft - 1 });
  work.enqueue(deliverJob, messageId);
  return 'sending';
}

export async function sendMessage(
  command: Command,
  { id = newId(), storeId, campaignId, ...asked }: ParsedInputOf<Api['sendMessage']>,
) {
  if (campaignId && !can(command.actor, 'coupons.send')) throw new Problem('forbidden');
  const coupon = campaignId
    ? await issueCoupon(command, { id, campaignId, customerId: asked.customerId })
    : undefined;
  const { id: customerId } = await lockListedCustomer(command, asked.customerId);
  const repeated = await messagesOf(command, customerId)
    .where('id', '=', id)
    .where('storeId', '=', storeId)
    .executeTakeFirst();
  if (repeated) return withText(command, repeated);

  const text =
    asked.text || (coupon && `送您一张「${coupon.name}」优惠券，${coupon.validTo} 前到店可用。`);
  if (!text) throw new Problem('invalid_input', { field: 'text' });
  const delivery = await sendThroughWechat(command, customerId, id);
  return addMessage(command, {
    id,
    customerId,
    storeId,
    direction: 'out',
    text,
    couponId: coupon?.id ?? null,
    authorId: command.actor.userId,
    delivery,
  });
}
