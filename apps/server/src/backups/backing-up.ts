import { DAY, MINUTE, type BackupFailure } from '@phone-retail/core';
import { stat } from 'node:fs/promises';
import { withConnection } from '../postgres';
import { writeArchive } from './archive';
import { alone, withWorkFile, type Backups } from './context';
import { copiesAmong, nameOfCopy, surplusOf } from './copies';
import { listDestinations, type Destination } from './destinations';
import { prepareDump } from './dump';
import { BackupError, failureOf } from './failures';
import { ageOf, readOutcomes, recordOutcome } from './outcomes';
import { patienceFor, visit, type Place } from './places';
import { recoveryKeyOf } from './recovery-key';

/** Between two backups. It leaves the dump and the upload time within the five minutes promised. */
const PAUSE = 3 * MINUTE;

/** Making room never takes a place below this many copies. */
const FEWEST_COPIES = 2;

/**
 * The mark moves whenever rows are written, by PostgreSQL's own count. The tables left out change
 * only along with others, or because of a backup.
 */
const STATE = `
  select array(select name from migrations) as migrations,
    exists (select from companies) as "hasCompany",
    concat_ws(' ', pg_postmaster_start_time(), sum(n_tup_ins + n_tup_upd + n_tup_del),
      case when current_setting('track_counts') = 'off' then now() end) as "changeMark"
  from pg_stat_user_tables join pg_class on pg_class.oid = relid
  where schemaname = 'public' and relpersistence = 'p'
    and pg_class.relname not in ('backup_outcomes', 'changes', 'feeds')`;

interface State {
  migrations: string[];
  hasCompany: boolean;
  changeMark: string;
}

const readState = ({ databaseUrl }: Backups) =>
  withConnection(databaseUrl, async (client) => (await client.query(STATE)).rows[0] as State);

interface Run {
  beforeUpgrade?: boolean;
  signal?: AbortSignal;
}

interface NewCopy {
  name: string;
  file: string;
  bytes: number;
}

export interface Delivery {
  location: string;
  name: string;
  failure: BackupFailure | null;
}

/** History gives way before trade does: the oldest copies go, if that can make enough room. */
async function makeRoom(place: Place, series: string, bytes: number): Promise<void> {
  await place.prepare();
  const spare = copiesAmong(await place.list(), series).slice(FEWEST_COPIES);
  for (let room = await place.room(); room < bytes; room = await place.room()) {
    const canHelp = room + spare.length * bytes >= bytes;
    const oldest = spare.pop();
    if (!oldest || !canHelp) throw new BackupError('disk_full', 'The disk is nearly full.');
    await place.remove(oldest.name);
  }
}

async function thin(place: Place, series: string, newest: string): Promise<void> {
  const names = await place.list();
  const surplus = surplusOf(copiesAmong(names, series)).map(({ name }) => name);
  const leftByCrashes = names.filter(
    (name) => name.includes(series) && name.endsWith('.unfinished'),
  );
  for (const name of [...surplus, ...leftByCrashes]) {
    if (name !== newest) await place.remove(name);
  }
}

async function send({ series }: Backups, { address }: Destination, copy: NewCopy, { signal }: Run) {
  // A step of its own, so that a dead place holds up the next backup for only a short wait.
  await visit(address, { patienceMs: patienceFor(0), signal }, (place) =>
    makeRoom(place, series, copy.bytes),
  );
  return visit(address, { patienceMs: patienceFor(copy.bytes), signal }, async (place) => {
    await place.write(copy.name, copy.file);
    await thin(place, series, copy.name);
    return { bytes: copy.bytes, offMachine: await place.isOffMachine() };
  });
}

/** Dumps once, and sends the copy to each destination whatever becomes of the others. */
function backUpTo(backups: Backups, destinations: Destination[], state: State, run: Run) {
  const { databaseUrl, dataDir, masterKey, vault, series, clock, log } = backups;
  const { migrations, changeMark } = state;
  const at = clock.now().toISOString();
  const name = nameOfCopy({ at, series, beforeUpgrade: run.beforeUpgrade ?? false });

  async function write(file: string): Promise<NewCopy> {
    const dump = await prepareDump(databaseUrl, run.signal);
    const manifest = { at, masterKey: masterKey.toString('hex'), postgres: dump.major, migrations };
    await writeArchive(file, recoveryKeyOf(vault), manifest, dump.bytes());
    return { name, file, bytes: (await stat(file)).size };
  }

  async function deliver(destination: Destination, writing: Promise<NewCopy>): Promise<Delivery> {
    const { id, location } = destination;
    const outcome = await writing
      .then((copy) => send(backups, destination, copy, run))
      .then(
        (sent) => ({ ...sent, succeededAt: at, changeMark, failure: null }),
        (error: unknown) => ({ failure: failureOf(error) }),
      );
    const { failure } = outcome;
    // Being stopped is no fault of the destination's.
    if (!(failure && run.signal?.aborted)) {
      if (failure) log.warn({ location, ...failure }, 'backup failed');
      await recordOutcome(backups, { subject: id, triedAt: at, ...outcome });
    }
    return { location, name, failure };
  }

  return withWorkFile(dataDir, 'backup', (file) => {
    const writing = write(file);
    return Promise.all(destinations.map((destination) => deliver(destination, writing)));
  });
}

/** Backs up to every destination, after any backup that is under way. */
export async function backUp(backups: Backups, run: Run = {}): Promise<Delivery[]> {
  const deliveries = await alone(backups, 'backup', 'wait', async () =>
    backUpTo(backups, await listDestinations(backups), await readState(backups), run),
  );
  return deliveries ?? [];
}

/** Backs up to the destinations that lack a change, unless another server is at it. */
export async function backUpIfDue(
  backups: Backups,
  { pauseMs = PAUSE, ...run }: Run & { pauseMs?: number } = {},
): Promise<Delivery[]> {
  const deliveries = await alone(backups, 'backup', 'skip', async () => {
    const state = await readState(backups);
    // A server started on an empty disk after a loss must not put its emptiness on top of the copies.
    if (!state.hasCompany) return [];

    const outcomes = await readOutcomes(backups);
    const behind = (await listDestinations(backups)).filter(({ id }) => {
      const { failure, changeMark, succeededAt } = outcomes.get(id) ?? {};
      return !!failure || changeMark !== state.changeMark || ageOf(backups, succeededAt) >= DAY;
    });
    const isDue = behind.some(({ id }) => ageOf(backups, outcomes.get(id)?.triedAt) >= pauseMs);
    return isDue ? backUpTo(backups, behind, state, run) : [];
  });
  return deliveries ?? [];
}
