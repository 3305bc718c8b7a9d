import { api, asPickedLine, codesOf, isProblem, stillInTransit } from '@phone-retail/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { imei } from '../testing';
import { cash, line, useShop } from '../testing/fixtures';

// The seed fixes what is tried, though not the machine's timing. LEDGER_SEED and LEDGER_ROUNDS try more.
const SEED = Number(process.env.LEDGER_SEED ?? 20270106);
const ROUNDS = Number(process.env.LEDGER_ROUNDS ?? 40);
const AT_ONCE = 8;
/** Few, so that requests fight over the same ones, and sold ones come back. */
const IMEIS = Array.from({ length: 12 }, (_, index) => imei(index));

let shop, server, stores, clerk;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  stores = [shop.storeA, shop.storeB];
  clerk = await shop.hire('赵敏', shop.roles.assistant, stores);
});

const nth = (list, index) => list[index % list.length];
const owner = (route, input) => shop.owner.call(route, input);
const unitsIn = async (storeId) =>
  (await owner(api.listUnits, { productId: shop.phone.id, storeId })).items.map(
    (unit) => codesOf(unit)[0],
  );

/** Some accessories and perhaps a phone, which is mostly one that the store had a moment ago. */
async function goodsFrom(storeId, { pick, qty, withPhone }) {
  const code = (pick % 4 > 0 && nth(await unitsIn(storeId), pick >> 2)) || nth(IMEIS, pick >> 2);
  const accessories = [line(shop.film, { qty }), line(shop.cable)].slice(0, 1 + (pick % 2));
  return withPhone ? [line(shop.phone, { imei: code }), ...accessories] : accessories.reverse();
}

const approve = (approvalId) =>
  approvalId && owner(api.decideApproval, { approvalId, status: 'approved' });

async function someOpenTransfer(pick) {
  const summary = nth((await owner(api.listTransfers, { only: 'open' })).items, pick);
  return summary && owner(api.getTransfer, { transferId: summary.id });
}

/** Takes the first piece, or all, out of transit. */
const landing =
  (route) =>
  async ({ pick, byClerk }) => {
    const transfer = await someOpenTransfer(pick);
    const lines = stillInTransit(transfer?.steps ?? []).map(asPickedLine);
    if (lines.length === 0) return false;
    return clerk.call(route, {
      transferId: transfer.id,
      lines: byClerk ? [{ ...lines[0], qty: 1 }] : lines,
    });
  };

const adjusting = (kinds) => async (move) => {
  const { storeId, pick, byClerk } = move;
  const kind = nth(kinds, pick >> 3);
  const goods = await goodsFrom(storeId, move);
  const lines = kinds.includes('damage')
    ? goods
    : [move.withPhone ? line(shop.phone, { imei: nth(IMEIS, pick) }) : line(shop.film)];
  const { approvalId } = await (byClerk ? clerk : shop.owner).call(api.createAdjustment, {
    storeId,
    kind,
    lines,
  });
  return approve(approvalId);
};

