import { api, DAY, dayOf, HOUR } from '@phone-retail/core';
import { samplePaymentCode } from '@phone-retail/stand-ins';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { I1, I2 } from '../testing';
import { cash, expectRefusal, line, statusOf, useShop } from '../testing/fixtures';

let shop, server;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.receive(shop.phone, [I1, I2]);
  await shop.receive(shop.film, 10);
});

const sold = (product, more = {}) =>
  line(product, { name: product.name, listPrice: product.retailPrice, ...more });

function queued(lines, total, more = {}) {
  return {
    format: 1,
    id: randomUUID(),
    number: 'K7M2-0001',
    storeId: shop.storeA,
    authorId: shop.assistant.id,
    deviceTime: server.clock.now().toISOString(),
    lines,
    payments: [cash(total, { id: randomUUID() })],
    ...more,
  };
}

const upload = (sale) => shop.assistant.upload(api.uploadSale, sale);
const order = (lines, more = {}) =>
  shop.assistant.call(api.createOrder, { storeId: shop.storeA, lines, ...more });
const flags = async () => (await shop.manager.call(api.listFlags, {})).items;
const flagKinds = async () => (await flags()).map((flag) => flag.kind).sort();
const taken = async (day) =>
  (await shop.manager.call(api.getTakings, { storeId: shop.storeA, day })).total;

test('a resent sale is booked once, and another with the same contents is a second order', async () => {
  const twoFilms = () => queued([sold(shop.film, { qty: 2 })], 9800);
  const sale = twoFilms();
  await Promise.all([upload(sale), upload(sale), upload(sale)]);
  expect([await taken(), await shop.qty(shop.film), await flagKinds()]).toEqual([9800, 8, []]);
  await upload(twoFilms());
  expect(await taken()).toBe(19600);
});

test('a sale whose online payment got through after all is not booked again', async () => {
  const opened = await order([line(shop.film)]);
  const sale = queued([sold(shop.film)], 4900, { id: opened.id });
  await Promise.all([
    shop.assistant.call(api.payOrder, { orderId: opened.id, ...sale.payments[0] }),
    upload(sale),
  ]);
  expect([await taken(), await flagKinds()]).toEqual([4900, []]);
});

test('an offline sale of a unit already sold keeps its money, and a manager rebinds it', async () => {
  const payments = [{ method: 'alipay', amount: 299900, authCode: samplePaymentCode() }];
  await order([line(shop.phone, { imei: I1 })], { payments });
  const { orderId } = await upload(queued([sold(shop.phone, { imei: I1 })], 299900));
  expect([await taken(), await shop.qty(shop.phone)]).toEqual([599800, 1]);

  const [flag] = await flags();
  const settle = (how) => shop.manager.call(api.settleFlag, { flagId: flag.id, ...how });
  expect(flag).toMatchObject({ kind: 'unit_sold', orderId, line: { imei: I1 } });
  await expectRefusal(settle({ action: 'accept' }), 'flag_needs_other_action');
  await expectRefusal(settle({ action: 'rebind', imei: I1 }), 'unit_sold');
  expect((await settle({ action: 'rebind', imei: I2 })).line.imei).toBe(I2);
  expect([await shop.qty(shop.phone), await flags()]).toEqual([0, []]);
  await expectRefusal(settle({ action: 'rebind', imei: I2 }), 'flag_settled');
});

test('sales that would have been refused are paid at the prices on their receipts, and flagged', async () => {
  await shop.receive(shop.charger, 1);
  await shop.owner.call(api.updateProduct, { productId: shop.charger.id, retailPrice: 21900 });
  await upload(queued([sold(shop.film)], 4900, { salespersonId: randomUUID() }));
  await upload(queued([sold(shop.charger)], 19900));
  await upload(queued([sold(shop.cable)], 3900));
  expect([await taken(), await shop.qty(shop.cable)]).toEqual([28700, -1]);
  expect(await flagKinds()).toEqual(['price_differs', 'seller_not_allowed', 'short_stock']);

  for (const { id } of await flags())
    await shop.manager.call(api.settleFlag, { flagId: id, action: 'accept' });
  expect(await flags()).toEqual([]);
});

test('a discount over the limit is flagged unless it had been approved', async () => {
  const asked = await order([line(shop.phone, { imei: I1, discountPct: 10 })]);
  await shop.manager.call(api.decideApproval, { approvalId: asked.approvalId, status: 'approved' });
  await upload(
    queued([sold(shop.phone, { imei: I1, lineDiscount: 29990 })], 269910, { id: asked.id }),
  );
  expect(await flagKinds()).toEqual([]);
  await upload(queued([sold(shop.phone, { imei: I2, lineDiscount: 29990 })], 269910));
  expect(await flagKinds()).toEqual(['over_limit']);
});

test('the sale of a user since disabled arrives under their name', async () => {
  await shop.owner.call(api.updateUser, { userId: shop.assistant.id, active: false });
  await upload(queued([sold(shop.film)], 4900));
  expect(await flags()).toMatchObject([{ kind: 'seller_not_allowed', staffId: shop.assistant.id }]);
});

test('a product that the server has lost does not lose the sale', async () => {
  await upload(queued([sold({ id: randomUUID(), name: '手机壳', retailPrice: 2990 })], 2990));
  expect([await taken(), await flagKinds()]).toEqual([
    2990,
    ['product_unavailable', 'short_stock'],
  ]);
});

