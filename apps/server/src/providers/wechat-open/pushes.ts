import { decrypt, getSignature } from '@wecom/crypto';
import { timingSafeEqual } from 'node:crypto';
import * as z from 'zod';

export interface PushKeys {
  appId: string;
  token: string;
  aesKey: string;
}

/** `key` is the same on each of WeChat's repeats of a push. */
export type Push = { openId: string; key: string } & (
  | { type: 'followed' | 'scanned'; scene: string }
  | { type: 'unfollowed' | 'other' }
  | { type: 'message'; text: string }
);

const Envelope = z.object({ xml: z.object({ Encrypt: z.string() }) });
const Fields = z.object({
  xml: z.object({
    FromUserName: z.string(),
    CreateTime: z.string(),
    MsgType: z.string(),
    MsgId: z.string().optional(),
    Content: z.string().optional(),
    Event: z.string().optional(),
    EventKey: z.string().optional(),
  }),
});

const MEDIA_NAMES: Partial<Record<string, string>> = {
  image: '图片',
  voice: '语音',
  video: '视频',
  location: '位置',
};

/** With no body, this checks the request by which WeChat tries the address out. */
export function isFromWechat(
  { token }: PushKeys,
  { timestamp, nonce }: { timestamp: string; nonce: string },
  signature: string,
  encrypted = '',
): boolean {
  const [expected, given] = [
    Buffer.from(getSignature(token, timestamp, nonce, encrypted)),
    Buffer.from(signature),
  ];
  return expected.length === given.length && timingSafeEqual(expected, given);
}

function toPush({
  FromUserName: openId,
  CreateTime,
  MsgType,
  MsgId,
  Content,
  Event,
  EventKey = '',
}: z.output<typeof Fields>['xml']): Push {
  const sender = { openId, key: MsgId ?? `${openId} ${CreateTime} ${Event}` };
  if (MsgType !== 'event')
    return { ...sender, type: 'message', text: Content ?? `[${MEDIA_NAMES[MsgType] ?? '消息'}]` };
  if (Event === 'subscribe')
    return { ...sender, type: 'followed', scene: EventKey.replace(/^qrscene_/, '') };
  if (Event === 'SCAN') return { ...sender, type: 'scanned', scene: EventKey };
  return { ...sender, type: Event === 'unsubscribe' ? 'unfollowed' : 'other' };
}

/** Null unless WeChat signed and encrypted it for this account. Only safe mode's signature covers the body. */
export async function readPush(
  keys: PushKeys,
  query: { timestamp: string; nonce: string; msg_signature: string },
  body: string,
): Promise<Push | null> {
  const { XMLParser } = await import('fast-xml-parser');
  // A message's id has more digits than a number can hold.
  const parser = new XMLParser({ parseTagValue: false, processEntities: false });
  try {
    const encrypted = Envelope.parse(parser.parse(body)).xml.Encrypt;
    if (!isFromWechat(keys, query, query.msg_signature, encrypted)) return null;
    const { id, message } = decrypt(keys.aesKey, encrypted);
    return id === keys.appId ? toPush(Fields.parse(parser.parse(message)).xml) : null;
  } catch {
    return null;
  }
}
