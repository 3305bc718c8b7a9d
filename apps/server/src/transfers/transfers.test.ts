import { api, DAY, stillInTransit } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { I1, I2, I3, I4 } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';

let shop, server, atB;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  atB = await shop.hire('赵敏', shop.roles.assistant, [shop.storeB]);
  await shop.receive(shop.phone, [I1, I2, I3]);
  await shop.receive(shop.film, 10);
});

const phones = (...codes) => codes.map((imei) => line(shop.phone, { imei }));
const films = (qty) => [line(shop.film, { qty })];
const ask = (person, lines, more = {}) =>
  person.call(api.createTransfer, {
    fromStoreId: shop.storeA,
    toStoreId: shop.storeB,
    lines,
    ...more,
  });
const send = async (lines) => (await ask(shop.manager, lines, { dispatch: true })).id;
const receive = (transferId, lines, more = {}) =>
  atB.call(api.receiveTransfer, { transferId, lines, ...more });
const read = (transferId, person = shop.owner) => person.call(api.getTransfer, { transferId });
const decide = (approvalId, status = 'approved', note = '') =>
  shop.manager.call(api.decideApproval, { approvalId, status, note });
const level = async (product, storeId = shop.storeA) =>
  (await shop.owner.call(api.listStock, { productId: product.id, storeId })).items[0];
const unit = async (code) => (await shop.owner.call(api.lookUpCode, { code })).unit;
const sell = (storeId, lines, amount) =>
  shop.owner.call(api.createOrder, { storeId, lines, payments: [cash(amount)] });

