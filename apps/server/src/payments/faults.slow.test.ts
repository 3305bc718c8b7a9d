import { api, isProblem, parseYuan, pendingPayment, sum } from '@phone-retail/core';
import { samplePaymentCode, sampleWechatCode } from '@phone-retail/stand-ins';
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { Dice } from '../demo/dice';
import { openShop, startTestServer } from '../testing';
import { cash, line } from '../testing/fixtures';

// For a long run: FAULT_SALES=1000 npm run test:slow -- faults
const SALES = Number(process.env.FAULT_SALES ?? 80);
const TILLS = 40;

const FAULTS = {
  alipay: {
    calls: ['pay', 'query', 'cancel', 'refund'],
    kinds: [
      'lost_reply',
      'dropped_connection',
      'wrong_signature',
      'unsigned',
      'wrong_amount',
      'wrong_trade',
      { lateMs: 1500 },
    ],
  },
  wechat: {
    calls: ['micropay', 'orderquery', 'reverse', 'refund'],
    kinds: [
      'lost_request',
      'lost_reply',
      'wrong_signature',
      'wrong_amount',
      'system_error',
      { lateMs: 1500 },
    ],
  },
  terminal: {
    calls: ['purchase', 'query', 'void', 'refund'],
    kinds: [
      'lost_request',
      'lost_reply',
      'wrong_signature',
      'wrong_amount',
      'system_error',
      { lateMs: 1500 },
    ],
  },
};

/** As a till does: the same request again until the server answers it. */
async function insist(call) {
  for (;;) {
    try {
      return await call();
    } catch (error) {
      if (isProblem(error)) throw error;
      await sleep(300);
    }
  }
}

async function sendNotifications(server, shop, dice) {
  const trade = server.alipay.trades().at(-1);
  if (!trade) return;
  const genuine = server.alipay.notification(trade.outTradeNo);
  const forged = { ...genuine, trade_status: 'TRADE_SUCCESS', notify_id: 'forged' };
  const body = new URLSearchParams(dice.chance(0.5) ? genuine : forged);
  await fetch(`${server.url}/api/notifications/alipay/${shop.company.id}`, {
    method: 'POST',
    body,
  }).catch(() => {});
}

function chargeBy(provider, dice) {
  if (provider === 'terminal') return { method: 'card', amount: 9800 };
  const sampleCode = provider === 'alipay' ? samplePaymentCode : sampleWechatCode;
  const authCode = sampleCode(dice.pick(['success', 'success', 'pending', 'fail']));
  return { method: provider, amount: 9800, authCode };
}

async function serveCustomer(server, shop, dice) {
  const call = (route, input) => insist(() => shop.manager.call(route, input));
  const orderId = randomUUID();
  const read = () => call(api.getOrder, { orderId });
  let order = await call(api.saveOrder, {
    orderId,
    storeId: shop.storeA,
    lines: [line(shop.film, { qty: 2 })],
  });

  while (order.status !== 'paid') {
    const provider = dice.pick(Object.keys(FAULTS));
    const { calls, kinds } = FAULTS[provider];
    if (dice.chance(0.5)) server[provider].injectFault(dice.pick(calls), dice.pick(kinds));
    const payment = order.payments.length < 2 ? chargeBy(provider, dice) : cash(9800);
    order = await call(api.payOrder, { ...payment, orderId, id: randomUUID() });
    await sendNotifications(server, shop, dice);

    const attempt = pendingPayment(order.payments);
    let losesPatienceAt = Date.now() + (dice.chance(0.4) ? dice.next() * 4500 : 12_000);
    while (pendingPayment(order.payments)) {
      if (Date.now() > losesPatienceAt) {
        losesPatienceAt = Infinity;
        await call(api.cancelPayment, { paymentId: attempt.id });
      }
      if (provider === 'terminal' && dice.chance(0.1))
        server.terminal.settle(dice.pick(['complete', 'complete', 'card_inserted', 'declined']));
      order = await sleep(400).then(read);
    }
  }
  for (let returned = 0; returned < 2 && dice.chance(0.4); returned++) {
    await call(api.createRefund, {
      id: randomUUID(),
      orderId,
      lines: [{ orderLineId: order.lines[0].id, qty: 1 }],
    });
  }
}

