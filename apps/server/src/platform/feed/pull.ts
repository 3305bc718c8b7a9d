import {
  api,
  can,
  DAY,
  type Api,
  type Changes,
  type ParsedInputOf,
  type Records,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { NIL as LOWEST_ID } from 'uuid';
import type { Command } from '../actor';
import type { Area, Collection } from '../area';
import { handle } from '../http/handlers';
import type { Chore } from '../jobs';
import type { Change } from '../services';
import { ALL_RECORDS, runWork, type Work } from '../work';
import { parseChanges } from './numbering';

const RECORDS_PER_PAGE = 2000;
const COMMANDS_PER_PAGE = 500;
// Further behind than this, reloading is quicker than catching up.
const MAX_LAG = 20_000;
const KEPT_FOR_DAYS = 14;

/** What a cache holds depends on the store and the rights, so a cursor is good for those alone. */
function viewOf({ actor }: Command, storeId: string): string {
  const view = [storeId, ...[...actor.permissions].sort()].join();
  return createHash('sha256').update(view).digest('base64url').slice(0, 12);
}

const opens = ({ actor }: Command, { permission }: Collection) =>
  !permission || can(actor, permission);

/** Null if a command has changed more records than it names. */
async function changesAfter({ db }: Work, seq: number) {
  // Unnumbered changes come too, without moving the cursor, so a device always sees its own write.
  const rows = await db
    .from('changes')
    .select(['seq', 'records'])
    .where((eb) => eb('seq', '>', seq).or('seq', 'is', null))
    .orderBy('seq')
    .limit(COMMANDS_PER_PAGE)
    .execute();

  let changes: Change[] = [];
  let reached = seq;
  for (const row of rows) {
    if (changes.length >= RECORDS_PER_PAGE) return { changes, reached, more: true };
    const named = parseChanges(row);
    if (named.some(({ id }) => id === ALL_RECORDS)) {
      // Not before it has its number, which lets the new cursor pass it.
      if (row.seq === null) continue;
      return null;
    }
    changes = changes.concat(named);
    reached = row.seq ?? reached;
  }
  return { changes, reached, more: rows.length === COMMANDS_PER_PAGE };
}

async function readChanged(
  command: Command,
  storeId: string,
  collections: Collection[],
  changes: Change[],
) {
  const records: Records = {};
  const removed: Changes['removed'] = [];
  for (const collection of collections.filter((each) => opens(command, each))) {
    const { name } = collection;
    const own = changes.filter(
      (change) => change.topic === name && (change.storeId ?? storeId) === storeId,
    );
    const missing = new Set(own.map((change) => change.id));
    if (missing.size === 0) continue;

    const present = await collection.read(command, storeId, { ids: [...missing] });
    Object.assign(records, { [name]: present });
    for (const { id } of present) missing.delete(id);
    for (const id of missing) removed.push({ collection: name, id });
  }
  return { records, removed };
}

async function pullChanges(
  command: Command,
  collections: Collection[],
  { storeId, cursor = '' }: ParsedInputOf<Api['pullChanges']>,
): Promise<Changes> {
  const feed = await command.db.from('feeds').selectAll().executeTakeFirstOrThrow();
  const prefix = `${feed.epoch}.${viewOf(command, storeId)}.`;
  const seq = cursor.startsWith(prefix) ? Number(cursor.slice(prefix.length)) : NaN;
  const reply = { epoch: feed.epoch, serverTime: command.now };

  const holds =
    Number.isInteger(seq) && seq <= feed.seq && seq >= Math.max(feed.prunedSeq, feed.seq - MAX_LAG);
  const news = holds ? await changesAfter(command, seq) : null;
  if (!news) {
    return {
      ...reply,
      cursor: `${prefix}${feed.seq}`,
      reset: true,
      more: false,
      topics: [],
      records: {},
      removed: [],
    };
  }

  const { changes, reached, more } = news;
  const heard = changes.filter((change) => !change.storeId || command.stores.has(change.storeId));
  return {
    ...reply,
    ...(await readChanged(command, storeId, collections, heard)),
    cursor: `${prefix}${reached}`,
    reset: false,
    more: more && reached > seq,
    topics: [...new Set(heard.map((change) => change.topic))],
  };
}

async function loadCollection(
  command: Command,
  collections: Collection[],
  { storeId, collection: name, cursor = LOWEST_ID }: ParsedInputOf<Api['loadCollection']>,
) {
  const collection = collections.find((each) => each.name === name && opens(command, each));
  const page =
    (await collection?.read(command, storeId, { after: cursor, limit: RECORDS_PER_PAGE })) ?? [];
  const last = page.length === RECORDS_PER_PAGE ? page.at(-1) : undefined;
  return { records: { [name]: page } as Records, nextCursor: last?.id ?? null };
}

const pruneChanges: Chore = (services, companyId) =>
  runWork(services, companyId, async ({ db }) => {
    await sql`
      with pruned as (
        delete from changes
        where company_id = ${companyId} and seq is not null and at < ${new Date(Date.now() - KEPT_FOR_DAYS * DAY)}
        returning seq
      )
      update feeds set pruned_seq = greatest(pruned_seq, (select max(seq) from pruned))
      where company_id = ${companyId}`.execute(db);
  });

/** Serves the collections of the given areas to devices. */
export function feedArea(areas: readonly Area[]): Area {
  const collections = areas.flatMap((area) => area.collections ?? []);
  return {
    handlers: [
      handle(api.pullChanges, (command, input) => pullChanges(command, collections, input)),
      handle(api.loadCollection, (command, input) => loadCollection(command, collections, input)),
    ],
    chores: [pruneChanges],
  };
}
