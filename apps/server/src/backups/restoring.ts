import { DAY, type DestinationAddress } from '@phone-retail/core';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../host';
import { APP_ROLE } from '../platform';
import { withConnection } from '../postgres';
import type { Archive } from './archive';
import { copiesAmong, type Copy } from './copies';
import { loadDump, serverMajor } from './dump';
import { patienceFor, visit } from './places';

export const listCopies = (address: DestinationAddress, series?: string): Promise<Copy[]> =>
  visit(address, { patienceMs: patienceFor(0) }, async (place) =>
    copiesAmong(await place.list(), series),
  );

export function fetchCopy(
  address: DestinationAddress,
  name: string,
  file: string,
  { patienceMs = DAY, signal }: { patienceMs?: number; signal?: AbortSignal | undefined } = {},
): Promise<void> {
  return visit(address, { patienceMs, signal }, async (place) =>
    pipeline(await place.read(name), createWriteStream(file, { mode: 0o600 })),
  );
}

/** A role belongs to the cluster, so no dump holds it, but the dump's grants need it. */
const BEFORE = `
  do $$ begin
    if not exists (select from pg_roles where rolname = '${APP_ROLE}') then
      create role ${APP_ROLE} nologin;
    end if;
    if not (select rolsuper from pg_roles where rolname = current_user) then
      grant ${APP_ROLE} to current_user;
    end if;
  exception when insufficient_privilege then null; -- An administrator has done it instead.
  end $$`;

/** A new epoch makes devices reload and resend their sales. Jobs under way then must run again. */
const AFTER = `
  update feeds set epoch = gen_random_uuid();
  do $$ begin
    update graphile_worker._private_jobs set locked_at = null, locked_by = null
    where locked_at is not null;
  exception when undefined_table then null; -- No server has run on it yet.
  end $$;
  analyze`;

const HAS_TABLES = `select from pg_tables where schemaname in ('public', 'graphile_worker')`;

/** Refuses a database that a copy cannot go into, or only over other data. */
export async function checkRestorable({ manifest }: Archive, databaseUrl: string): Promise<void> {
  const { rows } = await withConnection(databaseUrl, (client) => client.query(HAS_TABLES));
  if (rows.length > 0) {
    throw new OperatorError('The database at DATABASE_URL is not empty. Restore into a new one.');
  }
  if ((await serverMajor(databaseUrl)) < manifest.postgres) {
    throw new OperatorError(`This copy needs PostgreSQL ${manifest.postgres} or later.`);
  }
}

/** Fills an empty database from a copy. */
export async function restoreInto(databaseUrl: string, archive: Archive, signal?: AbortSignal) {
  await withConnection(databaseUrl, (client) => client.query(BEFORE));
  await loadDump(databaseUrl, { major: archive.manifest.postgres, bytes: archive.dump() }, signal);
  await withConnection(databaseUrl, (client) => client.query(AFTER));
}
