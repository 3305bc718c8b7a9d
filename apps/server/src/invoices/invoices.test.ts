import { api, buyerLink, DAY } from '@phone-retail/core';
import { describe, expect, test } from 'vitest';
import { newId } from '../platform';
import { I1 } from '../testing';
import { campaign, cash, eventually, expectRefusal, line, useShop } from '../testing/fixtures';

const PERSON = { kind: 'person', name: '陈晓' };
const COMPANY = { kind: 'company', name: '示例科技有限公司', taxNumber: '91330106MA2AYNWD8M' };
const PHONE_CODE = '1090505000000000000';

let shop, server, nuonuo, order;

const setUp = (more) =>
  shop.owner.call(api.saveInvoiceAccount, { ...nuonuo.account, taxRate: 13, ...more });

// ¥2,999 and three films at ¥49, for ¥3,100: the ¥46 off is spread as ¥43.85 and ¥2.15.
useShop(async (opened, running) => {
  [shop, server, nuonuo] = [opened, running, running.nuonuo];
  nuonuo.clearFaults();
  nuonuo.setMode('issue');
  await setUp();
  await shop.owner.call(api.updateProduct, { productId: shop.phone.id, category: '手机' });
  await shop.receive(shop.phone, [I1]);
  await shop.receive(shop.film, 10);
  order = await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.phone, { imei: I1 }), line(shop.film, { qty: 3 })],
    finalTotal: 310000,
    payments: [cash(310000)],
  });
});

const issue = (buyer = PERSON) =>
  shop.assistant.call(api.issueInvoice, { orderId: order.id, buyer });
const retry = ({ id }) => shop.assistant.call(api.retryInvoice, { invoiceId: id });
const refund = (position, qty) =>
  shop.manager.call(api.createRefund, {
    orderId: order.id,
    lines: [{ orderLineId: order.lines[position].id, qty }],
  });
const ours = async () =>
  (await shop.assistant.call(api.getOrderInvoices, { orderId: order.id })).invoices;
const orderStatus = async () =>
  (await shop.assistant.call(api.getOrder, { orderId: order.id })).invoiceStatus;

/** What Nuonuo holds under any number that this shop has stored. */
async function theirs() {
  const rows = await server.sql('select request_no from invoices where company_id = $1', [
    shop.company.id,
  ]);
  return nuonuo.invoices().filter(({ orderNo }) => rows.some((row) => row.request_no === orderNo));
}

/** Waits for these statuses and amounts, and then Nuonuo must have issued just what we say it has. */
async function reaches(...expected) {
  const summary = async () =>
    (await ours()).map(({ status, amount }) => `${status} ${amount}`).sort();
  await eventually(server, summary).toEqual(expected.sort());
  const issued = (await theirs()).filter(({ state }) => state === 'issued');
  const numbered = (await ours()).filter(({ number }) => number);
  expect(issued.map(({ invoiceNo, fen }) => [invoiceNo, fen]).sort()).toEqual(
    numbered.map(({ number, amount }) => [number, amount]).sort(),
  );
}

async function held() {
  nuonuo.setMode('hold');
  const invoice = await issue();
  await eventually(server, theirs).toHaveLength(1);
  return invoice;
}

async function failed() {
  nuonuo.setMode('fail');
  const invoice = await issue();
  await reaches('failed 310000');
  nuonuo.setMode('issue');
  return invoice;
}

