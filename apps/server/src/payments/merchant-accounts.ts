import {
  accountFor,
  DONE,
  Problem,
  type Api,
  type ParsedInputOf,
  type PaymentAccount,
  type PaymentMethod,
  type Provider,
} from '@phone-retail/core';
import { LRUCache } from 'lru-cache';
import {
  FollowUp,
  found,
  newId,
  requireStoreOrAll,
  randomCode,
  type Command,
  type Settings,
  type Work,
} from '../platform';
import {
  alipayAccountFault,
  createAlipayGateway,
  createTerminalGateway,
  createWechatGateway,
  keyPairFault,
  wechatAccountFault,
  type AlipayAccount,
  type PaymentGateway,
  type TerminalAccount,
  type WechatAccount,
} from '../providers';

const accountsInUse = ({ db }: Work) =>
  db
    .from('paymentAccounts')
    .select(['id', 'provider', 'storeId', 'merchantId', 'updatedAt'])
    .where('active', '=', true);

export async function listAccounts(work: Work) {
  return { items: await accountsInUse(work).orderBy('id').execute(), nextCursor: null };
}

async function loadOwnAccount(command: Command, id: string) {
  const account = found(await accountsInUse(command).where('id', '=', id).executeTakeFirst());
  requireStoreOrAll(command, account.storeId);
  return account;
}

function saveAccount(
  command: Command,
  fields: Pick<PaymentAccount, 'provider' | 'storeId' | 'merchantId'>,
  keys: object,
): PaymentAccount {
  const { db, services, companyId, now } = command;
  requireStoreOrAll(command, fields.storeId);
  const account = { ...fields, id: newId(), updatedAt: now };
  db.send(
    db
      .update('paymentAccounts')
      .set({ active: false })
      .where('provider', '=', fields.provider)
      .where('storeId', 'is not distinct from', fields.storeId),
  );
  db.insert('paymentAccounts', [
    { ...account, active: true, credentials: services.vault.seal(companyId, keys) },
  ]);
  command.changed('paymentAccounts', account.id);
  return account;
}

export function saveAlipayAccount(
  command: Command,
  { storeId = null, ...keys }: ParsedInputOf<Api['saveAlipayAccount']>,
) {
  const fault = alipayAccountFault(keys);
  if (fault)
    throw new Problem('provider_key_invalid', {
      field: fault === 'private_key' ? 'privateKey' : 'alipayPublicKey',
      detail: fault,
    });
  return saveAccount(command, { provider: 'alipay', storeId, merchantId: keys.appId }, keys);
}

export function saveWechatAccount(
  command: Command,
  { storeId = null, ...keys }: ParsedInputOf<Api['saveWechatAccount']>,
) {
  const field = wechatAccountFault(keys);
  if (field) throw new Problem('provider_key_invalid', { field });
  return saveAccount(command, { provider: 'wechat', storeId, merchantId: keys.mchId }, keys);
}

export function saveTerminalAccount(
  command: Command,
  { storeId = null, ...keys }: ParsedInputOf<Api['saveTerminalAccount']>,
) {
  const fault = keyPairFault(keys.privateKey, keys.providerPublicKey);
  if (fault) {
    const field = fault === 'private_key' ? 'privateKey' : 'providerPublicKey';
    throw new Problem('provider_key_invalid', { field, detail: fault });
  }
  // An order can be asked about only under the store and till that opened it.
  const merchantId = [keys.brandCode, keys.storeSn, keys.workstationSn].join(' / ');
  return saveAccount(command, { provider: 'card', storeId, merchantId }, keys);
}

/** Its keys are kept, since its payments can still be refunded. */
export async function retireAccount(command: Command, { accountId }: { accountId: string }) {
  await loadOwnAccount(command, accountId);
  command.db.send(
    command.db.update('paymentAccounts').set({ active: false }).where('id', '=', accountId),
  );
  command.changed('paymentAccounts', accountId);
  return DONE;
}

export async function testAccount(command: Command, { accountId }: { accountId: string }) {
  await loadOwnAccount(command, accountId);
  const gateway = await gatewayOf(command, accountId);
  return new FollowUp({ works: false }, async () => ({
    works: await gateway.accepts(randomCode(32)),
  }));
}

/** The account that a store's new attempts by this method go to. */
export async function accountIdFor(
  work: Work,
  method: PaymentMethod,
  storeId: string,
): Promise<string> {
  const account = accountFor(await accountsInUse(work).execute(), method, storeId);
  if (!account) throw new Problem('provider_not_set_up');
  return account.id;
}

async function connect(provider: Provider, keys: unknown, settings: Settings) {
  switch (provider) {
    case 'alipay':
      return createAlipayGateway(keys as AlipayAccount, { gatewayUrl: settings.alipayGateway });
    case 'wechat':
      return createWechatGateway(keys as WechatAccount, settings.wechat);
    case 'card':
      return createTerminalGateway(keys as TerminalAccount, settings.terminalUrl);
  }
}

// An account never changes once it is saved, so its gateway can be kept.
const gateways = new LRUCache<string, PaymentGateway>({ max: 500 });

/** Uses the newest keys of that merchant and store: mending a wrong key must also settle what it left pending. */
export async function gatewayOf(
  { db, services, companyId }: Work,
  accountId: string,
): Promise<PaymentGateway> {
  const accounts = db.from('paymentAccounts').selectAll();
  const { provider, merchantId, storeId } = await accounts
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const { id, credentials } = await accounts
    .where('provider', '=', provider)
    .where('merchantId', '=', merchantId)
    .where('storeId', 'is not distinct from', storeId)
    .orderBy('id', 'desc')
    .executeTakeFirstOrThrow();

  const known = gateways.get(id);
  if (known) return known;
  const gateway = await connect(
    provider,
    services.vault.open(companyId, credentials),
    services.settings,
  );
  gateways.set(id, gateway);
  return gateway;
}
