import { api, MINUTE, SECOND } from '@phone-retail/core';
import { decodeJwt } from 'jose';
import { describe, expect, onTestFinished, test } from 'vitest';
import { checkedClient, PASSWORD, personOf, startTestServer } from '../testing';
import { expectRefusal, useShop } from '../testing/fixtures';
import { resetPasswordAsOperator } from '.';

let shop, server;
useShop((opened, running) => ([shop, server] = [opened, running]));

const profileOf = (person) => person.call(api.getProfile, {});
const refresh = ({ refreshToken }) => shop.anonymous(api.refreshSession, { refreshToken });
const codesOf = async (calls) =>
  (await Promise.allSettled(calls)).map((result) => result.reason?.code);

describe('signing in', () => {
  test('takes the phone, the staff number or the id, and gives the claims of the spec', async () => {
    const { id, phone, staffNo, roleId } = shop.assistant.user;
    for (const login of [`+86 ${phone}`, staffNo, id]) {
      const { session } = await shop.signIn(login);
      expect(decodeJwt(session.accessToken)).toMatchObject({
        sub: id,
        companyId: shop.company.id,
        roleId,
        storeIds: [shop.storeA],
      });
    }
  });

  test('answers alike for a wrong company, user and password', async () => {
    const right = { companyCode: shop.company.code, login: '1001', password: PASSWORD };
    for (const wrong of [{ companyCode: 'NOBODY' }, { login: '9999' }, { password: 'wrong' }]) {
      await expectRefusal(shop.anonymous(api.signIn, { ...right, ...wrong }), 'wrong_credentials');
    }
  });

  test('tells a long password from one that differs only at its end', async () => {
    const long = '密'.repeat(30);
    await shop.assistant.call(api.changePassword, {
      currentPassword: PASSWORD,
      password: `${long}1`,
    });
    await expectRefusal(shop.signIn(shop.assistant.id, `${long}2`), 'wrong_credentials');
  });

  test('allows five guesses even at once, and does not lock the user out of their own till', async () => {
    const codes = await codesOf(Array.from({ length: 9 }, () => shop.signIn('1001', 'guess')));
    expect(codes.filter((code) => code === 'wrong_credentials')).toHaveLength(5);
    await expectRefusal(shop.signIn('1001'), 'too_many_attempts');

    const device = { name: 'Till', credential: shop.owner.device.credential };
    const session = await shop.anonymous(api.signIn, {
      companyCode: shop.company.code,
      login: '1001',
      password: PASSWORD,
      device,
    });
    expect(session.device).toEqual(shop.owner.device);
    server.clock.advance(2 * MINUTE);
    expect((await shop.signIn('1001')).id).toBe(shop.owner.id);
  });
});

describe('a session', () => {
  test('rotates its refresh token, and the last one holds for 60 s more', async () => {
    const first = shop.assistant.session;
    const [second, again] = await Promise.all([refresh(first), refresh(first)]);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(again.refreshToken).toBe(second.refreshToken);
    server.clock.advance(61 * SECOND);
    await expectRefusal(refresh(first), 'unauthenticated');
    expect((await refresh(second)).user.id).toBe(shop.assistant.id);
  });

  test('ends at sign-out', async () => {
    await shop.assistant.call(api.signOut, {});
    expect(await codesOf([profileOf(shop.assistant), refresh(shop.assistant.session)])).toEqual([
      'unauthenticated',
      'unauthenticated',
    ]);
  });

  test('ends on other devices when the password changes', async () => {
    const elsewhere = await shop.signIn(shop.assistant.id);
    const change = (currentPassword) =>
      shop.assistant.call(api.changePassword, { currentPassword, password: 'another horse' });
    await expectRefusal(change('wrong'), 'wrong_password');
    await change(PASSWORD);
    expect(await codesOf([profileOf(shop.assistant), profileOf(elsewhere)])).toEqual([
      undefined,
      'unauthenticated',
    ]);
  });

  test('follows a changed role or a disabled user on its next request', async () => {
    await shop.owner.call(api.updateRole, { roleId: shop.roles.assistant, permissions: [] });
    await expectRefusal(shop.assistant.call(api.listOrders, {}), 'forbidden');
    await shop.owner.call(api.updateUser, { userId: shop.assistant.id, active: false });
    await expectRefusal(profileOf(shop.assistant), 'account_disabled');
    await expectRefusal(shop.signIn(shop.assistant.id), 'account_disabled');
  });

  test('passes to a colleague by PIN, which cannot be guessed for long', async () => {
    await shop.manager.call(api.setPin, { currentPassword: PASSWORD, pin: '482913' });
    const switchWith = (pin) =>
      shop.assistant.call(api.switchUser, { storeId: shop.storeA, userId: shop.manager.id, pin });
    for (let guess = 0; guess < 5; guess++)
      await expectRefusal(switchWith(`00000${guess}`), 'wrong_pin');
    await expectRefusal(switchWith('482913'), 'too_many_attempts');

    server.clock.advance(2 * MINUTE);
    expect((await profileOf(personOf(server, await switchWith('482913')))).role.key).toBe(
      'manager',
    );
    await expectRefusal(profileOf(shop.assistant), 'unauthenticated');
  });
});

