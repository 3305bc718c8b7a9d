import { api, claimPath, HOUR, joinPath, mallPath, wechatPushPath } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { I1, I2 } from '../testing';
import { campaign, cash, eventually, line, OPEN_MALL, useShop } from '../testing/fixtures';

let shop, server, mall;
useShop(async (opened, running) => {
  [shop, server, mall] = [opened, running, mallPath(opened.company.code)];
  await shop.receive(shop.phone, [I1, I2]);
  await shop.receive(shop.film, 50);
  await shop.owner.call(api.saveMallSettings, OPEN_MALL);
  await shop.owner.call(api.publishProducts, {
    productIds: [shop.phone.id, shop.film.id],
    published: true,
  });
  await shop.owner.call(api.saveOfficialAccount, server.wechatOpen.official);
  await shop.owner.call(api.saveMiniProgram, server.wechatOpen.mini);
});

/** A customer's browser: it keeps its cookie and follows redirects. */
function browser() {
  let cookie = '';
  return async function go(path, form) {
    const request = form && { method: 'POST', body: new URLSearchParams(form) };
    const response = await fetch(server.url + path, {
      ...request,
      headers: { cookie },
      redirect: 'manual',
    });
    cookie = response.headers.get('set-cookie')?.split(';')[0] ?? cookie;
    return response.status === 303 ? go(response.headers.get('location')) : response.text();
  };
}
async function member(phone = '13712345678', name = '陈静') {
  const go = browser();
  await go(`${mall}/join`, { name, phone });
  return go;
}
const reserve = (go, product, more = {}) =>
  go(`${mall}/orders`, { id: randomUUID(), productId: product.id, storeId: shop.storeA, ...more });
const customers = async () => (await shop.assistant.call(api.listCustomers, {})).items;
const pickups = async () =>
  (await shop.assistant.call(api.listOrders, { channel: 'mall', status: 'open' })).items;
const start = async (terms) => (await shop.manager.call(api.createCampaign, campaign(terms))).id;
const post = ({ query, body }) =>
  fetch(`${server.url}${wechatPushPath(shop.company.id)}?${query}`, {
    method: 'POST',
    headers: { 'content-type': 'text/xml' },
    body,
  });
const push = (openId, fields, keys) => post(server.wechatOpen.push(openId, fields, keys));
const growth = async () =>
  (await shop.manager.call(api.listGrowth, { from: '2020-01-01', to: '2099-01-01' })).items;

test('the mall shows only what is published, as text, with no cost, and nothing once closed', async () => {
  await shop.owner.call(api.updateProduct, {
    productId: shop.film.id,
    name: '<img src=x onerror=alert(1)>',
  });
  const go = browser();
  const pages = (await go(mall)) + (await go(`${mall}/products/${shop.phone.id}`));
  expect(pages).toMatch(/华为 Mate 70[^]*&lt;img src=x[^]*仅剩 2 件/);
  expect(pages).not.toMatch(/充电器|<img src=x|2,?650|869999/);
  expect(gzipSync(await go(mall)).length).toBeLessThan(100_000);
  expect(await go(`${mall}/products/${shop.charger.id}`)).toContain('已经不在了');

  await shop.owner.call(api.saveMallSettings, { ...OPEN_MALL, open: false });
  expect([await go(mall), await go('/mall/NOBODY')]).toEqual(
    Array(2).fill(expect.stringContaining('暂未开放')),
  );
});

test("a poster's sign-up arrives tagged with its source, with the welcome coupon", async () => {
  await shop.owner.call(api.saveMallSettings, {
    ...OPEN_MALL,
    welcomeCampaignId: await start({ name: '新人礼' }),
  });
  const poster = { storeId: shop.storeA, userId: shop.assistant.id };
  const go = browser();
  expect(await go(joinPath(shop.company.code, poster), { name: '陈静', phone: '137' })).toMatch(
    /value="陈静"[^]*手机号不对/,
  );
  expect(
    await go(joinPath(shop.company.code, poster), {
      name: '陈静',
      phone: '13712345678',
      consent: 'on',
    }),
  ).toContain('新人礼');

  const tag = (await shop.assistant.call(api.listTags, {})).items.find(
    ({ name }) => name === '海报扫码',
  );
  expect(await customers()).toMatchObject([
    { source: 'poster', tagIds: [tag.id], phoneVerified: false, consent: 'given' },
  ]);
  expect(await growth()).toMatchObject([{ ...poster, source: 'poster', joined: 1 }]);
});

test('a campaign that is over is neither promised on sign-up nor offered to claim', async () => {
  const campaignId = await start({ name: '新人礼', claimable: true });
  await shop.owner.call(api.saveMallSettings, { ...OPEN_MALL, welcomeCampaignId: campaignId });
  const go = browser();
  expect(await go(`${mall}/join`)).toContain('新人礼');

  await shop.manager.call(api.updateCampaign, { campaignId, stopped: true });
  expect(await go(`${mall}/join`)).not.toContain('新人礼');
  expect(await go(claimPath(shop.company.code, campaignId))).toContain('已经结束');
});