describe('issuing', () => {
  async function sellToMember() {
    const { storeA: storeId, manager } = shop;
    const { id: customerId } = await manager.call(api.createCustomer, { storeId, name: '陈晓' });
    await manager.call(api.adjustPoints, { customerId, points: 700, note: '补录' });
    const { id: campaignId } = await manager.call(api.createCampaign, campaign({ value: 2000 }));
    const { id: couponId } = await manager.call(api.issueCoupon, { campaignId, customerId });
    const lines = [line(shop.film, { qty: 3 })];
    const sale = { storeId, customerId, couponId, points: 700, lines, payments: [cash(12000)] };
    order = await manager.call(api.createOrder, sale);
  }

  test('what a coupon and points took off is not invoiced, before or after a return', async () => {
    await sellToMember();
    await issue();
    await reaches('issued 12000');
    await refund(0, 1);
    await reaches('reversed 12000', 'issued -12000', 'issued 8000');
  });

  test('erasing a customer removes where their invoice was sent, and keeps its title', async () => {
    await sellToMember();
    await issue({ ...PERSON, phone: '13912345678', email: 'chen@example.com' });
    await reaches('issued 12000');
    await shop.manager.call(api.eraseCustomer, { customerId: order.customerId });
    expect(await ours()).toMatchObject([{ buyer: { ...PERSON, sentTo: [] } }]);
  });

  test('what is collected for a carrier is left out, and the books still agree', async () => {
    const topUp = await shop.owner.call(api.createProduct, {
      name: '话费充值',
      sku: 'TOP-UP',
      serialTracked: false,
      service: true,
      passThrough: true,
      retailPrice: 10000,
    });
    order = await shop.assistant.call(api.createOrder, {
      storeId: shop.storeA,
      lines: [line(topUp), line(shop.film, { qty: 2 })],
      payments: [cash(19800)],
    });
    await issue();
    await reaches('issued 9800');
    expect(await shop.verify()).toEqual([]);
    await refund(0, 1);
    await refund(1, 1);
    await reaches('reversed 9800', 'issued -9800', 'issued 4900');
  });

  test("each line has its category's tax and its share of the discount", async () => {
    await setUp({ taxRate: 6 });
    await shop.owner.call(api.saveCategoryTax, {
      category: '手机',
      taxRate: 13,
      taxCode: PHONE_CODE,
    });
    await issue({ ...COMPANY, special: true, email: 'books@example.com', phone: '13912345678' });
    await reaches('issued 310000');

    const [{ order: sent }] = await theirs();
    expect(sent).toMatchObject({
      invoiceLine: 'bs',
      pushMode: '2',
      buyerTaxNum: COMPANY.taxNumber,
    });
    expect(sent.remark).toContain(I1);
    expect(
      sent.invoiceDetail.map((each) => [
        each.goodsCode,
        each.taxRate,
        each.taxIncludedAmount,
        each.tax,
      ]),
    ).toEqual([
      [PHONE_CODE, '0.13', '2999.00', '345.02'],
      [PHONE_CODE, '0.13', '-43.85', '-5.05'],
      [undefined, '0.06', '147.00', '8.32'],
      [undefined, '0.06', '-2.15', '-0.12'],
    ]);
    const [invoice] = await ours();
    expect(invoice).toMatchObject({
      tax: 34817,
      buyer: { sentTo: ['b***@example.com', '139****5678'] },
    });
    expect(await (await fetch(invoice.pdfUrl)).text()).toMatch(/^%PDF/);
    expect(await orderStatus()).toBe('issued');
    expect((await shop.assistant.call(api.listInvoices, { q: invoice.number })).items).toEqual([
      invoice,
    ]);

    const tables = ['invoices', 'invoice_accounts', 'audit_log', 'idempotency_keys'];
    const stored = JSON.stringify(
      await server.sql(tables.map((name) => `select t::text from ${name} t`).join(' union all ')),
    );
    for (const secret of ['books@example.com', '13912345678', nuonuo.account.appSecret]) {
      expect(stored).not.toContain(secret);
      expect(stored).not.toContain(Buffer.from(secret).toString('hex'));
    }
  });

  test('a mistyped tax number, an unpaid order and a second request are refused', async () => {
    await expectRefusal(issue({ ...COMPANY, taxNumber: '91330106MA2AYNWD8N' }), 'invalid_input');
    const unpaid = await shop.assistant.call(api.createOrder, {
      storeId: shop.storeA,
      lines: [line(shop.film)],
    });
    await expectRefusal(
      shop.assistant.call(api.issueInvoice, { orderId: unpaid.id, buyer: PERSON }),
      'nothing_to_invoice',
    );
    const outcomes = await Promise.allSettled([issue(), issue(), issue()]);
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
      'invoice_exists',
      'invoice_exists',
    ]);
    await reaches('issued 310000');
  });

  test.each([
    ['requestBillingNew', 'lost_request'],
    ['requestBillingNew', 'lost_reply'],
    ['requestBillingNew', 'system_error'],
    ['requestBillingNew', { lateMs: 150 }],
    ['queryInvoiceResult', 'repeated_reply'],
  ])('is issued once when %s meets %j', async (method, fault) => {
    nuonuo.injectFault(method, fault);
    await issue();
    await reaches('issued 310000');
  });

  test('an answer for another amount is not believed', async () => {
    await held();
    for (let asked = 0; asked < 500; asked++)
      nuonuo.injectFault('queryInvoiceResult', 'wrong_amount');
    nuonuo.setMode('issue');
    await eventually(server, ours).toMatchObject([
      { status: 'pending', note: expect.stringContaining('金额') },
    ]);
  });

  test('a restart that loses the job still learns the result', async () => {
    await held();
    expect(await orderStatus()).toBe('requested');
    await server.restart(async () => {
      await server.sql('delete from graphile_worker._private_jobs');
      nuonuo.setMode('issue');
    });
    await reaches('issued 310000');
  });

  test('a failure says why, and the retry keeps its number', async () => {
    const invoice = await failed();
    expect(await ours()).toMatchObject([{ note: '电子税务局登录已失效' }]);
    expect(await orderStatus()).toBe('failed');
    nuonuo.injectFault('reInvoice', 'lost_reply');
    await Promise.all([retry(invoice), retry(invoice)]);
    await reaches('issued 310000');
    expect(await theirs()).toHaveLength(1);
  });

  test('a retry takes up a mended tax code', async () => {
    const invoice = await failed();
    await setUp({ taxCode: PHONE_CODE });
    await retry(invoice);
    await reaches('issued 310000');
    expect((await theirs()).at(-1).order.invoiceDetail[0].goodsCode).toBe(PHONE_CODE);
  });

  test('a failed invoice that was since issued at Nuonuo is red-lettered before its replacement', async () => {
    await failed();
    (await theirs())[0].state = 'issued';
    await issue(COMPANY);
    await reaches('reversed 310000', 'issued -310000', 'issued 310000');
  });
});

