import { sign, verify } from 'node:crypto';
import * as z from 'zod';
import { readPrivateKey, readPublicKey } from '../rsa-keys';

/** One terminal of one store, as 收钱吧 has registered it. */
export interface TerminalAccount {
  appId: string;
  brandCode: string;
  storeSn: string;
  workstationSn: string;
  privateKey: string;
  providerPublicKey: string;
}

const Fen = z
  .string()
  .regex(/^-?\d{1,12}$/)
  .transform(Number);

const TerminalOrder = z
  .object({
    check_sn: z.string(),
    order_status: z.coerce.string(),
    tenders: z.array(
      z.object({ tender_sn: z.string().optional(), amount: Fen, pay_status: z.coerce.string() }),
    ),
  })
  .partial();
export type TerminalOrder = z.output<typeof TerminalOrder>;

const Response = z.object({
  body: z.object({
    result_code: z.string(),
    biz_response: z
      .object({
        result_code: z.string(),
        error_code: z.string().nullish(),
        data: TerminalOrder.nullish(),
      })
      .nullish(),
  }),
});

/** `rejected` is about the request's form or signature, and `refused` about what it asked for. */
export type TerminalReply =
  { status: 'done'; order: TerminalOrder } | { status: 'rejected' | 'refused' | 'unknown' };

const UNKNOWN: TerminalReply = { status: 'unknown' };
const TIMEOUT_MS = 10_000;
/** The signature covers the response's exact text, which parsing would lose. */
const ENVELOPE = /^\s*\{\s*"response"\s*:\s*(\{.*\})\s*,\s*"signature"\s*:\s*("[^"]*")\s*\}\s*$/s;

/** Whole seconds, with the offset written out. */
export const terminalTime = () => new Date().toISOString().replace(/\.\d+Z$/, '+00:00');

function readBody({
  result_code,
  biz_response: result,
}: z.output<typeof Response>['body']): TerminalReply {
  if (result_code === '400') return { status: 'rejected' };
  if (result_code !== '200' || !result) return UNKNOWN;
  if (result.result_code === '200') return { status: 'done', order: result.data ?? {} };
  // The reference lists no business codes, so anything that sounds like a fault stays in doubt.
  const isFault =
    result.result_code.startsWith('5') || /SYSTEM|UNKNOWN/.test(result.error_code ?? '');
  return isFault ? UNKNOWN : { status: 'refused' };
}

/** 轻POS, version 1.0.0. A call is unknown unless the provider's signed answer about this order came back. */
export function createTerminalClient(account: TerminalAccount, url: string) {
  const ownKey = readPrivateKey(account.privateKey);
  const providerKey = readPublicKey(account.providerPublicKey);
  if (!ownKey || !providerKey) throw new Error("The terminal's keys cannot be read");

  const post = async (action: string, body: object): Promise<string> => {
    const head = {
      appid: account.appId,
      version: '1.0.0',
      sign_type: 'SHA256',
      request_time: terminalTime(),
    };
    const request = JSON.stringify({ head, body });
    const signature = sign('sha256', Buffer.from(request), ownKey).toString('base64');
    const response = await fetch(`${url}/api/lite-pos/v1/sales/${action}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: `{"request":${request},"signature":"${signature}"}`,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return response.text();
  };

  const readReply = (text: string, action: string, checkSn: string): TerminalReply => {
    const [, response = '', quoted = '""'] = ENVELOPE.exec(text) ?? [];
    const signature = Buffer.from(JSON.parse(quoted) as string, 'base64');
    if (!verify('sha256', Buffer.from(response), providerKey, signature)) return UNKNOWN;
    const reply = readBody(Response.parse(JSON.parse(response)).body);
    // The reference does not say which number the answer to a void carries.
    return reply.status === 'done' && action !== 'void' && reply.order.check_sn !== checkSn
      ? UNKNOWN
      : reply;
  };

  return (action: 'purchase' | 'query' | 'void' | 'refund', checkSn: string, body: object) =>
    post(action, { brand_code: account.brandCode, ...body })
      .then((text) => readReply(text, action, checkSn))
      .catch(() => UNKNOWN);
}
