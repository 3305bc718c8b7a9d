import { sql, type RawBuilder } from 'kysely';
import type { Work } from '../platform';

/** The tables whose rows people know by a name, and that column. Any part of a name finds its row. */
const NAMED = {
  users: 'name',
  stores: 'name',
  roles: 'name',
  devices: 'name',
  products: 'name',
  customers: 'name',
  suppliers: 'name',
  carriers: 'name',
  campaigns: 'name',
  subsidy_schemes: 'name',
  price_protections: 'name',
  tags: 'name',
  printers: 'name',
  print_templates: 'name',
  imports: 'file_name',
  tasks: 'title',
};

/** Documents, which are many, and are found by their whole number. */
const NUMBERED = {
  orders: 'number',
  refunds: 'order_number',
  approvals: `coalesce(detail->>'number', detail->>'orderNumber')`,
  shifts: 'number',
  subsidy_claims: 'voucher_number',
  deposits: 'number',
  trade_ins: 'number',
  stock_receipts: 'number',
  transfers: 'number',
  adjustments: 'number',
  stocktakes: 'number',
};

/** From each table. A search that names more than this is too wide to mean any of them. */
const MOST_FOUND = 200;

async function recordsIn(
  { db, companyId }: Work,
  tables: Record<string, string>,
  matches: (name: RawBuilder<string>) => RawBuilder<unknown>,
  limit: number,
) {
  const selects = Object.entries(tables).map(([table, column]) => {
    const name = sql<string>`${sql.raw(column)}::text`;
    return sql`(select id, ${name} as name from ${sql.table(table)}
      where company_id = ${companyId} and ${matches(name)} order by id desc limit ${limit})`;
  });
  const query = sql<{ id: string; name: string }>`${sql.join(selects, sql` union all `)}`;
  return (await query.execute(db)).rows;
}

export async function namesOf(work: Work, ids: readonly string[]): Promise<Map<string, string>> {
  const tables = { ...NAMED, ...NUMBERED };
  const records = await recordsIn(work, tables, () => sql`id = any(${ids})`, ids.length);
  return new Map(records.map(({ id, name }) => [id, name]));
}

export async function idsCalled(work: Work, text: string): Promise<string[]> {
  const found = await Promise.all([
    recordsIn(work, NAMED, (name) => sql`strpos(lower(${name}), lower(${text})) > 0`, MOST_FOUND),
    recordsIn(work, NUMBERED, (name) => sql`${name} = ${text.toUpperCase()}`, MOST_FOUND),
  ]);
  return found.flat().map(({ id }) => id);
}
