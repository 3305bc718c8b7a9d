import { z } from 'zod';
import { readPrivateKey, readPublicKey, type AlipayAccount } from './account';

const replySchema = z.object({
  code: z.string(),
  sub_code: z.string().optional(),
  out_trade_no: z.string().optional(),
  trade_no: z.string().optional(),
  trade_status: z.string().optional(),
  total_amount: z.string().optional(),
  retry_flag: z.string().optional(),
  action: z.string().optional(),
  fund_change: z.string().optional(),
  refund_status: z.string().optional(),
  bill_download_url: z.string().optional(),
});

export type AlipayReply = z.infer<typeof replySchema>;

export interface AlipayClientOptions {
  gatewayUrl: string;
  timeoutMs?: number;
}

export interface AlipayClient {
  gatewayUrl: string;
  /** Null unless Alipay's signed answer about this trade came back. */
  call(
    method: string,
    content: Record<string, string | object>,
    notifyUrl?: string,
  ): Promise<AlipayReply | null>;
  isSignedNotification(fields: Record<string, string>): boolean;
}

export const ACCEPTED = '10000';

const DEFAULT_TIMEOUT_MS = 10_000;
const BEIJING_OFFSET_MS = 8 * 3_600_000;

/** The SDK would stamp a request in the process's own time zone. */
const beijingTimestamp = (): string =>
  new Date(Date.now() + BEIJING_OFFSET_MS).toISOString().slice(0, 19).replace('T', ' ');

/** Rejects an account whose keys cannot be read. */
export async function createAlipayClient(
  account: AlipayAccount,
  { gatewayUrl, timeoutMs = DEFAULT_TIMEOUT_MS }: AlipayClientOptions,
): Promise<AlipayClient> {
  const privateKey = readPrivateKey(account.privateKey);
  const alipayKey = readPublicKey(account.alipayPublicKey);
  // Without Alipay's key the SDK would accept any reply.
  if (!privateKey || !alipayKey) throw new Error('The Alipay keys cannot be read');

  // Loaded on first use, so that it does not slow the server's start.
  const { AlipaySdk } = await import('alipay-sdk');
  const sdk = new AlipaySdk({
    appId: account.appId,
    keyType: 'PKCS8',
    privateKey: privateKey.export({ format: 'der', type: 'pkcs8' }).toString('base64'),
    alipayPublicKey: alipayKey.export({ format: 'der', type: 'spki' }).toString('base64'),
    // Each of the two defaults to production on its own.
    gateway: gatewayUrl,
    endpoint: new URL(gatewayUrl).origin,
    timeout: timeoutMs,
    camelcase: false,
  });

  return {
    gatewayUrl,

    async call(method, content, notifyUrl) {
      const request = {
        timestamp: beijingTimestamp(),
        bizContent: content,
        ...(notifyUrl && { notifyUrl }),
      };
      try {
        const reply = replySchema.parse(await sdk.exec(method, request, { validateSign: true }));
        // Only a refusal may leave out the trade number.
        if (reply.code !== ACCEPTED && !reply.out_trade_no) return reply;
        return reply.out_trade_no === content.out_trade_no ? reply : null;
      } catch {
        // The error goes no further: it can quote the request, payment code included.
        return null;
      }
    },

    isSignedNotification(fields) {
      // The SDK takes the algorithm from the notification, and would accept SHA-1.
      if (fields.sign_type !== 'RSA2' || typeof fields.sign !== 'string') return false;
      return sdk.checkNotifySignV2(fields);
    },
  };
}
