import { api, DAY } from '@phone-retail/core';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { I1, I2, I3, type Shop } from '../testing';
import { cash, eventually, expectRefusal, line, photo, useShop } from '../testing/fixtures';
import { idNumber, startScheme, subsidise, voucher } from '../testing/subsidies';
import { forgetUnspentVouchers } from './vouchers';

let shop: Shop, server, scheme;
useShop(async (...opened) => {
  [shop, server] = opened;
  await shop.receive(shop.phone, [I1, I2, I3]);
  await shop.receive(shop.film, 10);
  scheme = await startScheme(shop, { evidence: [] });
});

const changeScheme = ({ ...terms }) =>
  shop.owner.call(api.saveSubsidyScheme, { ...scheme, schemeId: scheme.id, ...terms });
const order = (imei, more = {}, others = []) =>
  shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.phone, { imei, ...more }), ...others],
  });
const take = (bill, buyer, more = {}, person = shop.assistant) =>
  subsidise(person, bill, { ...voucher(buyer), schemeId: scheme.id, ...more });

async function sell(imei, buyer, others = []) {
  const bill = await order(imei, {}, others);
  const claimId = await take(bill, buyer);
  await shop.assistant.call(api.payOrder, { orderId: bill.id, ...cash(bill.total - 44985) });
  return { ...bill, claimId };
}
const giveBack = ({ id, lines }, index = 0) =>
  shop.manager.call(api.createRefund, {
    orderId: id,
    lines: [{ orderLineId: lines[index].id, qty: 1 }],
  });
const claimOf = ({ claimId }) => shop.assistant.call(api.getSubsidyClaim, { claimId });
const file = () =>
  shop.manager.call(api.fileSubsidyBatch, { storeId: shop.storeA, schemeId: scheme.id });
const step = (name, sales, more = {}, person = shop.owner) =>
  person.call(api.stepSubsidyClaims, {
    step: name,
    claimIds: sales.map((each) => each.claimId),
    ...more,
  });
async function owed() {
  const [row] = await server.sql('select amount::int from balances where party_id = $1', [
    scheme.id,
  ]);
  return row?.amount ?? 0;
}
const byMethod = (payments) =>
  Object.fromEntries(payments.map((each) => [each.method, each.amount]));

describe('at the till', () => {
  test('a ¥2,999.00 phone is ¥2,549.15 from the customer and ¥449.85 owed', async () => {
    const sale = await sell(I1, 1);
    const paid = await shop.assistant.call(api.getOrder, { orderId: sale.id });
    expect(paid).toMatchObject({ status: 'paid', total: 299900 });
    expect(byMethod(paid.payments)).toEqual({ subsidy: 44985, cash: 254915 });
    expect(await owed()).toBe(44985);
    expect(await claimOf(sale)).toMatchObject({ status: 'ready', imei: I1, computed: 44985 });
  });

  test('the formula works on the price after discounts, and the voucher wins over it', async () => {
    const claimId = await take(await order(I1, { lineDiscount: 9900 }), 1, { amount: 43000 });
    expect(await claimOf({ claimId })).toMatchObject({
      price: 290000,
      computed: 43500,
      amount: 43000,
    });
    expect(await owed()).toBe(43000);
  });

  test('a figure past the cap takes a manager', async () => {
    const bill = await order(I1);
    await expectRefusal(take(bill, 1, { amount: 50001 }), 'subsidy_over_cap');
    await take(bill, 1, { amount: 50001 }, shop.manager);
  });

  test.each([
    [{ active: false }, 'subsidy_not_running'],
    [{ validTo: '2026-01-02' }, 'subsidy_not_running'],
    [{ categories: ['平板'] }, 'subsidy_wrong_goods'],
    [{ priceCeiling: 299899 }, 'subsidy_over_ceiling'],
  ])('a scheme with %o gives none', async (terms, code) => {
    await changeScheme(terms);
    await expectRefusal(take(await order(I1), 1), code);
    expect(await owed()).toBe(0);
  });

  test('a piece, a voucher and a buyer each get one, even at two tills at once', async () => {
    const bills = [await order(I1), await order(I2), await order(I3)];
    const both = await Promise.allSettled([
      take(bills[0], 1, { voucherNumber: 'A0' }),
      take(bills[1], 1, { voucherNumber: 'A1' }),
    ]);
    const winner = both.findIndex(({ status }) => status === 'fulfilled');
    expect(both[1 - winner]).toMatchObject({ reason: { code: 'subsidy_buyer_served' } });
    await expectRefusal(take(bills[winner], 2), 'subsidy_line_taken');
    await expectRefusal(take(bills[2], 2, { voucherNumber: `a${winner}` }), 'subsidy_voucher_used');

    await changeScheme({ onePerBuyer: false });
    await take(bills[2], 1);
    expect(await owed()).toBe(2 * 44985);
  });

  test("the buyer's numbers are stored nowhere in the clear, and only those who file see them", async () => {
    const sale = await sell(I1, 1);
    const dump = await server.sql(`
      select t::text || encode(buyer, 'escape') as row from subsidy_claims t
      union all select input::text from audit_log`);
    expect(JSON.stringify([dump, await claimOf(sale)])).not.toMatch(
      new RegExp(`${idNumber(1)}|13912345678`),
    );
    await expectRefusal(shop.assistant.call(api.getSubsidyVoucher, sale), 'forbidden');
    expect(await shop.manager.call(api.getSubsidyVoucher, { claimId: sale.claimId })).toEqual(
      voucher(1),
    );
  });

  test('a voucher that paid for nothing is forgotten after a day', async () => {
    const { id } = await shop.assistant.call(api.enterSubsidyVoucher, {
      ...voucher(1),
      schemeId: scheme.id,
    });
    const kept = async () => {
      await forgetUnspentVouchers(server.services, shop.company.id);
      return server.sql('select id from subsidy_vouchers where id = $1', [id]);
    };
    expect(await kept()).toHaveLength(1);
    server.clock.set(Date.now() + 2 * DAY);
    expect(await kept()).toHaveLength(0);
  });
});

