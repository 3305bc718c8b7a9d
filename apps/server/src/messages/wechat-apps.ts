import { Problem, type WechatAppKind } from '@phone-retail/core';
import { LRUCache } from 'lru-cache';
import { FollowUp, type Work } from '../platform';
import { WechatOpenClient, type PushKeys, type WechatKeys } from '../providers';

export async function listWechatApps({ db }: Work) {
  return {
    items: await db.from('wechatApps').select(['kind', 'appId']).execute(),
    nextCursor: null,
  };
}

export function saveWechatApp(work: Work, kind: WechatAppKind, keys: WechatKeys) {
  const fields = { appId: keys.appId, keys: work.services.vault.seal(work.companyId, keys) };
  work.db.send(
    work.db
      .insertInto('wechatApps')
      .values({ kind, ...fields })
      .onConflict((conflict) => conflict.columns(['companyId', 'kind']).doUpdateSet(fields)),
  );
  work.changed('mall', work.companyId);
  return { kind, appId: keys.appId };
}

// By sealed keys, which differ at each save. A client keeps its access token.
const clients = new LRUCache<string, WechatOpenClient>({ max: 500 });

/** Only an official account has the keys for pushes. */
export async function findWechatApp({ db, services, companyId }: Work, kind: WechatAppKind) {
  const row = await db
    .from('wechatApps')
    .select('keys')
    .where('kind', '=', kind)
    .executeTakeFirst();
  if (!row) return undefined;
  const keys = services.vault.open(companyId, row.keys) as WechatKeys & PushKeys;
  const cacheKey = row.keys.toString('base64');
  const client =
    clients.get(cacheKey) ?? new WechatOpenClient(keys, services.settings.wechatOpenUrl);
  clients.set(cacheKey, client);
  return { keys, client };
}

export async function wechatClient(work: Work, kind: WechatAppKind): Promise<WechatOpenClient> {
  const app = await findWechatApp(work, kind);
  if (!app) throw new Problem('wechat_not_set_up');
  return app.client;
}

export async function testWechatApp(work: Work, { kind }: { kind: WechatAppKind }) {
  const client = await wechatClient(work, kind);
  return new FollowUp({ works: false }, async () => ({ works: await client.accepts() }));
}
