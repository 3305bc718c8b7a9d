import { createSign, createVerify, generateKeyPair } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { randomDigits } from '../alipay/payment-codes';
import { TerminalBooks, type Body, type TerminalOrder } from './books';

const CALLS = ['purchase', 'query', 'void', 'refund'] as const;
type TerminalCall = (typeof CALLS)[number];

export type TerminalFault =
  /** The connection drops, before or after the request is carried out. */
  | 'lost_request'
  | 'lost_reply'
  /** It is carried out, and the reply is spoiled. */
  | 'wrong_signature'
  | 'wrong_amount'
  | 'system_error'
  /** The connection drops, and the request is carried out only after this long. */
  | { lateMs: number };

interface Envelope {
  request: { head: { appid: string; sign_type: string }; body: Body };
  signature: string;
}

const newKeys = () =>
  promisify(generateKeyPair)('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

/**
 * 收钱吧's 轻POS cloud on loopback. With `swipeAfterMs` a customer pays each order after that long;
 * without it, an order waits for `settle`.
 */
export async function startTerminalStandIn({ swipeAfterMs }: { swipeAfterMs?: number } = {}) {
  const [own, merchant] = await Promise.all([newKeys(), newKeys()]);
  const account = {
    appId: `28lp${randomDigits(8)}`,
    brandCode: randomDigits(6),
    storeSn: 'S01',
    workstationSn: '0',
    privateKey: merchant.privateKey,
    providerPublicKey: own.publicKey,
  };
  const books = new TerminalBooks((checkSn) => {
    if (swipeAfterMs !== undefined)
      setTimeout(() => settle('complete', checkSn), swipeAfterMs).unref();
  });
  const faults: { call: TerminalCall; fault: TerminalFault }[] = [];

  /** What happens at the terminal, to one unfinished order or to all of them. */
  function settle(state: TerminalOrder['state'] = 'complete', checkSn?: string): void {
    for (const order of books.orders.values()) {
      const isUnfinished = order.state === 'waiting' || order.state === 'card_inserted';
      if (isUnfinished && (checkSn ?? order.checkSn) === order.checkSn) order.state = state;
    }
  }

  function signed(body: object, key = own.privateKey): string {
    const head = { appid: account.appId, version: '1.0.0', sign_type: 'SHA256' };
    // Indented, so that a client that verifies anything but the exact text fails.
    const response = JSON.stringify({ head, body }, null, 1);
    const signature = createSign('RSA-SHA256').update(response).sign(key, 'base64');
    return `{"response":${response},"signature":"${signature}"}`;
  }

  function isFromMerchant(raw: string, { request: { head, body }, signature }: Envelope): boolean {
    const request = raw.slice(raw.indexOf(':') + 1, raw.lastIndexOf(',"signature"'));
    return (
      head.appid === account.appId &&
      body.brand_code === account.brandCode &&
      createVerify(`RSA-${head.sign_type}`)
        .update(request)
        .verify(merchant.publicKey, signature, 'base64')
    );
  }

  /** Null drops the connection. */
  async function answer(request: IncomingMessage): Promise<string | null> {
    const call = CALLS.find((name) => request.url === `/api/lite-pos/v1/sales/${name}`);
    const raw = await text(request);
    const envelope = JSON.parse(raw) as Envelope;
    if (!call) return null;
    if (!isFromMerchant(raw, envelope))
      return signed({ result_code: '400', error_code: 'ILLEGAL_SIGN' });

    const carryOut = () => books[call](envelope.request.body);
    const next = faults.findIndex((queued) => queued.call === call);
    const fault = next < 0 ? undefined : faults.splice(next, 1)[0]?.fault;
    if (typeof fault === 'object') setTimeout(carryOut, fault.lateMs).unref();
    if (typeof fault === 'object' || fault === 'lost_request') return null;

    const result = carryOut();
    if (!result) return signed({ result_code: '400', error_code: 'INVALID_PARAMS' });
    const body = { result_code: '200', biz_response: result };
    if (fault === 'lost_reply') return null;
    if (fault === 'wrong_signature') return signed(body, merchant.privateKey);
    if (fault === 'system_error')
      return signed({ result_code: '500', error_code: 'UNKNOWN_SYSTEM_ERROR' });
    if (fault !== 'wrong_amount') return signed(body);
    return signed(
      JSON.parse(JSON.stringify(body).replace(/"amount":"\d+"/g, '"amount":"1"')) as object,
    );
  }

  const server = createServer((request, response) => {
    void answer(request)
      .catch(() => null)
      .then((reply) => (reply ? response.end(reply) : response.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    account,
    settle,
    /** The purchases, each with the fen that it still holds after refunds. */
    trades: () =>
      [...books.orders.values()]
        .filter((order) => order.amount > 0)
        .map((order) => ({ ...order, held: books.heldUnder(order.tenderSn) })),
    /** Spoils the next call of one kind. Faults queue up in order. */
    injectFault(call: TerminalCall, fault: TerminalFault): void {
      faults.push({ call, fault });
    },
    clearFaults(): void {
      faults.length = 0;
    },
    async stop(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
