import {
  DONE,
  Problem,
  type Api,
  type ParsedInputOf,
  type PaymentMethod,
} from '@phone-retail/core';
import { LRUCache } from 'lru-cache';
import { newId, type Work } from '../platform';
import { alipayAccountFault, createAlipayGateway, type PaymentGateway } from '../providers';

type AlipayAccount = ParsedInputOf<Api['saveAlipayAccount']>;

const accountsInUse = ({ db }: Work) => db.from('paymentAccounts').where('active', '=', true);

export async function listAccounts(work: Work) {
  const items = await accountsInUse(work).select(['provider', 'merchantId', 'updatedAt']).execute();
  return { items, nextCursor: null };
}

export async function saveAlipayAccount(work: Work, account: AlipayAccount) {
  const fault = alipayAccountFault(account);
  if (fault) {
    const field = fault === 'private_key' ? 'privateKey' : 'alipayPublicKey';
    throw new Problem('provider_key_invalid', { field, detail: fault });
  }

  const { db } = work;
  const id = newId();
  await db
    .update('paymentAccounts')
    .set({ active: false })
    .where('provider', '=', 'alipay')
    .execute();
  db.insert('paymentAccounts', [
    {
      id,
      provider: 'alipay',
      merchantId: account.appId,
      credentials: work.services.vault.seal(work.companyId, account),
      active: true,
      updatedAt: work.now,
    },
  ]);
  work.changed('paymentAccounts', id);
  return DONE;
}

/** The account that new attempts by this method go to. */
export async function accountIdFor(work: Work, method: PaymentMethod): Promise<string> {
  const accounts = await accountsInUse(work).select(['id', 'provider']).execute();
  const account = accounts.find(({ provider }) => provider === method);
  if (!account) throw new Problem('provider_not_set_up');
  return account.id;
}

// An account never changes once it is saved, so its gateway can be kept.
const gateways = new LRUCache<string, PaymentGateway>({ max: 500 });

/** Uses the merchant's newest keys: mending a wrong key must also settle what it left pending. */
export async function gatewayOf(work: Work, accountId: string): Promise<PaymentGateway> {
  const { db, services } = work;
  const { id, credentials } = await db
    .from('paymentAccounts')
    .select(['id', 'credentials'])
    .where(
      'merchantId',
      '=',
      db.from('paymentAccounts').select('merchantId').where('id', '=', accountId),
    )
    .orderBy('id', 'desc')
    .executeTakeFirstOrThrow();

  let gateway = gateways.get(id);
  if (!gateway) {
    const account = services.vault.open(work.companyId, credentials) as AlipayAccount;
    gateway = await createAlipayGateway(account, { gatewayUrl: services.settings.alipayGateway });
    gateways.set(id, gateway);
  }
  return gateway;
}
