import Fastify from 'fastify';
import { createCipheriv, createHash, randomBytes } from 'node:crypto';
import { randomDigits } from '../alipay/payment-codes';
import { writeXml, type Fields } from '../wechat/wire';

const random = (length: number) => randomBytes(length).toString('hex').slice(0, length);
const sha1OfSorted = (...parts: string[]) =>
  createHash('sha1').update(parts.sort().join('')).digest('hex');

/** Sixteen random bytes, the length, the message and the app's id, padded to 32 bytes. */
function encrypt(aesKey: string, appId: string, message: string): string {
  const key = Buffer.from(`${aesKey}=`, 'base64');
  const length = Buffer.alloc(4);
  length.writeUInt32BE(Buffer.byteLength(message));
  const plain = Buffer.concat([randomBytes(16), length, Buffer.from(message + appId)]);
  const padding = 32 - (plain.length % 32);
  const cipher = createCipheriv('aes-256-cbc', key, key.subarray(0, 16)).setAutoPadding(false);
  return Buffer.concat([
    cipher.update(plain),
    cipher.update(Buffer.alloc(padding, padding)),
    cipher.final(),
  ]).toString('base64');
}

/** WeChat's API for one official account and one mini-program, on loopback. */
export async function startWechatOpenStandIn() {
  const official = {
    appId: `wx${random(16)}`,
    secret: random(32),
    token: random(16),
    aesKey: random(43),
  };
  const mini = { appId: `wx${random(16)}`, secret: random(32) };
  const tokens = new Set<string>();
  const repliesLeft = new Map<string, number>();
  const sent: { openId: string; text: string }[] = [];
  /** Each works once. */
  const codes = new Map<string, { openId: string; phone?: string }>();
  function redeem(code: string) {
    const holder = codes.get(code);
    codes.delete(code);
    return holder;
  }
  const isApp = ({ appid, secret }: Fields) =>
    [official, mini].some((app) => app.appId === appid && app.secret === secret);

  const server = Fastify({ forceCloseConnections: true });
  function withToken(path: string, answer: (body: never) => object): void {
    server.post<{ Querystring: Fields }>(path, ({ query, body }) =>
      tokens.has(query.access_token ?? '') ? answer(body as never) : { errcode: 40001 },
    );
  }
  server.post<{ Body: Fields }>('/cgi-bin/stable_token', ({ body }) => {
    if (!isApp(body)) return { errcode: 40125 };
    const token = random(120);
    tokens.add(token);
    return { access_token: token, expires_in: 7200 };
  });
  server.get<{ Querystring: Fields }>('/sns/jscode2session', ({ query }) => {
    const holder = isApp(query) && redeem(query.js_code ?? '');
    return holder ? { openid: holder.openId, session_key: random(24) } : { errcode: 40029 };
  });
  withToken(
    '/cgi-bin/qrcode/create',
    ({ action_info }: { action_info: { scene: { scene_str: string } } }) => {
      const scene = action_info.scene.scene_str;
      return scene.length <= 64
        ? { ticket: random(32), url: `http://weixin.qq.com/q/${scene}` }
        : { errcode: 40053 };
    },
  );
  withToken(
    '/cgi-bin/message/custom/send',
    ({ touser, text }: { touser: string; text: { content: string } }) => {
      const left = repliesLeft.get(touser);
      if (!left) return { errcode: left === undefined ? 45015 : 45047 };
      repliesLeft.set(touser, left - 1);
      sent.push({ openId: touser, text: text.content });
      return { errcode: 0 };
    },
  );
  withToken('/wxa/business/getuserphonenumber', ({ code = '', openid }: Fields) => {
    const holder = redeem(code);
    if (!holder?.phone || holder.openId !== openid) return { errcode: 40029 };
    return {
      errcode: 0,
      phone_info: {
        purePhoneNumber: holder.phone,
        countryCode: 86,
        watermark: { appid: mini.appId },
      },
    };
  });

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    official,
    mini,
    sent,
    expireTokens: () => tokens.clear(),
    /** What `wx.login` and the phone button would hand to the mini-program. */
    signIn(openId: string, phone: string) {
      const [loginCode, phoneCode] = [random(32), random(32)];
      codes.set(loginCode, { openId }).set(phoneCode, { openId, phone });
      return { loginCode, phoneCode };
    },
    /** A safe-mode push about what a user has done, ready to post as often as WeChat would. */
    push(openId: string, fields: Fields, keys = official) {
      const isMessage = fields.MsgType !== 'event';
      if (fields.Event === 'unsubscribe') repliesLeft.delete(openId);
      else repliesLeft.set(openId, isMessage ? 5 : 3);

      const [timestamp, nonce] = [String(Math.floor(Date.now() / 1000)), randomDigits(9)];
      const xml = writeXml({
        FromUserName: openId,
        CreateTime: timestamp,
        ...(isMessage && { MsgId: randomDigits(17) }),
        ...fields,
      });
      const encrypted = encrypt(keys.aesKey, keys.appId, xml);
      const query = new URLSearchParams({
        timestamp,
        nonce,
        encrypt_type: 'aes',
        signature: sha1OfSorted(keys.token, timestamp, nonce),
        msg_signature: sha1OfSorted(keys.token, timestamp, nonce, encrypted),
      });
      return { query: query.toString(), body: writeXml({ Encrypt: encrypted }) };
    },
    stop: () => server.close(),
  };
}
