import { sql, type Insertable } from 'kysely';
import { statement, type Tables, type Work } from '../platform';

/**
 * An insert whose rows travel as one JSON value. For the tables that an import fills with a row for
 * each unit: there `db.insert` spends more on its parameters than PostgreSQL does on the rows.
 */
export function bulkInsert<Table extends keyof Tables>(
  table: Table,
  types: Record<Exclude<keyof Tables[Table], 'companyId'>, string>,
) {
  const columns = Object.entries<string>(types).map(([name, type]) => `"${name}" ${type}`);
  const insert = statement((db, { json }: { json: string }) =>
    db
      .insertInto(table)
      .columns(Object.keys(types) as never[])
      .expression(
        sql`select * from json_to_recordset(${json}) as fresh (${sql.raw(columns.join())})`,
      ),
  );
  return ({ db }: Work, rows: readonly Insertable<Tables[Table]>[]): void => {
    if (rows.length > 0) db.send(insert(db, { json: JSON.stringify(rows) }));
  };
}
