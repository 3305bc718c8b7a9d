import {
  api,
  PERMISSIONS,
  QUIET_ACTIONS,
  visibleTo,
  type Api,
  type ParsedInputOf,
  type Route,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { newestFirst, onDays, readPage, type Command, type Work } from '../platform';

const SHOWN_LENGTH = 4000;
const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The tables whose rows people know by a name or a number, and that column. */
const NAMED = {
  users: 'name',
  stores: 'name',
  roles: 'name',
  products: 'name',
  customers: 'name',
  suppliers: 'name',
  campaigns: 'name',
  tags: 'name',
  tasks: 'title',
  orders: 'number',
  transfers: 'number',
  stocktakes: 'number',
};

async function namedRecords({ db, companyId }: Work, match: { ids: string[] } | { name: string }) {
  const parts = Object.entries(NAMED).map(([table, column]) => {
    const name = sql.ref(column);
    const condition = 'ids' in match ? sql`id = any(${match.ids})` : sql`${name} = ${match.name}`;
    return sql`select id, ${name} as name from ${sql.table(table)} where company_id = ${companyId} and ${condition}`;
  });
  return (await sql<{ id: string; name: string }>`${sql.join(parts, sql` union all `)}`.execute(db))
    .rows;
}

/** The ids of the path, and the fields that the route's schema opens to this reader. */
function shownInput({ actor }: Command, action: string, input: object): string {
  const schema = (api as Partial<Record<string, Route>>)[action]?.input;
  const ids = Object.entries(input).filter(([name]) => name.endsWith('Id'));
  const fields = schema && visibleTo(actor.permissions, schema, input as Record<string, unknown>);
  return JSON.stringify({ ...Object.fromEntries(ids), ...fields }, null, 1).slice(0, SHOWN_LENGTH);
}

export async function listAudit(command: Command, input: ParsedInputOf<Api['listAudit']>) {
  const { db, actor } = command;
  const { q, userId, action } = input;
  let query = db
    .from('auditLog')
    .selectAll()
    .select(
      sql<
        string | null
      >`(select name || ' ' || receipt_prefix from devices where company_id = audit_log.company_id and id = device_id)`.as(
        'deviceName',
      ),
    )
    .where(onDays('at', input, actor.timeZone))
    .where(sql<boolean>`action <> all(${QUIET_ACTIONS})`);
  if (userId)
    query = query.where(sql<boolean>`coalesce(user_id::text, input->>'authorId') = ${userId}`);
  if (action) query = query.where('action', '=', action);
  if (q) {
    // Being able to search for a figure would tell it to someone who may not see it.
    const seesAll = PERMISSIONS.every(
      (permission) => !permission.endsWith('.view') || actor.permissions.includes(permission),
    );
    const texts = [
      ...(seesAll ? [q] : []),
      ...(await namedRecords(command, { name: q })).map(({ id }) => id),
    ];
    query = query.where(
      sql<boolean>`exists (select from unnest(${texts}::text[]) wanted where strpos(input::text, wanted) > 0)`,
    );
  }

  const page = await readPage(query, newestFirst('at'), input);
  const entries = page.items.map((row) => ({
    ...row,
    // What a device uploads from its queue says whose it was.
    userId: row.userId ?? (row.input as { authorId?: string }).authorId ?? null,
    input: shownInput(command, row.action, row.input),
  }));
  const names = await namedRecords(command, {
    ids: entries.flatMap((entry) => entry.input.match(ID) ?? []),
  });
  return {
    ...page,
    items: entries.map((entry) => ({
      ...entry,
      names: names.filter(({ id }) => entry.input.includes(id)),
    })),
  };
}