describe('red letters', () => {
  test('each refund cancels the invoice, and what is kept is invoiced anew', async () => {
    await issue(COMPANY);
    await reaches('issued 310000');
    nuonuo.injectFault('saveInvoiceRedConfirm', 'lost_reply');
    await refund(0, 1);
    await reaches('reversed 310000', 'issued -310000', 'issued 14485');
    const [, red, kept] = await theirs();
    expect(red.form.redReason).toBe('1');
    expect(kept.order.buyerName).toBe(COMPANY.name);

    await refund(1, 3);
    await reaches('reversed 310000', 'issued -310000', 'reversed 14485', 'issued -14485');
    expect(await orderStatus()).toBe('none');
    await expectRefusal(issue(), 'nothing_to_invoice');
  });

  test('an invoice asked for after a partial refund leaves that part out', async () => {
    await refund(1, 1);
    await issue();
    await reaches('issued 305172');
  });

  test('refunds while the invoice is in flight wait for it, and make one red letter', async () => {
    await held();
    await refund(1, 1);
    await refund(0, 1);
    await reaches('pending 310000', 'waiting 9657');
    nuonuo.setMode('issue');
    await reaches('reversed 310000', 'issued -310000', 'issued 9657');
  });

  test('an invoice in flight that then fails needs no red letter', async () => {
    await held();
    await refund(0, 1);
    await refund(1, 3);
    nuonuo.setMode('fail');
    await reaches();
    expect(await orderStatus()).toBe('none');
  });

  test('a wrong invoice is reissued without a refund, once the buyer accepts its red letter', async () => {
    const { id: invoiceId } = await issue();
    await reaches('issued 310000');
    const correction = { invoiceId, reason: '应开单位抬头', buyer: COMPANY };
    await expectRefusal(shop.assistant.call(api.correctInvoice, correction), 'forbidden');

    nuonuo.setMode('fail');
    await shop.manager.call(api.correctInvoice, correction);
    await reaches('issued 310000', 'failed -310000', 'waiting 310000');
    await expectRefusal(shop.manager.call(api.correctInvoice, correction), 'invoice_outdated');

    nuonuo.setMode('issue');
    await retry((await ours()).find(({ reverses }) => reverses));
    await reaches('reversed 310000', 'issued -310000', 'issued 310000');
    const [, red, reissued] = await theirs();
    expect([red.form.redReason, reissued.order.buyerName]).toEqual(['2', COMPANY.name]);
  });
});