test("typing someone else's number reveals and takes over nothing, even once the two are merged", async () => {
  const { id: customerId } = await shop.assistant.call(api.createCustomer, {
    storeId: shop.storeA,
    name: '王强',
    phone: '13712345678',
  });
  await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    customerId,
    lines: [line(shop.film)],
    payments: [cash(4900)],
  });
  const [impostor, stranger] = [await member('13712345678'), await member('13799999999')];
  expect(await impostor(`${mall}/me`)).toBe(await stranger(`${mall}/me`));

  await shop.manager.call(api.mergeCustomer, {
    customerId,
    duplicateId: (await customers())[1].id,
  });
  expect(await impostor(`${mall}/me`)).toContain('加入会员');

  const { path } = await shop.assistant.call(api.createMallPass, { customerId });
  expect(await browser()(path)).toMatch(/王强[^]*钢化膜/);
  server.clock.advance(HOUR / 5);
  expect(await browser()(path)).toContain('已过期');
});

test('a number typed before its owner first comes shows nothing of what they then buy', async () => {
  const impostor = await member('13712345678');
  const [{ id: customerId }] = await customers();
  await shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    customerId,
    lines: [line(shop.film)],
    payments: [cash(4900)],
  });
  expect(await impostor(`${mall}/me`)).not.toContain('钢化膜');
  await shop.assistant.call(api.updateCustomer, { customerId, phone: '13712345678' });
  expect(await impostor(`${mall}/me`)).toContain('加入会员');
});

test('an order holds its phone, once however often it is sent, and is paid at the till', async () => {
  const [go, id] = [await member(), randomUUID()];
  const [mine] = await Promise.all([1, 2].map(() => reserve(go, shop.phone, { id })));
  const [order, ...others] = await pickups();
  expect([others, mine.includes(order.number)]).toEqual([[], true]);
  const selling = shop.assistant.call(api.createOrder, {
    storeId: shop.storeA,
    lines: [line(shop.phone, { imei: order.lines[0].imei })],
  });
  await expect(selling).rejects.toMatchObject({ code: 'unit_reserved' });

  const paid = await shop.assistant.call(api.payOrder, { orderId: order.id, ...cash(299900) });
  expect([paid.salespersonId, await shop.qty(shop.phone)]).toEqual([shop.assistant.id, 1]);
  expect(await go(`${mall}/me`)).toContain('已完成');
});

test('an order lapses when its time is up, and only its own customer cancels it', async () => {
  const go = await member();
  for (const product of [shop.phone, shop.film]) await reserve(go, product);
  const cancel = `${mall}/orders/${(await pickups())[0].id}/cancel`;
  await (
    await member('13700000001')
  )(cancel, {});
  expect(await pickups()).toHaveLength(2);
  await go(cancel, {});
  expect(await pickups()).toHaveLength(1);

  server.clock.advance(25 * HOUR);
  await eventually(server, () => go(`${mall}/me`)).not.toContain('待取货');
  expect(
    (await shop.assistant.call(api.listStock, {})).items.map(({ reserved }) => reserved),
  ).toEqual([0, 0]);
});

test('strangers cannot tie up a store or drain a campaign', async () => {
  const campaignId = await start({ totalQty: 6, claimable: true });
  const strangers = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7].map((turn) => member(`1370000000${turn}`)),
  );
  await Promise.all(
    strangers.map((go) => go(claimPath(shop.company.code, campaignId), { id: randomUUID() })),
  );
  expect(await shop.manager.call(api.getCampaign, { campaignId })).toMatchObject({
    issuedQty: 3,
    claimedQty: 3,
  });
  expect(
    await strangers[0](claimPath(shop.company.code, await start()), { id: randomUUID() }),
  ).toContain('已经不在了');

  await Promise.all(strangers.map((go) => reserve(go, shop.film)));
  expect(await pickups()).toHaveLength(5);
  for (let turn = 0; turn < 20; turn++) await member();
  expect(await customers()).toHaveLength(20);
});