test('cash for an order that was paid elsewhere becomes a flagged sale of its own, once', async () => {
  const paid = await order([line(shop.film)], { payments: [cash(4900)] });
  const sale = queued([sold(shop.film)], 4900, { id: paid.id });
  expect(await upload(sale)).toEqual(await upload(sale));
  expect([await taken(), await flagKinds()]).toEqual([9800, ['order_conflict']]);
});

test('a sale counts on the day it was made, unless the device time is impossible', async () => {
  const sale = queued([sold(shop.film)], 4900);
  server.clock.advance(DAY);
  await upload(sale);
  expect(await taken(dayOf(sale.deviceTime, 'Asia/Shanghai'))).toBe(4900);

  for (const deviceTime of [
    '2001-01-01T00:00:00Z',
    new Date(Date.now() + DAY + HOUR).toISOString(),
  ]) {
    await upload(queued([sold(shop.film)], 4900, { deviceTime }));
  }
  expect([await taken(), await flagKinds()]).toEqual([9800, ['device_time', 'device_time']]);
});

test('a late draft does not turn a paid sale back into a draft', async () => {
  const sale = queued([sold(shop.film)], 4900);
  await shop.assistant.upload(api.uploadDraft, sale);
  expect(await statusOf(shop.assistant, sale)).toBe('draft');
  await upload(sale);
  await shop.assistant.upload(api.uploadDraft, {
    ...sale,
    deviceTime: new Date(Date.now() + 5000).toISOString(),
  });
  expect(await statusOf(shop.assistant, sale)).toBe('paid');
});

test('a device cannot sell for a store where none of its people work', async () => {
  const forged = queued([sold(shop.film)], 4900, { storeId: shop.storeB, authorId: shop.owner.id });
  await expectRefusal(upload(forged), 'forbidden');
});

test('parking an order at a low price does not vouch for a false list price', async () => {
  const parked = await order([line(shop.film)], { finalTotal: 100, draft: true });
  await upload(queued([sold(shop.film, { listPrice: 100 })], 100, { id: parked.id }));
  expect(await flagKinds()).toEqual(['price_differs']);
});

test("a disabled assistant's device can park nothing, and a revoked one can send nothing", async () => {
  const sale = queued([sold(shop.film)], 4900);
  await shop.owner.call(api.updateUser, { userId: shop.assistant.id, active: false });
  await expectRefusal(shop.assistant.upload(api.uploadDraft, sale), 'forbidden');

  const { id: deviceId } = shop.manager.device;
  await shop.owner.call(api.revokeDevice, { deviceId });
  await expectRefusal(shop.manager.upload(api.uploadSale, sale), 'device_revoked');
  await expectRefusal(shop.manager.call(api.getProfile, {}), 'unauthenticated');
  const { items } = await shop.owner.call(api.listDevices, {});
  expect(items.map(({ id }) => id)).not.toContain(deviceId);
});

test('cash for the bill as it was shown is not taken toward a changed order', async () => {
  const shown = await order([line(shop.film)]);
  const orderId = shown.id;
  await shop.manager.call(api.saveOrder, {
    orderId,
    storeId: shop.storeA,
    lines: [line(shop.film, { qty: 3 })],
  });
  const sale = queued([sold(shop.film)], 4900, { id: orderId });
  const paying = shop.assistant.call(api.payOrder, {
    orderId,
    revision: shown.revision,
    ...sale.payments[0],
  });
  await expectRefusal(paying, 'order_changed');

  // Had that refusal been lost, the queue books what the receipt says.
  await upload(sale);
  expect([await statusOf(shop.assistant, shown), await shop.qty(shop.film)]).toEqual(['paid', 9]);
});

const uploadPart = (toward, amount) => {
  const part = queued([], 0, { id: toward.id, payment: cash(amount, { id: randomUUID() }) });
  return Promise.all([1, 2].map(() => shop.assistant.upload(api.uploadPayment, part)));
};

test('the parts of a split payment arrive through the queue, each once', async () => {
  const opened = await order([line(shop.phone, { imei: I1 })]);
  await uploadPart(opened, 100000);
  expect(await statusOf(shop.assistant, opened)).toBe('awaiting_payment');
  await uploadPart(opened, 199900);
  expect([await taken(), await shop.qty(shop.phone), await flagKinds()]).toEqual([299900, 1, []]);
});

test('a part that arrives after its order was paid is booked, flagged and given back', async () => {
  await uploadPart(await order([line(shop.film)], { payments: [cash(4900)] }), 2000);
  const inDrawer = async () =>
    (
      await server.sql('select sum(amount)::int from money_entries where company_id = $1', [
        shop.company.id,
      ])
    )[0].sum;
  const [flag] = await flags();
  expect([flag.kind, flag.amount, await inDrawer()]).toEqual(['surplus_payment', 2000, 6900]);
  await shop.manager.call(api.settleFlag, { flagId: flag.id, action: 'give_back' });
  expect([await inDrawer(), await taken()]).toEqual([4900, 4900]);
});

test('goods that cover a short sale leave the rest at the cost they came in at', async () => {
  await upload(queued([sold(shop.cable, { qty: 9 })], 35100));
  const lines = [{ productId: shop.cable.id, qty: 10, unitCost: 2000 }];
  await shop.owner.call(api.receiveStock, { storeId: shop.storeA, lines });
  const { items } = await shop.owner.call(api.listStock, { productId: shop.cable.id });
  expect(items).toMatchObject([{ qty: 1, cost: 2000 }]);
});