describe('a lost password', () => {
  const reset = (by, user) =>
    by.call(api.resetPassword, { userId: user.id, password: 'another horse' });

  test('is reset by a manager for their own assistants only, and by an owner for anyone', async () => {
    const [peer, atB] = [
      await shop.hire('Peer', shop.roles.manager),
      await shop.hire('B', shop.roles.assistant, [shop.storeB]),
    ];
    for (const user of [peer, atB, shop.owner])
      await expect(reset(shop.manager, user)).rejects.toMatchObject({ status: 403 });
    await reset(shop.manager, shop.assistant);
    await reset(shop.owner, peer);
    await expectRefusal(profileOf(shop.assistant), 'unauthenticated');
    expect((await shop.signIn(peer.id, 'another horse')).id).toBe(peer.id);
  });

  test("is reset by the owner's recovery code, once", async () => {
    const recover = () =>
      shop.anonymous(api.recoverOwner, {
        companyCode: shop.company.code,
        login: '1001',
        recoveryCode: shop.recoveryCode.toLowerCase(),
        password: 'another horse',
      });
    expect((await recover()).recoveryCode).not.toBe(shop.recoveryCode);
    await expectRefusal(recover(), 'wrong_credentials');
  });

  test('is reset by whoever runs the server', async () => {
    const password = await resetPasswordAsOperator(server.services, shop.company.code, '1001');
    expect((await shop.signIn('1001', password)).id).toBe(shop.owner.id);
  });
});

describe('rights', () => {
  test('cannot be granted beyond one’s own', async () => {
    const { permissions } = (await profileOf(shop.manager)).role;
    await shop.owner.call(api.updateRole, {
      roleId: shop.roles.manager,
      permissions: [...permissions, 'staff.manage', 'roles.manage'],
    });
    const { call, id } = shop.manager;
    const codes = await codesOf([
      call(api.updateUser, { userId: id, roleId: shop.roles.owner }),
      call(api.updateUser, { userId: id, storeIds: [shop.storeA, shop.storeB] }),
      call(api.updateRole, { roleId: shop.roles.manager, maxDiscountPct: 50 }),
      call(api.createRole, { name: 'Mine', permissions: ['products.edit'], maxDiscountPct: 0 }),
    ]);
    expect(codes).toEqual(Array(4).fill('beyond_own_rights'));
  });

  test('always leave an owner, even when two disable each other', async () => {
    const second = await shop.hire('Second', shop.roles.owner);
    const disable = (by, user) => by.call(api.updateUser, { userId: user.id, active: false });
    const codes = await codesOf([disable(shop.owner, second), disable(second, shop.owner)]);
    expect(codes.filter((code) => code === undefined)).toHaveLength(1);
  });

  test('of the owner role, a role in use and the last open store are protected', async () => {
    const { call } = shop.owner;
    await expectRefusal(
      call(api.updateRole, { roleId: shop.roles.owner, permissions: [] }),
      'role_fixed',
    );
    const role = await call(api.createRole, { name: 'Clerk', permissions: [], maxDiscountPct: 0 });
    await shop.hire('Clerk', role.id);
    await expectRefusal(call(api.deleteRole, { roleId: role.id }), 'role_in_use');
    await call(api.updateStore, { storeId: shop.storeB, active: false });
    await expectRefusal(
      call(api.updateStore, { storeId: shop.storeA, active: false }),
      'last_store',
    );
  });
});

test('without open sign-up there is one company, and from elsewhere it takes the set-up code', async () => {
  const own = await startTestServer({ openSignup: false });
  onTestFinished(() => own.stop());
  const found = (key, setupCode) =>
    checkedClient(own.url)(
      api.createCompany,
      {
        name: 'Shop',
        storeName: 'A',
        admin: { name: 'O', phone: '13800000000', password: PASSWORD },
        setupCode,
      },
      { 'x-forwarded-for': '203.0.113.7', 'idempotency-key': key },
    );
  await expectRefusal(found('a'), 'setup_code_required');
  await expectRefusal(found('a', 'WRONG'), 'setup_code_required');

  const codes = await codesOf(['a', 'b'].map((key) => found(key, own.setupCode)));
  expect([...codes].sort()).toEqual(['signup_closed', undefined]);
  const winner = codes[0] ? 'b' : 'a';
  expect(await found(winner, own.setupCode)).toEqual(await found(winner, own.setupCode));
});
