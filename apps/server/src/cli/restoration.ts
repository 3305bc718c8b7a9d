import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { checkRestorable, majorOf, restoreInto, withChosenCopy, type Archive } from '../backups';
import { OperatorError } from '../host';
import { migrations } from '../migrations';
import { refuseNewerSchema } from '../platform';
import {
  checkDatabase,
  clusterPaths,
  databaseAccount,
  postgresBinaries,
  runningClusterUrl,
  startPrivateCluster,
} from '../postgres';
import { keyFile, writeMasterKey } from './master-key';
import { refuseRootIfAnothers } from './ownership';
import type { Settings } from './settings';
import { lockDataFolder, type Data } from './storage';

interface Order {
  source: string | undefined;
  copy: string | undefined;
  recoveryKey: string;
  replace: boolean;
}

type Inspect = (data: Data, at: string) => Promise<void>;

/** Checks all that it can before it changes anything. `inspect` is lent the restored data. */
export async function restore(settings: Settings, order: Order, inspect: Inspect): Promise<void> {
  const { dataDir, destinations } = settings;
  // With no key to show whose data this will be, the folder does.
  if (!existsSync(keyFile(dataDir))) refuseRootIfAnothers(dataDir);
  const unlock = lockDataFolder(dataDir);
  try {
    if (await runningClusterUrl(dataDir)) {
      throw new OperatorError(`PostgreSQL is still running on ${dataDir}. Stop it first.`);
    }
    if (presentData(settings).length > 0 && !order.replace) {
      throw new OperatorError(
        `${dataDir} already holds data. Set another DATA_DIR, or add --replace to move it aside.`,
      );
    }
    await withChosenCopy({ ...order, dataDir, destinations }, async (archive) => {
      refuseNewerSchema(archive.manifest.migrations, migrations);
      await withEmptyDatabase(settings, archive, async (databaseUrl) => {
        console.error('Restoring…');
        await restoreInto(databaseUrl, archive);
        // Last, since no server starts without it: half a restore never goes into trade.
        const masterKey = Buffer.from(archive.manifest.masterKey, 'hex');
        await writeMasterKey(dataDir, masterKey);
        await inspect({ databaseUrl, masterKey }, archive.manifest.at);
      });
    });
  } finally {
    unlock();
  }
}

const presentData = ({ dataDir }: Settings) =>
  [clusterPaths(dataDir).clusterDir, keyFile(dataDir)].filter((path) => existsSync(path));

async function moveAside(settings: Settings): Promise<void> {
  const paths = presentData(settings);
  if (paths.length === 0) return;
  const aside = join(settings.dataDir, `replaced-${new Date().toISOString().replaceAll(':', '-')}`);
  await mkdir(aside, { mode: 0o700 });
  for (const path of paths) await rename(path, join(aside, basename(path)));
  console.error(`What was here is now in ${aside}.`);
}

async function withEmptyDatabase(
  settings: Settings,
  archive: Archive,
  task: (databaseUrl: string) => Promise<void>,
): Promise<void> {
  const { databaseUrl, dataDir } = settings;
  if (databaseUrl) {
    await checkDatabase(databaseUrl);
    await checkRestorable(archive, databaseUrl);
    await moveAside(settings);
    return task(databaseUrl);
  }
  await installPostgresFor(archive);
  await moveAside(settings);
  const cluster = await startPrivateCluster({ dataDir });
  return task(cluster.url).finally(() => cluster.stop());
}

/** A new cluster takes the newest PostgreSQL on the machine, which must be as new as the copy's. */
async function installPostgresFor({ manifest }: Archive): Promise<void> {
  const account = databaseAccount();
  const newest = await majorOf(join(await postgresBinaries(account), 'postgres'));
  if (newest < manifest.postgres) await postgresBinaries(account, manifest.postgres);
}
