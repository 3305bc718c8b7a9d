import {
  Problem,
  SUBSIDY_LIMITS,
  type Api,
  type Fen,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql, type RawBuilder } from 'kysely';
import {
  anyOf,
  found,
  newestFirst,
  newId,
  randomCode,
  readPage,
  type Command,
  type Work,
} from '../platform';
import { hasStatus, readFiledClaims } from './reading';
import { lockClaims, writeClaim } from './records';

const overClaims = <Value>(total: RawBuilder<unknown>) =>
  sql<Value>`(select coalesce(${total}, 0) from subsidy_claims where batch_id = subsidy_batches.id)`;

const batchesOf = ({ db }: Work) =>
  db
    .from('subsidyBatches')
    .selectAll()
    .select([
      sql<string>`(select name from subsidy_schemes where id = scheme_id)`.as('schemeName'),
      overClaims<number>(sql`count(*)`).as('claims'),
      overClaims<number>(sql`count(*) filter (where status = 'held')`).as('held'),
      overClaims<Fen>(sql`sum(amount)`).as('amount'),
      overClaims<Fen>(sql`sum(received)`).as('received'),
      overClaims<Fen>(sql`sum(amount) filter (where status in ('submitted', 'held'))`).as(
        'awaited',
      ),
    ]);

export async function getBatch(command: Command, { batchId }: { batchId: string }) {
  const batch = found(await batchesOf(command).where('id', '=', batchId).executeTakeFirst());
  command.stores.require(batch.storeId);
  return batch;
}

/** One whose claims have all been taken out again is left out. */
export function listBatches(command: Command, input: ParsedInputOf<Api['listSubsidyBatches']>) {
  const batches = batchesOf(command)
    .where('storeId', '=', anyOf(command.stores.covering()))
    .where(overClaims(sql`count(*)`), '>', 0);
  return readPage(batches, newestFirst('createdAt'), input);
}

export async function listFiledClaims(
  command: Command,
  input: ParsedInputOf<Api['listFiledClaims']>,
) {
  await getBatch(command, input);
  return readFiledClaims(command, input);
}

export async function fileBatch(
  command: Command,
  { storeId, schemeId }: ParsedInputOf<Api['fileSubsidyBatch']>,
) {
  const { db, actor, now } = command;
  const ready = db
    .from('subsidyClaims')
    .select('id')
    .where('storeId', '=', storeId)
    .where('schemeId', '=', schemeId)
    .where(hasStatus('ready'));
  const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

  const oldest = ready.orderBy('createdAt').limit(SUBSIDY_LIMITS.claimsPerBatch);
  const locked = await lockClaims(command, idsOf(await oldest.execute()));
  // Asked again under the locks: one may have been filed, returned or lost a photo meanwhile.
  const stillReady = idsOf(await ready.where('id', '=', anyOf(idsOf(locked))).execute());
  const claims = locked.filter(({ id }) => stillReady.includes(id));
  if (claims.length === 0) throw new Problem('no_claims_ready');

  const batchId = newId();
  const number = `GB${randomCode(7)}`;
  db.insert('subsidyBatches', [
    { id: batchId, number, storeId, schemeId, createdBy: actor.userId, createdAt: now },
  ]);
  for (const claim of claims)
    writeClaim(command, claim, { status: 'submitted', batchId, note: '' });
  return getBatch(command, { batchId });
}
