import { api, guardOf, PERMISSIONS } from '@phone-retail/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { checkedClient, I1, openCompany, openShop, startTestServer } from './testing';

const samples = Object.assign(
  {},
  ...Object.values(import.meta.glob('./**/*.samples.ts', { eager: true, import: 'default' })),
);
const UUID = /[0-9a-f]{8}-[0-9a-f-]{27}/g;
/** The phone's cost and wholesale price, and its margin at 10 % off. */
const TELLTALES = /\b(265000|271717|4910)\b[,}]/;

function restrictedNames(schema, names = new Set()) {
  for (const [name, field] of Object.entries(schema.shape ?? {})) {
    if (guardOf(field) && guardOf(field) !== 'nobody') names.add(name);
  }
  const { shape = {}, options = [], element, innerType } = schema.def;
  for (const inner of [...Object.values(shape), ...options, element, innerType]) {
    if (inner?.def) restrictedNames(inner, names);
  }
  return names;
}
const RESTRICTED = Object.values(api).reduce(
  (names, route) => restrictedNames(route.reply, names),
  new Set(),
);

/** A stock's `value` is a cost. A coupon's is printed on it. */
function withoutFaceValues(name, field) {
  return name === 'value' && 'minSpend' in this ? undefined : field;
}

let server, shop, outsiders, boss, probe, probeAtB, probeRoleId, tables;
let counter = 10_000_000;

beforeAll(async () => {
  server = await startTestServer();
  [shop, outsiders] = await Promise.all([openShop(server), openCompany(server)]);
  await shop.owner.call(api.updateProduct, { productId: shop.phone.id, wholesalePrice: 271717 });
  await shop.receive(shop.phone, [I1]);
  await shop.receive(shop.film, 1000);
  probeRoleId = (
    await shop.owner.call(api.createRole, { name: 'Probe', permissions: [], maxDiscountPct: 100 })
  ).id;
  boss = await shop.hire('Boss', shop.roles.owner);
  probe = await shop.hire('Probe', probeRoleId);
  probeAtB = await shop.hire('Probe at B', probeRoleId, [shop.storeB]);
  tables = await server.sql(`
    select table_name as name, bool_or(column_name = 'store_id') and bool_or(column_name = 'id') as of_store
    from information_schema.columns where table_schema = 'public'
    group by 1 having bool_or(column_name = 'company_id')`);
});
afterAll(() => server.stop());

const allowAllBut = (...denied) =>
  server.sql('update roles set permissions = $1 where id = $2', [
    PERMISSIONS.filter((each) => !denied.includes(each)),
    probeRoleId,
  ]);

/** The company's rows as text, less those that note a visit. */
async function books() {
  const kept = tables.filter(
    ({ name }) => !['audit_log', 'changes', 'feeds', 'guesses'].includes(name),
  );
  const rows = await server.sql(
    kept
      .map(({ name }) => `select t::text as row from ${name} t where company_id = $1`)
      .join(' union all '),
    [shop.company.id],
  );
  return rows
    .map(({ row }) => row)
    .sort()
    .join('\n');
}

async function idsInStoreA() {
  const ofStore = tables
    .filter((table) => table.of_store)
    .map(({ name }) => `select id from ${name} where store_id = $1`);
  return (await server.sql(ofStore.join(' union '), [shop.storeA])).map(({ id }) => id);
}

const guardedRoutes = Object.entries(api).filter(([, route]) => route.access !== 'public');

describe.each(guardedRoutes)('%s', (name, route) => {
  const byDevice = route.access === 'device';
  const sampleFor = (me) => samples[name]({ ...shop, server, me, unique: () => String(++counter) });

  /** The reply, or the refusal. Someone whose session this ends is signed in again. */
  async function attempt(person, input, company = shop) {
    const outcome = await (byDevice ? person.upload : person.call)(route, input).catch((error) =>
      error.toBody(),
    );
    if (['signOut', 'switchUser'].includes(name))
      Object.assign(person, { call: (await company.signIn(person.user.phone)).call });
    return outcome;
  }
  const isRefusal = (outcome) => typeof outcome.title === 'string' && outcome.status >= 400;

  test('succeeds for a rightful caller', async () => {
    expect(samples[name], 'a sample in the area’s .samples.ts').toBeDefined();
    expect(await attempt(boss, await sampleFor(boss))).not.toSatisfy(isRefusal);
  });

  test('is refused without the right kind of token', async () => {
    const input = await sampleFor(boss);
    const wrongKind = byDevice ? boss.session.accessToken : boss.device.credential;
    for (const token of [undefined, () => wrongKind, () => boss.session.refreshToken]) {
      await expect(checkedClient(server.url, token)(route, input)).rejects.toMatchObject({
        status: 401,
      });
    }
  });

  if (PERMISSIONS.includes(route.access)) {
    test('is refused to someone with every permission but its own', async () => {
      await allowAllBut(route.access);
      expect(await attempt(probe, await sampleFor(probe))).toMatchObject({ code: 'forbidden' });
    });
  }

  test('reveals and changes nothing for another company', async () => {
    const input = await sampleFor(outsiders.owner);
    const before = await books();
    const outcome = await attempt(outsiders.owner, input, outsiders);
    expect(await books()).toBe(before);

    const text = JSON.stringify(outcome);
    const learnt = (text.match(UUID) ?? []).filter(
      (id) => before.includes(id) && !JSON.stringify(input).includes(id),
    );
    expect(learnt).toEqual([]);
    expect(text).not.toContain(shop.phone.name);
    expect(outcome.status).not.toBe(500);
  });

  if (route.scope !== 'company') {
    test('reveals and changes nothing for another store', async () => {
      await allowAllBut('stores.all');
      const input = await sampleFor(probeAtB);
      const [before, secretIds] = await Promise.all([books(), idsInStoreA()]);
      const outcome = await attempt(probeAtB, input);

      const namesSomething = JSON.stringify(input).match(UUID) !== null;
      if (namesSomething) expect(outcome.status).toBe(403);
      expect(
        [...secretIds, shop.assistant.id].filter((id) => JSON.stringify(outcome).includes(id)),
      ).toEqual([]);
      if (name !== 'switchUser') expect(await books()).toBe(before);
    });
  }

  test('sends no restricted field to a role without the right', async () => {
    await allowAllBut('cost.view', 'wholesale.view', 'sales.takings');
    const text = JSON.stringify(await attempt(probe, await sampleFor(probe)), withoutFaceValues);
    expect([...RESTRICTED].filter((field) => text.includes(`"${field}":`))).toEqual([]);
    expect(text).not.toMatch(TELLTALES);
  });
});

test('the restricted fields are the ones that the design names', () => {
  expect([...RESTRICTED]).toEqual(
    expect.arrayContaining(['cost', 'unitCost', 'wholesalePrice', 'margin']),
  );
});
