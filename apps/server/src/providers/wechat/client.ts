import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { request } from 'node:https';
import { text } from 'node:stream/consumers';
import * as z from 'zod';
import { BILL_TIMEOUT_MS, readDownload } from '../bills';
import type { WechatAccount } from './account';

export type Fields = Partial<Record<string, string>>;

export interface WechatEndpoint {
  url: string;
  /** The certificate to trust in place of the public authorities, for a stand-in. */
  ca?: string | undefined;
  timeoutMs?: number | undefined;
}

const Reply = z.object({ xml: z.record(z.string(), z.string()) });

export function signFields(fields: Fields, apiKey: string, method: 'MD5' | 'HMAC-SHA256'): string {
  const names = Object.keys(fields).filter((name) => name !== 'sign' && fields[name]);
  const signed = [...names.sort().map((name) => `${name}=${fields[name]}`), `key=${apiKey}`].join(
    '&',
  );
  const hash = method === 'MD5' ? createHash('md5') : createHmac('sha256', apiKey);
  return hash.update(signed).digest('hex').toUpperCase();
}

const escapeXml = (value: string) =>
  value.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

const toXml = (fields: Fields) =>
  `<xml>${Object.entries(fields)
    .map(([name, value = '']) => `<${name}>${escapeXml(value)}</${name}>`)
    .join('')}</xml>`;

/** Version 2 of WeChat Pay's API. A call gives null unless WeChat's signed answer about this trade came back. */
export async function createWechatClient(
  account: WechatAccount,
  { url, ca, timeoutMs = 10_000 }: WechatEndpoint,
) {
  const { XMLParser } = await import('fast-xml-parser');
  // Every value stays as it was written, or a 28-digit number would not match its signature.
  const parser = new XMLParser({ parseTagValue: false, ignoreDeclaration: true });

  function post(path: string, fields: Fields, withinMs: number): Promise<IncomingMessage> {
    const unsigned = {
      ...fields,
      appid: account.appId,
      mch_id: account.mchId,
      nonce_str: randomBytes(16).toString('hex'),
      sign_type: 'HMAC-SHA256',
    };
    const body = toXml({ ...unsigned, sign: signFields(unsigned, account.apiKey, 'HMAC-SHA256') });
    const identity = path.startsWith('/secapi/') && {
      cert: account.certificate,
      key: account.privateKey,
    };
    const options = {
      method: 'POST',
      headers: { 'content-type': 'text/xml' },
      ca,
      ...identity,
      signal: AbortSignal.timeout(withinMs),
    };
    return new Promise((resolve, reject) => {
      request(url + path, options, resolve)
        .on('error', reject)
        .end(body);
    });
  }

  function isGenuine(reply: Fields, asked: Fields): boolean {
    const method = reply.sign?.length === 64 ? 'HMAC-SHA256' : 'MD5';
    const isAboutOurTrade =
      !reply.out_trade_no || !asked.out_trade_no || reply.out_trade_no === asked.out_trade_no;
    return (
      reply.return_code === 'SUCCESS' &&
      reply.sign === signFields(reply, account.apiKey, method) &&
      isAboutOurTrade
    );
  }

  async function call(path: string, fields: Fields): Promise<Fields | null> {
    try {
      const { xml } = Reply.parse(parser.parse(await text(await post(path, fields, timeoutMs))));
      return isGenuine(xml, fields) ? xml : null;
    } catch {
      // The error goes no further: it can quote the request, payment code included.
      return null;
    }
  }

  /** For a bill, which is not signed: only TLS vouches for it. This one throws. */
  const download = async (path: string, fields: Fields) =>
    readDownload(await post(path, fields, BILL_TIMEOUT_MS));

  return Object.assign(call, { download });
}

export type WechatClient = Awaited<ReturnType<typeof createWechatClient>>;
