import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPrivateCluster } from '../postgres';

/** A real PostgreSQL in a temporary folder, which `stop` removes. */
export async function startScratchCluster() {
  const dataDir = await mkdtemp(join(tmpdir(), 'phone-retail-test-'));
  const cluster = await startPrivateCluster({
    dataDir,
    settings: { max_connections: 400, autovacuum_naptime: '10min' },
  });
  return {
    url: cluster.url,
    binDir: cluster.binDir,
    async stop() {
      await cluster.stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

/**
 * A global set-up for any test runner: puts a superuser's URL in TEST_DATABASE_URL and returns the
 * teardown. Projects of one run share the cluster of whichever comes first.
 */
export default async function provideTestCluster(): Promise<() => Promise<void>> {
  if (process.env.TEST_DATABASE_URL) return async () => {};
  const cluster = await startScratchCluster();
  process.env.TEST_DATABASE_URL = cluster.url;
  return async () => {
    delete process.env.TEST_DATABASE_URL;
    await cluster.stop();
  };
}
