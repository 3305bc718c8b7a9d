import { execFile, spawn } from 'node:child_process';
import { chownSync, mkdirSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withStorage } from '../cli/storage';
import { createMasterKeyIfNew } from '../cli/master-key';
import { readSettings } from '../cli/settings';
import { isRoot } from '../host';
import { checkDatabase, runningClusterUrl, startPrivateCluster } from '.';
import { databaseAccount } from './account';
import { withConnection } from './connection';

vi.setConfig({ testTimeout: 120_000 });

function scratchFolder() {
  const dir = mkdtempSync('/tmp/phone-retail 数据-');
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

async function start(dataDir: string) {
  const cluster = await startPrivateCluster({ dataDir });
  onTestFinished(cluster.stop);
  return cluster;
}

async function firstRow(url: string, sql: string) {
  return (await withConnection(url, (client) => client.query(sql))).rows[0];
}

test('a new cluster knows Chinese, flushes to disk, and is closed to other users', async () => {
  const dataDir = scratchFolder();
  mkdirSync(join(dataDir, 'postgres.unfinished'));
  writeFileSync(join(dataDir, 'postgres.unfinished', 'PG_VERSION'), 'an interrupted first start');
  const { url } = await start(dataDir);

  await checkDatabase(url);
  await firstRow(url, 'CREATE EXTENSION pg_trgm');
  expect(
    await firstRow(
      url,
      `SELECT length('华为') AS letters, cardinality(show_trgm('华为手机')) AS trigrams,
              current_setting('data_checksums') AS checksums,
              current_setting('listen_addresses') AS tcp`,
    ),
  ).toEqual({ letters: 2, trigrams: 5, checksums: 'on', tcp: '' });
  expect(statSync(new URL(url).searchParams.get('host')).mode & 0o777).toBe(0o700);
});

test('stops a server that an earlier run left behind', async () => {
  const dataDir = scratchFolder();
  const orphan = await start(dataDir);
  await firstRow(orphan.url, 'CREATE TABLE witness AS SELECT 1 AS sale');

  const { url } = await start(dataDir);
  await orphan.ended;
  expect(await firstRow(url, 'TABLE witness')).toEqual({ sale: 1 });
});

test.runIf(process.platform === 'linux')(
  'starts when another program has its old pid',
  async () => {
    const dataDir = scratchFolder();
    await (await start(dataDir)).stop();
    const other = spawn('cat', { ...databaseAccount(), cwd: '/' });
    onTestFinished(() => void other.kill());
    writeFileSync(join(dataDir, 'postgres', 'postmaster.pid'), `${other.pid}\n`);

    const { url } = await start(dataDir);
    expect(await runningClusterUrl(dataDir)).toBe(url);
  },
);

test('a short command shares a running database, and otherwise runs it meanwhile', async () => {
  const dataDir = scratchFolder();
  const read = () =>
    withStorage(readSettings({ DATA_DIR: dataDir }), ({ databaseUrl }) =>
      firstRow(databaseUrl, 'TABLE witness'),
    );
  await expect(read()).rejects.toThrow(/There is no data/);

  await createMasterKeyIfNew(dataDir);
  const cluster = await start(dataDir);
  await firstRow(cluster.url, 'CREATE TABLE witness AS SELECT 1 AS sale');
  expect(await read()).toEqual({ sale: 1 });
  expect(await runningClusterUrl(dataDir)).toBe(cluster.url);

  await cluster.stop();
  expect(await read()).toEqual({ sale: 1 });
  expect(await runningClusterUrl(dataDir)).toBeNull();
});

// Run by an ordinary user, every other test here already shows this.
test.runIf(isRoot())('runs for an ordinary user', async () => {
  const nobody = 65534;
  const dataDir = scratchFolder();
  chownSync(dataDir, nobody, nobody);
  const script = `
    const { startPrivateCluster, checkDatabase } = await import('${new URL('index.ts', import.meta.url)}');
    process.setgid(${nobody});
    process.setuid(${nobody});
    const cluster = await startPrivateCluster({ dataDir: process.env.HOME });
    await checkDatabase(cluster.url);
    await cluster.stop();`;
  await promisify(execFile)(
    process.execPath,
    ['--import=tsx', '--input-type=module', '-e', script],
    {
      env: { ...process.env, HOME: dataDir },
    },
  );
  expect(statSync(join(dataDir, 'postgres', 'PG_VERSION')).uid).toBe(nobody);
});
