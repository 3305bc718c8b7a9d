import * as z from 'zod';
import { Done, Id, Instant, PageQuery, pageOf, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { secret } from '../api/visibility';

export const MESSAGE_LENGTH = 500;

export const Message = z.object({
  id: Id,
  customerId: Id,
  storeId: Id,
  direction: z.enum(['in', 'out']),
  text: z.string(),
  couponId: Id.nullable(),
  authorId: Id.nullable(),
  /** What became of it in WeChat. Null if it never went that way. The mall shows it regardless. */
  delivery: z.enum(['sending', 'delivered', 'undelivered', 'unconfirmed']).nullable(),
  at: Instant,
});
export type Message = z.output<typeof Message>;

/** One customer's talk with one store. */
export const Thread = z.object({
  id: Id,
  customerId: Id,
  customerName: z.string(),
  storeId: Id,
  lastText: z.string(),
  lastAt: Instant,
  unread: z.int(),
});
export type Thread = z.output<typeof Thread>;

/** WeChat takes five replies within 48 hours of a customer's last message. */
export const ReplyWindow = z.object({ until: Instant.nullable(), repliesLeft: z.int() });
export type ReplyWindow = z.output<typeof ReplyWindow>;

export const isWindowOpen = ({ until, repliesLeft }: ReplyWindow, now: string): boolean =>
  until !== null && repliesLeft > 0 && Date.parse(now) < Date.parse(until);

export const WechatAppKind = z.enum(['official', 'mini']);
export type WechatAppKind = z.output<typeof WechatAppKind>;

export const WechatApp = z.object({ kind: WechatAppKind, appId: z.string() });

const AppKeys = z.object({
  appId: requiredText(32).regex(/^wx\w+$/),
  secret: secret(requiredText(64)),
});

const QuickReplies = z.object({ replies: z.array(requiredText(MESSAGE_LENGTH)).max(20) });

export const messageRoutes = {
  listThreads: route({
    method: 'GET',
    path: '/api/threads',
    summary: "The talks in the caller's stores, latest first",
    access: 'messages.reply',
    scope: 'own-stores',
    input: PageQuery.extend({ show: z.enum(['all', 'unread']).default('all') }),
    reply: pageOf(Thread),
    topics: ['messages'],
  }),
  listMessages: route({
    method: 'GET',
    path: '/api/customers/{customerId}/messages',
    summary: "A customer's messages with the caller's stores, newest first",
    access: 'messages.reply',
    scope: 'own-stores',
    input: PageQuery.extend({ storeId: Id.optional() }),
    reply: pageOf(Message),
    topics: ['messages'],
  }),
  getReplyWindow: route({
    method: 'GET',
    path: '/api/customers/{customerId}/reply-window',
    summary: 'Whether WeChat takes a reply; null for someone who does not follow the account',
    access: 'messages.reply',
    scope: 'company',
    reply: z.object({ window: ReplyWindow.nullable() }),
    topics: ['messages'],
  }),
  sendMessage: route({
    method: 'POST',
    path: '/api/customers/{customerId}/messages',
    summary: 'Send text, or a coupon of a campaign',
    access: 'messages.reply',
    scope: 'named-store',
    input: z.object({
      id: Id.optional(),
      storeId: Id,
      text: secret(text(MESSAGE_LENGTH).optional()),
      campaignId: Id.optional(),
    }),
    reply: Message,
  }),
  markThreadRead: route({
    method: 'POST',
    path: '/api/customers/{customerId}/messages/read',
    summary: "Mark a customer's messages to the caller's stores as read",
    access: 'messages.reply',
    scope: 'own-stores',
    input: z.object({ storeId: Id.optional() }),
    reply: Done,
  }),
  getQuickReplies: route({
    method: 'GET',
    path: '/api/quick-replies',
    summary: 'The replies offered with one tap',
    access: 'messages.reply',
    scope: 'company',
    reply: QuickReplies,
    topics: ['quickReplies'],
  }),
  saveQuickReplies: route({
    method: 'PUT',
    path: '/api/quick-replies',
    summary: 'Replace the quick replies',
    access: 'marketing.configure',
    scope: 'company',
    input: QuickReplies,
    reply: QuickReplies,
  }),
  listWechatApps: route({
    method: 'GET',
    path: '/api/wechat-apps',
    summary: 'The WeChat accounts that are set up',
    access: 'marketing.configure',
    scope: 'company',
    reply: pageOf(WechatApp),
    topics: ['mall'],
  }),
  saveOfficialAccount: route({
    method: 'PUT',
    path: '/api/wechat-apps/official',
    summary: 'Set up or replace the official account',
    access: 'marketing.configure',
    scope: 'company',
    input: AppKeys.extend({
      token: secret(requiredText(32).regex(/^[0-9A-Za-z]{3,}$/)),
      aesKey: secret(requiredText(43).regex(/^[0-9A-Za-z]{43}$/)),
    }),
    reply: WechatApp,
  }),
  saveMiniProgram: route({
    method: 'PUT',
    path: '/api/wechat-apps/mini',
    summary: 'Set up or replace the mini-program',
    access: 'marketing.configure',
    scope: 'company',
    input: AppKeys,
    reply: WechatApp,
  }),
  testWechatApp: route({
    method: 'POST',
    path: '/api/wechat-apps/test',
    summary: 'Ask WeChat for an access token, to see whether it accepts the keys',
    access: 'marketing.configure',
    scope: 'company',
    input: z.object({ kind: WechatAppKind }),
    reply: z.object({ works: z.boolean() }),
  }),
};
