import { api, LIMITS, route } from '@phone-retail/core';
import { samplePaymentCode } from '@phone-retail/stand-ins';
import { sql } from 'kysely';
import { symbols } from 'pino';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openShop, PASSWORD, startTestServer } from '../testing';
import { cash, expectRefusal, line, useShop } from '../testing/fixtures';
import { verifyCompany } from '../verify';
import { runWork } from './work';

let shop, server;
useShop(async (opened, running) => {
  [shop, server] = [opened, running];
  await shop.receive(shop.film, 10);
});

const asApplication = (query) =>
  runWork(server.services, shop.company.id, ({ db }) => query.execute(db));
const twoFilms = (more = {}) => ({
  storeId: shop.storeA,
  lines: [line(shop.film, { qty: 2 })],
  payments: [cash(9800)],
  ...more,
});

describe('row-level security', () => {
  test('covers every table, each with company_id in its key', async () => {
    const uncovered = await server.sql(`
      select relname from pg_class c
      where relkind = 'r' and relnamespace = 'public'::regnamespace and relname <> 'migrations'
        and not (relrowsecurity and exists (
          select from pg_index i join pg_attribute a on a.attrelid = c.oid and a.attnum = any(i.indkey)
          where i.indrelid = c.oid and indisprimary and attname = 'company_id'))`);
    expect(uncovered).toEqual([]);
  });

  test("keeps another company's rows from a query with no company filter", async () => {
    const other = await openShop(server);
    await other.receive(other.film, 1);
    const tables = await server.sql(`select tablename from pg_policies`);
    for (const { tablename } of tables) {
      const { rows } = await asApplication(
        sql`select distinct company_id from ${sql.table(tablename)}`,
      );
      expect(rows.filter((row) => row.companyId !== shop.company.id)).toEqual([]);
    }
    expect((await asApplication(sql`select from products`)).rows).toHaveLength(4);
    await expect(
      asApplication(sql`update products set company_id = ${other.company.id}`),
    ).rejects.toThrow(/row-level security/);
  });

  test.each(['stock_movements', 'money_entries', 'audit_log'])(
    'lets nobody rewrite %s',
    async (ledger) => {
      await expect(asApplication(sql`delete from ${sql.table(ledger)}`)).rejects.toThrow(
        /permission denied/,
      );
    },
  );
});

describe('an idempotency key', () => {
  const sell = (input) =>
    shop.assistant.call(api.createOrder, input, { 'idempotency-key': 'sale-1' });

  test('gives every repeat the first answer, and acts once', async () => {
    const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => sell(twoFilms())));
    expect(repeats).toEqual([first, first]);
    expect(await shop.qty(shop.film)).toBe(8);
  });

  test('is refused with another body', async () => {
    await sell(twoFilms());
    await expectRefusal(sell(twoFilms({ note: 'another' })), 'idempotency_key_reused');
  });

  test('charges a wallet once', async () => {
    const input = twoFilms({
      payments: [{ method: 'alipay', amount: 9800, authCode: samplePaymentCode() }],
    });
    const before = server.alipay.trades().length;
    expect(await sell(input)).toEqual(await sell(input));
    expect(server.alipay.trades()).toHaveLength(before + 1);
  });
});

test('a sent write that fails undoes its transaction, and leaves the connection fit for the next', async () => {
  const addStores = (...names) =>
    runWork(server.services, shop.company.id, ({ db }) => {
      for (const name of names) db.insert('stores', [{ id: crypto.randomUUID(), name }]);
    });
  // Once prepared, the writes travel in one batch with the commit.
  await addStores('C');
  await expect(addStores('D', 'C', 'E')).rejects.toMatchObject({ constraint: 'store_name' });
  await addStores('F');

  const { rows } = await asApplication(
    sql`select name from stores where length(name) = 1 order by 1`,
  );
  expect(rows).toEqual([{ name: 'C' }, { name: 'F' }]);
});