/** Each returns false if it found nothing to act on. */
const ACTIONS = {
  receive: ({ storeId, pick, qty, withPhone }) =>
    owner(api.receiveStock, {
      storeId,
      lines: [
        line(shop.cable, { qty: qty * 2, unitCost: 900 + (pick % 211) }),
        line(shop.film, { qty: qty * 4, unitCost: 700 + (pick % 307) }),
        ...(withPhone
          ? [line(shop.phone, { unitCost: 260000 + pick, units: [{ imei: nth(IMEIS, pick) }] })]
          : []),
      ],
    }),

  /** In two payments, so that the goods lie reserved in between. */
  async sell(move) {
    const lines = await goodsFrom(move.storeId, move);
    const { id: orderId, total } = await clerk.call(api.createOrder, {
      storeId: move.storeId,
      lines,
    });
    await clerk.call(api.payOrder, { orderId, ...cash(100) });
    return clerk.call(api.payOrder, { orderId, ...cash(total - 100) });
  },

  async takeBack({ pick, byClerk }) {
    const sale = nth((await owner(api.listOrders, { status: 'paid' })).items, pick);
    if (!sale) return false;
    const { lines } = await owner(api.getOrder, { orderId: sale.id });
    return owner(api.createRefund, {
      orderId: sale.id,
      lines: lines.map(({ id }) => ({ orderLineId: id, qty: 1, faulty: byClerk })),
    });
  },

  async send(move) {
    const lines = await goodsFrom(move.storeId, move);
    const { id: transferId, approval } = await (move.byClerk ? clerk : shop.owner).call(
      api.createTransfer,
      {
        fromStoreId: move.storeId,
        toStoreId: stores.find((id) => id !== move.storeId),
        lines,
        dispatch: true,
      },
    );
    if (!approval) return true;
    await approve(approval.id);
    return clerk.call(api.dispatchTransfer, { transferId, lines });
  },
  arrive: landing(api.receiveTransfer),
  recall: landing(api.recallTransfer),
  async loseInTransit({ pick }) {
    const transfer = await someOpenTransfer(pick);
    if (!transfer) return false;
    const { approval } = await clerk.call(api.writeOffTransfer, {
      transferId: transfer.id,
      reason: '丢件',
    });
    return approve(approval.id);
  },

  writeOff: adjusting(['damage', 'loss', 'own_use', 'faulty']),
  restore: adjusting(['found', 'repaired', 'scrapped']),

  /** Misses a phone, scans one that may be anywhere, and miscounts the films. */
  async count({ storeId, pick, qty }) {
    const { id: stocktakeId, number } = await clerk.call(api.openStocktake, { storeId });
    const codes = [...(await unitsIn(storeId)).slice(1), nth(IMEIS, pick)];
    const countedAt = server.clock.now().toISOString();
    const entries = [
      ...codes.map((code) => ({ kind: 'unit', code })),
      { kind: 'total', productId: shop.film.id, qty: qty * 5 },
    ].map((entry) => ({ ...entry, id: randomUUID(), countedAt }));
    const envelope = { format: 1, id: randomUUID(), authorId: clerk.id, deviceTime: countedAt };
    await clerk.upload(api.uploadCount, { ...envelope, stocktakeId, number, storeId, entries });
    return approve((await clerk.call(api.submitStocktake, { stocktakeId })).approvalId);
  },
};

const MOVE = fc.record({
  // More comes in than any one action takes out, so that the shelves do not run empty.
  action: fc.constantFrom(...Object.keys(ACTIONS), 'receive', 'receive', 'send'),
  store: fc.nat(1),
  pick: fc.nat(9999),
  qty: fc.integer({ min: 1, max: 3 }),
  withPhone: fc.boolean(),
  byClerk: fc.boolean(),
});

/** Worked out apart from `verify`: each phone is on one shelf or in one transfer, as its status says. */
const misplacedUnits = () =>
  server.sql(
    `select imei, status, on_shelves, in_transfers
     from units,
       lateral (select coalesce(sum(qty), 0) as on_shelves from stock_movements where unit_id = units.id) shelves,
       lateral (select coalesce(sum(case kind when 'dispatch' then qty else -qty end), 0) as in_transfers
         from transfer_entries where unit_id = units.id) transfers
     where on_shelves <> (status in ('in_stock', 'faulty'))::int or in_transfers <> (status = 'transit')::int`,
  );

test('random, concurrent stock work keeps levels equal to the ledger and each unit in one place', async () => {
  await shop.receive(shop.phone, IMEIS.slice(0, 4), shop.storeA);
  await shop.receive(shop.phone, IMEIS.slice(4, 8), shop.storeB);
  const rounds = fc.sample(fc.array(MOVE, { minLength: AT_ONCE, maxLength: AT_ONCE }), {
    seed: SEED,
    numRuns: ROUNDS,
    unbiased: true,
  });
  const done = new Set();

  async function attempt(move) {
    try {
      const outcome = await ACTIONS[move.action]({ ...move, storeId: stores[move.store] });
      if (outcome !== false) done.add(move.action);
    } catch (error) {
      // Losing a race is refused with a 409. Any other failure, a 500 above all, is a fault.
      if (!isProblem(error) || error.status !== 409)
        throw new Error(JSON.stringify(move), { cause: error });
    }
  }
  for (const [index, moves] of rounds.entries()) {
    await Promise.all(moves.map(attempt));
    expect(await shop.verify(), `round ${index}`).toEqual([]);
    expect(await misplacedUnits(), `round ${index}`).toEqual([]);
  }

  expect([...done].sort()).toEqual(Object.keys(ACTIONS).sort());
  expect(
    await server.sql(
      'select * from stock_levels where reserved <> 0 or faulty < 0 or incoming < 0',
    ),
  ).toEqual([]);
}, 180_000);
