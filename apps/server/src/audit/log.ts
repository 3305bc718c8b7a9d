import {
  api,
  can,
  visibleTo,
  type Api,
  type AuditEntry,
  type Page,
  type ParsedInputOf,
  type Route,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { newestFirst, onDays, readPage, type Command } from '../platform';
import { detailsOf, fieldsOf, idsIn, subjectOf } from './details';
import { idsCalled, namesOf } from './records';
import { actionsTitled, QUIET_ACTIONS, titleOf } from './titles';

/** What a device uploads from its queue says whose it was. */
const AUTHOR = sql<string | null>`coalesce(user_id::text, input->>'authorId')`;

/** At sign-in a device is not known yet, and has only the name that it gives. */
const DEVICE_NAME = sql<string | null>`coalesce((select name || ' ' || receipt_prefix from devices
  where company_id = audit_log.company_id and id = device_id), input->'device'->>'name')`;

/** Any sum in a request may be a cost or a wholesale price, whether or not its schema says so. */
const seesEverySum = ({ actor }: Command) =>
  can(actor, 'cost.view') && can(actor, 'wholesale.view');

/** The ids of the path, and the fields that the route's schema opens to this reader. */
function shownInput({ actor }: Command, action: string, input: object) {
  const schema = (api as Partial<Record<string, Route>>)[action]?.input;
  const ids = Object.entries(input).filter(([name]) => name.endsWith('Id'));
  const fields = schema && visibleTo(actor.permissions, schema, input as Record<string, unknown>);
  return { ...Object.fromEntries(ids), ...fields };
}

async function matching(command: Command, q: string) {
  const ids = await idsCalled(command, q);
  const matches = [sql`action = any(${actionsTitled(q)})`];
  // Being able to search for a figure would tell it to someone who may not see it.
  if (seesEverySum(command) || !/\d/.test(q)) {
    const asStored = JSON.stringify(q).slice(1, -1);
    matches.push(sql`strpos(lower(input::text), lower(${asStored})) > 0`);
  }
  if (ids.length > 0) {
    const mentioned = sql`string_to_array(input::text, '"') || array[user_id::text, device_id::text]`;
    matches.push(
      sql`exists (select from unnest(${mentioned}) word where (word in (select unnest(${ids}::text[]))) is true)`,
    );
  }
  return sql<boolean>`(${sql.join(matches, sql` or `)})`;
}

export async function listAudit(
  command: Command,
  input: ParsedInputOf<Api['listAudit']>,
): Promise<Page<AuditEntry>> {
  const {
    db,
    actor: { timeZone },
  } = command;
  const { q, userId, action } = input;
  let query = db
    .from('auditLog')
    .select(['id', 'action', 'input', 'at', AUTHOR.as('userId'), DEVICE_NAME.as('deviceName')])
    .where(onDays('at', input, timeZone))
    .where(sql<boolean>`action <> all(${QUIET_ACTIONS})`);
  if (userId) query = query.where(AUTHOR, '=', userId);
  if (action) query = query.where('action', '=', action);
  if (q) query = query.where(await matching(command, q));

  const { items, nextCursor } = await readPage(query, newestFirst('at'), input);
  const entries = items.map(({ input: sent, ...entry }) => ({
    ...entry,
    ...fieldsOf(shownInput(command, entry.action, sent)),
  }));
  const names = await namesOf(command, [
    ...new Set(entries.flatMap(({ fields }) => idsIn(fields))),
  ]);
  const reading = { names, timeZone, showsMoney: seesEverySum(command) };
  return {
    nextCursor,
    items: entries.map(({ fields, ...entry }) => ({
      ...entry,
      title: titleOf(entry.action),
      subject: subjectOf(fields, reading),
      details: detailsOf(fields, reading),
    })),
  };
}
