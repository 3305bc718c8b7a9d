import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { TLSSocket } from 'node:tls';
import { generate } from 'selfsigned';
import { randomDigits } from '../alipay/payment-codes';
import { Journal } from '../journal';
import { wechatBillText, type WechatMovement } from './bills';
import { sampleWechatCode, WechatBooks, type WechatMode } from './books';
import { readXml, signatureOf, writeXml, type Fields } from './wire';

export { wechatBillText } from './bills';
export { sampleWechatCode, WECHAT_CODE_PREFIXES } from './books';

const CALLS = {
  '/pay/micropay': 'micropay',
  '/pay/orderquery': 'orderquery',
  '/pay/refundquery': 'refundquery',
  '/pay/downloadbill': 'downloadbill',
  '/secapi/pay/reverse': 'reverse',
  '/secapi/pay/refund': 'refund',
} as const;
type WechatCall = (typeof CALLS)[keyof typeof CALLS];

export type WechatFault =
  /** The connection drops, before or after the request is carried out. */
  | 'lost_request'
  | 'lost_reply'
  /** It is carried out, and the reply is spoiled. */
  | 'wrong_signature'
  | 'wrong_amount'
  | 'system_error'
  /** The connection drops, and the request is carried out only after this long. */
  | { lateMs: number };

const LOOPBACK = '127.0.0.1';

const certificateFor = (name: string) =>
  generate([{ name: 'commonName', value: name }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: LOOPBACK }] }],
  });

/** WeChat Pay's version 2 API on loopback, over TLS, asking for the merchant's certificate where WeChat does. */
export async function startWechatStandIn({ buyerDelayMs = 4000, now = () => new Date() } = {}) {
  const mchId = `19${randomDigits(8)}`;
  const [own, merchant] = await Promise.all([
    certificateFor('WeChat Pay stand-in'),
    certificateFor(mchId),
  ]);
  const account = {
    appId: `wx${randomBytes(8).toString('hex')}`,
    mchId,
    apiKey: randomBytes(16).toString('hex'),
    certificate: merchant.cert,
    privateKey: merchant.private,
  };
  const journal = new Journal<WechatMovement>(now);
  const books = new WechatBooks(journal, (outTradeNo) =>
    setTimeout(() => settle(outTradeNo), buyerDelayMs).unref(),
  );
  const faults: { call: WechatCall; fault: WechatFault }[] = [];

  /** The buyer finishes typing, on one pending trade or on all of them. */
  function settle(outTradeNo?: string, state: 'SUCCESS' | 'PAYERROR' = 'SUCCESS'): void {
    for (const trade of books.trades.values()) {
      if (trade.state === 'USERPAYING' && (outTradeNo ?? trade.outTradeNo) === trade.outTradeNo)
        books.settle(trade, state);
    }
  }

  function signed(result: Fields, key = account.apiKey): Fields {
    const reply = {
      return_code: 'SUCCESS',
      appid: account.appId,
      mch_id: mchId,
      nonce_str: randomDigits(16),
      ...result,
    };
    return { ...reply, sign: signatureOf(reply, key) };
  }

  /** Neither a bill nor its refusal is signed. */
  function downloadBill({ bill_date = '', bill_type }: Fields): Fields | string {
    const day = bill_date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
    const refusal = (message: string, code = '20002') => ({
      return_code: 'FAIL',
      return_msg: message,
      error_code: code,
    });
    if (day === bill_date || bill_type !== 'ALL') return refusal('invalid bill_date', '20001');
    if (!journal.isReady(day)) return refusal('Bill Creating');
    const movements = journal.of(day);
    return movements.length > 0 ? wechatBillText(account, movements) : refusal('No Bill Exist');
  }

  /** Null drops the connection. */
  async function answer(request: IncomingMessage): Promise<Fields | string | null> {
    const call = Object.entries(CALLS).find(([path]) => path === request.url)?.[1];
    const fields = readXml(await text(request));
    const hasCertificate = request.socket instanceof TLSSocket && request.socket.authorized;
    if (!call || (request.url?.startsWith('/secapi/') && !hasCertificate)) return null;
    const isMerchant =
      fields.mch_id === mchId &&
      fields.appid === account.appId &&
      fields.sign === signatureOf(fields, account.apiKey);
    if (!isMerchant) return { return_code: 'FAIL', return_msg: '签名错误' };

    const next = faults.findIndex((queued) => queued.call === call);
    const fault = next < 0 ? undefined : faults.splice(next, 1)[0]?.fault;
    if (call === 'downloadbill') return fault ? null : downloadBill(fields);
    if (typeof fault === 'object')
      void sleep(fault.lateMs, undefined, { ref: false }).then(() => books[call](fields));
    if (typeof fault === 'object' || fault === 'lost_request') return null;

    const result = books[call](fields);
    if (fault === 'lost_reply') return null;
    if (fault === 'wrong_signature') return signed(result, 'another key');
    if (fault === 'system_error') return signed({ result_code: 'FAIL', err_code: 'SYSTEMERROR' });
    return signed(fault === 'wrong_amount' ? { ...result, total_fee: '1' } : result);
  }

  const tls = {
    cert: own.cert,
    key: own.private,
    ca: merchant.cert,
    requestCert: true,
    rejectUnauthorized: false,
  };
  const server = createServer(tls, (request, response) => {
    void answer(request)
      .catch(() => null)
      .then((reply) => {
        if (reply) response.end(typeof reply === 'string' ? reply : writeXml(reply));
        else response.destroy();
      });
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  return {
    endpoint: {
      url: `https://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
      ca: own.cert,
    },
    account,
    settle,
    trades: () => [...books.trades.values()],
    /** A customer pays this merchant past the system, as on the shop's own QR code. */
    takeElsewhere(fen: number): void {
      books.micropay({
        out_trade_no: randomDigits(20),
        auth_code: sampleWechatCode('success'),
        total_fee: String(fen),
        body: '二维码收款',
        spbill_create_ip: LOOPBACK,
      });
    },
    setMode(mode: WechatMode): void {
      books.mode = mode;
    },
    /** Refunds above this many fen are refused for want of money. */
    setBalance(fen: number): void {
      books.balance = fen;
    },
    /** Spoils the next call of one kind. Faults queue up in order. */
    injectFault(call: WechatCall, fault: WechatFault): void {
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

export type WechatStandIn = Awaited<ReturnType<typeof startWechatStandIn>>;
