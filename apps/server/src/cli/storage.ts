import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError, tryLock } from '../host';
import {
  checkDatabase,
  hasPrivateCluster,
  runningClusterUrl,
  startPrivateCluster,
} from '../postgres';
import { createMasterKeyIfNew, keyFile, readKeyOf, readMasterKey } from './master-key';
import { refuseRootIfAnothers } from './ownership';
import type { Settings } from './settings';

/** The database and the key to its private fields. */
export interface Data {
  databaseUrl: string;
  masterKey: Buffer;
}

export interface Storage extends Data {
  /** Resolves if the private PostgreSQL ends. */
  ended?: Promise<void>;
  close(): Promise<void>;
}

/** Keeps other copies off the data folder. Returns the way to let go. */
export function lockDataFolder(dataDir: string): () => void {
  refuseRootIfAnothers(keyFile(dataDir));
  let unlock;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    unlock = tryLock(join(dataDir, 'lock'));
  } catch (error) {
    throw new OperatorError(`DATA_DIR cannot be used: ${(error as Error).message}`);
  }
  if (unlock) return unlock;
  throw new OperatorError(
    `Another copy is already running on ${dataDir}. Stop it, or set another DATA_DIR.`,
  );
}

/** Opens the storage of a data folder that the caller has locked, creating it if it is new. */
export async function openStorage({ dataDir, databaseUrl }: Settings): Promise<Storage> {
  await createMasterKeyIfNew(dataDir);
  if (databaseUrl) {
    await checkDatabase(databaseUrl);
    const masterKey = await readKeyOf(databaseUrl, dataDir);
    return { databaseUrl, masterKey, close: () => Promise.resolve() };
  }

  await readMasterKey(dataDir);
  console.error(hasPrivateCluster(dataDir) ? 'Starting the database…' : 'Creating the database…');
  const cluster = await startPrivateCluster({ dataDir });
  const close = () => cluster.stop();
  try {
    const masterKey = await readKeyOf(cluster.url, dataDir);
    return { databaseUrl: cluster.url, masterKey, ended: cluster.ended, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Lends existing data to a short command, whether or not a server is running on it. */
export async function withStorage<T>(
  settings: Settings,
  work: (data: Data) => Promise<T>,
): Promise<T> {
  const { dataDir } = settings;
  refuseRootIfAnothers(keyFile(dataDir));
  if (!settings.databaseUrl && !hasPrivateCluster(dataDir)) {
    throw new OperatorError(`There is no data in ${dataDir}. Set DATA_DIR to the server's folder.`);
  }
  const databaseUrl = settings.databaseUrl ?? (await runningClusterUrl(dataDir));
  if (databaseUrl) {
    await checkDatabase(databaseUrl);
    return work({ databaseUrl, masterKey: await readKeyOf(databaseUrl, dataDir) });
  }

  const unlock = lockDataFolder(dataDir);
  let storage: Storage | undefined;
  try {
    storage = await openStorage(settings);
    return await work(storage);
  } finally {
    await storage?.close();
    unlock();
  }
}
