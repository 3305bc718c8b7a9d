import { MINUTE } from '@phone-retail/core';
import { LRUCache } from 'lru-cache';
import { runWork, type Services } from '../platform';
import {
  createNuonuoGateway,
  fetchNuonuoToken,
  type InvoiceOutcome,
  type NuonuoGateway,
  type NuonuoKeys,
  type TokenOutcome,
} from '../providers';
import type { AccountRow } from './tables';

interface StoredToken {
  token: string;
  expiresAt: number;
}

export interface Connection {
  services: Services;
  companyId: string;
  account: AccountRow;
}

// Tokens are rationed, so calls that need one at the same moment share a fetch, and its failure.
const recentFetches = new LRUCache<string, Promise<TokenOutcome>>({ max: 500, ttl: MINUTE });

async function renewToken({ services, companyId, account }: Connection, keys: NuonuoKeys) {
  const outcome = await fetchNuonuoToken(keys, services.settings.nuonuo);
  if (outcome.status !== 'given') return outcome;
  const stored: StoredToken = {
    token: outcome.token,
    expiresAt: services.clock.now().getTime() + outcome.lifetimeMs - 5 * MINUTE,
  };
  await runWork(services, companyId, ({ db }) =>
    db
      .update('invoiceAccounts')
      .set({ token: services.vault.seal(companyId, stored) })
      .where('appSecret', '=', account.appSecret)
      .execute(),
  );
  return outcome;
}

async function tokenFor(connection: Connection, keys: NuonuoKeys, renew: boolean) {
  const { services, companyId, account } = connection;
  const stored = account.token && (services.vault.open(companyId, account.token) as StoredToken);
  if (!renew && stored && stored.expiresAt > services.clock.now().getTime())
    return { status: 'given', token: stored.token } as const;

  const key = [account.appSecret, account.token].map((sealed) => sealed?.toString('hex')).join();
  const shared = renew ? undefined : recentFetches.get(key);
  if (shared) return shared;
  const fetching = renewToken(connection, keys);
  recentFetches.set(key, fetching);
  return fetching;
}

/** Talks to Nuonuo as this seller. No transaction may be open. */
export async function withNuonuo(
  connection: Connection,
  talk: (gateway: NuonuoGateway) => Promise<InvoiceOutcome>,
  { renew = false } = {},
): Promise<InvoiceOutcome> {
  const { services, companyId, account } = connection;
  const appSecret = services.vault.open(companyId, account.appSecret) as string;
  const keys = { appKey: account.appKey, appSecret };
  const given = await tokenFor(connection, keys, renew);
  if (given.status !== 'given') return given;
  const session = { ...account, ...keys, token: given.token };
  return talk(createNuonuoGateway(session, services.settings.nuonuo));
}
