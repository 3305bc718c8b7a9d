import { createPrivateKey, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { samplePaymentCode, startAlipayStandIn } from '@phone-retail/stand-ins';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createAlipayGateway } from './gateway';

const UNKNOWN = { status: 'unknown', waitingForBuyer: false };
const WAITING = { status: 'unknown', waitingForBuyer: true };
const PAID = { status: 'paid', providerRef: expect.stringMatching(/^\d{28}$/), amount: 299900 };
const failed = (reason) => ({ status: 'failed', reason });

let alipay, gateway;

const connect = (changes = {}, timeoutMs = undefined) =>
  createAlipayGateway(
    { ...alipay.account, ...changes },
    { gatewayUrl: alipay.gatewayUrl, timeoutMs },
  );

const attempt = (changes = {}) => ({
  tradeNo: randomUUID().replaceAll('-', ''),
  amount: 299900,
  authCode: samplePaymentCode(),
  subject: '华为 Mate 100%好',
  ...changes,
});

const booked = ({ tradeNo }) => alipay.trades().filter((trade) => trade.outTradeNo === tradeNo);

async function charged(mode, changes = {}) {
  const sale = attempt(changes);
  alipay.setMode(mode);
  return { ...sale, outcome: await gateway.charge(sale) };
}

beforeAll(async () => {
  alipay = await startAlipayStandIn({ buyerDelayMs: 50 });
  gateway = await connect();
});
afterEach(() => {
  alipay.setMode('SUCCESS');
  alipay.clearFaults();
  vi.unstubAllEnvs();
});
afterAll(() => alipay.stop());

describe('charging', () => {
  it.each([
    [299900, '2999.00'],
    [1990, '19.90'],
    [109910, '1099.10'],
    [1, '0.01'],
  ])('takes %i fen as %s yuan', async (amount, yuan) => {
    const sale = await charged('SUCCESS', { amount });
    const [trade] = booked(sale);
    expect(trade).toMatchObject({ status: 'SUCCESS', amount: yuan });
    expect(sale.outcome).toEqual({ status: 'paid', providerRef: trade.tradeNo, amount });
  });

  it('waits while the buyer types a password, then finds the payment', async () => {
    const { tradeNo, outcome } = await charged('PENDING');
    expect(outcome).toEqual(WAITING);
    expect(await gateway.query(tradeNo)).toEqual(WAITING);
    await alipay.settle(tradeNo);
    expect(await gateway.query(tradeNo)).toEqual(PAID);
  });

  it('fails when the buyer gives up', async () => {
    const { tradeNo } = await charged('PENDING');
    await alipay.settle(tradeNo, 'FAIL');
    expect(await gateway.query(tradeNo)).toEqual(failed('closed'));
  });

  it('says why a payment was declined', async () => {
    expect((await charged('FAIL')).outcome).toEqual(failed('insufficient_funds'));
    const { authCode } = await charged('SUCCESS');
    expect(await gateway.charge(attempt({ authCode }))).toEqual(failed('code_invalid'));
  });

  it('takes money once when an attempt is sent twice', async () => {
    const sale = await charged('SUCCESS');
    expect(await gateway.charge(sale)).toEqual(sale.outcome);
    expect(await gateway.charge({ ...sale, amount: 100 })).toEqual(sale.outcome);
    expect(booked(sale)).toHaveLength(1);
  });

  it("makes a product's name fit to be a subject", async () => {
    const subject = `12GB/256GB & 壳=${'𠮷'.repeat(300)}`;
    expect(await gateway.charge(attempt({ subject }))).toEqual(PAID);
  });

  it.each(['UTC', 'America/New_York'])('sends Beijing time from a server in %s', async (zone) => {
    vi.stubEnv('TZ', zone);
    expect(await gateway.charge(attempt())).toEqual(PAID);
  });

  it('signs with a PKCS1 PEM key too', async () => {
    const key = Buffer.from(alipay.account.privateKey, 'base64');
    const parsed = createPrivateKey({ key, format: 'der', type: 'pkcs8' });
    const other = await connect({ privateKey: parsed.export({ format: 'pem', type: 'pkcs1' }) });
    expect(await other.charge(attempt())).toEqual(PAID);
  });

  it('blames the set-up when Alipay does not know the private key', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const other = await connect({
      privateKey: privateKey.export({ format: 'pem', type: 'pkcs8' }),
    });
    const sale = attempt();
    expect(await other.charge(sale)).toEqual(failed('merchant_setup'));
    expect(booked(sale)).toEqual([]);
  });

  it("will not start without Alipay's key to verify replies", async () => {
    await expect(connect({ alipayPublicKey: '' })).rejects.toThrow('cannot be read');
  });
});

