import type { Backups } from '../backups';
import { freePort, hasErrorCode, OperatorError, portProblem } from '../host';
import { startServer, type RunningServer, type ServerOptions } from '../server';
import { announcement, lanUrls } from './announcement';
import { recoveryKeyReminder, startSchedule, upgrade, withBackups } from './backups';
import { WEB_ROOT } from './checkout';
import type { Settings } from './settings';
import { stopRequested } from './stop-request';
import { lockDataFolder, openStorage, type Storage } from './storage';

/** Starts a server on open storage. The demo's also starts stand-ins and adds its data. */
export type Launch = (options: ServerOptions) => Promise<RunningServer>;

/** Takes the data folder, starts the database and the server, and runs until asked to stop. */
export async function serve(settings: Settings, launch: Launch = startServer): Promise<void> {
  const unlock = lockDataFolder(settings.dataDir);
  let storage: Storage | undefined;
  try {
    const port = await choosePort(settings);
    const opened = (storage = await openStorage(settings));
    await upgrade(settings, opened);
    await withBackups(settings, opened, (backups) =>
      runUntilStopped({ ...settings, port }, opened, backups, launch),
    );
  } finally {
    await storage?.close();
    unlock();
  }
}

/** The same settings, on another port if theirs is taken. */
export async function onFreePort(settings: Settings): Promise<Settings> {
  const { host, port } = settings;
  const isTaken = hasErrorCode(await portProblem(host, port), 'EADDRINUSE');
  return isTaken ? { ...settings, port: await freePort(host) } : settings;
}

/** Settled before anything slow, and before the address for phones is worked out. */
async function choosePort({ host, port }: Settings): Promise<number> {
  const problem = await portProblem(host, port);
  if (!problem) return port || freePort(host);
  throw new OperatorError(
    hasErrorCode(problem, 'EADDRINUSE')
      ? `Port ${port} is taken by another program. Stop it, or set another PORT.`
      : `Cannot listen there (${problem.message}). Check HOST and PORT.`,
  );
}

async function runUntilStopped(
  settings: Settings,
  storage: Storage,
  backups: Backups,
  launch: Launch,
) {
  const { databaseUrl, masterKey, ended } = storage;
  const [lanUrl] = lanUrls(settings);
  const databaseDir = settings.databaseUrl ? undefined : settings.dataDir;
  const stop = stopRequested();
  const server = await Promise.race([
    launch({ ...settings, databaseUrl, databaseDir, masterKey, lanUrl, webRoot: WEB_ROOT }),
    stop,
  ]);
  if (!server) return;
  const schedule = settings.automaticBackups ? await startSchedule(backups, server.services) : null;
  const notes = schedule ? await recoveryKeyReminder(backups) : ['Backups are off (BACKUPS=0).'];
  console.log(announcement(settings, server.setupCode, server.services.settings.demo ? [] : notes));

  const databaseFailure = ended?.then(() => {
    throw new OperatorError(`PostgreSQL stopped. See postgres.log in ${settings.dataDir}.`);
  });
  await Promise.race([stop, ...(databaseFailure ? [databaseFailure] : [])]);
  console.error('Stopping…');
  await schedule?.stop();
  await server.stop();
  await schedule?.backUpLastChanges();
}
