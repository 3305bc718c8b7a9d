import type { KeyObject } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { AlipayBooks } from './books';
import { invalidArguments, isSignedRequest, replyBody, type Fields } from './wire';

export type AlipayCall = 'pay' | 'query' | 'cancel' | 'refund' | 'queryRefund' | 'queryBill';

export type AlipayFault =
  /** The request is neither carried out nor answered. */
  | 'silent'
  /** It is carried out, and a proxy answers 502. */
  | 'lost_reply'
  /** It is carried out, then the connection drops. Alipay's SDK sends such a request again. */
  | 'dropped_connection'
  /** It is carried out, and the reply is spoiled. */
  | 'wrong_signature'
  | 'unsigned'
  | 'wrong_amount'
  | 'wrong_trade'
  /** A cancel is not carried out, and is to be sent again. */
  | 'cancel_retry'
  /** It is carried out and answered only after this long. */
  | { lateMs: number }
  /** It is not carried out, and gets this signed reply. */
  | { reply: Fields };

export interface GatewayParts {
  appId: string;
  merchantKeys: { publicKey: KeyObject; privateKey: KeyObject };
  alipayKey: KeyObject;
  books: AlipayBooks;
  nextFault: (call: AlipayCall) => AlipayFault | undefined;
}

const CALLS = new Map<string, AlipayCall>([
  ['alipay.trade.pay', 'pay'],
  ['alipay.trade.query', 'query'],
  ['alipay.trade.cancel', 'cancel'],
  ['alipay.trade.refund', 'refund'],
  ['alipay.trade.fastpay.refund.query', 'queryRefund'],
  ['alipay.data.dataservice.bill.downloadurl.query', 'queryBill'],
]);

/** Far less than an hour, so that a timestamp in another zone is refused. */
const CLOCK_TOLERANCE_MS = 15 * 60_000;

function isBeijingNow(timestamp = ''): boolean {
  const sentAt = Date.parse(`${timestamp.replace(' ', 'T')}+08:00`);
  return Math.abs(Date.now() - sentAt) < CLOCK_TOLERANCE_MS;
}

/** Answers one request to gateway.do with a body, or with what to do to the connection. */
export async function answerRequest(
  request: Fields,
  { appId, merchantKeys, alipayKey, books, nextFault }: GatewayParts,
): Promise<{ body: string } | 'hang' | 'drop' | 'bad_gateway'> {
  const method = request.method ?? '';
  const send = (reply: Fields, key: KeyObject | null = alipayKey) => ({
    body: replyBody(method, reply, key),
  });

  const call = CALLS.get(method);
  // Alipay has no key with which to sign for an app that it does not know.
  if (request.app_id !== appId) return send(invalidArguments('isv.invalid-app-id'), null);
  if (!call) return send(invalidArguments('isv.invalid-method'));
  if (request.sign_type !== 'RSA2' || !isSignedRequest(request, merchantKeys.publicKey)) {
    return send(invalidArguments('isv.invalid-signature'));
  }
  if (!isBeijingNow(request.timestamp)) return send(invalidArguments('isv.invalid-timestamp'));

  const content = JSON.parse(request.biz_content ?? '{}') as Fields;
  const carryOut = () => books[call](content, request.notify_url);

  const fault = nextFault(call);
  if (typeof fault === 'object') {
    if ('reply' in fault) return send(fault.reply);
    await sleep(fault.lateMs, undefined, { ref: false });
    return send(carryOut());
  }
  switch (fault) {
    case undefined:
      return send(carryOut());
    case 'silent':
      return 'hang';
    case 'lost_reply':
      carryOut();
      return 'bad_gateway';
    case 'dropped_connection':
      carryOut();
      return 'drop';
    case 'wrong_signature':
      return send(carryOut(), merchantKeys.privateKey);
    case 'unsigned':
      return send(carryOut(), null);
    case 'wrong_amount':
      return send({ ...carryOut(), total_amount: '0.01' });
    case 'wrong_trade':
      return send({ ...carryOut(), out_trade_no: 'ANOTHER_TRADE' });
    case 'cancel_retry':
      return send({ code: '10000', msg: 'Success', ...content, retry_flag: 'Y' });
  }
}