describe('doubt', () => {
  it.each(['lost_reply', 'wrong_signature', 'unsigned', 'wrong_trade'])(
    'leaves a charge unknown after %s, until a query finds it',
    async (fault) => {
      alipay.injectFault('pay', fault);
      const { tradeNo, outcome } = await charged('SUCCESS');
      expect(outcome).toEqual(UNKNOWN);
      expect(await gateway.query(tradeNo)).toEqual(PAID);
    },
  );

  it.each(['lost_reply', 'wrong_signature', 'unsigned', 'wrong_trade'])(
    'does not call an accepted charge paid when its query meets %s',
    async (fault) => {
      alipay.injectFault('query', fault);
      expect((await charged('SUCCESS')).outcome).toEqual(UNKNOWN);
    },
  );

  it('takes money once when the SDK resends over a dropped connection', async () => {
    alipay.injectFault('pay', 'dropped_connection');
    const sale = await charged('SUCCESS');
    expect(sale.outcome).toEqual(PAID);
    expect(booked(sale)).toHaveLength(1);
  });

  it('does not fail a charge whose own resend finds the code used up', async () => {
    alipay.injectFault('pay', 'dropped_connection');
    alipay.injectFault('pay', {
      reply: { code: '40004', sub_code: 'ACQ.PAYMENT_AUTH_CODE_INVALID' },
    });
    expect((await charged('SUCCESS')).outcome).toEqual(PAID);
  });

  it('does not believe a wrongly signed refusal', async () => {
    alipay.injectFault('pay', 'wrong_signature');
    expect((await charged('FAIL')).outcome).toEqual(UNKNOWN);
  });

  it.each([
    { code: '20000', sub_code: 'isp.unknow-error' },
    { code: '40004', sub_code: 'ACQ.SYSTEM_ERROR' },
    { code: '40004', sub_code: 'ACQ.NEVER_HEARD_OF' },
    { code: '40004', sub_code: 'ACQ.PAYMENT_FAIL', out_trade_no: 'ANOTHER_TRADE' },
    { code: '49999' },
    { msg: 'no code' },
  ])('does not take %j for a failure', async (reply) => {
    alipay.injectFault('pay', { reply });
    expect((await charged('SUCCESS')).outcome).toEqual(UNKNOWN);
  });

  it('learns nothing from a refused query or a missing trade', async () => {
    const { tradeNo } = await charged('SUCCESS');
    alipay.injectFault('query', { reply: { code: '40002', sub_code: 'isv.invalid-signature' } });
    expect(await gateway.query(tradeNo)).toEqual(UNKNOWN);
    expect(await gateway.query('NEVER_SENT')).toEqual({ ...UNKNOWN, noSuchTrade: true });
  });

  it('stops waiting for a silent gateway', async () => {
    alipay.injectFault('pay', 'silent');
    expect(await (await connect({}, 200)).charge(attempt())).toEqual(UNKNOWN);
  });

  it('finds a charge that went through after the timeout', async () => {
    const sale = attempt();
    alipay.injectFault('pay', { lateMs: 1500 });
    expect(await (await connect({}, 500)).charge(sale)).toEqual(UNKNOWN);
    await expect.poll(() => gateway.query(sale.tradeNo), { timeout: 4000 }).toEqual(PAID);
  });

  it('reports the amount that Alipay names, not the one asked for', async () => {
    alipay.injectFault('query', 'wrong_amount');
    expect((await charged('SUCCESS')).outcome).toEqual({ ...PAID, amount: 1 });
  });
});