describe('claims', () => {
  test('only a paid sale with all its evidence is filed, and then its evidence stays', async () => {
    await changeScheme({ evidence: ['box', 'activation'] });
    const [sale, other] = [await sell(I1, 1), await sell(I2, 2)];
    const unpaid = { claimId: await take(await order(I3), 3) };
    const image = await photo();
    const add = ({ claimId }, kind) =>
      shop.assistant.call(api.addSubsidyPhoto, { claimId, kind, image });

    const { id: photoId } = await add(sale, 'box');
    expect(await claimOf(sale)).toMatchObject({ status: 'incomplete', missing: ['activation'] });
    await expectRefusal(file(), 'no_claims_ready');
    await Promise.all([add(sale, 'activation'), add(unpaid, 'box'), add(unpaid, 'activation')]);

    const batch = await file();
    expect(batch).toMatchObject({ claims: 1, amount: 44985, awaited: 44985 });
    expect(await claimOf(other)).toMatchObject({ status: 'incomplete' });
    await expectRefusal(
      shop.manager.call(api.removeSubsidyPhoto, { claimId: sale.claimId, photoId }),
      'claim_moved_on',
    );

    const { items } = await shop.manager.call(api.listFiledClaims, { batchId: batch.id });
    expect(items).toMatchObject([{ ...voucher(1), imei: I1, price: 299900 }]);
    const { base64 } = await shop.manager.call(api.exportSubsidyPhotos, {
      claimIds: [sale.claimId],
    });
    expect(Object.keys(unzipSync(Buffer.from(base64, 'base64')))).toEqual([
      `${sale.number} YSF1/1 包装盒串码.jpg`,
      `${sale.number} YSF1/2 激活界面.jpg`,
    ]);
  });

  test('an e-invoice for the full price stands in for a photo of it', async () => {
    await changeScheme({ evidence: ['invoice'] });
    await shop.owner.call(api.saveInvoiceAccount, { ...server.nuonuo.account, taxRate: 13 });
    const sale = await sell(I1, 1);
    expect(await claimOf(sale)).toMatchObject({ status: 'incomplete', missing: ['invoice'] });
    const buyer = { kind: 'person', name: '陈静' };
    const invoice = await shop.assistant.call(api.issueInvoice, { orderId: sale.id, buyer });
    expect(invoice.amount).toBe(299900);
    await eventually(server, () => claimOf(sale)).toMatchObject({
      status: 'ready',
      invoiceNumber: expect.any(String),
    });
  });

  test('a held claim is corrected, filed again and paid', async () => {
    const sales = [await sell(I1, 1), await sell(I2, 2)];
    const { id: batchId } = await file();
    await step('hold', [sales[0]], { note: '身份证号不符' }, shop.manager);
    const correct = (buyer) =>
      shop.manager.call(api.correctSubsidyVoucher, {
        ...voucher(1),
        idNumber: idNumber(buyer),
        claimId: sales[0].claimId,
        reason: '输错了',
      });
    await expectRefusal(correct(2), 'subsidy_buyer_served');
    await correct(3);
    await step('resubmit', [sales[0]], {}, shop.manager);

    await expectRefusal(step('pay', sales, {}, shop.manager), 'forbidden');
    await step('pay', sales);
    await expectRefusal(step('pay', sales), 'claim_moved_on');
    expect(await owed()).toBe(0);
    expect(await shop.manager.call(api.getSubsidyBatch, { batchId })).toMatchObject({
      received: 89970,
      awaited: 0,
    });
  });

  test('a short payment and a refusal are written off, and can be undone', async () => {
    const sales = [await sell(I1, 1), await sell(I2, 2)];
    await file();
    await step('pay', [sales[0]], { received: 44900 });
    await step('refuse', [sales[1]], { note: '未激活' });
    expect(await owed()).toBe(0);
    await step('undo', sales, { note: '记错了' });
    expect(await owed()).toBe(89970);
  });

  test('claims are found by IMEI, order and voucher, and tallied', async () => {
    const [sale] = [await sell(I1, 1), await sell(I2, 2)];
    for (const q of [I1, sale.number, 'ysf1']) {
      const { items } = await shop.assistant.call(api.listSubsidyClaims, { q, status: 'ready' });
      expect(items).toMatchObject([{ id: sale.claimId }]);
    }
    const { items } = await shop.manager.call(api.tallySubsidyClaims, {});
    expect(items).toMatchObject([{ status: 'ready', claims: 2, amount: 89970 }]);
  });
});

