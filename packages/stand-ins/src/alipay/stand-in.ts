import { Journal } from '../journal';
import {
  AlipayBooks,
  describeTrade,
  type AlipayMode,
  type AlipayRefund,
  type AlipayTrade,
} from './books';
import type { AlipayCall, AlipayFault } from './gateway';
import { randomDigits } from './payment-codes';
import { BILLS_PATH, createServer } from './server';
import { beijingTime, newKeyPair, signedNotification, type Fields } from './wire';

export interface AlipayStandIn {
  url: string;
  gatewayUrl: string;
  /** The one merchant it knows, with keys as Alipay's key tool prints them. New at each start. */
  account: { appId: string; privateKey: string; alipayPublicKey: string };
  setMode(mode: AlipayMode): void;
  trades(): AlipayTrade[];
  refunds(): AlipayRefund[];
  /** A day's bill as it now stands, as the merchant would download it. */
  bill(day: string): Buffer;
  /** Refunds above this many yuan are refused for want of money. Null lifts the limit. */
  setBalance(yuan: string | null): void;
  /** The buyer finishes typing, on one pending trade or on all of them, and the merchant is told. */
  settle(outTradeNo?: string, status?: 'SUCCESS' | 'FAIL'): Promise<void>;
  /** Spoils the next `times` calls of one kind. Faults queue up in order. */
  injectFault(call: AlipayCall, fault: AlipayFault, times?: number): void;
  clearFaults(): void;
  /** The signed notification for a trade as it now stands, to deliver late or twice. */
  notification(outTradeNo: string, changes?: Fields): Fields;
  /** Posts that to the trade's notify_url. Gives the merchant's answer, or null if there was none. */
  notify(outTradeNo: string, changes?: Fields): Promise<string | null>;
  stop(): Promise<void>;
}

interface Options {
  port?: number;
  /** How long the buyer of a pending sample code takes over the password. */
  buyerDelayMs?: number;
  /** The clock that dates trades on bills. */
  now?: () => Date;
}

const LOOPBACK_HOSTS = new Set(['127.0.0.1', 'localhost', '[::1]']);

export async function startAlipayStandIn({
  port = 0,
  buyerDelayMs = 4000,
  now = () => new Date(),
}: Options = {}): Promise<AlipayStandIn> {
  const [merchantKeys, alipayKeys] = await Promise.all([newKeyPair(), newKeyPair()]);
  const appId = `2021${randomDigits(12)}`;
  const stopping = new AbortController();
  let faults: { call: AlipayCall; fault: AlipayFault; times: number }[] = [];

  const books = new AlipayBooks(new Journal(now), (outTradeNo) => {
    setTimeout(() => void settle(outTradeNo), buyerDelayMs).unref();
  });

  function nextFault(call: AlipayCall): AlipayFault | undefined {
    const next = faults.find((queued) => queued.call === call && queued.times > 0);
    if (next) next.times -= 1;
    return next?.fault;
  }

  function notification(outTradeNo: string, changes?: Fields): Fields {
    const trade = books.trades.get(outTradeNo);
    if (!trade) throw new Error(`The Alipay stand-in has no trade ${outTradeNo}`);
    const fields = {
      notify_type: 'trade_status_sync',
      notify_id: `${trade.tradeNo}${trade.status}`,
      notify_time: beijingTime(),
      charset: 'utf-8',
      version: '1.0',
      app_id: appId,
      subject: trade.subject,
      ...describeTrade(trade),
      ...changes,
    };
    return signedNotification(fields, alipayKeys.privateKey);
  }

  async function notify(outTradeNo: string, changes?: Fields): Promise<string | null> {
    const body = new URLSearchParams(notification(outTradeNo, changes));
    try {
      const url = new URL(books.trades.get(outTradeNo)?.notifyUrl ?? '');
      if (!LOOPBACK_HOSTS.has(url.hostname)) return null;
      const response = await fetch(url, { method: 'POST', body, signal: stopping.signal });
      return await response.text();
    } catch {
      return null;
    }
  }

  async function settle(outTradeNo?: string, status: 'SUCCESS' | 'FAIL' = 'SUCCESS') {
    const settled = [...books.trades.values()].filter(
      (trade) => trade.status === 'PENDING' && (!outTradeNo || trade.outTradeNo === outTradeNo),
    );
    for (const trade of settled) books.settle(trade, status);
    await Promise.all(settled.map((trade) => notify(trade.outTradeNo)));
  }

  const server = createServer({
    appId,
    merchantKeys,
    alipayKey: alipayKeys.privateKey,
    books,
    nextFault,
  });
  const url = await server.listen({ host: '127.0.0.1', port });
  books.billsUrl = url + BILLS_PATH;

  return {
    url,
    gatewayUrl: `${url}/gateway.do`,
    account: {
      appId,
      privateKey: merchantKeys.privateKey
        .export({ format: 'der', type: 'pkcs8' })
        .toString('base64'),
      alipayPublicKey: alipayKeys.publicKey
        .export({ format: 'der', type: 'spki' })
        .toString('base64'),
    },
    setMode(mode) {
      books.mode = mode;
    },
    trades: () => books.list(),
    refunds: () => [...books.refunds],
    bill: (day) => books.bill(day),
    setBalance(yuan) {
      books.balance = yuan;
    },
    settle,
    injectFault(call, fault, times = 1) {
      faults.push({ call, fault, times });
    },
    clearFaults() {
      faults = [];
    },
    notification,
    notify,
    async stop() {
      stopping.abort();
      await server.close();
    },
  };
}