test('a deadlock is retried', async () => {
  let release;
  let holders = 0;
  const allHold = new Promise((resolve) => (release = resolve));
  const lockBoth = (first, second) =>
    runWork(server.services, shop.company.id, async ({ db }) => {
      await sql`select from products where id = ${first.id} for update`.execute(db);
      if (++holders === 2) release();
      await allHold;
      await sql`select from products where id = ${second.id} for update`.execute(db);
    });
  await Promise.all([lockBoth(shop.film, shop.cable), lockBoth(shop.cable, shop.film)]);
  expect(holders).toBe(3);
});

test('verify finds a level that has been tampered with', async () => {
  const tamper = (change) =>
    server.sql(`update stock_levels set qty = qty + ${change} where product_id = $1`, [
      shop.film.id,
    ]);
  await tamper(1);
  expect(await verifyCompany(server.services, shop.company.id)).toEqual([
    expect.stringContaining('A stock level differs'),
  ]);
  await tamper(-1);
});

test.each([
  ['malformed JSON', '{"name":', 400],
  ['a NUL', JSON.stringify({ name: 'a\0b' }), 400],
  ['half a surrogate pair', '{"name":"\\ud83d"}', 400],
  ['a list for a body', '[]', 400],
  ['a body past the limit', JSON.stringify({ name: 'x'.repeat(LIMITS.bodyBytes) }), 413],
])('%s gets a clear refusal', async (_, body, status) => {
  const headers = {
    authorization: `Bearer ${shop.owner.session.accessToken}`,
    'content-type': 'application/json',
  };
  const response = await fetch(`${server.url}/api/stores`, { method: 'POST', headers, body });
  expect(await response.json()).toMatchObject({
    status,
    code: expect.stringMatching(/invalid_input|too_large/),
  });
});

test('a refusal names the field, and lists have a limit', async () => {
  await expect(
    shop.owner.call(api.createOrder, twoFilms({ lines: [line(shop.film, { qty: 1.5 })] })),
  ).rejects.toMatchObject({ details: { field: 'lines.0.qty' } });
  await expectRefusal(
    shop.owner.call(api.listOrders, { limit: LIMITS.pageSize + 1 }),
    'invalid_input',
  );
});

test('the OpenAPI document lists every route', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  for (const [name, { path, method }] of Object.entries(api))
    expect(paths[path]?.[method.toLowerCase()]?.operationId).toBe(name);
});

test('a route that declares no store scope stops the server from starting', async () => {
  api.careless = route({ method: 'GET', path: '/api/careless', access: 'signed-in' });
  onTestFinished(() => void delete api.careless);
  await expect(startTestServer()).rejects.toThrow('careless declares no access or store scope');
});

test('no password, token, key or payment code reaches the database or the log', async () => {
  const { log } = server.services;
  const stream = log[symbols.streamSym];
  const written = vi.spyOn(stream, 'write').mockReturnValue(true);
  log.level = 'debug';
  const authCode = samplePaymentCode();
  const seller = await shop.signIn(shop.assistant.user.phone);
  await seller.call(
    api.createOrder,
    twoFilms({ payments: [{ method: 'alipay', amount: 9800, authCode }] }),
    { 'idempotency-key': 'k' },
  );
  await fetch(`${server.url}/cable?token=${seller.session.accessToken}`);
  log.level = 'error';
  const logged = written.mock.calls.join();
  written.mockRestore();

  const tables = await server.sql('select tablename from pg_policies');
  const rows = await server.sql(
    tables.map(({ tablename }) => `select t::text from ${tablename} t`).join(' union all '),
  );
  const everything = logged + JSON.stringify(rows);
  expect(logged).toContain('/api/orders');
  const { accessToken, refreshToken } = seller.session;
  const secrets = [
    PASSWORD,
    authCode,
    accessToken,
    refreshToken,
    seller.device.credential,
    shop.recoveryCode,
    server.alipay.account.privateKey.slice(100, 140),
  ];
  expect(secrets.filter((secret) => everything.includes(secret))).toEqual([]);
});