/** What each provider holds under each of our numbers, after reversals and refunds. */
function providersBooks({ alipay, wechat, terminal }) {
  const refundsOf = (number) =>
    sum(
      alipay
        .refunds()
        .filter((refund) => refund.outTradeNo === number)
        .map(({ amount }) => parseYuan(amount)),
    );
  const held = [
    ...alipay
      .trades()
      .filter(({ status }) => status === 'SUCCESS')
      .map(({ outTradeNo, amount }) => [outTradeNo, parseYuan(amount) - refundsOf(outTradeNo)]),
    ...wechat
      .trades()
      .filter(({ state }) => ['SUCCESS', 'REFUND'].includes(state))
      .map(({ outTradeNo, amount, refunds }) => [outTradeNo, amount - sum([...refunds.values()])]),
    ...terminal.trades().map(({ checkSn, held: fen }) => [checkSn, fen]),
  ];
  return Object.fromEntries(held.filter(([, fen]) => fen !== 0));
}

async function ourBooks(server) {
  const rows = await server.sql(`
    select charge.trade_no, sum(money_entries.amount)::int as fen
    from money_entries
    join payments on payments.id = payment_id
    join payments charge on charge.id = coalesce(payments.reverses, payments.id)
    where charge.trade_no is not null
    group by 1 having sum(money_entries.amount) <> 0`);
  return Object.fromEntries(rows.map((row) => [row.trade_no, row.fen]));
}

test(
  'whatever providers and a killed server do, their books end equal to ours',
  async () => {
    const server = await startTestServer();
    onTestFinished(() => server.stop());
    const shop = await openShop(server);
    await shop.owner.call(api.saveTerminalAccount, server.terminal.account);
    await shop.receive(shop.film, SALES * 2);

    const options = JSON.stringify({
      ...server.options,
      clock: undefined,
      port: Number(new URL(server.url).port),
    });
    async function launch() {
      const child = fork(new URL('../testing/killable-server.ts', import.meta.url), [options], {
        execArgv: ['--import', 'tsx'],
      });
      await once(child, 'message');
      return async () => child.kill('SIGKILL') && once(child, 'exit');
    }

    let served = 0;
    async function till(index) {
      const dice = new Dice(20_270_106 + index * 7_654_321);
      while (served++ < SALES) await serveCustomer(server, shop, dice);
    }
    await server.restart(async () => {
      let kill = await launch();
      const trade = Promise.all(Array.from({ length: TILLS }, (_, index) => till(index)));
      for (const share of [0.55, 0.75, 0.95]) {
        await Promise.race([
          trade,
          expect
            .poll(() => served, { interval: 5, timeout: SALES * 2000 })
            .toBeGreaterThan(SALES * share),
        ]);
        await kill();
        kill = await launch();
      }
      await trade.finally(kill);
    });

    async function differences() {
      server.terminal.settle();
      await server.hurryJobs();
      const [ours, theirs] = [await ourBooks(server), providersBooks(server)];
      const unsettled = await server.sql(
        `select trade_no from payments where status = 'pending' or cancelling`,
      );
      return [
        ...unsettled,
        ...Object.keys({ ...ours, ...theirs }).filter((number) => ours[number] !== theirs[number]),
      ];
    }
    await expect.poll(differences, { timeout: 90_000, interval: 500 }).toEqual([]);
    expect(
      await server.sql(`select from orders where status in ('paid', 'refunded')`),
    ).toHaveLength(SALES);
    expect(await server.sql(`select from refunds where status <> 'refunded'`)).toEqual([]);
    expect(await shop.verify()).toEqual([]);
  },
  240_000 + SALES * 1000,
);
