import { api } from '@phone-retail/core';
import { customerId } from '../customers/customers.samples';
import type { Samples, World } from '../testing/samples';

const greeting = async (world: World) => ({
  ...(await customerId(world)),
  storeId: world.storeA,
  text: '您好',
});
const greeted = async (world: World) => ({
  customerId: (await world.assistant.call(api.sendMessage, await greeting(world))).customerId,
  storeId: world.storeA,
});
const withMini = ({ owner, server }: World) =>
  owner.call(api.saveMiniProgram, server.wechatOpen.mini);

export default {
  listThreads: (world) => greeted(world).then(() => ({})),
  listMessages: greeted,
  getReplyWindow: customerId,
  sendMessage: greeting,
  markThreadRead: greeted,
  getQuickReplies: () => ({}),
  saveQuickReplies: () => ({ replies: ['您好'] }),
  listWechatApps: (world) => withMini(world).then(() => ({})),
  saveOfficialAccount: ({ server }) => server.wechatOpen.official,
  saveMiniProgram: ({ server }) => server.wechatOpen.mini,
  testWechatApp: (world) => withMini(world).then(() => ({ kind: 'mini' })),
} satisfies Samples;
