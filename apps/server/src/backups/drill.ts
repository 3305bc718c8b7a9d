import { DAY, HOUR, type BackupFailure } from '@phone-retail/core';
import pg from 'pg';
import { hasPrivateCluster, withConnection } from '../postgres';
import { openArchive } from './archive';
import { alone, withWorkFile, type Backups } from './context';
import { listDestinations, type Destination } from './destinations';
import { BackupError, failureOf } from './failures';
import { ageOf, DRILL, readOutcomes, recordOutcome } from './outcomes';
import { patienceFor, roomIn } from './places';
import { recoveryKeyOf } from './recovery-key';
import { fetchCopy, listCopies, restoreInto } from './restoring';

/** `verify`, which lies above every area. It lists what differs in a database. */
export type Verify = (storage: { databaseUrl: string; masterKey: Buffer }) => Promise<string[]>;

interface Drill {
  verify: Verify;
  signal?: AbortSignal;
}

async function withScratchDatabase<Result>(
  { databaseUrl, dataDir, series }: Backups,
  task: (scratchUrl: string) => Promise<Result>,
): Promise<Result> {
  const ask = <Row extends object>(text: string) =>
    withConnection(databaseUrl, (client) => client.query<Row>(text));
  const name = `phone_retail_drill_${series}`;
  const drop = () => ask(`drop database if exists ${name} with (force)`);

  await drop();
  const { rows } = await ask<{ bytes: string }>(
    'select pg_database_size(current_database()) as bytes',
  );
  // As much again goes into the write-ahead log.
  if (hasPrivateCluster(dataDir) && (await roomIn(dataDir)) < 2 * Number(rows[0]?.bytes)) {
    throw new BackupError('disk_full', 'The disk has no room for a second database.');
  }
  await ask(`create database ${name} template template0 encoding 'UTF8'`).catch(
    (error: unknown) => {
      if (!(error instanceof pg.DatabaseError)) throw error;
      throw new BackupError('restore_failed', `The drill needs CREATEDB: ${error.message}.`);
    },
  );
  const scratchUrl = new URL(databaseUrl);
  scratchUrl.pathname = name;
  return task(scratchUrl.href).finally(drop);
}

function restoreNewest(backups: Backups, source: Source, { verify, signal }: Drill) {
  return withWorkFile(backups.dataDir, 'drill', async (file) => {
    const [copy] = await listCopies(source.address, backups.series);
    if (!copy) throw new BackupError('damaged', 'Its copies are gone.');
    const patienceMs = patienceFor(source.bytes);
    await fetchCopy(source.address, copy.name, file, { patienceMs, signal });
    const archive = await openArchive(file, recoveryKeyOf(backups.vault));

    const differences = await withScratchDatabase(backups, async (databaseUrl) => {
      await restoreInto(databaseUrl, archive, signal);
      return verify({ databaseUrl, masterKey: Buffer.from(archive.manifest.masterKey, 'hex') });
    });
    if (differences.length > 0) throw new BackupError('books_differ', differences.join('\n'));
  });
}

type Source = Destination & { bytes: number };

/** The destinations that hold the last backup take turns, day by day. */
async function chooseSource(backups: Backups): Promise<Source | undefined> {
  const outcomes = await readOutcomes(backups);
  const sources = (await listDestinations(backups)).flatMap((destination) => {
    const { bytes, failure } = outcomes.get(destination.id) ?? {};
    return bytes && !failure ? { ...destination, bytes } : [];
  });
  return sources[Math.floor(backups.clock.now().getTime() / DAY) % sources.length];
}

interface DrillResult {
  location: string;
  failure: BackupFailure | null;
}

async function drill(backups: Backups, options: Drill): Promise<DrillResult | undefined> {
  const source = await chooseSource(backups);
  if (!source) return undefined;
  const { location } = source;
  const triedAt = backups.clock.now().toISOString();

  const outcome = await restoreNewest(backups, source, options).then(
    () => ({ succeededAt: triedAt, failure: null }),
    (error: unknown) => {
      const { reason, detail } = failureOf(error);
      return { failure: { reason, detail: `${location}: ${detail}` } };
    },
  );
  if (options.signal?.aborted) return undefined;
  if (outcome.failure) backups.log.error(outcome.failure, 'restore drill failed');
  await recordOutcome(backups, { subject: DRILL, triedAt, ...outcome });
  return { location, failure: outcome.failure };
}

/** Restores a destination's newest copy into a scratch database, and checks its books. */
export const runDrill = (backups: Backups, options: Drill) =>
  alone(backups, 'drill', 'wait', () => drill(backups, options));

/** Once a day, or every hour while it fails. */
export const runDrillIfDue = (backups: Backups, options: Drill) =>
  alone(backups, 'drill', 'skip', async () => {
    const last = (await readOutcomes(backups)).get(DRILL);
    const isDue = ageOf(backups, last?.triedAt) >= (last?.failure ? HOUR : DAY);
    return isDue ? drill(backups, options) : undefined;
  });
