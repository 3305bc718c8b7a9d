import { Id, MINUTE, Problem } from '@phone-retail/core';
import type { FastifyInstance } from 'fastify';
import { Zip, ZipDeflate } from 'fflate';
import { sql } from 'kysely';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import * as z from 'zod';
import { runWork, type Command, type Services, type Work } from '../platform';

const PATH = '/api/company-downloads';
const GOOD_FOR = 5 * MINUTE;
const STALLED_AFTER = 2 * MINUTE;
/** Few, since a row may hold a photo. */
const ROWS_AT_ONCE = 200;

/** Ways to sign in or to act as the company, and the server's own working state. */
const LEFT_OUT = {
  tables: [
    'sessions',
    'guesses',
    'idempotency_keys',
    'import_slices',
    'changes',
    'feeds',
    'wechat_users',
    'wechat_pushes',
  ],
  columns: '(_hash|credentials|keys|secret|token|password)$',
};

const Ticket = z.object({ downloadUntil: z.number() });

/** A browser cannot put a token on a plain download, so the address carries a short-lived ticket. */
export function createDownload({ actor, services, companyId, now }: Command) {
  if (!actor.isOwner) throw new Problem('forbidden');
  const ticket = services.vault.seal(companyId, { downloadUntil: Date.parse(now) + GOOD_FOR });
  return { path: `${PATH}/${companyId}?ticket=${ticket.toString('base64url')}` };
}

function isGood({ vault, clock }: Services, companyId: string, ticket: string): boolean {
  try {
    return (
      Ticket.parse(vault.open(companyId, Buffer.from(ticket, 'base64url'))).downloadUntil >
      clock.now().getTime()
    );
  } catch {
    return false;
  }
}

/** Every table that the application may read, so that a new one is never forgotten. */
async function tablesOf({ db }: Work) {
  const { rows } = await sql<{ name: string; columns: string[]; sealed: string[] }>`
    select table_name::text as name, array_agg(column_name::text order by ordinal_position) as columns,
      coalesce(array_agg(column_name::text) filter (where data_type = 'bytea'), '{}') as sealed
    from information_schema.columns
    where table_schema = current_schema() and table_name <> all(${LEFT_OUT.tables})
      and column_name !~ ${LEFT_OUT.columns}
    group by 1 having bool_or(column_name = 'company_id') order by 1`.execute(db);
  return rows;
}

function unsealed({ services, companyId }: Work, json: string, columns: readonly string[]): string {
  if (columns.length === 0) return json;
  const row = JSON.parse(json) as Record<string, unknown>;
  for (const column of columns) {
    const hex = (row[column] as string | null)?.slice('\\x'.length);
    if (hex) row[column] = services.vault.open(companyId, Buffer.from(hex, 'hex'));
  }
  return JSON.stringify(row);
}

/** Table by table. It is all one query, so that every table is read as of the same moment. */
async function* batchesOf(work: Work): AsyncGenerator<{ table: string; lines: string[] }> {
  const tables = await tablesOf(work);
  const selects = tables.map(
    ({ name, columns }) =>
      sql`select ${sql.lit(name)} as source, to_json(kept)::text as json
        from (select ${sql.join(columns.map((column) => sql.id(column)))} from ${sql.id(name)}) kept`,
  );
  await sql`declare everything cursor for ${sql.join(selects, sql` union all `)}`.execute(work.db);

  const fetchMore = sql<{
    source: string;
    json: string;
  }>`fetch ${sql.lit(ROWS_AT_ONCE)} from everything`;
  for (;;) {
    const { rows } = await fetchMore.execute(work.db);
    if (rows.length === 0) return;
    for (const { name, sealed } of tables) {
      const lines = rows.flatMap(({ source, json }) =>
        source === name ? unsealed(work, json, sealed) : [],
      );
      if (lines.length > 0) yield { table: name, lines };
    }
  }
}

async function writeZip(work: Work, output: PassThrough): Promise<void> {
  const zip = new Zip((error, chunk, isLast) =>
    error ? output.destroy(error) : output[isLast ? 'end' : 'write'](chunk),
  );
  const gone = new AbortController();
  output.once('close', () => gone.abort());

  let file: ZipDeflate | undefined;
  const endFile = () => file?.push(new Uint8Array(), true);
  for await (const { table, lines } of batchesOf(work)) {
    if (file?.filename !== `${table}.jsonl`) {
      endFile();
      zip.add((file = new ZipDeflate(`${table}.jsonl`, { level: 3 })));
    }
    file.push(Buffer.from(`${lines.join('\n')}\n`));
    gone.signal.throwIfAborted();
    if (output.writableNeedDrain) {
      // A stalled reader must not hold a database connection for ever.
      const signal = AbortSignal.any([gone.signal, AbortSignal.timeout(STALLED_AFTER)]);
      await once(output, 'drain', { signal });
    }
  }
  endFile();
  zip.end();
}

const Download = z.object({
  params: z.object({ companyId: Id }),
  query: z.object({ ticket: z.string() }),
});

export function serveDownloads(app: FastifyInstance, services: Services): void {
  app.get(
    `${PATH}/:companyId`,
    { schema: { hide: true }, exposeHeadRoute: false },
    (request, reply) => {
      const asked = Download.safeParse(request).data;
      if (!asked || !isGood(services, asked.params.companyId, asked.query.ticket))
        throw new Problem('unauthenticated');

      const output = new PassThrough();
      runWork(services, asked.params.companyId, (work) => writeZip(work, output)).catch(
        (error: unknown) => output.destroy(error as Error),
      );
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="company-data.zip"')
        .header('cache-control', 'no-store')
        .send(output);
    },
  );
}