describe('returns', () => {
  test('the subsidy goes back with its phone and with nothing else, and frees the buyer', async () => {
    const sale = await sell(I1, 1, [line(shop.film)]);
    expect(byMethod((await giveBack(sale, 1)).payouts)).toEqual({ cash: 4900 });
    expect(await owed()).toBe(44985);
    expect(byMethod((await giveBack(sale)).payouts)).toEqual({ subsidy: 44985, cash: 254915 });
    expect(await owed()).toBe(0);
    expect(await claimOf(sale)).toMatchObject({ status: 'withdrawn' });
    await sell(I1, 1);
  });

  test('what the office has paid is owed back to it, whether it paid before or after', async () => {
    const sales = [await sell(I1, 1), await sell(I2, 2)];
    const { id: batchId } = await file();
    await step('pay', [sales[0]], { received: 44900 });
    for (const sale of sales) await giveBack(sale);
    expect(await owed()).toBe(-44900);
    expect((await shop.manager.call(api.listFiledClaims, { batchId })).items).toEqual([]);

    await step('pay', [sales[1]]);
    expect(await owed()).toBe(-44900 - 44985);
    await step('repay', sales);
    expect(await owed()).toBe(0);
  });

  test('the subsidy does not carry over to an exchange, whose phone takes a new voucher', async () => {
    const sale = await sell(I1, 1);
    const { replacement } = await shop.manager.call(api.createRefund, {
      orderId: sale.id,
      lines: [{ orderLineId: sale.lines[0].id, qty: 1, faulty: true }],
      exchangeFor: [line(shop.phone, { imei: I2 })],
    });
    const read = () => shop.assistant.call(api.getOrder, { orderId: replacement.orderId });
    expect(await owed()).toBe(0);
    await take(await read(), 1, { voucherNumber: 'YSF2' });
    expect(byMethod((await read()).payments)).toEqual({ exchange: 254915, subsidy: 44985 });
    expect([(await read()).status, await owed()]).toEqual(['paid', 44985]);
  });

  test('voiding a part-paid order drops the claim, even with subsidies switched off', async () => {
    const bill = await order(I1);
    const claimId = await take(bill, 1);
    await shop.owner.call(api.switchDeal, { deal: 'subsidy', on: false });
    await shop.manager.call(api.createRefund, { orderId: bill.id, lines: [] });
    expect(await claimOf({ claimId })).toMatchObject({ status: 'withdrawn' });
    expect(await owed()).toBe(0);
    await expectRefusal(take(await order(I2), 2), 'deal_off');
  });
});

test('verify finds a claim that was marked paid past the ledger', async () => {
  const { claimId } = await sell(I1, 1);
  const mark = (status) =>
    server.sql('update subsidy_claims set status = $1 where id = $2', [status, claimId]);
  await mark('paid');
  expect(await shop.verify()).toEqual([expect.stringContaining("office's account")]);
  await mark('incomplete');
});