test('a mall message is unread in its own store alone, and a reply brings its coupon once', async () => {
  const go = await member();
  await go(`${mall}/chat`, { text: '有 <b>紫色</b> 吗', storeId: shop.storeA });
  const threadsOf = async (person) =>
    (await person.call(api.listThreads, { show: 'unread' })).items;
  const [{ customerId, ...thread }] = await threadsOf(shop.assistant);
  expect(thread).toMatchObject({ customerName: '陈静', lastText: '有 <b>紫色</b> 吗', unread: 1 });
  expect(await threadsOf(await shop.hire('孙浩', shop.roles.assistant, [shop.storeB]))).toEqual([]);

  const reply = {
    id: randomUUID(),
    customerId,
    storeId: shop.storeA,
    campaignId: await start({ perCustomer: 5 }),
  };
  for (let turn = 0; turn < 2; turn++) await shop.assistant.call(api.sendMessage, reply);
  await shop.assistant.call(api.markThreadRead, { customerId });
  expect([await threadsOf(shop.assistant), await go(`${mall}/me`)]).toEqual([
    [],
    expect.stringContaining('优惠券 1 张'),
  ]);
  expect(await go(`${mall}/chat/messages`)).toMatch(/&lt;b&gt;紫色[^]*送您一张/);

  await shop.manager.call(api.eraseCustomer, { customerId });
  expect(await server.sql('select from messages where customer_id = $1', [customerId])).toEqual([]);
});

test('a follower arrives once through a poster, and following again is no new customer', async () => {
  const poster = { storeId: shop.storeA, userId: shop.assistant.id };
  const { url } = await shop.assistant.call(api.createFollowCode, poster);
  const follow = server.wechatOpen.push('o-1', {
    MsgType: 'event',
    Event: 'subscribe',
    EventKey: `qrscene_${url.split('/').at(-1)}`,
  });
  await Promise.all([follow, follow, follow].map(post));
  await push('o-1', { MsgType: 'event', Event: 'unsubscribe' });
  expect(await growth()).toEqual([
    { ...poster, source: 'poster', joined: 1, followed: 1, unfollowed: 1 },
  ]);
  expect(
    await server.sql('select from wechat_users where open_id is not null and company_id = $1', [
      shop.company.id,
    ]),
  ).toEqual([]);

  await push('o-1', { MsgType: 'event', Event: 'subscribe', CreateTime: '1' });
  expect(await customers()).toHaveLength(1);
});

test("a push under other keys is refused, and WeChat's try-out is echoed", async () => {
  const { official } = server.wechatOpen;
  for (const forged of [{ token: 'other' }, { aesKey: 'a'.repeat(43) }, { appId: 'wx0000' }])
    expect(
      (await push('o-2', { MsgType: 'text', Content: '你好' }, { ...official, ...forged })).status,
    ).toBe(403);
  expect(await customers()).toEqual([]);

  const { query } = server.wechatOpen.push('o-2', {});
  expect(
    await (
      await fetch(`${server.url}${wechatPushPath(shop.company.id)}?${query}&echostr=123`)
    ).text(),
  ).toBe('123');
});

test('a long message from WeChat is kept whole', async () => {
  const text = '屏幕有一条绿线。'.repeat(80);
  await push(randomUUID(), { MsgType: 'text', Content: text });
  expect((await shop.assistant.call(api.listThreads, {})).items).toMatchObject([
    { lastText: text },
  ]);
});

test('five replies reach WeChat within the window, and the rest are marked as not delivered', async () => {
  const openId = randomUUID();
  const message = server.wechatOpen.push(openId, { MsgType: 'text', Content: '几点关门' });
  await Promise.all([message, message].map(post));
  const [{ id: customerId }] = await customers();
  const deliveries = async () =>
    (await shop.assistant.call(api.listMessages, { customerId })).items
      .map(({ delivery }) => delivery)
      .reverse();
  const reply = () =>
    shop.assistant.call(api.sendMessage, { customerId, storeId: shop.storeA, text: '九点' });

  await shop.owner.call(api.testWechatApp, { kind: 'official' });
  server.wechatOpen.expireTokens();
  for (let turn = 0; turn < 6; turn++) await reply();
  await eventually(server, deliveries).toEqual([
    null,
    ...Array(5).fill('delivered'),
    'undelivered',
  ]);
  expect(server.wechatOpen.sent.filter((sent) => sent.openId === openId)).toHaveLength(5);

  await push(openId, { MsgType: 'image' });
  server.clock.advance(49 * HOUR);
  expect((await reply()).delivery).toBe('undelivered');
});

test('the mini-program signs in as the customer whose number WeChat vouches for', async () => {
  await shop.assistant.call(api.createCustomer, {
    storeId: shop.storeA,
    name: '王强',
    phone: '13712345678',
  });
  const signIn = async (codes) =>
    (
      await fetch(`${server.url}${mall}/mini-sessions`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(codes),
      })
    ).json();
  const codesOf = (openId) => server.wechatOpen.signIn(openId, '13712345678');

  expect(await signIn({ loginCode: codesOf('m-1').loginCode })).toEqual({ path: null });
  expect(await signIn({ ...codesOf('m-2'), phoneCode: codesOf('m-1').phoneCode })).toMatchObject({
    code: 'unauthenticated',
  });
  await signIn(codesOf('m-1'));
  const { path } = await signIn({ loginCode: codesOf('m-1').loginCode });
  expect([await browser()(path), await customers()]).toMatchObject([
    expect.stringContaining('王强'),
    { length: 1 },
  ]);
});
