import { MINUTE, SECOND } from '@phone-retail/core';
import * as z from 'zod';

export const WECHAT_OPEN_URL = 'https://api.weixin.qq.com';

export interface WechatKeys {
  appId: string;
  secret: string;
}

const Reply = z
  .object({
    errcode: z.int(),
    access_token: z.string(),
    expires_in: z.int(),
    url: z.string(),
    openid: z.string(),
    phone_info: z.object({
      purePhoneNumber: z.string(),
      countryCode: z.coerce.string(),
      watermark: z.object({ appid: z.string() }),
    }),
  })
  .partial();
type Reply = z.output<typeof Reply>;

const TOKEN_REFUSED = new Set<number | undefined>([40001, 40014, 42001]);
const BUSY = -1;

/** An official account or a mini-program. No method throws: null means that nothing usable came back. */
export class WechatOpenClient {
  private token: { value: string; goodUntil: number } | undefined;

  constructor(
    private readonly keys: WechatKeys,
    private readonly url: string,
  ) {}

  async accepts(): Promise<boolean> {
    this.token = undefined;
    return (await this.accessToken()) !== null;
  }

  async sendText(
    openId: string,
    content: string,
  ): Promise<'delivered' | 'undelivered' | 'unconfirmed'> {
    if (!(await this.accessToken())) return 'undelivered';
    const reply = await this.call('/cgi-bin/message/custom/send', {
      touser: openId,
      msgtype: 'text',
      text: { content },
    });
    if (!reply || reply.errcode === BUSY) return 'unconfirmed';
    return reply.errcode === 0 ? 'delivered' : 'undelivered';
  }

  /** The text of a permanent QR code, whose scene comes back in the push of whoever scans it. */
  async followCode(scene: string): Promise<string | null> {
    const body = {
      action_name: 'QR_LIMIT_STR_SCENE',
      action_info: { scene: { scene_str: scene } },
    };
    return (await this.call('/cgi-bin/qrcode/create', body))?.url ?? null;
  }

  /** The id of the user whom `wx.login` gave this code to. */
  async identify(loginCode: string): Promise<string | null> {
    const { appId: appid, secret } = this.keys;
    const query = new URLSearchParams({
      appid,
      secret,
      js_code: loginCode,
      grant_type: 'authorization_code',
    });
    const reply = await this.request(`/sns/jscode2session?${query.toString()}`);
    return reply?.openid ?? null;
  }

  /** The number that this user has agreed to share. WeChat checks that the code is theirs. */
  async phoneOf(code: string, openId: string): Promise<string | null> {
    const phone = (await this.call('/wxa/business/getuserphonenumber', { code, openid: openId }))
      ?.phone_info;
    if (phone?.watermark.appid !== this.keys.appId) return null;
    return phone.countryCode === '86'
      ? phone.purePhoneNumber
      : `+${phone.countryCode}${phone.purePhoneNumber}`;
  }

  private async accessToken(): Promise<string | null> {
    if (this.token && Date.now() < this.token.goodUntil) return this.token.value;
    const { appId: appid, secret } = this.keys;
    const reply = await this.request('/cgi-bin/stable_token', {
      grant_type: 'client_credential',
      appid,
      secret,
    });
    if (!reply?.access_token) return null;
    this.token = {
      value: reply.access_token,
      goodUntil: Date.now() + (reply.expires_in ?? 0) * SECOND - 4 * MINUTE,
    };
    return reply.access_token;
  }

  private async call(path: string, body: object, mayRetry = true): Promise<Reply | null> {
    const token = await this.accessToken();
    const reply = token
      ? await this.request(`${path}?access_token=${encodeURIComponent(token)}`, body)
      : null;
    if (!mayRetry || !TOKEN_REFUSED.has(reply?.errcode)) return reply;
    this.token = undefined;
    return this.call(path, body, false);
  }

  private async request(path: string, body?: object): Promise<Reply | null> {
    try {
      const response = await fetch(this.url + path, {
        ...(body && {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(body),
        }),
        redirect: 'error',
        signal: AbortSignal.timeout(8 * SECOND),
      });
      return Reply.parse(await response.json());
    } catch {
      // The error goes no further: it can quote an address that holds the secret.
      return null;
    }
  }
}