describe('a transfer', () => {
  test('is asked for by quantity, approved by the sender, scanned out and scanned in', async () => {
    const { id: transferId, approval } = await ask(atB, [
      line(shop.phone, { qty: 2 }),
      ...films(4),
    ]);
    const lines = [...phones(I1, I3), ...films(3)];
    const dispatch = (person, goods = lines) =>
      person.call(api.dispatchTransfer, { transferId, lines: goods });
    await expectRefusal(dispatch(shop.assistant), 'transfer_moved_on');
    const managerAtB = await shop.hire('陈建国', shop.roles.manager, [shop.storeB]);
    await expectRefusal(
      managerAtB.call(api.decideApproval, { approvalId: approval.id, status: 'approved' }),
      'forbidden',
    );
    await decide(approval.id);

    await expectRefusal(dispatch(atB), 'forbidden');
    await expectRefusal(dispatch(shop.assistant, phones(I1, I2, I3)), 'transfer_exceeded');
    await expectRefusal(dispatch(shop.assistant, [line(shop.cable)]), 'transfer_lacks_goods');
    await expectRefusal(dispatch(shop.assistant, [line(shop.phone)]), 'unit_required');
    await expectRefusal(dispatch(shop.assistant, phones(I1, I1)), 'unit_repeated');
    await dispatch(shop.assistant);
    expect(await level(shop.phone)).toMatchObject({ qty: 1, incoming: 0 });
    expect(await level(shop.phone, shop.storeB)).toMatchObject({ qty: 0, incoming: 2 });
    await expectRefusal(sell(shop.storeA, phones(I1), 299900), 'unit_in_transit');

    await expectRefusal(shop.manager.call(api.receiveTransfer, { transferId, lines }), 'forbidden');
    expect(await receive(transferId, lines)).toMatchObject({ status: 'completed' });
    expect(await level(shop.film, shop.storeB)).toMatchObject({ qty: 3, incoming: 0, cost: 800 });
  });

  test("needs the sender's approval even from the receiver's manager, who is told of a refusal", async () => {
    const managerAtB = await shop.hire('陈建国', shop.roles.manager, [shop.storeB]);
    const { id, approval } = await ask(managerAtB, films(1), { dispatch: true });
    await decide(approval.id, 'rejected', '本店要用');
    expect(await read(id, managerAtB)).toMatchObject({
      status: 'rejected',
      steps: [],
      approval: { note: '本店要用' },
    });
  });

  test('is cancelled before dispatch, with its request, and not after', async () => {
    const { id, approval } = await ask(atB, films(1));
    await atB.call(api.cancelTransfer, { transferId: id });
    await expectRefusal(decide(approval.id), 'approval_closed');
    const transferId = await send(films(1));
    await expectRefusal(atB.call(api.cancelTransfer, { transferId }), 'transfer_moved_on');

    const listed = async (person, only) =>
      (await person.call(api.listTransfers, { only })).items.map((each) => each.id);
    expect(await listed(atB, 'open')).toEqual([transferId]);
    expect(await listed(atB, 'incoming')).toEqual([transferId, id]);
    expect(await listed(atB, 'outgoing')).toEqual([]);
  });

  test('refuses the same store, a closed store, and goods that are not there', async () => {
    await expectRefusal(
      ask(shop.owner, films(1), { toStoreId: shop.storeA }),
      'transfer_same_store',
    );
    await expectRefusal(ask(atB, films(11)), 'short_stock');
    await expectRefusal(send(phones(I4)), 'unit_unknown');
    await expectRefusal(send([{ productId: randomUUID(), qty: 1 }]), 'not_found');
    await shop.owner.call(api.updateStore, { storeId: shop.storeB, active: false });
    await expectRefusal(send(films(1)), 'transfer_store_closed');
  });

  test('cannot take goods that are reserved for an order', async () => {
    const { id: transferId } = await ask(shop.manager, [...phones(I1), ...films(10)]);
    const { id: orderId } = await shop.assistant.call(api.createOrder, {
      storeId: shop.storeA,
      lines: [...phones(I1), ...films(1)],
    });
    await shop.assistant.call(api.payOrder, { orderId, ...cash(100) });
    const dispatch = (lines) => shop.assistant.call(api.dispatchTransfer, { transferId, lines });
    await expectRefusal(dispatch(phones(I1)), 'unit_reserved');
    await expectRefusal(dispatch(films(10)), 'short_stock');
    expect(await dispatch([...phones(I2), ...films(9)])).toMatchObject({ status: 'in_transit' });
  });

  test("keeps a unit's age and cost, and loses no fen of other goods", async () => {
    await shop.owner.call(api.receiveStock, {
      storeId: shop.storeA,
      lines: [line(shop.film, { unitCost: 807 })],
    });
    const before = await unit(I1);
    server.clock.set(Date.now() + DAY / 240);
    const transferId = await send([...phones(I1), ...films(11)]);
    await receive(transferId, [...phones(I1), ...films(4)]);
    await receive(transferId, films(7));
    expect(await unit(I1)).toEqual({ ...before, storeId: shop.storeB });
    expect(
      await server.sql('select value::int from stock_levels where product_id = $1 order by value', [
        shop.film.id,
      ]),
    ).toEqual([{ value: 0 }, { value: 8807 }]);
  });

  test('sent or received twice under one id moves its goods once', async () => {
    const twice = (call) => Promise.all([call(), call()]);
    const [transferId, id] = [randomUUID(), randomUUID()];
    await twice(() => ask(shop.manager, films(5), { id: transferId, dispatch: true }));
    await twice(() => receive(transferId, films(2), { id }));
    expect(await shop.qty(shop.film)).toBe(5);
    expect(await level(shop.film, shop.storeB)).toMatchObject({ qty: 2, incoming: 3 });
  });

  test('shows no cost to an assistant, and is announced to both stores', async () => {
    const desks = [
      [shop.assistant, shop.storeA],
      [atB, shop.storeB],
    ];
    const starts = await Promise.all(
      desks.map(([person, storeId]) => person.call(api.pullChanges, { storeId })),
    );
    const asked = await ask(shop.assistant, phones(I1, I2));
    const transferId = asked.id;
    expect((await decide(asked.approval.id)).detail.value).toBe(530000);
    const seen = [
      asked,
      await shop.assistant.call(api.listApprovals, {}),
      await shop.assistant.call(api.dispatchTransfer, { transferId, lines: phones(I1, I2) }),
      await receive(transferId, phones(I1)),
      await read(transferId, shop.assistant),
      await atB.call(api.listTransfers, {}),
    ];
    for (const [index, [person, storeId]] of desks.entries()) {
      seen.push(await person.call(api.pullChanges, { storeId, cursor: starts[index].cursor }));
      expect(seen.at(-1).topics).toContain('transfers');
    }
    expect(JSON.stringify(seen)).not.toMatch(/\b(265000|530000|34900)\b/);
    expect(JSON.stringify(await read(transferId))).toContain('265000');
  });
});

