import {
  addDays,
  amountDue,
  api,
  dayOf,
  Deal,
  DEFAULT_TIME_ZONE,
  isProblem,
  sum,
} from '@phone-retail/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { imei } from '../testing';
import { cash, line, useShop } from '../testing/fixtures';
import { startScheme, subsidise, voucher } from '../testing/subsidies';
import { openCarrier, openTradeAccount, PLAN } from '../testing/trade';

// The seed fixes what is tried, though not the machine's timing.
const SEED = Number(process.env.LEDGER_SEED ?? 20270106);
const ROUNDS = Number(process.env.LEDGER_ROUNDS ?? 16);
const AT_ONCE = 6;

let shop, server, storeId, customerId, supplierId, schemeId, plan;
let serial = 0;
useShop(async (...opened) => {
  [shop, server] = opened;
  storeId = shop.storeA;
  for (const deal of Deal.options) await owner(api.switchDeal, { deal, on: true });
  ({ id: schemeId } = await startScheme(shop));
  ({ plan } = await openCarrier(shop));
  ({ id: supplierId } = await owner(api.createSupplier, { name: '恒远通信' }));
  customerId = await openTradeAccount(shop, { creditLimit: 99_000_000 });
  await shop.receive(shop.film, 5000);
});

const owner = (route, input) => shop.owner.call(route, input);
const nth = (list, index) => list[index % list.length];
const today = () => dayOf(server.clock.now(), DEFAULT_TIME_ZONE);
const done = new Set();

/** Losing a race is refused with a 409. Any other failure is a fault. */
async function attempt(name, act) {
  try {
    if ((await act()) !== undefined) done.add(name);
  } catch (error) {
    if (!isProblem(error) || error.status !== 409) throw new Error(name, { cause: error });
  }
}

async function newPhone() {
  const code = imei(++serial);
  await owner(api.receiveStock, {
    storeId,
    supplierId,
    lines: [line(shop.phone, { units: [{ imei: code }] })],
  });
  return line(shop.phone, { imei: code });
}

const someDeposit = async (pick) =>
  nth((await owner(api.listDeposits, { show: 'open' })).items, pick);
const someTradeIn = async (pick) =>
  nth((await owner(api.listTradeIns, { only: 'owed' })).items, pick);
const pay = (order, payment) => owner(api.payOrder, { orderId: order.id, ...payment });

/** Together they stay under the price of a phone. */
const TENDERS = {
  subsidy: (order) =>
    subsidise(shop.owner, order, { schemeId, amount: 40000, ...voucher(++serial) }),
  carrier: (order) =>
    pay(order, {
      method: 'carrier',
      amount: 30001,
      lineId: order.lines[0].id,
      refId: order.lines[2].id,
    }),
  account: (order, pick) => pay(order, { method: 'account', amount: 10000 + pick }),
  async deposit(order, pick) {
    const deposit = await someDeposit(pick);
    return (
      deposit &&
      pay(order, { method: 'deposit', amount: Math.min(deposit.held, 30000), refId: deposit.id })
    );
  },
  async trade_in(order, pick) {
    const tradeIn = await someTradeIn(pick);
    return (
      tradeIn &&
      pay(order, { method: 'trade_in', amount: Math.min(tradeIn.owed, 60000), refId: tradeIn.id })
    );
  },
};

async function partPaid({ pick, tenders }) {
  const { id: refId } = await owner(api.createSubscriber, { mobile: '13912345678' });
  const lines = [await newPhone(), line(shop.film, { qty: 3 }), line(plan, { refId })];
  const order = await owner(api.createOrder, {
    storeId,
    customerId,
    lines,
    finalTotal: 327500 - pick,
  });
  for (const method of tenders) await attempt(method, () => TENDERS[method](order, pick));
  return pay(order, cash(1));
}

async function finish(orderId) {
  const order = await owner(api.getOrder, { orderId });
  return order.paidAt ? order : pay(order, cash(amountDue(order)));
}

async function takeBack(pick, more) {
  const sale = nth((await owner(api.listOrders, { status: 'paid' })).items, pick);
  const lines = sale && [{ orderLineId: nth(sale.lines, pick >> 4).id, qty: 1 }];
  return sale && owner(api.createRefund, { orderId: sale.id, lines, ...more });
}

