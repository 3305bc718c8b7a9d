import { OperatorError } from '../host';
import { OLDEST_MAJOR } from './binaries';
import { withConnection } from './connection';

/** With any of these off, a power cut can lose a sale that the till saw confirmed. */
const FLUSH_SETTINGS = ['fsync', 'synchronous_commit', 'full_page_writes'];

/** Each row is a condition that a database must meet, and what to say when it does not. */
const UNMET_REQUIREMENTS = `
  SELECT problem FROM (
    SELECT current_setting('server_version_num')::int >= $1 * 10000,
           format('it must be PostgreSQL %s or later', $1)
    UNION ALL
    SELECT current_setting('server_encoding') = 'UTF8', 'its encoding must be UTF8'
    UNION ALL
    SELECT current_setting(name) <> 'off', format('%s must be on, or sales can be lost', name)
    FROM unnest($2::text[]) AS name
  ) AS requirement (met, problem)
  WHERE NOT met`;

/** Refuses a database that someone else set up unless it can keep a shop's books. */
export async function checkDatabase(url: string): Promise<void> {
  const { rows } = await withConnection(url, (client) =>
    client.query<{ problem: string }>(UNMET_REQUIREMENTS, [OLDEST_MAJOR, FLUSH_SETTINGS]),
  ).catch((error: unknown) => {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Could not connect to DATABASE_URL: ${message || String(code)}.`);
  });
  if (rows.length > 0) {
    const problems = rows.map(({ problem }) => problem).join('; ');
    throw new OperatorError(`The database at DATABASE_URL will not do: ${problems}.`);
  }
}
