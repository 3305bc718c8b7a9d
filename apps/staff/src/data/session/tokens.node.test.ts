import { Problem } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { Tokens } from './tokens';

const session = (token) => ({ user: { id: 'li' }, accessToken: token, refreshToken: token });
const refuse = (code) => Promise.reject(new Problem(code));

let tokens, send, onRefused;
beforeEach(async () => {
  const kept = new Map();
  const secrets = {
    get: (key) => kept.get(key),
    set: (key, value) => kept.set(key, value),
    remove: (key) => kept.delete(key),
  };
  [send, onRefused] = [vi.fn(), vi.fn()];
  tokens = new Tokens({ secrets, newId: randomUUID }, { send }, onRefused);
  await tokens.keep(session('old'));
});

async function signInAgain() {
  await tokens.forget();
  await tokens.keep(session('new'));
}

test("a late refusal of a user's old session leaves their new one alone", async () => {
  const late = tokens.use(() => signInAgain().then(() => refuse('unauthenticated')));
  await expect(late).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(onRefused).not.toHaveBeenCalled();
});

test("a late renewal of a user's old session does not replace their new one", async () => {
  send.mockImplementation(() => signInAgain().then(() => session('old, renewed')));
  await expect(tokens.use(() => refuse('token_expired'))).rejects.toThrow();
  expect(tokens.accessToken).toBe('new');
});

test('a session that is refused after its renewal ends', async () => {
  send.mockResolvedValue(session('renewed'));
  const request = (token) => refuse(token === 'old' ? 'token_expired' : 'unauthenticated');
  await expect(tokens.use(request)).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(onRefused).toHaveBeenCalledOnce();
});
