import { createHmac, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { NuonuoBooks, type NuonuoMode, type Reply } from './books';
import { smallPdf } from './pdf';

const METHODS = [
  'requestBillingNew',
  'queryInvoiceResult',
  'reInvoice',
  'saveInvoiceRedConfirm',
  'queryInvoiceRedConfirm',
] as const;
type NuonuoMethod = (typeof METHODS)[number];

export type NuonuoFault =
  /** The connection drops, before or after the request is carried out. */
  | 'lost_request'
  | 'lost_reply'
  /** It is carried out, and the reply is spoiled, or is the one that this method last gave. */
  | 'wrong_amount'
  | 'system_error'
  | 'repeated_reply'
  /** The connection drops, and the request is carried out only after this long. */
  | { lateMs: number };

/** Nuonuo's open platform on loopback, for one seller. */
export async function startNuonuoStandIn() {
  const account = {
    appKey: randomBytes(4).toString('hex'),
    appSecret: randomBytes(8).toString('hex').toUpperCase(),
    sellerTaxNumber: '339902999999789113',
    sellerName: '示例通讯有限公司',
    clerk: '开票员',
  };
  const books = new NuonuoBooks(account.sellerTaxNumber, (number) => `${url}/fp/${number}.pdf`);
  const faults: { method: NuonuoMethod; fault: NuonuoFault }[] = [];
  const lastReplies = new Map<NuonuoMethod, Reply>();
  const tokens = new Set<string>();
  let tokensGiven = 0;

  function giveToken(form: URLSearchParams): object {
    if (form.get('client_id') !== account.appKey)
      return { error: '070304', error_description: 'Incorrect clientId' };
    if (form.get('client_secret') !== account.appSecret)
      return { error: '070305', error_description: 'Incorrect clientSecret' };
    const token = randomBytes(16).toString('hex');
    tokens.add(token);
    tokensGiven += 1;
    return { access_token: token, expires_in: '86400' };
  }

  function gateFault({ headers }: IncomingMessage, query: URLSearchParams, body: string) {
    const names = { k: 'appkey', i: 'senid', n: 'nonce', t: 'timestamp' };
    const fields = Object.entries(names).map(([short, name]) => `${short}=${query.get(name)}`);
    const signed = ['a=services', 'l=v1', 'p=open', ...fields, `f=${body}`].join('&');
    const signature = createHmac('sha1', account.appSecret).update(signed).digest('base64');
    // The reference lists no codes for these two.
    if (headers['x-nuonuo-sign'] !== signature) return { code: '070601', describe: '签名不匹配' };
    if (!tokens.has(String(headers.accesstoken))) return { code: '070301', describe: '令牌无效' };
    if (headers.usertax !== account.sellerTaxNumber)
      return { code: 'E9302', describe: '身份认证与当前企业税号不相符' };
    return undefined;
  }

  function serve(method: NuonuoMethod, body: string): object | null {
    const carryOut = () => books[method](JSON.parse(body) as never);
    const next = faults.findIndex((queued) => queued.method === method);
    const fault = next < 0 ? undefined : faults.splice(next, 1)[0]?.fault;
    if (typeof fault === 'object') setTimeout(carryOut, fault.lateMs).unref();
    if (typeof fault === 'object' || fault === 'lost_request') return null;

    const reply = carryOut();
    if (fault === 'lost_reply') return null;
    if (fault === 'system_error') return { code: 'E9999', describe: '系统异常' };
    if (fault === 'repeated_reply') return lastReplies.get(method) ?? null;
    if (fault === 'wrong_amount') {
      const spoiled = JSON.stringify(reply).replace(/"orderAmount":"[^"]*"/g, '"orderAmount":"1"');
      return JSON.parse(spoiled) as object;
    }
    if (reply.code === 'E0000') lastReplies.set(method, reply);
    return reply;
  }

  function pdfAt(path: string): string | null {
    const invoice = [...books.invoices.values()].find(({ invoiceNo }) => path.includes(invoiceNo));
    if (!invoice) return null;
    const total = `Total CNY ${(invoice.fen / 100).toFixed(2)}`;
    return smallPdf(['SAMPLE - not a tax invoice', `No. ${invoice.invoiceNo}`, total]);
  }

  /** A string is a PDF. Null drops the connection. */
  async function answer(request: IncomingMessage): Promise<object | string | null> {
    const { pathname, searchParams } = new URL(request.url ?? '/', url);
    const body = await text(request);
    if (pathname === '/accessToken') return giveToken(new URLSearchParams(body));
    if (pathname !== '/open/v1/services') return pdfAt(pathname);
    const method = METHODS.find((name) => request.headers.method === `nuonuo.OpeMplatform.${name}`);
    return method ? (gateFault(request, searchParams, body) ?? serve(method, body)) : null;
  }

  const server = createServer((request, response) => {
    void answer(request)
      .catch(() => ({ code: 'E4000', describe: '接口调用失败' }))
      .then((reply) => {
        if (!reply) return response.destroy();
        const isPdf = typeof reply === 'string';
        response.setHeader('content-type', isPdf ? 'application/pdf' : 'application/json');
        return response.end(isPdf ? reply : JSON.stringify(reply));
      });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url: string = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    endpoint: { tokenUrl: `${url}/accessToken`, servicesUrl: `${url}/open/v1/services` },
    account,
    invoices: () => [...books.invoices.values()],
    tokensGiven: () => tokensGiven,
    revokeTokens: () => tokens.clear(),
    setMode: (mode: NuonuoMode) => books.setMode(mode),
    /** Spoils the next call of one method. Faults queue up in order. */
    injectFault(method: NuonuoMethod, fault: NuonuoFault): void {
      faults.push({ method, fault });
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

export type NuonuoStandIn = Awaited<ReturnType<typeof startNuonuoStandIn>>;