const ACTIONS = {
  sell: async (move) => finish((await partPaid(move)).id),
  walkAway: async (move) =>
    owner(api.createRefund, { orderId: (await partPaid(move)).id, lines: [] }),
  takeBack: ({ pick }) => takeBack(pick),
  async exchange({ pick }) {
    const refund = await takeBack(pick, { exchangeFor: [await newPhone()] });
    return refund && finish(refund.replacement.orderId);
  },
  takeDeposit: ({ pick }) =>
    owner(api.takeDeposit, {
      depositId: randomUUID(),
      storeId,
      customerId,
      productId: shop.phone.id,
      payment: cash(25000 + pick),
    }),
  async refundDeposit({ pick }) {
    const deposit = await someDeposit(pick);
    return deposit && owner(api.refundDeposit, { depositId: deposit.id, reason: '不要了' });
  },
  takeTradeIn: ({ pick }) =>
    owner(api.takeTradeIn, {
      storeId,
      customerId,
      model: 'Mate 40',
      imei: imei(++serial),
      grade: 'B',
      price: 55000 + pick,
      resalePrice: 99900,
    }),
  async payOutTradeIn({ pick }) {
    const tradeIn = await someTradeIn(pick);
    return tradeIn && owner(api.payOutTradeIn, { tradeInId: tradeIn.id, ...cash(tradeIn.owed) });
  },
  payOnAccount: ({ pick }) => owner(api.payOnAccount, { customerId, storeId, ...cash(1 + pick) }),
  async protectPrice({ pick }) {
    await newPhone();
    const priceCut = {
      supplierId,
      productId: shop.phone.id,
      wholeModel: false,
      day: addDays(today(), 1 + pick),
      time: '00:00',
    };
    const unitIds = (await owner(api.findProtectedUnits, priceCut)).units.map(({ id }) => id);
    return owner(api.claimPriceProtection, { ...priceCut, cut: 1001, unitIds });
  },
};

const MOVE = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'sell', 'sell', 'takeBack'),
  tenders: fc.shuffledSubarray(Object.keys(TENDERS), { minLength: 2 }),
  pick: fc.nat(9999),
});

/** Worked out apart from `verify`: what the company holds and is owed, against what it has earned. */
async function unexplained() {
  const [{ money, plans }] = await server.sql(`select
    (select coalesce(sum(amount), 0)::int from money_entries where method = 'cash') as money,
    (select count(*)::int from order_lines join orders on orders.id = order_id
      where pass_through and paid_at is not null
        and order_lines.id not in (select order_line_id from refund_lines)) as plans`);
  const { receivable, payable } = await owner(api.getDebtTotals, {});
  const total = (debts) =>
    sum(debts.filter(({ partyKind }) => partyKind !== 'supplier').map(({ amount }) => amount));
  const { items: sales } = await owner(api.listSales, {
    from: addDays(today(), -1),
    to: today(),
    by: 'store',
  });
  const { items: usedPhones } = await owner(api.listTradeIns, { limit: 200 });

  const earned = sum(sales.map(({ net }) => net)) + plans * PLAN.commissionEach;
  return (
    money + total(receivable) - total(payable) + sum(usedPhones.map(({ price }) => price)) - earned
  );
}

test('random, concurrent deals, returns and exchanges leave no fen unexplained', async () => {
  const rounds = fc.sample(fc.array(MOVE, { minLength: AT_ONCE, maxLength: AT_ONCE }), {
    seed: SEED,
    numRuns: ROUNDS,
    unbiased: true,
  });
  // Each once by itself, so that the races have something to fight over.
  const opening = [
    'takeDeposit',
    'takeTradeIn',
    'sell',
    'sell',
    'exchange',
    'takeDeposit',
    'takeTradeIn',
    'refundDeposit',
    'payOutTradeIn',
  ].map((action) => [{ action, tenders: Object.keys(TENDERS), pick: 0 }]);

  for (const [index, moves] of [...opening, ...rounds].entries()) {
    await Promise.all(moves.map((move) => attempt(move.action, () => ACTIONS[move.action](move))));
    expect(await shop.verify(), `round ${index}`).toEqual([]);
    expect(await unexplained(), `round ${index}`).toBe(0);
  }
  expect([...done].sort()).toEqual(Object.keys({ ...ACTIONS, ...TENDERS }).sort());
}, 180_000);
