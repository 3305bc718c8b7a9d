import { MINUTE, Problem, SECOND } from '@phone-retail/core';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { timingSafeEqual } from 'node:crypto';
import type { Pass, Services, Vault } from '../platform';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

interface AccessClaims {
  sub: string;
  companyId: string;
  roleId: string;
  storeIds: readonly string[];
  sid: string;
}

export function signAccessToken({ vault, clock }: Services, claims: AccessClaims): Promise<string> {
  const now = clock.now();
  return new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFE))
    .sign(vault.keyFor('access-token'));
}

export function accessTokenReader({ vault, clock }: Services) {
  // Checking a signature costs a trip to the thread pool, which every sale would wait for.
  const verified = new LRUCache<string, AccessClaims & { exp?: number }>({ max: 5000 });

  async function verify(token: string) {
    try {
      const options = { algorithms: ['HS256'], currentDate: clock.now() };
      const { payload } = await jwtVerify<AccessClaims>(
        token,
        vault.keyFor('access-token'),
        options,
      );
      verified.set(token, payload);
      return payload;
    } catch (error) {
      throw new Problem(error instanceof errors.JWTExpired ? 'token_expired' : 'unauthenticated');
    }
  }

  return async (token: string): Promise<Pass> => {
    const { companyId, sid, exp = 0 } = verified.get(token) ?? (await verify(token));
    if (exp * SECOND <= clock.now().getTime()) throw new Problem('token_expired');
    return { companyId, id: sid };
  };
}

type Purpose = 'refresh-token' | 'device-credential';

/** `company.id.generation.signature`: it names a row and proves that this server issued it. */
export function signReference(vault: Vault, purpose: Purpose, pass: Pass, generation = 0): string {
  const reference = `${pass.companyId}.${pass.id}.${generation}`;
  return `${reference}.${vault.hash(purpose, reference)}`;
}

export function readReference(vault: Vault, purpose: Purpose, token: string) {
  const [companyId = '', id = '', counter] = token.split('.');
  const generation = Number(counter);
  const given = Buffer.from(token);
  const genuine = Buffer.from(signReference(vault, purpose, { companyId, id }, generation));
  const holds = given.length === genuine.length && timingSafeEqual(given, genuine);
  return holds ? { companyId, id, generation } : null;
}
