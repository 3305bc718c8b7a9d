import { DAY, type WechatAppKind } from '@phone-retail/core';
import { after, runWork, type Chore, type Work } from '../platform';
import type { WechatUserRow } from './tables';

const hashOf = ({ services, companyId }: Work, text: string) =>
  services.vault.hash('wechat', `${companyId} ${text}`);

/** Takes turns by user, since their first two pushes may arrive together. */
export function lockWechatUser(work: Work, openId: string): Promise<WechatUserRow | undefined> {
  const openIdHash = hashOf(work, openId);
  work.db.lockName(openIdHash);
  return work.db
    .from('wechatUsers')
    .selectAll()
    .where('openIdHash', '=', openIdHash)
    .executeTakeFirst();
}

export function linkWechatUser(
  work: Work,
  app: WechatAppKind,
  openId: string,
  customerId: string,
): void {
  const link = { customerId, openId: work.services.vault.seal(work.companyId, openId) };
  work.db.send(
    work.db
      .insertInto('wechatUsers')
      .values({ ...link, app, openIdHash: hashOf(work, openId), windowUntil: null, repliesLeft: 0 })
      .onConflict((conflict) => conflict.columns(['companyId', 'openIdHash']).doUpdateSet(link)),
  );
}

export function updateWechatUser(
  work: Work,
  openId: string,
  changes: Partial<WechatUserRow>,
): void {
  work.db.send(
    work.db.update('wechatUsers').set(changes).where('openIdHash', '=', hashOf(work, openId)),
  );
}

/** How the official account can reach a customer, if they follow it. */
export async function followerOf({ db, services, companyId }: Work, customerId: string) {
  const row = await db
    .from('wechatUsers')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('app', '=', 'official')
    .where('openId', 'is not', null)
    .orderBy('windowUntil', (order) => order.desc().nullsLast())
    .executeTakeFirst();
  if (!row?.openId) return undefined;
  const window = { until: row.windowUntil, repliesLeft: row.repliesLeft };
  return { openId: services.vault.open(companyId, row.openId) as string, window };
}

/** WeChat repeats a push that is not answered within five seconds. */
export async function isRepeat(work: Work, key: string): Promise<boolean> {
  const noted = await work.db
    .insertInto('wechatPushes')
    .values({ keyHash: hashOf(work, key), at: work.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('keyHash')
    .executeTakeFirst();
  return noted === undefined;
}

export const forgetOldPushes: Chore = (services, companyId) =>
  runWork(services, companyId, ({ db, now }) =>
    db.send(db.remove('wechatPushes').where('at', '<', after(now, -30 * DAY))),
  );