describe('settings', () => {
  const tested = () => shop.owner.call(api.testInvoiceAccount, {});

  test('one token serves a day, outlives a change of settings, and is renewed by a test', async () => {
    const before = nuonuo.tokensGiven();
    expect(await tested()).toMatchObject({ works: true });
    await setUp({ appSecret: undefined, clerk: '王芳' });
    await issue();
    await reaches('issued 310000');
    expect(nuonuo.tokensGiven()).toBe(before + 1);

    nuonuo.revokeTokens();
    expect(await tested()).toMatchObject({ works: true });
    expect(nuonuo.tokensGiven()).toBe(before + 2);
    await expectRefusal(
      setUp({ appKey: 'other', appSecret: undefined }),
      'invoice_secret_required',
    );
  });

  test.each([{ appSecret: 'wrong' }, { sellerTaxNumber: COMPANY.taxNumber }])(
    'with %j the test and the invoice fail, and a retry works once it is mended',
    async (slip) => {
      await setUp(slip);
      expect(await tested()).toMatchObject({ works: false });
      const invoice = await issue();
      await reaches('failed 310000');
      await setUp();
      await retry(invoice);
      await reaches('issued 310000');
    },
  );

  test('once invoicing is off it says so, and a refund still gets its red letter', async () => {
    await issue();
    await reaches('issued 310000');
    await shop.owner.call(api.retireInvoiceAccount, {});
    await refund(0, 1);
    await reaches('reversed 310000', 'issued -310000', 'issued 14485');
    const { id: invoiceId } = (await ours()).find(({ amount }) => amount === 14485);
    await expectRefusal(
      shop.manager.call(api.correctInvoice, { invoiceId, reason: '错', buyer: PERSON }),
      'invoicing_not_set_up',
    );
  });
});

describe("the buyer's page", () => {
  async function open(form, orderId = order.id) {
    const request = form && { method: 'POST', body: new URLSearchParams(form) };
    const response = await fetch(buyerLink(server.url, shop.company.code, orderId), request);
    return `${response.status} ${await response.text()}`;
  }

  test('keeps what was typed, as text, and issues once', async () => {
    const name = '<b>"甲"</b>';
    const refusal = await open({ ...COMPANY, name, taxNumber: '123', email: '' });
    expect(refusal).toMatch(/^422[^]*&lt;b&gt;&quot;甲[^]*税号有误/);

    await open({ ...COMPANY, name, special: 'true', phone: '13912345678' });
    await reaches('issued 310000');
    const page = await open(PERSON);
    expect(page).toContain((await ours())[0].pdfUrl);
    expect(page).not.toMatch(/<b>|139\D*5678/);
    expect(await theirs()).toMatchObject([{ order: { buyerName: name, invoiceLine: 'pc' } }]);
  });

  test('cannot reissue an invoice that the shop has red-lettered', async () => {
    await open(PERSON);
    await reaches('issued 310000');
    await shop.manager.call(api.correctInvoice, { invoiceId: (await ours())[0].id, reason: '错' });
    expect(await open(COMPANY)).toContain('请联系门店开票');
    await reaches('reversed 310000', 'issued -310000');
  });

  test('gives three tries', async () => {
    nuonuo.setMode('fail');
    for (const advice of ['上次开票没有成功', '上次开票没有成功', '请联系门店开票']) {
      await open(PERSON);
      await reaches('failed 310000');
      expect(await open()).toContain(advice);
    }
  });

  test('is closed for an unknown sale, after 30 days, and when switched off', async () => {
    expect(await open(PERSON, newId())).toMatch(/^404[^]*暂未找到/);
    expect(await open(PERSON, order.number)).toMatch(/^404/);
    server.clock.advance(31 * DAY);
    expect(await open(PERSON)).toContain('已过期');
    server.clock.advance(-31 * DAY);
    await setUp({ buyerLinks: false });
    expect(await open(PERSON)).toContain('请联系门店开票');
    expect(await ours()).toEqual([]);
  });

  // Last, since it uses up this address's minute.
  test('turns away an address that keeps asking', async () => {
    await Promise.all(Array.from({ length: 120 }, () => open(undefined, 'guess')));
    expect(await open()).toMatch(/^429/);
  });
});
