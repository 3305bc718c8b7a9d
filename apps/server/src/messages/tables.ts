import type { Message, WechatAppKind } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export type MessageRow = Omit<Message, 'text'> & {
  sealedText: Buffer;
  unread: boolean;
  latest: boolean;
};

export interface WechatUserRow {
  openIdHash: string;
  app: WechatAppKind;
  openId: Buffer | null;
  customerId: string;
  windowUntil: string | null;
  repliesLeft: number;
}

declare module '../platform/database/tables' {
  interface Tables {
    messages: CompanyRow & MessageRow;
    quickReplies: CompanyRow & { replies: string[] };
    wechatApps: CompanyRow & { kind: WechatAppKind; appId: string; keys: Buffer };
    wechatUsers: CompanyRow & WechatUserRow;
    wechatPushes: CompanyRow & { keyHash: string; at: string };
  }
}
