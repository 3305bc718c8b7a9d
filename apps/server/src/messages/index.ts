import { api } from '@phone-retail/core';
import { handle, type Area, type Work } from '../platform';
import { deliverJob, sendMessage } from './sending';
import { listMessages, listThreads, markThreadRead } from './threads';
import { listWechatApps, saveWechatApp, testWechatApp } from './wechat-apps';
import { followerOf, forgetOldPushes } from './wechat-users';

export { addMessage, messageBelongings, messagesOf, withText } from './threads';
export { findWechatApp, wechatClient } from './wechat-apps';
export {
  followerOf,
  isRepeat,
  linkWechatUser,
  lockWechatUser,
  updateWechatUser,
} from './wechat-users';

const USUAL_REPLIES = [
  '您好，请问想了解哪款手机？',
  '这款有现货，欢迎到店体验。',
  '好的，已为您留货。',
];

async function getQuickReplies({ db }: Work) {
  return (
    (await db.from('quickReplies').select('replies').executeTakeFirst()) ?? {
      replies: USUAL_REPLIES,
    }
  );
}

function saveQuickReplies(work: Work, saved: { replies: string[] }) {
  work.db.send(
    work.db
      .insertInto('quickReplies')
      .values(saved)
      .onConflict((conflict) => conflict.column('companyId').doUpdateSet(saved)),
  );
  work.changed('quickReplies', work.companyId);
  return saved;
}

export const messagesArea: Area = {
  handlers: [
    handle(api.listThreads, listThreads),
    handle(api.listMessages, listMessages),
    handle(api.sendMessage, sendMessage),
    handle(api.markThreadRead, markThreadRead),
    handle(api.getQuickReplies, getQuickReplies),
    handle(api.saveQuickReplies, saveQuickReplies),
    handle(api.listWechatApps, listWechatApps),
    handle(api.testWechatApp, testWechatApp),
    handle(api.getReplyWindow, async (work, { customerId }) => ({
      window: (await followerOf(work, customerId))?.window ?? null,
    })),
    handle(api.saveOfficialAccount, (work, keys) => saveWechatApp(work, 'official', keys)),
    handle(api.saveMiniProgram, (work, keys) => saveWechatApp(work, 'mini', keys)),
  ],
  jobs: [deliverJob],
  chores: [forgetOldPushes],
};
