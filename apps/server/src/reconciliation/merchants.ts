import { BillProvider, can, Problem } from '@phone-retail/core';
import { anyOf, found, type Command, type Work } from '../platform';

/** What a bill is made out to. It outlives changes of keys, and may serve several stores. */
export interface Merchant {
  provider: BillProvider;
  merchantId: string;
  /** Oldest first. */
  accountIds: string[];
  /** The account whose keys ask for bills: one in use, or else the newest. */
  askWith: string;
  /** Null stands for every store that has no account of its own. */
  storeIds: (string | null)[];
  isRetired: boolean;
  since: string;
}

export type MerchantKey = Pick<Merchant, 'provider' | 'merchantId'>;

export const nameOf = ({ provider, merchantId }: MerchantKey) => `${provider} ${merchantId}`;

export async function listMerchants({ db }: Work): Promise<Merchant[]> {
  const accounts = await db
    .from('paymentAccounts')
    .select(['id', 'provider', 'merchantId', 'storeId', 'active', 'updatedAt'])
    .where('provider', '=', anyOf(BillProvider.options))
    .$narrowType<{ provider: BillProvider }>()
    .orderBy('id')
    .execute();

  const merchants = new Map<string, Merchant>();
  for (const { id, provider, merchantId, storeId, active, updatedAt } of accounts) {
    const name = nameOf({ provider, merchantId });
    const earlier = merchants.get(name);
    const keepsEarlierKeys = earlier && !earlier.isRetired && !active;
    merchants.set(name, {
      provider,
      merchantId,
      accountIds: [...(earlier?.accountIds ?? []), id],
      askWith: keepsEarlierKeys ? earlier.askWith : id,
      storeIds: [...new Set([...(earlier?.storeIds ?? []), storeId])],
      isRetired: !active && !keepsEarlierKeys,
      since: earlier?.since ?? updatedAt,
    });
  }
  return [...merchants.values()];
}

export const merchantOf = (merchants: readonly Merchant[], key: MerchantKey): Merchant =>
  found(merchants.find((merchant) => nameOf(merchant) === nameOf(key)));

/** A bill shows the takings of every store that its merchant has served. */
export function mayRead({ actor, stores }: Command, { storeIds }: Merchant): boolean {
  const own = stores.covering();
  return storeIds.every((id) => (id ? own.includes(id) : can(actor, 'stores.all')));
}

export function assertMayRead(command: Command, merchant: Merchant): void {
  if (!mayRead(command, merchant)) throw new Problem('forbidden');
}

/** A trade can span two bills, so all of a merchant's bills change in turn. */
export function lockMerchant({ db }: Work, merchant: MerchantKey): void {
  db.lockName(`bills ${nameOf(merchant)}`);
}

export const billsOf = ({ db }: Work, { provider, merchantId }: MerchantKey) =>
  db.from('bills').where('provider', '=', provider).where('merchantId', '=', merchantId);
