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
const ROWS_AT_ONCE = 1000;

/** Ways to sign in or to act as the company, and the server's own working state. */
const LEFT_OUT = {
  tables: [
    'sessions',
    'guesses',
    'idempotency_keys',
    'changes',
    'feeds',
    'wechat_users',
    'wechat_pushes',
  ],
  columns: /_hash$|^(credentials|keys|app_secret|token)$/,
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
  const { rows } = await sql<{ name: string; columns: string[] }>`
    select table_name::text as name, array_agg(column_name::text order by ordinal_position) as columns
    from information_schema.columns where table_schema = current_schema() and table_name <> all(${LEFT_OUT.tables})
    group by 1 having bool_or(column_name = 'company_id') order by 1`.execute(db);
  return rows.map(({ name, columns }) => ({
    name,
    columns: columns.filter((column) => !LEFT_OUT.columns.test(column)),
  }));
}

async function writeZip(work: Work, output: PassThrough): Promise<void> {
  const { db, services, companyId } = work;
  const opened = (value: unknown) =>
    Buffer.isBuffer(value) ? services.vault.open(companyId, value) : value;
  const toLine = (row: object) =>
    `${JSON.stringify(Object.fromEntries(Object.entries(row).map(([name, value]) => [name, opened(value)])))}\n`;
  const zip = new Zip((error, chunk, isLast) =>
    error ? output.destroy(error) : output[isLast ? 'end' : 'write'](chunk),
  );
  const gone = new AbortController();
  output.once('close', () => gone.abort());

  // Each cursor sees the moment at which it is declared, so all are declared before any is read.
  const tables = await tablesOf(work);
  await Promise.all(
    tables.map(({ name, columns }) =>
      sql`declare ${sql.id(name)} cursor for select ${sql.join(columns.map((column) => sql.id(column)))} from ${sql.id(name)}`.execute(
        db,
      ),
    ),
  );
  for (const { name } of tables) {
    const file = new ZipDeflate(`${name}.jsonl`, { level: 3 });
    zip.add(file);
    for (let isLast = false; !isLast;) {
      const { rows } =
        await sql<object>`fetch ${sql.lit(ROWS_AT_ONCE)} from ${sql.id(name)}`.execute(db);
      isLast = rows.length < ROWS_AT_ONCE;
      file.push(Buffer.from(rows.map(toLine).join('')), isLast);
      gone.signal.throwIfAborted();
      if (output.writableNeedDrain) await once(output, 'drain', { signal: gone.signal });
    }
  }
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
