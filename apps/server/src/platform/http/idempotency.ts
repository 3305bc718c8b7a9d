import { DAY, Problem } from '@phone-retail/core';
import { after } from '../clock';
import type { Chore } from '../jobs';
import { runWork, type Work } from '../work';

const KEPT_FOR = 7 * DAY;

export interface IdempotencyKey {
  callerId: string;
  key: string;
  /** The route and its input, as text. Only a keyed hash of it is stored. */
  request: string;
}

/**
 * Claims a key, or returns the reply given under it before. A repeat that arrives while the first
 * request is still running waits here for it to commit or roll back.
 */
export async function claimKey(work: Work, { callerId, key, request }: IdempotencyKey) {
  const { db, services } = work;
  const requestHash = services.vault.hash('idempotency', request);
  const claimed = await db
    .insertInto('idempotencyKeys')
    .values({ callerId, key, requestHash, reply: null, at: work.now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (claimed.numInsertedOrUpdatedRows === 1n) return null;

  const first = await db
    .from('idempotencyKeys')
    .select(['requestHash', 'reply'])
    .where('callerId', '=', callerId)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  if (first.requestHash !== requestHash || !first.reply)
    throw new Problem('idempotency_key_reused');
  return { reply: services.vault.open(work.companyId, first.reply) };
}

export function rememberReply(work: Work, { callerId, key }: IdempotencyKey, reply: unknown): void {
  work.db.send(
    work.db
      .update('idempotencyKeys')
      .set({ reply: work.services.vault.seal(work.companyId, reply) })
      .where('callerId', '=', callerId)
      .where('key', '=', key),
  );
}

export const forgetOldKeys: Chore = (services, companyId) =>
  runWork(services, companyId, async ({ db, now }) => {
    await db.remove('idempotencyKeys').where('at', '<', after(now, -KEPT_FOR)).execute();
  });
