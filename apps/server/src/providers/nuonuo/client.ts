import { DAY, SECOND } from '@phone-retail/core';
import { createHmac, randomBytes, randomInt } from 'node:crypto';
import * as z from 'zod';

export interface NuonuoEndpoint {
  tokenUrl: string;
  servicesUrl: string;
}

export const NUONUO_ENDPOINT: NuonuoEndpoint = {
  tokenUrl: 'https://open.nuonuo.com/accessToken',
  servicesUrl: 'https://sdk.nuonuo.com/open/v1/services',
};

export interface NuonuoKeys {
  appKey: string;
  appSecret: string;
}

export type TokenOutcome =
  | { status: 'given'; token: string; lifetimeMs: number }
  | { status: 'rejected' | 'unknown'; note: string };

const TIMEOUT_MS = 10 * SECOND;

const TokenReply = z.union([
  z.object({ access_token: z.string().min(1), expires_in: z.coerce.number() }),
  z.object({ error: z.string(), error_description: z.string() }),
]);

const Reply = z.object({
  code: z.string(),
  describe: z.string().catch(''),
  result: z.unknown().optional(),
});
export type NuonuoReply = z.output<typeof Reply>;

/** Undefined unless an answer of this shape came back. */
function post<Schema extends z.ZodType>(url: string, request: RequestInit, schema: Schema) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  return fetch(url, { ...request, method: 'POST', redirect: 'error', signal })
    .then(async (response) => schema.parse(await response.json()))
    .catch(() => undefined);
}

/** Nuonuo gives an application only 50 tokens in 30 days, so the caller must keep it. */
export async function fetchNuonuoToken(
  { appKey, appSecret }: NuonuoKeys,
  { tokenUrl }: NuonuoEndpoint,
): Promise<TokenOutcome> {
  const form = { client_id: appKey, client_secret: appSecret, grant_type: 'client_credentials' };
  const reply = await post(tokenUrl, { body: new URLSearchParams(form) }, TokenReply);
  if (!reply) return { status: 'unknown', note: '' };
  // The description can quote the secret.
  if ('error' in reply) return { status: 'rejected', note: reply.error };
  // A token that never expires has no positive lifetime.
  const lifetimeMs = reply.expires_in > 0 ? reply.expires_in * SECOND : 365 * DAY;
  return { status: 'given', token: reply.access_token, lifetimeMs };
}

export interface NuonuoSession extends NuonuoKeys {
  token: string;
  sellerTaxNumber: string;
}

export function callNuonuo(
  { appKey, appSecret, token, sellerTaxNumber }: NuonuoSession,
  { servicesUrl }: NuonuoEndpoint,
  method: string,
  content: object,
): Promise<NuonuoReply | undefined> {
  const body = JSON.stringify(content);
  const senid = randomBytes(16).toString('hex');
  const nonce = String(randomInt(10_000_000, 100_000_000));
  const timestamp = String(Math.floor(Date.now() / SECOND));
  const signed = `a=services&l=v1&p=open&k=${appKey}&i=${senid}&n=${nonce}&t=${timestamp}&f=${body}`;
  const headers = {
    'Content-Type': 'application/json',
    'X-Nuonuo-Sign': createHmac('sha1', appSecret).update(signed).digest('base64'),
    accessToken: token,
    userTax: sellerTaxNumber,
    method: `nuonuo.OpeMplatform.${method}`,
  };
  const query = new URLSearchParams({ senid, nonce, timestamp, appkey: appKey });
  return post(`${servicesUrl}?${query.toString()}`, { headers, body }, Reply);
}
