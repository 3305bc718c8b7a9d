import { existsSync } from 'node:fs';
import { join } from 'node:path';

/** The cluster's files within the data folder. */
export function clusterPaths(dataDir: string) {
  return {
    clusterDir: join(dataDir, 'postgres'),
    unfinishedDir: join(dataDir, 'postgres.unfinished'),
    logFile: join(dataDir, 'postgres.log'),
    previousLogFile: join(dataDir, 'postgres.previous.log'),
    passwordFile: join(dataDir, 'postgres.password'),
  };
}

export function hasPrivateCluster(dataDir: string): boolean {
  return existsSync(clusterPaths(dataDir).clusterDir);
}