describe('cancelling', () => {
  it('closes a pending trade, so that the buyer can no longer pay it', async () => {
    const { tradeNo } = await charged('PENDING');
    expect(await gateway.cancel(tradeNo)).toEqual({ status: 'cancelled', moneyReturned: false });
    await alipay.settle(tradeNo);
    expect(await gateway.query(tradeNo)).toEqual(failed('closed'));
  });

  it('gives back a payment that had gone through', async () => {
    const sale = await charged('SUCCESS');
    expect(await gateway.cancel(sale.tradeNo)).toEqual({
      status: 'cancelled',
      moneyReturned: true,
    });
    expect(booked(sale)).toMatchObject([{ status: 'REFUNDED' }]);
  });

  it('settles a charge that never arrived', async () => {
    expect(await gateway.cancel('LOST')).toEqual({ status: 'cancelled', moneyReturned: false });
  });

  it.each(['cancel_retry', 'lost_reply', 'wrong_signature', 'wrong_trade'])(
    'has to be repeated after %s',
    async (fault) => {
      const { tradeNo } = await charged('PENDING');
      alipay.injectFault('cancel', fault);
      expect(await gateway.cancel(tradeNo)).toEqual({ status: 'unknown' });
      expect(await gateway.cancel(tradeNo)).toEqual({ status: 'cancelled', moneyReturned: false });
    },
  );
});

describe('notifications', () => {
  it('reads the one that Alipay posts when the buyer has paid', async () => {
    const received = [];
    const merchant = createServer(async (request, response) => {
      const fields = Object.fromEntries(new URLSearchParams(await text(request)));
      received.push(gateway.readNotification(fields));
      response.end('success');
    }).listen(0, '127.0.0.1');
    onTestFinished(() => void merchant.close());
    await once(merchant, 'listening');

    const notifyUrl = `http://127.0.0.1:${merchant.address().port}/notify`;
    const { tradeNo } = await charged('PENDING', { notifyUrl });
    await alipay.settle(tradeNo);
    expect(received).toEqual([{ tradeNo, outcome: PAID }]);
    expect(await alipay.notify(tradeNo)).toBe('success');
  });

  it.each([
    { total_amount: '0.01' },
    { out_trade_no: 'ANOTHER_TRADE' },
    { added: 'field' },
    { sign: '' },
    { sign: ['twice', 'over'] },
    { sign_type: 'RSA' },
    { sign_type: 'MD5' },
  ])('refuses one altered with %j', async (changes) => {
    const { tradeNo } = await charged('SUCCESS');
    expect(gateway.readNotification({ ...alipay.notification(tradeNo), ...changes })).toBeNull();
  });

  it('refuses one that Alipay signed for another merchant', async () => {
    const { tradeNo } = await charged('SUCCESS');
    const fields = alipay.notification(tradeNo, { app_id: '2021999999999999' });
    expect(gateway.readNotification(fields)).toBeNull();
  });
});

describe('the stand-in', () => {
  it('lets a sample code override its mode', async () => {
    const sample = (mode, kind) => charged(mode, { authCode: samplePaymentCode(kind) });
    expect((await sample('FAIL', 'success')).outcome).toEqual(PAID);
    expect((await sample('SUCCESS', 'fail')).outcome).toEqual(failed('insufficient_funds'));
    const { tradeNo, outcome } = await sample('FAIL', 'pending');
    expect(outcome).toEqual(WAITING);
    await expect.poll(() => gateway.query(tradeNo)).toEqual(PAID);
  });

  it('is set and read over HTTP', async () => {
    const putMode = (mode) =>
      fetch(`${alipay.url}/mode`, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ mode }),
      });
    expect((await putMode('MAYBE')).status).toBe(400);
    await putMode('PENDING');
    const sale = attempt();
    await gateway.charge(sale);

    const trades = await (await fetch(`${alipay.url}/trades`)).json();
    expect(trades.at(-1)).toEqual({
      tradeNo: expect.any(String),
      status: 'PENDING',
      amount: '2999.00',
      outTradeNo: sale.tradeNo,
    });
  });
});