describe('a short delivery', () => {
  async function deliverTwoOfThree() {
    const transferId = await send(phones(I1, I2, I3));
    await receive(transferId, phones(I1, I2));
    return transferId;
  }
  const askToWriteOff = (transferId, person = atB) =>
    person.call(api.writeOffTransfer, { transferId, reason: '快递丢件' });

  test('can be sold at once, and leaves the rest in transit until it arrives', async () => {
    const transferId = await deliverTwoOfThree();
    const { status, steps } = await read(transferId);
    expect(status).toBe('short');
    expect(stillInTransit(steps)).toMatchObject([{ codes: [I3], value: 265000 }]);
    expect(await level(shop.phone, shop.storeB)).toMatchObject({
      qty: 2,
      incoming: 1,
      cost: 265000,
    });
    expect(await sell(shop.storeB, phones(I1, I2), 599800)).toMatchObject({ status: 'paid' });

    await expectRefusal(receive(transferId, phones(I1)), 'transfer_lacks_goods');
    await expectRefusal(receive(transferId, [line(shop.phone)]), 'unit_required');
    expect(await receive(transferId, phones(I3))).toMatchObject({ status: 'completed' });
  });

  test('goes back to the sender, which withdraws a request to write it off', async () => {
    const transferId = await deliverTwoOfThree();
    const { approval } = await askToWriteOff(transferId);
    await expectRefusal(
      atB.call(api.recallTransfer, { transferId, lines: phones(I3) }),
      'forbidden',
    );
    await shop.assistant.call(api.recallTransfer, { transferId, lines: phones(I3) });
    await expectRefusal(decide(approval.id), 'approval_closed');
    expect(await unit(I3)).toMatchObject({ status: 'in_stock', storeId: shop.storeA });
  });

  test('is written off only with approval, and may be found later', async () => {
    const transferId = await deliverTwoOfThree();
    await decide((await askToWriteOff(transferId)).approval.id, 'rejected');
    expect(await unit(I3)).toMatchObject({ status: 'transit' });

    const request = await decide((await askToWriteOff(transferId)).approval.id);
    expect(request.detail).toMatchObject({ value: -265000, lines: [{ qty: -1, codes: [I3] }] });
    expect(await read(transferId)).toMatchObject({ status: 'completed', lossReason: '快递丢件' });
    expect(await unit(I3)).toMatchObject({ status: 'gone' });

    await shop.owner.call(api.createAdjustment, {
      storeId: shop.storeB,
      kind: 'found',
      lines: phones(I3),
    });
    expect(await level(shop.phone, shop.storeB)).toMatchObject({ qty: 3, incoming: 0 });
  });

  test("is written off at once by the sender's manager", async () => {
    expect(await askToWriteOff(await deliverTwoOfThree(), shop.manager)).toMatchObject({
      status: 'completed',
      approval: null,
    });
  });
});

test('verify notices an incoming quantity that no transfer explains', async () => {
  const shift = (by) =>
    server.sql('update stock_levels set incoming = incoming + $1 where product_id = $2', [
      by,
      shop.film.id,
    ]);
  await shift(1);
  expect(await shop.verify()).toEqual([expect.stringContaining('incoming')]);
  await shift(-1);
});
