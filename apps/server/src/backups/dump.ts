import { HOUR } from '@phone-retail/core';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { candidateDirs, withConnection } from '../postgres';
import { BackupError } from './failures';

const FAILURES = { pg_dump: 'dump_failed', pg_restore: 'restore_failed' } as const;

/** A dump that hangs would hold up every later backup. */
const DUMP_PATIENCE = HOUR;

interface Tool {
  name: keyof typeof FAILURES;
  path: string;
  major: number;
}

/** The version of one of PostgreSQL's programs, or 0 if it does not run. */
export async function majorOf(path: string): Promise<number> {
  const answer = await promisify(execFile)(path, ['--version']).catch(() => undefined);
  return Number(/\(PostgreSQL\) (\d+)/.exec(answer?.stdout ?? '')?.[1] ?? 0);
}

/** The oldest that will do: an older one refuses, and a newer one writes SQL that the server may not know. */
async function findTool(name: Tool['name'], oldest: number): Promise<Tool> {
  const paths = candidateDirs()
    .map((dir) => join(dir, process.platform === 'win32' ? `${name}.exe` : name))
    .filter((path) => existsSync(path));
  const tools = await Promise.all(
    paths.map(async (path) => ({ name, path, major: await majorOf(path) })),
  );
  const [tool] = tools.filter(({ major }) => major >= oldest).sort((a, b) => a.major - b.major);
  if (tool) return tool;
  throw new BackupError(
    FAILURES[name],
    `${name} ${oldest} is needed. On Debian or Ubuntu, install postgresql-client-${oldest}.`,
  );
}

export async function serverMajor(databaseUrl: string): Promise<number> {
  const { rows } = await withConnection(databaseUrl, (client) =>
    client.query<{ server_version: string }>('show server_version'),
  );
  return parseInt(rows[0]?.server_version ?? '');
}

function run(tool: Tool, databaseUrl: string, args: string[], signal?: AbortSignal) {
  // Other users of the machine can read a command line.
  const url = new URL(databaseUrl);
  const password = url.password && { PGPASSWORD: decodeURIComponent(url.password) };
  url.password = '';
  const child = spawn(tool.path, [...args, '--no-password', `--dbname=${url.href}`], {
    env: { ...process.env, ...password },
    signal,
    windowsHide: true,
  });
  const succeeded = Promise.all([text(child.stderr), once(child, 'close')]).then(([complaint]) => {
    if (child.exitCode === 0) return;
    throw new BackupError(FAILURES[tool.name], complaint.trim() || `${tool.name} was stopped.`);
  });
  // It is awaited only once the data has passed.
  succeeded.catch(() => undefined);
  return { child, succeeded };
}

/** The database as of one moment. Trade goes on meanwhile. */
export async function prepareDump(databaseUrl: string, signal?: AbortSignal) {
  const tool = await findTool('pg_dump', await serverMajor(databaseUrl));
  const args = [
    '--format=custom',
    '--compress=1',
    '--lock-wait-timeout=60s',
    // They would tell a restored server of copies that it has not made.
    '--exclude-table-data=backup_outcomes',
  ];
  async function* bytes(): AsyncIterable<Uint8Array> {
    const { child, succeeded } = run(tool, databaseUrl, args, signal);
    const timer = setTimeout(() => child.kill('SIGKILL'), DUMP_PATIENCE);
    try {
      yield* child.stdout;
      await succeeded;
    } finally {
      clearTimeout(timer);
      child.kill();
    }
  }
  return { major: tool.major, bytes };
}

/** Loads all of a dump into an empty database, or none of it. */
export async function loadDump(
  databaseUrl: string,
  dump: { major: number; bytes: AsyncIterable<Uint8Array> },
  signal?: AbortSignal,
): Promise<void> {
  const tool = await findTool('pg_restore', dump.major);
  const args = ['--single-transaction', '--no-owner'];
  const { child, succeeded } = run(tool, databaseUrl, args, signal);
  // If pg_restore gives up, its complaint says more than the broken pipe does.
  await pipeline(dump.bytes, child.stdin).catch(() => undefined);
  await succeeded;
}
